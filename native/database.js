import SQLite from 'react-native-sqlite-storage';
import once from 'lodash/once';

SQLite.enablePromise(true);

// The library rejects with plain objects.
function throwAsError(failure) {
  throw new Error(failure.message, {cause: failure});
}

export function createDatabase() {
  // The default location is excluded from iCloud backups.
  const openConnection = once(() => SQLite.openDatabase({name: 'canthus.db', location: 'default'}));
  return {
    async queryRows(sql, parameters = []) {
      const connection = await openConnection();
      const [result] = await connection.executeSql(sql, parameters).catch(throwAsError);
      return result.rows.raw();
    },
    async executeBatch(statements) {
      const connection = await openConnection();
      await connection.sqlBatch(statements.map(([sql, parameters = []]) => [sql, parameters])).catch(throwAsError);
    },
  };
}
