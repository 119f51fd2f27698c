package icd_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/icd"
	"canthus/internal/model"
)

func newHeading(id, parentCode string) model.Code {
	system, code, _ := strings.Cut(id, ":")
	heading := model.Code{ID: id, System: system, Code: code}
	if parentCode != "" {
		heading.ParentCode = &parentCode
	}
	return heading
}

func newBillableCode(id string) model.Code {
	code := newHeading(id, "")
	code.Billable = true
	return code
}

var storedCodes = []model.Code{
	newHeading("icd10:C00-D49", ""),
	newHeading("icd10:C43-C44", "C00-D49"),
	newHeading("icd10:C4A", "C43-C44"),
	newHeading("icd10:V00-Y99", ""),
	newHeading("icd9:V01-V91", ""),
	newHeading("icd9:V72", "V01-V91"),
	newBillableCode("icd9:V72.9"),
}

func TestMergeCodes_AssignsParents(t *testing.T) {
	for id, expectedParent := range map[string]string{
		"icd10:H40.10X1": "H40.10",
		"icd10:C44":      "C43-C44",
		"icd10:C4A":      "C43-C44",
		"icd10:C50":      "C00-D49",
		"icd10:V72":      "V00-Y99",
		"icd9:V72.0":     "V72",
		"icd9:V73.0":     "V01-V91",
	} {
		t.Run(id, func(t *testing.T) {
			codes, _, err := icd.MergeCodes([]model.Code{newBillableCode(id), newHeading("icd10:H40.10", "")}, storedCodes)

			require.NoError(t, err)
			assert.Equal(t, &expectedParent, codes[0].ParentCode)
		})
	}
}

func TestMergeCodes_RetiresUnlistedCodesExceptRangesAndICD9Headings(t *testing.T) {
	_, retiredIDs, err := icd.MergeCodes([]model.Code{newBillableCode("icd9:V72.0")}, storedCodes)

	require.NoError(t, err)
	assert.Equal(t, []string{"icd10:C4A", "icd9:V72.9"}, retiredIDs)
}
