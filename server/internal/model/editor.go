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
	ErrCannotSuspendEditor = newError(KindInvalid, "cannot_suspend_editor", "An editor cannot be suspended.")
)

// AuditEntry records one action of an editor. Editor is nil once their account is deleted.
type AuditEntry struct {
	ID        int64
	EditorID  uuid.UUID
	Editor    *User
	Action    string
	TargetID  string
	CreatedAt time.Time
}
