package subscription

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/provider/store"
	"hearthwatch/server/internal/ratelimit"
)

var (
	errPurchaseInvalid  = problem.New(http.StatusUnprocessableEntity, api.ProblemCodePurchaseInvalid)
	errPurchaseInactive = problem.New(http.StatusUnprocessableEntity, api.ProblemCodePurchaseInactive)
	errPurchasePending  = problem.New(http.StatusConflict, api.ProblemCodePurchasePending)
	errAnotherAccount   = problem.New(http.StatusConflict, api.ProblemCodePurchaseOwnedByAnotherAccount)
)

// verificationLimit keeps one account from using up the stores' request quotas.
var verificationLimit = ratelimit.Rule{Name: "purchase verification", Limit: 60, Window: time.Hour}

// VerifyPurchase records a new, changed or restored purchase, and returns the user's plan.
// A purchase that belongs to another account is still recorded, for that account.
func (s *Service) VerifyPurchase(ctx context.Context, request api.VerifyPurchaseRequestObject) (api.VerifyPurchaseResponseObject, error) {
	userID := auth.GetUser(ctx).ID
	if err := s.core.Limiter.Consume(ctx, verificationLimit, userID.String()); err != nil {
		return nil, err
	}
	latest, err := s.fetchPurchaseByToken(ctx, request.Body.Store, request.Body.PurchaseToken)
	if errors.Is(err, store.ErrInvalidPurchase) {
		return nil, fmt.Errorf("%w: %w", errPurchaseInvalid, err)
	}
	if err != nil {
		return nil, err
	}
	purchase, err := s.recordPurchase(ctx, latest, &userID)
	if err != nil {
		return nil, err
	}

	now := s.core.Clock.Now()
	switch {
	case purchase.UserID != nil && *purchase.UserID != userID:
		return nil, errAnotherAccount
	case purchase.Status == string(store.StatusPending):
		return nil, errPurchasePending
	case getSeatCount(purchase, now) == 0:
		return nil, errPurchaseInactive
	}
	summary, err := GetSummary(s.core.DB.WithContext(ctx), userID, now)
	if err != nil {
		return nil, err
	}
	if summary == nil {
		return nil, fmt.Errorf("user %s has no seat after purchase %s", userID, purchase.ID)
	}
	return api.VerifyPurchase200JSONResponse(*summary), nil
}

func (s *Service) fetchPurchaseByToken(ctx context.Context, name api.Store, token string) (snapshot, error) {
	client, err := s.getStore(name)
	if err != nil {
		return snapshot{}, err
	}
	reference, err := client.ParseToken(token)
	if err != nil {
		return snapshot{}, err
	}
	return s.fetchPurchase(ctx, name, reference)
}
