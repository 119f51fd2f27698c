package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestSendFeedback_ReachesTheEditorsOnce(t *testing.T) {
	server := newTestServer(t)
	sender, feedback := server.createUser("sender"), newFeedback()

	sender.post("/feedback", feedback).requireSuccess()
	sender.post("/feedback", feedback).requireSuccess()

	messages := decodeBody[openapi.FeedbackPage](server.createEditor().get("/editor/feedback")).Items
	require.Len(t, messages, 1)
	assert.Equal(t, feedback.Text, messages[0].Text)
	assert.Equal(t, "sender", messages[0].Author.DisplayName)
}

func TestMarkFeedbackRead_TakesItOutOfTheCount(t *testing.T) {
	server := newTestServer(t)
	editor, feedback := server.createEditor(), newFeedback()
	server.post("/feedback", feedback).requireSuccess()

	editor.put("/editor/feedback/"+feedback.ID.String()+"/read", nil).requireSuccess()

	assert.Zero(t, editor.getQueueCounts().UnreadFeedback)
}
