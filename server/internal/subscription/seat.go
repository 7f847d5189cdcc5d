package subscription

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

// Problems of the operations that add a seat.
var (
	ErrOrganiserOnly   = problem.New(http.StatusForbidden, api.ProblemCodeOrganiserOnly)
	ErrNoSeatAvailable = problem.New(http.StatusConflict, api.ProblemCodeNoSeatAvailable)
	ErrAlreadyOnPlan   = problem.New(http.StatusConflict, api.ProblemCodeAlreadyOnPlan)
)

// AssignSeat gives one of the organiser's managed profiles a seat, unless it has one.
func (s *Service) AssignSeat(ctx context.Context, request api.AssignSeatRequestObject) (api.AssignSeatResponseObject, error) {
	userID, now := auth.GetUser(ctx).ID, s.core.Clock.Now()
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, userID); err != nil {
			return err
		}
		if err := requireManagedProfile(tx, userID, request.ProfileID); err != nil {
			return err
		}
		return seatProfile(tx, userID, request.ProfileID, now)
	})
	if err != nil {
		return nil, fmt.Errorf("assign seat to profile %s: %w", request.ProfileID, err)
	}
	return api.AssignSeat204Response{}, nil
}

// ReleaseSeat takes the seat from one of the user's managed profiles, and keeps its data.
// The user chose to stop Watch for it, so its consent ends too and no loss of Watch is reported.
func (s *Service) ReleaseSeat(ctx context.Context, request api.ReleaseSeatRequestObject) (api.ReleaseSeatResponseObject, error) {
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireManagedProfile(tx, auth.GetUser(ctx).ID, request.ProfileID); err != nil {
			return err
		}
		if err := tx.Model(&model.Profile{}).Where("id = ?", request.ProfileID).Update("watch_consent_at", nil).Error; err != nil {
			return err
		}
		return tx.Delete(&model.Membership{}, "profile_id = ?", request.ProfileID).Error
	})
	if err != nil {
		return nil, fmt.Errorf("release seat of profile %s: %w", request.ProfileID, err)
	}
	return api.ReleaseSeat204Response{}, nil
}

// SeatNewProfile is called in the transaction that registers a managed profile, with its user locked.
// It gives the profile a free seat if that user organises an active plan.
func SeatNewProfile(tx *gorm.DB, profile model.Profile, now time.Time) error {
	err := seatProfile(tx, profile.UserID, profile.ID, now)
	if errors.Is(err, ErrPlanRequired) || errors.Is(err, ErrOrganiserOnly) || errors.Is(err, ErrNoSeatAvailable) {
		return nil
	}
	return err
}

// AddMember gives userID a seat on subscriptionID, in the transaction tx, and returns it.
// It locks the user and then the plan, so concurrent calls cannot exceed the seat count.
// A member of that plan keeps their seat, and a seat on an expired plan is given up.
// It returns ErrPlanRequired, ErrAlreadyOnPlan or ErrNoSeatAvailable.
func AddMember(tx *gorm.DB, subscriptionID, userID uuid.UUID, now time.Time) (model.Membership, error) {
	if err := database.LockUser(tx, userID); err != nil {
		return model.Membership{}, err
	}
	plan, err := lockActiveSubscription(tx, subscriptionID, now)
	if err != nil {
		return model.Membership{}, err
	}
	current, err := findOwnSeat(tx, userID)
	if err != nil {
		return model.Membership{}, err
	}
	if current.SubscriptionID == plan.ID && current.Role == api.SeatRoleMember {
		return current, nil
	}

	var activePlanCount int64
	err = tx.Model(&model.Subscription{}).Where("id = ? AND access_ends_at > ?", current.SubscriptionID, now).Count(&activePlanCount).Error
	if err != nil {
		return model.Membership{}, fmt.Errorf("read subscription of user %s: %w", userID, err)
	}
	if activePlanCount > 0 {
		return model.Membership{}, ErrAlreadyOnPlan
	}
	if err := RequireFreeSeat(tx, plan); err != nil {
		return model.Membership{}, err
	}
	seat := model.Membership{SubscriptionID: plan.ID, UserID: userID, Role: api.SeatRoleMember, JoinedAt: now}
	err = replaceOwnSeat(tx, &seat)
	return seat, err
}

// LockOrganisedSubscription locks and returns the active plan that userID organises.
// It returns ErrOrganiserOnly for a member, and ErrPlanRequired for anyone else without one.
func LockOrganisedSubscription(tx *gorm.DB, userID uuid.UUID, now time.Time) (model.Subscription, error) {
	seat, err := findOwnSeat(tx, userID)
	if err != nil {
		return model.Subscription{}, err
	}
	if seat.Role == api.SeatRoleMember {
		return model.Subscription{}, ErrOrganiserOnly
	}
	return lockActiveSubscription(tx, seat.SubscriptionID, now)
}

// RequireFreeSeat returns ErrNoSeatAvailable if plan, which must be locked, is full.
func RequireFreeSeat(tx *gorm.DB, plan model.Subscription) error {
	freeSeatCount, err := CountFreeSeats(tx, plan)
	if err == nil && freeSeatCount == 0 {
		return ErrNoSeatAvailable
	}
	return err
}

// CountFreeSeats returns how many more seats plan can give.
func CountFreeSeats(tx *gorm.DB, plan model.Subscription) (int, error) {
	var usedSeatCount int64
	if err := tx.Model(&model.Membership{}).Where("subscription_id = ?", plan.ID).Count(&usedSeatCount).Error; err != nil {
		return 0, fmt.Errorf("count seats of subscription %s: %w", plan.ID, err)
	}
	return max(0, plan.SeatCount-int(usedSeatCount)), nil
}

func lockActiveSubscription(tx *gorm.DB, subscriptionID uuid.UUID, now time.Time) (model.Subscription, error) {
	var plan model.Subscription
	err := tx.Clauses(database.ForUpdate).Take(&plan, "id = ? AND access_ends_at > ?", subscriptionID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return plan, ErrPlanRequired
	}
	if err != nil {
		return plan, fmt.Errorf("lock subscription %s: %w", subscriptionID, err)
	}
	return plan, nil
}

// requireManagedProfile returns gorm.ErrRecordNotFound unless userID manages profileID.
func requireManagedProfile(db *gorm.DB, userID, profileID uuid.UUID) error {
	if err := db.Take(&model.Profile{}, "id = ? AND user_id = ? AND managed", profileID, userID).Error; err != nil {
		return fmt.Errorf("find managed profile %s: %w", profileID, err)
	}
	return nil
}

func seatProfile(tx *gorm.DB, userID, profileID uuid.UUID, now time.Time) error {
	plan, err := LockOrganisedSubscription(tx, userID, now)
	if err != nil {
		return err
	}
	var seatCount int64
	if err := tx.Model(&model.Membership{}).Where("profile_id = ?", profileID).Count(&seatCount).Error; err != nil {
		return fmt.Errorf("count seats of profile %s: %w", profileID, err)
	}
	if seatCount > 0 {
		return nil
	}
	if err := RequireFreeSeat(tx, plan); err != nil {
		return err
	}
	return insertManagedSeat(tx, plan, profileID, now)
}

func insertManagedSeat(tx *gorm.DB, plan model.Subscription, profileID uuid.UUID, now time.Time) error {
	err := tx.Create(&model.Membership{
		SubscriptionID: plan.ID,
		UserID:         plan.OrganiserUserID,
		ProfileID:      &profileID,
		Role:           api.SeatRoleManaged,
		JoinedAt:       now,
	}).Error
	if err != nil {
		return fmt.Errorf("seat profile %s: %w", profileID, err)
	}
	return nil
}

// findOwnSeat returns the zero value if userID has no seat.
func findOwnSeat(db *gorm.DB, userID uuid.UUID) (model.Membership, error) {
	var seat model.Membership
	if err := db.Find(&seat, "user_id = ? AND profile_id IS NULL", userID).Error; err != nil {
		return seat, fmt.Errorf("find seat of user %s: %w", userID, err)
	}
	return seat, nil
}

// replaceOwnSeat inserts seat after deleting its user's previous one, with whatever refers to that.
func replaceOwnSeat(tx *gorm.DB, seat *model.Membership) error {
	if err := tx.Delete(&model.Membership{}, "user_id = ? AND profile_id IS NULL", seat.UserID).Error; err != nil {
		return fmt.Errorf("delete seat of user %s: %w", seat.UserID, err)
	}
	if err := tx.Create(seat).Error; err != nil {
		return fmt.Errorf("seat user %s: %w", seat.UserID, err)
	}
	return nil
}
