import {findListEntries} from '../database/listEntries';
import {useReferenceQuery} from './useReferenceQuery';

/** A query for the ListEntry of each of targetIds. */
export function useListEntries(targetIds, options) {
  return useReferenceQuery(['listEntries', targetIds], (database) => findListEntries(database, targetIds), options);
}
