package model

import (
	"time"

	"github.com/google/uuid"
)

// PostState says whether a post's text and image are served.
type PostState string

// The states of a post. PostBlocked is never stored: it is what a viewer who blocked the author sees.
const (
	PostVisible PostState = "visible"
	PostHidden  PostState = "hidden"
	PostDeleted PostState = "deleted"
	PostBlocked PostState = "blocked"
)

// Errors of the forums.
var (
	ErrRulesNotAccepted = newError(KindForbidden, "rules_not_accepted", "Accept the community rules before you post.")
	ErrSuspended        = newError(KindForbidden, "suspended", "An editor has suspended your account. You can still read.")
	ErrThreadLocked     = newError(KindForbidden, "thread_locked", "This thread is locked and takes no new replies or edits.")
	ErrNotAuthor        = newError(KindForbidden, "not_author", "You can only change your own posts.")
	ErrPostHidden       = newError(KindForbidden, "post_hidden", "This post is hidden or deleted, so it cannot be edited.")
	ErrCannotBlockSelf  = newError(KindInvalid, "cannot_block_self", "You cannot block yourself.")
)

// Forum is a subject that holds threads.
type Forum struct {
	ID          string
	Title       string
	Description string
	Position    int        `yaml:"-"`
	ThreadCount int        `yaml:"-"`
	LastPostAt  *time.Time `yaml:"-"`
}

// Thread is a titled sequence of posts. It has the ID of its opening post, and is listed while that post is visible.
type Thread struct {
	ID         uuid.UUID
	ForumID    string
	Title      string
	IsLocked   bool
	IsListed   bool
	ReplyCount int
	LastPostAt time.Time
	CreatedAt  time.Time
}

// Post is one message. AuthorID is nil once the author has deleted their account.
type Post struct {
	ID        uuid.UUID
	ThreadID  uuid.UUID
	Position  int
	AuthorID  *uuid.UUID
	Body      string
	Image     *Image `gorm:"serializer:json"`
	State     PostState
	Revision  int64
	CreatedAt time.Time
	EditedAt  *time.Time
}

// IsWrittenBy reports whether userID is the author.
func (p Post) IsWrittenBy(userID uuid.UUID) bool {
	return p.AuthorID != nil && *p.AuthorID == userID
}

// PostDraft is what an author submits to create or edit the post with ID. Title applies to an opening post.
type PostDraft struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	Title    *string
	Body     string
	ImageKey *string
}

// Author names the Member that a view embeds.
type Author = Member

// PostView is a post as one viewer sees it.
type PostView struct {
	Post
	Author
	ForumID string
}

// ThreadView is a thread as one viewer sees it. State, Author and Excerpt are those of its opening post.
type ThreadView struct {
	Thread
	Author
	State       PostState
	Excerpt     string
	IsFollowed  bool
	UnreadCount int
}
