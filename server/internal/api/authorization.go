package api

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"canthus/internal/model"
)

const userContextKey = "user"

// authorize enforces the security requirements of route, and keeps the token's user for getUser.
func (s *server) authorize(c *gin.Context, route *routers.Route) error {
	requirements := *route.Operation.Security
	header := c.GetHeader("Authorization")
	if len(requirements) == 0 || (header == "" && isTokenOptional(requirements)) {
		return nil
	}
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return model.ErrUnauthorized
	}
	user, err := s.authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	if _, isEditorOnly := requirements[0]["editorToken"]; isEditorOnly && user.Role != model.RoleEditor {
		return model.ErrEditorOnly
	}
	c.Set(userContextKey, user)
	return nil
}

func isTokenOptional(requirements openapi3.SecurityRequirements) bool {
	return slices.ContainsFunc(requirements, func(schemes openapi3.SecurityRequirement) bool { return len(schemes) == 0 })
}

// authenticate reads the user of token from the database, so a deletion or a change of role applies at once.
func (s *server) authenticate(ctx context.Context, token string) (model.User, error) {
	userID, err := s.signer.VerifyToken(token)
	if err != nil {
		return model.User{}, model.ErrUnauthorized
	}
	user, err := s.Store.FindUser(ctx, userID)
	if errors.Is(err, model.ErrNotFound) {
		return model.User{}, model.ErrUnauthorized
	}
	return user, err
}

// getUser returns the user of an operation that requires a token.
func getUser(ctx context.Context) model.User {
	return getGinContext(ctx).MustGet(userContextKey).(model.User)
}

// getOptionalUserID returns nil if the request has no token.
func getOptionalUserID(ctx context.Context) *uuid.UUID {
	if _, isSignedIn := getGinContext(ctx).Get(userContextKey); !isSignedIn {
		return nil
	}
	return new(getUser(ctx).ID)
}
