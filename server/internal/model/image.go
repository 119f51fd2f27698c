package model

import (
	"time"

	"github.com/google/uuid"
)

// UploadLifetime is how long an uploaded file waits to be used.
const UploadLifetime = 7 * 24 * time.Hour

// Errors of images.
var (
	ErrImageNotFound = newError(KindInvalid, "image_not_found", "The image is no longer available. Attach it again.")
	ErrInvalidImage  = newError(KindInvalid, "invalid_image", "This image could not be read. Use a JPEG or PNG file.")
	ErrImageTooLarge = newError(KindInvalid, "image_too_large",
		"This image is too large. Use one under 25 megapixels and 20,000 pixels on a side.")
)

// Image is a stored picture.
type Image struct {
	Key    string `json:"key"`
	Width  int    `json:"width"`
	Height int    `json:"height"`
}

// Upload is an image that its owner can attach to one post.
type Upload struct {
	Image
	OwnerID   uuid.UUID
	ExpiresAt time.Time
}

// ImageUsage says whether an item uses a content image now, and whether one ever has.
type ImageUsage struct {
	IsPublished      bool
	HasBeenPublished bool
}

// IsPublic reports whether the image, whose file was written fileAge ago, is served without an editor's token.
// Only editors know the random key of a new upload, and the app previews a draft by that key alone.
func (u ImageUsage) IsPublic(fileAge time.Duration) bool {
	return u.IsPublished || (!u.HasBeenPublished && fileAge < UploadLifetime)
}
