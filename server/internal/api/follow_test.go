package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func (c testClient) getUnreadCount() int {
	c.t.Helper()
	return c.listThreads("/follows").Items[0].UnreadCount
}

func TestFollowThread_CountsOnlyLaterRepliesOfOthersAsUnread(t *testing.T) {
	forum := newTestForum(t)
	follower := forum.createMember("follower")
	forum.createReply(forum.author)

	follower.put(forum.threadPath+"/follow", nil).requireSuccess()
	forum.createReply(forum.author)
	forum.createReply(follower)

	assert.Equal(t, 1, follower.getUnreadCount())
}

func TestFollowThread_ReportsAnUnknownThread(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.put("/threads/"+uuid.NewString()+"/follow", nil).requireError(http.StatusNotFound, "not_found")
}

func TestMarkThreadRead_NeverMovesBackward(t *testing.T) {
	forum := newTestForum(t)
	forum.createReply(forum.createMember("member"))

	forum.author.put(forum.threadPath+"/read", object{"position": 2}).requireSuccess()
	forum.author.put(forum.threadPath+"/read", object{"position": 1}).requireSuccess()

	assert.Zero(t, forum.author.getUnreadCount())
}

func TestMarkThreadRead_DoesNotCoverFutureReplies(t *testing.T) {
	forum := newTestForum(t)
	forum.author.put(forum.threadPath+"/read", object{"position": 99}).requireSuccess()

	forum.createReply(forum.createMember("member"))

	assert.Equal(t, 1, forum.author.getUnreadCount())
}

func TestUnfollowThread_RemovesItFromTheList(t *testing.T) {
	forum := newTestForum(t)

	forum.author.delete(forum.threadPath + "/follow").requireSuccess()

	assert.Empty(t, forum.author.listThreads("/follows").Items)
}
