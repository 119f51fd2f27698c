export const mediaMigration = [
  `CREATE TABLE photo(
    id TEXT PRIMARY KEY NOT NULL, path TEXT NOT NULL, eye TEXT NOT NULL, note TEXT NOT NULL, taken_at TEXT NOT NULL)`,
  'CREATE TABLE media_item(position INTEGER PRIMARY KEY, item TEXT NOT NULL)',
  `CREATE TABLE download(
    media_id TEXT PRIMARY KEY NOT NULL, item TEXT NOT NULL, path TEXT NOT NULL, state TEXT NOT NULL,
    total_bytes INTEGER NOT NULL, etag TEXT, error_code TEXT, created_at TEXT NOT NULL)`,
];
