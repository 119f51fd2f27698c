// Runs the library's own JavaScript over a fake of its native module.
import initSqlJs from 'sql.js';

jest.mock('react-native', () => ({NativeModules: {}}));

const createInsert = (text) => ['INSERT INTO note(text) VALUES (?)', [text]];

// Like both native implementations, it runs every statement of a request, also after a failure.
function createNativeModule(connection) {
  function executeStatement({sql, params}) {
    try {
      const statement = connection.prepare(sql, params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return {type: 'success', result: {rows}};
    } catch ({message}) {
      return {type: 'error', result: {message}};
    }
  }
  return {
    open: jest.fn((options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) => setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
}

let database;
let nativeModule;

beforeEach(async () => {
  // The library keeps its open databases in module state.
  jest.resetModules();
  const connection = new (await initSqlJs()).Database().run('CREATE TABLE note(text TEXT NOT NULL)');
  nativeModule = createNativeModule(connection);
  require('react-native').NativeModules.SQLite = nativeModule;
  database = require('../database').createDatabase();
});

const listNotes = () => database.queryRows('SELECT text FROM note');

test('commits the statements of a batch in order', async () => {
  await database.executeBatch([createInsert('a'), ['DELETE FROM note'], createInsert('b')]);

  expect(await listNotes()).toEqual([{text: 'b'}]);
});

test('accepts an empty batch', async () => {
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('rolls a batch back when a statement fails', async () => {
  await expect(database.executeBatch([createInsert('a'), createInsert(null)])).rejects.toThrow('NOT NULL');

  expect(await listNotes()).toEqual([]);
});

test('commits no later statement after a full disk has ended the transaction', async () => {
  await database.queryRows('PRAGMA max_page_count = 4');

  await expect(database.executeBatch([createInsert('a'.repeat(100_000)), createInsert('b')])).rejects.toThrow('full');

  expect(await listNotes()).toEqual([]);
});

test('runs a query only after the batch in progress', async () => {
  const [, rows] = await Promise.all([database.executeBatch([createInsert('a'), createInsert('b')]), listNotes()]);

  expect(rows).toHaveLength(2);
});

test('rejects a failed query with an Error', async () => {
  await expect(database.queryRows('SELECT * FROM missing')).rejects.toBeInstanceOf(Error);
});

test('reports a failure to open the database, and opens it on the next call', async () => {
  nativeModule.open.mockImplementationOnce((options, onSuccess, onFailure) => setImmediate(onFailure));

  await expect(listNotes()).rejects.toThrow('Could not open database');

  expect(await listNotes()).toEqual([]);
});
