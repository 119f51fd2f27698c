import {correctQuery} from '../search/correctQuery';
import {parseQuery} from '../search/parseQuery';
import {createMatch, groupMatches} from '../search/rankMatches';
import {findMatchingEntries, findNamedEntries} from '../search/searchRepository';
import {normalizeCode} from './codeFormat';
import {findCodesById, listCodesByPrefix} from './codeRepository';

export const MAX_RESULT_COUNT = 100;
// A code has several index entries.
const ENTRY_LIMIT = 3 * MAX_RESULT_COUNT;

async function findMatches(database, system, spelling) {
  const findNames = async (names) =>
    (await findNamedEntries(database, names)).filter((row) => row.target_id.startsWith(`${system}:`));
  const scope = {partitions: [`${system}Eye`, `${system}Other`], entryLimit: ENTRY_LIMIT};
  const rows = [
    ...(await findNames([spelling.name])),
    ...(await findMatchingEntries(database, spelling.tokens, scope)),
  ];
  // No entry has every word of "POAG left", but the query contains the alias of a family.
  const isContained = rows.length === 0;
  return (isContained ? await findNames(spelling.phrases) : rows).map((row) => createMatch(row, spelling, isContained));
}

async function findCodesByText(database, system, text) {
  const matchLists = await Promise.all(parseQuery(text).map((spelling) => findMatches(database, system, spelling)));
  const ids = groupMatches(matchLists.flat()).flatMap(({targetIds}) => targetIds);
  return findCodesById(database, ids.slice(0, MAX_RESULT_COUNT));
}

async function findCodes(database, system, text) {
  const prefix = normalizeCode(system, text);
  const codes = prefix ? await listCodesByPrefix(database, system, prefix, MAX_RESULT_COUNT) : [];
  return codes.length > 0 ? codes : findCodesByText(database, system, text);
}

/** Searches one system by code, title and alias. Resolves to {codes, searchedText, isCorrected}. */
export async function searchCodes(database, system, text) {
  const codes = await findCodes(database, system, text);
  const correctedText = codes.length === 0 ? await correctQuery(database, text) : null;
  const correctedCodes = correctedText ? await findCodesByText(database, system, correctedText) : [];
  return correctedCodes.length > 0
    ? {codes: correctedCodes, searchedText: correctedText, isCorrected: true}
    : {codes, searchedText: text, isCorrected: false};
}
