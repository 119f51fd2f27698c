// Package sharepage renders a share link as a web page for a patient.
package sharepage

import (
	"bytes"
	"embed"
	"html/template"

	"canthus/internal/model"
)

// Assets holds the files that the pages load from /assets.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

var (
	itemTemplate   = template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/item.html"))
	noticeTemplate = template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/notice.html"))
)

type itemPage struct {
	model.ContentItem
	Link     model.ShareLink
	Sections []section
}

type noticePage struct {
	Title       string
	Explanation string
	Icon        string
}

// RenderItem returns the page of item.
func RenderItem(item model.ContentItem, link model.ShareLink) ([]byte, error) {
	sections, err := renderSections(item.BodyMd)
	if err != nil {
		return nil, err
	}
	return renderTemplate(itemTemplate, itemPage{ContentItem: item, Link: link, Sections: sections})
}

// RenderExpired returns the page of a link that has expired.
func RenderExpired() ([]byte, error) {
	return renderTemplate(noticeTemplate, noticePage{
		Title:       model.ErrShareLinkExpired.Message,
		Explanation: "Links work for 14 days. Ask your eye care team to send you a new one.",
		Icon:        "clock",
	})
}

// RenderNotFound returns the page of a link that is unknown or revoked.
func RenderNotFound() ([]byte, error) {
	return renderTemplate(noticeTemplate, noticePage{
		Title:       "This link is not available.",
		Explanation: "It may have been turned off, or part of it may be missing. Ask your eye care team to send you a new one.",
		Icon:        "alert",
	})
}

// RenderUnavailable returns the page of a link that cannot be looked up at the moment.
func RenderUnavailable() ([]byte, error) {
	return renderTemplate(noticeTemplate, noticePage{
		Title:       "We cannot show this page right now.",
		Explanation: "The problem is on our side. Please open the link again in a few minutes.",
		Icon:        "clock",
	})
}

func renderTemplate(pageTemplate *template.Template, data any) ([]byte, error) {
	var html bytes.Buffer
	err := pageTemplate.Execute(&html, data)
	return html.Bytes(), err
}
