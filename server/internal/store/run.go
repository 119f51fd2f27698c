package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"canthus/internal/model"
)

const runPageSize = 200

// ListRunChanges returns the runs of userID that were saved or deleted after cursor, or model.ErrUnknownCursor.
func (s *Store) ListRunChanges(ctx context.Context, userID uuid.UUID, cursor string) (model.Page[model.Run], error) {
	lastRevision, err := s.findLastRunRevision(ctx, userID)
	if err != nil {
		return model.Page[model.Run]{}, err
	}
	revision, err := parseRevisionCursor(cursor, lastRevision)
	if err != nil {
		return model.Page[model.Run]{}, err
	}
	query := s.query(ctx).Where("user_id = ? AND revision > ?", userID, revision).Order("revision")
	return findPage(findRows, query, runPageSize, cursor, func(run model.Run) string { return formatNumericCursor(run.Revision) })
}

// CreateRun saves entry, unless userID has saved or deleted a run with id before.
func (s *Store) CreateRun(ctx context.Context, userID, id uuid.UUID, entry model.RunEntry) error {
	return s.writeRun(ctx, model.Run{UserID: userID, ID: id, Entry: &entry}, ignoreConflict)
}

// DeleteRun leaves a tombstone for id, whether or not the run has been saved.
func (s *Store) DeleteRun(ctx context.Context, userID, id uuid.UUID) error {
	return s.writeRun(ctx, model.Run{UserID: userID, ID: id}, replaceConflict)
}

func (s *Store) writeRun(ctx context.Context, run model.Run, onConflict clause.OnConflict) error {
	return s.Transact(ctx, func(tx *Store) error {
		// The lock on the user makes their revisions commit in ascending order.
		if err := tx.lockUser(ctx, run.UserID); err != nil {
			return err
		}
		lastRevision, err := tx.findLastRunRevision(ctx, run.UserID)
		if err != nil {
			return err
		}
		run.Revision = lastRevision + 1
		return tx.query(ctx).Clauses(onConflict).Create(&run).Error
	})
}

func (s *Store) findLastRunRevision(ctx context.Context, userID uuid.UUID) (int64, error) {
	return findMaximum(s.query(ctx).Model(&model.Run{}).Where("user_id = ?", userID), "revision")
}
