package api

import (
	"context"
	"errors"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.Store.Ping(ctx); err != nil {
		return nil, errors.Join(model.ErrUnavailable, err)
	}
	return openapi.GetHealth200JSONResponse{Status: openapi.HealthStatusOk}, nil
}

func (s *server) GetReachability(context.Context, openapi.GetReachabilityRequestObject) (openapi.GetReachabilityResponseObject, error) {
	return openapi.GetReachability204Response{}, nil
}

func (s *server) HeadReachability(context.Context, openapi.HeadReachabilityRequestObject) (openapi.HeadReachabilityResponseObject, error) {
	return openapi.HeadReachability204Response{}, nil
}
