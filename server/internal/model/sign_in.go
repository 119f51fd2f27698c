package model

import (
	"time"

	"github.com/google/uuid"
)

// The limits of a sign-in code.
const (
	SignInCodeLifetime    = 10 * time.Minute
	MaxSignInCodeFailures = 5
)

// Errors of signing in.
var (
	ErrWrongCode       = newError(KindInvalid, "wrong_code", "That code is not right. Check the email and try again.")
	ErrExpiredCode     = newError(KindInvalid, "expired_code", "That code no longer works. Ask for a new one.")
	ErrAccountNotFound = newError(KindNotFound, "account_not_found", "No account uses this email. Create one to continue.")
	ErrMailUnavailable = newError(KindUnavailable, "mail_unavailable",
		"We could not send the email. Check the address and try again.")
)

// SignInCode is the pending code of one email. It stores keyed digests of both.
type SignInCode struct {
	EmailDigest  []byte `gorm:"primaryKey"`
	CodeDigest   []byte
	FailureCount int
	ExpiresAt    time.Time
}

// Token holds the claims of a verified bearer token.
type Token struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}
