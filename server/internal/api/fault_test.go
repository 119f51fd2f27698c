package api

import (
	"fmt"
	"io"
	"net/http"
	"os"
	"syscall"
	"testing"
	"testing/iotest"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/storetest"
	"canthus/internal/tempdatabase"
)

func (s *testServer) waitUntilHealthy() {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.get("/health").Code == http.StatusOK }, waitTimeout, pollInterval)
}

// stopDatabase drops the connections to the test database, and refuses new ones until restart is called.
func stopDatabase(t *testing.T) (restart func()) {
	t.Helper()
	name := storetest.Database.Name
	allowConnections := func(isAllowed bool) {
		require.NoError(t, tempdatabase.ExecuteAsAdmin(fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isAllowed)))
	}
	restart = func() { allowConnections(true) }
	t.Cleanup(restart)
	allowConnections(false)
	require.NoError(t, tempdatabase.ExecuteAsAdmin(
		fmt.Sprintf("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '%s'", name)))
	return restart
}

func TestDatabaseRestart_AnswersUnavailableAndThenRecovers(t *testing.T) {
	forum := newTestForum(t)

	restart := stopDatabase(t)
	forum.get("/forums").requireError(http.StatusServiceUnavailable, "unavailable")
	forum.sendReply(forum.author, newPostRequest()).requireError(http.StatusServiceUnavailable, "unavailable")

	restart()
	forum.waitUntilHealthy()
	forum.sendReply(forum.author, newPostRequest()).requireSuccess()
}

func TestDatabaseRestart_ShowsAPatientAPage(t *testing.T) {
	server := newTestServer(t)
	_, link := server.createShareLink()

	stopDatabase(t)

	assert.Contains(t, server.get("/s/"+link.Token).Body.String(), "<h1>We cannot show this page right now.</h1>")
}

func TestDatabaseRestart_ClosesSocketsAndThenDeliversEventsAgain(t *testing.T) {
	forum := newTestForum(t)
	url := forum.startSecondInstance()
	socket := forum.openSocket(url)

	restart := stopDatabase(t)
	requireCloseCode(t, socket, websocket.CloseServiceRestart)

	restart()
	socket = forum.openSocket(url)
	forum.waitUntilHealthy()
	reply := forum.createReply(forum.author)
	assert.Equal(t, &reply, readEvent(t, socket).Post)
}

func TestConnectionLossDuringAPost_LeavesNothingAndTheRetryPostsOnce(t *testing.T) {
	forum := newTestForum(t)
	request := forum.author.newPostRequestWithPhoto()
	require.NoError(t, storetest.Database.Execute(`
		CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
		CREATE TRIGGER terminate_connection AFTER INSERT ON posts EXECUTE FUNCTION terminate_connection()`))
	response := forum.sendReply(forum.author, request)
	require.NoError(t, storetest.Database.Execute("DROP FUNCTION terminate_connection CASCADE"))
	response.requireError(http.StatusServiceUnavailable, "unavailable")

	forum.sendReply(forum.author, request).requireSuccess()

	assert.Len(t, forum.listPosts(forum.author), 2)
}

func TestConnectionLossDuringAnUpload_LeavesNoFile(t *testing.T) {
	server := newTestServer(t)
	editor := server.createEditor()
	request := editor.newUploadRequest("/editor/recordings", append([]byte(mp4Header), make([]byte, 100_000)...))
	request.Body = io.NopCloser(io.MultiReader(io.LimitReader(request.Body, 50_000), iotest.ErrReader(io.ErrUnexpectedEOF)))

	editor.sendRequest(request).requireError(http.StatusServiceUnavailable, "unavailable")

	assert.Empty(t, server.listFiles("recordings"))
}

func TestFullDisk_IsReportedAsTemporary(t *testing.T) {
	assert.Equal(t, model.ErrUnavailable, toPublicError(&os.PathError{Op: "write", Err: syscall.ENOSPC}))
}
