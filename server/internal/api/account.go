package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
)

func (s *server) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	return openapi.GetAccount200JSONResponse(newUserResponse(getUser(ctx))), nil
}

func (s *server) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	profile, err := model.NewProfile(request.Body.DisplayName, string(request.Body.Profession), request.Body.Country)
	if err != nil {
		return nil, err
	}
	user := getUser(ctx)
	user.Profile = profile
	return openapi.UpdateProfile200JSONResponse(newUserResponse(user)), s.Store.UpdateProfile(ctx, user.ID, profile)
}

func (s *server) AcceptRules(ctx context.Context, _ openapi.AcceptRulesRequestObject) (openapi.AcceptRulesResponseObject, error) {
	user := getUser(ctx)
	user.HasAcceptedRules = true
	return openapi.AcceptRules200JSONResponse(newUserResponse(user)), s.Store.AcceptRules(ctx, user.ID)
}

func (s *server) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.Store.DeleteUser(ctx, getUser(ctx).ID)
}

func newUserResponse(user model.User) openapi.User {
	return openapi.User{
		ID:               user.ID,
		Email:            user.Email,
		DisplayName:      user.DisplayName,
		Profession:       openapi.Profession(user.Profession),
		Country:          user.Country,
		Role:             openapi.UserRole(user.Role),
		HasAcceptedRules: user.HasAcceptedRules,
		IsSuspended:      user.IsSuspended,
		CreatedAt:        user.CreatedAt,
	}
}
