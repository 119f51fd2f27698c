package feed

import (
	"bytes"
	"cmp"
	"fmt"
	"html"
	"net/url"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/microcosm-cc/bluemonday"
	"github.com/mmcdole/gofeed"

	"canthus/internal/model"
)

const (
	maxItemCount  = 500
	maxTextLength = 500
	maxLinkLength = 2000
)

var markupRemover = bluemonday.StrictPolicy()

// parseItems returns the distinct items of document that have a title and a web link, resolved against baseURL.
func parseItems(document []byte, feedID string, baseURL *url.URL, now time.Time) ([]model.FeedItem, error) {
	parsed, err := gofeed.NewParser().Parse(bytes.NewReader(document))
	if err != nil {
		return nil, fmt.Errorf("not a valid RSS or Atom feed: %w", err)
	}
	var items []model.FeedItem
	isSeen := map[string]bool{}
	for position, entry := range parsed.Items[:min(len(parsed.Items), maxItemCount)] {
		link := resolveLink(baseURL, entry)
		title := cleanText(html.UnescapeString(markupRemover.Sanitize(entry.Title)))
		// Hashing gives an identifier of any length a size that an index accepts.
		guid := uuid.NewSHA1(uuid.NameSpaceURL, []byte(cmp.Or(entry.GUID, link))).String()
		if link == "" || title == "" || isSeen[guid] {
			continue
		}
		isSeen[guid] = true
		items = append(items, model.FeedItem{
			FeedID:      feedID,
			GUID:        guid,
			Title:       title,
			Link:        link,
			Position:    position,
			PublishedAt: model.ClampTime(*cmp.Or(entry.PublishedParsed, entry.UpdatedParsed, &now), now),
			LastSeenAt:  now,
		})
	}
	return items, nil
}

// resolveLink returns "" unless entry has an http or https link. In RSS 2.0 the GUID can serve as one.
func resolveLink(baseURL *url.URL, entry *gofeed.Item) string {
	reference := strings.TrimSpace(entry.Link)
	if reference == "" && model.IsWebURL(entry.GUID) {
		reference = entry.GUID
	}
	link, err := baseURL.Parse(strings.ToValidUTF8(reference, ""))
	if err != nil || reference == "" || len(reference) > maxLinkLength || !model.IsWebURL(link.String()) {
		return ""
	}
	return link.String()
}

// cleanText makes text from another server one short line of valid UTF-8.
func cleanText(text string) string {
	characters := []rune(model.RemoveCharacters(model.CollapseWhitespace(text), unicode.Cc))
	return string(characters[:min(len(characters), maxTextLength)])
}
