package main

import (
	"encoding/json"
	"io"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/storetest"
)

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
