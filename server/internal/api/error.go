package api

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"syscall"

	"github.com/gin-gonic/gin"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

var statusByErrorKind = map[model.ErrorKind]int{
	model.KindInternal:     http.StatusInternalServerError,
	model.KindMalformed:    http.StatusBadRequest,
	model.KindUnauthorized: http.StatusUnauthorized,
	model.KindForbidden:    http.StatusForbidden,
	model.KindNotFound:     http.StatusNotFound,
	model.KindConflict:     http.StatusConflict,
	model.KindGone:         http.StatusGone,
	model.KindTooLarge:     http.StatusRequestEntityTooLarge,
	model.KindInvalid:      http.StatusUnprocessableEntity,
	model.KindRateLimited:  http.StatusTooManyRequests,
	model.KindUnavailable:  http.StatusServiceUnavailable,
}

// writeError responds with the public form of err. The original text reaches only the log.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		return
	}
	publicError := toPublicError(err)
	if publicError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(publicError.RetryAfter.Seconds()))))
	}
	if publicError.Kind == model.KindUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(statusByErrorKind[publicError.Kind], openapi.Error{
		Code:    publicError.Code,
		Message: publicError.Message,
		Details: convertAll(publicError.Details, func(detail model.FieldError) openapi.FieldError {
			return openapi.FieldError(detail)
		}),
	})
}

func toPublicError(err error) *model.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return model.ErrTooLarge
	}
	if publicError, isPublic := errors.AsType[*model.Error](err); isPublic {
		return publicError
	}
	if store.IsMissingReference(err) {
		return model.ErrNotFound
	}
	isInterrupted := errors.Is(err, context.Canceled) || errors.Is(err, context.DeadlineExceeded)
	isDiskFull := errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
	if isInterrupted || isDiskFull || store.IsUnavailable(err) {
		return model.ErrUnavailable
	}
	return model.ErrInternal
}

func writePanic(c *gin.Context, value any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
