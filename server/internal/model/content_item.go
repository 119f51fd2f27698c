package model

import (
	"maps"
	"reflect"
	"time"

	"github.com/google/uuid"
)

// The keys of ContentItem.Details that record a clinical review.
const (
	reviewerKey   = "reviewedBy"
	reviewDateKey = "reviewedAt"
)

// ContentItem is an article, image, definition or patient page.
type ContentItem struct {
	ID            string         `json:"id"`
	Kind          string         `json:"kind"`
	Title         string         `json:"title"`
	Summary       string         `json:"summary"`
	Aliases       []string       `json:"aliases"`
	Tags          []string       `json:"tags"`
	BodyMd        string         `json:"bodyMd"`
	MediaKeys     []string       `json:"mediaKeys"`
	Details       map[string]any `json:"details"`
	PatientFacing bool           `json:"patientFacing"`
	ReviewStatus  string         `json:"reviewStatus"`
	Version       int            `json:"version"`
	UpdatedAt     time.Time      `json:"updatedAt"`
}

// ItemVersion is one version of a content item. EditorID is nil for a bundled version.
type ItemVersion struct {
	ItemID      string      `gorm:"primaryKey"`
	Version     int         `gorm:"primaryKey"`
	Item        ContentItem `gorm:"serializer:json"`
	IsWithdrawn bool
	EditorID    *uuid.UUID
	Editor      *User
}

// WithReview returns a copy of the item that reviewerName reviewed on reviewDate.
func (i ContentItem) WithReview(reviewerName string, reviewDate time.Time) ContentItem {
	i.ReviewStatus, i.Details = "reviewed", maps.Clone(i.Details)
	i.Details[reviewerKey], i.Details[reviewDateKey] = reviewerName, reviewDate.Format(time.DateOnly)
	return i
}

// WithoutReview returns an unreviewed copy of the item.
func (i ContentItem) WithoutReview() ContentItem {
	i.ReviewStatus, i.Details = "unreviewed", maps.Clone(i.Details)
	delete(i.Details, reviewerKey)
	delete(i.Details, reviewDateKey)
	return i
}

// HasSameContent reports whether the items differ at most in version and update time.
func (i ContentItem) HasSameContent(other ContentItem) bool {
	other.Version, other.UpdatedAt = i.Version, i.UpdatedAt
	return reflect.DeepEqual(i, other)
}

// GetText returns the part of the item that a suggested edit replaces.
func (i ContentItem) GetText() ItemText {
	return ItemText{Title: i.Title, Summary: i.Summary, BodyMd: i.BodyMd}
}
