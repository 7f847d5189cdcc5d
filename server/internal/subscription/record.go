package subscription

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/provider/store"
)

// recordPurchase stores latest, updates the plan of each user whom it affects, and returns its row.
//
// The owner is the first of these that exists: the account that the app attached to the latest
// payment, the stored owner, the owner of the purchase that it replaces, and claimantID.
func (s *Service) recordPurchase(ctx context.Context, latest snapshot, claimantID *uuid.UUID) (model.StorePurchase, error) {
	purchase := latest.row
	now := s.core.Clock.Now()
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// One purchase can affect several users. A single lock orders these short transactions,
		// which call no store.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended('store purchases', 0))").Error; err != nil {
			return err
		}
		stored, err := findPurchase(tx, purchase.Store, purchase.ExternalID)
		if err != nil {
			return err
		}
		if stored.IsReplaced || stored.VerifiedAt.After(purchase.VerifiedAt) {
			// The stored row is final, or a concurrent request has stored a newer answer.
			purchase, latest.state.ReplacedID = stored, ""
		}
		predecessor, err := findPurchase(tx, purchase.Store, latest.state.ReplacedID)
		if err != nil {
			return err
		}
		payerID, err := findUserID(tx, latest.state.AccountID)
		if err != nil {
			return err
		}
		purchase.UserID = cmp.Or(purchase.UserID, payerID, stored.UserID, predecessor.UserID, claimantID)
		userIDs, err := lockUsers(tx, purchase.UserID, stored.UserID, predecessor.UserID)
		if err != nil {
			return err
		}

		purchase.NeedsAcknowledgement = latest.state.NeedsAcknowledgement && isPaid(purchase) && purchase.UserID != nil
		if err := savePurchase(tx, stored, &purchase, now); err != nil {
			return err
		}
		if isPaid(purchase) && latest.state.ReplacedID != "" {
			if err := retirePredecessor(tx, purchase, latest.state.ReplacedID, now); err != nil {
				return err
			}
		}
		for _, userID := range userIDs {
			if err := updateSubscription(tx, userID, now); err != nil {
				return err
			}
		}
		if purchase.NeedsAcknowledgement && !stored.NeedsAcknowledgement {
			return s.core.Queue.Enqueue(tx, acknowledgementArgs{PurchaseID: purchase.ID})
		}
		return nil
	})
	if err != nil {
		return model.StorePurchase{}, fmt.Errorf("record %s purchase: %w", purchase.Store, err)
	}
	return purchase, nil
}

// findPurchase returns the zero value if no row has externalID.
func findPurchase(tx *gorm.DB, name api.Store, externalID string) (model.StorePurchase, error) {
	var purchase model.StorePurchase
	err := tx.Where("store = ? AND external_id = ? AND external_id <> ''", name, externalID).Find(&purchase).Error
	return purchase, err
}

// findUserID returns nil unless accountID is the ID of an existing user.
func findUserID(tx *gorm.DB, accountID string) (*uuid.UUID, error) {
	if uuid.Validate(accountID) != nil {
		return nil, nil
	}
	var userIDs []uuid.UUID
	err := tx.Model(&model.User{}).Where("id = ?", uuid.MustParse(accountID)).Pluck("id", &userIDs).Error
	if err != nil || len(userIDs) == 0 {
		return nil, err
	}
	return &userIDs[0], nil
}

// lockUsers locks the users among candidateIDs, which may be nil or repeated, and returns their IDs.
func lockUsers(tx *gorm.DB, candidateIDs ...*uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := tx.Model(&model.User{}).Clauses(database.ForUpdate).Where("id IN ?", candidateIDs).Order("id").Pluck("id", &userIDs).Error
	return userIDs, err
}

// savePurchase writes purchase over stored, which is the zero value for a new purchase.
func savePurchase(tx *gorm.DB, stored model.StorePurchase, purchase *model.StorePurchase, now time.Time) error {
	if stored.ID == uuid.Nil {
		return tx.Create(purchase).Error
	}
	if stored.UserID == nil || *stored.UserID == *purchase.UserID {
		purchase.ID = stored.ID
		return tx.Model(purchase).Select("*").Omit("created_at").Updates(purchase).Error
	}
	// The App Store keeps its ID when the same person subscribes again from another account.
	// The previous account keeps its row, ended and without that ID, as the history of its plan.
	columns := getRetirementColumns(now)
	columns["external_id"] = ""
	if err := tx.Model(&stored).Updates(columns).Error; err != nil {
		return err
	}
	return tx.Create(purchase).Error
}

// retirePredecessor ends the purchase with externalID, which successor replaces. It stores a row
// even for a purchase that is unknown so far, so that one payment can never fund two plans.
func retirePredecessor(tx *gorm.DB, successor model.StorePurchase, externalID string, now time.Time) error {
	return tx.Clauses(clause.OnConflict{
		Columns:     []clause.Column{{Name: "store"}, {Name: "external_id"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("external_id <> ''")}},
		DoUpdates:   clause.Assignments(getRetirementColumns(now)),
	}).Create(&model.StorePurchase{
		UserID:     successor.UserID,
		Store:      successor.Store,
		ExternalID: externalID,
		Tier:       successor.Tier,
		Period:     successor.Period,
		Status:     string(store.StatusExpired),
		IsReplaced: true,
		VerifiedAt: now,
	}).Error
}

func getRetirementColumns(now time.Time) map[string]any {
	return map[string]any{
		"is_replaced":         true,
		"status":              store.StatusExpired,
		"period_end":          gorm.Expr("LEAST(store_purchases.period_end, ?)", now),
		"is_auto_renewing":    false,
		"has_payment_problem": false,
	}
}
