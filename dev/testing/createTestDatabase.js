import once from 'lodash/once';
import initSqlJs from 'sql.js';
import {applyBundledSnapshot} from '../../js/database/applyBundledSnapshot';
import {migrateDatabase} from '../../js/database/migrateDatabase';
import {createSqlJsDatabase} from '../standIns/database';

const loadSqlJs = once(() => initSqlJs());

/** Resolves to a database in memory with no schema, or with the contents of initialBytes. */
export async function openMemoryDatabase(initialBytes) {
  return createSqlJsDatabase(await loadSqlJs(), {initialBytes});
}

/** Resolves to a migrated database in memory that holds the collections of snapshot. */
export async function createTestDatabase(snapshot = {}) {
  const database = await openMemoryDatabase();
  await migrateDatabase(database);
  await applyBundledSnapshot(database, {snapshotHash: 'test', loadSnapshot: async () => snapshot});
  return database;
}
