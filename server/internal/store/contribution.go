package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"canthus/internal/model"
)

const contributionPageSize = 20

// CreateContribution saves contribution unless its id exists.
func (s *Store) CreateContribution(ctx context.Context, contribution model.Contribution) error {
	return s.query(ctx).Clauses(ignoreConflict).Create(&contribution).Error
}

// FindContribution returns the contribution with id, or model.ErrNotFound.
func (s *Store) FindContribution(ctx context.Context, id uuid.UUID) (model.Contribution, error) {
	return takeRow[model.Contribution](s.query(ctx).Preload("User").Where("id = ?", id))
}

// ListContributions returns a page of the contributions of userID, newest first.
func (s *Store) ListContributions(ctx context.Context, userID uuid.UUID, cursor string) (model.Page[model.Contribution], error) {
	query := s.query(ctx).Preload("User").Where("user_id = ?", userID)
	return findNewestFirst(findRows, query, [2]string{"created_at", "id"}, contributionPageSize, cursor,
		func(contribution model.Contribution) (time.Time, uuid.UUID) {
			return contribution.CreatedAt, contribution.ID
		})
}

// ListSubmittedContributions returns the start of the review queue, oldest first.
func (s *Store) ListSubmittedContributions(ctx context.Context) ([]model.Contribution, error) {
	return findRows[model.Contribution](s.query(ctx).Preload("User").
		Where("state = ?", model.ContributionSubmitted).Order("created_at").Limit(queueLimit))
}

// DecideContribution saves the state, note and item id of contribution, or returns model.ErrAlreadyDecided.
func (s *Store) DecideContribution(ctx context.Context, contribution model.Contribution) error {
	err := requireAffectedRow(s.query(ctx).Model(&model.Contribution{}).
		Where("id = ? AND state = ?", contribution.ID, model.ContributionSubmitted).
		Updates(map[string]any{"state": contribution.State, "editor_note": contribution.EditorNote, "item_id": contribution.ItemID}))
	return replaceError(err, model.ErrNotFound, model.ErrAlreadyDecided)
}
