// Package problem defines the errors that clients see. A handler returns one, wrapped or not,
// and the server writes it as RFC 9457 problem details.
package problem

import (
	"math"
	"net/http"
	"time"

	"hearthwatch/server/internal/api"
)

// Problems that several domains share. Each domain declares its own beside the rule that returns them.
var (
	ErrInvalidRequest      = New(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	ErrUnauthenticated     = New(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
	ErrNotFound            = New(http.StatusNotFound, api.ProblemCodeNotFound)
	ErrBodyTooLarge        = New(http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
	ErrRateLimited         = New(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	ErrInternal            = New(http.StatusInternalServerError, api.ProblemCodeInternal)
	ErrUnavailable         = New(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	ErrProviderUnavailable = New(http.StatusServiceUnavailable, api.ProblemCodeProviderUnavailable)
	ErrMailUnavailable     = New(http.StatusServiceUnavailable, api.ProblemCodeMailUnavailable)
)

// Error is a refusal with an HTTP status and a stable code.
type Error struct {
	Status     int
	Code       api.ProblemCode
	Field      string
	RetryAfter time.Duration
}

// New returns a problem with the given HTTP status and code.
func New(status int, code api.ProblemCode) *Error {
	return &Error{Status: status, Code: code}
}

func (e *Error) Error() string {
	return string(e.Code)
}

// Is makes errors.Is compare problems by code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithField returns a copy that names the invalid property or parameter.
func (e *Error) WithField(field string) *Error {
	copied := *e
	copied.Field = field
	return &copied
}

// WithRetryAfter returns a copy that says when a retry can succeed.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	copied := *e
	copied.RetryAfter = delay
	return &copied
}

// ToAPI returns the response body.
func (e *Error) ToAPI() api.Problem {
	body := api.Problem{Status: e.Status, Title: http.StatusText(e.Status), Code: e.Code}
	if e.Field != "" {
		body.Field = &e.Field
	}
	if e.RetryAfter > 0 {
		body.RetryAfterSeconds = new(int(math.Ceil(e.RetryAfter.Seconds())))
	}
	return body
}
