package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// ReportState is the outcome of a report.
type ReportState string

// The states of a report.
const (
	ReportOpen      ReportState = "open"
	ReportUpheld    ReportState = "upheld"
	ReportDismissed ReportState = "dismissed"
)

// ReasonPatientData is the reason for which one report hides a post.
const ReasonPatientData = "patientData"

const reportCountToHide = 3

// Report is one user's complaint about one post.
type Report struct {
	ID         uuid.UUID
	PostID     uuid.UUID
	ReporterID *uuid.UUID
	Reporter   *User
	Reason     string
	State      ReportState
	CreatedAt  time.Time
}

// ReportedPost is an entry of the report queue. PreviousPost is nil for an opening post.
type ReportedPost struct {
	PostView
	ThreadTitle       string
	IsThreadLocked    bool
	IsAuthorSuspended bool
	PreviousPost      *PostView `gorm:"-"`
	Reports           []Report  `gorm:"-"`
}

// ShouldHidePost reports whether openReports hide their post until an editor rules on it.
func ShouldHidePost(openReports []Report) bool {
	return len(openReports) >= reportCountToHide ||
		slices.ContainsFunc(openReports, func(report Report) bool { return report.Reason == ReasonPatientData })
}
