import {createTestDatabase, openMemoryDatabase} from '../../../dev/testing/createTestDatabase';
import {migrateDatabase} from '../migrateDatabase';
import {migrations} from '../migrations';

const readSchema = (database) => database.queryRows('SELECT name, sql FROM sqlite_master ORDER BY name');

// Returns a database whose transaction number failingIndex ends without a commit.
function interruptTransaction(database, failingIndex) {
  let transactionIndex = 0;
  return {
    ...database,
    executeBatch: (statements) =>
      database.executeBatch(transactionIndex++ === failingIndex ? [...statements, ['INTERRUPTED']] : statements),
  };
}

test.each(migrations.map((_, index) => index))(
  'completes the schema after migration %i was interrupted',
  async (index) => {
    const database = await openMemoryDatabase();
    await expect(migrateDatabase(interruptTransaction(database, index))).rejects.toThrow('INTERRUPTED');

    await migrateDatabase(database);

    expect(await readSchema(database)).toEqual(await readSchema(await createTestDatabase()));
  },
);
