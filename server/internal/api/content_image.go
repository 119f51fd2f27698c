package api

import (
	"context"
	"net/http"
	"time"

	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (r fileResponse) VisitGetContentImageResponse(w http.ResponseWriter) error { return r.write(w) }

func (s *server) GetContentImage(ctx context.Context, request openapi.GetContentImageRequestObject) (openapi.GetContentImageResponseObject, error) {
	info, err := s.Storage.ContentImages.Stat(request.Key)
	if err != nil {
		return nil, err
	}
	usage, err := s.Store.FindImageUsage(ctx, request.Key)
	if err != nil {
		return nil, err
	}
	if !usage.IsPublic(time.Since(info.ModTime())) && !isEditor(ctx) {
		return nil, model.ErrNotFound
	}
	return newFileResponse(ctx, s.Storage.ContentImages, request.Key, "private, no-cache"), nil
}

func (s *server) UploadContentImage(ctx context.Context, request openapi.UploadContentImageRequestObject) (openapi.UploadContentImageResponseObject, error) {
	data, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := s.Storage.ContentImages.WriteImage(ctx, data, media.FullSize)
	if err != nil {
		return nil, err
	}
	thumbnail, err := s.Storage.ContentImages.WriteImage(ctx, data, media.ThumbnailSize)
	if err != nil {
		return nil, err
	}
	response := openapi.UploadContentImage201JSONResponse{Key: image.Key, ThumbnailKey: thumbnail.Key, Width: image.Width, Height: image.Height}
	return response, s.recordUpload(ctx, openapi.AuditActionUploadImage, image.Key)
}
