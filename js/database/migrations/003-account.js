export const accountMigration = [
  `CREATE TABLE outbox_entry(
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, owner_id TEXT, kind TEXT NOT NULL,
    payload TEXT NOT NULL, state TEXT NOT NULL, error_code TEXT, error_message TEXT, created_at TEXT NOT NULL)`,
];
