import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import {contentItemTable} from './referenceTables';

/** Resolves to the complete item, or null. */
export async function findContentItem(database, itemId) {
  const [row] = await database.queryRows('SELECT * FROM content_item WHERE id = ?', [itemId]);
  return row ? contentItemTable.decodeRow(row) : null;
}

/** Resolves to the items of a kind in title order, without their bodies. Each is also a ListEntry. */
export async function listContentItems(database, kind) {
  const rows = await database.queryRows(
    'SELECT id, kind, title, summary, aliases, tags, details FROM content_item WHERE kind = ?',
    [kind],
  );
  const items = rows.map((row) => ({...contentItemTable.decodeRow(row), targetId: row.id}));
  return sortBy(items, ({title}) => deburr(title).toLowerCase());
}

/** Resolves to the number of items of each kind that has any. */
export async function countContentItems(database) {
  const rows = await database.queryRows('SELECT kind, count(*) AS item_count FROM content_item GROUP BY kind');
  return Object.fromEntries(rows.map((row) => [row.kind, row.item_count]));
}

/** Resolves to the identifiers of the items whose conditionIds include conditionId. */
export async function listItemIdsForCondition(database, conditionId) {
  const rows = await database.queryRows('SELECT item_id FROM content_condition WHERE condition_id = ?', [conditionId]);
  return rows.map((row) => row.item_id);
}
