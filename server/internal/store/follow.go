package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

type follow struct {
	UserID           uuid.UUID
	ThreadID         uuid.UUID
	LastReadPosition int
}

// FollowThread makes userID follow threadID, whose present posts count as read.
func (s *Store) FollowThread(ctx context.Context, userID, threadID uuid.UUID) error {
	lastPosition, err := s.findLastPosition(ctx, threadID)
	if err != nil {
		return err
	}
	return s.changeFollow(ctx, userID, threadID, func(row *gorm.DB) *gorm.DB {
		return row.Clauses(ignoreConflict).Create(&follow{UserID: userID, ThreadID: threadID, LastReadPosition: lastPosition})
	})
}

// UnfollowThread ends the follow of userID on threadID, if there is one.
func (s *Store) UnfollowThread(ctx context.Context, userID, threadID uuid.UUID) error {
	return s.changeFollow(ctx, userID, threadID, func(row *gorm.DB) *gorm.DB { return row.Delete(&follow{}) })
}

// MarkThreadRead moves the read marker of userID forward to position, but not past the last post.
func (s *Store) MarkThreadRead(ctx context.Context, userID, threadID uuid.UUID, position int) error {
	lastPosition, err := s.findLastPosition(ctx, threadID)
	if err != nil {
		return err
	}
	position = min(position, lastPosition)
	return s.changeFollow(ctx, userID, threadID, func(row *gorm.DB) *gorm.DB {
		return row.Where("last_read_position < ?", position).Update("last_read_position", position)
	})
}

// ListFollowerIDs returns the users who follow threadID.
func (s *Store) ListFollowerIDs(ctx context.Context, threadID uuid.UUID) ([]uuid.UUID, error) {
	return findColumn[uuid.UUID](s.query(ctx).Model(&follow{}).Where("thread_id = ?", threadID), "user_id")
}

// changeFollow runs the statement that change builds on the follow's row, and tells the user's devices if it had an effect.
func (s *Store) changeFollow(ctx context.Context, userID, threadID uuid.UUID, change func(row *gorm.DB) *gorm.DB) error {
	result := change(s.query(ctx).Model(&follow{}).Where("user_id = ? AND thread_id = ?", userID, threadID))
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.publishEvent(ctx, model.Event{Type: model.EventFollowChanged, ThreadID: threadID, UserID: userID})
}
