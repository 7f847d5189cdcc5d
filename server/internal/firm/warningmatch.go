package firm

import (
	"slices"
	"strings"

	"hearthwatch/server/internal/api"
)

// listMatchKeys returns the keys of every warning that could concern the subject.
func (s subject) listMatchKeys() []string {
	return append(s.contact.listMatchKeys(), s.getNameMatchKey(), referenceKeyPrefix+s.referenceNumber)
}

// getNameMatchKey uses the first alias, because the name of a picked warning is its whole title.
func (s subject) getNameMatchKey() string {
	return nameKeyPrefix + getNameKey(splitAliases(s.name)[0])
}

// sharesName reports whether one of the warning's aliases is the subject's name.
func (s subject) sharesName(warning Warning) bool {
	return slices.Contains(warning.listMatchKeys(), s.getNameMatchKey())
}

// isNamedBy reports whether warning is about the subject, whatever the registers say.
// A name alone never decides for a registered firm or against a clone's title, which repeats the genuine name.
func (s subject) isNamedBy(warning Warning) bool {
	warningKeys := warning.listMatchKeys()
	if slices.ContainsFunc(s.contact.listMatchKeys(), func(key string) bool { return slices.Contains(warningKeys, key) }) {
		return true
	}
	if !s.isFirm() || s.referenceNumber != "" || s.companyNumber != "" {
		return false
	}
	return strings.EqualFold(s.name, cleanName(warning.Title)) || (!warning.IsClone && s.sharesName(warning))
}

// classifyWarning returns the finding that warning gives, if it concerns the subject.
func (e evidence) classifyWarning(warning Warning) (code api.FirmFindingCode, isRelevant bool) {
	sharesName := e.subject.sharesName(warning)
	// With no genuine firm of that name on record, the name can only be the warned firm's.
	hasNoGenuineNamesake := e.register.status == api.FirmSourceStatusNoMatch &&
		(!warning.IsClone || e.company.status == api.FirmSourceStatusNoMatch)

	switch {
	case e.subject.isNamedBy(warning), sharesName && hasNoGenuineNamesake:
		return api.FirmFindingCodeWarningListMatch, true
	case sharesName && !warning.IsClone:
		return api.FirmFindingCodeWarningNameSimilar, true
	case sharesName, slices.Contains(warning.GenuineReferenceNumbers, e.subject.referenceNumber):
		return api.FirmFindingCodeCloneWarningExists, true
	default:
		return "", false
	}
}

// assessWarnings returns the most severe finding about the subject with the warnings that give it.
func (e evidence) assessWarnings() ([]api.FirmFinding, []Warning) {
	warningsByCode := map[api.FirmFindingCode][]Warning{}
	for _, warning := range removeDuplicateWarnings(e.warningList.warnings) {
		if code, isRelevant := e.classifyWarning(warning); isRelevant {
			warningsByCode[code] = append(warningsByCode[code], warning)
		}
	}
	for _, code := range []api.FirmFindingCode{
		api.FirmFindingCodeWarningListMatch, api.FirmFindingCodeWarningNameSimilar, api.FirmFindingCodeCloneWarningExists,
	} {
		if warnings := warningsByCode[code]; len(warnings) > 0 {
			return []api.FirmFinding{newFinding(api.FirmSourceNameWarningList, code, warnings[0].Title)}, warnings
		}
	}
	return nil, nil
}

// removeDuplicateWarnings drops each archive row whose title an earlier warning has.
// Feed items are all kept, because two with one title can list different contacts.
func removeDuplicateWarnings(warnings []Warning) []Warning {
	var distinctWarnings []Warning
	for _, warning := range warnings {
		hasSameTitle := func(other Warning) bool { return strings.EqualFold(other.Title, warning.Title) }
		if warning.ID != "" || !slices.ContainsFunc(distinctWarnings, hasSameTitle) {
			distinctWarnings = append(distinctWarnings, warning)
		}
	}
	return distinctWarnings
}
