package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"sync"
	"time"

	"canthus/internal/api"
	"canthus/internal/config"
	"canthus/internal/feed"
	"canthus/internal/hub"
	"canthus/internal/job"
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

// heapBallastBytes is allocated and never written. The garbage collector runs when the heap has doubled, which for the
// server's few live megabytes would be many times a second. A higher GOGC would also multiply the memory of an upload.
const heapBallastBytes = 32 << 20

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
	dependencies := api.Dependencies{
		Settings: settings,
		Store:    env.store,
		Storage:  env.storage,
		Mailer:   mailer,
		Hub:      hub.New(),
		Feeds:    feed.NewRefresher(settings.Feeds, env.store, store.Now),
		Logger:   logger,
		Now:      store.Now,
	}
	handler, err := api.NewHandler(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return err
	}

	defer runtime.KeepAlive(make([]byte, heapBallastBytes))

	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	background.Go(func() { api.RelayEvents(ctx, dependencies) })
	background.Go(func() { job.RunSchedule(ctx, env.store, logger, listJobs(dependencies)) })

	logger.Info("listening", "address", listener.Addr().String())
	return serveHTTP(ctx, listener, handler, logger)
}

func listJobs(dependencies api.Dependencies) []job.Job {
	cleanUp := func(ctx context.Context) error {
		return job.CleanUp(ctx, dependencies.Store, dependencies.Storage, dependencies.Now())
	}
	return []job.Job{
		{Name: "refresh feeds", Interval: time.Minute, Run: dependencies.Feeds.RefreshDueFeeds},
		{Name: "clean up", Interval: time.Hour, Run: cleanUp},
	}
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
