// Package rdap reads a domain's registration date from its registry, over RDAP (RFC 9083).
package rdap

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	ianaBootstrapURL     = "https://data.iana.org/rdap/dns.json"
	bootstrapCacheTTL    = 24 * time.Hour
	registrationCacheTTL = 24 * time.Hour
	// bootstrapTimeout leaves the caller time to ask a fallback registry.
	bootstrapTimeout = 2 * time.Second
)

// fallbackRegistryURLs apply while the bootstrap file at the key's URL cannot be read.
// Only IANA's has any, so a server with another file reaches no registry outside it.
var fallbackRegistryURLs = map[string]map[string]string{ianaBootstrapURL: {
	"com": "https://rdap.verisign.com/com/v1/",
	"net": "https://rdap.verisign.com/net/v1/",
	"org": "https://rdap.publicinterestregistry.org/rdap/",
	"uk":  "https://rdap.nominet.uk/uk/",
}}

var (
	errEmptyBootstrap = errors.New("bootstrap file lists no HTTPS registry")
	errOtherObject    = errors.New("response does not describe the requested domain")
)

// Client implements firm.DomainSource.
type Client struct {
	bootstrapURL   string
	bootstrap      *httpsource.Client
	registryClient *http.Client
	now            func() time.Time

	mutex            sync.Mutex
	registriesByHost map[string]*httpsource.Client
}

// New returns a Client that finds registries in the file at bootstrapURL (RFC 9224)
// and reaches them through registryTransport, normally NewPublicTransport().
func New(bootstrapURL string, registryTransport http.RoundTripper, now func() time.Time) *Client {
	return &Client{
		bootstrapURL:     bootstrapURL,
		bootstrap:        httpsource.New(httpsource.Options{CacheTTL: bootstrapCacheTTL, Now: now}),
		registryClient:   &http.Client{Transport: registryTransport, CheckRedirect: checkRedirect},
		now:              now,
		registriesByHost: map[string]*httpsource.Client{},
	}
}

// Lookup implements firm.DomainSource.
func (c *Client) Lookup(ctx context.Context, domain string) (firm.Registration, error) {
	registryURL, err := c.findRegistryURL(ctx, domain[strings.LastIndex(domain, ".")+1:])
	if err != nil {
		return firm.Registration{}, err
	}
	registration, err := httpsource.Fetch(ctx, c.getRegistry(registryURL.Host), registryURL.JoinPath("domain", domain).String(),
		func(response httpsource.Response) (firm.Registration, error) { return parseDomain(response, domain) })
	if err != nil {
		return firm.Registration{}, fmt.Errorf("fetch RDAP domain: %w", err)
	}
	return registration, nil
}

func (c *Client) findRegistryURL(ctx context.Context, topLevelDomain string) (*url.URL, error) {
	ctx, cancel := context.WithTimeout(ctx, bootstrapTimeout)
	defer cancel()
	registryURLs, bootstrapErr := httpsource.Fetch(ctx, c.bootstrap, c.bootstrapURL, parseBootstrap)
	if bootstrapErr != nil {
		registryURLs = fallbackRegistryURLs[c.bootstrapURL]
	}
	if registryURL, isListed := registryURLs[topLevelDomain]; isListed {
		return url.Parse(registryURL)
	}
	if bootstrapErr != nil {
		return nil, fmt.Errorf("fetch RDAP bootstrap file: %w", bootstrapErr)
	}
	return nil, firm.ErrNotCovered
}

// getRegistry returns host's client. Registries publish no limits, so each gets
// Nominet's former WHOIS limits: 5 requests a second and 1,000 a day.
func (c *Client) getRegistry(host string) *httpsource.Client {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.registriesByHost[host] == nil {
		c.registriesByHost[host] = httpsource.New(httpsource.Options{
			HTTPClient: c.registryClient,
			Header:     http.Header{"Accept": {"application/rdap+json"}},
			Limiters:   []*rate.Limiter{rate.NewLimiter(rate.Every(24*time.Hour/700), 300), rate.NewLimiter(3, 2)},
			CacheTTL:   registrationCacheTTL,
			Now:        c.now,
		})
	}
	return c.registriesByHost[host]
}

// parseBootstrap returns the HTTPS base URL of each top-level domain's registry.
func parseBootstrap(response httpsource.Response) (map[string]string, error) {
	if err := response.RequireOK(); err != nil {
		return nil, err
	}
	var body struct {
		Services [][2][]string `json:"services"`
	}
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}

	registryURLs := map[string]string{}
	for _, service := range body.Services {
		topLevelDomains, baseURLs := service[0], service[1]
		for _, baseURL := range baseURLs {
			if !strings.HasPrefix(baseURL, "https://") {
				continue
			}
			for _, topLevelDomain := range topLevelDomains {
				registryURLs[strings.ToLower(topLevelDomain)] = baseURL
			}
		}
	}
	if len(registryURLs) == 0 {
		return nil, errEmptyBootstrap
	}
	return registryURLs, nil
}

func parseDomain(response httpsource.Response, domain string) (firm.Registration, error) {
	if response.IsNotFound() {
		return firm.Registration{}, firm.ErrNoMatch
	}
	if err := response.RequireOK(); err != nil {
		return firm.Registration{}, err
	}
	var body struct {
		Name   string `json:"ldhName"`
		Events []struct {
			Action string `json:"eventAction"`
			Date   string `json:"eventDate"`
		} `json:"events"`
	}
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return firm.Registration{}, fmt.Errorf("decode response: %w", err)
	}
	// A registry that answers with a parent domain would lend the name its parent's age.
	if !strings.EqualFold(strings.TrimSuffix(body.Name, "."), domain) {
		return firm.Registration{}, errOtherObject
	}

	// A name that lapsed and was registered again is as old as its latest registration.
	var registeredAt time.Time
	for _, event := range body.Events {
		if event.Action != "registration" && event.Action != "reregistration" {
			continue
		}
		if eventTime, err := time.Parse(time.RFC3339, event.Date); err == nil && eventTime.After(registeredAt) {
			registeredAt = eventTime
		}
	}
	if registeredAt.IsZero() {
		return firm.Registration{}, firm.ErrNotCovered
	}
	return firm.Registration{RegisteredAt: registeredAt, FetchedAt: response.FetchedAt}, nil
}
