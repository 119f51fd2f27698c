package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) ListRuns(ctx context.Context, request openapi.ListRunsRequestObject) (openapi.ListRunsResponseObject, error) {
	page, err := s.Store.ListRunChanges(ctx, getUser(ctx).ID, request.Params.Since)
	if err != nil {
		return nil, err
	}
	response := openapi.ListRuns200JSONResponse{
		Items:      []openapi.Run{},
		DeletedIds: []openapi.UUID{},
		Cursor:     page.Cursor,
		HasMore:    page.HasMore,
	}
	for _, run := range page.Items {
		if run.Entry == nil {
			response.DeletedIds = append(response.DeletedIds, run.ID)
		} else {
			response.Items = append(response.Items, newRunResponse(run))
		}
	}
	return response, nil
}

func (s *server) CreateRun(ctx context.Context, request openapi.CreateRunRequestObject) (openapi.CreateRunResponseObject, error) {
	if err := s.limitSyncWrites(ctx); err != nil {
		return nil, err
	}
	run := request.Body
	entry := model.RunEntry{
		Kind:      string(run.Kind),
		ToolID:    run.ToolID,
		Version:   run.Version,
		Inputs:    run.Inputs,
		Result:    run.Result,
		CreatedAt: model.ClampTime(run.CreatedAt, s.Now()),
	}
	return openapi.CreateRun204Response{}, s.Store.CreateRun(ctx, getUser(ctx).ID, run.ID, entry)
}

func (s *server) DeleteRun(ctx context.Context, request openapi.DeleteRunRequestObject) (openapi.DeleteRunResponseObject, error) {
	if err := s.limitSyncWrites(ctx); err != nil {
		return nil, err
	}
	return openapi.DeleteRun204Response{}, s.Store.DeleteRun(ctx, getUser(ctx).ID, request.ID)
}

func newRunResponse(run model.Run) openapi.Run {
	return openapi.Run{
		ID:        run.ID,
		Kind:      openapi.RunKind(run.Entry.Kind),
		ToolID:    run.Entry.ToolID,
		Version:   run.Entry.Version,
		Inputs:    run.Entry.Inputs,
		Result:    run.Entry.Result,
		CreatedAt: run.Entry.CreatedAt,
	}
}
