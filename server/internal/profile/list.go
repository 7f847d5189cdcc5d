package profile

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/subscription"
)

// Details is a profile with its coverage, emails and alerts.
type Details struct {
	model.Profile
	Coverage subscription.Coverage
	Emails   []api.Email
	// Alerts includes deleted ones, in no order.
	Alerts []model.Alert
}

// detailsRow is one email with its profile. EmailID is nil for a profile without emails.
type detailsRow struct {
	model.Profile
	EmailID            *uuid.UUID
	Address            string
	Verified           bool
	VerificationSentAt *time.Time
	StoppedAt          *time.Time
	LastCheckedAt      *time.Time
	FreeCheckUsed      bool
	Alerts             []model.Alert `gorm:"serializer:json"`
}

// List returns userID's profiles in one query: their own first, and then the oldest first.
// One snapshot holds the emails and their alerts, so a check that commits meanwhile never looks like "nothing found".
// plan is subscription.GetSummary's result for userID.
func List(db *gorm.DB, userID uuid.UUID, plan *api.Subscription) ([]Details, error) {
	var rows []detailsRow
	err := db.Raw(`
		SELECT profiles.*, emails.id AS email_id, emails.address, emails.verified,
			emails.verification_sent_at, emails.stopped_at, emails.last_checked_at, emails.free_check_used,
			(SELECT json_agg(alert) FROM (
				SELECT id, email_id AS "EmailID", breach_name AS "BreachName", state, created_at AS "CreatedAt", deleted_at AS "DeletedAt"
				FROM alerts WHERE email_id = emails.id
			) alert) AS alerts
		FROM profiles
		LEFT JOIN watched_emails emails ON emails.profile_id = profiles.id
		WHERE profiles.user_id = ?
		ORDER BY profiles.managed, profiles.created_at, profiles.id, emails.created_at`, userID).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list profiles of user %s: %w", userID, err)
	}

	var profiles []Details
	for index, row := range rows {
		if index == 0 || row.ID != rows[index-1].ID {
			profiles = append(profiles, Details{Profile: row.Profile, Coverage: subscription.GetProfileCoverage(plan, row.Profile), Emails: []api.Email{}})
		}
		if row.EmailID != nil {
			profile := &profiles[len(profiles)-1]
			profile.Alerts = append(profile.Alerts, row.Alerts...)
			profile.Emails = append(profile.Emails, api.Email{
				BreachCount:        len(row.Alerts),
				ID:                 *row.EmailID,
				Address:            row.Address,
				Verified:           row.Verified,
				VerificationSentAt: row.VerificationSentAt,
				StoppedAt:          row.StoppedAt,
				LastCheckedAt:      row.LastCheckedAt,
				FreeCheckUsed:      row.FreeCheckUsed,
				CanCheck:           !row.FreeCheckUsed || profile.Coverage == subscription.Covered,
			})
		}
	}
	return profiles, nil
}
