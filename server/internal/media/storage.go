// Package media stores images, audio and video in a directory that all instances share.
package media

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"time"

	"canthus/internal/model"
)

// temporaryPrefix starts the name of a file that is still being written. No key starts with a dot.
const temporaryPrefix = ".partial-"

var keyPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,199}$`)

// IsValidKey reports whether key is a plain file name.
func IsValidKey(key string) bool {
	return keyPattern.MatchString(key)
}

// Storage holds one Bucket for each kind of file.
type Storage struct {
	ContentImages Bucket
	Recordings    Bucket
	PostImages    Bucket
}

// Bucket is a flat directory in which a file's name is its key.
type Bucket struct {
	directory string
}

// OpenStorage creates the subdirectories of directory that do not exist yet.
func OpenStorage(directory string) (Storage, error) {
	storage := Storage{
		ContentImages: Bucket{filepath.Join(directory, "images")},
		Recordings:    Bucket{filepath.Join(directory, "recordings")},
		PostImages:    Bucket{filepath.Join(directory, "uploads")},
	}
	for _, bucket := range []Bucket{storage.ContentImages, storage.Recordings, storage.PostImages} {
		if err := os.MkdirAll(bucket.directory, 0o750); err != nil {
			return Storage{}, fmt.Errorf("create media directory: %w", err)
		}
	}
	return storage, nil
}

// Open returns the file with key, or model.ErrNotFound.
func (b Bucket) Open(key string) (*os.File, error) {
	file, err := os.Open(b.resolvePath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, model.ErrNotFound
	}
	return file, err
}

// Stat describes the file with key, or returns model.ErrNotFound.
func (b Bucket) Stat(key string) (fs.FileInfo, error) {
	info, err := os.Stat(b.resolvePath(key))
	if !IsValidKey(key) || errors.Is(err, fs.ErrNotExist) {
		return nil, model.ErrNotFound
	}
	return info, err
}

// RequireFile returns the size in bytes of the file with key, or an error on the request field that named it.
func (b Bucket) RequireFile(field, key string) (int64, error) {
	info, err := b.Stat(key)
	if errors.Is(err, model.ErrNotFound) {
		return 0, model.NewFieldError(field, fmt.Sprintf("The file “%s” has not been uploaded.", key))
	}
	if err != nil {
		return 0, err
	}
	return info.Size(), nil
}

// Write stores content under key and returns its size. Readers see the previous file or all of the new one.
func (b Bucket) Write(key string, content io.Reader) (int64, error) {
	file, err := os.CreateTemp(b.directory, temporaryPrefix)
	if err != nil {
		return 0, err
	}
	defer os.Remove(file.Name())

	byteCount, err := io.Copy(file, content)
	if err := errors.Join(err, file.Chmod(0o640), file.Sync(), file.Close()); err != nil {
		return 0, fmt.Errorf("write %s: %w", key, err)
	}
	return byteCount, os.Rename(file.Name(), b.resolvePath(key))
}

// Import copies the file at sourcePath under its base name and reports whether that changed the bucket.
// An identical file is left alone, so that its ETag stays valid.
func (b Bucket) Import(sourcePath string) (bool, error) {
	content, err := os.ReadFile(sourcePath)
	if err != nil {
		return false, err
	}
	key := filepath.Base(sourcePath)
	if stored, err := os.ReadFile(b.resolvePath(key)); err == nil && bytes.Equal(stored, content) {
		return false, nil
	}
	_, err = b.Write(key, bytes.NewReader(content))
	return true, err
}

func (b Bucket) resolvePath(key string) string {
	return filepath.Join(b.directory, filepath.Base(key))
}

// RemoveUnused deletes the files, partial ones included, that were written before cutoff and are not in usedKeys.
func (b Bucket) RemoveUnused(usedKeys []string, cutoff time.Time) error {
	entries, err := os.ReadDir(b.directory)
	if err != nil {
		return err
	}
	sortedKeys := slices.Sorted(slices.Values(usedKeys))
	for _, entry := range entries {
		if _, isUsed := slices.BinarySearch(sortedKeys, entry.Name()); isUsed {
			continue
		}
		if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
			if err := os.Remove(b.resolvePath(entry.Name())); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
	}
	return nil
}
