package api

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"canthus/internal/hub"
	"canthus/internal/model"
	"canthus/internal/openapi"
)

const relayRetryDelay = time.Second

// relay turns the events of all instances into messages for the sockets of this one.
type relay struct {
	Dependencies
}

// RelayEvents delivers events until ctx ends. Whenever it may have missed one, it closes every socket,
// so that the clients reconnect and catch up.
func RelayEvents(ctx context.Context, dependencies Dependencies) {
	r := relay{dependencies}
	for {
		err := r.Store.ListenForEvents(ctx, r.Hub.Open, r.handleEvent)
		r.Hub.Close()
		select {
		case <-ctx.Done():
			return
		case <-time.After(relayRetryDelay):
			r.Logger.Error("restarting the event listener", "error", err)
		}
	}
}

func (r relay) handleEvent(ctx context.Context, event model.Event) error {
	message := openapi.Event{Type: openapi.EventType(event.Type), ThreadID: &event.ThreadID}
	switch event.Type {
	case model.EventPostCreated, model.EventPostChanged:
		return r.relayPost(ctx, event.PostID, message)
	case model.EventThreadChanged:
		return r.sendMessage(message, func(uuid.UUID) bool { return true })
	case model.EventFollowChanged:
		return r.sendMessage(message, func(userID uuid.UUID) bool { return userID == event.UserID })
	case model.EventUserDeleted:
		r.Hub.DisconnectUser(event.UserID, hub.CloseUnauthorized)
	case model.EventTokenRevoked:
		// Each of the user's devices reconnects, and only the one with the revoked token is refused.
		r.Hub.DisconnectUser(event.UserID, websocket.CloseTryAgainLater)
	}
	return nil
}

// relayPost sends the post to everyone who has not blocked its author, and tells the thread's followers of a new one.
func (r relay) relayPost(ctx context.Context, postID uuid.UUID, message openapi.Event) error {
	post, err := r.Store.FindPost(ctx, postID)
	if err != nil {
		return err
	}
	blockerIDs, err := r.Store.ListBlockerIDs(ctx, post.UserID)
	if err != nil {
		return err
	}
	isBlocker := newSet(blockerIDs)
	message.Post = new(newPostResponse(post))
	err = r.sendMessage(message, func(userID uuid.UUID) bool { return !isBlocker[userID] })
	if err != nil || message.Type != openapi.EventTypePostCreated {
		return err
	}

	followerIDs, err := r.Store.ListFollowerIDs(ctx, post.ThreadID)
	if err != nil {
		return err
	}
	isFollower := newSet(followerIDs)
	return r.sendMessage(openapi.Event{Type: openapi.EventTypeFollowChanged, ThreadID: &post.ThreadID},
		func(userID uuid.UUID) bool { return isFollower[userID] && !isBlocker[userID] })
}

func (r relay) sendMessage(message openapi.Event, isRecipient func(userID uuid.UUID) bool) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return err
	}
	r.Hub.Broadcast(encoded, isRecipient)
	return nil
}

func newSet[T comparable](values []T) map[T]bool {
	set := make(map[T]bool, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}
