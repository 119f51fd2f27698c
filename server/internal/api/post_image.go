package api

import (
	"context"
	"net/http"

	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) UploadPostImage(ctx context.Context, request openapi.UploadPostImageRequestObject) (openapi.UploadPostImageResponseObject, error) {
	if err := getUser(ctx).CheckCanPost(); err != nil {
		return nil, err
	}
	if err := s.limitRateByUser(ctx, "upload", s.Settings.RateLimits.Uploads); err != nil {
		return nil, err
	}
	data, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := s.Storage.PostImages.WriteImage(ctx, data, media.FullSize)
	if err != nil {
		return nil, err
	}
	return openapi.UploadPostImage201JSONResponse(newImageResponse(image)), s.Store.CreateUpload(ctx, getUser(ctx).ID, image)
}

func (r fileResponse) VisitGetPostImageResponse(w http.ResponseWriter) error { return r.write(w) }

func (s *server) GetPostImage(ctx context.Context, request openapi.GetPostImageRequestObject) (openapi.GetPostImageResponseObject, error) {
	post, err := s.Store.FindPostByImageKey(ctx, request.Key)
	if err != nil {
		return nil, err
	}
	if post.State != model.PostVisible && !isEditor(ctx) {
		return nil, model.ErrNotFound
	}
	return newFileResponse(ctx, s.Storage.PostImages, request.Key, "private, no-cache"), nil
}

func newImageResponse(image model.Image) openapi.Image {
	return openapi.Image{Key: image.Key, Width: image.Width, Height: image.Height}
}
