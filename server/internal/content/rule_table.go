package content

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/tailscale/hujson"

	"canthus/internal/model"
)

// punctuationRestorer undoes what phone keyboards and word processors do to JSON syntax.
var punctuationRestorer = strings.NewReplacer("“", `"`, "”", `"`, "\u00a0", " ")

// ParseRuleTable returns the table in text, which must satisfy the schema of definition.
// text is the table itself, or a whole definition as in content/calculators.
func ParseRuleTable(text string, definition model.CalculatorDef) (map[string]any, error) {
	text = strings.TrimPrefix(text, "\ufeff")
	value, err := parseLenientJSON(text)
	if err != nil {
		// The first attempt is on the unchanged text, because typographic quotes are valid inside a string.
		var retryErr error
		if value, retryErr = parseLenientJSON(punctuationRestorer.Replace(text)); retryErr != nil {
			return nil, newRuleTableError("This is not valid JSON: "+strings.TrimPrefix(err.Error(), "hujson: ")+".", nil)
		}
	}
	table, isObject := value.(map[string]any)
	if !isObject {
		return nil, newRuleTableError("A rule table is a JSON object, which starts with {.", nil)
	}
	if nestedTable, isDefinition := table["ruleTable"].(map[string]any); isDefinition {
		table = nestedTable
	}

	violations, err := findViolations(definition.RuleTableSchema, table)
	if len(violations) > 0 {
		return nil, newRuleTableError(fmt.Sprintf("Check %s. %s", cmp.Or(violations[0].Field, "the table"), violations[0].Message), violations)
	}
	return table, err
}

// parseLenientJSON also accepts comments and trailing commas.
func parseLenientJSON(text string) (any, error) {
	// The line break ends a comment on the last line.
	standardJSON, err := hujson.Standardize([]byte(text + "\n"))
	if err != nil {
		return nil, err
	}
	var value any
	if err := json.Unmarshal(standardJSON, &value); err != nil {
		return nil, err
	}
	// PostgreSQL cannot store NUL in jsonb.
	if strings.Contains(strings.ReplaceAll(string(standardJSON), `\\`, ""), `\u0000`) {
		return nil, errors.New(`a string contains \u0000`)
	}
	return value, nil
}

func newRuleTableError(message string, violations []model.FieldError) error {
	return &model.Error{Kind: model.KindInvalid, Code: "invalid_rule_table", Message: message, Details: violations}
}
