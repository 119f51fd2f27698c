package api

import (
	"context"
	"errors"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) ListOwnContributions(ctx context.Context, request openapi.ListOwnContributionsRequestObject) (openapi.ListOwnContributionsResponseObject, error) {
	page, err := s.Store.ListContributions(ctx, getUser(ctx).ID, request.Params.Cursor)
	items := convertAll(page.Items, newContributionResponse)
	return openapi.ListOwnContributions200JSONResponse{Items: items, Cursor: page.Cursor, HasMore: page.HasMore}, err
}

func (s *server) CreateContribution(ctx context.Context, request openapi.CreateContributionRequestObject) (openapi.CreateContributionResponseObject, error) {
	contribution, err := s.Store.FindContribution(ctx, request.Body.ID)
	if errors.Is(err, model.ErrNotFound) {
		contribution, err = s.submitContribution(ctx, *request.Body)
	}
	if err == nil && contribution.UserID != getUser(ctx).ID {
		return nil, model.ErrDuplicateID
	}
	return openapi.CreateContribution201JSONResponse(newContributionResponse(contribution)), err
}

func (s *server) submitContribution(ctx context.Context, body openapi.ContributionRequest) (model.Contribution, error) {
	contribution, err := s.newContribution(ctx, body)
	if err != nil {
		return contribution, err
	}
	if err := s.checkCanSubmit(ctx, "contribution", s.Settings.RateLimits.Submissions); err != nil {
		return contribution, err
	}
	contribution.ID, contribution.UserID, contribution.State = body.ID, getUser(ctx).ID, model.ContributionSubmitted
	contribution.Title, contribution.BodyMd, contribution.Comment = body.Title, body.BodyMd, body.Comment
	if body.Summary != nil {
		contribution.Summary = *body.Summary
	}
	if err := s.Store.CreateContribution(ctx, contribution); err != nil {
		return contribution, err
	}
	return s.Store.FindContribution(ctx, contribution.ID)
}

// newContribution returns a contribution with only the fields that describe the new or edited item.
func (s *server) newContribution(ctx context.Context, body openapi.ContributionRequest) (model.Contribution, error) {
	switch {
	case body.ItemID != nil && body.BaseVersion == nil:
		return model.Contribution{}, model.NewFieldError("baseVersion", model.RequiredMessage)
	case body.ItemID != nil:
		return s.newEditContribution(ctx, *body.ItemID, *body.BaseVersion)
	case body.Kind == nil:
		return model.Contribution{}, model.NewFieldError("kind", model.RequiredMessage)
	case body.Summary == nil:
		return model.Contribution{}, model.NewFieldError("summary", model.RequiredMessage)
	default:
		return model.Contribution{Kind: string(*body.Kind)}, nil
	}
}

func (s *server) newEditContribution(ctx context.Context, itemID string, baseVersion int) (model.Contribution, error) {
	item, err := store.FindDocument[model.ContentItem](ctx, s.Store, itemID)
	if err != nil {
		return model.Contribution{}, err
	}
	contribution := model.Contribution{ItemID: &itemID, BaseVersion: baseVersion, Kind: item.Kind, ItemText: item.GetText()}
	if item.Version == baseVersion {
		contribution.Base = new(item.GetText())
		return contribution, nil
	}
	base, err := s.Store.FindItemVersion(ctx, itemID, baseVersion)
	if errors.Is(err, model.ErrNotFound) {
		return contribution, nil
	}
	contribution.Base, contribution.ItemText = new(base.Item.GetText()), base.Item.GetText()
	return contribution, err
}

func newContributionResponse(contribution model.Contribution) openapi.Contribution {
	return openapi.Contribution{
		ID:          contribution.ID,
		Author:      newMemberResponse(model.NewMember(contribution.User)),
		ItemID:      contribution.ItemID,
		BaseVersion: contribution.BaseVersion,
		Kind:        openapi.ContentKind(contribution.Kind),
		Title:       contribution.Title,
		Summary:     contribution.Summary,
		BodyMd:      contribution.BodyMd,
		Comment:     contribution.Comment,
		State:       openapi.ContributionState(contribution.State),
		EditorNote:  contribution.EditorNote,
		CreatedAt:   contribution.CreatedAt,
	}
}
