package api

import (
	"bytes"
	_ "embed"
	"image"
	"image/color"
	"image/gif"
	"image/png"
	"net/http"
	"testing"

	"github.com/rwcarlsen/goexif/exif"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

// photoWithGPS has 32 × 16 pixels, a location, and an orientation tag that turns it by 90°.
//
//go:embed testdata/rotated-with-gps.jpg
var photoWithGPS []byte

func (c testClient) newPostRequestWithPhoto() openapi.PostRequest {
	c.t.Helper()
	request := newPostRequest()
	request.ImageKey = new(decodeBody[openapi.Image](c.upload("/uploads", photoWithGPS)).Key)
	return request
}

func (f *testForum) createReplyWithPhoto() openapi.Post {
	f.t.Helper()
	return decodeBody[openapi.Post](f.sendReply(f.author, f.author.newPostRequestWithPhoto()))
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	blank := image.NewPaletted(image.Rect(0, 0, width, height), color.Palette{color.White})
	require.NoError(t, png.Encode(&encoded, blank))
	return encoded.Bytes()
}

func TestUploadPostImage_StripsTheLocation(t *testing.T) {
	forum := newTestForum(t)
	metadata, err := exif.Decode(bytes.NewReader(photoWithGPS))
	require.NoError(t, err)
	_, _, err = metadata.LatLong()
	require.NoError(t, err)

	response := forum.get("/uploads/" + forum.createReplyWithPhoto().Image.Key)

	response.requireSuccess()
	_, err = exif.Decode(response.Body)
	assert.Error(t, err)
}

func TestUploadPostImage_TurnsThePhotoUpright(t *testing.T) {
	stored := newTestForum(t).createReplyWithPhoto().Image

	assert.Equal(t, image.Pt(16, 32), image.Pt(stored.Width, stored.Height))
}

func TestUploadPostImage_ShrinksALargeImage(t *testing.T) {
	member := newTestServer(t).createMember("member")

	stored := decodeBody[openapi.Image](member.upload("/uploads", encodePNG(t, 4096, 16)))

	assert.Equal(t, image.Pt(2048, 8), image.Pt(stored.Width, stored.Height))
}

func TestUploadPostImage_RefusesTooManyPixels(t *testing.T) {
	member := newTestServer(t).createMember("member")

	member.upload("/uploads", encodePNG(t, 5001, 5000)).requireError(http.StatusUnprocessableEntity, "image_too_large")
}

func TestUploadPostImage_RefusesASideThatIsTooLong(t *testing.T) {
	member := newTestServer(t).createMember("member")

	member.upload("/uploads", encodePNG(t, 20_001, 1)).requireError(http.StatusUnprocessableEntity, "image_too_large")
}

func TestUploadPostImage_RefusesTooManyBytesOfUndeclaredLength(t *testing.T) {
	member := newTestServer(t).createMember("member")
	request := member.newUploadRequest("/uploads", make([]byte, 10<<20))
	request.ContentLength = -1

	member.sendRequest(request).requireError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUploadPostImage_RefusesAnythingButAWholeJPEGOrPNG(t *testing.T) {
	member := newTestServer(t).createMember("member")
	var encodedGIF bytes.Buffer
	require.NoError(t, gif.Encode(&encodedGIF, image.NewGray(image.Rect(0, 0, 1, 1)), nil))

	for _, content := range [][]byte{nil, []byte("<svg/>"), encodedGIF.Bytes(), encodePNG(t, 8, 8)[:60]} {
		member.upload("/uploads", content).requireError(http.StatusUnprocessableEntity, "invalid_image")
	}
}

func TestCreatePost_RefusesTheUploadOfAnotherUser(t *testing.T) {
	forum := newTestForum(t)

	response := forum.sendReply(forum.createMember("other"), forum.author.newPostRequestWithPhoto())

	response.requireError(http.StatusUnprocessableEntity, "image_not_found")
}

func TestUpdatePost_KeepsTheImageThatItNames(t *testing.T) {
	forum := newTestForum(t)
	post := forum.createReplyWithPhoto()

	response := forum.author.put(getPostPath(post.ID), openapi.PostUpdate{Body: "Text", ImageKey: &post.Image.Key})

	assert.Equal(t, post.Image, decodeBody[openapi.Post](response).Image)
}

func TestUpdatePost_RemovesTheImageWithoutAKey(t *testing.T) {
	forum := newTestForum(t)
	post := forum.createReplyWithPhoto()

	response := forum.author.put(getPostPath(post.ID), openapi.PostUpdate{Body: "Text"})

	assert.Nil(t, decodeBody[openapi.Post](response).Image)
}

func TestListPosts_GivesEachPostItsOwnImage(t *testing.T) {
	forum := newTestForum(t)

	replies := []openapi.Post{forum.createReplyWithPhoto(), forum.createReply(forum.author), forum.createReplyWithPhoto()}

	assert.Equal(t, replies, forum.listPosts(forum.author)[1:])
}

func TestGetPostImage_ServesAHiddenImageOnlyToEditors(t *testing.T) {
	forum := newTestForum(t)
	post := forum.createReplyWithPhoto()

	forum.createUser("reporter").reportPost(post.ID, "patientData").requireSuccess()

	assert.Nil(t, forum.listPosts(forum.author)[1].Image)
	forum.author.get("/uploads/"+post.Image.Key).requireError(http.StatusNotFound, "not_found")
	forum.createEditor().get("/uploads/" + post.Image.Key).requireSuccess()
}

func TestGetPostImage_WithholdsAnUploadThatNoPostUses(t *testing.T) {
	forum := newTestForum(t)

	key := *forum.author.newPostRequestWithPhoto().ImageKey

	forum.get("/uploads/"+key).requireError(http.StatusNotFound, "not_found")
}

func TestGetPostImage_WithholdsTheImageOfADeletedPostFromEditorsToo(t *testing.T) {
	forum := newTestForum(t)
	post := forum.createReplyWithPhoto()

	forum.author.delete(getPostPath(post.ID)).requireSuccess()

	forum.createEditor().get("/uploads/"+post.Image.Key).requireError(http.StatusNotFound, "not_found")
}

func TestGetPostImage_WithholdsAnImageThatAnEditRemoved(t *testing.T) {
	forum := newTestForum(t)
	post := forum.createReplyWithPhoto()

	forum.author.put(getPostPath(post.ID), openapi.PostUpdate{Body: "Text"}).requireSuccess()

	forum.get("/uploads/"+post.Image.Key).requireError(http.StatusNotFound, "not_found")
}
