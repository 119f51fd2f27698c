package store

import (
	"context"
	"time"

	"canthus/internal/model"
)

const rateLimitPeriod = time.Hour

type rateLimitWindow struct {
	RequestCount int
	ExpiresAt    time.Time
}

// CountRequest counts one request under keyDigest, and returns a rate limit error if that exceeds hourlyLimit.
// The hour starts with the key's first request.
func (s *Store) CountRequest(ctx context.Context, keyDigest []byte, hourlyLimit int) error {
	now := s.now()
	var window rateLimitWindow
	err := s.query(ctx).Raw(`
		INSERT INTO rate_limit_windows AS w (request_count, key_digest, expires_at) VALUES (1, @key, @expiry)
		ON CONFLICT (key_digest) DO UPDATE SET
			request_count = CASE WHEN w.expires_at > @now THEN w.request_count + 1 ELSE 1 END,
			expires_at    = CASE WHEN w.expires_at > @now THEN w.expires_at ELSE excluded.expires_at END
		RETURNING request_count, expires_at`,
		map[string]any{"key": keyDigest, "now": now, "expiry": now.Add(rateLimitPeriod)}).Scan(&window).Error
	if err != nil {
		return err
	}
	if window.RequestCount > hourlyLimit {
		return model.NewRateLimitError(window.ExpiresAt.Sub(now))
	}
	return nil
}
