package store

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"canthus/internal/model"
)

// HasCreatedPost reports whether draft has been saved in threadID before.
// It returns model.ErrDuplicateID if another post has its id.
func (s *Store) HasCreatedPost(ctx context.Context, threadID uuid.UUID, draft model.PostDraft) (bool, error) {
	post, err := s.findPostRow(ctx, draft.ID)
	if errors.Is(err, model.ErrNotFound) {
		return false, nil
	}
	if err == nil && (post.ThreadID != threadID || !post.IsWrittenBy(draft.AuthorID)) {
		return false, model.ErrDuplicateID
	}
	return err == nil, err
}

// CreateReply adds draft to the end of threadID. A repetition changes nothing.
func (s *Store) CreateReply(ctx context.Context, threadID uuid.UUID, draft model.PostDraft) error {
	return s.createPostOnce(ctx, threadID, draft, func(tx *Store) error { return tx.requireUnlockedThread(ctx, threadID) })
}

// UpdatePost replaces the text and image of the post with draft.ID.
func (s *Store) UpdatePost(ctx context.Context, draft model.PostDraft) error {
	return s.changeOwnPost(ctx, draft.AuthorID, draft.ID, func(tx *Store, post *model.Post) error {
		if post.State != model.PostVisible {
			return model.ErrPostHidden
		}
		if err := tx.requireUnlockedThread(ctx, post.ThreadID); err != nil {
			return err
		}
		if draft.Title != nil {
			if err := tx.renameThreadOpenedBy(ctx, post.ID, *draft.Title); err != nil {
				return err
			}
		}
		// A dismissal applied to the previous text, so its reporters may report the new one.
		if err := tx.selectReports(ctx, post.ID, model.ReportDismissed).Delete(&model.Report{}).Error; err != nil {
			return err
		}
		post.Body, post.EditedAt = draft.Body, new(s.now())
		return tx.attachImage(ctx, post, draft.ImageKey)
	})
}

// DeletePost erases the text and image of the post with id, and the title of the thread that it opens.
func (s *Store) DeletePost(ctx context.Context, authorID, id uuid.UUID) error {
	return s.changeOwnPost(ctx, authorID, id, func(tx *Store, post *model.Post) error {
		post.State, post.Body, post.Image = model.PostDeleted, "", nil
		if err := tx.renameThreadOpenedBy(ctx, id, ""); err != nil {
			return err
		}
		return tx.selectReports(ctx, id, model.ReportOpen).Delete(&model.Report{}).Error
	})
}

// createPostOnce runs prepareThread and appends draft to threadID, unless draft has been saved before.
func (s *Store) createPostOnce(ctx context.Context, threadID uuid.UUID, draft model.PostDraft, prepareThread func(tx *Store) error) error {
	return s.writeForums(ctx, func(tx *Store) error {
		if isCreated, err := tx.HasCreatedPost(ctx, threadID, draft); isCreated || err != nil {
			return err
		}
		if err := prepareThread(tx); err != nil {
			return err
		}
		lastPosition, err := tx.findLastPosition(ctx, threadID)
		if err != nil {
			return err
		}
		post := model.Post{
			ID:       draft.ID,
			ThreadID: threadID,
			Position: lastPosition + 1,
			AuthorID: &draft.AuthorID,
			Body:     draft.Body,
			State:    model.PostVisible,
		}
		if err := tx.attachImage(ctx, &post, draft.ImageKey); err != nil {
			return err
		}
		return tx.savePost(ctx, post, model.EventPostCreated)
	})
}

// changeOwnPost saves and announces the result of change, unless that is the stored post.
func (s *Store) changeOwnPost(ctx context.Context, authorID, id uuid.UUID, change func(tx *Store, post *model.Post) error) error {
	return s.writeForums(ctx, func(tx *Store) error {
		post, err := tx.findPostRow(ctx, id)
		if err != nil {
			return err
		}
		if !post.IsWrittenBy(authorID) {
			return model.ErrNotAuthor
		}
		changed := post
		if err := change(tx, &changed); err != nil || changed == post {
			return err
		}
		return tx.savePost(ctx, changed, model.EventPostChanged)
	})
}

// savePost stores post under a new revision and announces it. It must run inside writeForums.
func (s *Store) savePost(ctx context.Context, post model.Post, eventType model.EventType) (err error) {
	if post.Revision, err = s.advanceRevision(ctx, postCounter, 1); err != nil {
		return err
	}
	if err := s.query(ctx).Clauses(replaceConflict).Create(&post).Error; err != nil {
		return err
	}
	if err := s.updateSummaries(ctx, post.ThreadID); err != nil {
		return err
	}
	return s.publishEvent(ctx, model.Event{Type: eventType, ThreadID: post.ThreadID, PostID: post.ID})
}

// advancePostRevisions marks every post of authorID as changed. It must run inside writeForums.
func (s *Store) advancePostRevisions(ctx context.Context, authorID uuid.UUID) error {
	result := s.query(ctx).Exec(`
		UPDATE posts SET revision = (SELECT revision FROM revision_counters WHERE name = ?) + numbered.row_number
		FROM (SELECT id, row_number() OVER () FROM posts WHERE author_id = ?) AS numbered
		WHERE posts.id = numbered.id`, postCounter, authorID)
	if result.Error != nil {
		return result.Error
	}
	_, err := s.advanceRevision(ctx, postCounter, int(result.RowsAffected))
	return err
}

// renameThreadOpenedBy does nothing if postID is a reply, because no thread has its id.
func (s *Store) renameThreadOpenedBy(ctx context.Context, postID uuid.UUID, title string) error {
	return s.selectThread(ctx, postID).Update("title", title).Error
}

func (s *Store) findPostRow(ctx context.Context, id uuid.UUID) (model.Post, error) {
	return takeRow[model.Post](s.query(ctx).Where("id = ?", id))
}

func (s *Store) findLastPosition(ctx context.Context, threadID uuid.UUID) (int, error) {
	position, err := findMaximum(s.query(ctx).Model(&model.Post{}).Where("thread_id = ?", threadID), "position")
	return int(position), err
}
