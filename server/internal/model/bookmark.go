package model

import (
	"time"

	"github.com/google/uuid"
)

// Bookmark is the latest state of one item in a user's bookmarks. A removal is kept, to outrank older additions.
type Bookmark struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	ItemID    string    `gorm:"primaryKey"`
	IsRemoved bool
	ChangedAt time.Time
}
