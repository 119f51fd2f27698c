/** Resolves to the JSON value stored under key, or null. */
export async function readMetadata(database, key) {
  const [row] = await database.queryRows('SELECT value FROM metadata WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function createMetadataStatement(key, value) {
  return ['INSERT OR REPLACE INTO metadata(key, value) VALUES (?, ?)', [key, JSON.stringify(value)]];
}
