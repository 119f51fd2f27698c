// Package feed fetches RSS and Atom feeds and stores their headlines.
package feed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"canthus/internal/config"
	"canthus/internal/model"
	"canthus/internal/store"
)

const (
	maxFeedBytes  = 15 << 20
	maxRetryDelay = 24 * time.Hour
)

// Refresher keeps the stored headlines current.
type Refresher struct {
	client   *http.Client
	interval time.Duration
	store    *store.Store
	now      func() time.Time
}

// NewRefresher returns a Refresher that connects only to the networks that settings allows.
func NewRefresher(settings config.Feeds, database *store.Store, now func() time.Time) *Refresher {
	return &Refresher{client: newHTTPClient(settings.AllowedNetworks), interval: settings.Interval, store: database, now: now}
}

// RefreshDueFeeds refreshes each active feed whose next fetch is due.
func (r *Refresher) RefreshDueFeeds(ctx context.Context) error {
	feeds, err := r.store.ListActiveFeeds(ctx)
	for _, feed := range feeds {
		if !feed.NextFetchAt.After(r.now()) {
			_, refreshErr := r.RefreshFeed(ctx, feed)
			err = errors.Join(err, refreshErr)
		}
	}
	return err
}

// RefreshFeed fetches feed and returns it with its new state. A failed fetch is recorded there and is not an error.
func (r *Refresher) RefreshFeed(ctx context.Context, feed model.Feed) (model.Feed, error) {
	feed.NextFetchAt = r.now().Add(r.interval)
	items, err := r.fetchItems(ctx, &feed)
	if err != nil {
		feed.FailureCount++
		feed.LastError = cleanText(err.Error())
	} else {
		feed.FailureCount, feed.LastError, feed.LastSuccessAt = 0, "", new(r.now())
	}
	return feed, r.store.SaveFetch(ctx, feed, items)
}

// fetchItems returns no items if feed is unchanged. It copies the response's validators and Retry-After to feed.
func (r *Refresher) fetchItems(ctx context.Context, feed *model.Feed) ([]model.FeedItem, error) {
	request, err := newConditionalRequest(ctx, *feed)
	if err != nil {
		return nil, err
	}
	response, err := r.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusNotModified {
		return nil, nil
	}
	if response.StatusCode != http.StatusOK {
		retryDelay := min(parseRetryAfter(response.Header.Get("Retry-After"), r.now()), maxRetryDelay)
		feed.NextFetchAt = r.now().Add(max(r.interval, retryDelay))
		return nil, fmt.Errorf("HTTP %s", response.Status)
	}

	document, err := io.ReadAll(io.LimitReader(response.Body, maxFeedBytes+1))
	if err != nil {
		return nil, err
	}
	if len(document) > maxFeedBytes {
		return nil, fmt.Errorf("feed is larger than %d MiB", maxFeedBytes>>20)
	}
	items, err := parseItems(document, feed.ID, response.Request.URL, r.now())
	if err != nil {
		return nil, err
	}
	feed.EntityTag = cleanText(response.Header.Get("ETag"))
	feed.LastModified = cleanText(response.Header.Get("Last-Modified"))
	return items, nil
}

func newConditionalRequest(ctx context.Context, feed model.Feed) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, feed.URL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", "Canthus feed reader")
	request.Header.Set("Accept", "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8")
	if feed.EntityTag != "" {
		request.Header.Set("If-None-Match", feed.EntityTag)
	}
	if feed.LastModified != "" {
		request.Header.Set("If-Modified-Since", feed.LastModified)
	}
	return request, nil
}

// parseRetryAfter returns 0 if header is neither a number of seconds nor a date.
func parseRetryAfter(header string, now time.Time) time.Duration {
	if seconds, err := strconv.ParseInt(header, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(header); err == nil {
		return retryAt.Sub(now)
	}
	return 0
}
