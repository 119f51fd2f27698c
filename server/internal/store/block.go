package store

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
)

type block struct {
	UserID    uuid.UUID
	BlockedID uuid.UUID
}

// BlockUser hides the posts of blockedID from userID.
func (s *Store) BlockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.query(ctx).Clauses(ignoreConflict).Create(&block{UserID: userID, BlockedID: blockedID}).Error
}

// UnblockUser ends the block of userID on blockedID, if there is one.
func (s *Store) UnblockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.query(ctx).Delete(&block{}, "user_id = ? AND blocked_id = ?", userID, blockedID).Error
}

// ListBlockedUsers returns the users whom userID has blocked, in order of name.
func (s *Store) ListBlockedUsers(ctx context.Context, userID uuid.UUID) ([]model.User, error) {
	return findRows[model.User](s.query(ctx).
		Where("id IN (SELECT blocked_id FROM blocks WHERE user_id = ?)", userID).Order("lower(display_name)"))
}

// ListBlockerIDs returns the users who have blocked blockedID, which is nil for a deleted account.
func (s *Store) ListBlockerIDs(ctx context.Context, blockedID *uuid.UUID) ([]uuid.UUID, error) {
	return findColumn[uuid.UUID](s.query(ctx).Model(&block{}).Where("blocked_id = ?", blockedID), "user_id")
}
