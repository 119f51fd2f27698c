package media

import (
	"bytes"
	"context"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"canthus/internal/model"
)

// The longest sides of stored images, in pixels.
const (
	FullSize      = 2048
	ThumbnailSize = 480
)

const (
	maxPixelCount = 25_000_000
	// maxSideLength bounds the resampling filter, whose memory grows with the length of a side.
	maxSideLength = 20_000
	jpegQuality   = 88
)

// decodeSlots bounds memory: an image of maxPixelCount takes 100 MB once decoded.
var decodeSlots = semaphore.NewWeighted(2)

// WriteImage stores the JPEG or PNG in data under a new key, upright and at most maxSide pixels on a side.
// It always encodes the pixels again, which leaves all metadata behind.
func (b Bucket) WriteImage(ctx context.Context, data []byte, maxSide int) (model.Image, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || (format != "jpeg" && format != "png") || header.Width == 0 || header.Height == 0 {
		return model.Image{}, model.ErrInvalidImage
	}
	if header.Width*header.Height > maxPixelCount || max(header.Width, header.Height) > maxSideLength {
		return model.Image{}, model.ErrImageTooLarge
	}
	if err := decodeSlots.Acquire(ctx, 1); err != nil {
		return model.Image{}, err
	}
	defer decodeSlots.Release(1)

	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return model.Image{}, model.ErrInvalidImage
	}
	resized := imaging.Fit(decoded, maxSide, maxSide, imaging.Lanczos)
	stored := model.Image{Key: uuid.NewString() + ".jpg", Width: resized.Rect.Dx(), Height: resized.Rect.Dy()}
	opaque := imaging.Overlay(imaging.New(stored.Width, stored.Height, color.White), resized, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return model.Image{}, err
	}
	_, err = b.Write(stored.Key, &encoded)
	return stored, err
}
