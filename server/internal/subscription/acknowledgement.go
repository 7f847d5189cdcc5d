package subscription

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hearthwatch/server/internal/model"
)

type acknowledgementArgs struct {
	PurchaseID uuid.UUID `json:"purchaseId"`
}

func (acknowledgementArgs) Kind() string { return "purchase_acknowledgement" }

// acknowledgePurchase tells the store that the plan was delivered.
// It reads the store's state first, so a repeated job acknowledges nothing twice.
func (s *Service) acknowledgePurchase(ctx context.Context, args acknowledgementArgs) error {
	db := s.core.DB.WithContext(ctx)
	var purchase model.StorePurchase
	if err := db.Take(&purchase, "id = ?", args.PurchaseID).Error; err != nil {
		return fmt.Errorf("find purchase %s: %w", args.PurchaseID, err)
	}
	latest, err := s.fetchPurchase(ctx, purchase.Store, getReference(purchase))
	if err != nil {
		return fmt.Errorf("read purchase %s: %w", purchase.ID, err)
	}
	if latest.state.NeedsAcknowledgement && isPaid(latest.row) {
		if err := s.stores[purchase.Store].AcknowledgePurchase(ctx, latest.state); err != nil {
			s.core.Metrics.CountProviderError(string(purchase.Store))
			return fmt.Errorf("acknowledge purchase %s: %w", purchase.ID, err)
		}
	}
	return db.Model(&purchase).Update("needs_acknowledgement", false).Error
}
