package job

import (
	"context"
	"time"

	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/store"
)

// writeGracePeriod protects a post image between the writing of its file and that of its row.
const writeGracePeriod = time.Hour

// CleanUp deletes expired rows, and the post images and recordings that no row refers to.
func CleanUp(ctx context.Context, database *store.Store, storage media.Storage, now time.Time) error {
	if err := database.DeleteExpiredRows(ctx); err != nil {
		return err
	}
	imageKeys, err := database.ListPostImageKeys(ctx)
	if err != nil {
		return err
	}
	if err := storage.PostImages.RemoveUnused(imageKeys, now.Add(-writeGracePeriod)); err != nil {
		return err
	}
	recordingKeys, err := database.ListRecordingKeys(ctx)
	if err != nil {
		return err
	}
	return storage.Recordings.RemoveUnused(recordingKeys, now.Add(-model.UploadLifetime))
}
