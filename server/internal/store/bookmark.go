package store

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
)

// ListBookmarks returns the bookmarks and removals of userID, newest first.
func (s *Store) ListBookmarks(ctx context.Context, userID uuid.UUID) ([]model.Bookmark, error) {
	return findRows[model.Bookmark](s.query(ctx).Where("user_id = ?", userID).Order("changed_at DESC, item_id"))
}

// ApplyBookmarkChange stores bookmark unless changeID was applied before. A removal always applies; an addition
// applies unless the item is bookmarked already or was removed after the addition was made.
func (s *Store) ApplyBookmarkChange(ctx context.Context, changeID uuid.UUID, bookmark model.Bookmark) error {
	return s.query(ctx).Exec(`
		WITH new_change AS (
			INSERT INTO applied_bookmark_changes (user_id, id) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING user_id
		)
		INSERT INTO bookmarks (user_id, item_id, is_removed, changed_at) SELECT user_id, ?, ?, ? FROM new_change
		ON CONFLICT (user_id, item_id) DO UPDATE SET is_removed = excluded.is_removed, changed_at = excluded.changed_at
		WHERE CASE WHEN bookmarks.is_removed THEN excluded.changed_at >= bookmarks.changed_at ELSE excluded.is_removed END`,
		bookmark.UserID, changeID, bookmark.ItemID, bookmark.IsRemoved, bookmark.ChangedAt).Error
}
