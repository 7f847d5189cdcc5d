package fcaregister

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"html"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/microcosm-cc/bluemonday"

	"hearthwatch/server/internal/firm"
	"hearthwatch/server/internal/provider/httpsource"
)

// Prefixes of the body's Status for each endpoint. "-00" follows for data and "-11" for none.
const (
	searchStatusPrefix  = "FSR-API-04-01"
	firmStatusPrefix    = "FSR-API-02-01"
	addressStatusPrefix = "FSR-API-02-02"
	namesStatusPrefix   = "FSR-API-02-04"
	searchPageSize      = 20
)

var errOtherFirm = errors.New("FCA response describes a different FRN")

var (
	postcodeSuffixPattern   = regexp.MustCompile(`\s*\(Postcode:\s*([^)]*)\)\s*$`)
	websiteSeparatorPattern = regexp.MustCompile(`[\s,;]+`)
	htmlStripper            = bluemonday.StrictPolicy().AddSpaceWhenStrippingTag(true)
)

type envelope[Row any] struct {
	Status     string
	ResultInfo struct {
		TotalCount int `json:"total_count,string"`
		Next       string
	}
	Data []Row
}

type searchRow struct {
	Name            string
	ReferenceNumber string `json:"Reference Number"`
	Status          string
}

type firmRow struct {
	FRN           string
	Name          string `json:"Organisation Name"`
	Status        string
	SubStatus     string `json:"Sub-Status"`
	CompanyNumber string `json:"Companies House Number"`
	PaymentStatus string `json:"PSD / EMD Status"`
	MLRStatus     string `json:"MLRs Status"`
	Notices       []struct {
		Title string `json:"Exceptional Info Title"`
		Body  string `json:"Exceptional Info Body"`
	} `json:"Exceptional Info Details"`
}

type addressRow struct {
	Postcode string
	Phone    string `json:"Phone Number"`
	Website  string `json:"Website Address"`
}

type nameRow struct {
	CurrentNames []struct{ Name, Status string } `json:"Current Names"`
}

type namePage struct {
	tradingNames []string
	hasNextPage  bool
}

type searchPage struct {
	records   []firm.Record
	warnings  []firm.Warning
	pageCount int
	fetchedAt time.Time
}

type firmContacts struct {
	websites []string
	phones   []string
	postcode string
}

// decodeEnvelope returns no rows only for the documented empty result. The API answers
// HTTP 200 for bad credentials and bad input too, so the body's Status decides.
func decodeEnvelope[Row any](response httpsource.Response, statusPrefix string) (envelope[Row], error) {
	if err := response.RequireOK(); err != nil {
		return envelope[Row]{}, err
	}
	var body envelope[Row]
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return envelope[Row]{}, fmt.Errorf("decode response: %w", err)
	}
	isFound := body.Status == statusPrefix+"-00" && len(body.Data) > 0
	isEmpty := body.Status == statusPrefix+"-11" && len(body.Data) == 0
	if !isFound && !isEmpty {
		return envelope[Row]{}, fmt.Errorf("unexpected Status %.40q with %d rows", body.Status, len(body.Data))
	}
	return body, nil
}

func parseSearchPage(response httpsource.Response) (searchPage, error) {
	body, err := decodeEnvelope[searchRow](response, searchStatusPrefix)
	if err != nil {
		return searchPage{}, err
	}
	page := searchPage{
		pageCount: max(1, (body.ResultInfo.TotalCount+searchPageSize-1)/searchPageSize),
		fetchedAt: response.FetchedAt,
	}
	for _, row := range body.Data {
		name, postcode := splitPostcode(row.Name)
		switch {
		case strings.EqualFold(row.Status, "Unauthorised"):
			page.warnings = append(page.warnings, firm.Warning{Title: name, IsClone: firm.HasCloneNote(name)})
		case row.ReferenceNumber != "":
			page.records = append(page.records, firm.Record{
				Number:   row.ReferenceNumber,
				Name:     name,
				Standing: classifyStatus(row.Status, ""),
				Status:   row.Status,
				Location: postcode,
			})
		}
	}
	return page, nil
}

func splitPostcode(rowName string) (name, postcode string) {
	if parts := postcodeSuffixPattern.FindStringSubmatch(rowName); parts != nil && parts[1] != "N/A" {
		postcode = parts[1]
	}
	return strings.TrimSpace(postcodeSuffixPattern.ReplaceAllString(rowName, "")), postcode
}

func parseFirm(response httpsource.Response) (firm.Record, error) {
	body, err := decodeEnvelope[firmRow](response, firmStatusPrefix)
	if err != nil {
		return firm.Record{}, err
	}
	if len(body.Data) == 0 {
		return firm.Record{}, firm.ErrNoMatch
	}

	row := body.Data[0]
	record := firm.Record{
		Number:    row.FRN,
		Name:      row.Name,
		Standing:  classifyStatus(row.Status, row.PaymentStatus),
		Status:    row.Status,
		Notices:   appendDistinct(nil, row.SubStatus),
		FetchedAt: response.FetchedAt,
	}
	if strings.EqualFold(row.Status, "Registered") {
		record.Status = cmp.Or(row.PaymentStatus, row.MLRStatus, row.Status)
	}
	record.CompanyNumber, _ = firm.ParseCompanyNumber(row.CompanyNumber)
	for _, notice := range row.Notices {
		text := strings.Join(appendDistinct(nil, stripHTML(notice.Title), stripHTML(notice.Body)), ": ")
		record.Notices = appendDistinct(record.Notices, text)
	}
	return record, nil
}

func parseAddresses(response httpsource.Response) (firmContacts, error) {
	body, err := decodeEnvelope[addressRow](response, addressStatusPrefix)
	if err != nil {
		return firmContacts{}, err
	}
	var contacts firmContacts
	for _, row := range body.Data {
		// Some firms give an email address as their website. Its domain may be a mailbox provider's.
		websites := slices.DeleteFunc(websiteSeparatorPattern.Split(row.Website, -1), func(value string) bool { return strings.Contains(value, "@") })
		contacts.websites = appendDistinct(contacts.websites, websites...)
		contacts.phones = appendDistinct(contacts.phones, row.Phone)
		contacts.postcode = cmp.Or(contacts.postcode, row.Postcode)
	}
	return contacts, nil
}

func parseNamePage(response httpsource.Response) (namePage, error) {
	body, err := decodeEnvelope[nameRow](response, namesStatusPrefix)
	if err != nil {
		return namePage{}, err
	}
	var page namePage
	for _, row := range body.Data {
		// Previous names follow the current ones, so a page without a current name is the last useful one.
		page.hasNextPage = page.hasNextPage || (body.ResultInfo.Next != "" && len(row.CurrentNames) > 0)
		for _, name := range row.CurrentNames {
			if strings.EqualFold(name.Status, "Trading") {
				page.tradingNames = append(page.tradingNames, name.Name)
			}
		}
	}
	return page, nil
}

// classifyStatus lists current statuses in full, so an unknown status is never current.
func classifyStatus(status, paymentStatus string) firm.Standing {
	status = strings.ToLower(strings.TrimSpace(status))
	switch status {
	case "authorised", "authorised - applied to cancel",
		"authorised - applied to change business type", "authorised - applied to change legal status":
		return firm.StandingCurrent
	case "registered":
		if strings.EqualFold(paymentStatus, "Authorised Electronic Money Institution") ||
			strings.EqualFold(paymentStatus, "Authorised Payment Institution") {
			return firm.StandingCurrent
		}
		return firm.StandingLimited
	case "appointed representative", "appointed representative - introducer":
		return firm.StandingLimited
	case "revoked", "lapsed", "emd agent former", "unauthorised":
		return firm.StandingEnded
	}
	if strings.HasPrefix(status, "no longer ") || strings.HasPrefix(status, "cancelled") {
		return firm.StandingEnded
	}
	return firm.StandingUnclear
}

func stripHTML(text string) string {
	return strings.Join(strings.Fields(html.UnescapeString(htmlStripper.Sanitize(text))), " ")
}

// appendDistinct appends each trimmed value that is neither empty nor already in list.
func appendDistinct(list []string, values ...string) []string {
	for _, value := range values {
		if value = strings.TrimSpace(value); value != "" && !slices.Contains(list, value) {
			list = append(list, value)
		}
	}
	return list
}
