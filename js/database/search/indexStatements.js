import mapValues from 'lodash/mapValues';
import {createMetadataStatement, readMetadata} from '../metadata';
import {createInsertStatements, createListStatements} from '../statements';
import {searchableCollections} from './documents';
import {createSearchData} from './searchData';

const SEQUENCE_KEY = 'searchSequence';

/** Merges the index segments. Run it after a large write. */
export const OPTIMIZE_INDEX_STATEMENT = ["INSERT INTO search_index(search_index) VALUES('optimize')"];

/**
 * Resolves to the statements that bring the search index in line with {changedRows, obsoleteIds} by collection.
 * searchData must cover the changed rows, and may cover others.
 */
export async function createIndexStatements(
  database,
  changesByCollection,
  searchData = createSearchData(mapValues(changesByCollection, 'changedRows')),
) {
  const listTargetIds = (getIds) =>
    Object.entries(searchableCollections).flatMap(([name, {getTargetId}]) =>
      getIds(changesByCollection[name]).map(getTargetId),
    );
  const obsoleteTargetIds = listTargetIds(({obsoleteIds}) => obsoleteIds);
  const changedTargetIds = new Set(listTargetIds(({changedRows}) => changedRows.map(({id}) => id)));
  const sequence = (await readMetadata(database, SEQUENCE_KEY)) ?? 0;
  const entryRows = searchData.entries
    .filter(([, , targetId]) => changedTargetIds.has(targetId))
    .map(([baseId, partitionId, targetId, text], index) => [
      baseId + sequence + index + 1,
      partitionId,
      targetId,
      text,
    ]);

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
      searchData.terms.map((term) => [term.length, term]),
    ),
    createMetadataStatement(SEQUENCE_KEY, sequence + entryRows.length),
  ];
}
