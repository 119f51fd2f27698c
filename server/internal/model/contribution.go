package model

import (
	"time"

	"github.com/google/uuid"
)

// ContributionState is the outcome of a contribution.
type ContributionState string

// The states of a contribution.
const (
	ContributionSubmitted ContributionState = "submitted"
	ContributionAccepted  ContributionState = "accepted"
	ContributionRejected  ContributionState = "rejected"
)

// ItemText is the part of an item that a suggested edit replaces.
type ItemText struct {
	Title   string `json:"title"`
	Summary string `json:"summary"`
	BodyMd  string `json:"bodyMd"`
}

// Contribution is a suggested edit or, with BaseVersion 0, a suggested item.
// Base is the text that its author edited; it is nil for a new item and for a version that the server does not have.
type Contribution struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	User        *User
	ItemID      *string
	BaseVersion int
	Base        *ItemText `gorm:"serializer:json"`
	ItemText
	Kind       string
	Comment    string
	State      ContributionState
	EditorNote string
	CreatedAt  time.Time
}

// IsNewItem reports whether the contribution suggests an item and not an edit.
func (c Contribution) IsNewItem() bool {
	return c.BaseVersion == 0
}

// IsOutdated reports whether publishing the suggested edit as it is could undo a change that led to latest.
func (c Contribution) IsOutdated(latest ItemVersion) bool {
	return latest.IsWithdrawn || c.Base == nil || *c.Base != latest.Item.GetText()
}

// ToNewItem returns the suggested item, under id and without details.
func (c Contribution) ToNewItem(id string) ContentItem {
	return ContentItem{
		ID:      id,
		Kind:    c.Kind,
		Title:   c.Title,
		Summary: c.Summary,
		Aliases: []string{},
		Tags:    []string{},
		BodyMd:  c.BodyMd,
		Details: map[string]any{},
	}
}
