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

const (
	userContextKey  = "user"
	tokenContextKey = "token"
)

// authorize enforces the security requirements of route, and keeps the values for getToken and getUser.
func (s *server) authorize(c *gin.Context, route *routers.Route) error {
	requirements := *route.Operation.Security
	header := c.GetHeader("Authorization")
	if len(requirements) == 0 || (header == "" && isTokenOptional(requirements)) {
		return nil
	}
	scheme, encodedToken, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return model.ErrUnauthorized
	}
	user, token, err := s.authenticate(c.Request.Context(), encodedToken)
	if err != nil {
		return err
	}
	if _, isEditorOnly := requirements[0]["editorToken"]; isEditorOnly && user.Role != model.RoleEditor {
		return model.ErrEditorOnly
	}
	c.Set(userContextKey, user)
	c.Set(tokenContextKey, token)
	return nil
}

func isTokenOptional(requirements openapi3.SecurityRequirements) bool {
	return slices.ContainsFunc(requirements, func(schemes openapi3.SecurityRequirement) bool { return len(schemes) == 0 })
}

// authenticate reads the user of encodedToken from the database, so a sign-out, a deletion or a change of role
// applies at once.
func (s *server) authenticate(ctx context.Context, encodedToken string) (model.User, model.Token, error) {
	token, err := s.signer.VerifyToken(encodedToken)
	if err != nil {
		return model.User{}, model.Token{}, model.ErrUnauthorized
	}
	user, err := s.Store.FindUserByToken(ctx, token)
	if errors.Is(err, model.ErrNotFound) {
		return model.User{}, model.Token{}, model.ErrUnauthorized
	}
	return user, token, err
}

// getToken returns the token of an operation that requires one.
func getToken(ctx context.Context) model.Token {
	return getGinContext(ctx).MustGet(tokenContextKey).(model.Token)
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

func isEditor(ctx context.Context) bool {
	return getOptionalUserID(ctx) != nil && getUser(ctx).Role == model.RoleEditor
}
