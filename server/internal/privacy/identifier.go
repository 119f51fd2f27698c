// Package privacy finds evident patient identifiers in forum text. It cannot find an unlabeled name or number.
package privacy

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"canthus/internal/model"
)

const (
	numberLabel = `(?:number|num\b\.?|no\b\.?|id\b|#)`
	separator   = `[\s:=#.(-]*(?:(?:is|was|of)\b[\s:#]*)?`

	recordOwner = `(?:record|chart|hospital|patient|pt|mr|nhs|medicare|medicaid|insurance|policy|account)`

	month = `(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`
	day   = `\d{1,2}(?:st|nd|rd|th)?`
	date  = `(?:\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}|\d{1,2} \d{1,2} (?:19|20)\d\d|\d{6,8}` +
		`|` + day + `[\s/-]*(?:of )?` + month + `[\s,/-]*\d{2,4}|` + month + `\s*` + day + `,?\s+\d{2,4})\b`

	patient         = `(?i:patient|pt\.?)`
	nameLabel       = `(?i:` + patient + `(?:['’]?s)? (?:(?:first|last|full) |sur)?name)`
	capitalizedWord = `\p{Lu}['’]?\p{Lu}?\p{Ll}[\p{L}-]*`
	fullName        = capitalizedWord + `,? (?:\p{Lu}\.? )?` + capitalizedWord
)

// A detector's pattern may have one group, which holds a candidate name.
type detector struct {
	description string
	pattern     *regexp.Regexp
}

var detectors = []detector{
	{"a social security number", regexp.MustCompile(`(?i)\b(?:ssn|ss ?#|social security)\s*` + numberLabel + `?` + separator +
		`\d{3}[ .-]?\d{2}[ .-]?\d{4}\b`)},
	{"a social security number", regexp.MustCompile(`(?:^|[^\w/.-])\d{3}-\d{2}-\d{4}(?:$|[^\w/-])`)},
	{"a record number", regexp.MustCompile(`(?i)\bm\.?r\.?n\.?\s*` + numberLabel + `?` + separator + `[a-z]{0,3}-?\d[\d-]{2,}`)},
	{"a record number", regexp.MustCompile(`(?i)\b(?:` + recordOwner + `\s*` + numberLabel + `|medical record\s*:)` + separator +
		`[a-z]{0,3}-?\d\d(?:[ -]?\d){3,}`)},
	{"a date of birth", regexp.MustCompile(`(?i)\b(?:d[./]?o[./]?b|date of birth|birth ?(?:date|day)|born(?: on)?)` + separator + date)},
	{"a patient's name", regexp.MustCompile(`\b` + nameLabel + ` *[:=-] *(\p{L}{2,}(?:,? \p{Lu}\p{L}+)?)`)},
	{"a patient's name", regexp.MustCompile(`\b(?:` + nameLabel + `(?: is| was)?|` + patient + ` named) (` + capitalizedWord + `)`)},
	{"a patient's name", regexp.MustCompile(`(?m)(?:(?:^|[.,;]) *(?i:name)|\b` + patient + `) *: *(` + fullName + `)`)},
}

// nonNamePattern matches words that follow a name label in text that has no name.
var nonNamePattern = regexp.MustCompile(`(?i)\b(?:withheld|removed|redacted|omitted|hidden|cropped|anonym\w+|unknown|none|not|x+` +
	`|male|female|man|woman|boy|girl|child|infant|adult|elderly|young|healthy|diabetic|myope|type` +
	`|african|american|asian|caucasian|hispanic|right|left|both|bilateral|eye|eyes|syndrome|disease|dystrophy)\b`)

// CheckText returns an error that quotes the first identifier in text, the value of the request field named field.
func CheckText(field, text string) error {
	text = normalizeText(text)
	for _, detector := range detectors {
		for _, match := range detector.pattern.FindAllStringSubmatch(text, -1) {
			if len(match) > 1 && nonNamePattern.MatchString(match[1]) {
				continue
			}
			quotation := strings.TrimFunc(match[0], func(character rune) bool { return !unicode.In(character, unicode.L, unicode.N) })
			message := fmt.Sprintf("“%s” looks like %s. Remove it and post again.", quotation, detector.description)
			return &model.Error{
				Kind:    model.KindInvalid,
				Code:    "patient_identifier",
				Message: message,
				Details: []model.FieldError{{Field: field, Message: message}},
			}
		}
	}
	return nil
}

var (
	dashPattern  = regexp.MustCompile(`\p{Pd}`)
	blankPattern = regexp.MustCompile(`[ \t]+`)
)

// normalizeText removes the typographic variants that text pasted from a record system has.
func normalizeText(text string) string {
	text = model.RemoveCharacters(norm.NFKC.String(text), unicode.Cf)
	return blankPattern.ReplaceAllString(dashPattern.ReplaceAllString(text, "-"), " ")
}
