// Package fcawarnings reads the FCA's RSS feed of its latest warnings.
package fcawarnings

import (
	"cmp"
	"context"
	"encoding/xml"
	"errors"
	"fmt"
	"html"
	"net/http"
	"regexp"
	"strings"
	"time"

	"golang.org/x/time/rate"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

const (
	publicationDateLayout = "Monday, January 2, 2006 - 15:04"
	warningLinkPrefix     = "https://www.fca.org.uk/"
	// Each check polls a stale feed, so requests are paced while the feed is failing.
	requestInterval = time.Minute
	requestBurst    = 2
)

var (
	genuineSectionPattern  = regexp.MustCompile(`(?i)FCA[\s\p{Zs}]+authorised[\s\p{Zs}]+firm[\s\p{Zs}]+details|<authorized\b`)
	warnedValuePattern     = regexp.MustCompile(`(?is)<warned>(.*?)</warned>`)
	cloneTypePattern       = regexp.MustCompile(`(?i)<warned_type>\s*clone`)
	genuineNumberPattern   = regexp.MustCompile(`(?i)<authorized\b[^>]*\bfrn="\s*(\d+)\s*"`)
	genuineWebsitePattern  = regexp.MustCompile(`(?i)<authorized\b[^>]*\bdomain="([^"]+)"`)
	revisionSuffixPattern  = regexp.MustCompile(`(?i)(\s*\((new|updated)\))+\s*$`)
	errFeedWithoutWarnings = errors.New("feed has no item with a guid and a title")
)

type feedItem struct {
	Title       string `xml:"title"`
	Link        string `xml:"link"`
	Description string `xml:"description"`
	PubDate     string `xml:"pubDate"`
	GUID        string `xml:"guid"`
}

// Client implements firm.WarningFeed.
type Client struct {
	feedURL string
	source  *httpsource.Client
}

// New returns a Client that reads feedURL.
func New(feedURL string, now func() time.Time) *Client {
	return &Client{
		feedURL: feedURL,
		source: httpsource.New(httpsource.Options{
			Header:   http.Header{"Accept": {"application/rss+xml"}},
			Limiters: []*rate.Limiter{rate.NewLimiter(rate.Every(requestInterval), requestBurst)},
			Now:      now,
		}),
	}
}

// ListWarnings returns the feed's items. The feed is never empty, so an empty one is an error.
func (c *Client) ListWarnings(ctx context.Context) ([]firm.Warning, error) {
	warnings, err := httpsource.Fetch(ctx, c.source, c.feedURL, parseFeed)
	if err != nil {
		return nil, fmt.Errorf("fetch FCA warning feed: %w", err)
	}
	return warnings, nil
}

func parseFeed(response httpsource.Response) ([]firm.Warning, error) {
	if err := response.RequireOK(); err != nil {
		return nil, err
	}
	var feed struct {
		XMLName xml.Name   `xml:"rss"`
		Items   []feedItem `xml:"channel>item"`
	}
	if err := xml.Unmarshal(response.Body, &feed); err != nil {
		return nil, fmt.Errorf("decode feed: %w", err)
	}

	var warnings []firm.Warning
	for _, item := range feed.Items {
		if warning := convertItem(item); warning.ID != "" && warning.Title != "" {
			warnings = append(warnings, warning)
		}
	}
	if len(warnings) == 0 {
		return nil, errFeedWithoutWarnings
	}
	return warnings, nil
}

func convertItem(item feedItem) firm.Warning {
	description := html.UnescapeString(item.Description)
	// Everything after the heading describes the genuine firm.
	warnedSection := genuineSectionPattern.Split(description, 2)[0]
	link := strings.TrimSpace(item.Link)

	warning := firm.Warning{
		ID:                      cmp.Or(strings.TrimSpace(item.GUID), link),
		Title:                   strings.TrimSpace(revisionSuffixPattern.ReplaceAllString(html.UnescapeString(item.Title), "")),
		IsClone:                 cloneTypePattern.MatchString(description) || firm.HasCloneNote(item.Title),
		Contacts:                findValues(warnedValuePattern, warnedSection),
		GenuineReferenceNumbers: findValues(genuineNumberPattern, description),
		GenuineWebsites:         findValues(genuineWebsitePattern, description),
		PublishedAt:             parsePublicationDate(strings.TrimSpace(item.PubDate)),
	}
	// The app opens this link, so it must be the FCA's own.
	if strings.HasPrefix(link, warningLinkPrefix) {
		warning.URL = link
	}
	return warning
}

// findValues returns the first group of each match, without the stray spaces that the feed has in URLs.
func findValues(pattern *regexp.Regexp, text string) []string {
	var values []string
	for _, match := range pattern.FindAllStringSubmatch(text, -1) {
		if value := strings.Join(strings.Fields(match[1]), ""); value != "" {
			values = append(values, value)
		}
	}
	return values
}

// parsePublicationDate returns the zero time for an unreadable date, so that the warning is still stored.
func parsePublicationDate(text string) time.Time {
	for _, layout := range []string{publicationDateLayout, time.RFC1123Z} {
		if publishedAt, err := time.ParseInLocation(layout, text, firm.UKTimeZone); err == nil {
			return publishedAt.UTC()
		}
	}
	return time.Time{}
}
