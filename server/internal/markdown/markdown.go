// Package markdown parses the body of a content item in the dialect that docs/content.md describes.
package markdown

import (
	"slices"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

// NewConverter returns CommonMark with tables. It has no HTML parsers, so markup in a body stays text.
func NewConverter(options ...goldmark.Option) goldmark.Markdown {
	isHTMLParser := func(candidate util.PrioritizedValue) bool {
		return candidate.Value == parser.NewHTMLBlockParser() || candidate.Value == parser.NewRawHTMLParser()
	}
	textParser := parser.NewParser(
		parser.WithBlockParsers(slices.DeleteFunc(parser.DefaultBlockParsers(), isHTMLParser)...),
		parser.WithInlineParsers(slices.DeleteFunc(parser.DefaultInlineParsers(), isHTMLParser)...),
		parser.WithParagraphTransformers(parser.DefaultParagraphTransformers()...),
	)
	return goldmark.New(append(options, goldmark.WithParser(textParser), goldmark.WithExtensions(extension.Table))...)
}

// References holds the destinations of a body's links and images, in document order.
type References struct {
	Links     []string
	ImageKeys []string
}

// FindReferences returns the links and images of bodyMd.
func FindReferences(bodyMd string) References {
	var references References
	document := NewConverter().Parser().Parse(text.NewReader([]byte(bodyMd)))
	// The visitor returns no error, so neither does Walk.
	_ = ast.Walk(document, func(node ast.Node, isEntering bool) (ast.WalkStatus, error) {
		if link, isLink := node.(*ast.Link); isLink && isEntering {
			references.Links = append(references.Links, string(link.Destination))
		}
		if image, isImage := node.(*ast.Image); isImage && isEntering {
			references.ImageKeys = append(references.ImageKeys, string(image.Destination))
		}
		return ast.WalkContinue, nil
	})
	return references
}
