package model

import (
	"time"

	"github.com/google/uuid"
)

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
