package main

import (
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func TestMain(m *testing.M) {
	if slices.Equal(os.Args[1:], []string{serveCommand.name}) {
		main()
		return
	}
	storetest.RunTests(m)
}

// configureStorage points the commands at an empty database and media directory.
func configureStorage(t *testing.T) *store.Store {
	t.Setenv("DATABASE_URL", storetest.Database.URL)
	t.Setenv("MEDIA_DIRECTORY", t.TempDir())
	database, _ := storetest.OpenStore(t)
	return database
}

func captureOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, runCommand(t.Context(), arguments, &output))
	return output.String()
}

func createContentDirectory(t *testing.T, items ...model.ContentItem) string {
	t.Helper()
	snapshot, err := json.Marshal(model.Snapshot{ContentItems: items})
	require.NoError(t, err)
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"dist/snapshot.json":             {Data: snapshot},
		"images/atlas/plate.webp":        {Data: []byte("pixels")},
		"images/atlas/plate.labels.json": {Data: []byte("[]")},
		"media/media.json":               {Data: []byte(`[{"id": "talk", "kind": "audio", "remoteKey": "talk.m4a", "transcript": []}]`)},
		"media/talk.m4a":                 {Data: []byte("samples")},
		"community/forums.yaml":          {Data: []byte("forums: [{id: cornea, title: Cornea}]")},
		"community/feeds.yaml":           {Data: []byte("feeds: [{id: sample, category: news, url: 'https://feeds.invalid'}]")},
	}))
	return directory
}

func TestImportContent_ChangesNothingOnASecondRun(t *testing.T) {
	configureStorage(t)
	directory := createContentDirectory(t, storetest.NewContentItem("hyphema"))

	assert.Equal(t, "Wrote 1 reference rows, deleted 0 and copied 2 files\n", captureOutput(t, "import-content", directory))
	assert.Equal(t, "Wrote 0 reference rows, deleted 0 and copied 0 files\n", captureOutput(t, "import-content", directory))
}

func TestImportContent_LoadsForumsInactiveFeedsAndMedia(t *testing.T) {
	database := configureStorage(t)

	captureOutput(t, "import-content", createContentDirectory(t, storetest.NewContentItem("hyphema")))

	forums, err := database.ListForums(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []model.Forum{{ID: "cornea", Title: "Cornea"}}, forums)
	feed, err := database.FindFeed(t.Context(), "sample")
	require.NoError(t, err)
	assert.False(t, feed.IsActive)
	recording, err := database.FindMediaItemByKey(t.Context(), "talk.m4a")
	require.NoError(t, err)
	assert.EqualValues(t, len("samples"), recording.ByteCount)
}

func TestImportContent_RefusesAnEmptySnapshot(t *testing.T) {
	configureStorage(t)

	err := runCommand(t.Context(), []string{"import-content", createContentDirectory(t)}, io.Discard)

	assert.ErrorContains(t, err, "has no contentItems")
}

func TestGrantEditor_IgnoresLetterCase(t *testing.T) {
	database := configureStorage(t)
	user, err := database.FindOrCreateUser(t.Context(), "staff@example.com", model.Profile{})
	require.NoError(t, err)

	captureOutput(t, "grant-editor", "Staff@Example.com")

	user, err = database.FindUser(t.Context(), user.ID)
	require.NoError(t, err)
	assert.Equal(t, model.RoleEditor, user.Role)
}

func TestGrantEditor_ReportsAnUnknownEmail(t *testing.T) {
	configureStorage(t)

	err := runCommand(t.Context(), []string{"grant-editor", "staff@example.com"}, io.Discard)

	assert.ErrorContains(t, err, "no account has the email")
}

func TestServeHTTP_FinishesARequestInProgressOnShutdown(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	observedListener := &closeNotifier{Listener: listener, closed: make(chan struct{})}
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		requestShutdown()
		<-observedListener.closed
		w.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- serveHTTP(ctx, observedListener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

type closeNotifier struct {
	net.Listener
	closed chan struct{}
}

func (l *closeNotifier) Close() error {
	close(l.closed)
	return l.Listener.Close()
}
