package firm

import (
	"cmp"
	"net/url"
	"slices"
	"strings"
	"time"

	"hearthwatch/server/internal/api"
)

// Official pages on which a user can repeat a check.
const (
	warningListPageURL    = "https://www.fca.org.uk/consumers/warning-list-unauthorised-firms"
	registerSearchPageURL = "https://register.fca.org.uk/s/search?type=Companies&q="
	companiesHouseSiteURL = "https://find-and-update.company-information.service.gov.uk"
	icannLookupPageURL    = "https://lookup.icann.org/en/lookup?name="
	nominetLookupPageURL  = "https://nominet.uk/lookup/"
)

// buildResult turns evidence into findings and a verdict.
func (e evidence) buildResult(now time.Time) api.FirmCheckResult {
	warningFindings, warnings := e.assessWarnings()
	findings := append([]api.FirmFinding{}, warningFindings...)
	findings = append(findings, assessRegister(e.register, e.subject.contact)...)
	findings = append(findings, assessCompany(e.company, e.register.record)...)
	for _, domain := range e.domains {
		findings = append(findings, assessDomain(domain, now)...)
	}
	sortWorstFirst(findings)

	sources := e.listSourceResults(warnings)
	verdict := decideVerdict(findings, sources)
	return api.FirmCheckResult{
		Verdict:        verdict,
		IsRetryable:    verdict == api.FirmVerdictUnknown && hasSourceStatus(sources, isTransientFailure),
		Name:           toOptional(e.getDisplayName()),
		Findings:       findings,
		Sources:        sources,
		RegisteredFirm: convertRegisteredFirm(e.register.record),
		Warnings:       convertWarnings(warnings),
	}
}

// getDisplayName prefers a register's name, since the number decides which firm was checked.
func (e evidence) getDisplayName() string {
	if record := cmp.Or(e.register.record, e.company.record); record != nil {
		return record.Name
	}
	return e.subject.name
}

func (e evidence) listSourceResults(relevantWarnings []Warning) []api.FirmSourceResult {
	warningOutcome := e.warningList.outcome
	if warningOutcome.status == api.FirmSourceStatusFound && len(relevantWarnings) == 0 {
		warningOutcome.status = api.FirmSourceStatusNoMatch
	}
	sources := []api.FirmSourceResult{newSourceResult(api.FirmSourceNameWarningList, warningOutcome, warningListPageURL)}

	if e.subject.isFirm() {
		searchText := getSearchText(e.subject.name)
		registerQuery := cmp.Or(e.subject.referenceNumber, searchText)
		companyPath := "/search?q=" + url.QueryEscape(searchText)
		if e.company.record != nil {
			companyPath = "/company/" + url.PathEscape(e.company.record.Number)
		}
		sources = append(sources,
			newSourceResult(api.FirmSourceNameFcaRegister, e.register.outcome, registerSearchPageURL+url.QueryEscape(registerQuery)),
			newSourceResult(api.FirmSourceNameCompaniesHouse, e.company.outcome, companiesHouseSiteURL+companyPath))
	}
	for _, domain := range e.domains {
		source := newSourceResult(api.FirmSourceNameDomainRegistry, domain.outcome, getDomainPageURL(domain.site))
		source.Domain = &domain.site.key
		sources = append(sources, source)
	}
	return sources
}

func newSourceResult(source api.FirmSourceName, result outcome, pageURL string) api.FirmSourceResult {
	return api.FirmSourceResult{Source: source, Status: result.status, CheckedAt: toOptional(result.checkedAt), URL: toOptional(pageURL)}
}

func getDomainPageURL(checkedSite site) string {
	switch {
	case checkedSite.isShared, checkedSite.isIPAddress:
		return ""
	case strings.HasSuffix(checkedSite.key, ".uk"):
		return nominetLookupPageURL
	default:
		return icannLookupPageURL + url.QueryEscape(checkedSite.key)
	}
}

func convertRegisteredFirm(record *Record) *api.RegisteredFirm {
	if record == nil {
		return nil
	}
	phones := []string{}
	for _, phone := range parsePhones(record.Phones) {
		phones = append(phones, formatPhone(phone))
	}
	return &api.RegisteredFirm{
		ReferenceNumber: record.Number,
		Name:            record.Name,
		TradingNames:    listTradingNames(*record),
		Status:          record.Status,
		Notices:         append([]string{}, record.Notices...),
		Websites:        formatSites(parseSites(record.Websites)),
		Phones:          phones,
	}
}

// listTradingNames returns the trading names that differ from the registered name, or nil if none does.
func listTradingNames(record Record) *[]string {
	names := slices.DeleteFunc(slices.Clone(record.TradingNames), func(name string) bool { return getNameKey(name) == getNameKey(record.Name) })
	if len(names) == 0 {
		return nil
	}
	return &names
}

func convertWarnings(warnings []Warning) []api.FirmWarning {
	results := make([]api.FirmWarning, len(warnings))
	for index, warning := range warnings {
		results[index] = api.FirmWarning{
			Name:        warning.Title,
			IsClone:     warning.IsClone,
			Websites:    formatSites(warning.listWarnedSites()),
			PublishedAt: toOptional(warning.PublishedAt),
			URL:         cmp.Or(warning.URL, warningListPageURL),
		}
	}
	return results
}

// formatSites returns each distinct host, or the account's page on a shared host.
func formatSites(sites []site) []string {
	labels := []string{}
	for _, listedSite := range sites {
		label := listedSite.host
		if listedSite.isShared {
			label = listedSite.key
		}
		if !slices.Contains(labels, label) {
			labels = append(labels, label)
		}
	}
	return labels
}
