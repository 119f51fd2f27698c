package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

const threadPageSize = 20

const threadViewColumns = `threads.*, ` + authorColumns + `, ` + viewedStateColumn + `,
	left(posts.body, 160) AS excerpt,
	follows.user_id IS NOT NULL AS is_followed,
	CASE WHEN follows.user_id IS NULL THEN 0 ELSE (
		SELECT count(*) FROM posts AS replies
		WHERE replies.thread_id = threads.id AND replies.position > follows.last_read_position
			AND replies.state = 'visible' AND replies.author_id IS DISTINCT FROM follows.user_id
			AND NOT EXISTS (SELECT FROM blocks WHERE user_id = follows.user_id AND blocked_id = replies.author_id)
	) END AS unread_count`

// FindThread returns the thread with id as viewerID, who can be nil, sees it.
func (s *Store) FindThread(ctx context.Context, viewerID *uuid.UUID, id uuid.UUID) (model.ThreadView, error) {
	return scanRow[model.ThreadView](s.selectThreadViews(ctx, viewerID).Where("threads.id = ?", id))
}

// ListThreads returns a page of the threads in forumID that viewerID, who can be nil, can read.
func (s *Store) ListThreads(ctx context.Context, viewerID *uuid.UUID, forumID, cursor string) (model.Page[model.ThreadView], error) {
	return findThreadPage(s.selectThreadViews(ctx, viewerID).Where("threads.forum_id = ?", forumID), cursor)
}

// ListFollowedThreads returns a page of the threads that userID follows and can read.
func (s *Store) ListFollowedThreads(ctx context.Context, userID uuid.UUID, cursor string) (model.Page[model.ThreadView], error) {
	return findThreadPage(s.selectThreadViews(ctx, &userID).Where("follows.user_id IS NOT NULL"), cursor)
}

// CreateThread saves draft as the opening post of a new thread that its author follows. A repetition changes nothing.
func (s *Store) CreateThread(ctx context.Context, forumID string, draft model.PostDraft) error {
	return s.createPostOnce(ctx, draft.ID, draft, func(tx *Store) error {
		if _, err := takeRow[model.Forum](tx.query(ctx).Where("id = ?", forumID)); err != nil {
			return err
		}
		if err := tx.query(ctx).Create(&model.Thread{ID: draft.ID, ForumID: forumID, Title: *draft.Title}).Error; err != nil {
			return err
		}
		return tx.FollowThread(ctx, draft.AuthorID, draft.ID)
	})
}

// SetThreadLocked locks or unlocks the thread with id.
func (s *Store) SetThreadLocked(ctx context.Context, id uuid.UUID, isLocked bool) error {
	return s.writeForums(ctx, func(tx *Store) error {
		if err := requireAffectedRow(tx.selectThread(ctx, id).Update("is_locked", isLocked)); err != nil {
			return err
		}
		return tx.publishEvent(ctx, model.Event{Type: model.EventThreadChanged, ThreadID: id})
	})
}

func (s *Store) requireUnlockedThread(ctx context.Context, id uuid.UUID) error {
	thread, err := takeRow[model.Thread](s.selectThread(ctx, id))
	if err == nil && thread.IsLocked {
		return model.ErrThreadLocked
	}
	return err
}

// updateSummaries recomputes the columns of the thread with id, and of its forum, that summarize their posts.
func (s *Store) updateSummaries(ctx context.Context, id uuid.UUID) error {
	err := s.query(ctx).Exec(`
		UPDATE threads SET (is_listed, reply_count, last_post_at) = (
			SELECT count(*) FILTER (WHERE position = 1) > 0, count(*) FILTER (WHERE position > 1),
				coalesce(max(posts.created_at), threads.created_at)
			FROM posts WHERE thread_id = threads.id AND state = 'visible'
		) WHERE id = ?`, id).Error
	if err != nil {
		return err
	}
	return s.query(ctx).Exec(`
		UPDATE forums SET (thread_count, last_post_at) = (
			SELECT count(*), max(threads.last_post_at) FROM threads WHERE forum_id = forums.id AND is_listed
		) WHERE id = (SELECT forum_id FROM threads WHERE id = ?)`, id).Error
}

func (s *Store) selectThread(ctx context.Context, id uuid.UUID) *gorm.DB {
	return s.query(ctx).Model(&model.Thread{}).Where("id = ?", id)
}

func (s *Store) selectThreadViews(ctx context.Context, viewerID *uuid.UUID) *gorm.DB {
	query := s.query(ctx).Table("threads").Select("?", gorm.Expr(threadViewColumns)).Joins("JOIN posts ON posts.id = threads.id")
	return joinAuthor(query, viewerID).
		Joins("LEFT JOIN follows ON follows.thread_id = threads.id AND follows.user_id = ?", viewerID)
}

func findThreadPage(query *gorm.DB, cursor string) (model.Page[model.ThreadView], error) {
	return findNewestFirst(scanRows, query.Where("threads.is_listed AND blocks.user_id IS NULL"),
		[2]string{"threads.last_post_at", "threads.id"}, threadPageSize, cursor,
		func(thread model.ThreadView) (time.Time, uuid.UUID) { return thread.LastPostAt, thread.ID })
}
