package sharepage

import (
	"bytes"
	"fmt"
	"html/template"
	"regexp"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/renderer"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"

	"canthus/internal/markdown"
	"canthus/internal/media"
)

// calloutByHeading maps a section heading, in lower case and without its ellipsis, to a CSS class.
var calloutByHeading = map[string]string{
	"do now":                 "urgent",
	"get help right away if": "urgent",
	"do not":                 "caution",
	"key points":             "key-points",
}

var converter = markdown.NewConverter(
	goldmark.WithRendererOptions(renderer.WithNodeRenderers(util.Prioritized(figureRenderer{}, 0))),
)

var sanitizer = newSanitizer()

// section is a level 2 heading with the blocks under it, or the blocks before the first such heading.
type section struct {
	Callout string
	HTML    template.HTML
}

func renderSections(bodyMd string) ([]section, error) {
	source := []byte(bodyMd)
	var sections []section
	for block := converter.Parser().Parse(text.NewReader(source)).FirstChild(); block != nil; block = block.NextSibling() {
		if heading, isHeading := block.(*ast.Heading); isHeading && heading.Level == 2 {
			title := strings.TrimRight(strings.ToLower(string(heading.Lines().Value(source))), "….: ")
			sections = append(sections, section{Callout: calloutByHeading[title]})
		} else if len(sections) == 0 {
			sections = append(sections, section{})
		}
		var html bytes.Buffer
		if err := converter.Renderer().Render(&html, source, block); err != nil {
			return nil, err
		}
		sections[len(sections)-1].HTML += template.HTML(sanitizer.SanitizeBytes(html.Bytes()))
	}
	return sections, nil
}

// newSanitizer returns a policy under which any link but an https one becomes its text.
func newSanitizer() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements("h2", "h3", "h4", "p", "br", "hr", "ul", "ol", "li", "blockquote", "strong", "em", "code", "pre",
		"table", "thead", "tbody", "tr", "th", "td")
	policy.AllowAttrs("href").Matching(regexp.MustCompile(`^https://`)).OnElements("a")
	policy.AllowAttrs("src", "alt").OnElements("img")
	policy.AllowAttrs("class").OnElements("span")
	policy.AllowAttrs("start").OnElements("ol")
	return policy
}

// figureRenderer draws a content image above its caption. An image from anywhere else is reduced to its caption.
type figureRenderer struct{}

func (figureRenderer) RegisterFuncs(registerer renderer.NodeRendererFuncRegisterer) {
	registerer.Register(ast.KindImage, renderFigure)
}

// renderFigure uses spans, because a Markdown image is inside a paragraph, which cannot contain a figure element.
func renderFigure(w util.BufWriter, _ []byte, node ast.Node, isEntering bool) (ast.WalkStatus, error) {
	mediaKey := node.(*ast.Image).Destination
	if !media.IsValidKey(string(mediaKey)) {
		return ast.WalkContinue, nil
	}
	html := "</span></span>"
	if isEntering {
		html = fmt.Sprintf(`<span class="figure"><img src="../images/%s" alt=""><span class="caption">`, mediaKey)
	}
	_, err := w.WriteString(html)
	return ast.WalkContinue, err
}
