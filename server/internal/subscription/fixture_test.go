package subscription_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/provider/store"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/testserver"
)

// subscriptionID is the store's ID for the purchase that most tests make.
const subscriptionID = "subscription-1"

// fixture is a server and a signed-in user without a plan.
type fixture struct {
	*testserver.Server
	t   *testing.T
	sam *testserver.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t)
	return fixture{Server: server, t: t, sam: server.SignIn("sam@example.com")}
}

func newTransaction(payer *testserver.Client, productID string) fake.StoreTransaction {
	return fake.StoreTransaction{
		SubscriptionID: subscriptionID,
		TransactionID:  uuid.NewString(),
		ProductID:      productID,
		AccountID:      payer.User.ID.String(),
	}
}

func submitToken(client *testserver.Client, token string) *testserver.Response {
	return client.Send(http.MethodPost, "/subscription/purchases", api.Purchase{Store: api.StoreAppStore, PurchaseToken: token})
}

// buyPlan makes sam pay for productID, and returns the verified token.
func (f fixture) buyPlan(productID string) string {
	f.t.Helper()
	token := newTransaction(f.sam, productID).EncodeToken()
	submitToken(f.sam, token).RequireSuccess()
	return token
}

// payStore makes transaction at the store only, applies update to the result, and returns its token.
func (f fixture) payStore(transaction fake.StoreTransaction, update func(*store.Purchase)) string {
	f.t.Helper()
	_, err := f.AppStore.ParseToken(transaction.EncodeToken())
	require.NoError(f.t, err)
	if update != nil {
		f.AppStore.UpdatePurchase(transaction.SubscriptionID, update)
	}
	return transaction.EncodeToken()
}

// applyEvent changes sam's purchases at the store, without a notification.
func (f fixture) applyEvent(event fake.StoreEvent) {
	f.t.Helper()
	_, err := f.AppStore.ApplyEvent(f.sam.User.ID.String(), event)
	require.NoError(f.t, err)
}

func (f fixture) sendNotification(payload string) *testserver.Response {
	return f.NewClient().Send(http.MethodPost, "/store-notifications/apple", api.AppleNotification{SignedPayload: payload})
}

// getPlan requires that client has a seat, and returns its plan.
func (f fixture) getPlan(client *testserver.Client) api.Subscription {
	f.t.Helper()
	plan := client.GetOverview().Subscription
	require.NotNil(f.t, plan)
	return *plan
}

func (f fixture) getCoverage(profileID uuid.UUID) subscription.Coverage {
	f.t.Helper()
	coverage, err := subscription.GetCoverage(f.DB, profileID, f.Clock.Now())
	require.NoError(f.t, err)

	var coveredCount int64
	err = f.DB.Table("profiles").Where("id = ?", profileID).Where(subscription.SelectCovered(f.Clock.Now())).Count(&coveredCount).Error
	require.NoError(f.t, err)
	require.Equal(f.t, coverage == subscription.Covered, coveredCount == 1, "SelectCovered disagrees with coverage %q", coverage)
	return coverage
}

func (f fixture) addMember(planID uuid.UUID, member *testserver.Client) error {
	return f.DB.Transaction(func(tx *gorm.DB) error {
		_, err := subscription.AddMember(tx, planID, member.User.ID, f.Clock.Now())
		return err
	})
}
