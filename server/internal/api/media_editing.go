package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) UploadRecording(ctx context.Context, request openapi.UploadRecordingRequestObject) (openapi.UploadRecordingResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	key, byteCount, err := s.Storage.Recordings.WriteRecording(file)
	if err != nil {
		return nil, err
	}
	response := openapi.UploadRecording201JSONResponse{RemoteKey: key, Bytes: byteCount}
	return response, s.recordUpload(ctx, openapi.AuditActionUploadRecording, key)
}

func (s *server) AddMediaItem(ctx context.Context, request openapi.AddMediaItemRequestObject) (openapi.AddMediaItemResponseObject, error) {
	item := parseMediaItemRequest(*request.Body)
	var err error
	if item.ByteCount, err = s.Storage.Recordings.RequireFile("remoteKey", item.RemoteKey); err != nil {
		return nil, err
	}
	if item.ThumbnailKey != nil {
		if _, err := s.Storage.ContentImages.RequireFile("thumbnailKey", *item.ThumbnailKey); err != nil {
			return nil, err
		}
	}
	err = s.runAudited(ctx, openapi.AuditActionAddMediaItem, item.ID, func(tx *store.Store) error {
		return tx.CreateMediaItem(ctx, item)
	})
	return openapi.AddMediaItem201JSONResponse(newMediaItemResponse(item)), err
}

func (s *server) RemoveMediaItem(ctx context.Context, request openapi.RemoveMediaItemRequestObject) (openapi.RemoveMediaItemResponseObject, error) {
	err := s.runAudited(ctx, openapi.AuditActionRemoveMediaItem, request.MediaID, func(tx *store.Store) error {
		return tx.RemoveMediaItem(ctx, request.MediaID)
	})
	return openapi.RemoveMediaItem204Response{}, err
}

func parseMediaItemRequest(body openapi.MediaItemRequest) model.MediaItem {
	return model.MediaItem{
		ID:           body.ID.String(),
		Kind:         string(body.Kind),
		Title:        body.Title,
		Summary:      body.Summary,
		DurationSec:  body.DurationSec,
		RemoteKey:    body.RemoteKey,
		ThumbnailKey: body.ThumbnailKey,
		Transcript: convertAll(body.Transcript, func(cue openapi.TranscriptCue) model.TranscriptCue {
			return model.TranscriptCue{StartSec: cue.StartSec, EndSec: cue.EndSec, Text: cue.Text}
		}),
	}
}
