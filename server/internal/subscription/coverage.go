package subscription

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

// Problems for an operation that needs an active plan, or a seat on it.
var (
	ErrPlanRequired = problem.New(http.StatusForbidden, api.ProblemCodePlanRequired)
	ErrSeatRequired = problem.New(http.StatusForbidden, api.ProblemCodeSeatRequired)
)

// Coverage says whether a profile has a seat on an active plan.
// Every value except Covered is also the api.WatchReason why it has not.
type Coverage string

// Covered is the Coverage of a profile whose seat is within the limit of an active plan.
const Covered Coverage = "covered"

// Require returns nil for Covered, and otherwise the problem that says what is missing.
func (c Coverage) Require() error {
	switch api.WatchReason(c) {
	case api.WatchReason(Covered):
		return nil
	case api.WatchReasonNoSeat, api.WatchReasonOverSeatLimit:
		return ErrSeatRequired
	default:
		return ErrPlanRequired
	}
}

// GetProfileCoverage returns the Coverage of profile, where plan is GetSummary's result for the profile's user.
func GetProfileCoverage(plan *api.Subscription, profile model.Profile) Coverage {
	if plan == nil {
		return Coverage(api.WatchReasonNoPlan)
	}
	seatIndex := slices.IndexFunc(plan.Seats, func(seat api.Seat) bool { return seat.ProfileID != nil && *seat.ProfileID == profile.ID })
	switch {
	case plan.Status == api.SubscriptionStatusExpired:
		return Coverage(api.WatchReasonPlanExpired)
	case seatIndex < 0:
		return Coverage(api.WatchReasonNoSeat)
	case !plan.Seats[seatIndex].IsWithinLimit:
		return Coverage(api.WatchReasonOverSeatLimit)
	default:
		return Covered
	}
}

// SelectCovered is GetProfileCoverage for queries across users: an SQL condition that is true
// when the enclosing query's `profiles` row is Covered at now.
func SelectCovered(now time.Time) clause.Expr {
	return gorm.Expr(`EXISTS (
		SELECT FROM ranked_memberships seat JOIN subscriptions ON subscriptions.id = seat.subscription_id
		WHERE seat.user_id = profiles.user_id
			AND (seat.profile_id = profiles.id OR (seat.profile_id IS NULL AND NOT profiles.managed))
			AND seat.seat_rank <= subscriptions.seat_count AND subscriptions.access_ends_at > ?
	)`, now)
}

// GetCoverage returns the Coverage of profileID at now.
func GetCoverage(db *gorm.DB, profileID uuid.UUID, now time.Time) (Coverage, error) {
	var profile model.Profile
	if err := db.Take(&profile, "id = ?", profileID).Error; err != nil {
		return "", fmt.Errorf("read profile %s: %w", profileID, err)
	}
	plan, err := GetSummary(db, profile.UserID, now)
	return GetProfileCoverage(plan, profile), err
}

// HasOwnSeat reports whether userID has a seat on any plan, active or not.
func HasOwnSeat(db *gorm.DB, userID uuid.UUID) (bool, error) {
	seat, err := findOwnSeat(db, userID)
	return seat.ID != uuid.Nil, err
}
