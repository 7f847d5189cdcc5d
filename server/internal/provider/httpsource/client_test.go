package httpsource_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/time/rate"

	"hearthwatch/server/internal/provider/httpsource"
)

var startTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

type fixture struct {
	client       *httpsource.Client
	server       *httptest.Server
	now          time.Time
	requestCount atomic.Int32
}

func newFixture(t *testing.T, handler http.HandlerFunc, limiters ...*rate.Limiter) *fixture {
	f := &fixture{now: startTime}
	f.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		f.requestCount.Add(1)
		handler(w, r)
	}))
	t.Cleanup(f.server.Close)
	f.client = httpsource.New(httpsource.Options{Limiters: limiters, CacheTTL: time.Hour, Now: func() time.Time { return f.now }})
	return f
}

func (f *fixture) fetch(ctx context.Context, path string) (httpsource.Response, error) {
	return httpsource.Fetch(ctx, f.client, f.server.URL+path, func(response httpsource.Response) (httpsource.Response, error) {
		return response, response.RequireOK()
	})
}

func (f *fixture) mustFetch(t *testing.T, path string) httpsource.Response {
	t.Helper()
	response, err := f.fetch(t.Context(), path)
	require.NoError(t, err)
	return response
}

func respondOK(http.ResponseWriter, *http.Request) {}

func TestCachedResponseKeepsItsFetchTime(t *testing.T) {
	f := newFixture(t, respondOK)
	f.mustFetch(t, "/")
	f.now = startTime.Add(59 * time.Minute)

	assert.Equal(t, startTime, f.mustFetch(t, "/").FetchedAt)
	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestExpiredResponseIsFetchedAgain(t *testing.T) {
	f := newFixture(t, respondOK)
	f.mustFetch(t, "/")
	f.now = startTime.Add(time.Hour)

	assert.Equal(t, f.now, f.mustFetch(t, "/").FetchedAt)
}

func TestFailureIsNotCached(t *testing.T) {
	f := newFixture(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadGateway) })

	for range 2 {
		_, err := f.fetch(t.Context(), "/")
		require.Error(t, err)
	}

	assert.EqualValues(t, 2, f.requestCount.Load())
}

func TestRetryAfterCallerTimeoutReusesThePendingRequest(t *testing.T) {
	isReleased := make(chan struct{})
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { <-isReleased })
	release := sync.OnceFunc(func() { close(isReleased) })
	defer release()
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()
	_, err := f.fetch(ctx, "/")
	require.ErrorIs(t, err, context.DeadlineExceeded)

	release()
	f.mustFetch(t, "/")

	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestRequestsAreBlockedAfterStatus429(t *testing.T) {
	retryAt := startTime.Add(2 * time.Minute)
	testCases := map[string]struct {
		header        http.Header
		blockDuration time.Duration
	}{
		"no header":           {http.Header{}, time.Minute},
		"Retry-After seconds": {http.Header{"Retry-After": {"120"}}, 2 * time.Minute},
		"Retry-After date":    {http.Header{"Retry-After": {retryAt.Format(http.TimeFormat)}}, 2 * time.Minute},
		"X-Ratelimit-Reset":   {http.Header{"X-Ratelimit-Reset": {strconv.FormatInt(retryAt.Unix(), 10)}}, 2 * time.Minute},
		"excessive duration":  {http.Header{"Retry-After": {"9999999"}}, time.Hour},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, func(w http.ResponseWriter, r *http.Request) {
				if r.URL.Path == "/limited" {
					for key, values := range testCase.header {
						w.Header()[key] = values
					}
					w.WriteHeader(http.StatusTooManyRequests)
				}
			})
			_, err := f.fetch(t.Context(), "/limited")
			require.ErrorIs(t, err, httpsource.ErrRateLimited)

			f.now = startTime.Add(testCase.blockDuration - time.Second)
			_, err = f.fetch(t.Context(), "/")
			require.ErrorIs(t, err, httpsource.ErrRateLimited)

			f.now = startTime.Add(testCase.blockDuration)
			f.mustFetch(t, "/")
		})
	}
}

func TestRequestOverTheLimitIsNotSent(t *testing.T) {
	f := newFixture(t, respondOK, rate.NewLimiter(rate.Every(time.Hour), 1))
	f.mustFetch(t, "/first")

	_, err := f.fetch(t.Context(), "/second")

	require.ErrorIs(t, err, httpsource.ErrRateLimited)
	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestRedirectIsNotFollowedByDefault(t *testing.T) {
	f := newFixture(t, func(w http.ResponseWriter, r *http.Request) { http.Redirect(w, r, "/other", http.StatusFound) })

	_, err := f.fetch(t.Context(), "/")

	require.ErrorContains(t, err, "302")
	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestOversizedBodyIsAnError(t *testing.T) {
	f := newFixture(t, func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte(strings.Repeat("x", 5<<20))) })

	_, err := f.fetch(t.Context(), "/")

	require.ErrorContains(t, err, "too large")
}

func TestErrorOmitsTheURL(t *testing.T) {
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := f.fetch(t.Context(), "/?q=private-query")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "private-query")
}

func TestErrorOmitsAMalformedRedirectTarget(t *testing.T) {
	f := newFixture(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Location", "/%zz/private.example")
		w.WriteHeader(http.StatusFound)
	})

	_, err := f.fetch(t.Context(), "/")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "private.example")
}
