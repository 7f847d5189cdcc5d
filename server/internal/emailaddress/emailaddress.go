// Package emailaddress decides what an email address is.
package emailaddress

import (
	"net/http"
	"regexp"
	"strings"

	"golang.org/x/net/idna"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/problem"
)

// ErrInvalid is the problem for text that is not an address.
var ErrInvalid = problem.New(http.StatusBadRequest, api.ProblemCodeInvalidEmail)

// Limits from RFC 5321.
const (
	maxLength          = 254
	maxLocalPartLength = 64
)

var (
	localPartPattern = regexp.MustCompile("^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*$")
	domainPattern    = regexp.MustCompile(`^([a-z0-9][a-z0-9-]{0,62}\.)+[a-z][a-z0-9-]{1,62}$`)
	// Text copied from a contact card or a web page often holds direction marks and zero-width spaces.
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
)

// Normalise returns input trimmed and lower-cased, without format characters and with an international
// domain in punycode, or ErrInvalid.
// Dots and plus tags are kept, because each spelling is a separate address in a breach.
func Normalise(input string) (string, error) {
	input = formatCharacterPattern.ReplaceAllString(input, "")
	localPart, domain, _ := strings.Cut(strings.ToLower(strings.TrimSpace(input)), "@")
	domain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !domainPattern.MatchString(domain) || !localPartPattern.MatchString(localPart) {
		return "", ErrInvalid
	}
	address := localPart + "@" + domain
	if len(localPart) > maxLocalPartLength || len(address) > maxLength {
		return "", ErrInvalid
	}
	return address, nil
}
