package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/household"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/overview"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/subscription"
)

// ExportAccount returns everything that the server stores about the user.
func (s *Service) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	db, user, now := s.core.DB.WithContext(ctx), auth.GetUser(ctx), s.core.Clock.Now()
	userOverview, err := overview.Read(db, user, now)
	if err != nil {
		return nil, err
	}
	profiles, err := profile.List(db, user.ID, userOverview.Subscription)
	if err != nil {
		return nil, err
	}
	_, deletedAlerts := breach.SplitAlerts(profiles)
	export := api.AccountExport{
		ExportedAt:     now,
		Overview:       userOverview,
		DeletedAlerts:  deletedAlerts,
		FreeCheckDates: []time.Time{},
		Sessions:       []api.ExportedSession{},
	}

	err = errors.Join(
		db.Model(&model.FreeCheck{}).Where("user_id = ?", user.ID).Order("created_at").Pluck("created_at", &export.FreeCheckDates).Error,
		db.Model(&model.Session{}).Where("user_id = ?", user.ID).Order("created_at").Find(&export.Sessions).Error,
	)
	if err != nil {
		return nil, fmt.Errorf("list free checks and sessions of user %s: %w", user.ID, err)
	}

	userHousehold, err := household.Read(db, user.ID, now)
	switch {
	case err == nil:
		export.Household = &userHousehold
	case !errors.Is(err, subscription.ErrPlanRequired):
		return nil, err
	}
	return api.ExportAccount200JSONResponse(export), nil
}
