import {SYNC_CURSOR_KEY} from './applySyncPage';
import {createMetadataStatement, readMetadata} from './metadata';
import {prepareReferenceChanges} from './referenceChanges';
import {referenceTables} from './referenceTables';
import {OPTIMIZE_INDEX_STATEMENT} from './search/indexStatements';
import {queryRowsForList} from './statements';

const SNAPSHOT_HASH_KEY = 'snapshotHash';

// The server is the authority, so the snapshot writes and deletes only rows that the server never sent.
async function createBundledPage(database, snapshot) {
  const page = {deletions: [], searchData: snapshot.searchData};
  for (const [collection, table] of Object.entries(referenceTables)) {
    const rows = snapshot[collection] ?? [];
    const bundledIds = new Set(rows.map(({id}) => id));
    const serverIdsSql = `SELECT id FROM server_row WHERE collection = '${collection}'`;
    const serverRows = await queryRowsForList(database, `${serverIdsSql} AND id IN (?)`, [...bundledIds]);
    const serverIds = new Set(serverRows.map(({id}) => id));
    const previousRows = await database.queryRows(`SELECT id FROM ${table.name} EXCEPT ${serverIdsSql}`);
    page[collection] = rows.filter(({id}) => !serverIds.has(id));
    page.deletions.push(...previousRows.filter(({id}) => !bundledIds.has(id)).map(({id}) => ({collection, id})));
  }
  return page;
}

/** Applies the bundled snapshot in one transaction, unless it is the one that was applied last. */
export async function applyBundledSnapshot(database, {snapshotHash, loadSnapshot}) {
  if ((await readMetadata(database, SNAPSHOT_HASH_KEY)) === snapshotHash) {
    return;
  }
  const page = await createBundledPage(database, await loadSnapshot());
  const {statements} = await prepareReferenceChanges(database, page);
  await database.executeBatch([
    ...statements,
    OPTIMIZE_INDEX_STATEMENT,
    createMetadataStatement(SNAPSHOT_HASH_KEY, snapshotHash),
    createMetadataStatement(SYNC_CURSOR_KEY, null),
  ]);
}
