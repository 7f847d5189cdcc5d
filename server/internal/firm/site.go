package firm

import (
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/net/publicsuffix"
)

var (
	webSchemePattern    = regexp.MustCompile(`(?i)^h(tt|xx)ps?:/*`)
	embeddedLinkPattern = regexp.MustCompile(`(?i)https?(:|%3a|%253a)|//|%2f%2f|=[\w.-]+\.[a-z]{2,}`)
	linkPrefixPattern   = regexp.MustCompile(`(?i)^(h(tt|xx)ps?:|www\.)`)
	// Browsers read a backslash as a slash, which moves the end of the host.
	linkReplacer = strings.NewReplacer("[.]", ".", "(.)", ".", "[:]", ":", `\`, "/")
	hostProfile  = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true))
)

// site is a normalised website.
type site struct {
	// host is lower-case ASCII, without a leading "www.".
	host string
	// key identifies the owner: the registrable domain, a customer's subdomain or
	// page on a shared host, or an IP address.
	key string
	// isShared is true if the domain's registrant is not the site's owner.
	isShared bool
	// isPlatformRoot is true for a shared host with no customer part, such as facebook.com.
	isPlatformRoot bool
	isIPAddress    bool
	// hasEmbeddedLink is true if the user information, path or query may name another host, to which the link leads.
	hasEmbeddedLink bool
}

// parseSite accepts a URL or a bare host as people paste it, and returns errInvalidWebsite otherwise.
func parseSite(text string) (site, error) {
	link := strings.TrimRight(linkReplacer.Replace(trimPastedText(text)), ".,;")
	link = webSchemePattern.ReplaceAllString(link, "")
	if strings.ContainsFunc(link, unicode.IsSpace) {
		return site{}, errInvalidWebsite
	}
	parsed, err := url.Parse("https://" + link)
	if err != nil {
		return site{}, errInvalidWebsite
	}
	if address, err := netip.ParseAddr(parsed.Hostname()); err == nil {
		return site{host: address.String(), key: address.String(), isIPAddress: true}, nil
	}

	host, err := hostProfile.ToASCII(strings.TrimSuffix(parsed.Hostname(), "."))
	if err != nil {
		return site{}, errInvalidWebsite
	}
	result, err := classifyHost(host, parsed)
	result.hasEmbeddedLink = parsed.User != nil || embeddedLinkPattern.MatchString(parsed.RequestURI()+parsed.Fragment)
	return result, err
}

func classifyHost(host string, link *url.URL) (site, error) {
	suffix, isICANN := publicsuffix.PublicSuffix(host)
	lacksEnding := !isICANN && host == "www."+suffix && !strings.Contains(suffix, ".")
	if lacksEnding || len(suffix) < 2 || !strings.ContainsFunc(suffix, unicode.IsLetter) {
		return site{}, errInvalidWebsite
	}
	isPrivateSuffix := !isICANN && strings.Contains(suffix, ".")
	if isPrivateSuffix && host == suffix {
		return site{host: host, key: host, isShared: true, isPlatformRoot: true}, nil
	}
	domain, err := publicsuffix.EffectiveTLDPlusOne(host)
	if err != nil {
		return site{}, errInvalidWebsite
	}
	if host != domain {
		host = strings.TrimPrefix(host, "www.")
	}

	result := site{host: host, key: domain, isShared: true}
	switch {
	case slices.Contains(pathHosts, domain):
		result.key = domain + getProfilePath(link)
		result.isPlatformRoot = result.key == domain
	case slices.Contains(subdomainHosts, domain):
		result.key = host
		result.isPlatformRoot = host == domain
	default:
		result.isShared = isPrivateSuffix
	}
	return result, nil
}

// getProfilePath returns the part of link that names an account on a path host.
func getProfilePath(link *url.URL) string {
	path := strings.ToLower(strings.TrimRight(link.EscapedPath(), "/"))
	for _, parameter := range []string{"id", "phone", "v"} {
		if value := link.Query().Get(parameter); value != "" {
			return path + "?" + url.Values{parameter: {value}}.Encode()
		}
	}
	return path
}

// trimPastedText removes invisible characters, and surrounding space, quotes and brackets.
func trimPastedText(text string) string {
	return strings.TrimFunc(removeInvisibleCharacters(text), func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(`"'‘’“”<>()`, character)
	})
}

func removeInvisibleCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
}
