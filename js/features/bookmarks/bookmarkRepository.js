import {commitWithChange} from '../outbox/commitWithChange';

/** Resolves to {targetId, createdAt} of each bookmark, newest first. */
export function listBookmarks(database) {
  return database.queryRows(
    'SELECT target_id AS targetId, created_at AS createdAt FROM bookmark ORDER BY created_at DESC',
  );
}

/** Returns the outbox change for the action 'add' or 'remove'. */
export function createBookmarkChange(action, targetId, changedAt = new Date().toISOString()) {
  return {kind: 'bookmark', payload: {itemId: targetId, action, changedAt}};
}

export function addBookmark(database, {targetId, createdAt}) {
  return commitWithChange(
    database,
    [['INSERT OR REPLACE INTO bookmark(target_id, created_at) VALUES (?, ?)', [targetId, createdAt]]],
    // The change is dated now: Undo restores an old createdAt, and the server ignores an addition older than a removal.
    createBookmarkChange('add', targetId),
  );
}

export function removeBookmark(database, targetId) {
  return commitWithChange(
    database,
    [['DELETE FROM bookmark WHERE target_id = ?', [targetId]]],
    createBookmarkChange('remove', targetId),
  );
}
