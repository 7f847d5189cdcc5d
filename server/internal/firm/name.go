package firm

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	numberLabelPattern     = regexp.MustCompile(`(?i)^(frn|fca|firm|company|reference|ref|number|no|[\s.:#])+`)
	referenceNumberPattern = regexp.MustCompile(`^\d{6,7}$`)
	companyNumberPattern   = regexp.MustCompile(`^([A-Z]{0,2})(\d+[A-Z]{0,3})$`)
	legalFormWords         = []string{"the", "ltd", "limited", "plc", "llp", "lp", "inc", "llc"}
	nameReplacer           = strings.NewReplacer("&", " and ", ".", "", "'", "", "’", "")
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

// ParseCompanyNumber returns text as an 8-character company number: "sc1234" gives "SC001234".
func ParseCompanyNumber(text string) (number string, isValid bool) {
	const companyNumberLength = 8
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
	number := strings.Join(strings.Fields(numberLabelPattern.ReplaceAllString(query, "")), "")
	if len(nonDigitPattern.ReplaceAllString(number, "")) < minDigitCount {
		return "", ""
	}
	if referenceNumberPattern.MatchString(number) {
		referenceNumber = number
	}
	companyNumber, _ = ParseCompanyNumber(number)
	return referenceNumber, companyNumber
}
