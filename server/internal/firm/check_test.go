package firm_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/testserver"
)

// fields is a request body. The firms and domains are those of fake.NewFirmSources.
type fields = map[string]string

func startServer(t *testing.T, configure ...func(*server.Dependencies)) (*testserver.Server, *testserver.Client) {
	app := testserver.New(t, configure...)
	return app, app.SignIn("sam@example.com")
}

func checkFirm(client *testserver.Client, body fields) api.FirmCheckResult {
	return testserver.Decode[api.FirmCheckResult](client.Send(http.MethodPost, "/firms/check", body))
}

func checkNorthgate(client *testserver.Client, website string) api.FirmCheckResult {
	return checkFirm(client, fields{"name": "Northgate Capital Ltd", "referenceNumber": "999001", "website": website})
}

func checkDomain(client *testserver.Client, domain string) api.FirmCheckResult {
	return testserver.Decode[api.FirmCheckResult](client.Send(http.MethodPost, "/domains/check", fields{"domain": domain}))
}

func getStatuses(sources []api.FirmSourceResult) map[api.FirmSourceName]api.FirmSourceStatus {
	statuses := map[api.FirmSourceName]api.FirmSourceStatus{}
	for _, source := range sources {
		statuses[source.Source] = source.Status
	}
	return statuses
}

func TestFirmVerdictAndWorstFinding(t *testing.T) {
	const northgate = "Northgate Capital Ltd"
	testCases := map[string]struct {
		body    fields
		verdict api.FirmVerdict
		code    api.FirmFindingCode
	}{
		"genuine firm with a clone":      {fields{"name": northgate, "referenceNumber": "999001", "website": "northgate.example"}, "ok", "cloneWarningExists"},
		"genuine firm by company number": {fields{"name": northgate, "companyNumber": "09990001", "phone": "0113 496 0001"}, "ok", "cloneWarningExists"},
		"genuine firm without a contact": {fields{"name": northgate, "referenceNumber": "999001"}, "unknown", "contactNotGiven"},
		"genuine name, nothing picked":   {fields{"name": northgate, "website": "northgate.example"}, "unknown", "firmNotSelected"},
		"genuine name, other company":    {fields{"name": northgate, "companyNumber": "09990005", "website": "northgate.example"}, "unknown", "firmNotSelected"},
		"genuine name, clone's website":  {fields{"name": northgate, "referenceNumber": "999001", "website": "HTTPS://app.Northgate-Bonds.example/x"}, "risk", "warningListMatch"},
		"genuine name, clone's email":    {fields{"name": northgate, "referenceNumber": "999001", "email": "jo@northgate-bonds.example"}, "risk", "warningListMatch"},
		"genuine name, clone's phone":    {fields{"name": northgate, "referenceNumber": "999001", "phone": "07700 900123"}, "risk", "warningListMatch"},
		"genuine name, archived clone":   {fields{"name": northgate, "referenceNumber": "999001", "website": "northgate-private.example"}, "risk", "warningListMatch"},
		"genuine name, unlisted clone":   {fields{"name": northgate, "referenceNumber": "999001", "website": "northgate-capital.example"}, "risk", "websiteMismatch"},
		"genuine name, no RDAP":          {fields{"name": northgate, "referenceNumber": "999001", "website": "northgate.test"}, "unknown", "websiteMismatch"},
		"clone's row":                    {fields{"name": "Northgate Capital (Clone of FCA authorised firm)"}, "risk", "warningListMatch"},
		"clone's own name":               {fields{"name": "northgate private wealth"}, "risk", "warningListMatch"},
		"trading name that a clone uses": {fields{"name": "Larchmont Bonds", "website": "northgate.example"}, "unknown", "firmNotSelected"},
		"warned firm's second alias":     {fields{"name": "QCY Markets Ltd"}, "risk", "warningListMatch"},
		"warned firm's company":          {fields{"name": "SWIFTMOOR LOANS LTD", "companyNumber": "09990006"}, "risk", "warningListMatch"},
		"former firm":                    {fields{"name": "Harbourlight", "referenceNumber": "999003", "website": "harbourlight.example"}, "risk", "authorisationEnded"},
		"firm in administration":         {fields{"name": "Fernhill", "referenceNumber": "999004", "website": "fernhill.example"}, "unknown", "firmUnderCaution"},
		"company only":                   {fields{"name": "BRIGHTWELL ROOFING LTD", "companyNumber": "09990005"}, "unknown", "firmNotOnRegister"},
		"unknown FRN":                    {fields{"name": "Apex", "referenceNumber": "999999", "website": "northgate.example"}, "unknown", "firmNotOnRegister"},
		"unknown name":                   {fields{"name": "Apex"}, "unknown", "firmNotOnRegister"},
	}
	app, _ := startServer(t)
	for name, testCase := range testCases {
		app.Clock.Advance(time.Minute)

		result := checkFirm(app.SignIn("sam@example.com"), testCase.body)

		assert.Equal(t, testCase.verdict, result.Verdict, name)
		assert.Equal(t, testCase.code, result.Findings[0].Code, name)
	}
}

func TestDomainVerdictAndWorstFinding(t *testing.T) {
	testCases := map[string]struct {
		verdict api.FirmVerdict
		code    api.FirmFindingCode
	}{
		"northgate.example":                 {"unknown", "domainEstablished"},
		"hxxp://quillon-yield[.]example/en": {"risk", "warningListMatch"},
		"northgate-private.example":         {"risk", "warningListMatch"},
		"www.northgate-capital.example":     {"risk", "domainNew"},
		"unregistered.example":              {"unknown", "domainNotRegistered"},
		"northgate.test":                    {"unknown", "domainAgeUnknown"},
		"northgate.pages.dev":               {"unknown", "domainSharedHost"},
	}
	_, client := startServer(t)
	for domain, testCase := range testCases {
		result := checkDomain(client, domain)

		assert.Equal(t, testCase.verdict, result.Verdict, domain)
		assert.Equal(t, testCase.code, result.Findings[0].Code, domain)
	}
}

func TestAnySourceFailureMakesTheVerdictUnknown(t *testing.T) {
	app, client := startServer(t)
	settersBySource := map[api.FirmSourceName]func(error){
		"warningList": app.Firms.WarningList.SetFailure, "fcaRegister": app.Firms.Register.SetFailure,
		"companiesHouse": app.Firms.Companies.SetFailure, "domainRegistry": app.Firms.Domains.SetFailure,
	}
	errorsByStatus := map[api.FirmSourceStatus]error{
		"timeout": context.DeadlineExceeded, "failed": errors.New("status 502"), "notConfigured": firm.ErrNotConfigured,
	}
	for source, setFailure := range settersBySource {
		for status, err := range errorsByStatus {
			setFailure(err)

			result := checkNorthgate(client, "northgate.example")

			assert.Equal(t, api.FirmVerdictUnknown, result.Verdict, "%s %s", source, status)
			assert.Equal(t, status, getStatuses(result.Sources)[source])
		}
		setFailure(nil)
	}
}

func TestUnconfiguredFeedAndDomainSourceGiveNoAnswer(t *testing.T) {
	_, client := startServer(t, func(dependencies *server.Dependencies) {
		dependencies.Firm.WarningFeed, dependencies.Firm.Domains = firm.UnconfiguredFeed{}, firm.UnconfiguredDomainSource{}
	})

	result := checkDomain(client, "northgate.example")

	assert.Equal(t, map[api.FirmSourceName]api.FirmSourceStatus{"warningList": "notConfigured", "domainRegistry": "notConfigured"}, getStatuses(result.Sources))
}

// deadlineRecorder is a domain source that reports its deadline and times out at once.
type deadlineRecorder struct{ timeouts chan time.Duration }

func (s deadlineRecorder) Lookup(ctx context.Context, _ string) (firm.Registration, error) {
	deadline, _ := ctx.Deadline()
	s.timeouts <- time.Until(deadline)
	return firm.Registration{}, context.DeadlineExceeded
}

func TestSourcesGetAtMostEightSeconds(t *testing.T) {
	source := deadlineRecorder{timeouts: make(chan time.Duration, 1)}
	_, client := startServer(t, func(dependencies *server.Dependencies) { dependencies.Firm.Domains = source })

	checkDomain(client, "northgate.example")

	timeout := <-source.timeouts
	assert.Positive(t, timeout)
	assert.LessOrEqual(t, timeout, 8*time.Second)
}

func TestWarningMatchAsksNoOtherSource(t *testing.T) {
	app, client := startServer(t)

	checkNorthgate(client, "northgate-bonds.example")

	assert.Empty(t, app.Firms.Register.GetInputs())
	assert.Empty(t, app.Firms.Companies.GetInputs())
	assert.Empty(t, app.Firms.Domains.GetInputs())
}

func TestResultUsesTheRegistersOwnDetails(t *testing.T) {
	_, client := startServer(t)

	result := checkFirm(client, fields{"name": "Apex", "referenceNumber": "999001"})

	assert.Equal(t, new("Northgate Capital Ltd"), result.Name)
	assert.Equal(t, []string{"northgate.example"}, result.RegisteredFirm.Websites)
	assert.Equal(t, []string{"0113 496 0001"}, result.RegisteredFirm.Phones)
}

func TestResultListsTradingNamesOtherThanTheRegisteredName(t *testing.T) {
	_, client := startServer(t)

	result := checkNorthgate(client, "northgate.example")

	assert.Equal(t, &[]string{"Larchmont Bonds", "Northgate Direct"}, result.RegisteredFirm.TradingNames)
}

func TestEachSourceHasATimeAndAnOfficialPage(t *testing.T) {
	_, client := startServer(t)

	sources := checkNorthgate(client, "northgate.example").Sources

	require.Len(t, sources, 4)
	for _, source := range sources {
		assert.NotNil(t, source.CheckedAt, source.Source)
		assert.Regexp(t, `^https://[a-z.-]+\.(fca\.org\.uk|gov\.uk|icann\.org)/`, *source.URL)
	}
}

func TestRegistryReceivesOnlyRegistrableDomains(t *testing.T) {
	app, client := startServer(t)

	checkFirm(client, fields{"name": "Apex", "website": "https://a.b.apex.example/login?token=1", "email": "jo@mail.apex.co.uk"})

	assert.ElementsMatch(t, []string{"apex.example", "apex.co.uk"}, app.Firms.Domains.GetInputs())
}

func TestCheckedWebsiteReceivesNoRequest(t *testing.T) {
	website := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { t.Errorf("unexpected request for %s", r.URL) }))
	defer website.Close()
	_, client := startServer(t)

	assert.Equal(t, api.FirmVerdictUnknown, checkDomain(client, website.URL).Verdict)
	assert.Equal(t, api.FirmVerdictUnknown, checkNorthgate(client, website.URL).Verdict)
}

func TestLogOmitsWhatWasChecked(t *testing.T) {
	app, client := startServer(t)
	app.Firms.Register.SetFailure(context.DeadlineExceeded)

	checkNorthgate(client, "northgate.example")

	assert.Contains(t, app.GetLog(), "fcaRegister")
	assert.NotRegexp(t, `(?i)northgate`, app.GetLog())
}

func TestInvalidInputNamesItsCause(t *testing.T) {
	_, client := startServer(t)

	client.Send(http.MethodPost, "/firms/check", fields{"name": "Apex", "website": "apex"}).RequireProblem(api.ProblemCodeInvalidWebsite)
	client.Send(http.MethodPost, "/firms/check", fields{"name": "Apex", "email": "apex.example"}).RequireProblem(api.ProblemCodeInvalidEmail)
	client.Send(http.MethodPost, "/firms/check", fields{"name": "Apex", "phone": "12"}).RequireProblem(api.ProblemCodeInvalidPhone)
	client.Send(http.MethodPost, "/firms/check", fields{"name": " "}).RequireProblem(api.ProblemCodeInvalidRequest)
	client.Send(http.MethodPost, "/domains/check", fields{"domain": "co.uk"}).RequireProblem(api.ProblemCodeInvalidWebsite)
	client.Send(http.MethodPost, "/firms/search", fields{"query": "% Ltd"}).RequireProblem(api.ProblemCodeInvalidQuery)
}

func TestOneUsersRequestsDoNotLimitAnother(t *testing.T) {
	app, client := startServer(t)
	for range 15 {
		checkDomain(client, "northgate.example")
	}

	client.Send(http.MethodPost, "/firms/search", fields{"query": "Northgate"}).RequireProblem(api.ProblemCodeRateLimited)
	app.SignIn("jo@example.com").Send(http.MethodPost, "/firms/search", fields{"query": "Northgate"}).RequireSuccess()
}

func TestUserIsLimitedEachDay(t *testing.T) {
	app, client := startServer(t)
	for range 100 {
		checkDomain(client, "northgate.example")
		app.Clock.Advance(time.Minute)
	}

	client.Send(http.MethodPost, "/domains/check", fields{"domain": "northgate.example"}).RequireProblem(api.ProblemCodeRateLimited)
}
