// Package model holds the domain types, their rules and the errors that users can see.
package model

import (
	"fmt"
	"time"
)

// ErrorKind classifies an Error; the API maps each kind to one HTTP status.
type ErrorKind int

// The kinds of Error.
const (
	KindInternal ErrorKind = iota
	KindMalformed
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindGone
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// Error is a failure whose Message is fit to show to the user.
type Error struct {
	Kind       ErrorKind
	Code       string
	Message    string
	Details    []FieldError
	RetryAfter time.Duration
}

// FieldError describes what is wrong with the value at the dotted path Field.
type FieldError struct {
	Field   string
	Message string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

func newError(kind ErrorKind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// Errors that any operation can return.
var (
	ErrInternal     = newError(KindInternal, "internal_error", "Something went wrong on our side. Try again.")
	ErrUnavailable  = newError(KindUnavailable, "unavailable", "Canthus is briefly unavailable. Try again in a moment.")
	ErrMalformed    = newError(KindMalformed, "malformed_request", "The request could not be read.")
	ErrTooLarge     = newError(KindTooLarge, "request_too_large", "This is too large to send.")
	ErrNotFound     = newError(KindNotFound, "not_found", "This is no longer available.")
	ErrUnauthorized = newError(KindUnauthorized, "unauthorized", "Sign in to continue.")
	ErrEditorOnly   = newError(KindForbidden, "editor_only", "Only editors can do this.")
	ErrDuplicateID  = newError(KindConflict, "duplicate_id", "This could not be saved. Write it again as a new entry.")

	ErrUnknownCursor = newError(KindGone, "unknown_cursor", "This list has to be loaded again from the start.")
)

// Messages of a FieldError.
const (
	RequiredMessage    = "This is required."
	WrongFormatMessage = "This is not in the expected format."
)

// NewValidationError returns the error for one or more invalid fields. Its message repeats the first.
func NewValidationError(details []FieldError) *Error {
	message := fmt.Sprintf("Check the %s. %s", describeField(details[0].Field), details[0].Message)
	return &Error{Kind: KindInvalid, Code: "invalid_request", Message: message, Details: details}
}

// NewFieldError returns the error for one invalid field.
func NewFieldError(field, message string) *Error {
	return NewValidationError([]FieldError{{Field: field, Message: message}})
}

// NewRateLimitError returns the error for a request that may be repeated after retryAfter.
func NewRateLimitError(retryAfter time.Duration) *Error {
	delay := "a minute"
	if retryAfter > time.Minute {
		delay = fmt.Sprintf("%d minutes", (retryAfter+time.Minute-1)/time.Minute)
	}
	message := "Too many attempts. Try again in " + delay + "."
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message, RetryAfter: retryAfter}
}
