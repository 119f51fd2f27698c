package store

import (
	"context"
	"crypto/hmac"

	"gorm.io/gorm"

	"canthus/internal/model"
)

// SaveSignInCode replaces the pending code of the email with emailDigest.
func (s *Store) SaveSignInCode(ctx context.Context, emailDigest, codeDigest []byte) error {
	code := model.SignInCode{
		EmailDigest: emailDigest,
		CodeDigest:  codeDigest,
		ExpiresAt:   s.now().Add(model.SignInCodeLifetime),
	}
	return s.query(ctx).Clauses(replaceConflict).Create(&code).Error
}

// RedeemSignInCode checks codeDigest against the pending code and, if it matches, runs onVerified in the same
// transaction. The code is used up only if onVerified succeeds. Parallel guesses are counted one after another.
func (s *Store) RedeemSignInCode(ctx context.Context, emailDigest, codeDigest []byte, onVerified func(tx *Store) error) error {
	isWrong := false
	err := s.Transact(ctx, func(tx *Store) error {
		row := tx.query(ctx).Model(&model.SignInCode{}).Where("email_digest = ?", emailDigest).Session(&gorm.Session{})
		code, err := takeRow[model.SignInCode](row.Clauses(lockRows).
			Where("expires_at > ? AND failure_count < ?", s.now(), model.MaxSignInCodeFailures))
		if err != nil {
			return replaceError(err, model.ErrNotFound, model.ErrExpiredCode)
		}
		// A wrong guess returns no error here, because its count has to be committed.
		if isWrong = !hmac.Equal(code.CodeDigest, codeDigest); isWrong {
			return row.Update("failure_count", code.FailureCount+1).Error
		}
		if err := onVerified(tx); err != nil {
			return err
		}
		return row.Delete(&model.SignInCode{}).Error
	})
	if err == nil && isWrong {
		return model.ErrWrongCode
	}
	return err
}
