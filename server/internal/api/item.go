package api

import (
	"context"

	"canthus/internal/content"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

type itemChange = func(tx *store.Store, version *model.ItemVersion) error

func (s *server) GetEditableItem(ctx context.Context, request openapi.GetEditableItemRequestObject) (openapi.GetEditableItemResponseObject, error) {
	latest, err := s.Store.FindLatestItemVersion(ctx, request.ItemID)
	return openapi.GetEditableItem200JSONResponse{Item: newContentItemResponse(latest.Item), IsWithdrawn: latest.IsWithdrawn}, err
}

func (s *server) ListItemVersions(ctx context.Context, request openapi.ListItemVersionsRequestObject) (openapi.ListItemVersionsResponseObject, error) {
	versions, err := s.Store.ListItemVersions(ctx, request.ItemID)
	return openapi.ListItemVersions200JSONResponse{Items: convertAll(versions, newItemVersionResponse)}, err
}

func (s *server) ListWithdrawnItems(ctx context.Context, _ openapi.ListWithdrawnItemsRequestObject) (openapi.ListWithdrawnItemsResponseObject, error) {
	rows, err := s.Store.ListWithdrawnItems(ctx)
	items := convertAll(rows, func(row store.Stored[model.ContentItem]) openapi.ContentItem {
		return newContentItemResponse(row.Document)
	})
	return openapi.ListWithdrawnItems200JSONResponse{Items: items}, err
}

func (s *server) PublishItem(ctx context.Context, request openapi.PublishItemRequestObject) (openapi.PublishItemResponseObject, error) {
	change := s.replaceWithDraft(ctx, parseItemDraft(request.ItemID, *request.Body))
	item, err := s.editItem(ctx, openapi.AuditActionPublishItem, request.ItemID, request.Body.BaseVersion, change)
	return openapi.PublishItem200JSONResponse(item), err
}

func (s *server) WithdrawItem(ctx context.Context, request openapi.WithdrawItemRequestObject) (openapi.WithdrawItemResponseObject, error) {
	withdraw := func(_ *store.Store, version *model.ItemVersion) error {
		version.IsWithdrawn = true
		return nil
	}
	_, err := s.editItem(ctx, openapi.AuditActionWithdrawItem, request.ItemID, request.Body.BaseVersion, withdraw)
	return openapi.WithdrawItem204Response{}, err
}

func (s *server) ReviewItem(ctx context.Context, request openapi.ReviewItemRequestObject) (openapi.ReviewItemResponseObject, error) {
	review := request.Body
	// The editor's calendar can be a day ahead of UTC.
	if review.ReviewedAt.After(s.Now().AddDate(0, 0, 1)) {
		return nil, model.NewFieldError("reviewedAt", "Enter a date that is not in the future.")
	}
	markReviewed := func(_ *store.Store, version *model.ItemVersion) error {
		version.Item = version.Item.WithReview(review.ReviewedBy, review.ReviewedAt.Time)
		return nil
	}
	item, err := s.editItem(ctx, openapi.AuditActionReviewItem, request.ItemID, review.BaseVersion, markReviewed)
	return openapi.ReviewItem200JSONResponse(item), err
}

func (s *server) RestoreItem(ctx context.Context, request openapi.RestoreItemRequestObject) (openapi.RestoreItemResponseObject, error) {
	restore := func(tx *store.Store, version *model.ItemVersion) error {
		earlier, err := tx.FindItemVersion(ctx, request.ItemID, request.Body.Version)
		version.Item, version.IsWithdrawn = earlier.Item, false
		return err
	}
	item, err := s.editItem(ctx, openapi.AuditActionRestoreItem, request.ItemID, request.Body.BaseVersion, restore)
	return openapi.RestoreItem200JSONResponse(item), err
}

// editItem publishes the result of change as the version after baseVersion, and records action.
func (s *server) editItem(ctx context.Context, action openapi.AuditAction, itemID string, baseVersion int, change itemChange) (openapi.ContentItem, error) {
	var item model.ContentItem
	err := s.runAudited(ctx, action, itemID, func(tx *store.Store) (err error) {
		item, err = tx.EditItem(ctx, store.ItemEdit{EditorID: getUser(ctx).ID, ItemID: itemID, BaseVersion: baseVersion, Apply: change})
		return err
	})
	return newContentItemResponse(item), err
}

func (s *server) replaceWithDraft(ctx context.Context, draft model.ContentItem) itemChange {
	return func(tx *store.Store, version *model.ItemVersion) (err error) {
		version.IsWithdrawn = false
		version.Item, err = content.PrepareItem(ctx, tx, s.Storage.ContentImages, draft, version.Item)
		return err
	}
}

func parseItemDraft(id string, draft openapi.ItemDraft) model.ContentItem {
	return model.ContentItem{
		ID:      id,
		Kind:    string(draft.Kind),
		Title:   draft.Title,
		Summary: draft.Summary,
		Aliases: draft.Aliases,
		Tags:    draft.Tags,
		BodyMd:  draft.BodyMd,
		Details: draft.Details,
		Version: draft.BaseVersion,
	}
}

func newItemVersionResponse(version model.ItemVersion) openapi.ItemVersion {
	response := openapi.ItemVersion{Item: newContentItemResponse(version.Item), IsWithdrawn: version.IsWithdrawn}
	if version.EditorID != nil {
		response.Editor = new(newMemberResponse(model.NewMember(version.Editor)))
	}
	return response
}

func newContentItemResponse(item model.ContentItem) openapi.ContentItem {
	return openapi.ContentItem{
		ID:            item.ID,
		Kind:          openapi.ContentKind(item.Kind),
		Title:         item.Title,
		Summary:       item.Summary,
		Aliases:       item.Aliases,
		Tags:          item.Tags,
		BodyMd:        item.BodyMd,
		MediaKeys:     item.MediaKeys,
		Details:       item.Details,
		PatientFacing: item.PatientFacing,
		ReviewStatus:  openapi.ContentItemReviewStatus(item.ReviewStatus),
		Version:       item.Version,
		UpdatedAt:     item.UpdatedAt,
	}
}
