package appstore_test

import (
	"encoding/pem"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/appstore"
	"hearthwatch/server/internal/provider/store"
)

var reference = store.Reference{ID: originalTransactionID}

func TestNewRefusesRootThatIsNotApples(t *testing.T) {
	_, err := appstore.New(newFixture(t).config, appstore.AppleRootSHA256)

	require.ErrorContains(t, err, "expected "+appstore.AppleRootSHA256)
}

func TestNewAcceptsRootInPEM(t *testing.T) {
	f := newFixture(t)
	f.config.RootCertificateFile = writeFile(t, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: f.root.certificate.Raw}))

	_, err := appstore.New(f.config, f.getRootSHA256())

	require.NoError(t, err)
}

func TestParseTokenAcceptsChainThatWasValidAtSignedDate(t *testing.T) {
	f := newFixture(t)

	actual, err := f.client.ParseToken(f.chain.signTransaction(t, nil))

	require.NoError(t, err)
	assert.Equal(t, reference, actual)
}

func TestParseTokenRefusesInvalidTransaction(t *testing.T) {
	f := newFixture(t)
	untrusted := issueUntrustedChain(t)
	genuineParts := strings.Split(f.chain.signTransaction(t, nil), ".")
	editedParts := strings.Split(f.chain.signTransaction(t, fields{"productId": "extended.year"}), ".")
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	wrongKeyLeaf := identity{f.chain[0].certificate, generateKey(t)}

	for name, token := range map[string]string{
		"not a JWS":                      "receipt",
		"algorithm none":                 unsigned,
		"edited payload":                 genuineParts[0] + "." + editedParts[1] + "." + genuineParts[2],
		"untrusted root":                 untrusted.signTransaction(t, nil),
		"trusted root appended":          chain{untrusted[0], untrusted[1], f.root}.signTransaction(t, nil),
		"key that is not the leaf's":     chain{wrongKeyLeaf, f.chain[1], f.root}.signTransaction(t, nil),
		"two certificates":               f.chain[:2].signTransaction(t, nil),
		"leaf without extension":         issueChain(t, f.root, intermediateOID, unrelatedOID).signTransaction(t, nil),
		"intermediate without extension": issueChain(t, f.root, unrelatedOID, leafOID).signTransaction(t, nil),
		"signed after chain expiry":      f.chain.signTransaction(t, fields{"signedDate": expiresAt.UnixMilli()}),
		"another app":                    f.chain.signTransaction(t, fields{"bundleId": "uk.example.other"}),
		"Xcode environment":              f.chain.signTransaction(t, fields{"environment": "Xcode"}),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.client.ParseToken(token)

			require.ErrorIs(t, err, store.ErrInvalidPurchase)
		})
	}
}

func TestGetPurchaseReturnsActiveSubscription(t *testing.T) {
	f := newFixture(t)
	f.setSubscription(t, 1, f.chain.signTransaction(t, nil), fields{"autoRenewStatus": 1, "autoRenewProductId": "household.year"})

	purchase, err := f.client.GetPurchase(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, store.Purchase{
		Reference:      reference,
		ProductID:      "household.year",
		AccountID:      accountID,
		Status:         store.StatusActive,
		PeriodEnd:      expiresAt,
		IsAutoRenewing: true,
	}, purchase)
}

func TestGetPurchaseUsesHostOfVerifiedEnvironment(t *testing.T) {
	for environment, expectedPrefix := range map[string]string{"Production": "/production", "Sandbox": "/sandbox"} {
		t.Run(environment, func(t *testing.T) {
			f := newFixture(t)
			token := f.chain.signTransaction(t, fields{"environment": environment})
			f.setSubscription(t, 1, token, nil)
			parsed, err := f.client.ParseToken(token)
			require.NoError(t, err)

			_, err = f.client.GetPurchase(t.Context(), parsed)

			require.NoError(t, err)
			assert.Equal(t, expectedPrefix+"/inApps/v1/subscriptions/"+originalTransactionID, f.lastPath)
		})
	}
}

func TestGetPurchaseReportsStatusWithoutAccessAsExpired(t *testing.T) {
	for name, status := range map[string]int{"expired": 2, "billing retry": 3, "revoked": 5} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setSubscription(t, status, f.chain.signTransaction(t, nil), nil)

			purchase, err := f.client.GetPurchase(t.Context(), reference)

			require.NoError(t, err)
			assert.Equal(t, store.StatusExpired, purchase.Status)
		})
	}
}

func TestGetPurchaseEndsRefundedSubscriptionAtRevocation(t *testing.T) {
	f := newFixture(t)
	f.setSubscription(t, 1, f.chain.signTransaction(t, fields{"revocationDate": signedAt.UnixMilli()}), nil)

	purchase, err := f.client.GetPurchase(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, store.StatusExpired, purchase.Status)
	assert.Equal(t, signedAt, purchase.PeriodEnd)
}

func TestGetPurchaseExtendsPeriodByGracePeriod(t *testing.T) {
	f := newFixture(t)
	graceEnd := expiresAt.AddDate(0, 0, 16)
	f.setSubscription(t, 4, f.chain.signTransaction(t, nil), fields{"gracePeriodExpiresDate": graceEnd.UnixMilli()})

	purchase, err := f.client.GetPurchase(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, store.StatusGrace, purchase.Status)
	assert.Equal(t, graceEnd, purchase.PeriodEnd)
}

func TestGetPurchaseReportsScheduledDowngrade(t *testing.T) {
	f := newFixture(t)
	f.setSubscription(t, 1, f.chain.signTransaction(t, nil), fields{"autoRenewProductId": "single.month"})

	purchase, err := f.client.GetPurchase(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, "single.month", purchase.RenewalProductID)
}

func TestGetPurchaseRefusesUnknownTransaction(t *testing.T) {
	f := newFixture(t)
	f.statusCode, f.body = http.StatusNotFound, `{"errorCode":4040010}`

	_, err := f.client.GetPurchase(t.Context(), reference)

	require.ErrorIs(t, err, store.ErrInvalidPurchase)
}

func TestGetPurchaseDoesNotReportStoreFailureAsInvalidPurchase(t *testing.T) {
	for name, arrange := range map[string]func(*fixture){
		"unauthorised":    func(f *fixture) { f.statusCode = http.StatusUnauthorized },
		"rate limit":      func(f *fixture) { f.statusCode, f.body = http.StatusTooManyRequests, `{"errorCode":4290000}` },
		"retryable 404":   func(f *fixture) { f.statusCode, f.body = http.StatusNotFound, `{"errorCode":4040006}` },
		"HTML body":       func(f *fixture) { f.statusCode, f.body = http.StatusOK, "<html>" },
		"unknown status":  func(f *fixture) { f.setSubscription(t, 9, f.chain.signTransaction(t, nil), nil) },
		"untrusted reply": func(f *fixture) { f.setSubscription(t, 1, issueUntrustedChain(t).signTransaction(t, nil), nil) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			arrange(f)

			_, err := f.client.GetPurchase(t.Context(), reference)

			require.Error(t, err)
			assert.NotErrorIs(t, err, store.ErrInvalidPurchase)
		})
	}
}

func signNotification(t *testing.T, signer chain, appID int, signedTransaction string) store.Notification {
	t.Helper()
	return store.Notification{Payload: signer.signPayload(t, fields{"notificationType": "DID_RENEW", "data": fields{
		"bundleId":              bundleID,
		"appAppleId":            appID,
		"environment":           "Production",
		"signedTransactionInfo": signedTransaction,
	}})}
}

func TestParseNotificationReturnsChangedPurchase(t *testing.T) {
	f := newFixture(t)

	actual, err := f.client.ParseNotification(signNotification(t, f.chain, appAppleID, f.chain.signTransaction(t, nil)))

	require.NoError(t, err)
	assert.Equal(t, reference, actual)
}

func TestParseNotificationReportsMissingPurchase(t *testing.T) {
	f := newFixture(t)

	_, err := f.client.ParseNotification(signNotification(t, f.chain, appAppleID, ""))

	require.ErrorIs(t, err, store.ErrNoPurchase)
}

func TestParseNotificationRefusesInvalidNotification(t *testing.T) {
	f := newFixture(t)
	genuine := f.chain.signTransaction(t, nil)

	for name, notification := range map[string]store.Notification{
		"untrusted root":     signNotification(t, issueUntrustedChain(t), appAppleID, genuine),
		"another appAppleId": signNotification(t, f.chain, appAppleID+1, genuine),
		"another bundleId":   signNotification(t, f.chain, appAppleID, f.chain.signTransaction(t, fields{"bundleId": "other"})),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.client.ParseNotification(notification)

			require.ErrorIs(t, err, store.ErrInvalidNotification)
		})
	}
}
