package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"canthus/internal/openapi"
)

// logRequest logs the route pattern and not the URL, which can hold a share token.
func (s *server) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
	}
	// A canceled request is a client that went away, not a fault of the server.
	err := c.Errors.Last()
	if err != nil && c.Writer.Status() >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		level = slog.LevelError
		// The error of an interrupted transfer quotes the client's address.
		attributes = append(attributes, slog.String("error", strings.ReplaceAll(err.Error(), c.Request.RemoteAddr, "client")))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// shouldCompress selects /sync only: gzip breaks range responses and WebSocket upgrades.
func shouldCompress(c *gin.Context) bool {
	return c.FullPath() == "/sync" && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}

// copyContext gives the handler a copy of the Gin context. Gin reuses the original for another request, while
// database/sql can still read a context after the handler has returned.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// getGinContext returns the Gin context behind the ctx of a handler.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}
