package watch

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/metrics"
	"hearthwatch/server/internal/subscription"
)

// selectEligibleEmails starts a query of the `emails` that are verified, and whose `profiles` consent and are covered.
func selectEligibleEmails(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Table("watched_emails emails").
		Joins("JOIN profiles ON profiles.id = emails.profile_id").
		Where("emails.verified AND profiles.watch_consent_at IS NOT NULL").
		Where(subscription.SelectCovered(now))
}

// selectWatchedEmails narrows selectEligibleEmails to the `users` whose Watch is not paused.
func selectWatchedEmails(db *gorm.DB, now time.Time) *gorm.DB {
	return selectEligibleEmails(db, now).
		Joins("JOIN users ON users.id = emails.user_id").
		Where("users.last_opened_at > ?", now.Add(-auth.InactivityLimit))
}

// selectLostWatch is hasLostWatch as a condition on a `profiles` row.
func selectLostWatch(now time.Time) clause.Expr {
	return gorm.Expr("profiles.watch_consent_at IS NOT NULL AND NOT ?", subscription.SelectCovered(now))
}

// readOldestCheckAge counts an address that has never been checked from when it was added or given consent.
func (s *Service) readOldestCheckAge(ctx context.Context) ([]metrics.Sample, error) {
	now := s.core.Clock.Now()
	var oldest struct{ LastCheckedAt time.Time }
	err := selectWatchedEmails(s.core.DB.WithContext(ctx), now).
		Select(`COALESCE(
			min(COALESCE(emails.last_checked_at, GREATEST(emails.created_at, profiles.watch_consent_at))), ?
		) AS last_checked_at`, now).Scan(&oldest).Error
	if err != nil {
		return nil, fmt.Errorf("read oldest check: %w", err)
	}
	return []metrics.Sample{{Value: now.Sub(oldest.LastCheckedAt).Seconds()}}, nil
}
