package watch

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/subscription"
)

// The days of inactivity on which a user is reminded to open the app.
const (
	firstReminderDay = 38
	finalReminderDay = 44
)

// notificationRetention outlasts the retries of a delivery.
const notificationRetention = 7 * clock.Day

// queueNotices notifies the users whose Watch is about to pause or has been lost.
func (s *Service) queueNotices(ctx context.Context, sweepID uuid.UUID) error {
	db, now := s.core.DB.WithContext(ctx), s.core.Clock.Now()
	err := errors.Join(
		// The final reminder goes first, so a user who is overdue for both gets only that one.
		s.notifyUsers(db, markReminded(finalReminderDay, now), model.NotificationInactivity, sweepID),
		s.notifyUsers(db, markReminded(firstReminderDay, now), model.NotificationInactivity, sweepID),
		s.notifyUsers(db, markLossNotified(now), model.NotificationWatchLoss, sweepID),
		clearRecoveredLosses(db, now),
		db.Delete(&model.Notification{}, "created_at < ?", now.Add(-notificationRetention)).Error,
	)
	if err != nil {
		return fmt.Errorf("queue notices: %w", err)
	}
	return nil
}

// notifyUsers queues a notification for each user id that the statement markUsers returns, in its transaction.
func (s *Service) notifyUsers(db *gorm.DB, markUsers func(tx *gorm.DB) *gorm.DB, kind model.NotificationKind, sweepID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		var userIDs []uuid.UUID
		if err := markUsers(tx).Scan(&userIDs).Error; err != nil {
			return err
		}
		for _, userID := range userIDs {
			if err := s.queueNotification(tx, userID, kind, sweepID); err != nil {
				return err
			}
		}
		return nil
	})
}

// markReminded selects by "at least day days", so a missed run only delays a reminder.
func markReminded(day int, now time.Time) func(tx *gorm.DB) *gorm.DB {
	return func(tx *gorm.DB) *gorm.DB {
		return tx.Raw(`
			UPDATE users SET inactivity_reminder_day = ?
			WHERE inactivity_reminder_day < ? AND last_opened_at <= ? AND EXISTS (?)
			RETURNING id`,
			day, day, now.Add(-time.Duration(day)*clock.Day),
			selectEligibleEmails(tx, now).Select("1").Where("emails.user_id = users.id"))
	}
}

func markLossNotified(now time.Time) func(tx *gorm.DB) *gorm.DB {
	return func(tx *gorm.DB) *gorm.DB {
		return tx.Raw(`
			UPDATE profiles SET watch_loss_notified_at = ?
			WHERE watch_loss_notified_at IS NULL AND ?
			RETURNING user_id`, now, selectLostWatch(now))
	}
}

// clearRecoveredLosses makes a later loss show and send a new notice.
func clearRecoveredLosses(db *gorm.DB, now time.Time) error {
	return db.Model(&model.Profile{}).
		Where("watch_loss_notified_at IS NOT NULL OR watch_loss_dismissed_at IS NOT NULL").Where(subscription.SelectCovered(now)).
		Updates(map[string]any{"watch_loss_notified_at": nil, "watch_loss_dismissed_at": nil}).Error
}
