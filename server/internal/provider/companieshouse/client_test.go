package companieshouse

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	searchURI  = "/search/companies?items_per_page=20&q=acme+%26+co"
	profileURI = "/company/SC123456"
	searchBody = `{"total_results":45,"items":[{"title":"ACME LTD","company_number":"SC123456","company_status":"active",
		"address_snippet":"1 High St, Perth, PH1 1AA"},{"title":"NO NUMBER LTD"}]}`
	profileBody = `{"company_name":"ACME LTD","company_number":"SC123456","company_status":"active",
		"company_status_detail":"active-proposal-to-strike-off","date_of_creation":"2002-03-28","registered_office_address":{"postal_code":"PH1 1AA"}}`
)

var fetchTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

func newClient(t *testing.T, expectedURI string, statusCode int, body string) *Client {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		username, password, _ := r.BasicAuth()
		assert.Equal(t, "key:", username+":"+password)
		assert.Equal(t, expectedURI, r.URL.RequestURI())
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, body)
	}))
	t.Cleanup(server.Close)
	return New(Config{BaseURL: server.URL, Key: "key"}, func() time.Time { return fetchTime })
}

func TestSearchReturnsCompanies(t *testing.T) {
	page, err := newClient(t, searchURI, http.StatusOK, searchBody).Search(t.Context(), "Acme & Co")

	require.NoError(t, err)
	assert.Equal(t, firm.Page[firm.Record]{
		Items:       []firm.Record{{Number: "SC123456", Name: "ACME LTD", Standing: firm.StandingCurrent, Status: "active", Location: "1 High St, Perth, PH1 1AA"}},
		IsTruncated: true,
		FetchedAt:   fetchTime,
	}, page)
}

func TestEmptySearchIsNotAnError(t *testing.T) {
	for _, body := range []string{`{"total_results":0,"items":[]}`, `{"total_results":0}`, `{"items":[]}`} {
		page, err := newClient(t, searchURI, http.StatusOK, body).Search(t.Context(), "Acme & Co")

		require.NoError(t, err, body)
		assert.Empty(t, page.Items, body)
	}
}

func TestSearchRejectsOtherBodies(t *testing.T) {
	for _, body := range []string{`{"error":"Invalid Authorization"}`, "<html></html>"} {
		_, err := newClient(t, searchURI, http.StatusOK, body).Search(t.Context(), "Acme & Co")

		require.Error(t, err, body)
	}
}

func TestLookupReportsAProposedStrikeOff(t *testing.T) {
	record, err := newClient(t, profileURI, http.StatusOK, profileBody).Lookup(t.Context(), "SC123456")

	require.NoError(t, err)
	assert.Equal(t, firm.Record{
		Number: "SC123456", Name: "ACME LTD", Standing: firm.StandingCurrent, Status: "active", Location: "PH1 1AA", FetchedAt: fetchTime,
		IncorporatedOn: time.Date(2002, time.March, 28, 0, 0, 0, 0, time.UTC), IsStrikeOffProposed: true,
	}, record)
}

func TestLookupClassifiesStatus(t *testing.T) {
	expectedStandings := map[string]firm.Standing{
		"dissolved": firm.StandingEnded, "liquidation": firm.StandingEnded, "administration": firm.StandingLimited,
		"new-status": firm.StandingUnclear, "": firm.StandingUnclear,
	}
	for status, expected := range expectedStandings {
		body := strings.Replace(profileBody, `"active"`, `"`+status+`"`, 1)

		record, err := newClient(t, profileURI, http.StatusOK, body).Lookup(t.Context(), "SC123456")

		require.NoError(t, err)
		assert.Equal(t, expected, record.Standing, status)
	}
}

func TestOnlyTheAPIs404IsNoMatch(t *testing.T) {
	testCases := map[string]struct {
		statusCode int
		body       string
		isNoMatch  bool
	}{
		"unknown number":  {http.StatusNotFound, `{"errors":[{"error":"company-profile-not-found"}]}`, true},
		"proxy 404":       {http.StatusNotFound, "<html>Not found</html>", false},
		"bad key":         {http.StatusUnauthorized, "", false},
		"rate limit":      {http.StatusTooManyRequests, "", false},
		"no company data": {http.StatusOK, "{}", false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := newClient(t, profileURI, testCase.statusCode, testCase.body).Lookup(t.Context(), "SC123456")

			require.Error(t, err)
			assert.Equal(t, testCase.isNoMatch, errors.Is(err, firm.ErrNoMatch))
		})
	}
}

func FuzzParsers(f *testing.F) {
	f.Add([]byte(searchBody))
	f.Add([]byte(profileBody))
	f.Fuzz(func(t *testing.T, body []byte) {
		response := httpsource.Response{StatusCode: http.StatusOK, Body: body}
		page, _ := parseSearchPage(response)
		for _, record := range page.Items {
			assert.NotEmpty(t, record.Number)
		}
		if record, err := parseProfile(response); err == nil && record.Standing == firm.StandingCurrent {
			assert.Contains(t, []string{"active", "open"}, record.Status)
		}
	})
}
