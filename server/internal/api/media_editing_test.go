package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

// mp4Header is the file type box that starts an MP4 file.
const mp4Header = "\x00\x00\x00\x18ftypisom\x00\x00\x02\x00isomiso2"

func newMediaItemRequest(remoteKey string) object {
	return object{
		"id": uuid.New(), "kind": "video", "title": "Gonioscopy", "summary": "Summary", "durationSec": 60,
		"remoteKey": remoteKey, "transcript": []object{},
	}
}

func TestAddMediaItem_ListsAndServesTheUploadedFile(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()
	editor := server.createEditor()
	recording := decodeBody[openapi.Recording](editor.upload("/editor/recordings", []byte(mp4Header)))

	editor.post("/editor/media", newMediaItemRequest(recording.RemoteKey)).requireSuccess()

	item := server.listMedia()[0]
	assert.EqualValues(t, len(mp4Header), item.Bytes)
	assert.Equal(t, mp4Header, server.get("/media/"+item.RemoteKey).Body.String())
}

func TestAddMediaItem_RefusesAFileThatWasNotUploaded(t *testing.T) {
	newTestServer(t).createEditor().post("/editor/media", newMediaItemRequest("missing.mp4")).requireInvalidField("remoteKey")
}

func TestUploadRecording_RefusesAFileThatIsNotAudioOrVideo(t *testing.T) {
	editor := newTestServer(t).createEditor()

	editor.upload("/editor/recordings", photoWithGPS).requireError(http.StatusUnprocessableEntity, "invalid_recording")
}

func TestUploadRecording_RefusesAPartWithAnInvalidTransferEncoding(t *testing.T) {
	editor := newTestServer(t).createEditor()
	request := editor.newRequest(http.MethodPost, "/editor/recordings", []byte(
		"--b\r\nContent-Disposition: form-data; name=file\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n\x00\r\n--b--\r\n"))
	request.Header.Set("Content-Type", "multipart/form-data; boundary=b")

	editor.sendRequest(request).requireError(http.StatusUnprocessableEntity, "invalid_recording")
}

func TestRemoveMediaItem_IsNotUndoneByAnImport(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()

	server.createEditor().delete("/editor/media/lecture").requireSuccess()
	server.importLecture()

	assert.Empty(t, server.listMedia())
	server.get("/media/lecture.mp4").requireError(http.StatusNotFound, "not_found")
}
