package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/icd"
	"canthus/internal/model"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

// openStoreWithChapter returns a store that holds snapshot and the chapter H00-H59.
func openStoreWithChapter(t *testing.T, snapshot model.Snapshot) (*store.Store, model.Code) {
	t.Helper()
	database, _ := storetest.OpenStore(t)
	chapter := storetest.NewCode("H00-H59")
	chapter.Billable = false
	snapshot.Codes = append(snapshot.Codes, chapter)
	importSnapshot(t, database, snapshot)
	return database, chapter
}

func newOfficialCodeSet() icd.CodeSet {
	return icd.CodeSet{
		Codes:    []model.Code{storetest.NewCode("H22")},
		CodeMaps: []model.CodeMap{{ID: "364.11:0:0:H22", Icd9: "364.11", Icd10: "H22", Flag: "approximate"}},
	}
}

func TestImportOfficialCodes_KeepsChaptersAndAliases(t *testing.T) {
	bundledCode := storetest.NewCode("H22")
	bundledCode.Title, bundledCode.Aliases = "Previous title", []string{"Iritis"}
	database, chapter := openStoreWithChapter(t, model.Snapshot{Codes: []model.Code{bundledCode}})

	_, err := database.ImportOfficialCodes(t.Context(), newOfficialCodeSet())

	require.NoError(t, err)
	expectedCode := storetest.NewCode("H22")
	expectedCode.Aliases, expectedCode.ParentCode = []string{"Iritis"}, &chapter.Code
	assert.Equal(t, []model.Code{chapter, expectedCode}, listLiveDocuments[model.Code](t, database))
}

func TestImportOfficialCodes_DeletesRetiredCodesAndMappings(t *testing.T) {
	database, _ := openStoreWithChapter(t, model.Snapshot{
		Codes:    []model.Code{storetest.NewCode("H23")},
		CodeMaps: []model.CodeMap{{ID: "364.11:0:0:H23"}},
	})

	report, err := database.ImportOfficialCodes(t.Context(), newOfficialCodeSet())

	require.NoError(t, err)
	assert.Equal(t, store.ChangeCounts{WrittenCount: 1, DeletedCount: 1}, report.Codes)
	assert.Equal(t, newOfficialCodeSet().CodeMaps, listLiveDocuments[model.CodeMap](t, database))
}

func TestImportOfficialCodes_ChangesNothingOnASecondRun(t *testing.T) {
	database, _ := openStoreWithChapter(t, model.Snapshot{})
	_, err := database.ImportOfficialCodes(t.Context(), newOfficialCodeSet())
	require.NoError(t, err)

	report, err := database.ImportOfficialCodes(t.Context(), newOfficialCodeSet())

	require.NoError(t, err)
	assert.Equal(t, store.OfficialCodesReport{}, report)
}

func TestImportOfficialCodes_WritesNoCodeWhenAMappingFails(t *testing.T) {
	database, chapter := openStoreWithChapter(t, model.Snapshot{})
	codeSet := newOfficialCodeSet()
	// PostgreSQL refuses NUL in jsonb.
	codeSet.CodeMaps[0].Flag = "\x00"

	_, err := database.ImportOfficialCodes(t.Context(), codeSet)

	require.Error(t, err)
	assert.Equal(t, []model.Code{chapter}, listLiveDocuments[model.Code](t, database))
}

func TestImportOfficialCodes_RefusesADatabaseWithoutChapters(t *testing.T) {
	database, _ := storetest.OpenStore(t)

	_, err := database.ImportOfficialCodes(t.Context(), newOfficialCodeSet())

	assert.ErrorIs(t, err, icd.ErrNoChapters)
}
