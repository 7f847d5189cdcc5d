package firm

import (
	"context"
	"errors"
	"time"

	"hearthwatch/server/internal/api"
)

// subject is what a user asked to check. A domain check has only contact.website.
type subject struct {
	name string
	// Both numbers are empty if the user picked a warned firm or no search result.
	referenceNumber string
	companyNumber   string
	contact         contact
}

func (s subject) isFirm() bool { return s.name != "" }

// outcome is how and when a source answered.
type outcome struct {
	status    api.FirmSourceStatus
	checkedAt time.Time
}

var skippedOutcome = outcome{status: api.FirmSourceStatusSkipped}

// registerAnswer has the status "found" and no record if the register lists the
// subject's name but nothing ties the subject to that entry.
type registerAnswer struct {
	outcome
	record *Record
}

type domainAnswer struct {
	outcome
	site         site
	registeredAt time.Time
}

// warningAnswer's status says whether the whole list was searched; warnings can be set even if not.
type warningAnswer struct {
	outcome
	// warnings may be unrelated to the subject, because searches are loose.
	warnings []Warning
}

// evidence holds every source's answer about a subject.
type evidence struct {
	subject     subject
	warningList warningAnswer
	register    registerAnswer
	company     registerAnswer
	domains     []domainAnswer
}

// classifyError returns the status of a source that returned err.
func classifyError(err error) api.FirmSourceStatus {
	switch {
	case err == nil:
		return api.FirmSourceStatusFound
	case errors.Is(err, ErrNoMatch):
		return api.FirmSourceStatusNoMatch
	case errors.Is(err, ErrNotCovered):
		return api.FirmSourceStatusNotCovered
	case errors.Is(err, ErrNotConfigured):
		return api.FirmSourceStatusNotConfigured
	case errors.Is(err, context.DeadlineExceeded):
		return api.FirmSourceStatusTimeout
	default:
		return api.FirmSourceStatusFailed
	}
}

func isTransientFailure(status api.FirmSourceStatus) bool {
	return status == api.FirmSourceStatusTimeout || status == api.FirmSourceStatusFailed
}

// isDataMissing reports whether a source that was asked gave no answer.
func isDataMissing(status api.FirmSourceStatus) bool {
	return status != api.FirmSourceStatusFound && status != api.FirmSourceStatusNoMatch && status != api.FirmSourceStatusSkipped
}
