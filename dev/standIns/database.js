import attempt from 'lodash/attempt';
import zipObject from 'lodash/zipObject';

/** The Database service on sql.js. onCommit is awaited after each transaction. */
export function createSqlJsDatabase(SQL, {initialBytes, onCommit} = {}) {
  const connection = new SQL.Database(initialBytes);
  return {
    exportBytes: () => connection.export(),
    async queryRows(sql, parameters = []) {
      const statement = connection.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows = [];
        while (statement.step()) {
          rows.push(zipObject(columnNames, statement.get()));
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => connection.run(sql, parameters));
        connection.run('COMMIT');
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk, and then refuses ROLLBACK.
        attempt(() => connection.run('ROLLBACK'));
        throw error;
      }
      await onCommit?.();
    },
  };
}
