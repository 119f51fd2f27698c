package store

import (
	"context"
	"fmt"

	"canthus/internal/model"
)

// ListMediaItems returns the items that editors added, newest first, and then the bundled ones in their own order.
func (s *Store) ListMediaItems(ctx context.Context) ([]model.MediaItem, error) {
	return findRows[model.MediaItem](s.query(ctx).Where("NOT is_deleted").Order("position, created_at DESC"))
}

// FindMediaItemByKey returns the item whose file is remoteKey, or model.ErrNotFound.
func (s *Store) FindMediaItemByKey(ctx context.Context, remoteKey string) (model.MediaItem, error) {
	return takeRow[model.MediaItem](s.query(ctx).Where("remote_key = ? AND NOT is_deleted", remoteKey))
}

// ImportMediaItems replaces the bundled items with items. One that an editor has removed stays removed.
func (s *Store) ImportMediaItems(ctx context.Context, items []model.MediaItem) error {
	return s.Transact(ctx, func(tx *Store) error {
		if err := tx.query(ctx).Delete(&model.MediaItem{}, "source = ?", model.SourceBundle).Error; err != nil {
			return err
		}
		for index, item := range items {
			item.Position = index + 1
			item.Source = model.SourceBundle
			if err := tx.query(ctx).Clauses(ignoreConflict).Create(&item).Error; err != nil {
				return fmt.Errorf("import media item %q: %w", item.ID, err)
			}
		}
		return nil
	})
}

// CreateMediaItem saves the item of an editor, unless its id exists.
func (s *Store) CreateMediaItem(ctx context.Context, item model.MediaItem) error {
	item.Source = model.SourceEditor
	return s.query(ctx).Clauses(ignoreConflict).Create(&item).Error
}

// RemoveMediaItem leaves a tombstone for the item with id, so that an import does not bring it back.
func (s *Store) RemoveMediaItem(ctx context.Context, id string) error {
	return requireAffectedRow(s.query(ctx).Model(&model.MediaItem{}).Where("id = ?", id).
		Updates(map[string]any{"is_deleted": true, "source": model.SourceEditor}))
}

// ListRecordingKeys returns the keys of the files that a media item uses.
func (s *Store) ListRecordingKeys(ctx context.Context) ([]string, error) {
	return findColumn[string](s.query(ctx).Table("media_items").Where("NOT is_deleted"), "remote_key")
}
