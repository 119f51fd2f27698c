// Package api implements the operations of openapi.yaml on Gin.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"canthus/internal/auth"
	"canthus/internal/config"
	"canthus/internal/feed"
	"canthus/internal/hub"
	"canthus/internal/media"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

// syncCompressionLevel takes 40% less time than gzip's default, for a page that is 3% larger.
const syncCompressionLevel = 4

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Dependencies holds what the handlers use.
type Dependencies struct {
	Settings config.Server
	Store    *store.Store
	Storage  media.Storage
	Mailer   Mailer
	Hub      *hub.Hub
	Feeds    *feed.Refresher
	Logger   *slog.Logger
	Now      func() time.Time
}

// server has one method for each operation.
type server struct {
	Dependencies
	signer auth.Signer
}

// NewHandler returns the handler of every route.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	settings := dependencies.Settings
	s := &server{
		Dependencies: dependencies,
		signer:       auth.Signer{Secret: []byte(settings.TokenSecret), TokenLifetime: settings.TokenLifetime, Now: dependencies.Now},
	}
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.Use(s.logRequest, gin.CustomRecoveryWithWriter(nil, writePanic), setDefaultHeaders)
	engine.NoRoute(func(c *gin.Context) { writeError(c, model.ErrNotFound) })

	writeMalformed := func(c *gin.Context, _ error) { writeError(c, model.ErrMalformed) }
	handlers := openapi.NewStrictHandlerWithOptions(s, []openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeMalformed,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	compressSync := gzip.Gzip(syncCompressionLevel, gzip.WithCustomShouldCompressFn(shouldCompress))
	openapi.RegisterHandlersWithOptions(engine.Group("", s.enforceContract(routes), compressSync), handlers,
		openapi.GinServerOptions{ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformed(c, err) }})
	return engine, nil
}

// convertAll applies convert to each of values. The result is never nil, so it encodes as a JSON array.
func convertAll[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
