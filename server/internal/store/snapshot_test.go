package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func importSnapshot(t *testing.T, database *store.Store, snapshot model.Snapshot) store.SnapshotReport {
	t.Helper()
	report, err := database.ImportSnapshot(t.Context(), snapshot)
	require.NoError(t, err)
	return report
}

func putDocuments[T model.Document](t *testing.T, database *store.Store, source model.Source, documents ...T) {
	t.Helper()
	require.NoError(t, database.WriteReference(t.Context(), source, func(w *store.ReferenceWriter) error {
		_, err := store.PutDocuments(t.Context(), w, documents)
		return err
	}))
}

// listLiveDocuments returns the documents of T's collection that are not deleted.
func listLiveDocuments[T model.Document](t *testing.T, database *store.Store) []T {
	t.Helper()
	rows, err := store.ListLiveRows[T](t.Context(), database)
	require.NoError(t, err)
	var documents []T
	for _, row := range rows {
		documents = append(documents, row.Document)
	}
	return documents
}

func TestImportSnapshot_ChangesNothingOnASecondRun(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	snapshot := model.Snapshot{CalculatorDefs: []model.CalculatorDef{storetest.NewCalculatorDef("dose")}}

	assert.Equal(t, store.SnapshotReport{WrittenCount: 1}, importSnapshot(t, database, snapshot))
	assert.Equal(t, store.SnapshotReport{}, importSnapshot(t, database, snapshot))
}

func TestImportSnapshot_RestoresARowThatReturnsToTheSnapshot(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	snapshot := model.Snapshot{Codes: []model.Code{storetest.NewCode("H22")}}
	importSnapshot(t, database, snapshot)
	require.Equal(t, 1, importSnapshot(t, database, model.Snapshot{}).DeletedCount)

	importSnapshot(t, database, snapshot)

	assert.Equal(t, snapshot.Codes, listLiveDocuments[model.Code](t, database))
}

func TestImportSnapshot_KeepsAndListsTheRowsOfEditors(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	created, edited := storetest.NewContentItem("created"), storetest.NewContentItem("edited")
	snapshot := model.Snapshot{ContentItems: []model.ContentItem{edited}}
	edited.Title = "Edited title"
	putDocuments(t, database, model.SourceEditor, created, edited)

	report := importSnapshot(t, database, snapshot)

	assert.Equal(t, []string{"contentItems/edited"}, report.EditedRows)
	assert.Equal(t, []model.ContentItem{created, edited}, listLiveDocuments[model.ContentItem](t, database))
}

func TestImportSnapshot_ChangesOnlyTheAliasesOfAnOfficialCode(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	official, bundled := storetest.NewCode("H22"), storetest.NewCode("H22")
	official.Title = "Official title"
	putDocuments(t, database, model.SourceOfficial, official)
	bundled.Aliases = []string{"alias"}

	importSnapshot(t, database, model.Snapshot{Codes: []model.Code{bundled}})

	official.Aliases = bundled.Aliases
	assert.Equal(t, []model.Code{official}, listLiveDocuments[model.Code](t, database))
}

func TestImportSnapshot_AddsNoBillableCodeToAnOfficialSet(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	official, retired, chapter := storetest.NewCode("H22"), storetest.NewCode("H23"), storetest.NewCode("H00-H59")
	chapter.Billable = false
	putDocuments(t, database, model.SourceOfficial, official)

	importSnapshot(t, database, model.Snapshot{Codes: []model.Code{retired, chapter}})

	assert.Equal(t, []model.Code{chapter, official}, listLiveDocuments[model.Code](t, database))
}

func TestImportSnapshot_AddsNoMapToAnOfficialMapping(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	official := model.CodeMap{ID: "official"}
	putDocuments(t, database, model.SourceOfficial, official)

	importSnapshot(t, database, model.Snapshot{CodeMaps: []model.CodeMap{{ID: "bundled"}}})

	assert.Equal(t, []model.CodeMap{official}, listLiveDocuments[model.CodeMap](t, database))
}
