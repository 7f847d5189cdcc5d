package firm

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hearthwatch/server/internal/api"
)

var (
	checkTime    = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)
	foundOutcome = outcome{status: api.FirmSourceStatusFound}
)

// newGenuineEvidence returns the answers for an authorised firm, all of them reassuring.
func newGenuineEvidence(t require.TestingT, website, email, phone string) evidence {
	given, err := parseContact(website, email, phone)
	require.NoError(t, err)
	answers := evidence{
		subject:     subject{name: "Acme Ltd", referenceNumber: "999001", contact: given},
		warningList: warningAnswer{outcome: foundOutcome},
		register: registerAnswer{foundOutcome, &Record{
			Name: "Acme Ltd", Standing: StandingCurrent, Websites: []string{"https://www.acme.example/home"}, Phones: []string{"441134960000"},
		}},
		company: registerAnswer{foundOutcome, &Record{Name: "ACME LIMITED", Standing: StandingCurrent}},
	}
	for _, givenSite := range given.listSites() {
		answers.domains = append(answers.domains, domainAnswer{foundOutcome, givenSite, checkTime.AddDate(-10, 0, 0)})
	}
	return answers
}

func assertResult(t *testing.T, answers evidence, expectedVerdict api.FirmVerdict, expectedCode api.FirmFindingCode) {
	t.Helper()
	result := answers.buildResult(checkTime)
	var codes []api.FirmFindingCode
	for _, finding := range result.Findings {
		codes = append(codes, finding.Code)
	}
	assert.Equal(t, expectedVerdict, result.Verdict)
	assert.Contains(t, codes, expectedCode)
}

func TestVerdictFollowsTheGivenContact(t *testing.T) {
	testCases := map[string]struct {
		website, email, phone string
		verdict               api.FirmVerdict
		code                  api.FirmFindingCode
	}{
		"registered website":            {"ACME.example/isa", "", "", "ok", "websiteMatch"},
		"subdomain of the website":      {"login.acme.example", "", "", "ok", "websiteMatch"},
		"email at the website's domain": {"", "sam@acme.example", "", "ok", "emailMatch"},
		"registered phone":              {"", "", "0113 496 0000", "ok", "phoneMatch"},
		"no contact":                    {"", " ", "", "unknown", "contactNotGiven"},
		"redirect through the website":  {"acme.example/go?to=https%3A%2F%2Fother.example", "", "", "unknown", "contactNotComparable"},
		"redirect to a bare host":       {"acme.example/go?to=other.example", "", "", "unknown", "contactNotComparable"},
		"other host before an @":        {"other.example;sam@acme.example", "", "", "unknown", "contactNotComparable"},
		"name ending in the domain":     {"myacme.example", "", "", "risk", "websiteMismatch"},
		"domain as a subdomain":         {"acme.example.other.example", "", "", "risk", "websiteMismatch"},
		"Cyrillic look-alike":           {"\u0430cme.example", "", "", "risk", "websiteMismatch"},
		"right phone, wrong website":    {"acme-uk.example", "", "0113 496 0000", "risk", "websiteMismatch"},
		"right website, wrong email":    {"acme.example", "acme@other.example", "", "risk", "emailMismatch"},
		"right website, wrong phone":    {"acme.example", "", "07700 900123", "risk", "phoneMismatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assertResult(t, newGenuineEvidence(t, testCase.website, testCase.email, testCase.phone), testCase.verdict, testCase.code)
		})
	}
}

func TestVerdictFollowsEachSourcesAnswer(t *testing.T) {
	setDomainAge := func(ageDays int) func(*evidence) {
		return func(e *evidence) { e.domains[0].registeredAt = checkTime.AddDate(0, 0, -ageDays) }
	}
	setWarning := func(warning Warning) func(*evidence) {
		return func(e *evidence) { e.warningList.warnings = []Warning{warning} }
	}
	noMatch := outcome{status: api.FirmSourceStatusNoMatch}
	testCases := map[string]struct {
		edit    func(*evidence)
		verdict api.FirmVerdict
		code    api.FirmFindingCode
	}{
		"authorisation ended":            {func(e *evidence) { e.register.record.Standing = StandingEnded }, "risk", "authorisationEnded"},
		"appointed representative":       {func(e *evidence) { e.register.record.Standing = StandingLimited }, "unknown", "authorisationLimited"},
		"unknown FCA status":             {func(e *evidence) { e.register.record.Standing = "" }, "unknown", "authorisationUnclear"},
		"FCA notice":                     {func(e *evidence) { e.register.record.Notices = []string{"In Administration"} }, "unknown", "firmUnderCaution"},
		"company registration only":      {func(e *evidence) { e.register = registerAnswer{outcome: noMatch} }, "unknown", "firmNotOnRegister"},
		"register lists no website":      {func(e *evidence) { e.register.record.Websites = nil }, "unknown", "contactNotComparable"},
		"sibling of listed host":         {func(e *evidence) { e.register.record.Websites = []string{"adviser.acme.example"} }, "unknown", "contactNotComparable"},
		"company closed":                 {func(e *evidence) { e.company.record.Standing = StandingEnded }, "risk", "companyClosed"},
		"closed company of another name": {func(e *evidence) { e.company.record = &Record{Name: "Apex", Standing: StandingEnded} }, "unknown", "companyStatusUnclear"},
		"company insolvent":              {func(e *evidence) { e.company.record.Standing = StandingLimited }, "unknown", "companyInsolvent"},
		"strike-off proposed":            {func(e *evidence) { e.company.record.IsStrikeOffProposed = true }, "unknown", "companyStrikeOffProposed"},
		"company number unknown":         {func(e *evidence) { e.company = registerAnswer{outcome: noMatch} }, "unknown", "companyNotFound"},
		"domain 29 days old":             {setDomainAge(29), "risk", "domainNew"},
		"domain 30 days old":             {setDomainAge(30), "unknown", "domainRecent"},
		"domain 180 days old":            {setDomainAge(180), "ok", "domainEstablished"},
		"domain unregistered":            {func(e *evidence) { e.domains[0].outcome = noMatch }, "unknown", "domainNotRegistered"},
		"clone of the same name":         {setWarning(Warning{Title: "Acme (clone of FCA authorised firm)", IsClone: true}), "ok", "cloneWarningExists"},
		"clone quoting the FRN":          {setWarning(Warning{Title: "Apex", IsClone: true, GenuineReferenceNumbers: []string{"999001"}}), "ok", "cloneWarningExists"},
		"clone quoting the website": {
			setWarning(Warning{Title: "Acme", IsClone: true, Contacts: []string{"www.acme.example"}, GenuineWebsites: []string{"https://acme.example/"}}),
			"ok", "cloneWarningExists",
		},
		"warned namesake": {setWarning(Warning{Title: "Apex / ACME Limited"}), "unknown", "warningNameSimilar"},
		"warned website":  {setWarning(Warning{Title: "Apex", Contacts: []string{"app.acme.example/login"}}), "risk", "warningListMatch"},
		"warned phone":    {setWarning(Warning{Title: "Apex", Contacts: []string{"+441134960000"}}), "risk", "warningListMatch"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			answers := newGenuineEvidence(t, "acme.example", "", "0113 496 0000")
			testCase.edit(&answers)

			assertResult(t, answers, testCase.verdict, testCase.code)
		})
	}
}

func TestDangerFindingIsListedFirstWhenASourceTimesOut(t *testing.T) {
	answers := newGenuineEvidence(t, "acme-uk.example", "", "")
	answers.company = registerAnswer{outcome: outcome{status: api.FirmSourceStatusTimeout}}

	result := answers.buildResult(checkTime)

	assert.Equal(t, api.FirmVerdictUnknown, result.Verdict)
	assert.Equal(t, api.FirmFindingCodeWebsiteMismatch, result.Findings[0].Code)
}

func TestOnlyTransientFailuresAreRetryable(t *testing.T) {
	expectedByStatus := map[api.FirmSourceStatus]bool{"timeout": true, "failed": true, "notCovered": false, "notConfigured": false}
	for status, expected := range expectedByStatus {
		answers := newGenuineEvidence(t, "acme.example", "", "")
		answers.domains[0].status = status

		result := answers.buildResult(checkTime)

		assert.Equal(t, api.FirmVerdictUnknown, result.Verdict, status)
		assert.Equal(t, expected, result.IsRetryable, status)
	}
}

func TestAnotherPageOnTheRegistersSharedHostIsAMismatch(t *testing.T) {
	answers := newGenuineEvidence(t, "yell.com/biz/acme-2", "", "")
	answers.register.record.Websites = []string{"www.yell.com/biz/acme"}

	assertResult(t, answers, api.FirmVerdictRisk, api.FirmFindingCodeWebsiteMismatch)
}

func TestWarnedProfileDoesNotCondemnItsHost(t *testing.T) {
	warning := Warning{Title: "Apex", Contacts: []string{"facebook.com", "https://t.me/apex", "apex.pages.dev", "apex@gmail.com"}}

	assert.Equal(t, []string{"email:apex@gmail.com", "name:apex", "site:apex.pages.dev", "site:t.me/apex"}, warning.listMatchKeys())
}

func TestOKNeedsEveryAnswerAndOnlyRegisteredContacts(t *testing.T) {
	missingStatuses := []api.FirmSourceStatus{"timeout", "failed", "notCovered", "notConfigured"}
	rapid.Check(t, func(t *rapid.T) {
		website := rapid.SampledFrom([]string{"", "acme.example", "acme-uk.example", "acme.pages.dev", "203.0.113.7"}).Draw(t, "website")
		email := rapid.SampledFrom([]string{"", "sam@acme.example", "acme@gmail.com"}).Draw(t, "email")
		phone := rapid.SampledFrom([]string{"", "01134960000", "07700900123"}).Draw(t, "phone")
		answers := newGenuineEvidence(t, website, email, phone)
		outcomes := []*outcome{&answers.warningList.outcome, &answers.register.outcome, &answers.company.outcome}
		hasMissingAnswer := rapid.Bool().Draw(t, "hasMissingAnswer")
		if hasMissingAnswer {
			outcomes[rapid.IntRange(0, 2).Draw(t, "sourceIndex")].status = rapid.SampledFrom(missingStatuses).Draw(t, "status")
		}
		hasOtherContact := slices.ContainsFunc([]string{website, email, phone}, func(value string) bool {
			return !slices.Contains([]string{"", "acme.example", "sam@acme.example", "01134960000"}, value)
		})

		isOK := answers.buildResult(checkTime).Verdict == api.FirmVerdictOk

		assert.Equal(t, !hasMissingAnswer && !hasOtherContact && website+email+phone != "", isOK)
	})
}
