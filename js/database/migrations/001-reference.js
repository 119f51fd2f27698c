export const referenceMigration = [
  'CREATE TABLE metadata(key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  // body_md is last, so that a list query does not read its overflow pages.
  `CREATE TABLE content_item(
    id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, title TEXT NOT NULL, summary TEXT NOT NULL,
    aliases TEXT NOT NULL, tags TEXT NOT NULL, media_keys TEXT NOT NULL, details TEXT NOT NULL,
    patient_facing INTEGER NOT NULL, review_status TEXT NOT NULL, version INTEGER NOT NULL,
    updated_at TEXT NOT NULL, body_md TEXT NOT NULL)`,
  'CREATE INDEX content_item_kind ON content_item(kind)',
  `CREATE TABLE content_condition(
    condition_id TEXT NOT NULL, item_id TEXT NOT NULL, PRIMARY KEY(condition_id, item_id)) WITHOUT ROWID`,
  'CREATE INDEX content_condition_item ON content_condition(item_id)',
  `CREATE TABLE ddx_rule(
    id TEXT PRIMARY KEY NOT NULL, condition_id TEXT NOT NULL, findings TEXT NOT NULL, weight REAL NOT NULL)`,
  `CREATE TABLE code(
    id TEXT PRIMARY KEY, system TEXT NOT NULL, code TEXT NOT NULL, title TEXT NOT NULL, parent_code TEXT,
    billable INTEGER NOT NULL, aliases TEXT NOT NULL, release TEXT NOT NULL) WITHOUT ROWID`,
  'CREATE INDEX code_parent ON code(system, parent_code)',
  `CREATE TABLE code_map(
    id TEXT PRIMARY KEY, icd9 TEXT NOT NULL, icd10 TEXT NOT NULL, flag TEXT NOT NULL,
    scenario INTEGER NOT NULL, choice_list INTEGER NOT NULL) WITHOUT ROWID`,
  'CREATE INDEX code_map_icd9 ON code_map(icd9)',
  `CREATE TABLE calculator_definition(
    id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, summary TEXT NOT NULL, aliases TEXT NOT NULL,
    version INTEGER NOT NULL, source_note TEXT NOT NULL, details TEXT NOT NULL, inputs_schema TEXT NOT NULL,
    rule_table TEXT NOT NULL, rule_table_schema TEXT NOT NULL)`,
  // Every row that the server has sent or deleted. A bundled snapshot leaves these alone.
  'CREATE TABLE server_row(collection TEXT, id TEXT, PRIMARY KEY(collection, id)) WITHOUT ROWID',
  'CREATE TABLE search_entry(id INTEGER PRIMARY KEY, partition_id INTEGER, target_id TEXT, text TEXT)',
  'CREATE INDEX search_entry_target ON search_entry(target_id)',
  'CREATE INDEX search_entry_name ON search_entry(text) WHERE (id >> 32) & 1023 < 400',
  `CREATE VIRTUAL TABLE search_index USING fts4(
    content="search_entry", text, prefix="1,2,3", matchinfo=fts3, languageid="partition_id")`,
  'CREATE TABLE search_term(length INTEGER, term TEXT, PRIMARY KEY(length, term)) WITHOUT ROWID',
];
