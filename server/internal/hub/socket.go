package hub

import (
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	pingInterval = 45 * time.Second
	pongTimeout  = pingInterval + 15*time.Second
	writeTimeout = 10 * time.Second
)

// ServeSocket writes firstMessage and then each broadcast for userID to socket, until either side ends the connection.
// The caller closes socket.
func (h *Hub) ServeSocket(socket *websocket.Conn, userID uuid.UUID, firstMessage []byte) {
	client := h.addClient(userID, firstMessage)
	if client == nil {
		SendClose(socket, websocket.CloseTryAgainLater)
		return
	}
	defer h.removeClient(client)
	go func() {
		readUntilClosed(socket)
		h.removeClient(client)
	}()

	pings := time.Tick(pingInterval)
	for err := error(nil); err == nil; {
		select {
		case <-pings:
			err = writeMessage(socket, websocket.PingMessage, nil)
		case message, isOpen := <-client.queue:
			if !isOpen {
				SendClose(socket, client.closeCode)
				return
			}
			err = writeMessage(socket, websocket.TextMessage, message)
		}
	}
}

// SendClose tells the peer, if it is still there, why the connection ends.
func SendClose(socket *websocket.Conn, closeCode int) {
	_ = writeMessage(socket, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

func writeMessage(socket *websocket.Conn, messageType int, data []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, data)
}

// readUntilClosed discards messages. Reading is what processes the peer's pong and close frames.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
