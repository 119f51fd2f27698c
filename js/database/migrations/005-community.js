// Threads and posts are account tables because they carry the viewer's follows and blocks.
export const communityMigration = [
  `CREATE TABLE forum(
    id TEXT PRIMARY KEY, title TEXT NOT NULL, description TEXT NOT NULL, thread_count INTEGER NOT NULL,
    last_post_at TEXT)`,
  `CREATE TABLE account_thread(
    id TEXT PRIMARY KEY, forum_id TEXT NOT NULL, title TEXT NOT NULL, excerpt TEXT NOT NULL, state TEXT NOT NULL,
    author TEXT NOT NULL, reply_count INTEGER NOT NULL, locked INTEGER NOT NULL, is_followed INTEGER NOT NULL,
    unread_count INTEGER NOT NULL, last_post_at TEXT NOT NULL)`,
  `CREATE TABLE account_post(
    id TEXT PRIMARY KEY, thread_id TEXT NOT NULL, position INTEGER NOT NULL, revision INTEGER NOT NULL,
    state TEXT NOT NULL, author TEXT NOT NULL, body TEXT NOT NULL, image TEXT NOT NULL, created_at TEXT NOT NULL,
    edited_at TEXT)`,
  'CREATE INDEX account_post_thread ON account_post(thread_id, position)',
  'CREATE TABLE feed(id TEXT PRIMARY KEY, title TEXT NOT NULL, category TEXT NOT NULL, is_stale INTEGER NOT NULL)',
  `CREATE TABLE feed_item(
    feed_id TEXT NOT NULL, guid TEXT NOT NULL, title TEXT NOT NULL, link TEXT NOT NULL, published_at TEXT NOT NULL,
    PRIMARY KEY(feed_id, guid))`,
];
