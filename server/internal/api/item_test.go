package api

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

const itemPath = "/editor/items/hyphema"

// testLibrary is a server with an editor and the bundled item "hyphema" at version 1.
type testLibrary struct {
	*testServer
	editor testClient
}

func newTestLibrary(t *testing.T) *testLibrary {
	t.Helper()
	server := newTestServer(t)
	server.importItems(storetest.NewContentItem("hyphema"))
	return &testLibrary{testServer: server, editor: server.createEditor()}
}

// newItemDraft returns the bundled item "hyphema" with bodyMd in place of its body.
func newItemDraft(baseVersion int, bodyMd string) openapi.ItemDraft {
	item := storetest.NewContentItem("hyphema")
	return openapi.ItemDraft{
		BaseVersion: baseVersion,
		Kind:        openapi.ContentKind(item.Kind),
		Title:       item.Title,
		Summary:     item.Summary,
		Aliases:     item.Aliases,
		Tags:        item.Tags,
		BodyMd:      bodyMd,
		Details:     item.Details,
	}
}

func (c testClient) getSyncedItem() openapi.ContentItem {
	c.t.Helper()
	items := c.getSyncPage("").ContentItems
	return items[len(items)-1]
}

func (l *testLibrary) markReviewed(date string) testResponse {
	return l.editor.post(itemPath+"/review", object{"baseVersion": 1, "reviewedBy": "Test reviewer", "reviewedAt": date})
}

func (l *testLibrary) withdrawItem(baseVersion int) {
	l.t.Helper()
	l.editor.post(itemPath+"/withdraw", object{"baseVersion": baseVersion}).requireSuccess()
}

func TestPublishItem_SyncsTheNextVersion(t *testing.T) {
	library := newTestLibrary(t)
	cursor := library.getSyncPage("").Cursor

	item := decodeBody[openapi.ContentItem](library.editor.put(itemPath, newItemDraft(1, "Edited")))

	assert.Equal(t, 2, item.Version)
	assert.Equal(t, "Edited", item.BodyMd)
	assert.Equal(t, []openapi.ContentItem{item}, library.getSyncPage(cursor).ContentItems)
}

func TestPublishItem_AcceptsOneOfSeveralSimultaneousEdits(t *testing.T) {
	library := newTestLibrary(t)

	responses := sendInParallel(4, func(index int) testResponse {
		return library.editor.put(itemPath, newItemDraft(1, fmt.Sprint("Edit ", index)))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, countStatuses(responses))
}

func TestPublishItem_DoesNotCreateOverAnExistingItem(t *testing.T) {
	newTestLibrary(t).editor.put(itemPath, newItemDraft(0, "New")).requireError(http.StatusConflict, "item_exists")
}

func TestPublishItem_CreatesAnAtlasPlateFromAnUploadedPhotograph(t *testing.T) {
	library := newTestLibrary(t)
	photo := decodeBody[openapi.ContentImage](library.editor.upload("/editor/images", photoWithGPS))
	draft := newItemDraft(0, "")
	draft.Kind, draft.Details = "atlas", object{
		"imageKey": photo.Key, "thumbnailKey": photo.ThumbnailKey, "width": photo.Width, "height": photo.Height,
		"region": "cornea", "modality": "slitLamp", "eye": "OD", "credit": "Photograph",
		"labels": []object{{"text": "Ulcer", "x": 0.5, "y": 0.5}},
	}

	item := decodeBody[openapi.ContentItem](library.editor.put("/editor/items/plate-ulcer", draft))

	assert.Equal(t, []string{photo.Key, photo.ThumbnailKey}, item.MediaKeys)
	assert.Equal(t, []any{}, item.Details["lookAlikeIds"])
	library.get("/images/" + photo.ThumbnailKey).requireSuccess()
}

func TestPublishItem_MakesAPatientPagePatientFacing(t *testing.T) {
	draft := newItemDraft(1, "Text")
	draft.Kind = "education"

	assert.True(t, decodeBody[openapi.ContentItem](newTestLibrary(t).editor.put(itemPath, draft)).PatientFacing)
}

func TestPublishItem_ChecksTheDetailsOfTheKind(t *testing.T) {
	draft := newItemDraft(1, "Text")
	draft.Kind, draft.Details = "journal", object{"url": "javascript:alert(1)"}

	body := newTestLibrary(t).editor.put(itemPath, draft).requireError(http.StatusUnprocessableEntity, "invalid_request")

	assert.Equal(t, "Check the publisher. This is required.", body.Message)
	assert.Equal(t, "details.url", body.Details[1].Field)
}

func TestPublishItem_RefusesAMissingImageOrLinkTarget(t *testing.T) {
	library := newTestLibrary(t)

	for _, bodyMd := range []string{"![](missing.webp)", "![](..)", "[a](canthus://item/missing)", "[a](canthus://code/icd10/X)"} {
		library.editor.put(itemPath, newItemDraft(1, bodyMd)).requireInvalidField("bodyMd")
	}
}

func TestPublishItem_AcceptsLinksThatLeadSomewhere(t *testing.T) {
	draft := newItemDraft(1, "[a](canthus://item/hyphema) [b](https://example.com)")

	newTestLibrary(t).editor.put(itemPath, draft).requireSuccess()
}

func TestReviewItem_RecordsTheNameAndDate(t *testing.T) {
	library := newTestLibrary(t)

	library.markReviewed("2027-02-01").requireSuccess()

	item := library.getSyncedItem()
	assert.Equal(t, openapi.ContentItemReviewStatusReviewed, item.ReviewStatus)
	assert.Equal(t, object{"reviewedBy": "Test reviewer", "reviewedAt": "2027-02-01"}, item.Details)
}

func TestReviewItem_RefusesAFutureDate(t *testing.T) {
	newTestLibrary(t).markReviewed("2027-04-01").requireInvalidField("reviewedAt")
}

func TestPublishItem_KeepsTheReviewOfAnUnchangedItem(t *testing.T) {
	library := newTestLibrary(t)
	reviewed := decodeBody[openapi.ContentItem](library.markReviewed("2027-02-01"))
	draft := newItemDraft(reviewed.Version, reviewed.BodyMd)
	draft.Details = reviewed.Details

	assert.Equal(t, reviewed, decodeBody[openapi.ContentItem](library.editor.put(itemPath, draft)))
}

func TestPublishItem_EndsTheReviewOfAChangedItem(t *testing.T) {
	library := newTestLibrary(t)
	reviewed := decodeBody[openapi.ContentItem](library.markReviewed("2027-02-01"))
	draft := newItemDraft(reviewed.Version, "Edited")
	draft.Details = reviewed.Details

	edited := decodeBody[openapi.ContentItem](library.editor.put(itemPath, draft))

	assert.Equal(t, openapi.ContentItemReviewStatusUnreviewed, edited.ReviewStatus)
	assert.Empty(t, edited.Details)
}

func TestWithdrawItem_SyncsADeletionThatAnImportDoesNotUndo(t *testing.T) {
	library := newTestLibrary(t)

	library.withdrawItem(1)
	library.importItems(storetest.NewContentItem("hyphema"))

	assert.Equal(t, []openapi.Deletion{{Collection: "contentItems", ID: "hyphema"}}, library.getSyncPage("").Deletions)
}

func TestWithdrawItem_KeepsTheItemForEditors(t *testing.T) {
	library := newTestLibrary(t)

	library.withdrawItem(1)

	assert.True(t, decodeBody[openapi.EditableItem](library.editor.get(itemPath)).IsWithdrawn)
	assert.Len(t, decodeBody[openapi.ContentItemList](library.editor.get("/editor/withdrawn-items")).Items, 1)
}

func TestRestoreItem_PublishesAnEarlierVersionOfAWithdrawnItem(t *testing.T) {
	library := newTestLibrary(t)
	library.editor.put(itemPath, newItemDraft(1, "Edited")).requireSuccess()
	library.withdrawItem(2)

	library.editor.post(itemPath+"/restore", object{"baseVersion": 3, "version": 1}).requireSuccess()

	item := library.getSyncedItem()
	assert.Equal(t, 4, item.Version)
	assert.Equal(t, "Body of hyphema", item.BodyMd)
}

func TestListItemVersions_NamesTheEditorOfEachVersion(t *testing.T) {
	library := newTestLibrary(t)
	library.editor.put(itemPath, newItemDraft(1, "Second")).requireSuccess()
	library.editor.put(itemPath, newItemDraft(2, "Third")).requireSuccess()

	versions := decodeBody[openapi.ItemVersionList](library.editor.get(itemPath + "/versions")).Items

	require.Len(t, versions, 3)
	assert.Equal(t, "editor", versions[1].Editor.DisplayName)
	assert.Nil(t, versions[2].Editor)
}
