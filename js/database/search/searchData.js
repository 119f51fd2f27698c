import {searchableCollections} from './documents';
import {createEntryBuilder} from './entryBuilder';
import {encodeBaseId, PARTITIONS} from './entryIds';

/** Words that typo correction can correct, and correct to. */
export const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;

/**
 * Tokenizes the rows of each collection. The content build calls it for the snapshot, so that a first launch does not.
 *
 * @returns {{entries: [baseId: number, partitionId: number, targetId: string, text: string][], terms: string[]}}
 */
export function createSearchData(rowsByCollection) {
  const {createEntries, vocabulary} = createEntryBuilder();
  const entries = Object.entries(searchableCollections).flatMap(([collection, {getTargetId, createDocument}]) =>
    rowsByCollection[collection].flatMap((row) => {
      const searchDocument = createDocument(row);
      const partitionId = PARTITIONS.indexOf(searchDocument.partition);
      // A newer server can send a kind that this version cannot show.
      if (partitionId === -1) {
        return [];
      }
      return createEntries(searchDocument).map((entry) => [
        encodeBaseId(partitionId, entry),
        partitionId,
        getTargetId(row.id),
        entry.text,
      ]);
    }),
  );
  // FTS4 starts a new segment whenever a docid is lower than the one before it.
  entries.sort((first, second) => first[0] - second[0]);
  return {entries, terms: [...vocabulary].filter((word) => CORRECTABLE_WORD_PATTERN.test(word))};
}
