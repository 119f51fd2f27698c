package model

import (
	"time"

	"github.com/google/uuid"
)

// Errors of the editor console.
var (
	ErrAlreadyDecided  = newError(KindConflict, "already_decided", "This has already been decided.")
	ErrVersionConflict = newError(KindConflict, "version_conflict",
		"Someone changed this after you opened it. Look at the latest version first.")
	ErrCannotSuspendEditor  = newError(KindInvalid, "cannot_suspend_editor", "An editor cannot be suspended.")
	ErrItemExists           = newError(KindConflict, "item_exists", "An item with this name already exists. Edit it, or choose another name.")
	ErrNoChanges            = newError(KindInvalid, "no_changes", "This is the same as the published version.")
	ErrContributionOutdated = newError(KindConflict, "contribution_outdated",
		"This item has changed since the suggestion was made. Merge the suggestion into the latest version.")
)

// AuditEntry records one action of an editor. Editor is nil once their account is deleted.
type AuditEntry struct {
	ID         int64
	EditorID   uuid.UUID
	Editor     *User
	Action     string
	TargetID   string
	TargetName string `gorm:"->"`
	CreatedAt  time.Time
}

// QueueCounts holds the number of entries that wait for an editor.
type QueueCounts struct {
	Contributions    int
	UnreadFeedback   int
	ReportedPosts    int
	DirectoryEntries int
	StaleFeeds       int
}
