package content

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"canthus/internal/model"
)

// punctuationReplacer undoes what phone keyboards and word processors do to JSON syntax.
var punctuationReplacer = strings.NewReplacer("“", `"`, "”", `"`, "\u00a0", " ")

// codeFencePattern matches the Markdown fences around a table that was copied from a message or a document.
var codeFencePattern = regexp.MustCompile("^\\s*```\\w*|```\\s*$")

// ParseRuleTable returns the table in text, which must satisfy the schema of definition.
// text is the table itself, or a whole definition as in content/calculators.
func ParseRuleTable(text string, definition model.CalculatorDef) (map[string]any, error) {
	text = codeFencePattern.ReplaceAllString(strings.TrimPrefix(text, "\ufeff"), "")
	value, err := parseLenientJSON(text)
	if err != nil {
		// The first attempt is on the unchanged text, because typographic quotes are valid inside a string.
		if value, err = parseLenientJSON(punctuationReplacer.Replace(text)); err != nil {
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
	if len(violations) == 0 {
		violations = findUnorderedRows(table)
	}
	if len(violations) > 0 {
		return nil, newRuleTableError(fmt.Sprintf("Check %s. %s", cmp.Or(violations[0].Field, "the table"), violations[0].Message), violations)
	}
	return table, err
}

// findUnorderedRows returns each row under value, found at path, whose "from" is not above that of the previous row.
// The app would never select such a row, and JSON Schema cannot express an order.
func findUnorderedRows(value any, path ...string) []model.FieldError {
	var violations []model.FieldError
	switch container := value.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(container)) {
			violations = append(violations, findUnorderedRows(container[key], append(slices.Clone(path), key)...)...)
		}
	case []any:
		previousStart := math.Inf(-1)
		for index, element := range container {
			rowPath := append(slices.Clone(path), strconv.Itoa(index))
			row, _ := element.(map[string]any)
			if start, hasStart := row["from"].(float64); hasStart {
				if start <= previousStart {
					message := fmt.Sprintf("Enter more than %v, where the previous row starts.", previousStart)
					violations = append(violations, model.FieldError{Field: strings.Join(rowPath, ".") + ".from", Message: message})
				}
				previousStart = start
			}
			violations = append(violations, findUnorderedRows(element, rowPath...)...)
		}
	}
	return violations
}

func newRuleTableError(message string, violations []model.FieldError) error {
	return &model.Error{Kind: model.KindInvalid, Code: "invalid_rule_table", Message: message, Details: violations}
}
