package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

const threadsPath = "/forums/cornea/threads"

func newThreadRequest() openapi.ThreadRequest {
	return openapi.ThreadRequest{ID: uuid.New(), Title: "When to refer a pterygium", Body: "It is 3 mm onto the cornea."}
}

func (c testClient) listThreads(path string) openapi.ThreadPage {
	c.t.Helper()
	return decodeBody[openapi.ThreadPage](c.get(path))
}

func TestListThreads_PutsTheLatestReplyFirst(t *testing.T) {
	forum := newTestForum(t)
	forum.clock.Advance(time.Minute)
	forum.author.post(threadsPath, newThreadRequest()).requireSuccess()
	forum.clock.Advance(time.Minute)
	forum.createReply(forum.author)

	firstThread := forum.listThreads(threadsPath).Items[0]

	assert.Equal(t, forum.thread.ID, firstThread.ID)
	assert.Equal(t, 1, firstThread.ReplyCount)
}

func TestListThreads_PagesThreadsThatShareATime(t *testing.T) {
	forum := newTestForum(t)
	for range 20 {
		forum.author.post(threadsPath, newThreadRequest()).requireSuccess()
	}

	firstPage := forum.listThreads(threadsPath)
	secondPage := forum.listThreads(threadsPath + "?cursor=" + firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestListThreads_NamesADeletedAuthorFormerMember(t *testing.T) {
	forum := newTestForum(t)

	forum.author.delete("/me").requireSuccess()

	assert.Equal(t, openapi.Member{DisplayName: "Former member"}, forum.listThreads(threadsPath).Items[0].Author)
}

func TestCreateThread_CreatesARepeatedIdentifierOnce(t *testing.T) {
	forum := newTestForum(t)
	request := newThreadRequest()

	responses := sendInParallel(4, func(int) testResponse { return forum.author.post(threadsPath, request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, countStatuses(responses))
	assert.Len(t, forum.listThreads(threadsPath).Items, 2)
}

func TestCreateThread_RequiresTheCommunityRules(t *testing.T) {
	newUser := newTestForum(t).createUser("newUser")

	newUser.post(threadsPath, newThreadRequest()).requireError(http.StatusForbidden, "rules_not_accepted")
}

func TestCreateThread_RefusesAPatientIdentifierInTheTitle(t *testing.T) {
	request := newThreadRequest()
	request.Title = "Ulcer, MRN 4471902"

	body := newTestForum(t).author.post(threadsPath, request).requireError(http.StatusUnprocessableEntity, "patient_identifier")

	assert.Equal(t, "“MRN 4471902” looks like a record number. Remove it and post again.", body.Message)
	assert.Equal(t, "title", body.Details[0].Field)
}

func TestCreateThread_ReportsAnUnknownForum(t *testing.T) {
	newTestForum(t).author.post("/forums/unknown/threads", newThreadRequest()).requireError(http.StatusNotFound, "not_found")
}
