package api

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func (f *testForum) createBlockerOfAuthor() testClient {
	f.t.Helper()
	blocker := f.createMember("blocker")
	blocker.put("/blocks/"+f.author.user.ID.String(), nil).requireSuccess()
	return blocker
}

func TestBlockMember_HidesTheirThreadsFromTheBlockerOnly(t *testing.T) {
	forum := newTestForum(t)

	blocker := forum.createBlockerOfAuthor()

	assert.Empty(t, blocker.listThreads(threadsPath).Items)
	assert.Len(t, forum.createUser("other").listThreads(threadsPath).Items, 1)
}

func TestBlockMember_WithholdsTheTextOfTheirPosts(t *testing.T) {
	forum := newTestForum(t)

	post := forum.listPosts(forum.createBlockerOfAuthor())[0]

	assert.Equal(t, openapi.PostStateBlocked, post.State)
	assert.Empty(t, post.Body)
}

func TestUnblockMember_ShowsTheirThreadsAgain(t *testing.T) {
	blocker := newTestForum(t).createBlockerOfAuthor()
	blocked := decodeBody[openapi.MemberList](blocker.get("/blocks")).Items[0]

	blocker.delete("/blocks/" + blocked.ID.String()).requireSuccess()

	assert.Len(t, blocker.listThreads(threadsPath).Items, 1)
}
