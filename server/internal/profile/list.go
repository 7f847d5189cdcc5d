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

// Details is a profile with its coverage and emails. The emails have no BreachCount.
type Details struct {
	model.Profile
	Coverage subscription.Coverage
	Emails   []api.Email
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
}

// List returns userID's profiles in one query: their own first, and then the oldest first.
// plan is subscription.GetSummary's result for userID.
func List(db *gorm.DB, userID uuid.UUID, plan *api.Subscription) ([]Details, error) {
	var rows []detailsRow
	err := db.Raw(`
		SELECT profiles.*, emails.id AS email_id, emails.address, emails.verified,
			emails.verification_sent_at, emails.stopped_at, emails.last_checked_at, emails.free_check_used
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
			profile.Emails = append(profile.Emails, api.Email{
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
