package sharepage

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
)

func renderPage(t *testing.T, item model.ContentItem) string {
	t.Helper()
	html, err := RenderItem(item, model.ShareLink{Token: "TOKEN"})
	require.NoError(t, err)
	return string(html)
}

func TestRenderItem_LinksToTheApp(t *testing.T) {
	assert.Contains(t, renderPage(t, model.ContentItem{}), `href="canthus://share/TOKEN"`)
}

func TestRenderItem_KeepsMarkupAsText(t *testing.T) {
	html := renderPage(t, model.ContentItem{Title: "<u>Title</u>", BodyMd: "<script>alert(1)</script>\n\nA <u>word</u>"})

	assert.Contains(t, html, "<h1>&lt;u&gt;Title&lt;/u&gt;</h1>")
	assert.Contains(t, html, "&lt;script&gt;alert(1)&lt;/script&gt;")
	assert.Contains(t, html, "A &lt;u&gt;word&lt;/u&gt;")
}

func TestRenderItem_KeepsOnlyHTTPSLinks(t *testing.T) {
	html := renderPage(t, model.ContentItem{
		BodyMd: "[script](javascript:alert(1)) [item](canthus://item/hyphema) [site](https://example.com)",
	})

	assert.Contains(t, html, `<p>script item <a href="https://example.com">site</a></p>`)
}

func TestRenderItem_ShowsOnlyContentImages(t *testing.T) {
	html := renderPage(t, model.ContentItem{BodyMd: "![A stye](stye.webp)\n\n![Remote](https://example.com/pixel.png)"})

	assert.Contains(t, html, `<img src="../images/stye.webp" alt=""><span class="caption">A stye</span>`)
	assert.NotContains(t, html, "example.com")
}

func TestRenderItem_DrawsACalloutUpToTheNextHeading(t *testing.T) {
	html := renderPage(t, model.ContentItem{BodyMd: "## Get help right away if…\n\nPain\n\n## Questions to ask"})

	assert.Contains(t, html, "<section class=\"callout urgent\"><h2>Get help right away if…</h2>\n<p>Pain</p>\n</section>")
}

func TestRenderItem_ShowsBothPicturesOfASymptomCard(t *testing.T) {
	details := map[string]any{"normalImageKey": "normal.webp", "affectedImageKey": "blur.webp"}

	html := renderPage(t, model.ContentItem{Kind: "symptomCard", Details: details})

	assert.Contains(t, html, "../images/normal.webp")
	assert.Contains(t, html, "../images/blur.webp")
}

func TestRenderItem_ShowsTheUrgencyOfASymptomCard(t *testing.T) {
	for urgency, expectedBadge := range map[string]string{"emergency": ">Emergency</p>", "urgent": ">Urgent</p>"} {
		html := renderPage(t, model.ContentItem{Kind: "symptomCard", Details: map[string]any{"urgency": urgency}})

		assert.Contains(t, html, expectedBadge)
	}
}

func TestRenderItem_DrawsTheGridOnlyForTheAmslerTest(t *testing.T) {
	countGridColumns := func(visionTest string) int {
		return strings.Count(renderPage(t, model.ContentItem{Details: map[string]any{"visionTest": visionTest}}), " 0v20")
	}

	assert.Equal(t, 21, countGridColumns("amsler"))
	assert.Zero(t, countGridColumns("color"))
}
