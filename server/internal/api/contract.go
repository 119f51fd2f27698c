package api

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

// An operation in openapi.yaml overrides these with x-max-body-bytes and x-timeout-seconds.
const (
	defaultMaxBodyBytes   = 128 << 10
	defaultTimeoutSeconds = 60
)

// errorWriteTimeout is the time that remains to write the error of a request that has timed out.
const errorWriteTimeout = 5 * time.Second

// loadRoutes returns the operations of openapi.yaml by method and Gin pattern, such as "GET /runs/:id".
var loadRoutes = sync.OnceValues(func() (map[string]*routers.Route, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				operation.Security = &spec.Security
			}
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			routes[method+" "+toGinPattern.Replace(path)] = route
		}
	}
	return routes, nil
})

// enforceContract applies the timeout, security, size limit and schemas that openapi.yaml declares for the route.
func (s *server) enforceContract(routes map[string]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes[c.Request.Method+" "+c.FullPath()]
		cancel := setTimeout(c, time.Duration(getExtension(route, "x-timeout-seconds", defaultTimeoutSeconds))*time.Second)
		defer cancel()

		// The body is read last, so an unauthorized or oversized request costs nothing.
		for _, check := range []func(*gin.Context, *routers.Route) error{s.authorize, limitBody, validateRequest} {
			if err := check(c, route); err != nil {
				writeError(c, err)
				return
			}
		}
		c.Next()
	}
}

func setTimeout(c *gin.Context, timeout time.Duration) context.CancelFunc {
	deadline := time.Now().Add(timeout)
	// These calls fail only if the connection is closed, which the next read or write reports.
	controller := http.NewResponseController(c.Writer)
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline.Add(errorWriteTimeout))

	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	c.Request = c.Request.WithContext(ctx)
	return cancel
}

func limitBody(c *gin.Context, route *routers.Route) error {
	maxBytes := getExtension(route, "x-max-body-bytes", defaultMaxBodyBytes)
	if c.Request.ContentLength > maxBytes {
		return model.ErrTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

func getExtension(route *routers.Route, name string, defaultValue int64) int64 {
	if value, isSet := route.Operation.Extensions[name].(float64); isSet {
		return int64(value)
	}
	return defaultValue
}
