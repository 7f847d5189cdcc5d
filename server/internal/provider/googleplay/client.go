// Package googleplay verifies and acknowledges purchases through the Google Play Developer API.
package googleplay

import (
	"bytes"
	"context"
	"crypto/subtle"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"hearthwatch/server/internal/provider/store"
)

const (
	requestTimeout = 10 * time.Second
	oauthScope     = "https://www.googleapis.com/auth/androidpublisher"
)

// tokenPattern admits one URL path segment, so that a token cannot select another endpoint.
var tokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// Config holds the Play Console settings of the app.
type Config struct {
	PackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	// ServiceAccountFile is the path of the service account's JSON key.
	ServiceAccountFile string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"`
	// NotificationSecret is the token query parameter of the Pub/Sub push endpoint.
	NotificationSecret string `env:"GOOGLE_PLAY_NOTIFICATION_SECRET"`
	BaseURL            string `env:"GOOGLE_PLAY_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

// IsConfigured reports whether the operator has supplied a service account.
func (c Config) IsConfigured() bool {
	return c.ServiceAccountFile != ""
}

// Client implements store.Client for Google Play.
type Client struct {
	config       Config
	purchasesURL string
	httpClient   *http.Client
}

// New returns a client that authenticates as the service account in config.
func New(config Config) (*Client, error) {
	if config.PackageName == "" || config.NotificationSecret == "" {
		return nil, errors.New("GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_NOTIFICATION_SECRET are required")
	}
	credentials, err := loadServiceAccount(config.ServiceAccountFile)
	if err != nil {
		return nil, fmt.Errorf("load GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &Client{
		config:       config,
		purchasesURL: config.BaseURL + "/androidpublisher/v3/applications/" + config.PackageName + "/purchases",
		httpClient: &http.Client{
			Transport: &oauth2.Transport{Source: credentials.TokenSource(tokenContext)},
			Timeout:   requestTimeout,
		},
	}, nil
}

func loadServiceAccount(path string) (*jwt.Config, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var account struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(content, &account); err != nil {
		return nil, err
	}
	if account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("client_email, private_key and token_uri are required")
	}
	return &jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{oauthScope},
	}, nil
}

// ParseToken checks only the form of token, which is opaque. GetPurchase verifies it.
func (c *Client) ParseToken(token string) (store.Reference, error) {
	if !tokenPattern.MatchString(token) {
		return store.Reference{}, fmt.Errorf("%w: token is malformed", store.ErrInvalidPurchase)
	}
	return store.Reference{ID: token}, nil
}

// ParseNotification parses the JSON of a real-time developer notification.
func (c *Client) ParseNotification(notification store.Notification) (store.Reference, error) {
	if subtle.ConstantTimeCompare([]byte(notification.Secret), []byte(c.config.NotificationSecret)) != 1 {
		return store.Reference{}, fmt.Errorf("%w: secret does not match", store.ErrInvalidNotification)
	}
	var payload notificationPayload
	if err := json.Unmarshal([]byte(notification.Payload), &payload); err != nil {
		return store.Reference{}, fmt.Errorf("%w: %w", store.ErrInvalidNotification, err)
	}
	if payload.PackageName != c.config.PackageName {
		return store.Reference{}, fmt.Errorf("%w: packageName is %q", store.ErrInvalidNotification, payload.PackageName)
	}
	if payload.getPurchaseToken() == "" {
		return store.Reference{}, store.ErrNoPurchase
	}
	return store.Reference{ID: payload.getPurchaseToken()}, nil
}

// GetPurchase returns the current state of reference. The URL names the package, so Google
// refuses the token of another app.
func (c *Client) GetPurchase(ctx context.Context, reference store.Reference) (store.Purchase, error) {
	statusCode, body, err := c.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(reference.ID), "")
	if err != nil {
		return store.Purchase{}, fmt.Errorf("get Google Play subscription: %w", err)
	}
	// An error page comes from a proxy or a wrong base URL, and says nothing about the purchase.
	if bytes.HasPrefix(bytes.TrimSpace(body), []byte("<")) {
		return store.Purchase{}, fmt.Errorf("get Google Play subscription: HTTP status %d with an HTML body", statusCode)
	}
	switch statusCode {
	case http.StatusOK:
		var subscription subscriptionPurchase
		if err := json.Unmarshal(body, &subscription); err != nil {
			return store.Purchase{}, fmt.Errorf("decode Google Play subscription: %w", err)
		}
		return subscription.toPurchase(reference.ID)
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return store.Purchase{}, fmt.Errorf("%w: HTTP status %d", store.ErrInvalidPurchase, statusCode)
	default:
		return store.Purchase{}, fmt.Errorf("get Google Play subscription: HTTP status %d", statusCode)
	}
}

// AcknowledgePurchase confirms delivery. Google refunds a purchase that lacks it after three days.
func (c *Client) AcknowledgePurchase(ctx context.Context, purchase store.Purchase) error {
	path := "/subscriptions/" + url.PathEscape(purchase.ProductID) + "/tokens/" + url.PathEscape(purchase.ID) + ":acknowledge"
	statusCode, _, err := c.sendRequest(ctx, http.MethodPost, path, "{}")
	if err != nil {
		return fmt.Errorf("acknowledge Google Play subscription: %w", err)
	}
	if statusCode != http.StatusOK && statusCode != http.StatusNoContent {
		return fmt.Errorf("acknowledge Google Play subscription: HTTP status %d", statusCode)
	}
	return nil
}

func (c *Client) sendRequest(ctx context.Context, method, path, body string) (int, []byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, strings.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	return store.SendRequest(c.httpClient, request)
}
