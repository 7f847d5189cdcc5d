// Package httpsource is the HTTP client of the firm and domain providers.
// It caches parsed responses, merges identical concurrent requests, paces
// requests and stops sending them after a 429.
package httpsource

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strconv"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"
	"golang.org/x/time/rate"

	"hearthwatch/server/internal/provider/httperror"
)

const (
	userAgent = "Hearthwatch"
	// A request outlives a caller that times out, so that the caller's retry finds it cached.
	requestTimeout       = 15 * time.Second
	maxBodyByteCount     = 4 << 20
	maxCacheEntryCount   = 5000
	defaultBlockDuration = time.Minute
	maxBlockDuration     = time.Hour
)

// ErrRateLimited reports a request that the service refused, or that would exceed its rate limit.
var ErrRateLimited = errors.New("provider rate limit reached")

// Options configures a Client.
type Options struct {
	// HTTPClient defaults to one that follows no redirects, so Header reaches no other host.
	HTTPClient *http.Client
	Header     http.Header
	// Limiters must each allow a request before it is sent.
	Limiters []*rate.Limiter
	// CacheTTL is how long a parsed response is reused. Zero disables reuse.
	CacheTTL time.Duration
	Now      func() time.Time
}

// Client sends GET requests to one service. It is safe for concurrent use.
type Client struct {
	options  Options
	requests singleflight.Group

	mutex        sync.Mutex
	cache        map[string]cacheEntry
	blockedUntil time.Time
}

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Body       []byte
	FetchedAt  time.Time
}

type cacheEntry struct {
	value     any
	expiresAt time.Time
}

// New returns a Client.
func New(options Options) *Client {
	if options.HTTPClient == nil {
		options.HTTPClient = &http.Client{
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		}
	}
	return &Client{options: options, cache: map[string]cacheEntry{}}
}

// Fetch returns parse's result for requestURL, and caches it if parse returns no error.
// A URL must always be fetched with the same parse function. Errors omit the URL, which holds user input.
func Fetch[Value any](ctx context.Context, client *Client, requestURL string, parse func(Response) (Value, error)) (Value, error) {
	var zero Value
	if cached, isCached := client.readCache(requestURL).(Value); isCached {
		return cached, nil
	}

	results := client.requests.DoChan(requestURL, func() (any, error) {
		requestContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
		defer cancel()
		response, err := client.sendRequest(requestContext, requestURL)
		if err != nil {
			return nil, err
		}
		value, err := parse(response)
		if err != nil {
			return nil, err
		}
		client.writeCache(requestURL, value)
		return value, nil
	})

	select {
	case <-ctx.Done():
		return zero, ctx.Err()
	case result := <-results:
		if result.Err != nil {
			return zero, result.Err
		}
		return result.Val.(Value), nil
	}
}

// RequireOK returns an error unless the response's status is 200.
func (r Response) RequireOK() error {
	if r.StatusCode != http.StatusOK {
		return fmt.Errorf("unexpected HTTP status %d", r.StatusCode)
	}
	return nil
}

// IsNotFound reports a 404 from the API itself. A 404 with an HTML body comes from a proxy or a wrong base URL.
func (r Response) IsNotFound() bool {
	return r.StatusCode == http.StatusNotFound && !bytes.HasPrefix(bytes.TrimSpace(r.Body), []byte("<"))
}

func (c *Client) sendRequest(ctx context.Context, requestURL string) (Response, error) {
	if err := c.waitForPermit(ctx); err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return Response{}, fmt.Errorf("build request: %w", httperror.Redact(err))
	}
	maps.Copy(request.Header, c.options.Header)
	request.Header.Set("User-Agent", userAgent)

	response, err := c.options.HTTPClient.Do(request)
	if err != nil {
		return Response{}, fmt.Errorf("send request: %w", httperror.Redact(err))
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode == http.StatusTooManyRequests {
		c.blockRequests(response.Header)
		return Response{}, ErrRateLimited
	}

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxBodyByteCount))
	if err != nil {
		return Response{}, fmt.Errorf("read response body: %w", err)
	}
	return Response{StatusCode: response.StatusCode, Body: body, FetchedAt: c.options.Now()}, nil
}

func (c *Client) waitForPermit(ctx context.Context) error {
	if c.isBlocked() {
		return ErrRateLimited
	}
	for _, limiter := range c.options.Limiters {
		if err := limiter.Wait(ctx); err != nil {
			return fmt.Errorf("%w: %w", ErrRateLimited, err)
		}
	}
	return nil
}

func (c *Client) isBlocked() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.options.Now().Before(c.blockedUntil)
}

// blockRequests reads Retry-After (seconds or a date) or Companies House's X-Ratelimit-Reset (epoch seconds).
func (c *Client) blockRequests(header http.Header) {
	now := c.options.Now()
	duration := defaultBlockDuration
	if seconds, err := strconv.Atoi(header.Get("Retry-After")); err == nil {
		duration = time.Duration(seconds) * time.Second
	} else if retryAt, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		duration = retryAt.Sub(now)
	} else if epochSeconds, err := strconv.ParseInt(header.Get("X-Ratelimit-Reset"), 10, 64); err == nil {
		duration = time.Unix(epochSeconds, 0).Sub(now)
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.blockedUntil = now.Add(min(duration, maxBlockDuration))
}

// readCache returns nil if key is absent or expired.
func (c *Client) readCache(key string) any {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if entry := c.cache[key]; c.options.Now().Before(entry.expiresAt) {
		return entry.value
	}
	return nil
}

func (c *Client) writeCache(key string, value any) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	now := c.options.Now()
	maps.DeleteFunc(c.cache, func(_ string, entry cacheEntry) bool { return !now.Before(entry.expiresAt) })
	if len(c.cache) < maxCacheEntryCount {
		c.cache[key] = cacheEntry{value: value, expiresAt: now.Add(c.options.CacheTTL)}
	}
}
