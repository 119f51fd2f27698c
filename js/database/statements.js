import chunk from 'lodash/chunk';
import flatten from 'lodash/flatten';

// SQLite 3.9, on Android 7, binds at most 999 parameters to a statement.
const MAX_PARAMETER_COUNT = 999;

export function createPlaceholders(count) {
  return Array(count).fill('?').join(',');
}

/** Returns multi-row statements for `insertClause`, such as 'INSERT INTO t(a, b)', with one array of values a row. */
export function createInsertStatements(insertClause, valueRows) {
  if (valueRows.length === 0) {
    return [];
  }
  const columnCount = valueRows[0].length;
  const rowPlaceholder = `(${createPlaceholders(columnCount)})`;
  return chunk(valueRows, Math.floor(MAX_PARAMETER_COUNT / columnCount)).map((rows) => [
    `${insertClause} VALUES ${Array(rows.length).fill(rowPlaceholder).join(',')}`,
    flatten(rows),
  ]);
}

/** Returns statements that run sql for all of values. sql has one parameter, written `IN (?)`. */
export function createListStatements(sql, values) {
  return chunk(values, MAX_PARAMETER_COUNT).map((parameters) => [
    sql.replace('IN (?)', `IN (${createPlaceholders(parameters.length)})`),
    parameters,
  ]);
}

/** Runs a query with one `IN (?)` parameter for any number of values. */
export async function queryRowsForList(database, sql, values) {
  const pages = await Promise.all(
    createListStatements(sql, values).map((statement) => database.queryRows(...statement)),
  );
  return pages.flat();
}
