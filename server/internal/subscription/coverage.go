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
	var seatCount int64
	if err := db.Model(&model.Membership{}).Where("user_id = ? AND profile_id IS NULL", userID).Count(&seatCount).Error; err != nil {
		return false, fmt.Errorf("count seats of user %s: %w", userID, err)
	}
	return seatCount > 0, nil
}

// SeatNewProfile is called in the transaction that registers a managed profile, with its user locked.
// It gives the profile a free seat if that user organises an active plan.
func SeatNewProfile(tx *gorm.DB, profile model.Profile, now time.Time) error {
	err := tx.Exec(`
		WITH plan AS (SELECT * FROM subscriptions WHERE organiser_user_id = @userID AND access_ends_at > @now FOR NO KEY UPDATE)
		INSERT INTO memberships (subscription_id, user_id, profile_id, role, joined_at)
		SELECT id, @userID, @profileID, 'managed', @now FROM plan
		WHERE seat_count > (SELECT count(*) FROM memberships WHERE subscription_id = plan.id)`,
		map[string]any{"userID": profile.UserID, "profileID": profile.ID, "now": now}).Error
	if err != nil {
		return fmt.Errorf("seat profile %s: %w", profile.ID, err)
	}
	return nil
}
