package store_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/model"
	"canthus/internal/store"
	"canthus/internal/storetest"
)

func TestForumPages_TakeOneQueryEachHoweverManyRowsTheyHave(t *testing.T) {
	const authorCount = 10
	database, _ := storetest.OpenStore(t)
	ctx := t.Context()
	require.NoError(t, database.ImportForums(ctx, []model.Forum{{ID: "cornea"}}))
	var openingPosts []model.PostDraft
	for index := range authorCount {
		author, err := database.FindOrCreateUser(ctx, fmt.Sprintf("%d@example.com", index), model.Profile{})
		require.NoError(t, err)
		openingPosts = append(openingPosts, model.PostDraft{ID: uuid.New(), AuthorID: author.ID, Title: new("Title")})
		require.NoError(t, database.CreateThread(ctx, "cornea", openingPosts[index]))
		require.NoError(t, database.CreateReply(ctx, openingPosts[0].ID, model.PostDraft{ID: uuid.New(), AuthorID: author.ID}))
	}
	viewerID := &openingPosts[0].AuthorID

	queryCount := database.CountQueries(func(counted *store.Store) {
		threads, err := counted.ListThreads(ctx, viewerID, "cornea", "")
		require.NoError(t, err)
		require.Len(t, threads.Items, authorCount)
		posts, err := counted.ListPosts(ctx, viewerID, openingPosts[0].ID, "")
		require.NoError(t, err)
		require.Len(t, posts.Items, authorCount+1)
	})

	assert.Equal(t, 2, queryCount)
}
