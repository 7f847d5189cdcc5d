package subscription

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/provider/store"
)

// renewalHold is how long a renewing plan outlasts its period while the store cannot confirm the renewal.
const renewalHold = 3 * clock.Day

var seatCounts = map[api.SubscriptionTier]int{
	api.SubscriptionTierSingle:    1,
	api.SubscriptionTierHousehold: 6,
	api.SubscriptionTierExtended:  10,
}

// snapshot is one answer from a store.
type snapshot struct {
	state store.Purchase
	// row is state as a row, without its ID and owner.
	row model.StorePurchase
}

// newSnapshot returns store.ErrInvalidPurchase if state is not for one of the plans.
func newSnapshot(name api.Store, state store.Purchase, requestedAt time.Time) (snapshot, error) {
	tier, period, isPlan := parseProductID(state.ProductID)
	if !isPlan {
		return snapshot{}, fmt.Errorf("%w: product %q is not a plan", store.ErrInvalidPurchase, state.ProductID)
	}
	row := model.StorePurchase{
		Store:             name,
		ExternalID:        state.ID,
		IsSandbox:         state.IsSandbox,
		Tier:              tier,
		Period:            period,
		Status:            string(state.Status),
		PeriodEnd:         state.PeriodEnd,
		IsAutoRenewing:    state.IsAutoRenewing,
		HasPaymentProblem: state.HasPaymentProblem,
		VerifiedAt:        requestedAt,
	}
	if !isPaid(row) && row.PeriodEnd.After(requestedAt) {
		row.PeriodEnd = requestedAt
	}
	if renewalTier, renewalPeriod, isPlan := parseProductID(state.RenewalProductID); isPlan {
		row.RenewalTier, row.RenewalPeriod = &renewalTier, &renewalPeriod
	}
	return snapshot{state: state, row: row}, nil
}

// parseProductID splits a product ID such as "household.year", and reports whether it is a plan.
func parseProductID(productID string) (api.SubscriptionTier, api.SubscriptionPeriod, bool) {
	tierName, periodName, _ := strings.Cut(productID, ".")
	tier, period := api.SubscriptionTier(tierName), api.SubscriptionPeriod(periodName)
	return tier, period, tier.Valid() && period.Valid()
}

var paidStatuses = []string{string(store.StatusActive), string(store.StatusGrace)}

// isPaid reports whether the store gave access when it was last asked.
func isPaid(purchase model.StorePurchase) bool {
	return slices.Contains(paidStatuses, purchase.Status)
}

func getAccessEnd(purchase model.StorePurchase) time.Time {
	if isPaid(purchase) && purchase.IsAutoRenewing {
		return purchase.PeriodEnd.Add(renewalHold)
	}
	return purchase.PeriodEnd
}

// getSeatCount returns the seats that purchase gives at now, which is 0 once its access has ended.
func getSeatCount(purchase model.StorePurchase, now time.Time) int {
	if isPaid(purchase) && getAccessEnd(purchase).After(now) {
		return seatCounts[purchase.Tier]
	}
	return 0
}

func getReference(purchase model.StorePurchase) store.Reference {
	return store.Reference{ID: purchase.ExternalID, IsSandbox: purchase.IsSandbox}
}
