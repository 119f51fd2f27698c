package model

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"
)

const shareLinkLifetime = 14 * 24 * time.Hour

// Errors of share links.
var (
	ErrShareLinkExpired = newError(KindGone, "share_link_expired", "This link has expired.")
	ErrNotPatientFacing = newError(KindInvalid, "not_patient_facing", "Only pages written for patients can be shared by link.")
)

// ShareLink gives whoever has Token access to one patient-facing item.
type ShareLink struct {
	Token     string `gorm:"primaryKey"`
	ItemID    string
	ItemTitle string
	CreatorID uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// NewShareLink returns a link to item with a 128-bit random token, or ErrNotPatientFacing.
func NewShareLink(item ContentItem, creatorID uuid.UUID, now time.Time) (ShareLink, error) {
	if !item.PatientFacing {
		return ShareLink{}, ErrNotPatientFacing
	}
	return ShareLink{
		Token:     rand.Text(),
		ItemID:    item.ID,
		ItemTitle: item.Title,
		CreatorID: creatorID,
		CreatedAt: now,
		ExpiresAt: now.Add(shareLinkLifetime),
	}, nil
}

// IsExpired reports whether the link has stopped working at now.
func (l ShareLink) IsExpired(now time.Time) bool {
	return !now.Before(l.ExpiresAt)
}
