package api

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func (c testClient) getQueueCounts() openapi.QueueCounts {
	c.t.Helper()
	return decodeBody[openapi.QueueCounts](c.get("/editor/queues"))
}

func TestGetQueueCounts_CountsThePendingEntries(t *testing.T) {
	forum := newTestForum(t)
	forum.author.post("/contributions", newSuggestedItem("term")).requireSuccess()
	forum.author.saveDirectoryEntry("Leeds")
	for _, name := range []string{"first", "second"} {
		forum.createUser(name).reportPost(forum.thread.ID, "spam").requireSuccess()
		forum.post("/feedback", newFeedback()).requireSuccess()
	}

	counts := forum.createEditor().getQueueCounts()

	assert.Equal(t, openapi.QueueCounts{Contributions: 1, DirectoryEntries: 1, ReportedPosts: 1, UnreadFeedback: 2}, counts)
}
