package api

import (
	"context"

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
