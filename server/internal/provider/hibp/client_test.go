package hibp

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/model"
)

const acmeJSON = `[{"Name":"AcmeShop","Title":"Acme Shop","Domain":"","BreachDate":"2026-10-02",
	"AddedDate":"2026-11-03T07:24:50Z","ModifiedDate":"2026-11-04T07:24:50Z","PwnCount":120345,
	"Description":"Acme &amp; Co <a href=\"https://news.example\">lost &quot;data&quot;</a>.","Attribution":null,
	"DataClasses":["Email addresses","Passwords"],"IsVerified":true,"IsSensitive":false,"IsStealerLog":true}]`

func newClient(t *testing.T, handler http.HandlerFunc) *Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return New(Config{URL: server.URL + "/api/v3/", Key: "key"})
}

func replyWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestLookupSendsTheEscapedAddressAndTheHeaders(t *testing.T) {
	requests := make(chan *http.Request, 1)
	client := newClient(t, func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		writer.WriteHeader(http.StatusNotFound)
	})

	_, err := client.Lookup(t.Context(), "a.b+c/d?@example.com")

	require.NoError(t, err)
	request := <-requests
	require.Equal(t, "/api/v3/breachedaccount/a.b%2Bc%2Fd%3F%40example.com?truncateResponse=false", request.RequestURI)
	require.Equal(t, "key", request.Header.Get("hibp-api-key"))
	require.Equal(t, "Hearthwatch", request.UserAgent())
}

func TestLookupReturnsBreachesWithPlainTextDescriptions(t *testing.T) {
	breaches, err := newClient(t, replyWith(http.StatusOK, acmeJSON)).Lookup(t.Context(), "ann@example.com")

	require.NoError(t, err)
	require.Equal(t, []model.Breach{{
		Name:         "AcmeShop",
		Title:        "Acme Shop",
		BreachDate:   time.Date(2026, 10, 2, 0, 0, 0, 0, time.UTC),
		AddedDate:    time.Date(2026, 11, 3, 7, 24, 50, 0, time.UTC),
		ModifiedDate: time.Date(2026, 11, 4, 7, 24, 50, 0, time.UTC),
		AccountCount: 120345,
		Description:  `Acme & Co lost "data".`,
		DataClasses:  []string{"Email addresses", "Passwords"},
		IsVerified:   true,
		IsStealerLog: true,
		IsSearchable: true,
	}}, breaches)
}

func TestSensitiveBreachIsNotSearchable(t *testing.T) {
	body := strings.Replace(acmeJSON, `"IsSensitive":false`, `"IsSensitive":true`, 1)

	breaches, err := newClient(t, replyWith(http.StatusOK, body)).ListBreaches(t.Context())

	require.NoError(t, err)
	require.False(t, breaches[0].IsSearchable)
}

func TestOnlyAnEmpty404MeansNothingFound(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"404 page":        replyWith(http.StatusNotFound, "<html>Not found</html>"),
		"200 page":        replyWith(http.StatusOK, "<html>Just a moment</html>"),
		"empty 200":       replyWith(http.StatusOK, ""),
		"empty list":      replyWith(http.StatusOK, "[]"),
		"null":            replyWith(http.StatusOK, "null"),
		"truncated reply": replyWith(http.StatusOK, `[{"Name":"AcmeShop"}]`),
		"bad key":         replyWith(http.StatusUnauthorized, ""),
		"redirect":        http.RedirectHandler("/elsewhere", http.StatusFound).ServeHTTP,
	} {
		_, err := newClient(t, handler).Lookup(t.Context(), "ann@example.com")

		require.Error(t, err, name)
	}
}

func TestMissingCatalogueIsAnError(t *testing.T) {
	_, err := newClient(t, replyWith(http.StatusNotFound, "")).ListBreaches(t.Context())

	require.Error(t, err)
}

func TestRateLimitReportsItsDelay(t *testing.T) {
	for header, expected := range map[string]time.Duration{"3": 3 * time.Second, "": defaultRetryAfter, "86400": maxRetryAfter} {
		client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Retry-After", header)
			writer.WriteHeader(http.StatusTooManyRequests)
		})

		_, err := client.Lookup(t.Context(), "ann@example.com")

		var rateLimit *breach.RateLimitError
		require.ErrorAs(t, err, &rateLimit)
		require.Equal(t, expected, rateLimit.RetryAfter)
	}
}

func TestTimeoutErrorDoesNotQuoteTheAddress(t *testing.T) {
	client := newClient(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := client.Lookup(ctx, "private@example.com")

	require.ErrorIs(t, err, context.DeadlineExceeded)
	require.NotContains(t, err.Error(), "private")
}

func TestMalformedRedirectErrorDoesNotQuoteTheAddress(t *testing.T) {
	client := newClient(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Location", "/%zz"+request.URL.Path)
		writer.WriteHeader(http.StatusFound)
	})

	_, err := client.Lookup(t.Context(), "private@example.com")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "private")
}

func FuzzParseBreaches(f *testing.F) {
	f.Add([]byte(acmeJSON))
	f.Add([]byte(`[null]`))
	f.Fuzz(func(t *testing.T, body []byte) {
		breaches, err := parseBreaches(body)
		if err != nil {
			return
		}
		require.NotEmpty(t, breaches)
		for _, parsed := range breaches {
			require.NotEmpty(t, parsed.Name)
			require.NotNil(t, parsed.DataClasses)
		}
	})
}
