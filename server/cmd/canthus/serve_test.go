package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeHTTP_FinishesARequestInProgressOnShutdown(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	observedListener := &closeNotifier{Listener: listener, closed: make(chan struct{})}
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		requestShutdown()
		<-observedListener.closed
		w.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- serveHTTP(ctx, observedListener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

type closeNotifier struct {
	net.Listener
	closed chan struct{}
}

func (l *closeNotifier) Close() error {
	close(l.closed)
	return l.Listener.Close()
}
