package api

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/hub"
	"canthus/internal/openapi"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// startSecondInstance serves the same database on loopback and returns the URL of its socket.
// It shares no hub with s, so events reach it only through PostgreSQL.
func (s *testServer) startSecondInstance() string {
	s.t.Helper()
	dependencies := s.Dependencies
	dependencies.Hub = hub.New()
	handler, err := NewHandler(dependencies)
	require.NoError(s.t, err)
	instance := httptest.NewServer(handler)
	var relayGroup sync.WaitGroup
	relayGroup.Go(func() { RelayEvents(s.t.Context(), dependencies) })
	s.t.Cleanup(instance.Close)
	s.t.Cleanup(relayGroup.Wait)
	return strings.Replace(instance.URL, "http", "ws", 1) + "/ws"
}

func (c testClient) dialSocket(url string) *websocket.Conn {
	c.t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(url, nil)
	require.NoError(c.t, err)
	response.Body.Close()
	c.t.Cleanup(func() { socket.Close() })
	require.NoError(c.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(c.t, socket.WriteJSON(object{"token": c.token}))
	return socket
}

// openSocket reconnects, as the app does, until the instance is ready.
func (c testClient) openSocket(url string) *websocket.Conn {
	c.t.Helper()
	var socket *websocket.Conn
	require.Eventually(c.t, func() bool {
		socket = c.dialSocket(url)
		var event openapi.Event
		return socket.ReadJSON(&event) == nil && event.Type == openapi.EventTypeReady
	}, waitTimeout, pollInterval)
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) openapi.Event {
	t.Helper()
	var event openapi.Event
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func requireCloseCode(t *testing.T, socket *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func TestEventSocket_DeliversAPostFromAnotherInstanceWithoutAnAccount(t *testing.T) {
	forum := newTestForum(t)
	socket := forum.openSocket(forum.startSecondInstance())
	request := newPostRequest()
	request.Body = strings.Repeat("👁", 5000)

	reply := decodeBody[openapi.Post](forum.sendReply(forum.author, request))

	assert.Equal(t, openapi.Event{Type: "postCreated", ThreadID: &forum.thread.ID, Post: &reply}, readEvent(t, socket))
}

func TestEventSocket_TellsAFollowerOfAReply(t *testing.T) {
	forum := newTestForum(t)
	socket := forum.author.openSocket(forum.startSecondInstance())

	forum.createReply(forum.createMember("member"))

	assert.Equal(t, openapi.EventTypePostCreated, readEvent(t, socket).Type)
	assert.Equal(t, openapi.Event{Type: "followChanged", ThreadID: &forum.thread.ID}, readEvent(t, socket))
}

func TestEventSocket_SendsAFollowOnlyToItsUser(t *testing.T) {
	forum := newTestForum(t)
	url, follower := forum.startSecondInstance(), forum.createUser("follower")
	followerSocket, otherSocket := follower.openSocket(url), forum.openSocket(url)

	follower.put(forum.threadPath+"/follow", nil).requireSuccess()
	forum.createReply(forum.author)

	assert.Equal(t, openapi.EventTypeFollowChanged, readEvent(t, followerSocket).Type)
	assert.Equal(t, openapi.EventTypePostCreated, readEvent(t, otherSocket).Type)
}

func TestEventSocket_AnnouncesAHiddenPostWithoutItsText(t *testing.T) {
	forum := newTestForum(t)
	socket := forum.openSocket(forum.startSecondInstance())

	forum.createUser("reporter").reportPost(forum.thread.ID, "patientData").requireSuccess()

	post := readEvent(t, socket).Post
	assert.Equal(t, openapi.PostStateHidden, post.State)
	assert.Empty(t, post.Body)
}

func TestEventSocket_SkipsThePostsOfABlockedMember(t *testing.T) {
	forum := newTestForum(t)
	socket := forum.createBlockerOfAuthor().openSocket(forum.startSecondInstance())

	forum.createReply(forum.author)
	laterReply := forum.createReply(forum.createMember("member"))

	assert.Equal(t, &laterReply, readEvent(t, socket).Post)
}

func TestEventSocket_ClosesForADeletedAccount(t *testing.T) {
	server := newTestServer(t)
	url, member := server.startSecondInstance(), server.createUser("member")
	socket := member.openSocket(url)

	member.delete("/me").requireSuccess()

	requireCloseCode(t, socket, hub.CloseUnauthorized)
	requireCloseCode(t, member.dialSocket(url), hub.CloseUnauthorized)
}

func TestEventSocket_ClosesOnSignOutAndRefusesTheToken(t *testing.T) {
	server := newTestServer(t)
	url, member := server.startSecondInstance(), server.createUser("member")
	socket := member.openSocket(url)

	member.post("/auth/sign-out", nil).requireSuccess()

	requireCloseCode(t, socket, websocket.CloseTryAgainLater)
	requireCloseCode(t, member.dialSocket(url), hub.CloseUnauthorized)
}

func TestEventSocket_RefusesAPlainRequest(t *testing.T) {
	newTestServer(t).get("/ws").requireError(http.StatusBadRequest, "malformed_request")
}
