package model

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeContactURL_ConvertsWhatPeopleType(t *testing.T) {
	for input, expected := range map[string]string{
		"www.example.com/book":      "https://www.example.com/book",
		"Https://example.com":       "https://example.com",
		"example.com/@clinic.eye":   "https://example.com/@clinic.eye",
		"Clinic@Example.com":        "mailto:clinic@example.com",
		"mailto:clinic@example.com": "mailto:clinic@example.com",
		"(202) 555-0100":            "tel:2025550100",
		"Tel: +44 (0)20 7946 0000":  "tel:+442079460000",
	} {
		actual, err := NormalizeContactURL(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeContactURL_RefusesOtherSchemesAndText(t *testing.T) {
	for _, input := range []string{
		"http://example.com", "javascript:alert(1)", "sms:2025550100", "canthus://item/hyphema", "tel:*21*1#", "call us",
		"https://", "https://example.com@example.org", "mailto:a@example.com?bcc=b", "mailto:example.com",
	} {
		_, err := NormalizeContactURL(input)

		assert.Error(t, err, input)
	}
}
