// Package store defines what the server needs from an app store, independent of its protocol.
package store

import (
	"context"
	"errors"
	"time"
)

var (
	// ErrInvalidPurchase means that the store did not issue the purchase for this app.
	ErrInvalidPurchase = errors.New("purchase is not valid for this app")
	// ErrInvalidNotification means that the store did not send the notification for this app.
	ErrInvalidNotification = errors.New("notification is not valid for this app")
	// ErrNoPurchase means that an authentic notification, such as a test, names no subscription.
	ErrNoPurchase = errors.New("notification names no purchase")
)

// Status is the state of a purchase, reduced to what decides access.
type Status string

// The values of Status. Only StatusActive and StatusGrace give access.
const (
	StatusPending Status = "pending"
	StatusActive  Status = "active"
	StatusGrace   Status = "grace"
	StatusExpired Status = "expired"
)

// Reference identifies a purchase across its renewals.
type Reference struct {
	// ID is the App Store's originalTransactionId or Google Play's purchase token.
	ID        string
	IsSandbox bool
}

// Purchase is the current state of a subscription, as its store reports it.
type Purchase struct {
	Reference
	ProductID string
	// RenewalProductID is the different product that starts at PeriodEnd, or empty.
	RenewalProductID string
	// AccountID is the user ID that the app attached. A purchase made outside the app has none.
	AccountID string
	// ReplacedID is the Reference.ID of the purchase that this one replaces, or empty.
	ReplacedID string
	Status     Status
	// PeriodEnd includes any grace period. It is zero for a purchase that was never paid.
	PeriodEnd            time.Time
	IsAutoRenewing       bool
	HasPaymentProblem    bool
	NeedsAcknowledgement bool
}

// Notification is the unverified content of a store's webhook request.
type Notification struct {
	Payload string
	// Secret authenticates a store that does not sign Payload.
	Secret string
}

// Client is one app store. An error other than those of this package means that the store could
// not answer, and says nothing about the purchase.
type Client interface {
	// ParseToken returns the purchase that a token from the app names, or ErrInvalidPurchase.
	// A token outlives a refund, so only GetPurchase decides access.
	ParseToken(token string) (Reference, error)
	// ParseNotification returns the purchase that changed, ErrInvalidNotification or ErrNoPurchase.
	ParseNotification(notification Notification) (Reference, error)
	// GetPurchase returns the current state of reference, or ErrInvalidPurchase.
	GetPurchase(ctx context.Context, reference Reference) (Purchase, error)
	// AcknowledgePurchase confirms delivery of a purchase that has NeedsAcknowledgement set.
	AcknowledgePurchase(ctx context.Context, purchase Purchase) error
}
