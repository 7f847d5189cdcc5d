package subscription

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/provider/store"
)

// RefreshJob names the scheduled job that re-reads purchases daily and at the end of their period.
const RefreshJob = "purchase-refresh"

const (
	refreshInterval = clock.Day
	// recoveryWindow is how long the stores can still collect a failed or pending payment.
	recoveryWindow = 60 * clock.Day

	refreshConcurrency = 4
	// maxStoreFailureCount ends a run early for a store that is down or is limiting requests.
	maxStoreFailureCount = 20
)

// refreshDuePurchases re-reads each purchase whose period has ended, or that was last read a day ago.
func (s *Service) refreshDuePurchases(ctx context.Context) error {
	return database.WithAdvisoryLock(ctx, s.core.DB, RefreshJob, func() error {
		var errs []error
		for name := range s.stores {
			errs = append(errs, s.refreshStore(ctx, name))
		}
		return errors.Join(errs...)
	})
}

// refreshStore re-reads the due purchases of one store, and returns the first error.
func (s *Service) refreshStore(ctx context.Context, name api.Store) error {
	purchases, err := findDuePurchases(s.core.DB.WithContext(ctx), name, s.core.Clock.Now())
	if err != nil {
		return err
	}
	var failureCount atomic.Int32
	var group errgroup.Group
	group.SetLimit(refreshConcurrency)
	for _, purchase := range purchases {
		if failureCount.Load() >= maxStoreFailureCount {
			break
		}
		group.Go(func() error {
			err := s.refreshPurchase(ctx, purchase)
			if errors.Is(err, problem.ErrProviderUnavailable) {
				failureCount.Add(1)
			}
			return err
		})
	}
	return group.Wait()
}

// findDuePurchases orders its result at random, so that purchases that always fail cannot block the rest.
func findDuePurchases(db *gorm.DB, name api.Store, now time.Time) ([]model.StorePurchase, error) {
	var purchases []model.StorePurchase
	err := db.Where("store = ? AND user_id IS NOT NULL AND NOT is_replaced", name).
		Where("status IN ? OR GREATEST(period_end, created_at) > ?", paidStatuses, now.Add(-recoveryWindow)).
		Where("verified_at <= ? OR (status IN ? AND period_end <= ?)", now.Add(-refreshInterval), paidStatuses, now).
		Order("random()").Find(&purchases).Error
	if err != nil {
		return nil, fmt.Errorf("find due %s purchases: %w", name, err)
	}
	return purchases, nil
}

func (s *Service) refreshPurchase(ctx context.Context, purchase model.StorePurchase) error {
	requestedAt := s.core.Clock.Now()
	latest, err := s.fetchPurchase(ctx, purchase.Store, getReference(purchase))
	// Stores forget old purchases. A refusal can also mean that the server is misconfigured,
	// so it never ends access early.
	if errors.Is(err, store.ErrInvalidPurchase) && getSeatCount(purchase, requestedAt) == 0 {
		purchase.Status, purchase.VerifiedAt = string(store.StatusExpired), requestedAt
		latest, err = snapshot{row: purchase}, nil
	}
	if err != nil {
		return fmt.Errorf("refresh purchase %s: %w", purchase.ID, err)
	}
	_, err = s.recordPurchase(ctx, latest, nil)
	return err
}
