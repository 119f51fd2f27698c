package model

import (
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
)

// DirectoryState says whether an entry is shown in the directory.
type DirectoryState string

// The states of a directory entry.
const (
	DirectoryPending DirectoryState = "pending"
	DirectoryListed  DirectoryState = "listed"
	DirectoryRemoved DirectoryState = "removed"
)

// Listing is the part of a directory entry that its owner edits.
type Listing struct {
	Name       string
	Specialty  string
	Region     string
	ContactURL string
}

// DirectoryEntry is a user's entry. Version counts the owner's changes, so that a decision applies to the one it read.
type DirectoryEntry struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Listing
	FoldedRegion string
	State        DirectoryState
	EditorNote   string
	Version      int
	UpdatedAt    time.Time
}

var (
	contactSchemePattern = regexp.MustCompile(`(?i)^(mailto|tel):`)
	// trunkPrefixPattern matches the "(0)" in "+44 (0)20…", which is not dialed after a country code.
	trunkPrefixPattern    = regexp.MustCompile(`^(\+\d+)\(0\)`)
	phoneSeparatorPattern = regexp.MustCompile(`[().\p{Pd}]`)
	phoneNumberPattern    = regexp.MustCompile(`^\+?\d{5,15}$`)
	hostNamePattern       = regexp.MustCompile(`^([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$`)
)

// NormalizeContactURL converts a phone number, an email address or a site to a tel, mailto or https URL.
func NormalizeContactURL(input string) (string, error) {
	address := contactSchemePattern.ReplaceAllString(RemoveWhitespace(input), "")
	digits := phoneSeparatorPattern.ReplaceAllString(trunkPrefixPattern.ReplaceAllString(address, "$1"), "")
	if phoneNumberPattern.MatchString(digits) {
		return "tel:" + digits, nil
	}
	if email, err := NormalizeEmail(address); err == nil && !strings.ContainsAny(email, "/?&%#") {
		return "mailto:" + email, nil
	}
	if !strings.Contains(input, "://") {
		input = "https://" + input
	}
	site, err := url.Parse(input)
	if err != nil || site.Scheme != "https" || site.User != nil || !hostNamePattern.MatchString(site.Hostname()) {
		return "", NewFieldError("contactUrl", "Enter an https website, an email address or a phone number.")
	}
	return site.String(), nil
}
