package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"canthus/internal/model"
)

type revokedToken struct {
	ID        uuid.UUID
	ExpiresAt time.Time
}

// FindUserByToken returns the user of token, or model.ErrNotFound if the user is deleted or token is revoked.
func (s *Store) FindUserByToken(ctx context.Context, token model.Token) (model.User, error) {
	return scanRow[model.User](s.query(ctx).
		Where("id = ? AND NOT EXISTS (SELECT FROM revoked_tokens WHERE revoked_tokens.id = ?)", token.UserID, token.ID))
}

// RevokeToken makes every instance refuse token. The other tokens of its user stay valid.
func (s *Store) RevokeToken(ctx context.Context, token model.Token) error {
	return s.Transact(ctx, func(tx *Store) error {
		if err := tx.query(ctx).Clauses(ignoreConflict).Create(&revokedToken{ID: token.ID, ExpiresAt: token.ExpiresAt}).Error; err != nil {
			return err
		}
		return tx.publishEvent(ctx, model.Event{Type: model.EventTokenRevoked, UserID: token.UserID})
	})
}
