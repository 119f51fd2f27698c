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

// Run is a row of a user's history. Entry is nil once the run is deleted.
type Run struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	ID       uuid.UUID `gorm:"primaryKey"`
	Entry    *RunEntry `gorm:"serializer:json"`
	Revision int64
}

// RunEntry is a saved result of a calculator or a vision test.
type RunEntry struct {
	Kind      string         `json:"kind"`
	ToolID    string         `json:"toolId"`
	Version   int            `json:"version"`
	Inputs    map[string]any `json:"inputs"`
	Result    map[string]any `json:"result"`
	CreatedAt time.Time      `json:"createdAt"`
}

// FeedbackMessage is a message to the editors. UserID is nil if its sender was signed out.
type FeedbackMessage struct {
	ID         uuid.UUID
	UserID     *uuid.UUID
	User       *User
	Text       string
	AppVersion string
	IsRead     bool
	CreatedAt  time.Time
}

// ClampTime limits a time from a phone or a feed, which can be wrong, to the range from 1970 to now.
func ClampTime(reportedTime, now time.Time) time.Time {
	return time.UnixMilli(min(max(reportedTime.UnixMilli(), 0), now.UnixMilli())).UTC()
}
