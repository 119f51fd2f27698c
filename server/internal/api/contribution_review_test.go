package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

func TestAcceptContribution_PublishesTheSuggestedText(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())

	library.editor.post(path+"/accept", object{}).requireSuccess()

	assert.Equal(t, "Suggested", library.getSyncedItem().BodyMd)
	assert.Equal(t, openapi.ContributionStateAccepted, library.listOwnContributions("contributor")[0].State)
}

func TestAcceptContribution_PublishesTheSuggestedSummary(t *testing.T) {
	library := newTestLibrary(t)
	request := newSuggestedEdit()
	request["summary"] = "Suggested summary"
	path := library.submitContribution(request)

	library.editor.post(path+"/accept", object{}).requireSuccess()

	assert.Equal(t, "Suggested summary", library.getSyncedItem().Summary)
}

func TestAcceptContribution_KeepsTheSummaryUnlessOneIsSuggested(t *testing.T) {
	library := newTestLibrary(t)
	expectedSummary := library.getSyncedItem().Summary
	path := library.submitContribution(newSuggestedEdit())

	library.editor.post(path+"/accept", object{}).requireSuccess()

	assert.Equal(t, expectedSummary, library.getSyncedItem().Summary)
}

func TestAcceptContribution_DoesNotUndoANewerEdit(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())
	library.editor.put(itemPath, newItemDraft(1, "Newer")).requireSuccess()

	library.editor.post(path+"/accept", object{}).requireError(http.StatusConflict, "contribution_outdated")

	assert.Equal(t, "Newer", library.getSyncedItem().BodyMd)
}

func TestAcceptContribution_DoesNotUndoAnImportThatKeptTheVersionNumber(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())
	corrected := storetest.NewContentItem("hyphema")
	corrected.BodyMd = "Corrected"
	library.importItems(corrected)

	library.editor.post(path+"/accept", object{}).requireError(http.StatusConflict, "contribution_outdated")
}

func TestAcceptContribution_PublishesTheEditorsMerge(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())
	library.editor.put(itemPath, newItemDraft(1, "Newer")).requireSuccess()

	library.editor.post(path+"/accept", object{"draft": newItemDraft(2, "Merged")}).requireSuccess()

	assert.Equal(t, "Merged", library.getSyncedItem().BodyMd)
}

func TestAcceptContribution_NamesANewItemAfterItsTitle(t *testing.T) {
	library := newTestLibrary(t)

	library.editor.post(library.submitContribution(newSuggestedItem("term"))+"/accept", object{}).requireSuccess()

	assert.Equal(t, "sjogren-syndrome", library.getSyncedItem().ID)
}

func TestAcceptContribution_LeavesAnIncompleteItemInTheQueue(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedItem("workup"))

	library.editor.post(path+"/accept", object{}).requireInvalidField("details.subspecialty")

	assert.Equal(t, openapi.ContributionStateSubmitted, library.listOwnContributions("contributor")[0].State)
}

func TestGetContributionReview_GivesTheBaseOfASuggestionOnAnOlderVersion(t *testing.T) {
	library := newTestLibrary(t)
	library.editor.put(itemPath, newItemDraft(1, "Newer")).requireSuccess()

	review := decodeBody[openapi.ContributionReview](library.editor.get(library.submitContribution(newSuggestedEdit())))

	assert.True(t, review.IsOutdated)
	assert.Equal(t, "Body of hyphema", review.Base.BodyMd)
	assert.Equal(t, "Newer", review.Current.BodyMd)
}

func TestGetContributionReview_ReportsAWithdrawnItem(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())
	library.withdrawItem(1)

	assert.True(t, decodeBody[openapi.ContributionReview](library.editor.get(path)).IsWithdrawn)
}

func TestRejectContribution_GivesTheAuthorTheNote(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())

	library.editor.post(path+"/reject", object{"note": "Please add a source."}).requireSuccess()

	assert.Equal(t, "Please add a source.", library.listOwnContributions("contributor")[0].EditorNote)
}

func TestAcceptContribution_RefusesARejectedContribution(t *testing.T) {
	library := newTestLibrary(t)
	path := library.submitContribution(newSuggestedEdit())
	library.editor.post(path+"/reject", object{"note": "Please add a source."}).requireSuccess()

	library.editor.post(path+"/accept", object{}).requireError(http.StatusConflict, "already_decided")
}
