package store

import (
	"context"

	"canthus/internal/model"
)

// CreateFeedback saves message unless its id exists.
func (s *Store) CreateFeedback(ctx context.Context, message model.FeedbackMessage) error {
	return s.query(ctx).Clauses(ignoreConflict).Create(&message).Error
}
