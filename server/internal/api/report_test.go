package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

func (c testClient) reportPost(id uuid.UUID, reason string) testResponse {
	return c.post(getPostPath(id)+"/reports", object{"reason": reason})
}

func (c testClient) ruleOnPost(id uuid.UUID, decision string) testResponse {
	return c.post("/editor"+getPostPath(id)+"/ruling", object{"decision": decision})
}

func (c testClient) listReportedPosts() []openapi.ReportedPost {
	c.t.Helper()
	return decodeBody[openapi.ReportedPostList](c.get("/editor/reports")).Items
}

func (f *testForum) getOpeningPostState() openapi.PostState {
	f.t.Helper()
	return f.listPosts(f.testClient)[0].State
}

// createDismissedReporter returns a user whose report of the opening post an editor has dismissed.
func (f *testForum) createDismissedReporter() testClient {
	f.t.Helper()
	reporter := f.createUser("reporter")
	reporter.reportPost(f.thread.ID, "patientData").requireSuccess()
	f.createEditor().ruleOnPost(f.thread.ID, "dismiss").requireSuccess()
	return reporter
}

func TestReportPost_HidesAndQueuesAPostAfterThreeSimultaneousReports(t *testing.T) {
	forum := newTestForum(t)
	reply := forum.createReply(forum.author)
	reporters := convertAll([]string{"first", "second", "third"}, forum.createUser)

	sendInParallel(3, func(index int) testResponse { return reporters[index].reportPost(reply.ID, "spam") })

	assert.Empty(t, forum.listPosts(forum.author)[1].Body)
	queue := forum.createEditor().listReportedPosts()
	require.Len(t, queue, 1)
	assert.Equal(t, openapi.ReportedPostStateHidden, queue[0].State)
	assert.Equal(t, reply.Body, queue[0].Post.Body)
	assert.Len(t, queue[0].Reports, 3)
}

func TestReportPost_CountsEachUserOnce(t *testing.T) {
	forum := newTestForum(t)

	for _, name := range []string{"first", "first", "second", "second"} {
		forum.createUser(name).reportPost(forum.thread.ID, "abuse").requireSuccess()
	}

	assert.Equal(t, openapi.PostStateVisible, forum.getOpeningPostState())
}

func TestReportPost_HidesAtOnceWhenAUserRaisesTheReasonToPatientData(t *testing.T) {
	forum := newTestForum(t)
	reporter := forum.createUser("reporter")
	reporter.reportPost(forum.thread.ID, "other").requireSuccess()

	reporter.reportPost(forum.thread.ID, "patientData").requireSuccess()

	assert.Equal(t, openapi.PostStateHidden, forum.getOpeningPostState())
}

func TestReportPost_WithholdsTheTitleOfAHiddenThread(t *testing.T) {
	forum := newTestForum(t)

	forum.createUser("reporter").reportPost(forum.thread.ID, "patientData").requireSuccess()

	thread := decodeBody[openapi.Thread](forum.get(forum.threadPath))
	assert.Equal(t, "Hidden thread", thread.Title)
	assert.Empty(t, thread.Excerpt)
	assert.Empty(t, forum.listThreads(threadsPath).Items)
}

func TestReportPost_IsRateLimited(t *testing.T) {
	t.Setenv("RATE_LIMIT_REPORTS", "1")
	forum := newTestForum(t)
	reporter := forum.createUser("reporter")
	reporter.reportPost(forum.thread.ID, "spam").requireSuccess()

	reporter.reportPost(forum.createReply(forum.author).ID, "spam").requireError(http.StatusTooManyRequests, "rate_limited")
}

func TestListReportedPosts_GivesTheContextAndReasons(t *testing.T) {
	forum := newTestForum(t)
	forum.createUser("reporter").reportPost(forum.createReply(forum.author).ID, "spam").requireSuccess()

	entry := forum.createEditor().listReportedPosts()[0]

	assert.Equal(t, openapi.ReportedPostStateReported, entry.State)
	assert.Equal(t, forum.thread.Title, entry.ThreadTitle)
	assert.Equal(t, forum.thread.ID, entry.PreviousPost.ID)
	assert.Equal(t, openapi.ReportReasonSpam, entry.Reports[0].Reason)
	assert.Equal(t, "reporter", entry.Reports[0].Reporter.DisplayName)
}

func TestRuleOnReports_UpholdingHidesThePostAndEmptiesTheQueue(t *testing.T) {
	forum := newTestForum(t)
	editor := forum.createEditor()
	forum.createUser("reporter").reportPost(forum.thread.ID, "spam").requireSuccess()

	editor.ruleOnPost(forum.thread.ID, "uphold").requireSuccess()

	assert.Equal(t, openapi.PostStateHidden, forum.getOpeningPostState())
	assert.Empty(t, editor.listReportedPosts())
}

func TestRuleOnReports_RefusesASecondRuling(t *testing.T) {
	forum := newTestForum(t)
	editor := forum.createEditor()
	forum.createUser("reporter").reportPost(forum.thread.ID, "spam").requireSuccess()
	editor.ruleOnPost(forum.thread.ID, "uphold").requireSuccess()

	editor.ruleOnPost(forum.thread.ID, "dismiss").requireError(http.StatusConflict, "already_decided")
}

func TestReportPost_IgnoresARepetitionOfADismissedReport(t *testing.T) {
	forum := newTestForum(t)
	reporter := forum.createDismissedReporter()

	reporter.reportPost(forum.thread.ID, "patientData").requireSuccess()

	assert.Equal(t, openapi.PostStateVisible, forum.getOpeningPostState())
}

func TestReportPost_AcceptsADismissedReporterAgainAfterAnEdit(t *testing.T) {
	forum := newTestForum(t)
	reporter := forum.createDismissedReporter()
	forum.author.put(getPostPath(forum.thread.ID), openapi.PostUpdate{Body: "Edited"}).requireSuccess()

	reporter.reportPost(forum.thread.ID, "patientData").requireSuccess()

	assert.Equal(t, openapi.PostStateHidden, forum.getOpeningPostState())
}

func TestUpdatePost_RefusesAHiddenPost(t *testing.T) {
	forum := newTestForum(t)
	forum.createUser("reporter").reportPost(forum.thread.ID, "patientData").requireSuccess()

	response := forum.author.put(getPostPath(forum.thread.ID), openapi.PostUpdate{Body: "Edited"})

	response.requireError(http.StatusForbidden, "post_hidden")
}
