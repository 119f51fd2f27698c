export const userDataMigration = [
  'CREATE TABLE setting(key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  'CREATE TABLE bookmark(target_id TEXT PRIMARY KEY NOT NULL, created_at TEXT NOT NULL)',
  `CREATE TABLE history_entry(
    id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, tool_id TEXT NOT NULL, version INTEGER NOT NULL,
    inputs TEXT NOT NULL, result TEXT NOT NULL, created_at TEXT NOT NULL)`,
];
