package subscription_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/provider/store"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/test/fake"
)

// advancePastPeriodEnd moves the clock to offset after the end of sam's period.
func (f fixture) advancePastPeriodEnd(offset time.Duration) {
	f.Clock.Advance(f.getPlan(f.sam).PeriodEnd.Sub(f.Clock.Now()) + offset)
}

func TestRefreshReadsRenewalAtPeriodEnd(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.advancePastPeriodEnd(-time.Hour)
	f.RunJob(subscription.RefreshJob)
	f.advancePastPeriodEnd(time.Minute)

	f.RunJob(subscription.RefreshJob)

	assert.Greater(t, f.getPlan(f.sam).PeriodEnd, f.Clock.Now().Add(27*clock.Day))
}

func TestRefreshFindsRefundWithinADay(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	f.applyEvent(fake.StoreEventRefund)
	f.Clock.Advance(clock.Day)

	f.RunJob(subscription.RefreshJob)

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestRefreshDoesNotAskStoreBeforePurchaseIsDue(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	f.AppStore.SetError(context.DeadlineExceeded)
	f.Clock.Advance(23 * time.Hour)

	require.NoError(t, f.App.Scheduler.RunJob(t.Context(), subscription.RefreshJob))
}

func TestRefreshFindsRecoveredPayment(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.applyEvent(fake.StoreEventGrace)
	f.Clock.Advance(20 * clock.Day)
	f.RunJob(subscription.RefreshJob)
	require.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
	f.payStore(newTransaction(f.sam, "single.month"), nil)
	f.Clock.Advance(clock.Day)

	f.RunJob(subscription.RefreshJob)

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(f.sam).Status)
}

func TestPlanHoldsWhileStoreIsUnreachable(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.AppStore.SetError(context.DeadlineExceeded)
	f.advancePastPeriodEnd(3*clock.Day - time.Minute)

	require.Error(t, f.App.Scheduler.RunJob(t.Context(), subscription.RefreshJob))

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(f.sam).Status)
	assert.True(t, f.getPlan(f.sam).Billing.IsRenewalUnconfirmed)
}

func TestHoldEndsAfterThreeDays(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.AppStore.SetError(context.DeadlineExceeded)
	f.advancePastPeriodEnd(3 * clock.Day)

	require.Error(t, f.App.Scheduler.RunJob(t.Context(), subscription.RefreshJob))

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestHoldEndsWhenStoreReportsExpiry(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.applyEvent(fake.StoreEventCancel)
	f.advancePastPeriodEnd(time.Minute)

	f.RunJob(subscription.RefreshJob)

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestStoreRefusalDoesNotEndPaidPeriod(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	f.AppStore.SetError(store.ErrInvalidPurchase)
	f.Clock.Advance(clock.Day)

	require.Error(t, f.App.Scheduler.RunJob(t.Context(), subscription.RefreshJob))

	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(f.sam).Status)
}

func TestEndedPurchaseThatStoreHasForgottenIsNotAnError(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.AppStore.SetError(store.ErrInvalidPurchase)
	f.advancePastPeriodEnd(4 * clock.Day)

	require.NoError(t, f.App.Scheduler.RunJob(t.Context(), subscription.RefreshJob))
}

func TestCancelledPlanLastsExactlyUntilPeriodEnd(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.applyEvent(fake.StoreEventCancel)
	f.sendNotification(subscriptionID).RequireSuccess()

	f.advancePastPeriodEnd(-time.Minute)
	assert.Equal(t, api.SubscriptionStatusActive, f.getPlan(f.sam).Status)
	f.advancePastPeriodEnd(0)
	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestGracePeriodKeepsCoverage(t *testing.T) {
	f := newFixture(t)
	profileID := f.sam.AddOwnProfile("Sam")
	f.buyPlan("single.month")
	f.advancePastPeriodEnd(0)
	f.applyEvent(fake.StoreEventGrace)
	f.sendNotification(subscriptionID).RequireSuccess()

	f.Clock.Advance(10 * clock.Day)

	assert.Equal(t, api.SubscriptionStatusGrace, f.getPlan(f.sam).Status)
	assert.Equal(t, subscription.Covered, f.getCoverage(profileID))
}

func TestDowngradeStartsAtRenewal(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("household.month")
	downgrade := newTransaction(f.sam, "single.month")
	downgrade.ReplacementTiming = "atRenewal"
	submitToken(f.sam, downgrade.EncodeToken()).RequireSuccess()
	require.Equal(t, 6, f.getPlan(f.sam).SeatCount)
	require.Equal(t, new(api.SubscriptionTierSingle), f.getPlan(f.sam).Billing.RenewalTier)
	f.advancePastPeriodEnd(0)

	f.RunJob(subscription.RefreshJob)

	assert.Equal(t, 1, f.getPlan(f.sam).SeatCount)
	assert.Nil(t, f.getPlan(f.sam).Billing.RenewalTier)
}

func TestOlderAnswerDoesNotOverwriteNewerOne(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	refundedAt := f.Clock.Now().Add(time.Minute)
	require.NoError(t, f.DB.Model(&model.StorePurchase{}).Where("external_id = ?", subscriptionID).
		Updates(map[string]any{"status": "expired", "period_end": f.Clock.Now(), "verified_at": refundedAt}).Error)

	f.sendNotification(subscriptionID).RequireSuccess()

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestRefundNotificationEndsPlanAtOnce(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.year")
	f.applyEvent(fake.StoreEventRefund)

	f.sendNotification(subscriptionID).RequireSuccess()

	assert.Equal(t, api.SubscriptionStatusExpired, f.getPlan(f.sam).Status)
}

func TestNotificationCompletesPurchaseThatAppNeverSent(t *testing.T) {
	f := newFixture(t)
	_, err := f.GooglePlay.ParseToken(newTransaction(f.sam, "single.month").EncodeToken())
	require.NoError(t, err)
	body := api.GoogleNotification{Message: api.PubSubMessage{Data: []byte(subscriptionID)}}

	f.NewClient().Send(http.MethodPost, "/store-notifications/google?token=secret", body).RequireSuccess()

	assert.Equal(t, api.StoreGooglePlay, f.getPlan(f.sam).Billing.Store)
}

func TestNotificationForPurchaseWithoutAccountGrantsNothing(t *testing.T) {
	f := newFixture(t)
	f.payStore(newTransaction(f.sam, "single.month"), func(p *store.Purchase) { p.AccountID = "" })

	f.sendNotification(subscriptionID).RequireSuccess()

	assert.Zero(t, f.CountRows("subscriptions"))
}

func TestForgedNotificationIsRefused(t *testing.T) {
	newFixture(t).sendNotification("forged").RequireProblem(api.ProblemCodeInvalidRequest)
}

func TestNotificationDuringStoreOutageAsksForRetry(t *testing.T) {
	f := newFixture(t)
	f.buyPlan("single.month")
	f.AppStore.SetError(context.DeadlineExceeded)

	assert.Equal(t, http.StatusServiceUnavailable, f.sendNotification(subscriptionID).Status)
}
