package store

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"canthus/internal/model"
)

// ItemEdit is an editor's change to the version BaseVersion of an item, or with BaseVersion 0 its creation.
type ItemEdit struct {
	EditorID    uuid.UUID
	ItemID      string
	BaseVersion int
	// Apply turns version, a copy of the latest one, into the next.
	Apply func(tx *Store, version *model.ItemVersion) error
}

// EditItem publishes the result of edit as the item's next version, and keeps both versions in its history.
// It returns a conflict error if edit.BaseVersion is not the latest version.
func (s *Store) EditItem(ctx context.Context, edit ItemEdit) (model.ContentItem, error) {
	var next model.ItemVersion
	err := s.WriteReference(ctx, model.SourceEditor, func(w *ReferenceWriter) error {
		latest, err := w.tx.findBaseVersion(ctx, edit)
		if err != nil {
			return err
		}
		next = latest
		if err := edit.Apply(w.tx, &next); err != nil {
			return err
		}
		if next.IsWithdrawn == latest.IsWithdrawn && next.Item.HasSameContent(latest.Item) {
			next = latest
			return nil
		}
		next.ItemID, next.Version, next.EditorID = edit.ItemID, latest.Version+1, &edit.EditorID
		next.Item.Version, next.Item.UpdatedAt = next.Version, s.now()
		return w.publishItemVersion(ctx, latest, next)
	})
	return next.Item, err
}

// FindLatestItemVersion returns the present state of the item with id, withdrawn or not, without its editor.
func (s *Store) FindLatestItemVersion(ctx context.Context, id string) (model.ItemVersion, error) {
	row, err := takeRow[Stored[model.ContentItem]](selectDocuments[model.ContentItem](ctx, s).Where("id = ?", id))
	return model.ItemVersion{ItemID: id, Version: row.Document.Version, Item: row.Document, IsWithdrawn: row.IsDeleted}, err
}

// FindItemVersion returns one version from the history of the item with id, or model.ErrNotFound.
func (s *Store) FindItemVersion(ctx context.Context, id string, version int) (model.ItemVersion, error) {
	return takeRow[model.ItemVersion](s.query(ctx).Where("item_id = ? AND version = ?", id, version))
}

// ListItemVersions returns the history of the item with id, newest first.
func (s *Store) ListItemVersions(ctx context.Context, id string) ([]model.ItemVersion, error) {
	return findRows[model.ItemVersion](s.query(ctx).Preload("Editor").Where("item_id = ?", id).Order("version DESC").Limit(queueLimit))
}

// ListWithdrawnItems returns the items that editors have withdrawn, latest first.
func (s *Store) ListWithdrawnItems(ctx context.Context) ([]Stored[model.ContentItem], error) {
	return findRows[Stored[model.ContentItem]](selectDocuments[model.ContentItem](ctx, s).
		Where("is_deleted AND source = ?", model.SourceEditor).Order("revision DESC").Limit(queueLimit))
}

// findBaseVersion returns the latest version, which is version 0 for a new item, if edit is based on it.
func (s *Store) findBaseVersion(ctx context.Context, edit ItemEdit) (model.ItemVersion, error) {
	switch latest, err := s.FindLatestItemVersion(ctx, edit.ItemID); {
	case errors.Is(err, model.ErrNotFound) && edit.BaseVersion == 0:
		return latest, nil
	case err != nil || latest.Version == edit.BaseVersion:
		return latest, err
	case edit.BaseVersion == 0:
		return latest, model.ErrItemExists
	default:
		return latest, model.ErrVersionConflict
	}
}

func (w *ReferenceWriter) publishItemVersion(ctx context.Context, previous, next model.ItemVersion) error {
	versions := []model.ItemVersion{next}
	// A bundled version enters the history when an editor first replaces it.
	if previous.Version > 0 {
		versions = append(versions, previous)
	}
	if err := w.tx.query(ctx).Clauses(ignoreConflict).Create(versions).Error; err != nil {
		return err
	}
	if _, err := PutDocuments(ctx, w, []model.ContentItem{next.Item}); err != nil || !next.IsWithdrawn {
		return err
	}
	_, err := DeleteDocuments[model.ContentItem](ctx, w, []string{next.ItemID})
	return err
}
