import {createMetadataStatement, readMetadata} from '../metadata';
import {createInsertStatements, createListStatements} from '../statements';
import {searchableCollections} from './documents';
import {createEntryBuilder} from './entryBuilder';
import {encodeEntryId, PARTITIONS} from './entryIds';

const SEQUENCE_KEY = 'searchSequence';

/** Words that typo correction can correct, and correct to. */
export const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;

/** Merges the index segments. Run it after a large write. */
export const OPTIMIZE_INDEX_STATEMENT = ["INSERT INTO search_index(search_index) VALUES('optimize')"];

/** Resolves to the statements that bring the search index in line with {changedRows, obsoleteIds} by collection. */
export async function createIndexStatements(database, changesByCollection) {
  const collections = Object.entries(searchableCollections).map(([name, collection]) => ({
    ...collection,
    ...changesByCollection[name],
  }));
  const obsoleteTargetIds = collections.flatMap(({obsoleteIds, getTargetId}) => obsoleteIds.map(getTargetId));
  const documents = collections
    .flatMap(({changedRows, getTargetId, createDocument}) =>
      changedRows.map((row) => ({...createDocument(row), targetId: getTargetId(row.id)})),
    )
    // A newer server can send a kind that this version cannot show.
    .filter(({partition}) => PARTITIONS.includes(partition));

  const {createEntries, vocabulary} = createEntryBuilder();
  let sequence = (await readMetadata(database, SEQUENCE_KEY)) ?? 0;
  const entryRows = documents.flatMap((searchDocument) => {
    const partitionId = PARTITIONS.indexOf(searchDocument.partition);
    return createEntries(searchDocument).map((entry) => [
      encodeEntryId(partitionId, entry, ++sequence),
      partitionId,
      searchDocument.targetId,
      entry.text,
    ]);
  });
  // FTS4 starts a new segment whenever a docid is lower than the one before it.
  entryRows.sort(([firstId], [secondId]) => firstId - secondId);

  return [
    // FTS4 reads the old text from search_entry to remove its terms, so the index rows are deleted first.
    ...createListStatements(
      'DELETE FROM search_index WHERE docid IN (SELECT id FROM search_entry WHERE target_id IN (?))',
      obsoleteTargetIds,
    ),
    ...createListStatements('DELETE FROM search_entry WHERE target_id IN (?)', obsoleteTargetIds),
    ...createInsertStatements('INSERT INTO search_entry(id, partition_id, target_id, text)', entryRows),
    ...createListStatements(
      `INSERT INTO search_index(docid, partition_id, text)
       SELECT id, partition_id, text FROM search_entry WHERE id IN (?) ORDER BY id`,
      entryRows.map(([id]) => id),
    ),
    ...createInsertStatements(
      'INSERT OR IGNORE INTO search_term(length, term)',
      [...vocabulary].filter((word) => CORRECTABLE_WORD_PATTERN.test(word)).map((term) => [term.length, term]),
    ),
    createMetadataStatement(SEQUENCE_KEY, sequence),
  ];
}
