package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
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
