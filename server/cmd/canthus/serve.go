package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"canthus/internal/api"
	"canthus/internal/config"
	"canthus/internal/mail"
	"canthus/internal/store"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout applies until the request is routed; each operation then sets its own.
	transferTimeout = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 10 * time.Second
	maxHeaderBytes  = 32 << 10
)

var serveCommand = command{name: "serve", summary: "Serve the API until SIGINT or SIGTERM", run: runServe}

func runServe(ctx context.Context, env environment, arguments []string) error {
	if len(arguments) > 0 {
		return errUsage
	}
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(env.output, nil))
	handler, err := api.NewHandler(api.Dependencies{
		Settings: settings,
		Store:    env.store,
		Storage:  env.storage,
		Mailer:   mailer,
		Logger:   logger,
		Now:      store.Now,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return serveHTTP(ctx, listener, handler, logger)
}

// serveHTTP serves until ctx ends, then gives the requests in progress shutdownTimeout to finish.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		return server.Close()
	}
	return err
}
