package content

import (
	"encoding/json"
	"maps"
	"reflect"
	"slices"
	"strconv"
	"strings"
)

// Change is one difference between two JSON values. Before and After are JSON text, or nil where Field is absent.
type Change struct {
	Field  string
	Before *string
	After  *string
}

// absent stands for a key or index that a value does not have, which differs from JSON null.
type absent struct{}

// ListChanges returns the differences between the decoded JSON values before and after, which are found at path.
func ListChanges(before, after any, path ...string) []Change {
	if reflect.DeepEqual(before, after) {
		return nil
	}
	keys := listMemberKeys(before, after)
	if keys == nil {
		return []Change{{Field: strings.Join(path, "."), Before: formatValue(before), After: formatValue(after)}}
	}
	var changes []Change
	for index, key := range keys {
		memberPath := append(slices.Clone(path), key)
		changes = append(changes, ListChanges(getMember(before, key, index), getMember(after, key, index), memberPath...)...)
	}
	return changes
}

// listMemberKeys returns the keys of two objects or the indexes of two arrays, and nil for any other pair.
func listMemberKeys(before, after any) []string {
	if reflect.TypeOf(before) != reflect.TypeOf(after) {
		return nil
	}
	var keys []string
	switch container := before.(type) {
	case map[string]any:
		union := maps.Clone(container)
		maps.Copy(union, after.(map[string]any))
		keys = slices.Sorted(maps.Keys(union))
	case []any:
		for index := range max(len(container), len(after.([]any))) {
			keys = append(keys, strconv.Itoa(index))
		}
	}
	return keys
}

// getMember returns the value at key of an object, or at index of an array.
func getMember(container any, key string, index int) any {
	object, _ := container.(map[string]any)
	if member, isPresent := object[key]; isPresent {
		return member
	}
	if array, _ := container.([]any); index < len(array) {
		return array[index]
	}
	return absent{}
}

func formatValue(value any) *string {
	if _, isAbsent := value.(absent); isAbsent {
		return nil
	}
	var text strings.Builder
	encoder := json.NewEncoder(&text)
	encoder.SetEscapeHTML(false)
	// A value that was decoded from JSON can always be encoded.
	_ = encoder.Encode(value)
	return new(strings.TrimSpace(text.String()))
}
