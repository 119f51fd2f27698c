package api

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"syscall"
	"testing"
	"testing/iotest"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/storetest"
	"canthus/internal/tempdatabase"
)

var clientAddress = &net.TCPAddr{IP: net.IPv4(192, 0, 2, 7), Port: 50000}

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

// failPostInsertions makes every insertion of a post run the PL/pgSQL in statement, until removeFault is called.
func failPostInsertions(t *testing.T, statement string) (removeFault func()) {
	t.Helper()
	removeFault = func() { require.NoError(t, storetest.Database.Execute("DROP FUNCTION IF EXISTS inject_fault CASCADE")) }
	t.Cleanup(removeFault)
	require.NoError(t, storetest.Database.Execute(`
		CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN `+statement+`; RETURN NULL; END';
		CREATE TRIGGER inject_fault AFTER INSERT ON posts EXECUTE FUNCTION inject_fault()`))
	return removeFault
}

// uploadUntilError uploads a recording whose copy to the disk fails halfway with err.
func (s *testServer) uploadUntilError(err error) testResponse {
	s.t.Helper()
	editor := s.createEditor()
	request := editor.newUploadRequest("/editor/recordings", append([]byte(mp4Header), make([]byte, 100_000)...))
	request.RemoteAddr = clientAddress.String()
	request.Body = io.NopCloser(io.MultiReader(io.LimitReader(request.Body, 50_000), iotest.ErrReader(err)))
	return editor.sendRequest(request)
}

func TestDatabaseFaultDuringAPost_LeavesNothingAndTheRetryPostsOnce(t *testing.T) {
	for name, statement := range map[string]string{
		"connection loss": "PERFORM pg_terminate_backend(pg_backend_pid())",
		"full disk":       "RAISE disk_full",
		"read-only mode":  "RAISE read_only_sql_transaction",
	} {
		t.Run(name, func(t *testing.T) {
			forum := newTestForum(t)
			request := forum.author.newPostRequestWithPhoto()
			removeFault := failPostInsertions(t, statement)
			forum.sendReply(forum.author, request).requireError(http.StatusServiceUnavailable, "unavailable")
			removeFault()

			forum.sendReply(forum.author, request).requireSuccess()

			assert.Len(t, forum.listPosts(forum.author), 2)
		})
	}
}

func TestFaultDuringAnUpload_IsReportedAsTemporaryAndLeavesNoFile(t *testing.T) {
	for name, err := range map[string]error{
		"connection loss": io.ErrUnexpectedEOF,
		"full disk":       &os.PathError{Op: "write", Err: syscall.ENOSPC},
		"exceeded quota":  &os.PathError{Op: "write", Err: syscall.EDQUOT},
	} {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t)

			server.uploadUntilError(err).requireError(http.StatusServiceUnavailable, "unavailable")

			assert.Empty(t, server.listFiles("recordings"))
		})
	}
}

func TestConnectionLoss_IsLoggedWithoutTheClientAddress(t *testing.T) {
	server := newTestServer(t)

	server.uploadUntilError(&net.OpError{Op: "read", Addr: clientAddress, Err: syscall.ECONNRESET})

	assert.Contains(t, server.log.String(), "connection reset")
	assert.NotContains(t, server.log.String(), clientAddress.IP.String())
}
