import {migrations} from './migrations';

/** Runs each pending migration in its own transaction, together with the change of user_version. */
export async function migrateDatabase(database) {
  const [{user_version: currentVersion}] = await database.queryRows('PRAGMA user_version');
  for (let version = currentVersion + 1; version <= migrations.length; version++) {
    await database.executeBatch([...migrations[version - 1], `PRAGMA user_version = ${version}`].map((sql) => [sql]));
  }
}
