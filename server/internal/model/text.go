package model

import (
	"net/url"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CollapseWhitespace returns text as one line, with one space between words.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// RemoveWhitespace returns text without spaces, including the zero-width characters that pasting can add.
func RemoveWhitespace(text string) string {
	return RemoveCharacters(text, unicode.White_Space, unicode.Cf)
}

// FoldText returns text in lower case without accents, for matching.
func FoldText(text string) string {
	return strings.ToLower(RemoveCharacters(norm.NFKD.String(text), unicode.Mn))
}

// RemoveCharacters returns text without the characters in categories.
func RemoveCharacters(text string, categories ...*unicode.RangeTable) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, categories...) {
			return -1
		}
		return character
	}, text)
}

// IsWebURL reports whether text is an absolute http or https URL.
func IsWebURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Hostname() != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
