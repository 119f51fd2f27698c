package store

import (
	"context"

	"canthus/internal/model"
)

// queueLimit is the number of entries that an editor queue shows at a time.
const queueLimit = 100

// CountQueues returns the number of entries in each editor queue.
func (s *Store) CountQueues(ctx context.Context) (model.QueueCounts, error) {
	var counts model.QueueCounts
	err := s.query(ctx).Raw(`SELECT
		(SELECT count(*) FROM contributions WHERE state = 'submitted') AS contributions,
		(SELECT count(*) FROM feedback_messages WHERE NOT is_read) AS unread_feedback,
		(SELECT count(DISTINCT post_id) FROM reports WHERE state = 'open') AS reported_posts,
		(SELECT count(*) FROM directory_entries WHERE state = 'pending') AS directory_entries,
		(SELECT count(*) FROM feeds WHERE is_active AND failure_count >= ?) AS stale_feeds`,
		model.FailureCountForStale).Scan(&counts).Error
	return counts, err
}
