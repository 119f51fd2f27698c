package api

import (
	"context"
	"net/http"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) ListMedia(ctx context.Context, _ openapi.ListMediaRequestObject) (openapi.ListMediaResponseObject, error) {
	items, err := s.Store.ListMediaItems(ctx)
	return openapi.ListMedia200JSONResponse{Items: convertAll(items, newMediaItemResponse)}, err
}

func (r fileResponse) VisitGetMediaFileResponse(w http.ResponseWriter) error { return r.write(w) }

func (s *server) GetMediaFile(ctx context.Context, request openapi.GetMediaFileRequestObject) (openapi.GetMediaFileResponseObject, error) {
	item, err := s.Store.FindMediaItemByKey(ctx, request.Key)
	return newFileResponse(ctx, s.Storage.Recordings, item.RemoteKey, "no-cache"), err
}

func newMediaItemResponse(item model.MediaItem) openapi.MediaItem {
	return openapi.MediaItem{
		ID:           item.ID,
		Kind:         openapi.MediaKind(item.Kind),
		Title:        item.Title,
		Summary:      item.Summary,
		DurationSec:  item.DurationSec,
		Bytes:        item.ByteCount,
		RemoteKey:    item.RemoteKey,
		ThumbnailKey: item.ThumbnailKey,
		Transcript: convertAll(item.Transcript, func(cue model.TranscriptCue) openapi.TranscriptCue {
			return openapi.TranscriptCue{StartSec: cue.StartSec, EndSec: cue.EndSec, Text: cue.Text}
		}),
	}
}
