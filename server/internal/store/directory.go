package store

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"canthus/internal/model"
)

const directoryPageSize = 50

// ListDirectoryEntries returns a page of the listed entries whose region contains each word of region.
// An empty specialty matches all.
func (s *Store) ListDirectoryEntries(ctx context.Context, specialty, region, cursor string) (model.Page[model.DirectoryEntry], error) {
	query := s.query(ctx).
		Where(&model.DirectoryEntry{State: model.DirectoryListed, Listing: model.Listing{Specialty: specialty}}).
		Where("owner_id NOT IN (SELECT id FROM users WHERE is_suspended)").Order("lower(name), id")
	for word := range strings.FieldsSeq(strings.ReplaceAll(model.FoldText(region), ",", " ")) {
		query = query.Where("strpos(folded_region, ?) > 0", word)
	}
	return findPageByOffset[model.DirectoryEntry](query, directoryPageSize, cursor)
}

// ListPendingDirectoryEntries returns the start of the approval queue, oldest first.
func (s *Store) ListPendingDirectoryEntries(ctx context.Context) ([]model.DirectoryEntry, error) {
	return findRows[model.DirectoryEntry](s.query(ctx).
		Where("state = ?", model.DirectoryPending).Order("updated_at").Limit(queueLimit))
}

// FindDirectoryEntry returns the entry of ownerID, or model.ErrNotFound.
func (s *Store) FindDirectoryEntry(ctx context.Context, ownerID uuid.UUID) (model.DirectoryEntry, error) {
	return takeRow[model.DirectoryEntry](s.query(ctx).Where("owner_id = ?", ownerID))
}

// SaveDirectoryEntry submits listing for approval, unless ownerID is listed with exactly these values.
func (s *Store) SaveDirectoryEntry(ctx context.Context, ownerID uuid.UUID, listing model.Listing) (model.DirectoryEntry, error) {
	var entry model.DirectoryEntry
	err := s.Transact(ctx, func(tx *Store) error {
		if err := tx.lockUser(ctx, ownerID); err != nil {
			return err
		}
		err := tx.query(ctx).Where(&model.DirectoryEntry{OwnerID: ownerID}).
			Attrs(model.DirectoryEntry{ID: uuid.New()}).FirstOrInit(&entry).Error
		if err != nil || (entry.State == model.DirectoryListed && entry.Listing == listing) {
			return err
		}
		entry.Listing, entry.FoldedRegion = listing, model.FoldText(listing.Region)
		entry.State, entry.EditorNote = model.DirectoryPending, ""
		entry.Version, entry.UpdatedAt = entry.Version+1, s.now()
		return tx.query(ctx).Clauses(replaceConflict).Create(&entry).Error
	})
	return entry, err
}

// DeleteDirectoryEntry erases the entry of ownerID, if there is one.
func (s *Store) DeleteDirectoryEntry(ctx context.Context, ownerID uuid.UUID) error {
	return s.query(ctx).Delete(&model.DirectoryEntry{}, "owner_id = ?", ownerID).Error
}

// DecideDirectoryEntry sets the state of the entry with id. It returns model.ErrVersionConflict if the owner has
// changed or withdrawn the entry since version.
func (s *Store) DecideDirectoryEntry(ctx context.Context, id uuid.UUID, version int, state model.DirectoryState, note string) error {
	err := requireAffectedRow(s.query(ctx).Model(&model.DirectoryEntry{}).Where("id = ? AND version = ?", id, version).
		Updates(map[string]any{"state": state, "editor_note": note}))
	return replaceError(err, model.ErrNotFound, model.ErrVersionConflict)
}
