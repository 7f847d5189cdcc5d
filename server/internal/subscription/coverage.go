package subscription

import (
	"fmt"
	"net/http"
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

// SelectCoverage returns an SQL expression for the Coverage at now of the enclosing query's `profiles` row.
// It is the one definition of coverage. A managed profile without a seat gets its reason from its user's seat.
func SelectCoverage(now time.Time) clause.Expr {
	return gorm.Expr(`COALESCE((
		SELECT CASE
			WHEN subscriptions.access_ends_at <= ? THEN 'planExpired'
			WHEN profiles.managed AND seat.profile_id IS NULL THEN 'noSeat'
			WHEN seat.seat_rank > subscriptions.seat_count THEN 'overSeatLimit'
			ELSE 'covered'
		END
		FROM ranked_memberships seat JOIN subscriptions ON subscriptions.id = seat.subscription_id
		WHERE seat.user_id = profiles.user_id AND (seat.profile_id = profiles.id OR seat.profile_id IS NULL)
		ORDER BY seat.profile_id NULLS LAST LIMIT 1
	), 'noPlan')`, now)
}

// GetCoverage returns the Coverage of profileID at now.
func GetCoverage(db *gorm.DB, profileID uuid.UUID, now time.Time) (Coverage, error) {
	var row struct{ Coverage Coverage }
	err := db.Model(&model.Profile{}).Select("? AS coverage", SelectCoverage(now)).Where("id = ?", profileID).Take(&row).Error
	if err != nil {
		return "", fmt.Errorf("read coverage of profile %s: %w", profileID, err)
	}
	return row.Coverage, nil
}

// HasOwnSeat reports whether userID has a seat on any plan, active or not.
func HasOwnSeat(db *gorm.DB, userID uuid.UUID) (bool, error) {
	seat, err := findOwnSeat(db, userID)
	return seat.ID != uuid.Nil, err
}
