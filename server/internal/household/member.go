package household

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/subscription"
)

var (
	errOrganiserCannotLeave = problem.New(http.StatusConflict, api.ProblemCodeOrganiserCannotLeave)
	errOwnProfileRequired   = problem.New(http.StatusConflict, api.ProblemCodeOwnProfileRequired)
)

// RemoveMember ends a member's seat. Their device, score and reconnection invites go with it.
func (s *Service) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	db := s.core.DB.WithContext(ctx)
	subscriptionID, err := findOrganisedHousehold(db, auth.GetUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	seat, err := findMemberSeat(db, subscriptionID, request.ProfileID)
	if err != nil {
		return nil, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, seat.UserID); err != nil {
			return err
		}
		return tx.Delete(&model.Membership{}, "id = ?", seat.ID).Error
	})
	if err != nil {
		return nil, fmt.Errorf("remove member %s: %w", request.ProfileID, err)
	}
	return api.RemoveMember204Response{}, nil
}

// LeaveHousehold ends the user's own seat. They chose to, so their Watch consent ends too and no loss is reported.
func (s *Service) LeaveHousehold(ctx context.Context, _ api.LeaveHouseholdRequestObject) (api.LeaveHouseholdResponseObject, error) {
	userID := auth.GetUser(ctx).ID
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		seat, err := lockSeat(tx, userID)
		if err != nil {
			return err
		}
		if seat.Role == api.SeatRoleOrganiser {
			return errOrganiserCannotLeave
		}
		if err := updateOwnProfile(tx, userID, "watch_consent_at", nil); err != nil {
			return err
		}
		return tx.Delete(&model.Membership{}, "id = ?", seat.ID).Error
	})
	if err != nil {
		return nil, fmt.Errorf("leave household as user %s: %w", userID, err)
	}
	return api.LeaveHousehold204Response{}, nil
}

// lockSeat locks userID, so that their seat and sharing cannot change during tx, and returns the seat.
func lockSeat(tx *gorm.DB, userID uuid.UUID) (model.Membership, error) {
	if err := database.LockUser(tx, userID); err != nil {
		return model.Membership{}, err
	}
	return findSeat(tx, userID)
}

// findOrganisedHousehold returns the id of the household that userID organises, whether or not its plan is active.
func findOrganisedHousehold(db *gorm.DB, userID uuid.UUID) (uuid.UUID, error) {
	seat, err := findSeat(db, userID)
	switch {
	case errors.Is(err, subscription.ErrPlanRequired):
		return uuid.Nil, problem.ErrNotFound
	case err == nil && seat.Role != api.SeatRoleOrganiser:
		return uuid.Nil, subscription.ErrOrganiserOnly
	}
	return seat.SubscriptionID, err
}

// findMemberSeat returns gorm.ErrRecordNotFound unless profileID is the own profile of a member of subscriptionID.
func findMemberSeat(db *gorm.DB, subscriptionID, profileID uuid.UUID) (model.Membership, error) {
	var seat model.Membership
	err := db.Take(&seat, "subscription_id = ? AND role = ? AND user_id = (SELECT user_id FROM profiles WHERE id = ? AND NOT managed)",
		subscriptionID, api.SeatRoleMember, profileID).Error
	if err != nil {
		return seat, fmt.Errorf("find seat of profile %s: %w", profileID, err)
	}
	return seat, nil
}

func findOwnProfile(db *gorm.DB, userID uuid.UUID) (model.Profile, error) {
	var profile model.Profile
	err := db.Take(&profile, "user_id = ? AND NOT managed", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return profile, errOwnProfileRequired
	}
	if err != nil {
		return profile, fmt.Errorf("find own profile of user %s: %w", userID, err)
	}
	return profile, nil
}

func updateOwnProfile(tx *gorm.DB, userID uuid.UUID, column string, value any) error {
	return tx.Model(&model.Profile{}).Where("user_id = ? AND NOT managed", userID).Update(column, value).Error
}
