import {correctQuery} from '../search/correctQuery';
import {parseQuery} from '../search/parseQuery';
import {groupMatches} from '../search/rankMatches';
import {findMatches} from '../search/searchReference';
import {normalizeCode} from './codeFormat';
import {findCodesById, listCodesByPrefix} from './codeRepository';

export const MAX_RESULT_COUNT = 100;
// A code has several index entries.
const ENTRY_LIMIT = 3 * MAX_RESULT_COUNT;

async function findCodesByText(database, system, text) {
  const partitions = [`${system}Eye`, `${system}Other`];
  const matches = await findMatches(database, parseQuery(text), ENTRY_LIMIT, partitions);
  const ids = groupMatches(matches)
    .flatMap(({targetIds}) => targetIds)
    .filter((id) => id.startsWith(`${system}:`));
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
