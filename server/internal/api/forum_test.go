package api

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

// testForum is a server with the forum "cornea", in which author has started thread.
type testForum struct {
	*testServer
	author     testClient
	thread     openapi.Thread
	threadPath string
}

func newTestForum(t *testing.T) *testForum {
	t.Helper()
	server := newTestServer(t)
	require.NoError(t, server.Store.ImportForums(t.Context(), []model.Forum{{ID: "cornea", Title: "Cornea"}}))
	author := server.createMember("author")
	thread := decodeBody[openapi.Thread](author.post(threadsPath, newThreadRequest()))
	return &testForum{testServer: server, author: author, thread: thread, threadPath: "/threads/" + thread.ID.String()}
}

func TestListForums_CountsThreads(t *testing.T) {
	forum := newTestForum(t)

	forums := decodeBody[openapi.ForumList](forum.get("/forums")).Items

	assert.Equal(t, []openapi.Forum{{ID: "cornea", Title: "Cornea", ThreadCount: 1, LastPostAt: new(forum.Now())}}, forums)
}
