// Package markdown parses the body of a content item in the dialect that docs/content.md describes.
package markdown

import (
	"slices"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/parser"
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
