package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) CreateShareLink(ctx context.Context, request openapi.CreateShareLinkRequestObject) (openapi.CreateShareLinkResponseObject, error) {
	if err := s.limitRateByUser(ctx, "share link", s.Settings.RateLimits.ShareLinks); err != nil {
		return nil, err
	}
	item, err := store.FindDocument[model.ContentItem](ctx, s.Store, request.Body.ItemID)
	if err != nil {
		return nil, err
	}
	link, err := model.NewShareLink(item, getUser(ctx).ID, s.Now())
	if err != nil {
		return nil, err
	}
	return openapi.CreateShareLink201JSONResponse(s.newShareLinkResponse(link)), s.Store.CreateShareLink(ctx, link)
}

func (s *server) ListShareLinks(ctx context.Context, _ openapi.ListShareLinksRequestObject) (openapi.ListShareLinksResponseObject, error) {
	links, err := s.Store.ListShareLinks(ctx, getUser(ctx).ID)
	return openapi.ListShareLinks200JSONResponse{Items: convertAll(links, s.newShareLinkResponse)}, err
}

func (s *server) RevokeShareLink(ctx context.Context, request openapi.RevokeShareLinkRequestObject) (openapi.RevokeShareLinkResponseObject, error) {
	return openapi.RevokeShareLink204Response{}, s.Store.DeleteShareLink(ctx, getUser(ctx).ID, request.Token)
}

func (s *server) GetSharedItem(ctx context.Context, request openapi.GetSharedItemRequestObject) (openapi.GetSharedItemResponseObject, error) {
	link, item, err := s.resolveShareLink(ctx, request.Token)
	return openapi.GetSharedItem200JSONResponse{Item: newContentItemResponse(item), ExpiresAt: link.ExpiresAt}, err
}

func (s *server) resolveShareLink(ctx context.Context, token string) (model.ShareLink, model.ContentItem, error) {
	link, err := s.Store.FindShareLink(ctx, token)
	if err != nil {
		return link, model.ContentItem{}, err
	}
	if link.IsExpired(s.Now()) {
		return link, model.ContentItem{}, model.ErrShareLinkExpired
	}
	item, err := store.FindDocument[model.ContentItem](ctx, s.Store, link.ItemID)
	if err == nil && !item.PatientFacing {
		return link, model.ContentItem{}, model.ErrNotFound
	}
	return link, item, err
}

func (s *server) newShareLinkResponse(link model.ShareLink) openapi.ShareLink {
	return openapi.ShareLink{
		Token:     link.Token,
		URL:       s.Settings.PublicURL.JoinPath("s", link.Token).String(),
		ItemID:    link.ItemID,
		ItemTitle: link.ItemTitle,
		CreatedAt: link.CreatedAt,
		ExpiresAt: link.ExpiresAt,
	}
}
