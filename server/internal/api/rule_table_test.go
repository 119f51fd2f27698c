package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

const ruleTablePath = "/editor/calculators/dose/rule-table"

// newCalculatorEditor returns an editor on a server whose calculator "dose" has the table {"maxDose": 5}.
func newCalculatorEditor(t *testing.T) testClient {
	t.Helper()
	server := newTestServer(t)
	server.importSnapshot(model.Snapshot{CalculatorDefs: []model.CalculatorDef{storetest.NewCalculatorDef("dose")}})
	return server.createEditor()
}

func (c testClient) publishRuleTable(text string) testResponse {
	return c.put(ruleTablePath, object{"baseVersion": 1, "text": text})
}

func TestCheckRuleTable_ListsTheChangesWithoutPublishing(t *testing.T) {
	editor := newCalculatorEditor(t)

	check := decodeBody[openapi.RuleTableCheck](editor.post(ruleTablePath+"/check", object{"text": `{"maxDose": 6.5}`}))

	assert.Equal(t, []openapi.RuleTableChange{{Field: "maxDose", Before: new("5"), After: new("6.5")}}, check.Changes)
	assert.Equal(t, 1, editor.getSyncPage("").CalculatorDefs[0].Version)
}

func TestPublishRuleTable_SyncsTheNextVersion(t *testing.T) {
	editor := newCalculatorEditor(t)

	editor.publishRuleTable(`{"maxDose": 6.5}`).requireSuccess()

	definition := editor.getSyncPage("").CalculatorDefs[0]
	assert.Equal(t, 2, definition.Version)
	assert.Equal(t, object{"maxDose": 6.5}, definition.RuleTable)
}

func TestPublishRuleTable_NeverSyncsAMalformedTable(t *testing.T) {
	editor := newCalculatorEditor(t)
	cursor := editor.getSyncPage("").Cursor

	body := editor.publishRuleTable(`{"maxDose": "6.5"}`).requireError(http.StatusUnprocessableEntity, "invalid_rule_table")

	assert.Equal(t, "Check maxDose. Enter a number, without quotation marks.", body.Message)
	assert.Empty(t, editor.getSyncPage(cursor).CalculatorDefs)
}

func TestPublishRuleTable_RefusesAnOutdatedBaseVersion(t *testing.T) {
	editor := newCalculatorEditor(t)
	editor.publishRuleTable(`{"maxDose": 6}`).requireSuccess()

	editor.publishRuleTable(`{"maxDose": 7}`).requireError(http.StatusConflict, "version_conflict")
}

func TestPublishRuleTable_RefusesAnUnchangedTable(t *testing.T) {
	newCalculatorEditor(t).publishRuleTable(`{"maxDose": 5.0}`).requireError(http.StatusUnprocessableEntity, "no_changes")
}
