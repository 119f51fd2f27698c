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
