package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

func newSuggestedEdit() object {
	return object{"id": uuid.New(), "itemId": "hyphema", "baseVersion": 1, "title": "Hyphema", "bodyMd": "Suggested"}
}

func newSuggestedItem(kind string) object {
	return object{"id": uuid.New(), "kind": kind, "title": "Sjögren syndrome", "summary": "Summary", "bodyMd": "Suggested"}
}

// submitContribution returns the editor's path of the new contribution.
func (l *testLibrary) submitContribution(request object) string {
	l.t.Helper()
	contribution := decodeBody[openapi.Contribution](l.createUser("contributor").post("/contributions", request))
	return "/editor/contributions/" + contribution.ID.String()
}

func (l *testLibrary) listOwnContributions(name string) []openapi.Contribution {
	l.t.Helper()
	return decodeBody[openapi.ContributionPage](l.createUser(name).get("/contributions")).Items
}

func TestCreateContribution_QueuesARepeatedIdentifierOnce(t *testing.T) {
	library := newTestLibrary(t)
	request := newSuggestedEdit()

	library.submitContribution(request)
	library.submitContribution(request)

	assert.Len(t, decodeBody[openapi.ContributionList](library.editor.get("/editor/contributions")).Items, 1)
}

func TestListOwnContributions_OmitsOtherAccounts(t *testing.T) {
	library := newTestLibrary(t)
	library.submitContribution(newSuggestedEdit())

	assert.Empty(t, library.listOwnContributions("other"))
}

func TestCreateContribution_RefusesTheIdentifierOfAnotherAuthor(t *testing.T) {
	library := newTestLibrary(t)
	request := newSuggestedEdit()
	library.submitContribution(request)

	library.createUser("other").post("/contributions", request).requireError(http.StatusConflict, "duplicate_id")
}
