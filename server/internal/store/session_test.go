package store_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/storetest"
)

func TestRunExclusively_SkipsAnActionWhileAnotherHoldsTheLock(t *testing.T) {
	database, _ := storetest.OpenStore(t)
	var ranActions []string

	err := database.RunExclusively(t.Context(), "job", func(ctx context.Context) error {
		ranActions = append(ranActions, "first")
		return database.RunExclusively(ctx, "job", func(context.Context) error {
			ranActions = append(ranActions, "second")
			return nil
		})
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"first"}, ranActions)
}
