package breach

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/profile"
)

// StoreResult marks emailID as checked, and creates an alert for each breach that it has never had one for.
// The free check, a plan's check and Watch all store their results here.
func StoreResult(tx *gorm.DB, emailID uuid.UUID, result Result) (newAlertCount int64, err error) {
	update := tx.Exec("UPDATE watched_emails SET last_checked_at = GREATEST(last_checked_at, ?) WHERE id = ?", result.CheckedAt, emailID)
	if update.Error != nil {
		return 0, fmt.Errorf("mark email %s as checked: %w", emailID, update.Error)
	}
	if update.RowsAffected == 0 {
		return 0, problem.ErrNotFound
	}
	if len(result.BreachNames) == 0 {
		return 0, nil
	}
	insertion := tx.Exec(`
		INSERT INTO alerts (email_id, breach_name, state, created_at)
		SELECT ?, name, ?, ? FROM breaches WHERE name IN ?
		ON CONFLICT (email_id, breach_name) DO NOTHING`,
		emailID, api.AlertStateNew, result.CheckedAt, result.BreachNames)
	if insertion.Error != nil {
		return 0, fmt.Errorf("create alerts for email %s: %w", emailID, insertion.Error)
	}
	return insertion.RowsAffected, nil
}

// SetAlertState changes every given alert, or none if any is not the user's.
func (s *Service) SetAlertState(ctx context.Context, request api.SetAlertStateRequestObject) (api.SetAlertStateResponseObject, error) {
	alertIDs := slices.Clone(request.Body.AlertIds)
	slices.SortFunc(alertIDs, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return updateAlerts(tx, auth.GetUser(ctx).ID, slices.Compact(alertIDs), "state", request.Body.State)
	})
	if err != nil {
		return nil, err
	}
	return api.SetAlertState204Response{}, nil
}

// DeleteAlert hides an alert.
func (s *Service) DeleteAlert(ctx context.Context, request api.DeleteAlertRequestObject) (api.DeleteAlertResponseObject, error) {
	err := updateAlerts(s.core.DB.WithContext(ctx), auth.GetUser(ctx).ID, []uuid.UUID{request.AlertID}, "deleted_at", s.core.Clock.Now())
	if err != nil {
		return nil, err
	}
	return api.DeleteAlert204Response{}, nil
}

// updateAlerts sets column on the distinct alertIDs, and returns problem.ErrNotFound unless all are visible to userID.
func updateAlerts(db *gorm.DB, userID uuid.UUID, alertIDs []uuid.UUID, column string, value any) error {
	update := db.Model(&model.Alert{}).
		Where("id IN ? AND deleted_at IS NULL", alertIDs).
		Where("email_id IN (SELECT id FROM watched_emails WHERE user_id = ?)", userID).
		Update(column, value)
	if update.Error != nil {
		return fmt.Errorf("set %s of %d alerts: %w", column, len(alertIDs), update.Error)
	}
	if int(update.RowsAffected) != len(alertIDs) {
		return problem.ErrNotFound
	}
	return nil
}

// SplitAlerts returns the API's view of the alerts of profiles, in no order.
func SplitAlerts(profiles []profile.Details) (visible, deleted []api.Alert) {
	visible, deleted = []api.Alert{}, []api.Alert{}
	for _, details := range profiles {
		for _, stored := range details.Alerts {
			alert := api.Alert{
				ID:         stored.ID,
				ProfileID:  details.ID,
				EmailID:    stored.EmailID,
				BreachName: stored.BreachName,
				State:      stored.State,
				CreatedAt:  stored.CreatedAt,
			}
			if stored.DeletedAt == nil {
				visible = append(visible, alert)
			} else {
				deleted = append(deleted, alert)
			}
		}
	}
	return visible, deleted
}
