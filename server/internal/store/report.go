package store

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"canthus/internal/model"
)

// ReportPost records the report of reporterID, and hides the post if its open reports now call for that.
// A user has one report on a post: while it is open, a repetition can only raise its reason to patient data.
func (s *Store) ReportPost(ctx context.Context, reporterID, postID uuid.UUID, reason string) error {
	return s.writeForums(ctx, func(tx *Store) error {
		post, err := tx.findPostRow(ctx, postID)
		if err != nil || post.State != model.PostVisible {
			return err
		}
		err = tx.query(ctx).Exec(`
			INSERT INTO reports (state, id, post_id, reporter_id, reason, created_at) VALUES ('open', ?, ?, ?, ?, ?)
			ON CONFLICT (post_id, reporter_id) DO UPDATE SET reason = excluded.reason
			WHERE reports.state = 'open' AND excluded.reason = ?`,
			uuid.New(), postID, reporterID, reason, s.now(), model.ReasonPatientData).Error
		if err != nil {
			return err
		}
		openReports, err := findRows[model.Report](tx.selectReports(ctx, postID, model.ReportOpen))
		if err != nil || !model.ShouldHidePost(openReports) {
			return err
		}
		post.State = model.PostHidden
		return tx.savePost(ctx, post, model.EventPostChanged)
	})
}

// CloseReports gives the open reports of postID the state outcome. Upholding hides the post and dismissing restores it.
func (s *Store) CloseReports(ctx context.Context, postID uuid.UUID, outcome model.ReportState) error {
	return s.writeForums(ctx, func(tx *Store) error {
		post, err := tx.findPostRow(ctx, postID)
		if err != nil {
			return err
		}
		if err := requireAffectedRow(tx.selectReports(ctx, postID, model.ReportOpen).Update("state", outcome)); err != nil {
			return replaceError(err, model.ErrNotFound, model.ErrAlreadyDecided)
		}
		post.State = model.PostVisible
		if outcome == model.ReportUpheld {
			post.State = model.PostHidden
		}
		return tx.savePost(ctx, post, model.EventPostChanged)
	})
}

// ListReportedPosts returns the start of the report queue: hidden posts first, then the oldest.
func (s *Store) ListReportedPosts(ctx context.Context) ([]model.ReportedPost, error) {
	entries, err := findRows[model.ReportedPost](s.selectPostViews(ctx, nil).
		Select(postViewColumns + `, threads.title AS thread_title, threads.is_locked AS is_thread_locked,
			users.is_suspended AS is_author_suspended`).
		Where("posts.id IN (SELECT post_id FROM reports WHERE state = 'open')").
		Order("posts.state = 'hidden' DESC, posts.created_at, posts.position").Limit(queueLimit))
	if err != nil || len(entries) == 0 {
		return entries, err
	}
	if err := s.loadOpenReports(ctx, entries); err != nil {
		return nil, err
	}
	return entries, s.loadPreviousPosts(ctx, entries)
}

func (s *Store) loadOpenReports(ctx context.Context, entries []model.ReportedPost) error {
	entryByPostID := map[uuid.UUID]*model.ReportedPost{}
	for index, entry := range entries {
		entryByPostID[entry.ID] = &entries[index]
	}
	reports, err := findRows[model.Report](s.query(ctx).Preload("Reporter").
		Where("post_id IN ? AND state = ?", slices.Collect(maps.Keys(entryByPostID)), model.ReportOpen).Order("created_at"))
	for _, report := range reports {
		entry := entryByPostID[report.PostID]
		entry.Reports = append(entry.Reports, report)
	}
	return err
}

func (s *Store) loadPreviousPosts(ctx context.Context, entries []model.ReportedPost) error {
	keys := make([][]any, len(entries))
	for index, entry := range entries {
		keys[index] = []any{entry.ThreadID, entry.Position - 1}
	}
	posts, err := findRows[model.PostView](s.selectPostViews(ctx, nil).Where("(posts.thread_id, posts.position) IN ?", keys))
	for _, post := range posts {
		index := slices.IndexFunc(entries, func(entry model.ReportedPost) bool {
			return entry.ThreadID == post.ThreadID && entry.Position == post.Position+1
		})
		entries[index].PreviousPost = &post
	}
	return err
}

func (s *Store) selectReports(ctx context.Context, postID uuid.UUID, state model.ReportState) *gorm.DB {
	return s.query(ctx).Model(&model.Report{}).Where("post_id = ? AND state = ?", postID, state)
}
