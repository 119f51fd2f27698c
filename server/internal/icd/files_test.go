package icd_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/icd"
)

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	filePath := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))
	return filePath
}

func writeArchive(t *testing.T, members fstest.MapFS) string {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	require.NoError(t, archive.AddFS(members))
	require.NoError(t, archive.Close())
	return writeFile(t, "download.zip", content.String())
}

func writeValidFiles(t *testing.T) icd.Files {
	t.Helper()
	return icd.Files{
		ICD10Path: writeFile(t, "icd10cm_order_2027.txt", icd10Text),
		ICD9Path:  writeFile(t, "icd9.txt", icd9Text),
		GEMPath:   writeFile(t, "gem.txt", gemText),
	}
}

func TestReadCodeSet_TakesTheReleaseFromTheFileName(t *testing.T) {
	codeSet, err := icd.ReadCodeSet(writeValidFiles(t))

	require.NoError(t, err)
	assert.Len(t, codeSet.Codes, 10)
	assert.Len(t, codeSet.CodeMaps, 8)
	assert.Equal(t, "FY2027", codeSet.Codes[0].Release)
}

func TestReadCodeSet_NeedsTheFiscalYearOfARenamedFile(t *testing.T) {
	files := writeValidFiles(t)
	files.ICD10Path = writeFile(t, "order.txt", icd10Text)

	_, err := icd.ReadCodeSet(files)

	assert.ErrorContains(t, err, "pass --fiscal-year")
}

func TestReadCodeSet_TakesTheReleaseFromTheFiscalYear(t *testing.T) {
	files := writeValidFiles(t)
	files.ICD10Path, files.FiscalYear = writeFile(t, "order.txt", icd10Text), 2028

	codeSet, err := icd.ReadCodeSet(files)

	require.NoError(t, err)
	assert.Equal(t, "FY2028", codeSet.Codes[0].Release)
}

func TestReadCodeSet_FindsTheOrderFileBesideItsAddendaInAnArchive(t *testing.T) {
	files := writeValidFiles(t)
	files.ICD10Path = writeArchive(t, fstest.MapFS{
		"Addenda/icd10cm-order-addenda-2028.txt": {Data: []byte("Add: 1 H22\r\n")},
		"Descriptions/icd10cm-order-2028.txt":    {Data: []byte(icd10Text)},
	})

	codeSet, err := icd.ReadCodeSet(files)

	require.NoError(t, err)
	assert.Equal(t, "FY2028", codeSet.Codes[0].Release)
}

func TestReadCodeSet_RefusesAnArchiveWithoutTheFile(t *testing.T) {
	files := writeValidFiles(t)
	files.GEMPath = writeArchive(t, fstest.MapFS{"2018_I10gem.txt": {}})

	_, err := icd.ReadCodeSet(files)

	assert.ErrorContains(t, err, "download.zip: the archive has no file")
}

func TestReadCodeSet_NamesTheFileAndLineOfAWrongFile(t *testing.T) {
	files := writeValidFiles(t)
	files.ICD10Path = files.GEMPath

	_, err := icd.ReadCodeSet(files)

	assert.ErrorContains(t, err, "gem.txt: line 1: ")
}

func TestReadCodeSet_RefusesACodeWithoutAMapping(t *testing.T) {
	files := writeValidFiles(t)
	files.GEMPath = writeFile(t, "gem.txt", strings.Replace(gemText, "0770  A740    10000\r\n", "", 1))

	_, err := icd.ReadCodeSet(files)

	assert.ErrorContains(t, err, "gem.txt has no line for 077.0")
}

func TestReadCodeSet_RefusesAMappingWithoutItsCode(t *testing.T) {
	files := writeValidFiles(t)
	files.ICD9Path = writeFile(t, "icd9.txt", strings.Replace(icd9Text, "0770  Leading zero\n", "", 1))

	_, err := icd.ReadCodeSet(files)

	assert.ErrorContains(t, err, "icd9.txt has no line for 077.0")
}
