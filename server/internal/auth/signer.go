// Package auth creates sign-in codes and signs bearer tokens.
package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"canthus/internal/model"
)

// Signer derives tokens and digests from the server's secret.
type Signer struct {
	Secret        []byte
	TokenLifetime time.Duration
	Now           func() time.Time
}

// IssueToken returns a bearer token for userID.
func (s Signer) IssueToken(userID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{
		ID:        uuid.NewString(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(s.Now().Add(s.TokenLifetime)),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// VerifyToken returns the claims of token, or an error if the token is forged or expired.
func (s Signer) VerifyToken(token string) (model.Token, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return model.Token{}, err
	}
	id, idErr := uuid.Parse(claims.ID)
	userID, userIDErr := uuid.Parse(claims.Subject)
	return model.Token{ID: id, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, errors.Join(idErr, userIDErr)
}

// ComputeDigest returns the HMAC of parts. Unlike a plain hash, it cannot be reversed by trying every code or email.
func (s Signer) ComputeDigest(parts ...string) []byte {
	digest := hmac.New(sha256.New, s.Secret)
	for _, part := range parts {
		digest.Write([]byte("\x00" + part))
	}
	return digest.Sum(nil)
}

// GenerateCode returns six uniformly random digits.
func GenerateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}
