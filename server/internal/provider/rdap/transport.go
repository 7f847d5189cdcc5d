package rdap

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"path"
	"slices"
	"strings"
	"syscall"
	"time"
)

const maxRedirectCount = 3

var (
	errNonPublicAddress = errors.New("registry address is not public")
	errRefusedRedirect  = errors.New("redirect refused")
)

// nonPublicPrefixes are unicast ranges that netip's IsPrivate omits: "this network",
// carrier-grade NAT, protocol assignments, benchmarking, reserved, and NAT64.
var nonPublicPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("64:ff9b::/32"),
}

// NewPublicTransport returns a transport that connects only to public IP addresses.
// It checks the address after DNS resolution, so no host name can lead to the server's own network.
func NewPublicTransport() http.RoundTripper {
	dialer := &net.Dialer{Control: func(_, address string, _ syscall.RawConn) error {
		addressAndPort, err := netip.ParseAddrPort(address)
		if err != nil || !isPublicAddress(addressAndPort.Addr()) {
			return errNonPublicAddress
		}
		return nil
	}}
	return &http.Transport{DialContext: dialer.DialContext, ForceAttemptHTTP2: true, IdleConnTimeout: 90 * time.Second}
}

func isPublicAddress(address netip.Addr) bool {
	address = address.Unmap()
	return address.IsGlobalUnicast() && !address.IsPrivate() &&
		!slices.ContainsFunc(nonPublicPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	checkedDomain := path.Base(previousRequests[0].URL.Path)
	host := strings.ToLower(strings.TrimSuffix(request.URL.Hostname(), "."))
	switch {
	case len(previousRequests) > maxRedirectCount:
		return fmt.Errorf("%w: more than %d redirects", errRefusedRedirect, maxRedirectCount)
	case request.URL.Scheme != "https":
		return fmt.Errorf("%w: scheme is not https", errRefusedRedirect)
	case strings.HasSuffix("."+host, "."+checkedDomain):
		return fmt.Errorf("%w: host is within the checked domain", errRefusedRedirect)
	}
	return nil
}
