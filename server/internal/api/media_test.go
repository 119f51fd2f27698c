package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
)

func writeFile(t *testing.T, bucket media.Bucket, key, content string) {
	t.Helper()
	_, err := bucket.Write(key, strings.NewReader(content))
	require.NoError(t, err)
}

// importLecture imports the media item "lecture", whose file lecture.mp4 holds the ten digits.
func (s *testServer) importLecture() {
	s.t.Helper()
	writeFile(s.t, s.Storage.Recordings, "lecture.mp4", "0123456789")
	require.NoError(s.t, s.Store.ImportMediaItems(s.t.Context(), []model.MediaItem{{
		ID:         "lecture",
		Kind:       "video",
		RemoteKey:  "lecture.mp4",
		ByteCount:  10,
		Transcript: []model.TranscriptCue{{StartSec: 0.5, EndSec: 2, Text: "The optic disc."}},
	}}))
}

func (c testClient) listMedia() []openapi.MediaItem {
	c.t.Helper()
	return decodeBody[openapi.MediaList](c.get("/media")).Items
}

func (c testClient) resumeLecture(byteRange, entityTag string) testResponse {
	request := c.newRequest(http.MethodGet, "/media/lecture.mp4", nil)
	request.Header.Set("Range", byteRange)
	request.Header.Set("If-Range", entityTag)
	request.Header.Set("Accept-Encoding", "gzip")
	return c.sendRequest(request)
}

func TestListMedia_ReturnsSizeAndTranscript(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()

	items := server.listMedia()

	require.Len(t, items, 1)
	assert.EqualValues(t, 10, items[0].Bytes)
	assert.Equal(t, []openapi.TranscriptCue{{StartSec: 0.5, EndSec: 2, Text: "The optic disc."}}, items[0].Transcript)
}

func TestGetMediaFile_ResumesAnUnchangedFile(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()
	entityTag := server.get("/media/lecture.mp4").Header().Get("ETag")

	response := server.resumeLecture("bytes=6-", entityTag)

	assert.Equal(t, http.StatusPartialContent, response.Code)
	assert.Equal(t, "bytes 6-9/10", response.Header().Get("Content-Range"))
	assert.Equal(t, "video/mp4", response.Header().Get("Content-Type"))
	assert.Equal(t, "6789", response.Body.String())
}

func TestGetMediaFile_SendsAChangedFileWhole(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()
	entityTag := server.get("/media/lecture.mp4").Header().Get("ETag")
	writeFile(t, server.Storage.Recordings, "lecture.mp4", "a new recording")

	response := server.resumeLecture("bytes=6-", entityTag)

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, "a new recording", response.Body.String())
}

func TestGetMediaFile_RefusesARangePastTheEnd(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, server.resumeLecture("bytes=10-", "").Code)
}
