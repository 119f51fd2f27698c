package content

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/storetest"
)

var unconstrainedDefinition = model.CalculatorDef{RuleTableSchema: map[string]any{}}

func TestParseRuleTable_ReadsAFileAsEditorsSaveIt(t *testing.T) {
	for name, text := range map[string]string{
		"byte order mark and CRLF":    "\ufeff{\r\n\t\"maxDose\": 6\r\n}\r\n",
		"comments and trailing comma": "{/* mg/kg */ \"maxDose\": 6,} // 2027",
		"phone keyboard":              "{“maxDose”:\u00a06}",
		"code fence":                  "```json\n{\"maxDose\": 6}\n```\n",
		"whole definition":            `{"id": "dose", "ruleTable": {"maxDose": 6}}`,
	} {
		table, err := ParseRuleTable(text, storetest.NewCalculatorDef("dose"))

		require.NoError(t, err, name)
		assert.Equal(t, map[string]any{"maxDose": 6.0}, table, name)
	}
}

func TestParseRuleTable_KeepsTypographicQuotesInsideAString(t *testing.T) {
	table, err := ParseRuleTable(`{"label": "“high”"}`, unconstrainedDefinition)

	require.NoError(t, err)
	assert.Equal(t, "“high”", table["label"])
}

func TestParseRuleTable_NamesTheCause(t *testing.T) {
	for text, expectedMessage := range map[string]string{
		"{\n\"maxDose\" 6}":            "line 2, column 11",
		"{“maxDose”:\n6 7}":            "line 2, column 3",
		`{"maxDose": 6, "maxDose": 7}`: `the field "maxDose" appears twice`,
		`{"maxDose": "6"}`:             "Check maxDose. Enter a number, without quotation marks.",
		`[6]`:                          "A rule table is a JSON object",
		`{}`:                           "Check maxDose. This is required.",
		`{"maxDose": 0}`:               "Check maxDose. Enter 1 or more.",
		`{"maxDose": 6, "maxdose": 7}`: "Check maxdose. This field is not known.",
		`{"maxDose": "\u0000"}`:        `contains \u0000`,
	} {
		_, err := ParseRuleTable(text, storetest.NewCalculatorDef("dose"))

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestParseRuleTable_AcceptsRowsInAscendingOrder(t *testing.T) {
	_, err := ParseRuleTable(`{"bands": [{"from": -1}, {"from": 0}, {"from": 0.5}]}`, unconstrainedDefinition)

	assert.NoError(t, err)
}

func TestParseRuleTable_RefusesARowThatDoesNotStartAfterThePrevious(t *testing.T) {
	for text, expectedMessage := range map[string]string{
		`{"bands": [{"from": 520}, {"from": 450}]}`:            "Check bands.1.from. Enter more than 520, where the previous row starts.",
		`{"bands": [{"from": 520}, {"from": 520}]}`:            "Check bands.1.from. Enter more than 520,",
		`{"signs": [{"bands": [{"from": 0.5}, {"from": 0}]}]}`: "Check signs.0.bands.1.from. Enter more than 0.5,",
	} {
		_, err := ParseRuleTable(text, unconstrainedDefinition)

		assert.ErrorContains(t, err, expectedMessage)
	}
}
