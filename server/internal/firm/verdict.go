package firm

import (
	"slices"

	"hearthwatch/server/internal/api"
)

var severityOrder = []api.FirmFindingSeverity{
	api.FirmFindingSeverityDanger, api.FirmFindingSeverityCaution, api.FirmFindingSeverityNeutral, api.FirmFindingSeverityPositive,
}

// decideVerdict applies these rules in order:
//  1. A warning list match is "risk".
//  2. A source that was asked and gave no answer is "unknown".
//  3. A danger finding is "risk".
//  4. Current authorisation with a matching contact detail and no caution is "ok".
//  5. Anything else is "unknown".
func decideVerdict(findings []api.FirmFinding, sources []api.FirmSourceResult) api.FirmVerdict {
	hasCode := func(codes ...api.FirmFindingCode) bool {
		return slices.ContainsFunc(findings, func(finding api.FirmFinding) bool { return slices.Contains(codes, finding.Code) })
	}
	hasSeverity := func(severity api.FirmFindingSeverity) bool {
		return slices.ContainsFunc(findings, func(finding api.FirmFinding) bool { return finding.Severity == severity })
	}
	hasMatchingContact := hasCode(api.FirmFindingCodeWebsiteMatch, api.FirmFindingCodeEmailMatch, api.FirmFindingCodePhoneMatch)

	switch {
	case hasCode(api.FirmFindingCodeWarningListMatch):
		return api.FirmVerdictRisk
	case hasSourceStatus(sources, isDataMissing):
		return api.FirmVerdictUnknown
	case hasSeverity(api.FirmFindingSeverityDanger):
		return api.FirmVerdictRisk
	case hasCode(api.FirmFindingCodeFirmAuthorised) && hasMatchingContact && !hasSeverity(api.FirmFindingSeverityCaution):
		return api.FirmVerdictOk
	default:
		return api.FirmVerdictUnknown
	}
}

func hasSourceStatus(sources []api.FirmSourceResult, predicate func(api.FirmSourceStatus) bool) bool {
	return slices.ContainsFunc(sources, func(source api.FirmSourceResult) bool { return predicate(source.Status) })
}

func sortWorstFirst(findings []api.FirmFinding) {
	slices.SortStableFunc(findings, func(a, b api.FirmFinding) int {
		return slices.Index(severityOrder, a.Severity) - slices.Index(severityOrder, b.Severity)
	})
}
