package googleplay

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/store"
)

func FuzzParsers(f *testing.F) {
	f.Add(`{"packageName":"app","subscriptionNotification":{"purchaseToken":"token"}}`)
	f.Add(`{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[{"productId":"single","expiryTime":"2028-01-11T09:00:00Z"}]}`)
	f.Add(`{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[null]}`)
	client := &Client{config: Config{PackageName: "app"}}
	f.Fuzz(func(t *testing.T, body string) {
		if reference, err := client.ParseNotification(store.Notification{Payload: body}); err == nil {
			require.NotEmpty(t, reference.ID)
		}
		var subscription subscriptionPurchase
		if json.Unmarshal([]byte(body), &subscription) != nil {
			return
		}
		if purchase, err := subscription.toPurchase("token"); err == nil {
			require.Equal(t, "token", purchase.ID)
		}
	})
}
