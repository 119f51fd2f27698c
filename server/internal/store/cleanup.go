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

// ListPostImageKeys returns the keys of the images that a post uses or can still use.
func (s *Store) ListPostImageKeys(ctx context.Context) ([]string, error) {
	var keys []string
	err := s.query(ctx).
		Raw("SELECT key FROM uploads UNION ALL SELECT image ->> 'key' FROM posts WHERE image ->> 'key' IS NOT NULL").
		Scan(&keys).Error
	return keys, err
}

// ListRecordingKeys returns the keys of the files that a media item uses.
func (s *Store) ListRecordingKeys(ctx context.Context) ([]string, error) {
	return findColumn[string](s.query(ctx).Table("media_items").Where("NOT is_deleted"), "remote_key")
}
