import SQLite from 'react-native-sqlite-storage';
import {createDatabase} from '../database';

jest.mock('react-native-sqlite-storage', () => ({enablePromise: jest.fn(), openDatabase: jest.fn()}));

function createDatabaseOn(connection) {
  SQLite.openDatabase.mockResolvedValue(connection);
  return createDatabase();
}

test('resolves to the rows of a query', async () => {
  const database = createDatabaseOn({executeSql: async () => [{rows: {raw: () => [{id: 'hyphema'}]}}]});

  expect(await database.queryRows('SELECT id FROM content_item')).toEqual([{id: 'hyphema'}]);
});

test('gives every statement of a batch a parameter list', async () => {
  const sqlBatch = jest.fn(async () => {});

  await createDatabaseOn({sqlBatch}).executeBatch([
    ['DELETE FROM bookmark'],
    ['DELETE FROM setting WHERE key = ?', ['a']],
  ]);

  expect(sqlBatch).toHaveBeenCalledWith([
    ['DELETE FROM bookmark', []],
    ['DELETE FROM setting WHERE key = ?', ['a']],
  ]);
});

test("turns the library's failure object into an Error", async () => {
  const database = createDatabaseOn({sqlBatch: () => Promise.reject({message: 'disk is full', code: 13})});

  await expect(database.executeBatch([])).rejects.toBeInstanceOf(Error);
});
