package firm

import (
	"cmp"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"hearthwatch/server/internal/api"
)

const (
	newDomainAgeDays = 30
	// A register can still list a domain that lapsed and now has another owner.
	recentDomainAgeDays = 180
)

// Any other code is a caution, which rules out the verdict "ok".
var severitiesByCode = map[api.FirmFindingCode]api.FirmFindingSeverity{
	api.FirmFindingCodeWarningListMatch:   api.FirmFindingSeverityDanger,
	api.FirmFindingCodeAuthorisationEnded: api.FirmFindingSeverityDanger,
	api.FirmFindingCodeCompanyClosed:      api.FirmFindingSeverityDanger,
	api.FirmFindingCodeWebsiteMismatch:    api.FirmFindingSeverityDanger,
	api.FirmFindingCodeEmailMismatch:      api.FirmFindingSeverityDanger,
	api.FirmFindingCodePhoneMismatch:      api.FirmFindingSeverityDanger,
	api.FirmFindingCodeDomainNew:          api.FirmFindingSeverityDanger,
	api.FirmFindingCodeCloneWarningExists: api.FirmFindingSeverityNeutral,
	api.FirmFindingCodeFirmAuthorised:     api.FirmFindingSeverityPositive,
	api.FirmFindingCodeCompanyActive:      api.FirmFindingSeverityPositive,
	api.FirmFindingCodeWebsiteMatch:       api.FirmFindingSeverityPositive,
	api.FirmFindingCodeEmailMatch:         api.FirmFindingSeverityPositive,
	api.FirmFindingCodePhoneMatch:         api.FirmFindingSeverityPositive,
	api.FirmFindingCodeDomainEstablished:  api.FirmFindingSeverityPositive,
}

var authorisationCodes = map[Standing]api.FirmFindingCode{
	StandingCurrent: api.FirmFindingCodeFirmAuthorised,
	StandingLimited: api.FirmFindingCodeAuthorisationLimited,
	StandingEnded:   api.FirmFindingCodeAuthorisationEnded,
}

var companyCodes = map[Standing]api.FirmFindingCode{
	StandingCurrent: api.FirmFindingCodeCompanyActive,
	StandingLimited: api.FirmFindingCodeCompanyInsolvent,
	StandingEnded:   api.FirmFindingCodeCompanyClosed,
}

func newFinding(source api.FirmSourceName, code api.FirmFindingCode, subjectText string) api.FirmFinding {
	return api.FirmFinding{
		Code:     code,
		Severity: cmp.Or(severitiesByCode[code], api.FirmFindingSeverityCaution),
		Source:   source,
		Subject:  toOptional(subjectText),
	}
}

// assessRegister returns the firm's standing first, then any notice and contact comparisons.
func assessRegister(answer registerAnswer, given contact) []api.FirmFinding {
	const source = api.FirmSourceNameFcaRegister
	if answer.record == nil {
		return assessAbsentRecord(answer, source, api.FirmFindingCodeFirmNotOnRegister)
	}
	record := *answer.record
	code := cmp.Or(authorisationCodes[record.Standing], api.FirmFindingCodeAuthorisationUnclear)
	findings := []api.FirmFinding{newFinding(source, code, record.Status)}
	if len(record.Notices) > 0 {
		findings = append(findings, newFinding(source, api.FirmFindingCodeFirmUnderCaution, ""))
	}
	return append(findings, compareContact(given, record)...)
}

// assessCompany takes the FCA register's record, or nil. That record can hold a mutual society's or an overseas
// number in place of a company number, so a closed company of another name does not count against the firm.
func assessCompany(answer registerAnswer, registeredFirm *Record) []api.FirmFinding {
	const source = api.FirmSourceNameCompaniesHouse
	if answer.record == nil {
		return assessAbsentRecord(answer, source, api.FirmFindingCodeCompanyNotFound)
	}
	record := *answer.record
	code := cmp.Or(companyCodes[record.Standing], api.FirmFindingCodeCompanyStatusUnclear)
	if code == api.FirmFindingCodeCompanyActive && record.IsStrikeOffProposed {
		code = api.FirmFindingCodeCompanyStrikeOffProposed
	}
	if code == api.FirmFindingCodeCompanyClosed && registeredFirm != nil && !registeredFirm.hasName(record.Name) {
		code = api.FirmFindingCodeCompanyStatusUnclear
	}
	finding := newFinding(source, code, record.Status)
	if !record.IncorporatedOn.IsZero() {
		finding.Date = &types.Date{Time: record.IncorporatedOn}
	}
	return []api.FirmFinding{finding}
}

func assessAbsentRecord(answer registerAnswer, source api.FirmSourceName, noMatchCode api.FirmFindingCode) []api.FirmFinding {
	switch answer.status {
	case api.FirmSourceStatusNoMatch:
		return []api.FirmFinding{newFinding(source, noMatchCode, "")}
	case api.FirmSourceStatusFound:
		return []api.FirmFinding{newFinding(source, api.FirmFindingCodeFirmNotSelected, "")}
	default:
		return nil
	}
}

func assessDomain(answer domainAnswer, now time.Time) []api.FirmFinding {
	createFinding := func(code api.FirmFindingCode) api.FirmFinding {
		return newFinding(api.FirmSourceNameDomainRegistry, code, answer.site.key)
	}
	switch {
	case answer.status == api.FirmSourceStatusNotCovered && answer.site.isShared:
		return []api.FirmFinding{createFinding(api.FirmFindingCodeDomainSharedHost)}
	case answer.status == api.FirmSourceStatusNotCovered:
		return []api.FirmFinding{createFinding(api.FirmFindingCodeDomainAgeUnknown)}
	case answer.status == api.FirmSourceStatusNoMatch:
		return []api.FirmFinding{createFinding(api.FirmFindingCodeDomainNotRegistered)}
	case answer.status != api.FirmSourceStatusFound:
		return nil
	}

	ageDays := max(0, int(now.Sub(answer.registeredAt)/(24*time.Hour)))
	finding := createFinding(classifyDomainAge(ageDays))
	finding.AgeDays = &ageDays
	finding.Date = &types.Date{Time: answer.registeredAt.In(UKTimeZone)}
	return []api.FirmFinding{finding}
}

func classifyDomainAge(ageDays int) api.FirmFindingCode {
	switch {
	case ageDays < newDomainAgeDays:
		return api.FirmFindingCodeDomainNew
	case ageDays < recentDomainAgeDays:
		return api.FirmFindingCodeDomainRecent
	default:
		return api.FirmFindingCodeDomainEstablished
	}
}
