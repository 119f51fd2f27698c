package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"canthus/internal/hub"
	"canthus/internal/model"
	"canthus/internal/openapi"
)

const (
	firstMessageTimeout   = 10 * time.Second
	maxSocketMessageBytes = 2048
)

var upgrader = websocket.Upgrader{
	// The socket is authorized by its first message and never by a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// Upgrade also returns the error, for writeError.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

type socketResponse func(http.ResponseWriter) error

func (r socketResponse) VisitOpenEventSocketResponse(w http.ResponseWriter) error { return r(w) }

func (s *server) OpenEventSocket(ctx context.Context, _ openapi.OpenEventSocketRequestObject) (openapi.OpenEventSocketResponseObject, error) {
	return socketResponse(func(w http.ResponseWriter) error {
		socket, err := upgrader.Upgrade(w, getGinContext(ctx).Request, nil)
		if err != nil {
			return errors.Join(model.ErrMalformed, err)
		}
		defer socket.Close()

		switch userID, err := s.authenticateSocket(ctx, socket); {
		case errors.Is(err, model.ErrUnauthorized):
			hub.SendClose(socket, hub.CloseUnauthorized)
		case errors.Is(err, model.ErrMalformed):
			hub.SendClose(socket, websocket.ClosePolicyViolation)
		case err != nil:
			hub.SendClose(socket, websocket.CloseTryAgainLater)
		default:
			s.Hub.ServeSocket(socket, userID, []byte(`{"type":"ready"}`))
		}
		return nil
	}), nil
}

// authenticateSocket reads the first message, and returns uuid.Nil if it has no token.
func (s *server) authenticateSocket(ctx context.Context, socket *websocket.Conn) (uuid.UUID, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(firstMessageTimeout)); err != nil {
		return uuid.Nil, err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := socket.ReadJSON(&message); err != nil {
		return uuid.Nil, model.ErrMalformed
	}
	if message.Token == "" {
		return uuid.Nil, nil
	}
	user, _, err := s.authenticate(ctx, message.Token)
	return user.ID, err
}
