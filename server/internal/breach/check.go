package breach

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/ratelimit"
	"hearthwatch/server/internal/subscription"
)

const (
	freeCheckQuota       = 18
	freeCheckQuotaWindow = 30 * clock.Day
)

var (
	errFreeCheckUsed         = problem.New(http.StatusConflict, api.ProblemCodeFreeCheckUsed)
	errFreeCheckQuotaReached = problem.New(http.StatusTooManyRequests, api.ProblemCodeFreeCheckQuotaReached)

	// checksPerUser lets a full extended plan check all of its 30 addresses twice.
	checksPerUser = ratelimit.Rule{Name: "breach checks per user", Limit: 60, Window: time.Hour}
)

// CheckEmail looks one of the user's addresses up now. It sends no push, because the user is watching.
// Without coverage it consumes the address's free check, in the transaction that stores the alerts.
func (s *Service) CheckEmail(ctx context.Context, request api.CheckEmailRequestObject) (api.CheckEmailResponseObject, error) {
	db, now := s.core.DB.WithContext(ctx), s.core.Clock.Now()
	email, err := profile.FindEmail(db, auth.GetUser(ctx).ID, request.EmailID)
	if err != nil {
		return nil, err
	}
	coverage, err := subscription.GetCoverage(db, email.ProfileID, now)
	if err != nil {
		return nil, err
	}
	isFree := coverage != subscription.Covered
	if isFree {
		if err := requireFreeCheck(db, email, now); err != nil {
			return nil, err
		}
	}
	if err := s.core.Limiter.Consume(ctx, checksPerUser, email.UserID.String()); err != nil {
		return nil, err
	}

	result, err := s.LookUp(ctx, email.Address)
	if err != nil {
		return nil, fmt.Errorf("look up email %s: %w", email.ID, err)
	}
	check, err := storeCheck(db, email, result, isFree)
	if err != nil {
		return nil, fmt.Errorf("store check of email %s: %w", email.ID, err)
	}
	return api.CheckEmail200JSONResponse(check), nil
}

func storeCheck(db *gorm.DB, email model.WatchedEmail, result Result, isFree bool) (api.BreachCheck, error) {
	var newAlertCount, breachCount int64
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if isFree {
			if err := consumeFreeCheck(tx, email, result.CheckedAt); err != nil {
				return err
			}
		}
		if newAlertCount, err = StoreResult(tx, email.ID, result); err != nil {
			return err
		}
		return tx.Model(&model.Alert{}).Where("email_id = ?", email.ID).Count(&breachCount).Error
	})
	return api.BreachCheck{CheckedAt: result.CheckedAt, BreachCount: int(breachCount), NewAlertCount: int(newAlertCount)}, err
}

// consumeFreeCheck repeats requireFreeCheck under the user's lock, since other requests ran during the lookup.
func consumeFreeCheck(tx *gorm.DB, email model.WatchedEmail, now time.Time) error {
	if err := database.LockUser(tx, email.UserID); err != nil {
		return err
	}
	if err := requireFreeCheck(tx, email, now); err != nil {
		return err
	}
	if err := tx.Create(&model.FreeCheck{UserID: email.UserID, AddressHMAC: email.AddressHMAC}).Error; err != nil {
		return err
	}
	return tx.Model(&email).Update("free_check_used", true).Error
}

// requireFreeCheck returns a problem if email's free check is used, or its user has reached the quota.
func requireFreeCheck(db *gorm.DB, email model.WatchedEmail, now time.Time) error {
	var usage struct {
		IsUsed       bool
		RecentCount  int
		OldestRecent time.Time
	}
	err := db.Raw(`
		SELECT bool_or(address_hmac = @address) AS is_used,
			count(*) FILTER (WHERE created_at > @windowStart) AS recent_count,
			min(created_at) FILTER (WHERE created_at > @windowStart) AS oldest_recent
		FROM free_checks WHERE user_id = @userID`,
		map[string]any{"userID": email.UserID, "address": email.AddressHMAC, "windowStart": now.Add(-freeCheckQuotaWindow)},
	).Scan(&usage).Error
	switch {
	case err != nil:
		return fmt.Errorf("read free checks of user %s: %w", email.UserID, err)
	case usage.IsUsed:
		return errFreeCheckUsed
	case usage.RecentCount >= freeCheckQuota:
		return errFreeCheckQuotaReached.WithRetryAfter(usage.OldestRecent.Add(freeCheckQuotaWindow).Sub(now))
	}
	return nil
}
