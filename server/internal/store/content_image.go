package store

import (
	"context"
	"database/sql"

	"canthus/internal/model"
)

// FindImageUsage returns how content items and media items use the content image with key.
func (s *Store) FindImageUsage(ctx context.Context, key string) (model.ImageUsage, error) {
	var usage model.ImageUsage
	err := s.query(ctx).Raw(`
		SELECT count(*) FILTER (WHERE is_current) > 0 AS is_published, count(*) > 0 AS has_been_published FROM (
			SELECT NOT is_deleted AS is_current FROM reference_rows
			WHERE collection = 'contentItems' AND document -> 'mediaKeys' @> to_jsonb(CAST(@key AS text))
			UNION ALL SELECT false FROM item_versions WHERE item -> 'mediaKeys' @> to_jsonb(CAST(@key AS text))
			UNION ALL SELECT NOT is_deleted FROM media_items WHERE thumbnail_key = @key
		) AS uses`, sql.Named("key", key)).Scan(&usage).Error
	return usage, err
}
