package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

func TestListAuditEntries_RecordsOnlyActionsThatSucceeded(t *testing.T) {
	forum := newTestForum(t)
	editor := forum.createEditor()
	editor.put("/editor"+forum.threadPath+"/lock", nil).requireSuccess()
	editor.put("/editor/threads/"+uuid.NewString()+"/lock", nil).requireError(http.StatusNotFound, "not_found")

	entries := decodeBody[openapi.AuditPage](editor.get("/editor/audit-log")).Items

	require.Len(t, entries, 1)
	assert.Equal(t, "editor", entries[0].Editor.DisplayName)
	assert.Equal(t, openapi.AuditActionLockThread, entries[0].Action)
	assert.Equal(t, forum.thread.ID.String(), entries[0].TargetID)
	assert.Equal(t, forum.thread.Title, entries[0].TargetName)
}

func TestListAuditEntries_OmitsTheTitleOfAHiddenThread(t *testing.T) {
	forum := newTestForum(t)
	editor := forum.createEditor()
	editor.put("/editor"+forum.threadPath+"/lock", nil).requireSuccess()

	editor.reportPost(forum.thread.ID, "patientData").requireSuccess()

	assert.Empty(t, decodeBody[openapi.AuditPage](editor.get("/editor/audit-log")).Items[0].TargetName)
}
