package api

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

// testFeed is a server with one active feed, which a loopback publisher serves.
type testFeed struct {
	*testServer
	editor       testClient
	request      openapi.FeedRequest
	status       openapi.FeedStatus
	requestCount atomic.Int32
}

// newTestFeed passes publish the number of each request, starting at 1.
func newTestFeed(t *testing.T, publish func(w http.ResponseWriter, r *http.Request, requestNumber int)) *testFeed {
	t.Helper()
	feed := &testFeed{testServer: newTestServer(t)}
	publisher := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		publish(w, r, int(feed.requestCount.Add(1)))
	}))
	t.Cleanup(publisher.Close)
	feed.editor = feed.createEditor()
	feed.request = openapi.FeedRequest{Title: "Sample journal", URL: publisher.URL, Category: "journal", Active: true}
	feed.status = decodeBody[openapi.FeedStatus](feed.editor.post("/editor/feeds", feed.request))
	return feed
}

// publishSamples writes a feed of itemCount undated items, with the highest number first.
func publishSamples(w http.ResponseWriter, _ *http.Request, itemCount int) {
	fmt.Fprint(w, `<rss version="2.0"><channel>`)
	for number := itemCount; number > 0; number-- {
		fmt.Fprintf(w, "<item><title>Sample %d</title><link>https://example.com/%[1]d</link></item>", number)
	}
	fmt.Fprint(w, "</channel></rss>")
}

func (f *testFeed) runScheduleAfter(delay time.Duration) {
	f.t.Helper()
	f.clock.Advance(delay)
	require.NoError(f.t, f.Feeds.RefreshDueFeeds(f.t.Context()))
}

func (f *testFeed) getStatus() openapi.FeedStatus {
	f.t.Helper()
	return decodeBody[openapi.FeedStatusList](f.editor.get("/editor/feeds")).Items[0]
}

func (f *testFeed) listHeadlines() []openapi.FeedItem {
	f.t.Helper()
	return decodeBody[openapi.FeedItemList](f.get("/feeds/" + f.status.ID + "/items")).Items
}

func TestFeed_DatesAnUndatedItemByItsFirstFetch(t *testing.T) {
	feed := newTestFeed(t, publishSamples)
	firstFetchTime := feed.Now()

	feed.runScheduleAfter(time.Hour)

	headlines := feed.listHeadlines()
	require.Len(t, headlines, 2)
	assert.Equal(t, "Sample 2", headlines[0].Title)
	assert.Equal(t, firstFetchTime, headlines[1].PublishedAt)
}

func TestFeed_IsStaleFromTheThirdFailureUntilASuccess(t *testing.T) {
	feed := newTestFeed(t, func(w http.ResponseWriter, r *http.Request, requestNumber int) {
		if requestNumber <= 3 {
			w.WriteHeader(http.StatusBadGateway)
		}
		publishSamples(w, r, 1)
	})
	assert.Equal(t, "HTTP 502 Bad Gateway", feed.status.LastError)

	for _, expectedIsStale := range []bool{false, true, false} {
		feed.runScheduleAfter(time.Hour)
		assert.Equal(t, expectedIsStale, decodeBody[openapi.FeedList](feed.get("/feeds")).Items[0].IsStale)
	}
}

func TestFeed_TakesNotModifiedAsASuccess(t *testing.T) {
	feed := newTestFeed(t, func(w http.ResponseWriter, r *http.Request, requestNumber int) {
		if r.Header.Get("If-None-Match") == `"1"` {
			w.WriteHeader(http.StatusNotModified)
			return
		}
		w.Header().Set("ETag", `"1"`)
		publishSamples(w, r, requestNumber)
	})

	feed.runScheduleAfter(time.Hour)

	assert.Len(t, feed.listHeadlines(), 1)
	assert.Equal(t, new(feed.Now()), feed.getStatus().LastSuccessAt)
}

func TestFeed_WaitsForRetryAfter(t *testing.T) {
	feed := newTestFeed(t, func(w http.ResponseWriter, _ *http.Request, _ int) {
		w.Header().Set("Retry-After", "7200")
		w.WriteHeader(http.StatusTooManyRequests)
	})

	feed.runScheduleAfter(time.Hour)
	assert.EqualValues(t, 1, feed.requestCount.Load())

	feed.runScheduleAfter(time.Hour)
	assert.EqualValues(t, 2, feed.requestCount.Load())
}

func TestFeed_FailsPastTheSizeLimit(t *testing.T) {
	feed := newTestFeed(t, func(w http.ResponseWriter, _ *http.Request, _ int) { fmt.Fprint(w, strings.Repeat(" ", 16<<20)) })

	assert.Equal(t, "feed is larger than 15 MiB", feed.status.LastError)
}

func TestFeed_IsNeitherListedNorFetchedOnceDeactivated(t *testing.T) {
	feed := newTestFeed(t, publishSamples)
	feed.request.Active = false

	feed.editor.put("/editor/feeds/"+feed.status.ID, feed.request).requireSuccess()
	feed.runScheduleAfter(time.Hour)

	assert.Empty(t, decodeBody[openapi.FeedList](feed.get("/feeds")).Items)
	assert.EqualValues(t, 1, feed.requestCount.Load())
}

func TestFetchFeed_FetchesBeforeTheFeedIsDue(t *testing.T) {
	feed := newTestFeed(t, publishSamples)

	feed.editor.post("/editor/feeds/"+feed.status.ID+"/fetch", nil).requireSuccess()

	assert.Len(t, feed.listHeadlines(), 2)
}

func TestCreateFeed_RefusesADuplicateAddress(t *testing.T) {
	feed := newTestFeed(t, publishSamples)

	feed.editor.post("/editor/feeds", feed.request).requireError(http.StatusConflict, "duplicate_feed")
}
