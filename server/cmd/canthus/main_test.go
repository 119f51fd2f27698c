package main

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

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
