package api

import (
	"cmp"
	"context"

	"canthus/internal/content"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) ListSubmittedContributions(ctx context.Context, _ openapi.ListSubmittedContributionsRequestObject) (openapi.ListSubmittedContributionsResponseObject, error) {
	contributions, err := s.Store.ListSubmittedContributions(ctx)
	return openapi.ListSubmittedContributions200JSONResponse{Items: convertAll(contributions, newContributionResponse)}, err
}

func (s *server) GetContributionReview(ctx context.Context, request openapi.GetContributionReviewRequestObject) (openapi.GetContributionReviewResponseObject, error) {
	contribution, err := s.Store.FindContribution(ctx, request.ID)
	response := openapi.GetContributionReview200JSONResponse{Contribution: newContributionResponse(contribution)}
	if err != nil || contribution.IsNewItem() {
		return response, err
	}
	if base := contribution.Base; base != nil {
		response.Base = &openapi.ItemText{Title: base.Title, Summary: base.Summary, BodyMd: base.BodyMd}
	}
	latest, err := s.Store.FindLatestItemVersion(ctx, *contribution.ItemID)
	response.Current, response.IsOutdated = new(newContentItemResponse(latest.Item)), contribution.IsOutdated(latest)
	response.IsWithdrawn = latest.IsWithdrawn
	return response, err
}

func (s *server) AcceptContribution(ctx context.Context, request openapi.AcceptContributionRequestObject) (openapi.AcceptContributionResponseObject, error) {
	contribution, err := s.Store.FindContribution(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if contribution.State != model.ContributionSubmitted {
		return nil, model.ErrAlreadyDecided
	}
	draft, err := s.buildAcceptedDraft(ctx, contribution, *request.Body)
	if err != nil {
		return nil, err
	}
	contribution.State, contribution.EditorNote, contribution.ItemID = model.ContributionAccepted, request.Body.Note, &draft.ID
	accept := func(tx *store.Store, version *model.ItemVersion) error {
		if err := tx.DecideContribution(ctx, contribution); err != nil {
			return err
		}
		return s.replaceWithDraft(ctx, draft)(tx, version)
	}
	item, err := s.editItem(ctx, openapi.AuditActionAcceptContribution, draft.ID, draft.Version, accept)
	return openapi.AcceptContribution200JSONResponse(item), err
}

func (s *server) RejectContribution(ctx context.Context, request openapi.RejectContributionRequestObject) (openapi.RejectContributionResponseObject, error) {
	contribution, err := s.Store.FindContribution(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	contribution.State, contribution.EditorNote = model.ContributionRejected, request.Body.Note
	err = s.runAudited(ctx, openapi.AuditActionRejectContribution, request.ID.String(), func(tx *store.Store) error {
		return tx.DecideContribution(ctx, contribution)
	})
	return openapi.RejectContribution204Response{}, err
}

// buildAcceptedDraft returns the item to publish for contribution. Its Version is the one that it is based on.
func (s *server) buildAcceptedDraft(ctx context.Context, contribution model.Contribution, acceptance openapi.Acceptance) (model.ContentItem, error) {
	itemID := *cmp.Or(contribution.ItemID, acceptance.ItemID, new(content.DeriveItemID(contribution.Title)))
	if acceptance.Draft != nil {
		return parseItemDraft(itemID, *acceptance.Draft), nil
	}
	if contribution.IsNewItem() {
		return contribution.ToNewItem(itemID), nil
	}
	latest, err := s.Store.FindLatestItemVersion(ctx, itemID)
	if err == nil && contribution.IsOutdated(latest) {
		return model.ContentItem{}, model.ErrContributionOutdated
	}
	latest.Item.Title, latest.Item.Summary, latest.Item.BodyMd = contribution.Title, contribution.Summary, contribution.BodyMd
	return latest.Item, err
}
