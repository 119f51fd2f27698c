package model

import (
	"github.com/google/uuid"
)

// FormerMemberName is shown in place of the name of a deleted account.
const FormerMemberName = "Former member"

// Member is the public part of an account. Its zero value is a deleted account.
type Member struct {
	UserID      *uuid.UUID
	DisplayName string
	Profession  string
	Role        Role
}

// NewMember returns the public part of user, which is nil for a deleted account.
func NewMember(user *User) Member {
	if user == nil {
		return Member{}
	}
	return Member{UserID: &user.ID, DisplayName: user.DisplayName, Profession: user.Profession, Role: user.Role}
}
