package storetest

import (
	"time"

	"canthus/internal/model"
)

// NewContentItem returns a valid dictionary term at version 1.
func NewContentItem(id string) model.ContentItem {
	return model.ContentItem{
		ID:           id,
		Kind:         "term",
		Title:        "Title of " + id,
		Summary:      "Summary of " + id,
		Aliases:      []string{},
		Tags:         []string{},
		BodyMd:       "Body of " + id,
		MediaKeys:    []string{},
		Details:      map[string]any{},
		ReviewStatus: "unreviewed",
		Version:      1,
		UpdatedAt:    time.Date(2027, time.January, 9, 0, 0, 0, 0, time.UTC),
	}
}

// NewCode returns a billable ICD-10 code.
func NewCode(code string) model.Code {
	return model.Code{
		ID:       "icd10:" + code,
		System:   "icd10",
		Code:     code,
		Title:    "Title of " + code,
		Billable: true,
		Aliases:  []string{},
		Release:  "FY2027",
	}
}

// NewCalculatorDef returns a definition at version 1 whose rule table is {"maxDose": 5}.
func NewCalculatorDef(id string) model.CalculatorDef {
	return model.CalculatorDef{
		ID:           id,
		Name:         "Name of " + id,
		Summary:      "Summary of " + id,
		Aliases:      []string{},
		Version:      1,
		SourceNote:   "Source of " + id,
		Details:      map[string]any{},
		InputsSchema: []map[string]any{{"key": "weight", "type": "number"}},
		RuleTable:    map[string]any{"maxDose": 5.0},
		RuleTableSchema: map[string]any{
			"type":                 "object",
			"required":             []any{"maxDose"},
			"additionalProperties": false,
			"properties":           map[string]any{"maxDose": map[string]any{"type": "number", "minimum": 1.0}},
		},
	}
}
