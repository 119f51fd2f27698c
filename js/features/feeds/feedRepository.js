import {defineTable} from '../../database/defineTable';
import {createPlaceholders} from '../../database/statements';

const feedTable = defineTable('feed', {id: 'plain', title: 'plain', category: 'plain', isStale: 'boolean'});

const itemTable = defineTable('feed_item', {
  feedId: 'plain',
  guid: 'plain',
  title: 'plain',
  link: 'plain',
  publishedAt: 'plain',
});

export async function readFeeds(database) {
  return (await database.queryRows('SELECT * FROM feed ORDER BY rowid')).map(feedTable.decodeRow);
}

/** Resolves to the items of feedIds, newest first, each with its `feedTitle`. */
export async function readHeadlines(database, feedIds, limit = -1) {
  const rows = await database.queryRows(
    `SELECT feed_item.*, feed.title AS feed_title FROM feed_item JOIN feed ON feed.id = feed_id
     WHERE feed_id IN (${createPlaceholders(feedIds.length)})
     ORDER BY julianday(published_at) DESC, feed_id, feed_item.rowid LIMIT ${limit}`,
    feedIds,
  );
  return rows.map((row) => ({...itemTable.decodeRow(row), feedTitle: row.feed_title}));
}

/** Also deletes the items of the feeds that are no longer listed. */
export function replaceFeeds(database, feeds) {
  return database.executeBatch([
    ['DELETE FROM feed'],
    ...feedTable.createWriteStatements(feeds),
    ['DELETE FROM feed_item WHERE feed_id NOT IN (SELECT id FROM feed)'],
  ]);
}

export function replaceFeedItems(database, feedId, items) {
  return database.executeBatch([
    ['DELETE FROM feed_item WHERE feed_id = ?', [feedId]],
    ...itemTable.createWriteStatements(items),
  ]);
}
