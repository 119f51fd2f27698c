import {createInsertStatements, createListStatements} from '../../database/statements';
import {commitWithChange} from '../outbox/commitWithChange';

export const BOOKMARKS_QUERY_KEY = ['bookmarks'];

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

export function createBookmarkStatements({bookmarks = [], removedIds = []}) {
  const valueRows = bookmarks.map(({targetId, createdAt}) => [targetId, new Date(createdAt).toISOString()]);
  return [
    ...createInsertStatements('INSERT OR REPLACE INTO bookmark(target_id, created_at)', valueRows),
    ...createListStatements('DELETE FROM bookmark WHERE target_id IN (?)', removedIds),
  ];
}

export function addBookmark(database, {targetId, createdAt}) {
  return commitWithChange(
    database,
    createBookmarkStatements({bookmarks: [{targetId, createdAt}]}),
    // The change is dated now: Undo restores an old createdAt, and the server ignores an addition older than a removal.
    createBookmarkChange('add', targetId),
  );
}

export function removeBookmark(database, targetId) {
  return commitWithChange(
    database,
    createBookmarkStatements({removedIds: [targetId]}),
    createBookmarkChange('remove', targetId),
  );
}
