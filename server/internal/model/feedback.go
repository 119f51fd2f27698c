package model

import (
	"time"

	"github.com/google/uuid"
)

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
