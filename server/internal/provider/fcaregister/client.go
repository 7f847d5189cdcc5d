// Package fcaregister reads the FCA's Financial Services Register API.
package fcaregister

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	// The API allows 50 requests in 10 seconds: a burst of 20 plus 3 a second.
	requestBurst      = 20
	requestsPerSecond = 3
	cacheTTL          = 15 * time.Minute
	// Results are not ranked, so the best match can be on any page.
	maxSearchPageCount = 6
	// A page holds 10 names.
	maxNamePageCount = 3
)

// The API rejects a query with other punctuation, such as * or '.
var rejectedCharacterPattern = regexp.MustCompile(`[^\p{L}\p{N}.-]+`)

// Config holds the API's address and credentials.
type Config struct {
	BaseURL string
	Email   string
	Key     string
}

// Client implements firm.FirmSource and firm.WarningArchive.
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
				"Accept":       {"application/json"},
				"X-Auth-Email": {config.Email},
				"X-Auth-Key":   {config.Key},
			},
			Limiters: []*rate.Limiter{rate.NewLimiter(requestsPerSecond, requestBurst)},
			CacheTTL: cacheTTL,
			Now:      now,
		}),
	}
}

// Search returns the registered firms that match name.
func (c *Client) Search(ctx context.Context, name string) (firm.Page[firm.Record], error) {
	result, err := c.fetchSearchPages(ctx, name)
	return firm.Page[firm.Record]{Items: result.records, IsTruncated: result.pageCount > maxSearchPageCount, FetchedAt: result.fetchedAt}, err
}

// SearchWarnings returns the unauthorised firms that match query. It shares its requests with Search.
func (c *Client) SearchWarnings(ctx context.Context, query string) (firm.Page[firm.Warning], error) {
	result, err := c.fetchSearchPages(ctx, query)
	return firm.Page[firm.Warning]{Items: result.warnings, IsTruncated: result.pageCount > maxSearchPageCount, FetchedAt: result.fetchedAt}, err
}

// Lookup returns the firm with its websites, phone numbers and trading names, or firm.ErrNoMatch.
func (c *Client) Lookup(ctx context.Context, referenceNumber string) (firm.Record, error) {
	firmURL := c.baseURL + "/Firm/" + url.PathEscape(referenceNumber)
	record, err := httpsource.Fetch(ctx, c.source, firmURL, parseFirm)
	if err != nil {
		return firm.Record{}, fmt.Errorf("fetch FCA firm: %w", err)
	}
	if record.Number != referenceNumber {
		return firm.Record{}, errOtherFirm
	}
	contacts, err := httpsource.Fetch(ctx, c.source, firmURL+"/Address", parseAddresses)
	if err != nil {
		return firm.Record{}, fmt.Errorf("fetch FCA firm addresses: %w", err)
	}
	record.Websites, record.Phones, record.Location = contacts.websites, contacts.phones, contacts.postcode
	if record.TradingNames, err = c.fetchTradingNames(ctx, firmURL+"/Names"); err != nil {
		return firm.Record{}, err
	}
	return record, nil
}

// fetchTradingNames returns the current trading names on up to maxNamePageCount pages.
func (c *Client) fetchTradingNames(ctx context.Context, namesURL string) ([]string, error) {
	var tradingNames []string
	pageURL := namesURL
	for pageNumber := 1; pageNumber <= maxNamePageCount; pageNumber++ {
		page, err := httpsource.Fetch(ctx, c.source, pageURL, parseNamePage)
		if err != nil {
			return nil, fmt.Errorf("fetch FCA firm names page %d: %w", pageNumber, err)
		}
		tradingNames = appendDistinct(tradingNames, page.tradingNames...)
		if !page.hasNextPage {
			break
		}
		pageURL = namesURL + "?pgnp=" + strconv.Itoa(pageNumber+1)
	}
	return tradingNames, nil
}

// fetchSearchPages returns up to maxSearchPageCount pages as one.
func (c *Client) fetchSearchPages(ctx context.Context, query string) (searchPage, error) {
	firstPage, err := c.fetchSearchPage(ctx, query, 1)
	if err != nil {
		return searchPage{}, err
	}

	pages := make([]searchPage, min(firstPage.pageCount, maxSearchPageCount))
	pages[0] = firstPage
	group, groupContext := errgroup.WithContext(ctx)
	for index := 1; index < len(pages); index++ {
		group.Go(func() (err error) {
			pages[index], err = c.fetchSearchPage(groupContext, query, index+1)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return searchPage{}, err
	}

	result := searchPage{pageCount: firstPage.pageCount, fetchedAt: firstPage.fetchedAt}
	for _, page := range pages {
		result.records = append(result.records, page.records...)
		result.warnings = append(result.warnings, page.warnings...)
	}
	return result, nil
}

func (c *Client) fetchSearchPage(ctx context.Context, query string, pageNumber int) (searchPage, error) {
	acceptedQuery := strings.TrimSpace(rejectedCharacterPattern.ReplaceAllString(strings.ToLower(query), " "))
	parameters := url.Values{"q": {acceptedQuery}, "type": {"firm"}}
	if pageNumber > 1 {
		parameters.Set("pgnp", strconv.Itoa(pageNumber))
	}
	page, err := httpsource.Fetch(ctx, c.source, c.baseURL+"/Search?"+parameters.Encode(), parseSearchPage)
	if err != nil {
		return searchPage{}, fmt.Errorf("fetch FCA search page %d: %w", pageNumber, err)
	}
	return page, nil
}
