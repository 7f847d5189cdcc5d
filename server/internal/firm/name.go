package firm

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	numberLabelPattern = regexp.MustCompile(`(?i)^(frn|fca|firm|company|companies house|reference|ref|registration|registered|reg|number|no|co\b|[\s.:#-])+`)
	// Companies House documents only the length, so any number of that length is accepted.
	fullCompanyNumberPattern = regexp.MustCompile(`^[A-Z\d]{4}\d[A-Z\d]{3}$`)
	legalFormSuffixPattern   = regexp.MustCompile(`(?i)[\s,]+(ltd|limited|plc|p\.l\.c|llp|public limited company)\.?$`)
	referenceNumberPattern   = regexp.MustCompile(`^\d{6,7}$`)
	companyNumberPattern     = regexp.MustCompile(`^([A-Z]{0,2})(\d+[A-Z]{0,3})$`)
	legalFormWords           = []string{"the", "ltd", "limited", "plc", "llp", "lp", "inc", "llc"}
	nameReplacer             = strings.NewReplacer("public limited company", "", "&", " and ", "+", " and ", ".", "", "'", "", "’", "")
)

// getNameKey returns a form of name that ignores case, spacing, punctuation and legal form.
func getNameKey(name string) string {
	words := strings.FieldsFunc(nameReplacer.Replace(strings.ToLower(name)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(slices.DeleteFunc(words, func(word string) bool {
		return slices.Contains(legalFormWords, word)
	}), "")
}

// getSearchText returns the text that a source's search receives for name. It omits the legal form, which
// sources abbreviate differently, and all of a pasted URL or email address except the part that names its owner.
func getSearchText(name string) string {
	firstAlias := splitAliases(name)[0]
	if linkPrefixPattern.MatchString(firstAlias) || strings.ContainsAny(firstAlias, "@/") {
		if pastedSite, err := parseSite(firstAlias); err == nil {
			return pastedSite.key
		}
	}
	return legalFormSuffixPattern.ReplaceAllString(firstAlias, "")
}

// hasName reports whether name is the record's registered name or one of its trading names.
func (r Record) hasName(name string) bool {
	nameKey := getNameKey(name)
	hasSameKey := func(recordName string) bool { return getNameKey(recordName) == nameKey }
	return hasSameKey(r.Name) || slices.ContainsFunc(r.TradingNames, hasSameKey)
}

// ParseCompanyNumber returns text as an 8-character company number: "sc1234" gives "SC001234".
func ParseCompanyNumber(text string) (number string, isValid bool) {
	const companyNumberLength = 8
	if upperText := strings.ToUpper(text); fullCompanyNumberPattern.MatchString(upperText) {
		return upperText, true
	}
	compactText := strings.ToUpper(strings.Join(strings.Fields(text), ""))
	parts := companyNumberPattern.FindStringSubmatch(compactText)
	if parts == nil || len(compactText) > companyNumberLength {
		return "", false
	}
	return parts[1] + strings.Repeat("0", companyNumberLength-len(compactText)) + parts[2], true
}

// parseQueryNumbers returns the FRN and the company number that query could be, or "" for each that it cannot.
// Six or seven digits could be either.
func parseQueryNumbers(query string) (referenceNumber, companyNumber string) {
	const minDigitCount = 4 // Shorter numbers are names, such as "O2" and "3i".
	unlabelledText := strings.TrimRight(numberLabelPattern.ReplaceAllString(query, ""), ".,")
	number := strings.Join(strings.Fields(unlabelledText), "")
	if len(nonDigitPattern.ReplaceAllString(number, "")) < minDigitCount {
		return "", ""
	}
	if referenceNumberPattern.MatchString(number) {
		referenceNumber = number
	}
	companyNumber, _ = ParseCompanyNumber(unlabelledText)
	return referenceNumber, companyNumber
}
