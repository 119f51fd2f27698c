package api

import (
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func (s *testServer) importSnapshot(snapshot model.Snapshot) store.SnapshotReport {
	s.t.Helper()
	report, err := s.Store.ImportSnapshot(s.t.Context(), snapshot)
	require.NoError(s.t, err)
	return report
}

func (s *testServer) importItems(items ...model.ContentItem) store.SnapshotReport {
	s.t.Helper()
	return s.importSnapshot(model.Snapshot{ContentItems: items})
}

func (c testClient) getSyncPage(cursor string) openapi.SyncPage {
	c.t.Helper()
	return decodeBody[openapi.SyncPage](c.get("/sync?since=" + cursor))
}

func TestGetSyncPage_ReturnsTheSnapshotUnchanged(t *testing.T) {
	server := newTestServer(t)
	snapshot := model.Snapshot{
		ContentItems:   []model.ContentItem{storetest.NewContentItem("hyphema")},
		DdxRules:       []model.DdxRule{{ID: "rule", ConditionID: "hyphema", Findings: []string{"pain"}, Weight: 0.35}},
		Codes:          []model.Code{storetest.NewCode("H22")},
		CodeMaps:       []model.CodeMap{{ID: "365.70:0:0:", Icd9: "365.70", Flag: "noMap"}},
		CalculatorDefs: []model.CalculatorDef{storetest.NewCalculatorDef("dose")},
	}
	server.importSnapshot(snapshot)

	assert.Equal(t, snapshot, decodeBody[model.Snapshot](server.get("/sync")))
}

func TestGetSyncPage_ReturnsOnlyChangesAndDeletionsAfterTheCursor(t *testing.T) {
	server := newTestServer(t)
	unchanged, changed := storetest.NewContentItem("unchanged"), storetest.NewContentItem("changed")
	server.importItems(unchanged, changed, storetest.NewContentItem("deleted"))
	cursor := server.getSyncPage("").Cursor
	changed.Title = "New title"
	server.importItems(unchanged, changed)

	page := server.getSyncPage(cursor)

	require.Len(t, page.ContentItems, 1)
	assert.Equal(t, "New title", page.ContentItems[0].Title)
	assert.Equal(t, []openapi.Deletion{{Collection: "contentItems", ID: "deleted"}}, page.Deletions)
}

func TestGetSyncPage_IsSmallWithoutChanges(t *testing.T) {
	server := newTestServer(t)
	server.importItems(storetest.NewContentItem("hyphema"))
	cursor := server.getSyncPage("").Cursor

	response := server.get("/sync?since=" + cursor)

	assert.Less(t, response.Body.Len(), 200)
	assert.Equal(t, cursor, decodeBody[openapi.SyncPage](response).Cursor)
}

func TestGetSyncPage_LimitsTheRowsOfAPage(t *testing.T) {
	server := newTestServer(t)
	var snapshot model.Snapshot
	for index := range 2001 {
		snapshot.Codes = append(snapshot.Codes, storetest.NewCode(fmt.Sprint(index)))
	}
	server.importSnapshot(snapshot)

	firstPage := server.getSyncPage("")
	secondPage := server.getSyncPage(firstPage.Cursor)

	assert.Len(t, firstPage.Codes, 2000)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Codes, 1)
	assert.False(t, secondPage.HasMore)
}

func TestGetSyncPage_LimitsTheBytesOfAPage(t *testing.T) {
	server := newTestServer(t)
	largeItem := storetest.NewContentItem("large")
	largeItem.BodyMd = strings.Repeat("a", 1<<20)
	server.importItems(largeItem, storetest.NewContentItem("small"))

	page := server.getSyncPage("")

	assert.Len(t, page.ContentItems, 1)
	assert.True(t, page.HasMore)
}

func TestGetSyncPage_CompressesOnRequest(t *testing.T) {
	server := newTestServer(t)
	request := server.newRequest(http.MethodGet, "/sync", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	server.handler.ServeHTTP(recorder, request)

	reader, err := gzip.NewReader(recorder.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, server.get("/sync").Body.String(), string(body))
}

func TestGetSyncPage_RefusesAMalformedCursor(t *testing.T) {
	server := newTestServer(t)
	server.importItems(storetest.NewContentItem("hyphema"))

	for _, cursor := range []string{"text", "1", ".", "99.0", "-1.0"} {
		server.get("/sync?since="+cursor).requireError(http.StatusGone, "unknown_cursor")
	}
}

func TestGetSyncPage_RefusesACursorWhoseRevisionWasReusedAfterARestore(t *testing.T) {
	original := newTestServer(t)
	original.importItems(storetest.NewContentItem("lost"))
	cursor := original.getSyncPage("").Cursor
	restored := newTestServer(t)
	restored.importItems(storetest.NewContentItem("first"), storetest.NewContentItem("second"))

	restored.get("/sync?since="+cursor).requireError(http.StatusGone, "unknown_cursor")
}

func TestGetSyncPage_SkipsNoRowDuringConcurrentWrites(t *testing.T) {
	const writerCount, writesPerWriter = 5, 10
	server := newTestServer(t)
	var writers sync.WaitGroup
	defer writers.Wait()
	var finishedCount atomic.Int32
	for writerIndex := range writerCount {
		writers.Go(func() {
			defer finishedCount.Add(1)
			for writeIndex := range writesPerWriter {
				codes := []model.Code{storetest.NewCode(fmt.Sprintf("%d.%d", writerIndex, writeIndex))}
				assert.NoError(t, server.Store.WriteReference(t.Context(), model.SourceOfficial, func(w *store.ReferenceWriter) error {
					_, err := store.PutDocuments(t.Context(), w, codes)
					return err
				}))
			}
		})
	}

	receivedCount, cursor := 0, ""
	for isLastPage := false; !isLastPage; {
		isLastPage = finishedCount.Load() == writerCount
		page := server.getSyncPage(cursor)
		receivedCount += len(page.Codes)
		cursor = page.Cursor
	}

	assert.Equal(t, writerCount*writesPerWriter, receivedCount)
}
