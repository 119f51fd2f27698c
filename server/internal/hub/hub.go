// Package hub delivers messages to the WebSocket clients of one server instance.
package hub

import (
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// CloseUnauthorized is the close code for an invalid token or a deleted account.
const CloseUnauthorized = 4401

// queueCapacity is the number of messages that a client may fall behind before it is dropped.
const queueCapacity = 64

// Hub is a set of clients. It admits them only between Open and Close, while their messages cannot be missed.
type Hub struct {
	mutex   sync.Mutex
	isOpen  bool
	clients map[*client]struct{}
}

type client struct {
	userID uuid.UUID
	queue  chan []byte
	// closeCode is set before queue is closed.
	closeCode int
}

// New returns a closed Hub.
func New() *Hub {
	return &Hub{clients: map[*client]struct{}{}}
}

// Open starts admitting clients.
func (h *Hub) Open() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = true
}

// Close drops every client and admits none until Open.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOpen = false
	for client := range h.clients {
		h.dropClient(client, websocket.CloseServiceRestart)
	}
}

// DisconnectUser drops the clients of userID with closeCode.
func (h *Hub) DisconnectUser(userID uuid.UUID, closeCode int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.clients {
		if client.userID == userID {
			h.dropClient(client, closeCode)
		}
	}
}

// Broadcast queues message for each client whose user, uuid.Nil when signed out, satisfies isRecipient.
// It never waits: it drops a client whose queue is full.
func (h *Hub) Broadcast(message []byte, isRecipient func(userID uuid.UUID) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.clients {
		if !isRecipient(client.userID) {
			continue
		}
		select {
		case client.queue <- message:
		default:
			h.dropClient(client, websocket.CloseTryAgainLater)
		}
	}
}

// addClient returns a client whose queue starts with firstMessage, or nil if the hub is closed.
func (h *Hub) addClient(userID uuid.UUID, firstMessage []byte) *client {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isOpen {
		return nil
	}
	added := &client{userID: userID, queue: make(chan []byte, queueCapacity)}
	added.queue <- firstMessage
	h.clients[added] = struct{}{}
	return added
}

func (h *Hub) removeClient(client *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, isPresent := h.clients[client]; isPresent {
		h.dropClient(client, websocket.CloseGoingAway)
	}
}

// dropClient requires the mutex.
func (h *Hub) dropClient(client *client, closeCode int) {
	delete(h.clients, client)
	client.closeCode = closeCode
	close(client.queue)
}
