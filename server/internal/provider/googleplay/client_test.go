package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/googleplay"
	"hearthwatch/server/internal/provider/store"
)

const (
	purchasesPath = "/androidpublisher/v3/applications/uk.example.app/purchases"
	token         = "abcdef.AO-J1Ow_x"
	secret        = "notification-secret"
)

var reference = store.Reference{ID: token}

// fixture is a client, a local OAuth server and a local Developer API.
type fixture struct {
	client      *googleplay.Client
	api         *httptest.Server
	statusCode  int
	body        string
	lastRequest string
}

func newFixture(t *testing.T, statusCode int, body string) *fixture {
	t.Helper()
	f := &fixture{statusCode: statusCode, body: body}
	f.api = httptest.NewServer(f)
	t.Cleanup(f.api.Close)

	var err error
	f.client, err = googleplay.New(googleplay.Config{
		PackageName:        "uk.example.app",
		ServiceAccountFile: createServiceAccount(t),
		NotificationSecret: secret,
		BaseURL:            f.api.URL,
	})
	require.NoError(t, err)
	return f
}

func (f *fixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if request.Header.Get("Authorization") != "Bearer access-token" {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	f.lastRequest = request.Method + " " + request.URL.Path
	writer.WriteHeader(f.statusCode)
	_, _ = writer.Write([]byte(f.body))
}

// createServiceAccount starts an OAuth server and returns the path of the one key that it accepts.
func createServiceAccount(t *testing.T) string {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 1024)
	require.NoError(t, err)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		getKey := func(*jwt.Token) (any, error) { return key.Public(), nil }
		_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, getKey, jwt.WithIssuer("play@example.test"))
		if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
			writer.WriteHeader(http.StatusBadRequest)
			return
		}
		_, _ = writer.Write([]byte(`{"access_token":"access-token","token_type":"Bearer","expires_in":3600}`))
	}))
	t.Cleanup(server.Close)

	keyDER, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	content, err := json.Marshal(map[string]string{
		"client_email": "play@example.test",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		"token_uri":    server.URL,
	})
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "account.json")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func formatSubscription(state string) string {
	return fmt.Sprintf(`{"subscriptionState":"SUBSCRIPTION_STATE_%s",
		"acknowledgementState":"ACKNOWLEDGEMENT_STATE_PENDING","linkedPurchaseToken":"old",
		"externalAccountIdentifiers":{"obfuscatedExternalAccountId":"account"},
		"lineItems":[{"productId":"household.year","expiryTime":"2028-01-11T09:00:00Z",
		"autoRenewingPlan":{"autoRenewEnabled":true}}]}`, state)
}

func mustGetPurchase(t *testing.T, body string) store.Purchase {
	t.Helper()
	purchase, err := newFixture(t, http.StatusOK, body).client.GetPurchase(t.Context(), reference)
	require.NoError(t, err)
	return purchase
}

func TestGetPurchaseReturnsActiveSubscription(t *testing.T) {
	assert.Equal(t, store.Purchase{
		Reference:            reference,
		ProductID:            "household.year",
		AccountID:            "account",
		ReplacedID:           "old",
		Status:               store.StatusActive,
		PeriodEnd:            time.Date(2028, time.January, 11, 9, 0, 0, 0, time.UTC),
		IsAutoRenewing:       true,
		NeedsAcknowledgement: true,
	}, mustGetPurchase(t, formatSubscription("ACTIVE")))
}

func TestGetPurchaseAsksUnderConfiguredPackage(t *testing.T) {
	f := newFixture(t, http.StatusOK, formatSubscription("ACTIVE"))

	_, err := f.client.GetPurchase(t.Context(), reference)

	require.NoError(t, err)
	assert.Equal(t, "GET "+purchasesPath+"/subscriptionsv2/tokens/"+token, f.lastRequest)
}

func TestGetPurchaseMapsSubscriptionState(t *testing.T) {
	for state, expected := range map[string]store.Status{
		"PENDING":                   store.StatusPending,
		"CANCELED":                  store.StatusActive,
		"IN_GRACE_PERIOD":           store.StatusGrace,
		"ON_HOLD":                   store.StatusExpired,
		"PAUSED":                    store.StatusExpired,
		"EXPIRED":                   store.StatusExpired,
		"PENDING_PURCHASE_CANCELED": store.StatusExpired,
	} {
		t.Run(state, func(t *testing.T) {
			assert.Equal(t, expected, mustGetPurchase(t, formatSubscription(state)).Status)
		})
	}
}

func TestGetPurchaseKeepsCurrentProductUntilDeferredChangeStarts(t *testing.T) {
	purchase := mustGetPurchase(t, `{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[
		{"productId":"single.month","autoRenewingPlan":{"autoRenewEnabled":true}},
		{"productId":"household.year","expiryTime":"2028-01-11T09:00:00.123Z","autoRenewingPlan":{},
		 "deferredItemReplacement":{"productId":"single.month"}}]}`)

	assert.Equal(t, "household.year", purchase.ProductID)
	assert.Equal(t, "single.month", purchase.RenewalProductID)
	assert.True(t, purchase.IsAutoRenewing)
}

func TestGetPurchaseReadsAccountOfResubscriptionOutsideApp(t *testing.T) {
	purchase := mustGetPurchase(t, `{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[{}],
		"outOfAppPurchaseContext":{"expiredExternalAccountIdentifiers":{"obfuscatedExternalAccountId":"earlier"}}}`)

	assert.Equal(t, "earlier", purchase.AccountID)
}

func TestGetPurchaseMarksTestPurchaseAsSandbox(t *testing.T) {
	purchase := mustGetPurchase(t, `{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE","lineItems":[{}],"testPurchase":{}}`)

	assert.True(t, purchase.IsSandbox)
}

func TestGetPurchaseRefusesTokenThatGoogleRejects(t *testing.T) {
	for _, statusCode := range []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone} {
		t.Run(http.StatusText(statusCode), func(t *testing.T) {
			_, err := newFixture(t, statusCode, "{}").client.GetPurchase(t.Context(), reference)

			require.ErrorIs(t, err, store.ErrInvalidPurchase)
		})
	}
}

func TestGetPurchaseDoesNotReportStoreFailureAsInvalidPurchase(t *testing.T) {
	for name, f := range map[string]*fixture{
		"unauthorised":  newFixture(t, http.StatusUnauthorized, "{}"),
		"forbidden":     newFixture(t, http.StatusForbidden, "{}"),
		"rate limit":    newFixture(t, http.StatusTooManyRequests, "{}"),
		"HTML body":     newFixture(t, http.StatusOK, "<html>"),
		"HTML 404":      newFixture(t, http.StatusNotFound, "<html>"),
		"unknown state": newFixture(t, http.StatusOK, formatSubscription("UNSPECIFIED")),
		"no line items": newFixture(t, http.StatusOK, `{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE"}`),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.client.GetPurchase(t.Context(), reference)

			require.Error(t, err)
			assert.NotErrorIs(t, err, store.ErrInvalidPurchase)
		})
	}
}

func TestConnectionErrorOmitsPurchaseToken(t *testing.T) {
	f := newFixture(t, http.StatusOK, "{}")
	f.api.Config.Handler = http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := f.client.GetPurchase(t.Context(), reference)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), token)
}

func TestMalformedRedirectErrorOmitsPurchaseToken(t *testing.T) {
	f := newFixture(t, http.StatusOK, "{}")
	f.api.Config.Handler = http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Location", "/%zz/"+token)
		writer.WriteHeader(http.StatusFound)
	})

	_, err := f.client.GetPurchase(t.Context(), reference)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), token)
}

func TestParseTokenRefusesValueThatIsNotOnePathSegment(t *testing.T) {
	client := newFixture(t, http.StatusOK, "{}").client
	for _, malformed := range []string{"", "..", "a/b", "a?b", "a:acknowledge", "a b"} {
		t.Run(malformed, func(t *testing.T) {
			_, err := client.ParseToken(malformed)

			require.ErrorIs(t, err, store.ErrInvalidPurchase)
		})
	}
}

func TestAcknowledgePurchasePostsProductAndToken(t *testing.T) {
	f := newFixture(t, http.StatusNoContent, "")

	err := f.client.AcknowledgePurchase(t.Context(), store.Purchase{Reference: reference, ProductID: "single.month"})

	require.NoError(t, err)
	assert.Equal(t, "POST "+purchasesPath+"/subscriptions/single.month/tokens/"+token+":acknowledge", f.lastRequest)
}

func TestAcknowledgePurchaseReportsRefusal(t *testing.T) {
	f := newFixture(t, http.StatusServiceUnavailable, "")

	err := f.client.AcknowledgePurchase(t.Context(), store.Purchase{Reference: reference, ProductID: "single.month"})

	require.ErrorContains(t, err, "503")
}

func createNotification(packageName, kind, secret string) store.Notification {
	payload := fmt.Sprintf(`{"packageName":%q,%q:{"purchaseToken":%q}}`, packageName, kind, token)
	return store.Notification{Payload: payload, Secret: secret}
}

func TestParseNotificationReturnsChangedPurchase(t *testing.T) {
	client := newFixture(t, http.StatusOK, "{}").client
	for _, kind := range []string{"subscriptionNotification", "voidedPurchaseNotification"} {
		t.Run(kind, func(t *testing.T) {
			actual, err := client.ParseNotification(createNotification("uk.example.app", kind, secret))

			require.NoError(t, err)
			assert.Equal(t, reference, actual)
		})
	}
}

func TestParseNotificationReportsMissingPurchase(t *testing.T) {
	client := newFixture(t, http.StatusOK, "{}").client

	_, err := client.ParseNotification(createNotification("uk.example.app", "testNotification", secret))

	require.ErrorIs(t, err, store.ErrNoPurchase)
}

func TestParseNotificationRefusesInvalidNotification(t *testing.T) {
	client := newFixture(t, http.StatusOK, "{}").client
	for name, notification := range map[string]store.Notification{
		"wrong secret": createNotification("uk.example.app", "subscriptionNotification", "wrong"),
		"another app":  createNotification("uk.example.other", "subscriptionNotification", secret),
		"not JSON":     {Payload: "%", Secret: secret},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.ParseNotification(notification)

			require.ErrorIs(t, err, store.ErrInvalidNotification)
		})
	}
}
