package model

import (
	"regexp"
	"strings"
)

var upperCasePattern = regexp.MustCompile(`[A-Z]`)

// fieldLabels names the fields whose key does not read as English words.
var fieldLabels = map[string]string{
	"":              "request",
	"body":          "text",
	"bodyMd":        "text",
	"contactUrl":    "contact",
	"durationSec":   "duration",
	"icd10Families": "ICD-10 codes",
	"id":            "identifier",
	"imageKey":      "image",
	"remoteKey":     "file",
	"reviewedAt":    "review date",
	"reviewedBy":    "reviewer",
	"thumbnailKey":  "thumbnail",
	"url":           "address",
}

// describeField converts a dotted path such as "displayName" to the words for its form field ("display name").
func describeField(path string) string {
	key, _, _ := strings.Cut(strings.TrimPrefix(strings.TrimPrefix(path, "draft."), "details."), ".")
	if label, hasLabel := fieldLabels[key]; hasLabel {
		return label
	}
	return strings.ToLower(upperCasePattern.ReplaceAllString(key, " $0"))
}
