package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) SendFeedback(ctx context.Context, request openapi.SendFeedbackRequestObject) (openapi.SendFeedbackResponseObject, error) {
	if err := s.limitRateByAddress(ctx, "feedback", s.Settings.RateLimits.Submissions); err != nil {
		return nil, err
	}
	message := model.FeedbackMessage{
		ID:         request.Body.ID,
		UserID:     getOptionalUserID(ctx),
		Text:       request.Body.Text,
		AppVersion: request.Body.AppVersion,
	}
	return openapi.SendFeedback204Response{}, s.Store.CreateFeedback(ctx, message)
}

func (s *server) ListFeedback(ctx context.Context, request openapi.ListFeedbackRequestObject) (openapi.ListFeedbackResponseObject, error) {
	page, err := s.Store.ListFeedback(ctx, request.Params.Cursor)
	items := convertAll(page.Items, newFeedbackResponse)
	return openapi.ListFeedback200JSONResponse{Items: items, Cursor: page.Cursor, HasMore: page.HasMore}, err
}

func (s *server) MarkFeedbackRead(ctx context.Context, request openapi.MarkFeedbackReadRequestObject) (openapi.MarkFeedbackReadResponseObject, error) {
	err := s.runAudited(ctx, openapi.AuditActionReadFeedback, request.ID.String(), func(tx *store.Store) error {
		return tx.MarkFeedbackRead(ctx, request.ID)
	})
	return openapi.MarkFeedbackRead204Response{}, err
}

func newFeedbackResponse(message model.FeedbackMessage) openapi.FeedbackMessage {
	response := openapi.FeedbackMessage{
		ID:         message.ID,
		Text:       message.Text,
		AppVersion: message.AppVersion,
		IsRead:     message.IsRead,
		CreatedAt:  message.CreatedAt,
	}
	if message.User != nil {
		response.Author = new(newMemberResponse(model.NewMember(message.User)))
	}
	return response
}
