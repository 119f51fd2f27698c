import {keepPreviousData} from '@tanstack/react-query';
import {listContentItems} from '../../../database/contentItems';
import {findListEntries} from '../../../database/listEntries';
import {useReferenceQuery} from '../../../state/useReferenceQuery';
import {searchCodes} from '../../codes/searchCodes';
import {parseQuery} from '../../search/parseQuery';
import {groupMatches} from '../../search/rankMatches';
import {findMatches} from '../../search/searchReference';
import {listCalculatorEntries} from '../../tools/toolRepository';

const MIN_QUERY_LENGTH = 2;
export const MAX_RESULT_COUNT = 30;
const MAX_RESULT_COUNT_PER_KIND = 5;
// A target has several index entries.
const ENTRY_LIMIT = 3 * MAX_RESULT_COUNT;

async function searchTargetIds(database, kinds, text) {
  if (kinds.includes('code')) {
    return (await searchCodes(database, 'icd10', text)).codes.map(({id}) => id);
  }
  const matches = await findMatches(database, parseQuery(text), ENTRY_LIMIT, kinds);
  const groupLimit = kinds.length > 1 ? MAX_RESULT_COUNT_PER_KIND : MAX_RESULT_COUNT;
  return groupMatches(matches).flatMap(({targetIds}) => targetIds.slice(0, groupLimit));
}

async function searchEntries(database, kinds, text) {
  if (text.length < MIN_QUERY_LENGTH) {
    return kinds[0] === 'calculator' ? listCalculatorEntries(database) : listContentItems(database, kinds[0]);
  }
  const entries = await findListEntries(database, await searchTargetIds(database, kinds, text));
  return entries.filter(({kind}) => kinds.includes(kind));
}

/** A query for the ListEntries of `kinds` that match text. Without text it lists the first kind. 'code' stands alone. */
export function useEntrySearch(kinds, text) {
  return useReferenceQuery(
    ['entrySearch', kinds, text.trim()],
    async (database) => (await searchEntries(database, kinds, text.trim())).slice(0, MAX_RESULT_COUNT),
    {placeholderData: keepPreviousData},
  );
}
