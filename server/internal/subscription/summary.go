package subscription

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/model"
)

// summaryRow is one seat, with its subscription and purchase.
type summaryRow struct {
	model.StorePurchase
	SubscriptionID  uuid.UUID
	OrganiserUserID uuid.UUID
	SeatCount       int
	AccessEndsAt    time.Time
	SeatUserID      uuid.UUID
	Role            api.SeatRole
	JoinedAt        time.Time
	ProfileID       *uuid.UUID
	DisplayName     *string
	// KeyVersion is 0 until the organiser has created a household key.
	KeyVersion    int
	IsRotationDue bool
}

// GetSummary returns, in one query, the plan on which userID has a seat, or nil if there is none.
func GetSummary(db *gorm.DB, userID uuid.UUID, now time.Time) (*api.Subscription, error) {
	plan, _, err := GetSummaryAndKey(db, userID, now)
	return plan, err
}

// GetSummaryAndKey is GetSummary with the status of the plan's household key, or nil, which saves Home a query.
func GetSummaryAndKey(db *gorm.DB, userID uuid.UUID, now time.Time) (*api.Subscription, *api.HouseholdKeyStatus, error) {
	var rows []summaryRow
	err := db.Raw(`
		SELECT purchase.store, purchase.tier, purchase.period, purchase.status, purchase.period_end, purchase.is_sandbox,
			purchase.is_auto_renewing, purchase.has_payment_problem, purchase.renewal_tier, purchase.renewal_period,
			seat.subscription_id, subscriptions.organiser_user_id, subscriptions.seat_count, subscriptions.access_ends_at,
			seat.user_id AS seat_user_id, seat.role, seat.joined_at,
			profiles.id AS profile_id, profiles.display_name, household_keys.key_version, household_keys.is_rotation_due
		FROM memberships own
		JOIN subscriptions ON subscriptions.id = own.subscription_id
		JOIN store_purchases purchase ON purchase.id = subscriptions.store_purchase_id
		LEFT JOIN household_keys ON household_keys.subscription_id = own.subscription_id
		JOIN memberships seat ON seat.subscription_id = own.subscription_id
		LEFT JOIN profiles ON profiles.user_id = seat.user_id
			AND (profiles.id = seat.profile_id OR (seat.profile_id IS NULL AND NOT profiles.managed))
		WHERE own.user_id = ? AND own.profile_id IS NULL
		ORDER BY seat.role <> 'organiser', seat.sequence_number`, userID).Find(&rows).Error
	if err != nil {
		return nil, nil, fmt.Errorf("read subscription of user %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return nil, nil, nil
	}
	var key *api.HouseholdKeyStatus
	if rows[0].KeyVersion > 0 {
		key = &api.HouseholdKeyStatus{KeyVersion: rows[0].KeyVersion, IsRotationDue: rows[0].IsRotationDue}
	}
	return toAPISubscription(rows, userID, now), key, nil
}

func toAPISubscription(rows []summaryRow, userID uuid.UUID, now time.Time) *api.Subscription {
	plan := rows[0]
	summary := &api.Subscription{
		ID:        plan.SubscriptionID,
		Role:      api.SeatRoleMember,
		Tier:      plan.Tier,
		Period:    plan.Period,
		Status:    api.SubscriptionStatusActive,
		PeriodEnd: plan.PeriodEnd,
		SeatCount: plan.SeatCount,
	}
	if !plan.AccessEndsAt.After(now) {
		summary.Status = api.SubscriptionStatusExpired
	} else if plan.Status == string(api.SubscriptionStatusGrace) {
		summary.Status = api.SubscriptionStatusGrace
	}
	if plan.OrganiserUserID == userID {
		summary.Role = api.SeatRoleOrganiser
		summary.Billing = &api.Billing{
			Store:                plan.Store,
			IsAutoRenewing:       plan.IsAutoRenewing,
			IsSandbox:            plan.IsSandbox,
			HasPaymentProblem:    plan.HasPaymentProblem,
			IsRenewalUnconfirmed: plan.AccessEndsAt.After(now) && !plan.PeriodEnd.After(now),
			RenewalTier:          plan.RenewalTier,
			RenewalPeriod:        plan.RenewalPeriod,
		}
	}
	for index, row := range rows {
		summary.Seats = append(summary.Seats, api.Seat{
			ProfileID:     row.ProfileID,
			DisplayName:   row.DisplayName,
			Role:          row.Role,
			IsOwn:         row.SeatUserID == userID && row.Role != api.SeatRoleManaged,
			JoinedAt:      row.JoinedAt,
			IsWithinLimit: index < row.SeatCount,
		})
	}
	return summary
}
