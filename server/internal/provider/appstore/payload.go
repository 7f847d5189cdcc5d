package appstore

import (
	"fmt"
	"time"

	"hearthwatch/server/internal/provider/store"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
)

// The values of lastTransaction.Status.
const (
	statusActive       = 1
	statusExpired      = 2
	statusBillingRetry = 3
	statusGrace        = 4
	statusRevoked      = 5
)

// All dates in these payloads are epoch milliseconds.
type transaction struct {
	signedPayload
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

func (t transaction) getReference() store.Reference {
	return store.Reference{ID: t.OriginalTransactionID, IsSandbox: t.Environment == environmentSandbox}
}

type renewalInfo struct {
	signedPayload
	AutoRenewStatus        int    `json:"autoRenewStatus"`
	AutoRenewProductID     string `json:"autoRenewProductId"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

type notificationPayload struct {
	signedPayload
	Data struct {
		AppAppleID            int64  `json:"appAppleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

type lastTransaction struct {
	Status                int    `json:"status"`
	OriginalTransactionID string `json:"originalTransactionId"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// statusResponse holds the fields of both a successful reply and an error reply.
type statusResponse struct {
	ErrorCode int `json:"errorCode"`
	Data      []struct {
		LastTransactions []lastTransaction `json:"lastTransactions"`
	} `json:"data"`
}

func toPurchase(status int, latest transaction, renewal renewalInfo) (store.Purchase, error) {
	purchase := store.Purchase{
		Reference:         latest.getReference(),
		ProductID:         latest.ProductID,
		AccountID:         latest.AppAccountToken,
		PeriodEnd:         time.UnixMilli(latest.ExpiresDate).UTC(),
		IsAutoRenewing:    renewal.AutoRenewStatus == 1,
		HasPaymentProblem: status == statusGrace || status == statusBillingRetry,
	}
	if renewal.AutoRenewProductID != latest.ProductID {
		purchase.RenewalProductID = renewal.AutoRenewProductID
	}

	switch {
	case latest.RevocationDate != 0:
		purchase.Status = store.StatusExpired
		purchase.PeriodEnd = time.UnixMilli(latest.RevocationDate).UTC()
	case status == statusActive:
		purchase.Status = store.StatusActive
	case status == statusGrace:
		purchase.Status = store.StatusGrace
		purchase.PeriodEnd = time.UnixMilli(renewal.GracePeriodExpiresDate).UTC()
	case status == statusExpired, status == statusBillingRetry, status == statusRevoked:
		purchase.Status = store.StatusExpired
	default:
		return store.Purchase{}, fmt.Errorf("unknown App Store subscription status %d", status)
	}
	return purchase, nil
}
