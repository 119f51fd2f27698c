package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func TestLockThread_RefusesRepliesUntilItIsUnlocked(t *testing.T) {
	forum := newTestForum(t)
	editor, lockPath := forum.createEditor(), "/editor"+forum.threadPath+"/lock"

	editor.put(lockPath, nil).requireSuccess()
	forum.sendReply(forum.author, newPostRequest()).requireError(http.StatusForbidden, "thread_locked")

	editor.delete(lockPath).requireSuccess()
	forum.sendReply(forum.author, newPostRequest()).requireSuccess()
}

func TestSuspendMember_RefusesTheirWritesUntilTheyAreReinstated(t *testing.T) {
	forum := newTestForum(t)
	editor, suspensionPath := forum.createEditor(), "/editor/suspensions/"+forum.author.user.ID.String()

	editor.put(suspensionPath, nil).requireSuccess()
	assert.Len(t, decodeBody[openapi.MemberList](editor.get("/editor/suspensions")).Items, 1)
	forum.sendReply(forum.author, newPostRequest()).requireError(http.StatusForbidden, "suspended")
	forum.author.reportPost(forum.thread.ID, "spam").requireError(http.StatusForbidden, "suspended")

	editor.delete(suspensionPath).requireSuccess()
	forum.sendReply(forum.author, newPostRequest()).requireSuccess()
}
