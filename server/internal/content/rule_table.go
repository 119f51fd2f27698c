package content

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/tailscale/hujson"

	"canthus/internal/model"
)

// punctuationRestorer undoes what phone keyboards and word processors do to JSON syntax.
var punctuationRestorer = strings.NewReplacer("“", `"`, "”", `"`, "\u00a0", " ")

// codeFencePattern matches the Markdown fences around a table that was copied from a message or a document.
var codeFencePattern = regexp.MustCompile("^\\s*```\\w*|```\\s*$")

// ParseRuleTable returns the table in text, which must satisfy the schema of definition.
// text is the table itself, or a whole definition as in content/calculators.
func ParseRuleTable(text string, definition model.CalculatorDef) (map[string]any, error) {
	text = codeFencePattern.ReplaceAllString(strings.TrimPrefix(text, "\ufeff"), "")
	value, err := parseLenientJSON(text)
	if err != nil {
		// The first attempt is on the unchanged text, because typographic quotes are valid inside a string.
		if value, err = parseLenientJSON(punctuationRestorer.Replace(text)); err != nil {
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
	syntaxTree, err := hujson.Parse([]byte(text + "\n"))
	if err != nil {
		return nil, err
	}
	syntaxTree.Standardize()
	standardJSON := syntaxTree.Pack()
	var value any
	if err := json.Unmarshal(standardJSON, &value); err != nil {
		return nil, err
	}
	// PostgreSQL cannot store NUL in jsonb.
	if strings.Contains(strings.ReplaceAll(string(standardJSON), `\\`, ""), `\u0000`) {
		return nil, errors.New(`a string contains \u0000`)
	}
	// This comes after Unmarshal, which limits the nesting depth.
	return value, checkUniqueKeys(syntaxTree)
}

// checkUniqueKeys refuses an object that repeats a key, of which json.Unmarshal would silently keep the last value.
func checkUniqueKeys(root hujson.Value) error {
	for node := range root.All() {
		object, isObject := node.Value.(*hujson.Object)
		if !isObject {
			continue
		}
		isSeen := map[string]bool{}
		for _, member := range object.Members {
			key := member.Name.Value.(hujson.Literal).String()
			if isSeen[key] {
				return fmt.Errorf("the field %q appears twice", key)
			}
			isSeen[key] = true
		}
	}
	return nil
}

func newRuleTableError(message string, violations []model.FieldError) error {
	return &model.Error{Kind: model.KindInvalid, Code: "invalid_rule_table", Message: message, Details: violations}
}
