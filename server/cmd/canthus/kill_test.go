package main

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/auth"
	"canthus/internal/job"
	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
	formBoundary = "boundary"
	// recordingFormPrefix is a multipart body up to the end of an MP4 file's header.
	recordingFormPrefix = "--" + formBoundary + "\r\nContent-Disposition: form-data; name=file\r\n\r\n\x00\x00\x00\x18ftypmp42"
)

// serverProcess is `canthus serve` in a child process, with one editor.
type serverProcess struct {
	t       *testing.T
	store   *store.Store
	token   string
	command *exec.Cmd
	url     string
}

func newServerProcess(t *testing.T) *serverProcess {
	t.Helper()
	server := &serverProcess{t: t, store: configureStorage(t)}
	signer := auth.Signer{Secret: []byte(strings.Repeat("s", 32)), TokenLifetime: time.Hour, Now: time.Now}
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	t.Setenv("PUBLIC_URL", "https://canthus.example.com")
	t.Setenv("TOKEN_SECRET", string(signer.Secret))
	t.Setenv("SMTP_HOST", "mail.invalid")
	t.Setenv("SMTP_FROM", "canthus@example.com")

	editor, err := server.store.FindOrCreateUser(t.Context(), "editor@example.com", model.Profile{})
	require.NoError(t, err)
	require.NoError(t, server.store.SetRole(t.Context(), editor.ID, model.RoleEditor))
	require.NoError(t, server.store.AcceptRules(t.Context(), editor.ID))
	server.token, err = signer.IssueToken(editor.ID)
	require.NoError(t, err)

	server.start()
	t.Cleanup(server.kill)
	return server
}

// start runs the test binary again. With the argument "serve", TestMain calls main.
func (s *serverProcess) start() {
	s.t.Helper()
	s.command = exec.Command(os.Args[0], serveCommand.name)
	s.command.Stderr = os.Stderr
	log, err := s.command.StdoutPipe()
	require.NoError(s.t, err)
	require.NoError(s.t, s.command.Start())
	var firstLogEntry struct{ Address string }
	require.NoError(s.t, json.NewDecoder(log).Decode(&firstLogEntry))
	s.url = "http://" + firstLogEntry.Address
}

func (s *serverProcess) kill() {
	s.t.Helper()
	require.NoError(s.t, s.command.Process.Kill())
	require.Error(s.t, s.command.Wait())
}

// killDuring sends request, and kills the server once isInProgress returns true.
func (s *serverProcess) killDuring(request *http.Request, isInProgress func() bool) {
	s.t.Helper()
	go func() {
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
		}
	}()
	require.Eventually(s.t, isInProgress, waitTimeout, pollInterval)
	s.kill()
}

func (s *serverProcess) newRequest(method, path string, body io.Reader) *http.Request {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.url+path, body)
	require.NoError(s.t, err)
	request.Header.Set("Authorization", "Bearer "+s.token)
	return request
}

// fetchJSON returns the body of the response to request, which must succeed.
func fetchJSON[T any](t *testing.T, request *http.Request) T {
	t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Less(t, response.StatusCode, http.StatusMultipleChoices)
	var body T
	require.NoError(t, json.NewDecoder(response.Body).Decode(&body))
	return body
}

// lockTable holds a lock of lockMode on table until unlock is called.
func lockTable(t *testing.T, table, lockMode string) (hasBlockedQuery func() bool, unlock func()) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), storetest.Database.URL)
	require.NoError(t, err)
	unlock = func() { connection.Close(t.Context()) }
	t.Cleanup(unlock)
	_, err = connection.Exec(t.Context(), "BEGIN; LOCK "+table+" IN "+lockMode+" MODE")
	require.NoError(t, err)
	hasBlockedQuery = func() bool {
		waiters, err := connection.Exec(t.Context(), "SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted", table)
		return assert.NoError(t, err) && waiters.RowsAffected() > 0
	}
	return hasBlockedQuery, unlock
}

func TestKillDuringASync_ResumesAfterTheLastPage(t *testing.T) {
	server := newServerProcess(t)
	pageSizedItem := storetest.NewContentItem("first")
	pageSizedItem.BodyMd = strings.Repeat("a", 1<<20)
	captureOutput(t, "import-content", createContentDirectory(t, pageSizedItem, storetest.NewContentItem("second")))
	firstPage := fetchJSON[openapi.SyncPage](t, server.newRequest(http.MethodGet, "/sync", nil))
	secondPagePath := "/sync?since=" + firstPage.Cursor
	hasBlockedQuery, unlock := lockTable(t, "reference_rows", "ACCESS EXCLUSIVE")

	server.killDuring(server.newRequest(http.MethodGet, secondPagePath, nil), hasBlockedQuery)
	unlock()
	server.start()

	secondPage := fetchJSON[model.Snapshot](t, server.newRequest(http.MethodGet, secondPagePath, nil))
	require.Len(t, secondPage.ContentItems, 1)
	assert.Equal(t, "second", secondPage.ContentItems[0].ID)
}

func TestKillDuringAnUpload_LeavesAnUnservableFileThatCleanupDeletes(t *testing.T) {
	server := newServerProcess(t)
	mediaDirectory := os.Getenv("MEDIA_DIRECTORY")
	listRecordings := func() []os.DirEntry {
		entries, err := os.ReadDir(filepath.Join(mediaDirectory, "recordings"))
		assert.NoError(t, err)
		return entries
	}
	stalledReader, _ := io.Pipe()
	defer stalledReader.Close()
	body := io.MultiReader(strings.NewReader(recordingFormPrefix+strings.Repeat("a", 100_000)), stalledReader)
	request := server.newRequest(http.MethodPost, "/editor/recordings", body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary="+formBoundary)

	server.killDuring(request, func() bool { return len(listRecordings()) > 0 })
	server.start()

	assert.False(t, media.IsValidKey(listRecordings()[0].Name()))
	storage, err := media.OpenStorage(mediaDirectory)
	require.NoError(t, err)
	require.NoError(t, job.CleanUp(t.Context(), server.store, storage, time.Now().Add(model.UploadLifetime)))
	assert.Empty(t, listRecordings())
}

func TestKillDuringAPost_LeavesNothingAndTheRetryPostsOnce(t *testing.T) {
	server := newServerProcess(t)
	require.NoError(t, server.store.ImportForums(t.Context(), []model.Forum{{ID: "cornea"}}))
	postID := uuid.New()
	newThreadRequest := func() *http.Request {
		body := fmt.Sprintf(`{"id": %q, "title": "When to refer a pterygium", "body": "It is 3 mm onto the cornea."}`, postID)
		return server.newRequest(http.MethodPost, "/forums/cornea/threads", strings.NewReader(body))
	}
	// The transaction updates its forum after it has inserted the post.
	hasBlockedQuery, unlock := lockTable(t, "forums", "SHARE")

	server.killDuring(newThreadRequest(), hasBlockedQuery)
	unlock()
	server.start()

	_, err := server.store.FindPost(t.Context(), postID)
	require.ErrorIs(t, err, model.ErrNotFound)
	thread := fetchJSON[openapi.Thread](t, newThreadRequest())
	threads := fetchJSON[openapi.ThreadPage](t, server.newRequest(http.MethodGet, "/forums/cornea/threads", nil))
	assert.Equal(t, []openapi.Thread{thread}, threads.Items)
}
