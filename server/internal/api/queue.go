package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) GetQueueCounts(ctx context.Context, _ openapi.GetQueueCountsRequestObject) (openapi.GetQueueCountsResponseObject, error) {
	counts, err := s.Store.CountQueues(ctx)
	return openapi.GetQueueCounts200JSONResponse{
		Contributions:    counts.Contributions,
		UnreadFeedback:   counts.UnreadFeedback,
		ReportedPosts:    counts.ReportedPosts,
		DirectoryEntries: counts.DirectoryEntries,
		StaleFeeds:       counts.StaleFeeds,
	}, err
}

// checkCanSubmit guards an action that adds to an editor's queue.
func (s *server) checkCanSubmit(ctx context.Context, action string, hourlyLimit int) error {
	if getUser(ctx).IsSuspended {
		return model.ErrSuspended
	}
	return s.limitRateByUser(ctx, action, hourlyLimit)
}
