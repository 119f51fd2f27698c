package store

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"canthus/internal/model"
)

const headlineLimit = 50

// ListFeeds returns every feed in order of title.
func (s *Store) ListFeeds(ctx context.Context) ([]model.Feed, error) {
	return findRows[model.Feed](s.query(ctx).Order("lower(title)"))
}

// ListActiveFeeds returns the active feeds in order of title.
func (s *Store) ListActiveFeeds(ctx context.Context) ([]model.Feed, error) {
	return findRows[model.Feed](s.query(ctx).Where("is_active").Order("lower(title)"))
}

// FindFeed returns the feed with id, or model.ErrNotFound.
func (s *Store) FindFeed(ctx context.Context, id string) (model.Feed, error) {
	return takeRow[model.Feed](s.selectFeed(ctx, id))
}

// ListFeedItems returns the newest headlines of feedID.
func (s *Store) ListFeedItems(ctx context.Context, feedID string) ([]model.FeedItem, error) {
	return findRows[model.FeedItem](s.selectHeadlines(ctx, feedID))
}

// ImportFeeds adds the feeds whose id and URL are new. Editors own the rest.
func (s *Store) ImportFeeds(ctx context.Context, feeds []model.Feed) error {
	for _, feed := range feeds {
		if err := s.query(ctx).Clauses(ignoreConflict).Create(&feed).Error; err != nil {
			return fmt.Errorf("import feed %q: %w", feed.ID, err)
		}
	}
	return nil
}

// CreateFeed saves feed, or returns model.ErrDuplicateFeed.
func (s *Store) CreateFeed(ctx context.Context, feed model.Feed) error {
	return replaceError(s.query(ctx).Create(&feed).Error, gorm.ErrDuplicatedKey, model.ErrDuplicateFeed)
}

// UpdateFeed saves the fields of feed that an editor sets. A new URL discards what was fetched from the old one.
func (s *Store) UpdateFeed(ctx context.Context, feed model.Feed) error {
	return s.Transact(ctx, func(tx *Store) error {
		stored, err := takeRow[model.Feed](tx.selectFeed(ctx, feed.ID).Clauses(lockRows))
		if err != nil {
			return err
		}
		if stored.URL == feed.URL {
			feed.FetchState = stored.FetchState
		} else if err := tx.query(ctx).Delete(&model.FeedItem{}, "feed_id = ?", feed.ID).Error; err != nil {
			return err
		}
		return replaceError(tx.query(ctx).Select("*").Updates(&feed).Error, gorm.ErrDuplicatedKey, model.ErrDuplicateFeed)
	})
}

// SaveFetch saves the fetch state of feed and its fetched items, unless an editor has changed its URL meanwhile.
func (s *Store) SaveFetch(ctx context.Context, feed model.Feed, items []model.FeedItem) error {
	return s.Transact(ctx, func(tx *Store) error {
		result := tx.selectFeed(ctx, feed.ID).Where("url = ?", feed.URL).Select("*").Updates(&feed.FetchState)
		if result.Error != nil || result.RowsAffected == 0 || len(items) == 0 {
			return result.Error
		}
		// published_at is not updated: for an item without a date it is the time of the first fetch.
		err := tx.query(ctx).Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "feed_id"}, {Name: "guid"}},
			DoUpdates: clause.AssignmentColumns([]string{"title", "link", "position", "last_seen_at"}),
		}).Create(items).Error
		if err != nil {
			return err
		}
		// An item that the feed still lists is kept, or the next fetch would take it for a new one.
		return tx.query(ctx).Delete(&model.FeedItem{}, "feed_id = ? AND last_seen_at < ? AND guid NOT IN (?)",
			feed.ID, items[0].LastSeenAt, tx.selectHeadlines(ctx, feed.ID).Select("guid")).Error
	})
}

func (s *Store) selectFeed(ctx context.Context, id string) *gorm.DB {
	return s.query(ctx).Table("feeds").Where("id = ?", id)
}

func (s *Store) selectHeadlines(ctx context.Context, feedID string) *gorm.DB {
	return s.query(ctx).Model(&model.FeedItem{}).
		Where("feed_id = ?", feedID).Order("published_at DESC, position").Limit(headlineLimit)
}
