package watch

import (
	"slices"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/subscription"
)

// noReason is the reason of an active Watch.
const noReason api.WatchReason = ""

// reasonsByProgress runs from the furthest from an active Watch to the closest.
var reasonsByProgress = []api.WatchReason{
	api.WatchReasonNoPlan,
	api.WatchReasonPlanExpired,
	api.WatchReasonNoSeat,
	api.WatchReasonOverSeatLimit,
	api.WatchReasonNoConsent,
	api.WatchReasonNoEmail,
	api.WatchReasonNoVerifiedEmail,
	api.WatchReasonInactive,
	noReason,
}

// GetProfileStatus returns the Watch status at now of one of user's profiles.
func GetProfileStatus(user model.User, details profile.Details, now time.Time) api.WatchStatus {
	return getStatus(user, []profile.Details{details}, now)
}

// GetUserStatus returns the status of the profile that is closest to active, with the emails of all of them.
// plan is nil for a user without one.
func GetUserStatus(user model.User, plan *api.Subscription, profiles []profile.Details, now time.Time) api.WatchStatus {
	switch {
	case len(profiles) > 0:
		return getStatus(user, profiles, now)
	case plan == nil:
		return newStatus(api.WatchReasonNoPlan)
	case plan.Status == api.SubscriptionStatusExpired:
		return newStatus(api.WatchReasonPlanExpired)
	default:
		return newStatus(api.WatchReasonNoConsent)
	}
}

// GetLoss returns the notice for the profiles that have lost Watch, or nil if there is none to show.
// Consent can be given only with coverage, so consent without coverage means that Watch was lost.
func GetLoss(profiles []profile.Details) *api.WatchLoss {
	var loss *api.WatchLoss
	for _, details := range profiles {
		if !hasLostWatch(details) || details.WatchLossDismissedAt != nil {
			continue
		}
		if loss == nil {
			loss = &api.WatchLoss{Reason: api.WatchReason(details.Coverage)}
		}
		loss.ProfileIds = append(loss.ProfileIds, details.ID)
	}
	return loss
}

func hasLostWatch(details profile.Details) bool {
	return details.WatchConsentAt != nil && details.Coverage != subscription.Covered
}

func getStatus(user model.User, profiles []profile.Details, now time.Time) api.WatchStatus {
	bestProgress := 0
	var watched []api.Email
	for _, details := range profiles {
		reason := getReason(user, details, now)
		bestProgress = max(bestProgress, slices.Index(reasonsByProgress, reason))
		if reason == noReason || reason == api.WatchReasonInactive {
			watched = append(watched, getVerifiedEmails(details)...)
		}
	}
	status := newStatus(reasonsByProgress[bestProgress])
	status.WatchedEmailCount = len(watched)
	for _, email := range watched {
		if email.LastCheckedAt != nil && (status.LastCheckedAt == nil || email.LastCheckedAt.Before(*status.LastCheckedAt)) {
			status.LastCheckedAt = email.LastCheckedAt
		}
	}
	return status
}

// getReason explains, for one profile, the conditions that selectWatchedEmails applies in SQL.
func getReason(user model.User, details profile.Details, now time.Time) api.WatchReason {
	switch {
	case details.Coverage != subscription.Covered:
		return api.WatchReason(details.Coverage)
	case details.WatchConsentAt == nil:
		return api.WatchReasonNoConsent
	case len(details.Emails) == 0:
		return api.WatchReasonNoEmail
	case len(getVerifiedEmails(details)) == 0:
		return api.WatchReasonNoVerifiedEmail
	case auth.IsInactive(user, now):
		return api.WatchReasonInactive
	default:
		return noReason
	}
}

func getVerifiedEmails(details profile.Details) []api.Email {
	return slices.DeleteFunc(slices.Clone(details.Emails), func(email api.Email) bool { return !email.Verified })
}

func newStatus(reason api.WatchReason) api.WatchStatus {
	switch reason {
	case noReason:
		return api.WatchStatus{State: api.WatchStateActive}
	case api.WatchReasonInactive:
		return api.WatchStatus{State: api.WatchStatePaused, Reason: &reason}
	default:
		return api.WatchStatus{State: api.WatchStateOff, Reason: &reason}
	}
}
