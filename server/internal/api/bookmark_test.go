package api

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"canthus/internal/openapi"
)

// newBookmarkChange returns a change to the bookmark of "hyphema" that the user made at hour o'clock on a past day.
func newBookmarkChange(action openapi.BookmarkChangeAction, hour int) openapi.BookmarkChange {
	changedAt := time.Date(2027, time.January, 1, hour, 0, 0, 0, time.UTC)
	return openapi.BookmarkChange{ID: uuid.New(), ItemID: "hyphema", Action: action, ChangedAt: changedAt}
}

func (c testClient) applyBookmarkChanges(changes ...openapi.BookmarkChange) openapi.BookmarkList {
	c.t.Helper()
	for _, change := range changes {
		c.post("/bookmarks/changes", change).requireSuccess()
	}
	return decodeBody[openapi.BookmarkList](c.get("/bookmarks"))
}

func TestChangeBookmark_KeepsTheFirstOfTwoAdditions(t *testing.T) {
	member := newTestServer(t).createUser("member")
	addition := newBookmarkChange("add", 1)

	list := member.applyBookmarkChanges(addition, newBookmarkChange("add", 2))

	assert.Equal(t, []openapi.Bookmark{{ItemID: "hyphema", CreatedAt: addition.ChangedAt}}, list.Items)
}

func TestChangeBookmark_IgnoresAnAdditionMadeBeforeTheRemoval(t *testing.T) {
	member := newTestServer(t).createUser("member")

	list := member.applyBookmarkChanges(newBookmarkChange("remove", 2), newBookmarkChange("add", 1))

	assert.Empty(t, list.Items)
	assert.Equal(t, []string{"hyphema"}, list.RemovedItemIds)
}

func TestChangeBookmark_AppliesAnAdditionMadeAfterTheRemoval(t *testing.T) {
	member := newTestServer(t).createUser("member")

	list := member.applyBookmarkChanges(newBookmarkChange("remove", 1), newBookmarkChange("add", 2))

	assert.Len(t, list.Items, 1)
}

func TestChangeBookmark_AppliesARemovalFromASlowClock(t *testing.T) {
	member := newTestServer(t).createUser("member")

	list := member.applyBookmarkChanges(newBookmarkChange("add", 2), newBookmarkChange("remove", 1))

	assert.Empty(t, list.Items)
}

func TestChangeBookmark_IgnoresARepeatedChange(t *testing.T) {
	member := newTestServer(t).createUser("member")
	removal := newBookmarkChange("remove", 1)

	list := member.applyBookmarkChanges(removal, newBookmarkChange("add", 2), removal)

	assert.Len(t, list.Items, 1)
}

func TestListBookmarks_OmitsOtherAccounts(t *testing.T) {
	server := newTestServer(t)
	server.createUser("other").applyBookmarkChanges(newBookmarkChange("add", 1))

	assert.Empty(t, decodeBody[openapi.BookmarkList](server.createUser("member").get("/bookmarks")).Items)
}
