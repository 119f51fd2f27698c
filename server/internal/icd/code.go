// Package icd reads the official ICD-10-CM, ICD-9-CM and General Equivalence Mapping (GEM) files.
// docs/codes.md describes their formats.
package icd

import (
	"strings"

	"canthus/internal/model"
)

const (
	systemICD9  = "icd9"
	systemICD10 = "icd10"
)

// insertDot formats a code as the files spell it. The dot follows the category, which has four characters
// in an ICD-9 E code and three otherwise.
func insertDot(system, undottedCode string) string {
	categoryLength := 3
	if system == systemICD9 && strings.HasPrefix(undottedCode, "E") {
		categoryLength = 4
	}
	if len(undottedCode) <= categoryLength {
		return undottedCode
	}
	return undottedCode[:categoryLength] + "." + undottedCode[categoryLength:]
}

func formatCodeID(system, code string) string {
	return system + ":" + code
}

func newCode(system, undottedCode, title, release string, billable bool) model.Code {
	code := insertDot(system, undottedCode)
	return model.Code{
		ID:       formatCodeID(system, code),
		System:   system,
		Code:     code,
		Title:    title,
		Billable: billable,
		Aliases:  []string{},
		Release:  release,
	}
}

// isRange reports whether code is a chapter or a block.
func isRange(code model.Code) bool {
	return strings.Contains(code.Code, "-")
}
