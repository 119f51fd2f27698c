package hub

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
)

func TestBroadcast_DropsASlowClientAndServesTheOthers(t *testing.T) {
	hub := New()
	hub.Open()
	message := []byte("message")
	slowClient, fastClient := hub.addClient(uuid.Nil, message), hub.addClient(uuid.Nil, message)

	for range 2 * queueCapacity {
		hub.Broadcast(message, func(uuid.UUID) bool { return true })
		assert.Equal(t, message, <-fastClient.queue)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, slowClient.closeCode)
	assert.Zero(t, fastClient.closeCode)
}

func TestClose_DropsClientsAndAdmitsNone(t *testing.T) {
	hub := New()
	hub.Open()
	client := hub.addClient(uuid.Nil, nil)

	hub.Close()

	assert.Equal(t, websocket.CloseServiceRestart, client.closeCode)
	assert.Nil(t, hub.addClient(uuid.Nil, nil))
}
