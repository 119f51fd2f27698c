import {createMetadataStatement} from './metadata';
import {prepareReferenceChanges} from './referenceChanges';
import {referenceTables} from './referenceTables';
import {createInsertStatements} from './statements';

export const SYNC_CURSOR_KEY = 'syncCursor';

/**
 * Commits one page from the server together with its cursor, and resolves to the number of rows that changed.
 * Calls must not overlap.
 */
export async function applySyncPage(database, page) {
  const {statements, changeCount} = await prepareReferenceChanges(database, page);
  const serverRows = [
    ...Object.keys(referenceTables).flatMap((collection) => (page[collection] ?? []).map(({id}) => [collection, id])),
    ...(page.deletions ?? []).map(({collection, id}) => [collection, id]),
  ];
  await database.executeBatch([
    ...statements,
    ...createInsertStatements('INSERT OR IGNORE INTO server_row(collection, id)', serverRows),
    createMetadataStatement(SYNC_CURSOR_KEY, page.cursor),
  ]);
  return changeCount;
}
