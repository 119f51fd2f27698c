package content

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/tailscale/hujson"
)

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
