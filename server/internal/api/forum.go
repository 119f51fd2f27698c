package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) ListForums(ctx context.Context, _ openapi.ListForumsRequestObject) (openapi.ListForumsResponseObject, error) {
	forums, err := s.Store.ListForums(ctx)
	return openapi.ListForums200JSONResponse{Items: convertAll(forums, newForumResponse)}, err
}

func newForumResponse(forum model.Forum) openapi.Forum {
	return openapi.Forum{
		ID:          forum.ID,
		Title:       forum.Title,
		Description: forum.Description,
		ThreadCount: forum.ThreadCount,
		LastPostAt:  forum.LastPostAt,
	}
}
