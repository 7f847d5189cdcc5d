package firm

import (
	"net/mail"
	"regexp"
	"slices"
	"strings"
)

var (
	phonePattern          = regexp.MustCompile(`^\+?[\d\s\p{Zs}\p{Pd}().]+$`)
	phoneLabelPattern     = regexp.MustCompile(`^(telephone|tel|phone|mobile|mob|call)[\s.:]*`)
	phoneExtensionPattern = regexp.MustCompile(`(extension|ext\.?|x)\s*\d{1,6}$`)
	// A UK number has 10 digits after the trunk prefix. Some 0800 numbers, and some under area codes
	// other than 011x and 01x1, have 9.
	ukNationalNumberPattern = regexp.MustCompile(`^(\d{10}|800\d{6}|1[2-9][02-9]\d{6})$`)
	nonDigitPattern         = regexp.MustCompile(`\D`)
)

type emailAddress struct {
	address string
	site    site
}

// contact holds the normalised details that a user was given. Each is optional.
type contact struct {
	website *site
	email   *emailAddress
	phone   string
}

// parseContact ignores blank arguments. It returns errInvalidWebsite, errInvalidEmail or errInvalidPhone.
func parseContact(website, email, phone string) (contact, error) {
	var result contact
	if trimPastedText(website) != "" {
		parsed, err := parseSite(website)
		if err != nil {
			return contact{}, err
		}
		result.website = &parsed
	}
	if trimPastedText(email) != "" {
		parsed, err := parseEmail(email)
		if err != nil {
			return contact{}, err
		}
		result.email = &parsed
	}
	if trimPastedText(phone) != "" {
		parsed, err := parsePhone(phone)
		if err != nil {
			return contact{}, err
		}
		result.phone = parsed
	}
	return result, nil
}

// listSites returns the website and the email's domain, once each.
func (c contact) listSites() []site {
	var sites []site
	if c.website != nil {
		sites = append(sites, *c.website)
	}
	if c.email != nil {
		sites = append(sites, c.email.site)
	}
	return slices.CompactFunc(sites, func(a, b site) bool { return a.key == b.key })
}

// parseEmail accepts a bare address, a mailto: link or "Name <address>".
// A display name is discarded, because the sender can set it to any address.
// Text with a second address is invalid, because a match on one says nothing about the other.
func parseEmail(text string) (emailAddress, error) {
	mailbox := strings.ToLower(linkReplacer.Replace(trimPastedText(text)))
	if strings.Count(mailbox, "<") == 1 {
		displayName, address, _ := strings.Cut(mailbox, "<")
		if isSecondAddress(strings.TrimSpace(displayName), address) {
			return emailAddress{}, errInvalidEmail
		}
		mailbox = address
	}
	parsed, err := mail.ParseAddress(strings.TrimRight(strings.TrimPrefix(mailbox, "mailto:"), ".,;>"))
	if err != nil || strings.Count(mailbox, "@") != 1 {
		return emailAddress{}, errInvalidEmail
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	if strings.ContainsAny(domain, "/?#") {
		return emailAddress{}, errInvalidEmail
	}
	domainSite, err := parseSite(domain)
	if err != nil {
		return emailAddress{}, errInvalidEmail
	}
	return emailAddress{address: localPart + "@" + domainSite.host, site: domainSite}, nil
}

// isSecondAddress reports whether displayName holds an unquoted address other than address.
func isSecondAddress(displayName, address string) bool {
	isQuoted := strings.HasSuffix(displayName, `"`) && !strings.Contains(displayName, ",")
	return strings.Contains(displayName, "@") && !isQuoted && displayName != address
}

// parsePhone returns the number in E.164 form. A number without a country code is read as UK.
// A UK number of the wrong length is invalid, so that a typing error does not count as a mismatch.
func parsePhone(text string) (string, error) {
	number := trimPastedText(phoneLabelPattern.ReplaceAllString(strings.ToLower(trimPastedText(text)), ""))
	number = strings.TrimSpace(phoneExtensionPattern.ReplaceAllString(number, ""))
	if !phonePattern.MatchString(number) {
		return "", errInvalidPhone
	}

	const maxNationalDigitCount = 10
	digits := nonDigitPattern.ReplaceAllString(number, "")
	switch {
	case strings.HasPrefix(number, "+"):
	case strings.HasPrefix(digits, "00"):
		digits = digits[2:]
	case strings.HasPrefix(digits, "0") || len(digits) <= maxNationalDigitCount:
		digits = "44" + digits
	}
	// "+44 (0)113" and "+440113" keep the trunk prefix, which E.164 omits.
	if nationalNumber, isUK := strings.CutPrefix(digits, "44"); isUK {
		nationalNumber = strings.TrimLeft(nationalNumber, "0")
		if !ukNationalNumberPattern.MatchString(nationalNumber) {
			return "", errInvalidPhone
		}
		digits = "44" + nationalNumber
	}
	if len(digits) < 9 || len(digits) > 15 {
		return "", errInvalidPhone
	}
	return "+" + digits, nil
}
