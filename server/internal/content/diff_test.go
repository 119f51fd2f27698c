package content

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListChanges_GivesThePathOfEachChangedAddedAndRemovedValue(t *testing.T) {
	var before, after any
	require.NoError(t, json.Unmarshal([]byte(`{"bands": [{"min": 1, "max": 2}], "note": null}`), &before))
	require.NoError(t, json.Unmarshal([]byte(`{"bands": [{"min": 1, "max": 3}, {"label": ">3"}]}`), &after))

	assert.Equal(t, []Change{
		{Field: "bands.0.max", Before: new("2"), After: new("3")},
		{Field: "bands.1", After: new(`{"label":">3"}`)},
		{Field: "note", Before: new("null")},
	}, ListChanges(before, after))
}
