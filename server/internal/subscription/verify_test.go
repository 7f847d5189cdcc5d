package subscription_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/provider/store"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

func TestPurchaseGivesSeatsOfItsTier(t *testing.T) {
	for productID, expected := range map[string]int{"single.month": 1, "household.year": 6, "extended.month": 10} {
		t.Run(productID, func(t *testing.T) {
			f := newFixture(t)

			plan := testserver.Decode[api.Subscription](submitToken(f.sam, newTransaction(f.sam, productID).EncodeToken()))

			assert.Equal(t, api.SubscriptionStatusActive, plan.Status)
			assert.Equal(t, expected, plan.SeatCount)
		})
	}
}

func TestPurchaseTakesPeriodEndFromStore(t *testing.T) {
	f := newFixture(t)
	expected := f.Clock.Now().Add(17 * clock.Day)

	submitToken(f.sam, f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) { p.PeriodEnd = expected }))

	assert.WithinDuration(t, expected, f.getPlan(f.sam).PeriodEnd, 0)
}

func TestSandboxPurchaseIsMarked(t *testing.T) {
	f := newFixture(t)

	submitToken(f.sam, f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) { p.IsSandbox = true }))

	assert.True(t, f.getPlan(f.sam).Billing.IsSandbox)
}

func TestForgedTokenGrantsNothing(t *testing.T) {
	f := newFixture(t)

	submitToken(f.sam, "forged").RequireProblem(api.ProblemCodePurchaseInvalid)

	assert.Nil(t, f.sam.GetOverview().Subscription)
}

func TestProductThatIsNotAPlanGrantsNothing(t *testing.T) {
	f := newFixture(t)

	submitToken(f.sam, newTransaction(f.sam, "coins.month").EncodeToken()).RequireProblem(api.ProblemCodePurchaseInvalid)

	assert.Nil(t, f.sam.GetOverview().Subscription)
}

func TestRefundedPurchaseGrantsNothing(t *testing.T) {
	f := newFixture(t)
	token := f.payStore(newTransaction(f.sam, "single.month"), nil)
	f.applyEvent(fake.StoreEventRefund)

	submitToken(f.sam, token).RequireProblem(api.ProblemCodePurchaseInactive)

	assert.Nil(t, f.sam.GetOverview().Subscription)
}

func TestPendingPurchaseGrantsNothing(t *testing.T) {
	f := newFixture(t)
	token := f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) {
		p.Status, p.PeriodEnd = store.StatusPending, time.Time{}
	})

	submitToken(f.sam, token).RequireProblem(api.ProblemCodePurchasePending)

	assert.Nil(t, f.sam.GetOverview().Subscription)
}

func TestReplayedTokenDoesNotExtendPlan(t *testing.T) {
	f := newFixture(t)
	token := f.buyPlan("single.month")
	expected := f.getPlan(f.sam)
	f.Clock.Advance(10 * clock.Day)

	actual := testserver.Decode[api.Subscription](submitToken(f.sam, token))

	assert.Equal(t, expected, actual)
}

func TestReplayedTokenDoesNotUndoRefund(t *testing.T) {
	f := newFixture(t)
	token := f.buyPlan("single.month")
	f.applyEvent(fake.StoreEventRefund)

	submitToken(f.sam, token).RequireProblem(api.ProblemCodePurchaseInactive)

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestTokenOfAnotherAccountGrantsNothing(t *testing.T) {
	f := newFixture(t)
	alex := f.SignIn("alex@example.com")

	submitToken(alex, f.buyPlan("single.month")).RequireProblem(api.ProblemCodePurchaseOwnedByAnotherAccount)

	assert.Nil(t, alex.GetOverview().Subscription)
}

func TestPurchaseGoesToPayerWhenAnotherAccountSubmitsItFirst(t *testing.T) {
	f := newFixture(t)
	token := newTransaction(f.sam, "single.month").EncodeToken()

	submitToken(f.SignIn("alex@example.com"), token).RequireProblem(api.ProblemCodePurchaseOwnedByAnotherAccount)

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(f.sam).Status)
}

func TestPurchaseWithoutAccountGoesToOneOfSimultaneousClaimants(t *testing.T) {
	f := newFixture(t)
	claimants := []*testserver.Client{f.sam, f.SignIn("alex@example.com"), f.SignIn("jo@example.com")}
	token := f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) { p.AccountID = "" })

	counts := testserver.SendSimultaneously(len(claimants), func(index int) *testserver.Response {
		return submitToken(claimants[index], token)
	})

	assert.Equal(t, map[api.ProblemCode]int{"": 1, api.ProblemCodePurchaseOwnedByAnotherAccount: 2}, counts)
	assert.Equal(t, 1, f.CountRows("subscriptions"))
}

func TestRestoreClaimsPurchaseOfDeletedAccount(t *testing.T) {
	f := newFixture(t)
	token := f.buyPlan("single.month")
	require.NoError(t, f.DB.Delete(&model.User{}, "id = ?", f.sam.User.ID).Error)
	newAccount := f.SignIn("sam@example.com")

	submitToken(newAccount, token).RequireSuccess()

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(newAccount).Status)
}

func TestPaymentFromAnotherAccountMovesPurchase(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	alex := f.SignIn("alex@example.com")

	submitToken(alex, newTransaction(alex, "household.year").EncodeToken()).RequireSuccess()

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(alex).Status)
	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
	assert.Equal(t, api.SubscriptionTierSingle, f.getPlan(f.sam).Tier)
}

// payForReplacement makes payer pay for a purchase that replaces subscriptionID, as Google Play does.
func (f fixture) payForReplacement(payer *testserver.Client, productID string, status store.Status) string {
	transaction := newTransaction(payer, productID)
	transaction.SubscriptionID = "subscription-2"
	return f.payStore(transaction, func(p *store.Purchase) { p.ReplacedID, p.Status = subscriptionID, status })
}

func TestReplacementKeepsPlanID(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("extended.year")
	expectedID := f.getPlan(f.sam).ID

	submitToken(f.sam, f.payForReplacement(f.sam, "household.month", store.StatusActive)).RequireSuccess()

	assert.Equal(t, expectedID, f.getPlan(f.sam).ID)
	assert.Equal(t, api.SubscriptionTierHousehold, f.getPlan(f.sam).Tier)
}

func TestReplacementByAnotherAccountEndsPreviousPlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	alex := f.SignIn("alex@example.com")

	submitToken(alex, f.payForReplacement(alex, "household.year", store.StatusActive)).RequireSuccess()

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestReplacedTokenGrantsNothingWhenFirstSeenLater(t *testing.T) {
	f := newFixture(t)
	alex := f.SignIn("alex@example.com")
	replacedToken := f.payStore(newTransaction(f.sam, "single.year"), nil)
	submitToken(alex, f.payForReplacement(alex, "household.year", store.StatusActive)).RequireSuccess()

	response := submitToken(f.sam, replacedToken)

	response.RequireProblem(api.ProblemCodePurchaseOwnedByAnotherAccount)
	assert.Nil(t, f.sam.GetOverview().Subscription)
}

func TestPendingReplacementKeepsCurrentPlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	expected := f.getPlan(f.sam)

	submitToken(f.sam, f.payForReplacement(f.sam, "household.year", store.StatusPending)).RequireProblem(api.ProblemCodePurchasePending)

	assert.Equal(t, expected, f.getPlan(f.sam))
}

func TestLargerOfTwoActivePurchasesDecidesPlan(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	second := newTransaction(f.sam, "single.year")
	second.SubscriptionID = "subscription-2"

	submitToken(f.sam, second.EncodeToken()).RequireSuccess()

	assert.Equal(t, api.SubscriptionTierHousehold, f.getPlan(f.sam).Tier)
}

func TestPurchaseSucceedsAfterStoreOutage(t *testing.T) {
	f := newFixture(t)
	token := newTransaction(f.sam, "single.month").EncodeToken()
	f.AppStore.SetError(context.DeadlineExceeded)
	submitToken(f.sam, token).RequireProblem(api.ProblemCodeProviderUnavailable)
	f.AppStore.SetError(nil)

	submitToken(f.sam, token).RequireSuccess()
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	s := testserver.New(t, func(dependencies *server.Dependencies) { dependencies.Subscription.AppStore = nil })
	sam := s.SignIn("sam@example.com")

	submitToken(sam, newTransaction(sam, "single.month").EncodeToken()).RequireProblem(api.ProblemCodeProviderUnavailable)
}

func TestVerificationIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		submitToken(f.sam, "forged")
	}

	submitToken(f.sam, "forged").RequireProblem(api.ProblemCodeRateLimited)
}
