package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"canthus/internal/openapi"
)

func newFeedback() openapi.FeedbackRequest {
	return openapi.FeedbackRequest{ID: uuid.New(), Text: "Please add a vertex calculator.", AppVersion: "0.1.0"}
}

func TestSendFeedback_IsRateLimitedWithoutAnAccount(t *testing.T) {
	t.Setenv("RATE_LIMIT_SUBMISSIONS", "1")
	server := newTestServer(t)
	server.post("/feedback", newFeedback()).requireSuccess()

	server.post("/feedback", newFeedback()).requireError(http.StatusTooManyRequests, "rate_limited")
}
