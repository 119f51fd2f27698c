package api

import (
	"context"

	"github.com/google/uuid"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) ListFeeds(ctx context.Context, _ openapi.ListFeedsRequestObject) (openapi.ListFeedsResponseObject, error) {
	feeds, err := s.Store.ListActiveFeeds(ctx)
	return openapi.ListFeeds200JSONResponse{Items: convertAll(feeds, newFeedResponse)}, err
}

func (s *server) ListFeedItems(ctx context.Context, request openapi.ListFeedItemsRequestObject) (openapi.ListFeedItemsResponseObject, error) {
	feed, err := s.Store.FindFeed(ctx, request.FeedID)
	if err != nil {
		return nil, err
	}
	if !feed.IsActive {
		return nil, model.ErrNotFound
	}
	items, err := s.Store.ListFeedItems(ctx, feed.ID)
	return openapi.ListFeedItems200JSONResponse{Items: convertAll(items, newFeedItemResponse)}, err
}

func (s *server) ListFeedStatuses(ctx context.Context, _ openapi.ListFeedStatusesRequestObject) (openapi.ListFeedStatusesResponseObject, error) {
	feeds, err := s.Store.ListFeeds(ctx)
	return openapi.ListFeedStatuses200JSONResponse{Items: convertAll(feeds, newFeedStatusResponse)}, err
}

func (s *server) CreateFeed(ctx context.Context, request openapi.CreateFeedRequestObject) (openapi.CreateFeedResponseObject, error) {
	feed, err := parseFeedRequest(uuid.NewString(), request.Body)
	if err != nil {
		return nil, err
	}
	err = s.runAudited(ctx, openapi.AuditActionCreateFeed, feed.ID, func(tx *store.Store) error { return tx.CreateFeed(ctx, feed) })
	if err != nil {
		return nil, err
	}
	feed, err = s.refreshFeedIfActive(ctx, feed.ID)
	return openapi.CreateFeed201JSONResponse(newFeedStatusResponse(feed)), err
}

func (s *server) UpdateFeed(ctx context.Context, request openapi.UpdateFeedRequestObject) (openapi.UpdateFeedResponseObject, error) {
	feed, err := parseFeedRequest(request.FeedID, request.Body)
	if err != nil {
		return nil, err
	}
	err = s.runAudited(ctx, openapi.AuditActionUpdateFeed, feed.ID, func(tx *store.Store) error { return tx.UpdateFeed(ctx, feed) })
	if err != nil {
		return nil, err
	}
	feed, err = s.refreshFeedIfActive(ctx, feed.ID)
	return openapi.UpdateFeed200JSONResponse(newFeedStatusResponse(feed)), err
}

func (s *server) FetchFeed(ctx context.Context, request openapi.FetchFeedRequestObject) (openapi.FetchFeedResponseObject, error) {
	feed, err := s.Store.FindFeed(ctx, request.FeedID)
	if err != nil {
		return nil, err
	}
	feed, err = s.Feeds.RefreshFeed(ctx, feed)
	return openapi.FetchFeed200JSONResponse(newFeedStatusResponse(feed)), err
}

func (s *server) refreshFeedIfActive(ctx context.Context, id string) (model.Feed, error) {
	feed, err := s.Store.FindFeed(ctx, id)
	if err != nil || !feed.IsActive {
		return feed, err
	}
	return s.Feeds.RefreshFeed(ctx, feed)
}

func parseFeedRequest(id string, body *openapi.FeedRequest) (model.Feed, error) {
	if !model.IsWebURL(body.URL) {
		return model.Feed{}, model.NewFieldError("url", "Enter an address that starts with https:// or http://.")
	}
	return model.Feed{ID: id, Title: body.Title, URL: body.URL, Category: string(body.Category), IsActive: body.Active}, nil
}

func newFeedResponse(feed model.Feed) openapi.Feed {
	return openapi.Feed{
		ID:            feed.ID,
		Title:         feed.Title,
		Category:      openapi.FeedCategory(feed.Category),
		IsStale:       feed.IsStale(),
		LastSuccessAt: feed.LastSuccessAt,
	}
}

func newFeedStatusResponse(feed model.Feed) openapi.FeedStatus {
	return openapi.FeedStatus{
		ID:            feed.ID,
		Title:         feed.Title,
		URL:           feed.URL,
		Category:      openapi.FeedCategory(feed.Category),
		Active:        feed.IsActive,
		IsStale:       feed.IsStale(),
		FailureCount:  feed.FailureCount,
		LastError:     feed.LastError,
		LastSuccessAt: feed.LastSuccessAt,
	}
}

func newFeedItemResponse(item model.FeedItem) openapi.FeedItem {
	return openapi.FeedItem{FeedID: item.FeedID, GUID: item.GUID, Title: item.Title, Link: item.Link, PublishedAt: item.PublishedAt}
}
