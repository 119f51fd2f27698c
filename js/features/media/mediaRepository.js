import {defineTable} from '../../database/defineTable';

const mediaItemTable = defineTable('media_item', {position: 'plain', item: 'json'});

export async function listStoredMediaItems(database) {
  const rows = await database.queryRows('SELECT item FROM media_item ORDER BY position');
  return rows.map((row) => mediaItemTable.decodeRow(row).item);
}

export function replaceStoredMediaItems(database, items) {
  return database.executeBatch([
    ['DELETE FROM media_item'],
    ...mediaItemTable.createWriteStatements(items.map((item, position) => ({position, item}))),
  ]);
}
