package api

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/store"
	"canthus/internal/storetest"
	"canthus/internal/tempdatabase"
)

// restoreDump returns a server on a new database that holds the dump at path, migrated to the present schema.
func restoreDump(t *testing.T, path string) *testServer {
	t.Helper()
	dump, err := os.ReadFile(path)
	require.NoError(t, err)
	restored, err := tempdatabase.Create()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, restored.Drop()) })
	require.NoError(t, restored.Execute(string(dump)))

	clock := &storetest.Clock{}
	database, err := store.Open(restored.URL, 4, clock.Now)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close() })
	_, err = database.Migrate(t.Context())
	require.NoError(t, err)
	return newTestServerOn(t, database, clock)
}

func TestReleaseDatabase_OpensWithAllItsData(t *testing.T) {
	author := restoreDump(t, "testdata/release-0.1.0.sql").createUser("author")

	for path, expectedText := range map[string]string{
		"/me":                            `"role":"editor"`,
		"/sync":                          `"maxDose":5`,
		"/bookmarks":                     "hyphema",
		"/runs":                          `"rawScore":67`,
		"/media":                         "The optic disc.",
		"/share":                         "Title of hyphema",
		"/forums":                        `"threadCount":1`,
		"/follows":                       "When to refer a pterygium",
		"/post-changes?since=0":          `"height":32`,
		"/blocks":                        `"displayName":"blocked"`,
		"/me/directory-entry":            "Leeds",
		"/feeds/sample/items":            "Sample headline",
		"/contributions":                 "Suggested",
		"/editor/feedback":               "vertex calculator",
		"/editor/reports":                "spam",
		"/editor/items/hyphema/versions": `"reviewedBy":"Reviewer"`,
		"/editor/audit-log":              "reviewItem",
	} {
		assert.Contains(t, author.get(path).Body.String(), expectedText, path)
	}
}
