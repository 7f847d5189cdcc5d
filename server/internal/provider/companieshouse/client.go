// Package companieshouse reads the Companies House public data API.
package companieshouse

import (
	"cmp"
	"context"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/time/rate"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	// The API allows 600 requests in 5 minutes: a burst of 60 plus 1.8 a second.
	requestBurst      = 60
	requestsPerSecond = 1.8
	cacheTTL          = time.Hour
	searchPageSize    = "20"
)

var (
	errOtherCompany     = errors.New("response describes a different company_number")
	errNotASearchResult = errors.New("response has neither total_results nor items")
)

// An absent status is firm.StandingUnclear.
var standingsByStatus = map[string]firm.Standing{
	"active":                 firm.StandingCurrent,
	"open":                   firm.StandingCurrent,
	"administration":         firm.StandingLimited,
	"insolvency-proceedings": firm.StandingLimited,
	"receivership":           firm.StandingLimited,
	"voluntary-arrangement":  firm.StandingLimited,
	"closed":                 firm.StandingEnded,
	"converted-closed":       firm.StandingEnded,
	"dissolved":              firm.StandingEnded,
	"liquidation":            firm.StandingEnded,
	"removed":                firm.StandingEnded,
}

// company holds the fields of a search item and of a profile.
type company struct {
	Title          string `json:"title"`
	Name           string `json:"company_name"`
	Number         string `json:"company_number"`
	Status         string `json:"company_status"`
	StatusDetail   string `json:"company_status_detail"`
	CreationDate   string `json:"date_of_creation"`
	AddressSnippet string `json:"address_snippet"`
	Office         struct {
		PostalCode string `json:"postal_code"`
	} `json:"registered_office_address"`
}

// Config holds the API's address and REST key.
type Config struct {
	BaseURL string
	Key     string
}

// Client implements firm.FirmSource.
type Client struct {
	baseURL string
	source  *httpsource.Client
}

// New returns a Client.
func New(config Config, now func() time.Time) *Client {
	return &Client{
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		source: httpsource.New(httpsource.Options{
			Header: http.Header{
				"Accept":        {"application/json"},
				"Authorization": {"Basic " + base64.StdEncoding.EncodeToString([]byte(config.Key+":"))},
			},
			Limiters: []*rate.Limiter{rate.NewLimiter(requestsPerSecond, requestBurst)},
			CacheTTL: cacheTTL,
			Now:      now,
		}),
	}
}

// Search returns the first page of companies that match name.
func (c *Client) Search(ctx context.Context, name string) (firm.Page[firm.Record], error) {
	parameters := url.Values{"q": {strings.ToLower(name)}, "items_per_page": {searchPageSize}}
	page, err := httpsource.Fetch(ctx, c.source, c.baseURL+"/search/companies?"+parameters.Encode(), parseSearchPage)
	if err != nil {
		return firm.Page[firm.Record]{}, fmt.Errorf("search Companies House: %w", err)
	}
	return page, nil
}

// Lookup returns the company with an 8-character companyNumber, or firm.ErrNoMatch.
func (c *Client) Lookup(ctx context.Context, companyNumber string) (firm.Record, error) {
	record, err := httpsource.Fetch(ctx, c.source, c.baseURL+"/company/"+url.PathEscape(companyNumber), parseProfile)
	if err == nil && record.Number != companyNumber {
		err = errOtherCompany
	}
	if err != nil {
		return firm.Record{}, fmt.Errorf("fetch Companies House profile: %w", err)
	}
	return record, nil
}

func parseSearchPage(response httpsource.Response) (firm.Page[firm.Record], error) {
	if err := response.RequireOK(); err != nil {
		return firm.Page[firm.Record]{}, err
	}
	var body struct {
		TotalResults *int      `json:"total_results"`
		Items        []company `json:"items"`
	}
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return firm.Page[firm.Record]{}, fmt.Errorf("decode response: %w", err)
	}
	if body.TotalResults == nil && body.Items == nil {
		return firm.Page[firm.Record]{}, errNotASearchResult
	}

	page := firm.Page[firm.Record]{
		IsTruncated: body.TotalResults != nil && *body.TotalResults > len(body.Items),
		FetchedAt:   response.FetchedAt,
	}
	for _, item := range body.Items {
		if record := convertCompany(item); record.Number != "" && record.Name != "" {
			page.Items = append(page.Items, record)
		}
	}
	return page, nil
}

func parseProfile(response httpsource.Response) (firm.Record, error) {
	if response.IsNotFound() {
		return firm.Record{}, firm.ErrNoMatch
	}
	if err := response.RequireOK(); err != nil {
		return firm.Record{}, err
	}
	var profile company
	if err := json.Unmarshal(response.Body, &profile); err != nil {
		return firm.Record{}, fmt.Errorf("decode response: %w", err)
	}
	record := convertCompany(profile)
	record.FetchedAt = response.FetchedAt
	return record, nil
}

func convertCompany(source company) firm.Record {
	record := firm.Record{
		Number:              source.Number,
		Name:                cmp.Or(source.Name, source.Title),
		Standing:            cmp.Or(standingsByStatus[source.Status], firm.StandingUnclear),
		Status:              strings.ReplaceAll(source.Status, "-", " "),
		Location:            cmp.Or(source.AddressSnippet, source.Office.PostalCode),
		IsStrikeOffProposed: source.StatusDetail == "active-proposal-to-strike-off",
	}
	if incorporatedOn, err := time.Parse(time.DateOnly, source.CreationDate); err == nil {
		record.IncorporatedOn = incorporatedOn
	}
	return record
}
