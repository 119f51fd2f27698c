package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGetHealth_ReportsOK(t *testing.T) {
	server := newTestServer(t)

	assert.JSONEq(t, `{"status": "ok"}`, server.get("/health").Body.String())
}

func TestGetHealth_FailsWithoutTheDatabase(t *testing.T) {
	server := newTestServer(t)
	require.NoError(t, server.Store.Close())

	server.get("/health").requireError(http.StatusServiceUnavailable, "unavailable")
}

func TestReachability_AnswersGetAndHeadWithNoContent(t *testing.T) {
	server := newTestServer(t)

	assert.Equal(t, http.StatusNoContent, server.get("/reachability").Code)
	assert.Equal(t, http.StatusNoContent, server.send(http.MethodHead, "/reachability", nil).Code)
}
