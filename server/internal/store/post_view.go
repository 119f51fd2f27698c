package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

const (
	postPageSize       = 30
	postChangePageSize = 200
)

// These columns need joinAuthor.
const (
	authorColumns = `users.id AS user_id, coalesce(users.display_name, '') AS display_name,
		coalesce(users.profession, '') AS profession, coalesce(users.role, '') AS role`
	viewedStateColumn = "CASE WHEN blocks.user_id IS NULL THEN posts.state ELSE 'blocked' END AS state"
	postViewColumns   = `posts.id, posts.thread_id, posts.position, posts.body, posts.image, posts.revision,
		posts.created_at, posts.edited_at, threads.forum_id, ` + authorColumns + `, ` + viewedStateColumn
)

// FindPost returns the post with id as a viewer who has blocked nobody sees it.
func (s *Store) FindPost(ctx context.Context, id uuid.UUID) (model.PostView, error) {
	return takeRow[model.PostView](s.selectPostViews(ctx, nil).Where("posts.id = ?", id))
}

// ListPosts returns a page of the posts in threadID as viewerID, who can be nil, sees them.
func (s *Store) ListPosts(ctx context.Context, viewerID *uuid.UUID, threadID uuid.UUID, cursor string) (model.Page[model.PostView], error) {
	position, err := parseNumericCursor(cursor)
	if err != nil {
		return model.Page[model.PostView]{}, err
	}
	query := s.selectPostViews(ctx, viewerID).
		Where("posts.thread_id = ? AND posts.position > ?::bigint", threadID, position).Order("posts.position")
	page, err := findPage(scanRows, query, postPageSize, cursor, func(post model.PostView) string {
		return formatNumericCursor(int64(post.Position))
	})
	// Every thread has an opening post.
	if err == nil && cursor == "" && len(page.Items) == 0 {
		return page, model.ErrNotFound
	}
	return page, err
}

// ListPostChanges returns the posts that changed after cursor. An empty cursor means now.
func (s *Store) ListPostChanges(ctx context.Context, viewerID *uuid.UUID, cursor string) (model.Page[model.PostView], error) {
	lastRevision, err := findMaximum(s.query(ctx).Model(&model.Post{}), "revision")
	if err != nil || cursor == "" {
		return model.Page[model.PostView]{Cursor: formatNumericCursor(lastRevision)}, err
	}
	revision, err := parseRevisionCursor(cursor, lastRevision)
	if err != nil {
		return model.Page[model.PostView]{}, err
	}
	query := s.selectPostViews(ctx, viewerID).Where("posts.revision > ?", revision).Order("posts.revision")
	return findPage(scanRows, query, postChangePageSize, cursor, func(post model.PostView) string {
		return formatNumericCursor(post.Revision)
	})
}

func (s *Store) selectPostViews(ctx context.Context, viewerID *uuid.UUID) *gorm.DB {
	query := s.query(ctx).Table("posts").Select("?", gorm.Expr(postViewColumns)).Joins("JOIN threads ON threads.id = posts.thread_id")
	return joinAuthor(query, viewerID)
}

// joinAuthor joins each row of posts to its author, and to the block that viewerID has on them, if any.
func joinAuthor(query *gorm.DB, viewerID *uuid.UUID) *gorm.DB {
	return query.Joins("LEFT JOIN users ON users.id = posts.author_id").
		Joins("LEFT JOIN blocks ON blocks.blocked_id = posts.author_id AND blocks.user_id = ?", viewerID)
}
