package googleplay

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"time"

	"hearthwatch/server/internal/provider/store"
)

const (
	stateInGracePeriod = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
	stateOnHold        = "SUBSCRIPTION_STATE_ON_HOLD"

	acknowledgementPending = "ACKNOWLEDGEMENT_STATE_PENDING"
)

var statusesByState = map[string]store.Status{
	"SUBSCRIPTION_STATE_PENDING": store.StatusPending,
	"SUBSCRIPTION_STATE_ACTIVE":  store.StatusActive,
	// A cancelled subscription does not renew, but is paid for until its expiryTime.
	"SUBSCRIPTION_STATE_CANCELED": store.StatusActive,
	stateInGracePeriod:            store.StatusGrace,
	stateOnHold:                   store.StatusExpired,
	"SUBSCRIPTION_STATE_PAUSED":   store.StatusExpired,
	"SUBSCRIPTION_STATE_EXPIRED":  store.StatusExpired,

	"SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": store.StatusExpired,
}

type accountIdentifiers struct {
	AccountID string `json:"obfuscatedExternalAccountId"`
}

type lineItem struct {
	ProductID        string    `json:"productId"`
	ExpiryTime       time.Time `json:"expiryTime"`
	AutoRenewingPlan struct {
		AutoRenewEnabled bool `json:"autoRenewEnabled"`
	} `json:"autoRenewingPlan"`
	DeferredItemReplacement struct {
		ProductID string `json:"productId"`
	} `json:"deferredItemReplacement"`
}

type subscriptionPurchase struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	TestPurchase               *struct{}          `json:"testPurchase"`
	LineItems                  []lineItem         `json:"lineItems"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext is present for a re-subscription made in the Play Store.
	OutOfAppPurchaseContext struct {
		ExpiredIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

func (s subscriptionPurchase) toPurchase(token string) (store.Purchase, error) {
	status, isKnown := statusesByState[s.SubscriptionState]
	if !isKnown {
		return store.Purchase{}, fmt.Errorf("unknown Google Play subscriptionState %q", s.SubscriptionState)
	}
	if len(s.LineItems) == 0 {
		return store.Purchase{}, errors.New("lineItems of the Google Play subscription is empty")
	}
	// A deferred change lists both products. The new one has no expiryTime until it starts.
	current := slices.MaxFunc(s.LineItems, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })
	isAutoRenewing := slices.ContainsFunc(s.LineItems, func(item lineItem) bool {
		return item.AutoRenewingPlan.AutoRenewEnabled
	})

	return store.Purchase{
		Reference:        store.Reference{ID: token, IsSandbox: s.TestPurchase != nil},
		ProductID:        current.ProductID,
		RenewalProductID: current.DeferredItemReplacement.ProductID,
		AccountID: cmp.Or(
			s.ExternalAccountIdentifiers.AccountID,
			s.OutOfAppPurchaseContext.ExpiredIdentifiers.AccountID,
		),
		ReplacedID:           s.LinkedPurchaseToken,
		Status:               status,
		PeriodEnd:            current.ExpiryTime,
		IsAutoRenewing:       isAutoRenewing,
		HasPaymentProblem:    s.SubscriptionState == stateInGracePeriod || s.SubscriptionState == stateOnHold,
		NeedsAcknowledgement: s.AcknowledgementState == acknowledgementPending,
	}, nil
}

type purchaseNotification struct {
	PurchaseToken string `json:"purchaseToken"`
}

type notificationPayload struct {
	PackageName    string               `json:"packageName"`
	Subscription   purchaseNotification `json:"subscriptionNotification"`
	VoidedPurchase purchaseNotification `json:"voidedPurchaseNotification"`
}

func (p notificationPayload) getPurchaseToken() string {
	return cmp.Or(p.Subscription.PurchaseToken, p.VoidedPurchase.PurchaseToken)
}
