package model

import (
	"time"
)

// FailureCountForStale is the number of failed fetches in a row that makes a feed stale.
const FailureCountForStale = 3

// ErrDuplicateFeed is the error for a second feed with the same URL.
var ErrDuplicateFeed = newError(KindConflict, "duplicate_feed", "A feed with this address is already in the list.")

// Feed is a curated RSS or Atom feed.
type Feed struct {
	ID         string
	Title      string
	URL        string
	Category   string
	IsActive   bool `yaml:"-"`
	FetchState `yaml:"-"`
}

// FetchState is what the fetches of a feed have left behind.
type FetchState struct {
	EntityTag     string
	LastModified  string
	FailureCount  int
	LastError     string
	LastSuccessAt *time.Time
	NextFetchAt   time.Time
}

// IsStale reports whether the last three fetches failed.
func (s FetchState) IsStale() bool {
	return s.FailureCount >= FailureCountForStale
}

// FeedItem is a headline. Position, its index in the feed, orders items with the same PublishedAt.
type FeedItem struct {
	FeedID      string `gorm:"primaryKey"`
	GUID        string `gorm:"primaryKey"`
	Title       string
	Link        string
	Position    int
	PublishedAt time.Time
	LastSeenAt  time.Time
}
