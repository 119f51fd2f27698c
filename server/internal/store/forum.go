package store

import (
	"context"

	"gorm.io/gorm/clause"

	"canthus/internal/model"
)

const postCounter = "posts"

// ListForums returns the forums in display order.
func (s *Store) ListForums(ctx context.Context) ([]model.Forum, error) {
	return scanRows[model.Forum](s.query(ctx).Order("position, id"))
}

// ImportForums adds, renames and orders forums. It deletes none, because a forum holds users' posts.
func (s *Store) ImportForums(ctx context.Context, forums []model.Forum) error {
	for index, forum := range forums {
		forum.Position = index
		err := s.query(ctx).Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"title", "description", "position"}),
		}).Create(&forum).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// writeForums runs write in a transaction that excludes every other writer of threads, posts and reports.
func (s *Store) writeForums(ctx context.Context, write func(tx *Store) error) error {
	return s.transactWithCounter(ctx, postCounter, write)
}
