package model

import (
	"maps"
	"reflect"
	"time"
)

// The keys of ContentItem.Details that record a clinical review.
const (
	reviewerKey   = "reviewedBy"
	reviewDateKey = "reviewedAt"
)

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
