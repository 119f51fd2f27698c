import {referenceTables} from './referenceTables';
import {createIndexStatements} from './search/indexStatements';
import {createInsertStatements, createListStatements, queryRowsForList} from './statements';

// Returns the rows to write, and the identifiers of the stored rows that they or deletedIds make obsolete.
async function compareWithStoredRows(database, table, rows, deletedIds) {
  const ids = rows.map(({id}) => id);
  const storedRows = await queryRowsForList(database, `SELECT * FROM ${table.name} WHERE id IN (?)`, ids);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const changedRows = rows.filter(
    (row) => !storedRowsById.has(row.id) || !table.isRowEqual(storedRowsById.get(row.id), row),
  );
  const replacedIds = changedRows.map(({id}) => id).filter((id) => storedRowsById.has(id));
  return {changedRows, obsoleteIds: [...deletedIds, ...replacedIds]};
}

function createConditionLinkStatements({changedRows, obsoleteIds}) {
  const links = changedRows.flatMap(({id, details}) =>
    (details.conditionIds ?? []).map((conditionId) => [conditionId, id]),
  );
  return [
    ...createListStatements('DELETE FROM content_condition WHERE item_id IN (?)', obsoleteIds),
    ...createInsertStatements('INSERT OR IGNORE INTO content_condition(condition_id, item_id)', links),
  ];
}

/**
 * Resolves to the statements that apply the rows and deletions of page to the reference tables and the search index,
 * and the number of rows that they change. A row that equals the stored one is not rewritten.
 */
export async function prepareReferenceChanges(database, page) {
  const deletions = page.deletions ?? [];
  const changesByCollection = {};
  const rowStatements = [];
  let changeCount = deletions.length;
  for (const [collection, table] of Object.entries(referenceTables)) {
    const deletedIds = deletions.filter((deletion) => deletion.collection === collection).map(({id}) => id);
    const changes = await compareWithStoredRows(database, table, page[collection] ?? [], deletedIds);
    changesByCollection[collection] = changes;
    changeCount += changes.changedRows.length;
    rowStatements.push(
      ...createListStatements(`DELETE FROM ${table.name} WHERE id IN (?)`, deletedIds),
      ...table.createWriteStatements(changes.changedRows),
    );
  }
  const statements = [
    ...rowStatements,
    ...createConditionLinkStatements(changesByCollection.contentItems),
    ...(await createIndexStatements(database, changesByCollection, page.searchData)),
  ];
  return {statements, changeCount};
}
