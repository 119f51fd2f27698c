package feed

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
)

var (
	feedURL   = &url.URL{Scheme: "https", Host: "example.com", Path: "/feed"}
	fetchTime = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
)

func parseDocument(t *testing.T, document string) []model.FeedItem {
	t.Helper()
	items, err := parseItems([]byte(document), "sample", feedURL, fetchTime)
	require.NoError(t, err)
	return items
}

func wrapInRSS(items string) string {
	return `<rss version="2.0"><channel>` + items + `</channel></rss>`
}

func TestParseItems_ReadsEachFormat(t *testing.T) {
	for format, document := range map[string]string{
		"RSS 1.0": `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
			xmlns:dc="http://purl.org/dc/elements/1.1/"><item rdf:about="https://example.com/1"><title>Sample</title>
			<link>https://example.com/1</link><dc:date>2027-01-05</dc:date></item></rdf:RDF>`,
		"RSS 2.0": wrapInRSS(`<item><title>Sample</title><guid>https://example.com/1</guid>
			<pubDate>Tue, 05 Jan 2027 00:00:00 GMT</pubDate></item>`),
		"Atom": `<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>urn:1</id><title>Sample</title>
			<link href="/1"/><updated>2027-01-05T00:00:00Z</updated></entry></feed>`,
	} {
		t.Run(format, func(t *testing.T) {
			items := parseDocument(t, document)

			require.Len(t, items, 1)
			assert.Equal(t, "Sample", items[0].Title)
			assert.Equal(t, "https://example.com/1", items[0].Link)
			assert.Equal(t, "2027-01-05", items[0].PublishedAt.Format(time.DateOnly))
		})
	}
}

func TestParseItems_ReducesATitleToText(t *testing.T) {
	for title, expected := range map[string]string{
		"<![CDATA[<em>RPE65</em> &amp;\n vision]]>": "RPE65 & vision",
		"&lt;i&gt;Demodex&lt;/i&gt; counts":         "Demodex counts",
		"IOP &lt;21 mmHg and age &gt;40":            "IOP <21 mmHg and age >40",
	} {
		assert.Equal(t, expected, parseDocument(t, wrapInRSS("<item><title>"+title+"</title><link>/1</link></item>"))[0].Title)
	}
}

func TestParseItems_ReadsTheDeclaredEncoding(t *testing.T) {
	document := `<?xml version="1.0" encoding="ISO-8859-1"?>` + wrapInRSS("<item><title>Sj\xf6gren</title><link>/1</link></item>")

	assert.Equal(t, "Sjögren", parseDocument(t, document)[0].Title)
}

func TestParseItems_DropsDuplicatesAndItemsWithoutAWebLink(t *testing.T) {
	items := parseDocument(t, wrapInRSS(`
		<item><title>Kept</title><link>/1</link></item>
		<item><title>Duplicate</title><link>/1</link></item>
		<item><title>Script</title><link>javascript:alert(1)</link></item>
		<item><title>No link</title></item>`))

	require.Len(t, items, 1)
	assert.Equal(t, "Kept", items[0].Title)
}

func TestParseItems_LimitsAFutureDateToTheFetchTime(t *testing.T) {
	document := wrapInRSS("<item><title>Sample</title><link>/1</link><pubDate>01 Jul 2027 00:00:00 GMT</pubDate></item>")

	assert.Equal(t, fetchTime, parseDocument(t, document)[0].PublishedAt)
}

func TestParseItems_RefusesAWebPage(t *testing.T) {
	_, err := parseItems([]byte("<html><body>Sign in</body></html>"), "sample", feedURL, fetchTime)

	assert.ErrorContains(t, err, "not a valid RSS or Atom feed")
}
