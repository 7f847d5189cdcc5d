package firm

import (
	"regexp"
	"slices"
	"strings"
	"time"
)

// Warning is an entry of the FCA warning list. A WarningArchive sets only Title and IsClone.
type Warning struct {
	// ID is the feed item's guid.
	ID string
	// Title holds the names separated by " / ", and may end in "(clone of …)".
	Title   string
	IsClone bool
	// Contacts are the warned websites, emails and phone numbers, not normalised.
	Contacts []string
	// GenuineReferenceNumbers and GenuineWebsites describe the firm that a clone imitates.
	GenuineReferenceNumbers []string
	GenuineWebsites         []string
	PublishedAt             time.Time
	URL                     string
}

// Prefixes of match keys. Keys are stored, so changing their form needs a migration.
const (
	nameKeyPrefix      = "name:"
	siteKeyPrefix      = "site:"
	emailKeyPrefix     = "email:"
	phoneKeyPrefix     = "phone:"
	referenceKeyPrefix = "frn:"
)

var cloneNotePattern = regexp.MustCompile(`(?i)[(\s-]*\bclone of\b.*$`)

// HasCloneNote reports whether a warning's title marks the firm as a clone.
func HasCloneNote(title string) bool {
	return cloneNotePattern.MatchString(title)
}

// splitAliases returns the names in a warning's title. The result has at least one element.
func splitAliases(title string) []string {
	return strings.Split(cloneNotePattern.ReplaceAllString(title, ""), " / ")
}

// listMatchKeys returns the distinct keys under which a check finds the warning.
func (w Warning) listMatchKeys() []string {
	var keys []string
	for _, alias := range splitAliases(w.Title) {
		if nameKey := getNameKey(alias); nameKey != "" {
			keys = append(keys, nameKeyPrefix+nameKey)
		}
	}
	for _, referenceNumber := range w.GenuineReferenceNumbers {
		keys = append(keys, referenceKeyPrefix+referenceNumber)
	}
	for _, warnedSite := range w.listWarnedSites() {
		keys = append(keys, siteKeyPrefix+warnedSite.key)
	}
	for _, value := range w.Contacts {
		if email, err := parseEmail(value); err == nil {
			keys = append(keys, emailKeyPrefix+email.address)
		} else if phone, err := parsePhone(value); err == nil {
			keys = append(keys, phoneKeyPrefix+phone)
		}
	}
	slices.Sort(keys)
	return slices.Compact(keys)
}

// listWarnedSites returns the sites in the warning's contacts and title. It omits the
// root of a shared host, and the genuine firm's site, which clones quote among their own.
func (w Warning) listWarnedSites() []site {
	genuineSites := parseSites(w.GenuineWebsites)
	values := slices.DeleteFunc(slices.Concat(w.Contacts, splitAliases(w.Title)), func(value string) bool {
		_, err := parseEmail(value)
		return err == nil
	})

	var sites []site
	for _, candidate := range parseSites(values) {
		hasSameKey := func(other site) bool { return other.key == candidate.key }
		if !candidate.isPlatformRoot && !slices.ContainsFunc(genuineSites, hasSameKey) && !slices.ContainsFunc(sites, hasSameKey) {
			sites = append(sites, candidate)
		}
	}
	return sites
}

// parseSites returns the values that are valid websites.
func parseSites(values []string) []site {
	var sites []site
	for _, value := range values {
		if parsed, err := parseSite(value); err == nil {
			sites = append(sites, parsed)
		}
	}
	return sites
}

// listMatchKeys returns the keys of the warnings that name one of the contact's details.
func (c contact) listMatchKeys() []string {
	var keys []string
	for _, givenSite := range c.listSites() {
		keys = append(keys, siteKeyPrefix+givenSite.key)
	}
	if c.email != nil {
		keys = append(keys, emailKeyPrefix+c.email.address)
	}
	if c.phone != "" {
		keys = append(keys, phoneKeyPrefix+c.phone)
	}
	return keys
}
