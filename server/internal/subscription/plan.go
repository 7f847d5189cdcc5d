package subscription

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
)

// updateSubscription derives the plan of userID, who is locked, from their best purchase.
// A lapse or a downgrade changes no seat: coverage applies the limit and the end date.
func updateSubscription(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	var purchases []model.StorePurchase
	if err := tx.Find(&purchases, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("read purchases of user %s: %w", userID, err)
	}
	var previous model.Subscription
	if err := tx.Clauses(database.ForUpdate).Find(&previous, "organiser_user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("lock subscription of user %s: %w", userID, err)
	}

	best := slices.MaxFunc(purchases, func(a, b model.StorePurchase) int {
		return cmp.Or(
			cmp.Compare(getSeatCount(a, now), getSeatCount(b, now)),
			getAccessEnd(a).Compare(getAccessEnd(b)),
			a.CreatedAt.Compare(b.CreatedAt),
		)
	})
	isActive := getSeatCount(best, now) > 0
	if !isActive && previous.ID == uuid.Nil {
		return nil
	}

	plan := model.Subscription{
		ID:              previous.ID,
		OrganiserUserID: userID,
		StorePurchaseID: best.ID,
		SeatCount:       seatCounts[best.Tier],
		AccessEndsAt:    getAccessEnd(best),
	}
	if err := saveSubscription(tx, &plan); err != nil {
		return fmt.Errorf("save subscription of user %s: %w", userID, err)
	}
	if !isActive {
		return nil
	}
	if err := seatOrganiser(tx, plan, now); err != nil {
		return err
	}
	if plan.SeatCount > previous.SeatCount {
		return seatManagedProfiles(tx, plan, now)
	}
	return nil
}

func saveSubscription(tx *gorm.DB, plan *model.Subscription) error {
	if plan.ID == uuid.Nil {
		return tx.Create(plan).Error
	}
	return tx.Model(plan).Select("store_purchase_id", "seat_count", "access_ends_at").Updates(plan).Error
}

// seatOrganiser seats the organiser of plan. They leave any other plan, since they have paid for this one.
func seatOrganiser(tx *gorm.DB, plan model.Subscription, now time.Time) error {
	seat, err := findOwnSeat(tx, plan.OrganiserUserID)
	if err != nil || seat.SubscriptionID == plan.ID {
		return err
	}
	return replaceOwnSeat(tx, &model.Membership{
		SubscriptionID: plan.ID,
		UserID:         plan.OrganiserUserID,
		Role:           api.SeatRoleOrganiser,
		JoinedAt:       now,
	})
}

// seatManagedProfiles gives the free seats of plan to its organiser's managed profiles, oldest first.
func seatManagedProfiles(tx *gorm.DB, plan model.Subscription, now time.Time) error {
	freeSeatCount, err := CountFreeSeats(tx, plan)
	if err != nil {
		return err
	}
	var profileIDs []uuid.UUID
	err = tx.Model(&model.Profile{}).
		Where("user_id = ? AND managed", plan.OrganiserUserID).
		Where("NOT EXISTS (SELECT FROM memberships WHERE memberships.profile_id = profiles.id)").
		Order("created_at, id").Limit(freeSeatCount).Pluck("id", &profileIDs).Error
	if err != nil {
		return fmt.Errorf("read unseated profiles of user %s: %w", plan.OrganiserUserID, err)
	}
	for _, profileID := range profileIDs {
		if err := insertManagedSeat(tx, plan, profileID, now); err != nil {
			return err
		}
	}
	return nil
}
