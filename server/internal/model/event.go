package model

import "github.com/google/uuid"

// EventType names a change that every server instance has to hear about.
type EventType string

// The event types.
const (
	EventPostCreated   EventType = "postCreated"
	EventPostChanged   EventType = "postChanged"
	EventThreadChanged EventType = "threadChanged"
	EventFollowChanged EventType = "followChanged"
	EventUserDeleted   EventType = "userDeleted"
	EventTokenRevoked  EventType = "tokenRevoked"
)

// Event identifies what changed. It holds no text, because a NOTIFY payload is limited to 8,000 bytes.
type Event struct {
	Type     EventType `json:"type"`
	ThreadID uuid.UUID `json:"threadId,omitzero"`
	PostID   uuid.UUID `json:"postId,omitzero"`
	UserID   uuid.UUID `json:"userId,omitzero"`
}
