package watch

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/subscription"
)

// PushText is the text of every push, so that a lock screen reveals nothing.
const PushText = "New security alert — open the app"

type mailJob struct {
	NotificationID uuid.UUID `json:"notificationId"`
}

func (mailJob) Kind() string { return "watch_mail" }

// pushJob is for one phone, so that a retry does not repeat the push on the user's others.
type pushJob struct {
	SessionID uuid.UUID `json:"sessionId"`
}

func (pushJob) Kind() string { return "watch_push" }

// renewIfAppOpened renews a sweep's notification once its user has opened the app since. A sweep can take
// hours, and the notification says nothing about an alert that was stored after the user looked.
var renewIfAppOpened = clause.OnConflict{
	Columns:   []clause.Column{{Name: "user_id"}, {Name: "kind"}, {Name: "sweep_id"}},
	DoUpdates: clause.AssignmentColumns([]string{"created_at"}),
	Where: clause.Where{Exprs: []clause.Expression{
		gorm.Expr("notifications.created_at < (SELECT last_opened_at FROM users WHERE id = notifications.user_id)"),
	}},
}

// queueNotification enqueues a mail and the pushes in tx, unless this sweep has already notified userID of kind
// and they have not opened the app since.
func (s *Service) queueNotification(tx *gorm.DB, userID uuid.UUID, kind model.NotificationKind, sweepID uuid.UUID) error {
	notification := model.Notification{UserID: userID, Kind: kind, SweepID: sweepID}
	insertion := tx.Clauses(renewIfAppOpened).Create(&notification)
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return insertion.Error
	}
	if err := s.core.Queue.Enqueue(tx, mailJob{NotificationID: notification.ID}); err != nil {
		return err
	}
	if kind == model.NotificationWatchLoss || s.dependencies.Push == nil {
		return nil
	}

	var sessionIDs []uuid.UUID
	if err := s.selectPushSessions(tx).Where("user_id = ?", userID).Pluck("id", &sessionIDs).Error; err != nil {
		return err
	}
	for _, sessionID := range sessionIDs {
		if err := s.core.Queue.Enqueue(tx, pushJob{SessionID: sessionID}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) selectPushSessions(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Session{}).Where("push_token IS NOT NULL AND expires_at > ?", s.core.Clock.Now())
}

// deliverPush does nothing for a session that has ended or removed its token since the job was queued.
func (s *Service) deliverPush(ctx context.Context, job pushJob) error {
	db := s.core.DB.WithContext(ctx)
	var session model.Session
	err := s.selectPushSessions(db).Take(&session, "id = ?", job.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || s.dependencies.Push == nil {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read session %s: %w", job.SessionID, err)
	}

	err = s.dependencies.Push.Send(ctx, api.PushToken{Platform: *session.PushPlatform, Token: *session.PushToken}, PushText)
	if errors.Is(err, ErrPushTokenGone) {
		return auth.RemovePushToken(db.Where("push_token = ?", *session.PushToken))
	}
	if err != nil {
		s.core.Metrics.CountProviderError("push")
		return fmt.Errorf("push to session %s: %w", session.ID, err)
	}
	return nil
}

// deliverMail does nothing if the account has been deleted, or the notice is no longer true.
func (s *Service) deliverMail(ctx context.Context, job mailJob) error {
	db := s.core.DB.WithContext(ctx)
	var recipient struct {
		model.User
		Kind model.NotificationKind
	}
	err := db.Raw(`
		SELECT users.*, notifications.kind FROM notifications JOIN users ON users.id = notifications.user_id
		WHERE notifications.id = ?`, job.NotificationID).Take(&recipient).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read notification %s: %w", job.NotificationID, err)
	}

	var message mail.Message
	switch now := s.core.Clock.Now(); recipient.Kind {
	case model.NotificationAlert:
		message = newAlertMail(recipient.Email)
	case model.NotificationInactivity:
		if recipient.InactivityReminderDay == 0 {
			return nil
		}
		message = newInactivityMail(recipient.User, now)
	case model.NotificationWatchLoss:
		lost, err := listLostProfiles(db, recipient.ID, now)
		if err != nil || len(lost) == 0 {
			return err
		}
		message = newLossMail(recipient.Email, lost)
	}
	return s.core.SendMail(ctx, message)
}

func listLostProfiles(db *gorm.DB, userID uuid.UUID, now time.Time) ([]profile.Details, error) {
	plan, err := subscription.GetSummary(db, userID, now)
	if err != nil {
		return nil, err
	}
	profiles, err := profile.List(db, userID, plan)
	return slices.DeleteFunc(profiles, func(details profile.Details) bool { return !hasLostWatch(details) }), err
}
