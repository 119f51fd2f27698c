package privacy

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCheckText_NamesTheKindOfIdentifier(t *testing.T) {
	for expectedDescription, texts := range map[string][]string{
		"a record number": {
			"MRN: 4471902", "mrn#A-00123", "MRN4471902", "her MRN is 447-19-02", "Medical record number 4471902",
			"medical record: 4471902", "Chart # 88213", "Hospital no. RX123456", "NHS number 999 000 1234",
			"Patient ID:\t5512345", "ＭＲＮ：４４７１９０２", "MR# 4471902",
		},
		"a date of birth": {
			"DOB 03/04/1951", "d.o.b. 3.4.51", "DOB:1951-04-03", "Date of birth: March 4, 1951", "born on 4th of March 1951",
			"birthdate 04-Mar-1951", "(DOB\u00a003041951)", "date of birth is 3 4 1951",
		},
		"a patient's name": {
			"Patient name: Jane Doe", "pt name - doe", "The patient’s name is Jane.", "Name: Jane Doe\nVA 20/40",
			"Patient: Doe, Jane", "PATIENT NAME: JANE DOE", "a patient named José", "Pt: Jane Q. O'Doe",
		},
		"a social security number": {"000-12-3456", "SSN 000123456", "social security no. 000 12 3456", "It is 000–12–3456."},
	} {
		for _, text := range texts {
			assert.ErrorContains(t, CheckText("body", text), expectedDescription, text)
		}
	}
}

func TestCheckText_PassesClinicalText(t *testing.T) {
	for _, text := range []string{
		"VA 20/200, -2.25 -0.75 x 180, coded H40.1132",
		"See PMID 26035758, NCT01234567 and doi:10.1007/s00417-020-04567-1",
		"NDC 0065-0246-10, lot 123-45-6789-0",
		"Born at 26 weeks, born 27/40, born in 1950, born 26 3/7",
		"Surgery on 03/04/2026; IOP 24-18-16",
		"Patient #2 is 65. Patient no. 3 2019 visit. Chart 2 of the ETDRS set.",
		"The medical record from 2019 has no MRN or DOB.",
		"I removed the patient name and date of birth.",
		"Patient name: withheld. DOB: redacted. MRN: xxxx",
		"The patient's name is not on the scan.",
		"Patient: African American male, 54",
		"Patient: 67 F with Fuchs Dystrophy",
		"Brand name: Pred Forte",
		"My patient called Monday about Thygeson keratitis.",
	} {
		assert.NoError(t, CheckText("body", text), text)
	}
}
