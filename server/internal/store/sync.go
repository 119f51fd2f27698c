package store

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"canthus/internal/model"
)

const (
	syncPageRowLimit  = 2000
	syncPageByteLimit = 1 << 20
)

// ListReferenceChanges returns the reference rows written after cursor, or model.ErrUnknownCursor.
func (s *Store) ListReferenceChanges(ctx context.Context, cursor string) (model.Page[model.ReferenceRow], error) {
	page := model.Page[model.ReferenceRow]{Cursor: cursor}
	revision, err := s.parseSyncCursor(ctx, cursor)
	if err != nil {
		return page, err
	}
	candidates := s.query(ctx).Model(&model.ReferenceRow{}).
		Select("*, sum(byte_count) OVER (ORDER BY revision) - byte_count AS preceding_byte_count").
		Where("revision > ?", revision).Order("revision").Limit(syncPageRowLimit)
	page.Items, err = findRows[model.ReferenceRow](s.query(ctx).Table("(?) AS candidates", candidates).
		Select("collection", "id", "document", "is_deleted", "revision").
		Where("preceding_byte_count < ?", syncPageByteLimit).Order("revision"))
	if err != nil || len(page.Items) == 0 {
		return page, err
	}

	lastRevision := page.Items[len(page.Items)-1].Revision
	if page.Cursor, err = s.formatSyncCursor(ctx, lastRevision); err != nil {
		return page, err
	}
	err = s.query(ctx).Raw("SELECT max(revision) > ? FROM reference_rows", lastRevision).Scan(&page.HasMore).Error
	return page, err
}

func (s *Store) formatSyncCursor(ctx context.Context, revision int64) (string, error) {
	batch, err := takeRow[referenceBatch](s.query(ctx).Where("last_revision >= ?", revision).Order("last_revision"))
	return fmt.Sprintf("%d.%s", revision, batch.ID), err
}

// parseSyncCursor returns the revision in cursor, after checking that this database would have issued the same cursor.
func (s *Store) parseSyncCursor(ctx context.Context, cursor string) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	revisionText, _, _ := strings.Cut(cursor, ".")
	revision, err := parseNumericCursor(revisionText)
	if err != nil {
		return 0, err
	}
	expectedCursor, err := s.formatSyncCursor(ctx, revision)
	if errors.Is(err, model.ErrNotFound) || (err == nil && cursor != expectedCursor) {
		return 0, model.ErrUnknownCursor
	}
	return revision, err
}
