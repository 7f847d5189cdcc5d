// Package gorush sends pushes through a Gorush gateway that the operator hosts.
package gorush

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/watch"
)

const (
	timeout         = 15 * time.Second
	maxBodyBytes    = 64 << 10
	platformIOS     = 1
	platformAndroid = 2
)

// goneErrors are what APNs and FCM say of a dead token. BadDeviceToken is not among them,
// because a gateway set to the wrong APNs environment gets it for every token.
var goneErrors = []string{"Unregistered", "NotRegistered", "Requested entity was not found"}

// Config is read from the environment.
type Config struct {
	URL string `env:"PUSH_GATEWAY_URL"`
	// Topic is the iOS app's bundle id. APNs needs it with token-based credentials.
	Topic string `env:"PUSH_IOS_TOPIC" envDefault:"uk.hearthwatch.app"`
}

// Client implements watch.PushSender. The gateway must run with core.sync, or it reports no failures.
type Client struct {
	config Config
	http   *http.Client
}

// New returns a client.
func New(config Config) *Client {
	return &Client{config: config, http: &http.Client{Timeout: timeout}}
}

type notification struct {
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Topic    string   `json:"topic,omitempty"`
	Priority string   `json:"priority"`
	Message  string   `json:"message"`
}

type reply struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements watch.PushSender.
func (c *Client) Send(ctx context.Context, token api.PushToken, text string) error {
	// On Android a topic would name a broadcast group.
	push := notification{Tokens: []string{token.Token}, Platform: platformAndroid, Priority: "high", Message: text}
	if token.Platform == api.PushPlatformIos {
		push.Platform, push.Topic = platformIOS, c.config.Topic
	}
	result, err := c.post(ctx, push)
	if err != nil {
		return fmt.Errorf("push gateway: %w", err)
	}

	// A failed push still answers 200, and a disabled platform is skipped with no log.
	if len(result.Logs) > 0 {
		failure := strings.ReplaceAll(result.Logs[0].Error, token.Token, "[token]")
		for _, goneError := range goneErrors {
			if strings.Contains(failure, goneError) {
				return watch.ErrPushTokenGone
			}
		}
		return fmt.Errorf("push gateway: delivery failed: %s", failure)
	}
	if result.Counts != 1 {
		return fmt.Errorf("push gateway: counts is %d, expected 1; platform %s may be disabled", result.Counts, token.Platform)
	}
	return nil
}

func (c *Client) post(ctx context.Context, push notification) (reply, error) {
	body, err := json.Marshal(map[string][]notification{"notifications": {push}})
	if err != nil {
		return reply{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, strings.TrimSuffix(c.config.URL, "/")+"/api/push", bytes.NewReader(body))
	if err != nil {
		return reply{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.http.Do(request)
	if err != nil {
		return reply{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return reply{}, fmt.Errorf("HTTP status %d", response.StatusCode)
	}
	var result reply
	if err := json.NewDecoder(io.LimitReader(response.Body, maxBodyBytes)).Decode(&result); err != nil {
		return reply{}, fmt.Errorf("decode reply: %w", err)
	}
	return result, nil
}
