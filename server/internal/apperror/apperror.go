// Package apperror defines the coded errors that services return and transports map to responses.
package apperror

import (
	"fmt"
	"slices"
	"time"
)

// Kind is the class of an Error. The HTTP transport maps each Kind to one status code.
type Kind int

// The kinds of Error.
const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthorized
	KindPaymentRequired
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// The generic error of each Kind. errors.Is matches it against every Error of that Kind.
var (
	ErrInternal        = newGeneric(KindInternal, "internal_error", "internal server error")
	ErrInvalid         = newGeneric(KindInvalid, "invalid_request", "request is invalid")
	ErrUnauthorized    = newGeneric(KindUnauthorized, "unauthorized", "bearer token is missing, invalid or expired")
	ErrPaymentRequired = newGeneric(KindPaymentRequired, "plan_lapsed", "organization has no active plan")
	ErrForbidden       = newGeneric(KindForbidden, "forbidden", "actor may not perform this operation")
	ErrNotFound        = newGeneric(KindNotFound, "not_found", "resource does not exist")
	ErrConflict        = newGeneric(KindConflict, "conflict", "request conflicts with the current state")
	ErrTooLarge        = newGeneric(KindTooLarge, "too_large", "request exceeds a size limit")
	ErrRateLimited     = newGeneric(KindRateLimited, "rate_limited", "request rate exceeds the limit")
	ErrUnavailable     = newGeneric(KindUnavailable, "unavailable", "service is temporarily unavailable")
)

// FieldError describes one invalid field of a request.
type FieldError struct {
	Field   string
	Message string
}

// Error is an error whose Code and Message may be sent to a client.
// Its With methods return copies, so package-level values stay unchanged.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors []FieldError
	RetryAfter  time.Duration
	isGeneric   bool
}

// New returns an Error. code is a snake_case identifier that the app maps to the user's words.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

func newGeneric(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message, isGeneric: true}
}

func (e *Error) Error() string {
	return e.Message
}

// Is reports whether target has the same Code as e, or is the generic error of e's Kind.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && (other.Code == e.Code || (other.isGeneric && other.Kind == e.Kind))
}

// WithMessagef returns a copy of e with a formatted Message.
func (e *Error) WithMessagef(format string, arguments ...any) *Error {
	result := *e
	result.Message = fmt.Sprintf(format, arguments...)
	return &result
}

// WithField returns a copy of e with one more FieldError.
func (e *Error) WithField(field, message string) *Error {
	result := *e
	result.FieldErrors = append(slices.Clone(e.FieldErrors), FieldError{Field: field, Message: message})
	return &result
}

// WithRetryAfter returns a copy of e that tells the client to wait for delay before it retries.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

// NewInvalidField returns ErrInvalid for one field. message continues the field's name: "must not be empty".
func NewInvalidField(field, message string) *Error {
	return ErrInvalid.WithMessagef("%s %s", field, message).WithField(field, message)
}
