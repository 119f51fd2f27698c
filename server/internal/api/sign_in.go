package api

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"canthus/internal/auth"
	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	email, err := model.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := s.limitRateByAddress(ctx, "request code", s.Settings.RateLimits.CodesPerAddress); err != nil {
		return nil, err
	}
	if err := s.limitRate(ctx, "request code", email, s.Settings.RateLimits.CodesPerEmail); err != nil {
		return nil, err
	}
	code, err := auth.GenerateCode()
	if err != nil {
		return nil, err
	}
	emailDigest, codeDigest := s.computeCodeDigests(email, code)
	if err := s.Store.SaveSignInCode(ctx, emailDigest, codeDigest); err != nil {
		return nil, err
	}
	if err := s.Mailer.SendSignInCode(ctx, email, code); err != nil {
		// An SMTP error can quote the recipient, and the error is logged.
		return nil, fmt.Errorf("%w: %s", model.ErrMailUnavailable, strings.ReplaceAll(err.Error(), email, "recipient"))
	}
	return openapi.RequestSignInCode204Response{}, nil
}

func (s *server) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	session, err := s.redeemCode(ctx, request.Body.Email, request.Body.Code, func(tx *store.Store, email string) (model.User, error) {
		return tx.FindUserByEmail(ctx, email)
	})
	if errors.Is(err, model.ErrNotFound) {
		return nil, model.ErrAccountNotFound
	}
	return openapi.SignIn200JSONResponse(session), err
}

func (s *server) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	body := request.Body
	profile, err := model.NewProfile(body.DisplayName, string(body.Profession), body.Country)
	if err != nil {
		return nil, err
	}
	session, err := s.redeemCode(ctx, body.Email, body.Code, func(tx *store.Store, email string) (model.User, error) {
		return tx.FindOrCreateUser(ctx, email, profile)
	})
	return openapi.SignUp200JSONResponse(session), err
}

func (s *server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Store.RevokeToken(ctx, getToken(ctx))
}

// userResolver returns the user of an email whose code has been verified.
type userResolver func(tx *store.Store, email string) (model.User, error)

func (s *server) redeemCode(ctx context.Context, typedEmail, typedCode string, resolveUser userResolver) (openapi.Session, error) {
	email, err := model.NormalizeEmail(typedEmail)
	if err != nil {
		return openapi.Session{}, err
	}
	if err := s.limitRateByAddress(ctx, "sign in", s.Settings.RateLimits.SignIns); err != nil {
		return openapi.Session{}, err
	}
	var user model.User
	emailDigest, codeDigest := s.computeCodeDigests(email, model.RemoveWhitespace(typedCode))
	err = s.Store.RedeemSignInCode(ctx, emailDigest, codeDigest, func(tx *store.Store) (err error) {
		user, err = resolveUser(tx, email)
		return err
	})
	if err != nil {
		return openapi.Session{}, err
	}
	token, err := s.signer.IssueToken(user.ID)
	return openapi.Session{Token: token, User: newUserResponse(user)}, err
}

func (s *server) computeCodeDigests(email, code string) (emailDigest, codeDigest []byte) {
	return s.signer.ComputeDigest("email", email), s.signer.ComputeDigest("code", email, code)
}
