package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

func newPostRequest() openapi.PostRequest {
	return openapi.PostRequest{ID: uuid.New(), Body: "Topography would settle it."}
}

func getPostPath(id uuid.UUID) string {
	return "/posts/" + id.String()
}

func (f *testForum) sendReply(author testClient, request openapi.PostRequest) testResponse {
	return author.post(f.threadPath+"/posts", request)
}

func (f *testForum) createReply(author testClient) openapi.Post {
	f.t.Helper()
	return decodeBody[openapi.Post](f.sendReply(author, newPostRequest()))
}

func (f *testForum) listPosts(viewer testClient) []openapi.Post {
	f.t.Helper()
	return decodeBody[openapi.PostPage](viewer.get(f.threadPath + "/posts")).Items
}

func (c testClient) listPostChanges(cursor string) openapi.PostPage {
	c.t.Helper()
	return decodeBody[openapi.PostPage](c.get("/post-changes?since=" + cursor))
}

func TestListPosts_PagesInOrderOfPosition(t *testing.T) {
	forum := newTestForum(t)
	member := forum.createMember("member")
	sendInParallel(30, func(int) testResponse { return forum.sendReply(member, newPostRequest()) })

	firstPage := decodeBody[openapi.PostPage](forum.get(forum.threadPath + "/posts"))
	secondPage := decodeBody[openapi.PostPage](forum.get(forum.threadPath + "/posts?cursor=" + firstPage.Cursor))

	assert.Len(t, firstPage.Items, 30)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 31, secondPage.Items[0].Position)
}

func TestCreatePost_CreatesARepeatedIdentifierOnce(t *testing.T) {
	forum := newTestForum(t)
	request := newPostRequest()

	responses := sendInParallel(6, func(int) testResponse { return forum.sendReply(forum.author, request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 6}, countStatuses(responses))
	assert.Len(t, forum.listPosts(forum.author), 2)
}

func TestCreatePost_ConfirmsARetryPastTheRateLimit(t *testing.T) {
	t.Setenv("RATE_LIMIT_POSTS", "2")
	forum := newTestForum(t)
	request := newPostRequest()
	forum.sendReply(forum.author, request).requireSuccess()

	forum.sendReply(forum.author, newPostRequest()).requireError(http.StatusTooManyRequests, "rate_limited")
	forum.sendReply(forum.author, request).requireSuccess()
}

func TestCreatePost_RefusesTheIdentifierOfAnotherAuthor(t *testing.T) {
	forum := newTestForum(t)
	request := newPostRequest()
	forum.sendReply(forum.author, request).requireSuccess()

	forum.sendReply(forum.createMember("other"), request).requireError(http.StatusConflict, "duplicate_id")
}

func TestCreatePost_StoresTheFieldThatWasValidated(t *testing.T) {
	forum := newTestForum(t)
	body := []byte(`{"id": "` + uuid.NewString() + `", "body": "Validated", "BODY": ""}`)

	assert.Equal(t, "Validated", decodeBody[openapi.Post](forum.author.post(forum.threadPath+"/posts", body)).Body)
}

func TestUpdatePost_EditsTheOpeningPostAndTitle(t *testing.T) {
	forum := newTestForum(t)
	forum.clock.Advance(time.Minute)

	response := forum.author.put(getPostPath(forum.thread.ID), openapi.PostUpdate{Title: new("New title"), Body: "New text"})

	post := decodeBody[openapi.Post](response)
	assert.Equal(t, "New text", post.Body)
	assert.Equal(t, forum.thread.CreatedAt, post.CreatedAt)
	assert.Equal(t, new(forum.Now()), post.EditedAt)
	assert.Equal(t, "New title", decodeBody[openapi.Thread](forum.get(forum.threadPath)).Title)
}

func TestUpdatePost_DoesNotLetAReplyRenameTheThread(t *testing.T) {
	forum := newTestForum(t)
	member := forum.createMember("member")

	member.put(getPostPath(forum.createReply(member).ID), openapi.PostUpdate{Title: new("New title"), Body: "Text"})

	assert.Equal(t, forum.thread.Title, decodeBody[openapi.Thread](forum.get(forum.threadPath)).Title)
}

func TestUpdatePost_RefusesAPatientIdentifier(t *testing.T) {
	forum := newTestForum(t)

	response := forum.author.put(getPostPath(forum.thread.ID), openapi.PostUpdate{Body: "DOB 3/4/1951"})

	response.requireError(http.StatusUnprocessableEntity, "patient_identifier")
}

func TestPost_CanBeChangedOnlyByItsAuthor(t *testing.T) {
	forum := newTestForum(t)
	other, path := forum.createMember("other"), getPostPath(forum.thread.ID)

	other.put(path, openapi.PostUpdate{Body: "Text"}).requireError(http.StatusForbidden, "not_author")
	other.delete(path).requireError(http.StatusForbidden, "not_author")
}

func TestDeletePost_UnlistsTheThreadButKeepsItsReplies(t *testing.T) {
	forum := newTestForum(t)
	reply := forum.createReply(forum.createMember("member"))

	forum.author.delete(getPostPath(forum.thread.ID)).requireSuccess()

	posts := forum.listPosts(forum.author)
	assert.Empty(t, posts[0].Body)
	assert.Equal(t, reply, posts[1])
	assert.Empty(t, forum.listThreads(threadsPath).Items)
}

func TestDeletePost_AnnouncesNothingWhenRepeated(t *testing.T) {
	forum := newTestForum(t)
	forum.author.delete(getPostPath(forum.thread.ID)).requireSuccess()
	cursor := forum.listPostChanges("").Cursor

	forum.author.delete(getPostPath(forum.thread.ID)).requireSuccess()

	assert.Empty(t, forum.listPostChanges(cursor).Items)
}

func TestListPostChanges_ReturnsEachKindOfChangeInOrder(t *testing.T) {
	forum := newTestForum(t)
	edited, hidden, deleted := forum.createReply(forum.author), forum.createReply(forum.author), forum.createReply(forum.author)
	cursor := forum.listPostChanges("").Cursor
	forum.author.delete(getPostPath(deleted.ID)).requireSuccess()
	forum.createUser("reporter").reportPost(hidden.ID, "patientData").requireSuccess()
	forum.author.put(getPostPath(edited.ID), openapi.PostUpdate{Body: "Edited"}).requireSuccess()
	created := forum.createReply(forum.author)

	page := forum.listPostChanges(cursor)

	summaries := convertAll(page.Items, func(post openapi.Post) string { return string(post.State) + ":" + post.Body })
	assert.Equal(t, []string{"deleted:", "hidden:", "visible:Edited", "visible:" + created.Body}, summaries)
	assert.Empty(t, forum.listPostChanges(page.Cursor).Items)
}

func TestDeleteAccount_AnonymizesPostsAndReportsThemAsChanged(t *testing.T) {
	forum := newTestForum(t)
	forum.createReply(forum.author)
	cursor := forum.listPostChanges("").Cursor

	forum.author.delete("/me").requireSuccess()

	posts := forum.listPosts(forum.testClient)
	assert.Equal(t, openapi.Member{DisplayName: "Former member"}, posts[0].Author)
	assert.NotEmpty(t, posts[0].Body)
	assert.ElementsMatch(t, posts, forum.listPostChanges(cursor).Items)
}
