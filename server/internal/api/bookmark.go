package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) ListBookmarks(ctx context.Context, _ openapi.ListBookmarksRequestObject) (openapi.ListBookmarksResponseObject, error) {
	bookmarks, err := s.Store.ListBookmarks(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	response := openapi.ListBookmarks200JSONResponse{Items: []openapi.Bookmark{}, RemovedItemIds: []string{}}
	for _, bookmark := range bookmarks {
		if bookmark.IsRemoved {
			response.RemovedItemIds = append(response.RemovedItemIds, bookmark.ItemID)
		} else {
			response.Items = append(response.Items, openapi.Bookmark{ItemID: bookmark.ItemID, CreatedAt: bookmark.ChangedAt})
		}
	}
	return response, nil
}

func (s *server) ChangeBookmark(ctx context.Context, request openapi.ChangeBookmarkRequestObject) (openapi.ChangeBookmarkResponseObject, error) {
	if err := s.limitSyncWrites(ctx); err != nil {
		return nil, err
	}
	change := request.Body
	bookmark := model.Bookmark{
		UserID:    getUser(ctx).ID,
		ItemID:    change.ItemID,
		IsRemoved: change.Action == openapi.BookmarkChangeActionRemove,
		ChangedAt: model.ClampTime(change.ChangedAt, s.Now()),
	}
	return openapi.ChangeBookmark204Response{}, s.Store.ApplyBookmarkChange(ctx, change.ID, bookmark)
}
