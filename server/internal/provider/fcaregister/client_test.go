package fcaregister

import (
	"cmp"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	searchBody = `{"Status":"FSR-API-04-01-00","ResultInfo":{"page":"1","per_page":"20","total_count":"3"},"Data":[
		{"Name":"Acme / acme-uk.example (Clone Of FCA authorised firm) (Postcode: N/A)","Reference Number":"","Status":"Unauthorised","URL":null},
		{"Name":"Acme Coins (Postcode: N/A)","Reference Number":"","Status":"Unauthorised","URL":null},
		{"Name":"Acme Ltd (Postcode: AB1 2CD)","Reference Number":"999001","Status":"Authorised"}]}`
	firmBody = `{"Status":"FSR-API-02-01-00","ResultInfo":{"total_count":"1"},"Data":[{"Name":"https://register.example/Firm/999001/Names",
		"FRN":"999001","Organisation Name":"Acme Ltd","Status":"Authorised","Status Effective Date":"01/01/1901","Sub-Status":"",
		"Companies House Number":"1234567","PSD / EMD Status":"","MLRs Status":"","Exceptional Info Details":[]}]}`
	addressBody = `{"Status":"FSR-API-02-02-00","Data":[
		{"Address LIne 3":"","Postcode":"AB1 2CD","Phone Number":"441134960000","Website Address":"www.acme.example; acme-bank.example"},
		{"Address Type":"Complaints Contact","Phone Number":"441134960000","Website Address":""}]}`
)

var fetchTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

func formatEmptyBody(status string) string {
	return `{"Status":"FSR-API-` + status + `","ResultInfo":null,"Data":null}`
}

// newClient serves getBody's result to requests that carry the expected credentials.
func newClient(t *testing.T, getBody func(*http.Request) string) *Client {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body := formatEmptyBody("01-01-11")
		if r.Header.Get("X-Auth-Email") == "ops@example.com" && r.Header.Get("X-Auth-Key") == "key" && r.Header.Get("Accept") == "application/json" {
			body = getBody(r)
		}
		_, _ = io.WriteString(w, body)
	}))
	t.Cleanup(server.Close)
	return New(Config{BaseURL: server.URL + "/V0.1/", Email: "ops@example.com", Key: "key"}, func() time.Time { return fetchTime })
}

func newConstantClient(t *testing.T, body string) *Client {
	return newClient(t, func(*http.Request) string { return body })
}

func newFirmClient(t *testing.T, firmJSON, addressJSON string) *Client {
	bodies := map[string]string{"/V0.1/Firm/999001": firmJSON, "/V0.1/Firm/999001/Address": addressJSON, "/V0.1/Firm/999001/Names": formatEmptyBody("02-04-11")}
	return newClient(t, func(r *http.Request) string { return bodies[r.URL.Path] })
}

func newPagedClient(t *testing.T, totalCount int) *Client {
	return newClient(t, func(r *http.Request) string {
		return fmt.Sprintf(`{"Status":"FSR-API-04-01-00","ResultInfo":{"total_count":"%d"},"Data":[{"Name":"Acme","Reference Number":"99900%s"}]}`,
			totalCount, cmp.Or(r.URL.Query().Get("pgnp"), "1"))
	})
}

func TestSearchReturnsRegisteredFirmsOnly(t *testing.T) {
	page, err := newConstantClient(t, searchBody).Search(t.Context(), "Acme")

	require.NoError(t, err)
	assert.Equal(t, []firm.Record{{Number: "999001", Name: "Acme Ltd", Standing: firm.StandingCurrent, Status: "Authorised", Location: "AB1 2CD"}}, page.Items)
}

func TestSearchWarningsMarksClones(t *testing.T) {
	page, err := newConstantClient(t, searchBody).SearchWarnings(t.Context(), "Acme")

	require.NoError(t, err)
	assert.Equal(t, []firm.Warning{{Title: "Acme / acme-uk.example (Clone Of FCA authorised firm)", IsClone: true}, {Title: "Acme Coins"}}, page.Items)
}

func TestBothSearchesShareOneRequest(t *testing.T) {
	var requestCount atomic.Int32
	client := newClient(t, func(*http.Request) string { requestCount.Add(1); return searchBody })

	_, searchErr := client.Search(t.Context(), "Acme")
	_, warningsErr := client.SearchWarnings(t.Context(), "ACME")

	require.NoError(t, cmp.Or(searchErr, warningsErr))
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestSearchRemovesRejectedCharacters(t *testing.T) {
	queries := make(chan string, 1)
	client := newClient(t, func(r *http.Request) string { queries <- r.URL.RequestURI(); return searchBody })

	_, err := client.Search(t.Context(), "O'Neil* & Co")

	require.NoError(t, err)
	assert.Equal(t, "/V0.1/Search?q=o+neil+co&type=firm", <-queries)
}

func TestSearchReadsEveryPage(t *testing.T) {
	page, err := newPagedClient(t, 103).Search(t.Context(), "Acme")

	require.NoError(t, err)
	require.Len(t, page.Items, 6)
	assert.Equal(t, "999006", page.Items[5].Number)
	assert.False(t, page.IsTruncated)
}

func TestSearchReportsUnreadPages(t *testing.T) {
	page, err := newPagedClient(t, 121).Search(t.Context(), "Acme")

	require.NoError(t, err)
	assert.True(t, page.IsTruncated)
}

func TestSearchFailsWhenALaterPageFails(t *testing.T) {
	client := newClient(t, func(r *http.Request) string {
		if r.URL.Query().Has("pgnp") {
			return formatEmptyBody("99-99-99")
		}
		return strings.Replace(searchBody, `"total_count":"3"`, `"total_count":"30"`, 1)
	})

	_, err := client.Search(t.Context(), "Acme")

	require.ErrorContains(t, err, "page 2")
}

func TestEmptySearchIsNotAnError(t *testing.T) {
	page, err := newConstantClient(t, formatEmptyBody("04-01-11")).Search(t.Context(), "Acme")

	require.NoError(t, err)
	assert.Empty(t, page.Items)
}

func TestUndocumentedBodyIsNeverNoMatch(t *testing.T) {
	bodies := []string{
		formatEmptyBody("01-01-11"), formatEmptyBody("01-01-21"), formatEmptyBody("04-01-21"), formatEmptyBody("02-01-21"),
		formatEmptyBody("99-99-99"), formatEmptyBody("04-01-00"), formatEmptyBody("02-01-00"), "<html>Maintenance</html>", "{}", "",
	}
	for _, body := range bodies {
		client := newConstantClient(t, body)

		_, searchErr := client.Search(t.Context(), "Acme")
		_, lookupErr := client.Lookup(t.Context(), "999001")

		require.Error(t, searchErr, body)
		require.Error(t, lookupErr, body)
		assert.NotErrorIs(t, lookupErr, firm.ErrNoMatch, body)
	}
}

func TestLookupReturnsTheFirmWithItsContacts(t *testing.T) {
	record, err := newFirmClient(t, firmBody, addressBody).Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, firm.Record{
		Number: "999001", Name: "Acme Ltd", Standing: firm.StandingCurrent, Status: "Authorised", Location: "AB1 2CD", FetchedAt: fetchTime,
		CompanyNumber: "01234567", Websites: []string{"www.acme.example", "acme-bank.example"}, Phones: []string{"441134960000"},
	}, record)
}

// newNamesClient serves one firm whose name pages come from getNamesBody.
func newNamesClient(t *testing.T, getNamesBody func(pageNumber string) string) *Client {
	bodies := map[string]string{"/V0.1/Firm/999001": firmBody, "/V0.1/Firm/999001/Address": addressBody}
	return newClient(t, func(r *http.Request) string {
		return cmp.Or(bodies[r.URL.Path], getNamesBody(cmp.Or(r.URL.Query().Get("pgnp"), "1")))
	})
}

func TestLookupReturnsOnlyCurrentTradingNames(t *testing.T) {
	client := newNamesClient(t, func(string) string {
		return `{"Status":"FSR-API-02-04-00","ResultInfo":{"Next":null,"total_count":"3"},"Data":[
			{"Current Names":[{"Name":"Acme Direct","Status":"Trading"},{"Name":"Acme Ltd","Status":"Registered"}]},
			{"Previous Names":[{"Name":"Acme Old","Status":"Trading"}]}]}`
	})

	record, err := client.Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, []string{"Acme Direct"}, record.TradingNames)
}

func TestLookupReadsAtMostThreeNamePages(t *testing.T) {
	client := newNamesClient(t, func(pageNumber string) string {
		return `{"Status":"FSR-API-02-04-00","ResultInfo":{"Next":"https://register.example/next"},
			"Data":[{"Current Names":[{"Name":"Acme ` + pageNumber + `","Status":"Trading"}]}]}`
	})

	record, err := client.Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, []string{"Acme 1", "Acme 2", "Acme 3"}, record.TradingNames)
}

func TestLookupFailsWhenNamesFail(t *testing.T) {
	_, err := newNamesClient(t, func(string) string { return formatEmptyBody("99-99-99") }).Lookup(t.Context(), "999001")

	require.ErrorContains(t, err, "names")
}

func TestLookupOmitsAnEmailAddressGivenAsTheWebsite(t *testing.T) {
	record, err := newFirmClient(t, firmBody, strings.Replace(addressBody, "acme-bank.example", "acme@mailbox.example", 1)).Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, []string{"www.acme.example"}, record.Websites)
}

func TestLookupOfUnknownFirmIsNoMatch(t *testing.T) {
	_, err := newConstantClient(t, formatEmptyBody("02-01-11")).Lookup(t.Context(), "999001")

	require.ErrorIs(t, err, firm.ErrNoMatch)
}

func TestLookupAcceptsAFirmWithoutAddresses(t *testing.T) {
	record, err := newFirmClient(t, firmBody, formatEmptyBody("02-02-11")).Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Empty(t, record.Websites)
}

func TestLookupFailsWhenAddressesFail(t *testing.T) {
	_, err := newFirmClient(t, firmBody, formatEmptyBody("99-99-99")).Lookup(t.Context(), "999001")

	require.ErrorContains(t, err, "addresses")
}

func TestLookupRejectsADifferentFirm(t *testing.T) {
	_, err := newConstantClient(t, firmBody).Lookup(t.Context(), "999002")

	require.ErrorIs(t, err, errOtherFirm)
}

func TestLookupReturnsSubStatusAndCautionAsPlainText(t *testing.T) {
	body := strings.NewReplacer(`"Sub-Status":""`, `"Sub-Status":"In Administration"`,
		`[]`, `[{"Exceptional Info Title":"CAUTION","Exceptional Info Body":"<p>Assets &amp; accounts are frozen.</p>"}]`).Replace(firmBody)

	record, err := newFirmClient(t, body, addressBody).Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, []string{"In Administration", "CAUTION: Assets & accounts are frozen."}, record.Notices)
}

func TestRegisteredFirmTakesItsPaymentStatus(t *testing.T) {
	body := strings.NewReplacer(`"Authorised"`, `"Registered"`, `EMD Status":""`, `EMD Status":"Authorised Electronic Money Institution"`).Replace(firmBody)

	record, err := newFirmClient(t, body, addressBody).Lookup(t.Context(), "999001")

	require.NoError(t, err)
	assert.Equal(t, firm.StandingCurrent, record.Standing)
	assert.Equal(t, "Authorised Electronic Money Institution", record.Status)
}

func TestClassifyStatus(t *testing.T) {
	statusesByStanding := map[firm.Standing][]string{
		firm.StandingCurrent: {"Authorised", "AUTHORISED ", "Authorised - applied to cancel", "Authorised - Applied to Change Legal Status"},
		firm.StandingLimited: {"Registered", "Appointed representative", "Appointed representative - introducer"},
		firm.StandingUnclear: {"EEA Authorised", "Authorised Schedule 5 - Operator", "See full details", "Authorised - suspended", ""},
		firm.StandingEnded: {
			"No longer authorised", "Revoked", "Lapsed", "Cancelled - Authorised EMI", "EMD Agent Former",
			"No longer registered as an Appointed Representative", "Unauthorised",
		},
	}
	for expected, statuses := range statusesByStanding {
		for _, status := range statuses {
			assert.Equal(t, expected, classifyStatus(status, ""), status)
		}
	}
}

func FuzzParsers(f *testing.F) {
	for _, body := range []string{searchBody, firmBody, addressBody, formatEmptyBody("02-01-11")} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		response := httpsource.Response{StatusCode: http.StatusOK, Body: body}
		if page, err := parseSearchPage(response); err == nil {
			assert.Positive(t, page.pageCount)
		}
		if record, err := parseFirm(response); err == nil && record.Standing == firm.StandingCurrent {
			assert.Contains(t, strings.ToLower(record.Status), "authorised")
		}
		if contacts, err := parseAddresses(response); err == nil {
			assert.NotContains(t, contacts.websites, "")
		}
	})
}
