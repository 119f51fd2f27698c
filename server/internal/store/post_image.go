package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"canthus/internal/model"
)

// CreateUpload lets ownerID attach image to one post.
func (s *Store) CreateUpload(ctx context.Context, ownerID uuid.UUID, image model.Image) error {
	upload := model.Upload{Image: image, OwnerID: ownerID, ExpiresAt: s.now().Add(model.UploadLifetime)}
	return s.query(ctx).Create(&upload).Error
}

// FindPostByImageKey returns the post that has the image with key, or model.ErrNotFound.
func (s *Store) FindPostByImageKey(ctx context.Context, key string) (model.Post, error) {
	return takeRow[model.Post](s.query(ctx).Where("image ->> 'key' = ?", key))
}

// ListPostImageKeys returns the keys of the images that a post uses or can still use.
func (s *Store) ListPostImageKeys(ctx context.Context) ([]string, error) {
	var keys []string
	err := s.query(ctx).
		Raw("SELECT key FROM uploads UNION ALL SELECT image ->> 'key' FROM posts WHERE image ->> 'key' IS NOT NULL").
		Scan(&keys).Error
	return keys, err
}

// attachImage sets the image of post to imageKey, which is nil, its present image or an upload of its author.
func (s *Store) attachImage(ctx context.Context, post *model.Post, imageKey *string) error {
	if imageKey == nil {
		post.Image = nil
		return nil
	}
	if post.Image != nil && post.Image.Key == *imageKey {
		return nil
	}
	var upload model.Upload
	result := s.query(ctx).Clauses(clause.Returning{}).Delete(&upload, "key = ? AND owner_id = ?", *imageKey, post.AuthorID)
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrImageNotFound
	}
	post.Image = &upload.Image
	return result.Error
}
