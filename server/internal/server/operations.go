package server

import (
	"context"
	"fmt"

	"hearthwatch/server/internal/account"
	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/core"
	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/household"
	"hearthwatch/server/internal/overview"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/internal/watch"
)

// Embedded fields need distinct names, and each domain's type is called Service.
type (
	accountOperations      = account.Service
	authOperations         = auth.Service
	breachOperations       = breach.Service
	firmOperations         = firm.Service
	householdOperations    = household.Service
	overviewOperations     = overview.Service
	profileOperations      = profile.Service
	subscriptionOperations = subscription.Service
	watchOperations        = watch.Service
)

// operations implements api.StrictServerInterface with the methods of every domain.
type operations struct {
	healthOperations
	*accountOperations
	*authOperations
	*breachOperations
	*firmOperations
	*householdOperations
	*overviewOperations
	*profileOperations
	*subscriptionOperations
	*watchOperations
}

type healthOperations struct {
	core *core.Core
}

func (healthOperations) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h healthOperations) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.core.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("%w: %w", problem.ErrUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
