package store

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
)

// CreateShareLink saves link.
func (s *Store) CreateShareLink(ctx context.Context, link model.ShareLink) error {
	return s.query(ctx).Create(&link).Error
}

// FindShareLink returns the link with token, expired or not, or model.ErrNotFound.
func (s *Store) FindShareLink(ctx context.Context, token string) (model.ShareLink, error) {
	return takeRow[model.ShareLink](s.query(ctx).Where("token = ?", token))
}

// ListShareLinks returns the links of creatorID that have not expired, newest first.
func (s *Store) ListShareLinks(ctx context.Context, creatorID uuid.UUID) ([]model.ShareLink, error) {
	return findRows[model.ShareLink](s.query(ctx).
		Where("creator_id = ? AND expires_at > ?", creatorID, s.now()).Order("expires_at DESC"))
}

// DeleteShareLink deletes the link with token if creatorID created it.
func (s *Store) DeleteShareLink(ctx context.Context, creatorID uuid.UUID, token string) error {
	return s.query(ctx).Delete(&model.ShareLink{}, "creator_id = ? AND token = ?", creatorID, token).Error
}
