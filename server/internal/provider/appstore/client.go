// Package appstore verifies App Store purchases through the App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"hearthwatch/server/internal/provider/store"
)

const (
	requestTimeout      = 10 * time.Second
	bearerTokenLifetime = 5 * time.Minute

	errorCodeTransactionNotFound = 4040010
)

// Client implements store.Client for the App Store.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	roots      *x509.CertPool
	httpClient *http.Client
}

// New returns a client that trusts only the certificate in config.RootCertificateFile, which must
// have the fingerprint rootSHA256. Production passes AppleRootSHA256.
func New(config Config, rootSHA256 string) (*Client, error) {
	if config.BundleID == "" || config.AppAppleID == 0 || config.IssuerID == "" || config.KeyID == "" {
		return nil, errors.New(
			"APP_STORE_BUNDLE_ID, APP_STORE_APP_APPLE_ID, APP_STORE_ISSUER_ID and APP_STORE_KEY_ID are required")
	}
	privateKeyPEM, err := os.ReadFile(config.PrivateKeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(privateKeyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	root, err := loadRootCertificate(config.RootCertificateFile, rootSHA256)
	if err != nil {
		return nil, fmt.Errorf("load APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Client{
		config:     config,
		privateKey: privateKey,
		roots:      roots,
		httpClient: &http.Client{Timeout: requestTimeout},
	}, nil
}

// ParseToken verifies token, a signed transaction from StoreKit 2.
func (c *Client) ParseToken(token string) (store.Reference, error) {
	verified, err := c.verifyTransaction(token)
	if err != nil {
		return store.Reference{}, fmt.Errorf("%w: %w", store.ErrInvalidPurchase, err)
	}
	return verified.getReference(), nil
}

// ParseNotification verifies the signedPayload of a version 2 server notification.
func (c *Client) ParseNotification(notification store.Notification) (store.Reference, error) {
	var payload notificationPayload
	if err := c.verifyJWS(notification.Payload, &payload); err != nil {
		return store.Reference{}, fmt.Errorf("%w: %w", store.ErrInvalidNotification, err)
	}
	data := payload.Data
	if data.Environment == environmentProduction && data.AppAppleID != c.config.AppAppleID {
		return store.Reference{}, fmt.Errorf("%w: appAppleId is %d", store.ErrInvalidNotification, data.AppAppleID)
	}
	if data.SignedTransactionInfo == "" {
		return store.Reference{}, store.ErrNoPurchase
	}
	verified, err := c.verifyTransaction(data.SignedTransactionInfo)
	if err != nil {
		return store.Reference{}, fmt.Errorf("%w: %w", store.ErrInvalidNotification, err)
	}
	return verified.getReference(), nil
}

// GetPurchase returns the state of the latest transaction of reference.
func (c *Client) GetPurchase(ctx context.Context, reference store.Reference) (store.Purchase, error) {
	response, err := c.requestStatuses(ctx, reference)
	if err != nil {
		return store.Purchase{}, fmt.Errorf("get App Store subscription statuses: %w", err)
	}
	for _, group := range response.Data {
		for _, entry := range group.LastTransactions {
			if entry.OriginalTransactionID == reference.ID {
				return c.verifyLastTransaction(entry)
			}
		}
	}
	return store.Purchase{}, fmt.Errorf("%w: transaction is not a subscription", store.ErrInvalidPurchase)
}

// AcknowledgePurchase does nothing, because StoreKit finishes a transaction on the phone.
func (c *Client) AcknowledgePurchase(context.Context, store.Purchase) error {
	return nil
}

func (c *Client) verifyTransaction(jws string) (transaction, error) {
	var verified transaction
	if err := c.verifyJWS(jws, &verified); err != nil {
		return transaction{}, err
	}
	if verified.BundleID != c.config.BundleID {
		return transaction{}, fmt.Errorf("bundleId is %q, expected %q", verified.BundleID, c.config.BundleID)
	}
	if verified.Environment != environmentProduction && verified.Environment != environmentSandbox {
		return transaction{}, fmt.Errorf("environment %q is not accepted", verified.Environment)
	}
	return verified, nil
}

func (c *Client) verifyLastTransaction(entry lastTransaction) (store.Purchase, error) {
	latest, err := c.verifyTransaction(entry.SignedTransactionInfo)
	if err != nil {
		return store.Purchase{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	var renewal renewalInfo
	if err := c.verifyJWS(entry.SignedRenewalInfo, &renewal); err != nil {
		return store.Purchase{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
	}
	return toPurchase(entry.Status, latest, renewal)
}

func (c *Client) requestStatuses(ctx context.Context, reference store.Reference) (statusResponse, error) {
	baseURL := c.config.ProductionURL
	if reference.IsSandbox {
		baseURL = c.config.SandboxURL
	}
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return statusResponse{}, fmt.Errorf("sign bearer token: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+"/inApps/v1/subscriptions/"+url.PathEscape(reference.ID), nil)
	if err != nil {
		return statusResponse{}, err
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)
	statusCode, body, err := store.SendRequest(c.httpClient, request)
	if err != nil {
		return statusResponse{}, err
	}

	var response statusResponse
	decodeErr := json.Unmarshal(body, &response)
	switch {
	case response.ErrorCode == errorCodeTransactionNotFound:
		return statusResponse{}, store.ErrInvalidPurchase
	case statusCode != http.StatusOK:
		return statusResponse{}, fmt.Errorf("HTTP status %d, errorCode %d", statusCode, response.ErrorCode)
	default:
		return response, decodeErr
	}
}

func (c *Client) signBearerToken() (string, error) {
	// Apple compares these claims with real time, so the injected clock does not apply.
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(bearerTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": c.config.BundleID,
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
