/** Resolves to {targetId, createdAt} of each bookmark, newest first. */
export function listBookmarks(database) {
  return database.queryRows(
    'SELECT target_id AS targetId, created_at AS createdAt FROM bookmark ORDER BY created_at DESC',
  );
}

export function addBookmark(database, {targetId, createdAt}) {
  return database.executeBatch([
    ['INSERT OR REPLACE INTO bookmark(target_id, created_at) VALUES (?, ?)', [targetId, createdAt]],
  ]);
}

export function removeBookmark(database, targetId) {
  return database.executeBatch([['DELETE FROM bookmark WHERE target_id = ?', [targetId]]]);
}
