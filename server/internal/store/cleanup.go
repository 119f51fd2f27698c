package store

import "context"

// DeleteExpiredRows deletes the sign-in codes, rate limit windows, revoked tokens and unused uploads that have expired.
func (s *Store) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range []string{"sign_in_codes", "rate_limit_windows", "revoked_tokens", "uploads"} {
		if err := s.query(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", s.now()).Error; err != nil {
			return err
		}
	}
	return nil
}
