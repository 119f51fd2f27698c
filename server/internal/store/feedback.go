package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"canthus/internal/model"
)

const feedbackPageSize = 50

// CreateFeedback saves message unless its id exists.
func (s *Store) CreateFeedback(ctx context.Context, message model.FeedbackMessage) error {
	return s.query(ctx).Clauses(ignoreConflict).Create(&message).Error
}

// ListFeedback returns a page of messages, newest first.
func (s *Store) ListFeedback(ctx context.Context, cursor string) (model.Page[model.FeedbackMessage], error) {
	return findNewestFirst(findRows, s.query(ctx).Preload("User"), [2]string{"created_at", "id"}, feedbackPageSize, cursor,
		func(message model.FeedbackMessage) (time.Time, uuid.UUID) { return message.CreatedAt, message.ID })
}

// MarkFeedbackRead takes the message with id out of the unread count.
func (s *Store) MarkFeedbackRead(ctx context.Context, id uuid.UUID) error {
	return requireAffectedRow(s.query(ctx).Model(&model.FeedbackMessage{}).Where("id = ?", id).Update("is_read", true))
}
