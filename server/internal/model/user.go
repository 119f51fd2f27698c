package model

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
)

// Role is a user's set of permissions.
type Role string

// The roles.
const (
	RoleUser   Role = "user"
	RoleEditor Role = "editor"
)

// FormerMemberName is shown in place of the name of a deleted account.
const FormerMemberName = "Former member"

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

// Profile is the part of an account that its user edits.
type Profile struct {
	DisplayName string
	Profession  string
	Country     string
}

// User is an account.
type User struct {
	ID    uuid.UUID
	Email string
	Profile
	Role             Role
	HasAcceptedRules bool
	IsSuspended      bool
	CreatedAt        time.Time
}

// CheckCanPost returns the reason why the user may not write to the forums, or nil.
func (u User) CheckCanPost() error {
	if u.IsSuspended {
		return ErrSuspended
	}
	if !u.HasAcceptedRules {
		return ErrRulesNotAccepted
	}
	return nil
}

// Token holds the claims of a verified bearer token.
type Token struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// SignInCode is the pending code of one email. It stores keyed digests of both.
type SignInCode struct {
	EmailDigest  []byte `gorm:"primaryKey"`
	CodeDigest   []byte
	FailureCount int
	ExpiresAt    time.Time
}

// NewProfile validates the values and collapses the whitespace in displayName.
func NewProfile(displayName, profession, country string) (Profile, error) {
	displayName = CollapseWhitespace(displayName)
	visibleName := RemoveWhitespace(displayName)
	if visibleName == "" || strings.EqualFold(visibleName, RemoveWhitespace(FormerMemberName)) {
		return Profile{}, NewFieldError("displayName", "Choose a different name.")
	}
	if region, err := language.ParseRegion(country); err != nil || !region.IsCountry() {
		return Profile{}, NewFieldError("country", "Choose a country from the list.")
	}
	return Profile{DisplayName: displayName, Profession: profession, Country: country}, nil
}

// NormalizeEmail returns input in lower case without whitespace, or an error if it is not a bare email address.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(RemoveWhitespace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", NewFieldError("email", "Enter an address such as name@example.com.")
	}
	return email, nil
}
