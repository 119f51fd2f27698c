package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func newRun() openapi.Run {
	return openapi.Run{
		ID:        uuid.New(),
		Kind:      openapi.RunKindCalculator,
		ToolID:    "ocularTraumaScore",
		Version:   2,
		Inputs:    object{"rupture": true},
		Result:    object{"rawScore": 67.0},
		CreatedAt: time.Date(2027, time.January, 1, 8, 0, 0, 0, time.UTC),
	}
}

func (c testClient) listRuns(cursor string) openapi.RunPage {
	c.t.Helper()
	return decodeBody[openapi.RunPage](c.get("/runs?since=" + cursor))
}

func TestCreateRun_SavesARepeatedRunOnce(t *testing.T) {
	member := newTestServer(t).createUser("member")
	run := newRun()

	responses := sendInParallel(3, func(int) testResponse { return member.post("/runs", run) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 3}, countStatuses(responses))
	assert.Equal(t, []openapi.Run{run}, member.listRuns("").Items)
}

func TestCreateRun_DoesNotRestoreADeletedRun(t *testing.T) {
	member := newTestServer(t).createUser("member")
	run := newRun()
	member.delete("/runs/" + run.ID.String()).requireSuccess()

	member.post("/runs", run).requireSuccess()

	assert.Empty(t, member.listRuns("").Items)
}

func TestListRuns_ReportsADeletionAfterTheCursor(t *testing.T) {
	member := newTestServer(t).createUser("member")
	run := newRun()
	member.post("/runs", run).requireSuccess()
	member.post("/runs", newRun()).requireSuccess()
	cursor := member.listRuns("").Cursor

	member.delete("/runs/" + run.ID.String()).requireSuccess()

	page := member.listRuns(cursor)
	assert.Empty(t, page.Items)
	assert.Equal(t, []uuid.UUID{run.ID}, page.DeletedIds)
}

func TestListRuns_RefusesACursorFromTheFuture(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.get("/runs?since=7").requireError(http.StatusGone, "unknown_cursor")
}

func TestDeleteRun_LeavesOtherAccountsAlone(t *testing.T) {
	server := newTestServer(t)
	owner := server.createUser("owner")
	run := newRun()
	owner.post("/runs", run).requireSuccess()

	server.createUser("other").delete("/runs/" + run.ID.String()).requireSuccess()

	assert.Len(t, owner.listRuns("").Items, 1)
}
