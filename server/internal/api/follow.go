package api

import (
	"context"

	"canthus/internal/openapi"
)

func (s *server) ListFollowedThreads(ctx context.Context, request openapi.ListFollowedThreadsRequestObject) (openapi.ListFollowedThreadsResponseObject, error) {
	page, err := s.Store.ListFollowedThreads(ctx, getUser(ctx).ID, request.Params.Cursor)
	return openapi.ListFollowedThreads200JSONResponse(newThreadPageResponse(page)), err
}

func (s *server) FollowThread(ctx context.Context, request openapi.FollowThreadRequestObject) (openapi.FollowThreadResponseObject, error) {
	return openapi.FollowThread204Response{}, s.Store.FollowThread(ctx, getUser(ctx).ID, request.ID)
}

func (s *server) UnfollowThread(ctx context.Context, request openapi.UnfollowThreadRequestObject) (openapi.UnfollowThreadResponseObject, error) {
	return openapi.UnfollowThread204Response{}, s.Store.UnfollowThread(ctx, getUser(ctx).ID, request.ID)
}

func (s *server) MarkThreadRead(ctx context.Context, request openapi.MarkThreadReadRequestObject) (openapi.MarkThreadReadResponseObject, error) {
	return openapi.MarkThreadRead204Response{}, s.Store.MarkThreadRead(ctx, getUser(ctx).ID, request.ID, request.Body.Position)
}
