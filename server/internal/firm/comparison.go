package firm

import (
	"slices"
	"strings"

	"hearthwatch/server/internal/api"
)

// compareContact returns one finding for each detail that the user was given.
func compareContact(given contact, record Record) []api.FirmFinding {
	var findings []api.FirmFinding
	addFinding := func(code api.FirmFindingCode, detail string) {
		findings = append(findings, newFinding(api.FirmSourceNameFcaRegister, code, detail))
	}

	registeredSites := parseSites(record.Websites)
	if given.website != nil {
		addFinding(compareSite(*given.website, registeredSites, api.FirmFindingCodeWebsiteMatch, api.FirmFindingCodeWebsiteMismatch), given.website.host)
	}
	if given.email != nil {
		addFinding(compareSite(given.email.site, registeredSites, api.FirmFindingCodeEmailMatch, api.FirmFindingCodeEmailMismatch), given.email.address)
	}
	if given.phone != "" {
		addFinding(comparePhone(given.phone, parsePhones(record.Phones)), formatPhone(given.phone))
	}
	if len(findings) == 0 {
		addFinding(api.FirmFindingCodeContactNotGiven, "")
	}
	return findings
}

// compareSite gives matchCode only for a registered host or its subdomain. Another host under the
// same domain proves nothing either way: networks give their representatives sibling subdomains.
func compareSite(given site, registeredSites []site, matchCode, mismatchCode api.FirmFindingCode) api.FirmFindingCode {
	hasSameOwner := func(registered site) bool { return registered.key == given.key }
	containsGiven := func(registered site) bool {
		return hasSameOwner(registered) && strings.HasSuffix("."+given.host, "."+registered.host)
	}
	switch {
	case slices.ContainsFunc(registeredSites, containsGiven) && !given.isPlatformRoot && !given.hasEmbeddedLink:
		return matchCode
	case len(registeredSites) == 0, slices.ContainsFunc(registeredSites, hasSameOwner):
		return api.FirmFindingCodeContactNotComparable
	default:
		return mismatchCode
	}
}

func comparePhone(given string, registeredPhones []string) api.FirmFindingCode {
	switch {
	case slices.Contains(registeredPhones, given):
		return api.FirmFindingCodePhoneMatch
	case len(registeredPhones) == 0:
		return api.FirmFindingCodeContactNotComparable
	default:
		return api.FirmFindingCodePhoneMismatch
	}
}

// parsePhones returns the distinct valid numbers among values, in E.164 form.
func parsePhones(values []string) []string {
	var phones []string
	for _, value := range values {
		if phone, err := parsePhone(value); err == nil && !slices.Contains(phones, phone) {
			phones = append(phones, phone)
		}
	}
	return phones
}

// formatPhone groups a UK number as it is usually printed, and returns any other E.164 number unchanged.
func formatPhone(phone string) string {
	digits, isUK := strings.CutPrefix(phone, "+44")
	switch {
	case !isUK:
		return phone
	case len(digits) != 10:
		return "0" + digits
	case digits[0] == '2':
		return "0" + digits[:2] + " " + digits[2:6] + " " + digits[6:]
	case digits[0] == '7', digits[0] == '1' && digits[1] != '1' && digits[2] != '1':
		return "0" + digits[:4] + " " + digits[4:]
	default:
		return "0" + digits[:3] + " " + digits[3:6] + " " + digits[6:]
	}
}
