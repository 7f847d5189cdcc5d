package firm_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testserver"
)

func searchFirms(client *testserver.Client, query string) api.FirmSearchResult {
	return testserver.Decode[api.FirmSearchResult](client.Send(http.MethodPost, "/firms/search", fields{"query": query}))
}

func formatCandidates(result api.FirmSearchResult) []string {
	var labels []string
	for _, candidate := range result.Candidates {
		labels = append(labels, string(candidate.Standing)+": "+candidate.Name)
	}
	return labels
}

func TestSearchListsTheClosestNameFirstAndClonesApart(t *testing.T) {
	_, client := startServer(t)

	assert.Equal(t, []string{
		"current: Northgate Capital Ltd",
		"limited: Northgate Mortgage Advice Ltd",
		"clone: Northgate Capital (Clone of FCA authorised firm)",
		"clone: Northgate Private Wealth / northgate-private.example (clone of FCA authorised firm)",
		"current: NORTHGATE CAPITAL LIMITED",
	}, formatCandidates(searchFirms(client, "  northgate\u200b  CAPITAL ")))
}

func TestSearchAcceptsNumbersAndWarnedDetails(t *testing.T) {
	const clone = "clone: Northgate Capital (Clone of FCA authorised firm)"
	expectedByQuery := map[string][]string{
		"FRN 999001":                          {"current: Northgate Capital Ltd", clone},
		"9990005":                             {"current: BRIGHTWELL ROOFING LTD"},
		"sc 999004":                           {"limited: FERNHILL SAVINGS PLC"},
		"https://www.northgate-bonds.example": {clone},
		"https://www.northgate-private.example/offer": {"clone: Northgate Private Wealth / northgate-private.example (clone of FCA authorised firm)"},
		"07700 900123": {clone},
		"qcy":          {"warned: Quillon Crypto Yield / QCY Markets"},
		"Apex":         nil,
	}
	_, client := startServer(t)
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, formatCandidates(searchFirms(client, query)), query)
	}
}

func TestRegistersReceiveOnlyTheDomainOfAPastedURL(t *testing.T) {
	app, client := startServer(t)

	searchFirms(client, "https://apex.example/offer?customer=sam")

	assert.Equal(t, []string{"apex.example"}, app.Firms.Register.GetInputs())
	assert.Equal(t, []string{"apex.example"}, app.Firms.Companies.GetInputs())
}

func TestSearchReportsAFailedSourceBesideTheOthersResults(t *testing.T) {
	app, client := startServer(t)
	app.Firms.Register.SetFailure(context.DeadlineExceeded)

	result := searchFirms(client, "Harbourlight")

	assert.Equal(t, []string{"ended: HARBOURLIGHT INVESTMENTS LTD"}, formatCandidates(result))
	assert.Equal(t, map[api.FirmSourceName]api.FirmSourceStatus{"fcaRegister": "timeout", "warningList": "noMatch", "companiesHouse": "found"}, getStatuses(result.Sources))
}
