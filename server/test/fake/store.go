package fake

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"sync"
	"time"

	"hearthwatch/server/internal/provider/store"
)

const storeGracePeriod = 16 * 24 * time.Hour

// StoreEvent is a change to a subscription that happens at the store, outside the app.
type StoreEvent string

// The values of StoreEvent.
const (
	// StoreEventCancel turns renewal off, so the subscription expires at its period end.
	StoreEventCancel StoreEvent = "cancel"
	// StoreEventGrace fails a renewal payment and starts a grace period.
	StoreEventGrace StoreEvent = "grace"
	// StoreEventRefund ends the subscription at once.
	StoreEventRefund StoreEvent = "refund"
)

// StoreTransaction is a payment. Its JSON is the token that dev/standIns/billing.ts issues.
type StoreTransaction struct {
	// SubscriptionID stays the same across renewals and changes of product.
	SubscriptionID string `json:"subscriptionId"`
	TransactionID  string `json:"transactionId"`
	ProductID      string `json:"productId"`
	AccountID      string `json:"accountId"`
	// ReplacementTiming is "atRenewal" for a change that waits for the period end.
	ReplacementTiming string `json:"replacementTiming"`
}

// EncodeToken returns the purchase token of the transaction.
func (t StoreTransaction) EncodeToken() string {
	token, _ := json.Marshal(t) // A struct of strings always encodes.
	return string(token)
}

// Store is an in-memory store.Client. It learns of a transaction from the first sight of its
// token, and renews subscriptions as its clock advances.
type Store struct {
	now func() time.Time

	mutex          sync.Mutex
	purchases      map[string]store.Purchase
	transactionIDs map[string]bool
	err            error
}

// NewStore returns an empty store that reads the time from now.
func NewStore(now func() time.Time) *Store {
	return &Store{now: now, purchases: map[string]store.Purchase{}, transactionIDs: map[string]bool{}}
}

// SetError makes every request fail with err, until a call with nil.
func (s *Store) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// UpdatePurchase applies update to the subscription with subscriptionID.
func (s *Store) UpdatePurchase(subscriptionID string, update func(*store.Purchase)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	purchase := s.purchases[subscriptionID]
	update(&purchase)
	s.purchases[subscriptionID] = purchase
}

// ApplyEvent applies event to each subscription of accountID, and returns the notifications that
// the store sends for them.
func (s *Store) ApplyEvent(accountID string, event StoreEvent) ([]store.Notification, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var notifications []store.Notification
	for id, purchase := range s.purchases {
		if purchase.AccountID != accountID {
			continue
		}
		switch event {
		case StoreEventCancel:
			purchase.IsAutoRenewing = false
		case StoreEventGrace:
			purchase.Status, purchase.HasPaymentProblem = store.StatusGrace, true
			purchase.PeriodEnd = s.now().Add(storeGracePeriod)
		case StoreEventRefund:
			purchase.Status, purchase.IsAutoRenewing = store.StatusExpired, false
			purchase.HasPaymentProblem = false
			purchase.PeriodEnd = s.now()
		default:
			return nil, fmt.Errorf("unknown store event %q", event)
		}
		s.purchases[id] = purchase
		notifications = append(notifications, store.Notification{Payload: id})
	}
	return notifications, nil
}

// ParseToken decodes a StoreTransaction, and applies it unless it was applied before.
func (s *Store) ParseToken(token string) (store.Reference, error) {
	var transaction StoreTransaction
	if err := json.Unmarshal([]byte(token), &transaction); err != nil || transaction.SubscriptionID == "" {
		return store.Reference{}, store.ErrInvalidPurchase
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.transactionIDs[transaction.TransactionID] {
		s.transactionIDs[transaction.TransactionID] = true
		s.purchases[transaction.SubscriptionID] = s.applyTransaction(transaction)
	}
	return store.Reference{ID: transaction.SubscriptionID}, nil
}

// ParseNotification accepts the ID of a known subscription as the payload.
func (s *Store) ParseNotification(notification store.Notification) (store.Reference, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	purchase, exists := s.purchases[notification.Payload]
	if !exists {
		return store.Reference{}, store.ErrInvalidNotification
	}
	return purchase.Reference, nil
}

// GetPurchase returns the state of reference at the current time.
func (s *Store) GetPurchase(_ context.Context, reference store.Reference) (store.Purchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return store.Purchase{}, s.err
	}
	purchase, exists := s.purchases[reference.ID]
	if !exists {
		return store.Purchase{}, store.ErrInvalidPurchase
	}
	return advancePurchase(purchase, s.now()), nil
}

// AcknowledgePurchase clears NeedsAcknowledgement.
func (s *Store) AcknowledgePurchase(_ context.Context, purchase store.Purchase) error {
	s.UpdatePurchase(purchase.ID, func(stored *store.Purchase) { stored.NeedsAcknowledgement = false })
	return nil
}

func (s *Store) applyTransaction(transaction StoreTransaction) store.Purchase {
	current := advancePurchase(s.purchases[transaction.SubscriptionID], s.now())
	if transaction.ReplacementTiming == "atRenewal" && current.Status == store.StatusActive {
		current.RenewalProductID, current.IsAutoRenewing = transaction.ProductID, true
		return current
	}
	return store.Purchase{
		Reference:      store.Reference{ID: transaction.SubscriptionID},
		ProductID:      transaction.ProductID,
		AccountID:      transaction.AccountID,
		Status:         store.StatusActive,
		PeriodEnd:      addBillingPeriod(s.now(), transaction.ProductID),
		IsAutoRenewing: true,
	}
}

// advancePurchase returns purchase after the renewals or the expiry that are due by now.
func advancePurchase(purchase store.Purchase, now time.Time) store.Purchase {
	for purchase.Status == store.StatusActive && purchase.IsAutoRenewing && !now.Before(purchase.PeriodEnd) {
		if purchase.RenewalProductID != "" {
			purchase.ProductID, purchase.RenewalProductID = purchase.RenewalProductID, ""
		}
		purchase.PeriodEnd = addBillingPeriod(purchase.PeriodEnd, purchase.ProductID)
	}
	if purchase.Status != store.StatusPending && !now.Before(purchase.PeriodEnd) {
		purchase.Status = store.StatusExpired
	}
	return purchase
}

func addBillingPeriod(start time.Time, productID string) time.Time {
	if strings.HasSuffix(productID, ".year") {
		return start.AddDate(1, 0, 0)
	}
	return start.AddDate(0, 1, 0)
}
