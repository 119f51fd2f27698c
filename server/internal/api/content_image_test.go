package api

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

// importItemWithImage gives the bundled item "hyphema" the image plate.webp.
func (s *testServer) importItemWithImage() {
	s.t.Helper()
	writeFile(s.t, s.Storage.ContentImages, "plate.webp", "pixels")
	item := storetest.NewContentItem("hyphema")
	item.MediaKeys = []string{"plate.webp"}
	s.importItems(item)
}

func (l *testLibrary) uploadImage() (key string) {
	l.t.Helper()
	return decodeBody[openapi.ContentImage](l.editor.upload("/editor/images", photoWithGPS)).Key
}

// publishImage publishes version 2 of "hyphema" with a new upload.
func (l *testLibrary) publishImage() (key string) {
	l.t.Helper()
	key = l.uploadImage()
	l.editor.put(itemPath, newItemDraft(1, "![]("+key+")")).requireSuccess()
	return key
}

// addMediaItemWithThumbnail returns a new media item whose thumbnail is a new upload.
func (l *testLibrary) addMediaItemWithThumbnail() openapi.MediaItem {
	l.t.Helper()
	writeFile(l.t, l.Storage.Recordings, "lecture.mp4", mp4Header)
	request := newMediaItemRequest("lecture.mp4")
	request["thumbnailKey"] = l.uploadImage()
	return decodeBody[openapi.MediaItem](l.editor.post("/editor/media", request))
}

func TestGetContentImage_ServesTheImageOfAnItem(t *testing.T) {
	server := newTestServer(t)
	server.importItemWithImage()

	response := server.get("/images/plate.webp")

	assert.Equal(t, "pixels", response.Body.String())
	assert.Equal(t, "image/webp", response.Header().Get("Content-Type"))
}

func TestGetContentImage_ReportsAnUnknownKey(t *testing.T) {
	newTestServer(t).get("/images/unknown.webp").requireError(http.StatusNotFound, "not_found")
}

func TestGetContentImage_RefusesAKeyThatStartsWithADot(t *testing.T) {
	newTestServer(t).get("/images/.partial-1").requireInvalidField("key")
}

func TestGetContentImage_ServesTheImageOfAWithdrawnItemOnlyToEditors(t *testing.T) {
	library := newTestLibrary(t)
	path := "/images/" + library.publishImage()

	library.withdrawItem(2)

	library.get(path).requireError(http.StatusNotFound, "not_found")
	library.createUser("member").get(path).requireError(http.StatusNotFound, "not_found")
	library.editor.get(path).requireSuccess()
}

func TestGetContentImage_ServesTheImageOfARestoredItem(t *testing.T) {
	library := newTestLibrary(t)
	key := library.publishImage()
	library.withdrawItem(2)

	library.editor.post(itemPath+"/restore", object{"baseVersion": 3, "version": 2}).requireSuccess()

	library.get("/images/" + key).requireSuccess()
}

func TestGetContentImage_ServesAnImageThatAnotherItemStillUses(t *testing.T) {
	library := newTestLibrary(t)
	key := library.publishImage()
	library.editor.put("/editor/items/other", newItemDraft(0, "![]("+key+")")).requireSuccess()

	library.withdrawItem(2)

	library.get("/images/" + key).requireSuccess()
}

func TestGetContentImage_WithholdsAnImageThatAnEditRemoved(t *testing.T) {
	library := newTestLibrary(t)
	key := library.publishImage()

	library.editor.put(itemPath, newItemDraft(2, "No image")).requireSuccess()

	library.get("/images/"+key).requireError(http.StatusNotFound, "not_found")
}

func TestGetContentImage_WithholdsTheImageOfAnItemThatAnImportDeleted(t *testing.T) {
	server := newTestServer(t)
	server.importItemWithImage()

	server.importItems(storetest.NewContentItem("other"))

	server.get("/images/plate.webp").requireError(http.StatusNotFound, "not_found")
}

func TestGetContentImage_ServesTheThumbnailOfAMediaItem(t *testing.T) {
	library := newTestLibrary(t)

	item := library.addMediaItemWithThumbnail()

	library.get("/images/" + *item.ThumbnailKey).requireSuccess()
}

func TestGetContentImage_WithholdsTheThumbnailOfARemovedMediaItem(t *testing.T) {
	library := newTestLibrary(t)
	item := library.addMediaItemWithThumbnail()

	library.editor.delete("/editor/media/" + item.ID).requireSuccess()

	library.get("/images/"+*item.ThumbnailKey).requireError(http.StatusNotFound, "not_found")
}

func TestGetContentImage_ServesANewUploadForItsPreview(t *testing.T) {
	library := newTestLibrary(t)

	library.get("/images/" + library.uploadImage()).requireSuccess()
}

func TestGetContentImage_ServesAnUnusedUploadOnlyToEditorsAfterSevenDays(t *testing.T) {
	library := newTestLibrary(t)
	key := library.uploadImage()

	uploadTime := time.Now().Add(-7 * 24 * time.Hour)
	require.NoError(t, os.Chtimes(filepath.Join(library.mediaDirectory, "images", key), uploadTime, uploadTime))

	library.get("/images/"+key).requireError(http.StatusNotFound, "not_found")
	library.editor.get("/images/" + key).requireSuccess()
}
