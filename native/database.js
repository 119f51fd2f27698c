import SQLite from 'react-native-sqlite-storage';

// The default location is excluded from iCloud backups.
const OPEN_OPTIONS = {name: 'canthus.db', location: 'default'};

// Resolves or rejects through the callbacks of start(onSuccess, onFailure). The library's failures are plain objects.
function callLibrary(start) {
  return new Promise((resolve, reject) =>
    start(resolve, (failure) => reject(new Error(failure.message, {cause: failure}))),
  );
}

// The library's sqlBatch continues after a failed statement. If SQLite has rolled back by itself, as on a full disk,
// each remaining statement would then commit alone. So a statement is sent only after the previous one has succeeded.
function executeStatements(transaction, statements, onFailure, index = 0) {
  if (index < statements.length) {
    const [sql, parameters] = statements[index];
    const executeNext = () => executeStatements(transaction, statements, onFailure, index + 1);
    transaction.executeSql(sql, parameters, executeNext, onFailure);
  }
}

export function createDatabase() {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= callLibrary((...callbacks) => SQLite.openDatabase({...OPEN_OPTIONS}, ...callbacks)).catch(
      (error) => {
        connectionPromise = null;
        throw error;
      },
    );
    return connectionPromise;
  }

  return {
    async queryRows(sql, parameters) {
      const connection = await getConnection();
      const result = await callLibrary((...callbacks) => connection.executeSql(sql, parameters, ...callbacks));
      return result.rows.raw();
    },
    async executeBatch(statements) {
      const connection = await getConnection();
      await callLibrary((onCommit, onFailure) =>
        connection.transaction(
          (transaction) => executeStatements(transaction, statements, onFailure),
          onFailure,
          onCommit,
        ),
      );
    },
  };
}
