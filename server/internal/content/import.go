// Package content imports the content directory, and validates the items and rule tables that editors publish.
package content

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"

	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/store"
)

var imageExtensions = []string{".webp", ".png", ".jpg"}

// ImportReport describes what Import did.
type ImportReport struct {
	store.SnapshotReport
	CopiedFileCount int
}

// Import loads directory into database and storage. It copies the files first, so no row refers to a missing file.
func Import(ctx context.Context, directory string, database *store.Store, storage media.Storage) (ImportReport, error) {
	var report ImportReport
	snapshot, err := readSnapshot(filepath.Join(directory, "dist", "snapshot.json"))
	if err != nil {
		return report, err
	}
	imagePaths, err := listImages(filepath.Join(directory, "images"))
	if err != nil {
		return report, err
	}
	if err := report.copyFiles(imagePaths, storage.ContentImages); err != nil {
		return report, err
	}
	mediaItems, recordingPaths, err := readMediaItems(filepath.Join(directory, "media"))
	if err != nil {
		return report, err
	}
	if err := report.copyFiles(recordingPaths, storage.Recordings); err != nil {
		return report, err
	}
	community, err := readCommunity(filepath.Join(directory, "community"))
	if err != nil {
		return report, err
	}
	err = database.Transact(ctx, func(tx *store.Store) (err error) {
		if report.SnapshotReport, err = tx.ImportSnapshot(ctx, snapshot); err != nil {
			return err
		}
		if err := tx.ImportForums(ctx, community.Forums); err != nil {
			return err
		}
		if err := tx.ImportFeeds(ctx, community.Feeds); err != nil {
			return err
		}
		return tx.ImportMediaItems(ctx, mediaItems)
	})
	return report, err
}

func (r *ImportReport) copyFiles(paths []string, bucket media.Bucket) error {
	for _, path := range paths {
		isCopied, err := bucket.Import(path)
		if err != nil {
			return err
		}
		if isCopied {
			r.CopiedFileCount++
		}
	}
	return nil
}

func readSnapshot(path string) (model.Snapshot, error) {
	snapshot, err := readJSON[model.Snapshot](path)
	if err != nil {
		return snapshot, fmt.Errorf("read the output of `npm run build:content`: %w", err)
	}
	// Importing an empty snapshot would delete every bundled item from every phone.
	if len(snapshot.ContentItems) == 0 {
		return snapshot, fmt.Errorf("%s has no contentItems", path)
	}
	return snapshot, nil
}

// readJSON refuses an unknown key, which the import would otherwise drop without notice.
func readJSON[T any](path string) (T, error) {
	var value T
	file, err := os.Open(path)
	if err != nil {
		return value, err
	}
	defer file.Close()
	decoder := json.NewDecoder(file)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&value); err != nil {
		return value, fmt.Errorf("parse %s: %w", path, err)
	}
	return value, nil
}

// listImages returns the paths of the images at any depth under directory, which need not exist.
func listImages(directory string) ([]string, error) {
	var paths []string
	err := fs.WalkDir(os.DirFS(directory), ".", func(path string, _ fs.DirEntry, err error) error {
		if slices.Contains(imageExtensions, filepath.Ext(path)) {
			paths = append(paths, filepath.Join(directory, path))
		}
		return err
	})
	return paths, ignoreMissingFile(err)
}

func ignoreMissingFile(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
