package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func (c testClient) saveDirectoryEntry(region string) openapi.DirectoryEntry {
	c.t.Helper()
	return decodeBody[openapi.DirectoryEntry](c.put("/me/directory-entry",
		object{"name": "Example Eye Clinic", "specialty": "retina", "region": region, "contactUrl": "example.com"}))
}

func (c testClient) decideDirectoryEntry(entry openapi.DirectoryEntry, state string) testResponse {
	return c.post("/editor/directory/"+entry.ID.String()+"/decision", object{"state": state, "version": entry.Version, "note": "Note"})
}

func (c testClient) searchDirectory(query string) []openapi.DirectoryEntry {
	c.t.Helper()
	return decodeBody[openapi.DirectoryPage](c.get("/directory?" + query)).Items
}

// createListedOwner returns the client of a user whose retina practice in São Paulo is listed.
func (s *testServer) createListedOwner() testClient {
	s.t.Helper()
	owner := s.createUser("owner")
	s.createEditor().decideDirectoryEntry(owner.saveDirectoryEntry("São Paulo, Brazil"), "listed").requireSuccess()
	return owner
}

func TestSaveDirectoryEntry_QueuesANewEntry(t *testing.T) {
	server := newTestServer(t)
	editor := server.createEditor()

	entry := server.createUser("owner").saveDirectoryEntry("Leeds")

	assert.Empty(t, editor.searchDirectory(""))
	assert.Equal(t, []openapi.DirectoryEntry{entry}, decodeBody[openapi.DirectoryEntryList](editor.get("/editor/directory")).Items)
}

func TestSaveDirectoryEntry_KeepsAnUnchangedEntryListed(t *testing.T) {
	owner := newTestServer(t).createListedOwner()

	assert.Equal(t, openapi.DirectoryEntryStateListed, owner.saveDirectoryEntry("São Paulo, Brazil").State)
}

func TestSaveDirectoryEntry_NeedsApprovalAgainAfterAChange(t *testing.T) {
	owner := newTestServer(t).createListedOwner()

	entry := owner.saveDirectoryEntry("Leeds")

	assert.Equal(t, openapi.DirectoryEntryStatePending, entry.State)
	assert.Empty(t, owner.searchDirectory(""))
}

func TestListDirectoryEntries_FiltersBySpecialtyAndRegion(t *testing.T) {
	owner := newTestServer(t).createListedOwner()

	for query, expectedCount := range map[string]int{
		"specialty=retina&region=": 1,
		"specialty=cornea":         0,
		"region=brazil,+SAO":       1,
		"region=leeds":             0,
		"region=%25":               0,
	} {
		assert.Len(t, owner.searchDirectory(query), expectedCount, query)
	}
}

func TestDecideDirectoryEntry_RefusesAnEntryThatChangedAfterItWasRead(t *testing.T) {
	server := newTestServer(t)
	owner := server.createUser("owner")
	reviewedEntry := owner.saveDirectoryEntry("Leeds")
	owner.saveDirectoryEntry("York")

	server.createEditor().decideDirectoryEntry(reviewedEntry, "listed").requireError(http.StatusConflict, "version_conflict")
}

func TestDecideDirectoryEntry_GivesTheOwnerTheNoteOfARemoval(t *testing.T) {
	server := newTestServer(t)
	owner := server.createUser("owner")

	server.createEditor().decideDirectoryEntry(owner.saveDirectoryEntry("Leeds"), "removed").requireSuccess()

	assert.Equal(t, "Note", decodeBody[openapi.DirectoryEntry](owner.get("/me/directory-entry")).EditorNote)
}

func TestDirectoryEntry_IsErasedByWithdrawalOrAccountDeletion(t *testing.T) {
	for _, path := range []string{"/me/directory-entry", "/me"} {
		server := newTestServer(t)

		server.createListedOwner().delete(path).requireSuccess()

		assert.Empty(t, server.createUser("viewer").searchDirectory(""), path)
	}
}
