import {findListEntries} from '../../database/listEntries';
import {PARTITIONS} from '../../database/search/entryIds';
import {correctQuery} from './correctQuery';
import {parseQuery, removeGenericWords} from './parseQuery';
import {createMatch, groupMatches} from './rankMatches';
import {findMatchingEntries, findNamedEntries} from './searchRepository';

const PREVIEW_RESULT_COUNT = 4;
// A target has several entries, so the entry limits are multiples of the result counts.
const PREVIEW_ENTRY_LIMIT = 20;
export const MAX_GROUP_RESULT_COUNT = 100;
const FULL_ENTRY_LIMIT = 600;

export async function findMatches(database, spellings, entryLimit, partitions = PARTITIONS) {
  const matchLists = await Promise.all(
    spellings.map(async (spelling) => {
      const [matchingRows, namedRows] = await Promise.all([
        findMatchingEntries(database, spelling.tokens, {partitions, entryLimit}),
        findNamedEntries(database, spelling.phrases),
      ]);
      return [
        ...matchingRows.map((row) => createMatch(row, spelling, false)),
        ...namedRows.map((row) => createMatch(row, spelling, row.text !== spelling.name)),
      ];
    }),
  );
  return matchLists.flat();
}

async function findTextMatches(database, text, entryLimit) {
  const spellings = parseQuery(text);
  const matches = await findMatches(database, spellings, entryLimit);
  const hasNameMatch = matches.some(({field, isExact, isContained}) => isExact || (field === 'title' && !isContained));
  return hasNameMatch
    ? matches
    : [...matches, ...(await findMatches(database, removeGenericWords(spellings), entryLimit))];
}

async function findMatchesWithCorrection(database, text) {
  const matches = await findTextMatches(database, text, PREVIEW_ENTRY_LIMIT);
  const correctedText = matches.every(({isContained}) => isContained) ? await correctQuery(database, text) : null;
  const correctedMatches = correctedText ? await findTextMatches(database, correctedText, PREVIEW_ENTRY_LIMIT) : [];
  return correctedMatches.length > 0 ? {matches: correctedMatches, correctedText} : {matches, correctedText: null};
}

// Matches in body text alone are shown only in a group with nothing better, so they do not push other groups down.
function createPreview({name, targetIds, strongMatchCount}) {
  const resultCount = Math.min(PREVIEW_RESULT_COUNT, strongMatchCount || targetIds.length);
  return {name, targetIds: targetIds.slice(0, resultCount), hasMore: targetIds.length > resultCount};
}

/**
 * Searches the local reference data for the best few results of each group.
 * Resolves to {searchedText, isCorrected, groups: {name, entries, hasMore}[]}.
 */
export async function searchReference(database, text) {
  const {matches, correctedText} = await findMatchesWithCorrection(database, text);
  const previews = groupMatches(matches).map(createPreview);
  const entries = await findListEntries(
    database,
    previews.flatMap(({targetIds}) => targetIds),
  );
  return {
    searchedText: correctedText ?? text,
    isCorrected: correctedText !== null,
    groups: previews.map(({targetIds, ...group}) => ({
      ...group,
      entries: entries.filter(({targetId}) => targetIds.includes(targetId)),
    })),
  };
}

/** Resolves to the first MAX_GROUP_RESULT_COUNT target identifiers of each group, keyed by group name. */
export async function listAllResultIds(database, searchedText) {
  const groups = groupMatches(await findTextMatches(database, searchedText, FULL_ENTRY_LIMIT));
  return Object.fromEntries(groups.map(({name, targetIds}) => [name, targetIds.slice(0, MAX_GROUP_RESULT_COUNT)]));
}
