package firm

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"
	"sync"

	"hearthwatch/server/internal/api"
)

const maxCandidatesPerSource = 10

// searchSources asks the three lists in parallel. A source's failure is part of the result.
func (s *Service) searchSources(ctx context.Context, query string) (api.FirmSearchResult, error) {
	referenceNumber, companyNumber := parseQueryNumbers(query)

	sourceContext, cancel := context.WithTimeout(ctx, sourceTimeout)
	defer cancel()
	var firms, companies Page[Record]
	var archive Page[Warning]
	var registerErr, companiesErr, archiveErr error
	var group sync.WaitGroup
	group.Go(func() { firms, registerErr = findRecords(sourceContext, s.sources.Register, query, referenceNumber) })
	group.Go(func() {
		companies, companiesErr = findRecords(sourceContext, s.sources.Companies, query, companyNumber)
	})
	group.Go(func() {
		archive, archiveErr = s.sources.WarningArchive.SearchWarnings(sourceContext, getSearchText(query))
	})
	_, feedErr := s.refreshStaleFeed(sourceContext)
	storedWarnings, err := s.findWarningsByText(ctx, query)
	group.Wait()
	if err != nil {
		return api.FirmSearchResult{}, err
	}

	result := api.FirmSearchResult{Candidates: []api.FirmCandidate{}, IsTruncated: firms.IsTruncated || companies.IsTruncated}
	addSource := func(source api.FirmSourceName, candidates []api.FirmCandidate, sourceErr error) {
		if sourceErr == nil && len(candidates) == 0 {
			sourceErr = ErrNoMatch
		}
		result.Sources = append(result.Sources, newSourceResult(source, s.recordOutcome(ctx, source, s.core.Clock.Now(), sourceErr), ""))
		result.Candidates = append(result.Candidates, candidates[:min(len(candidates), maxCandidatesPerSource)]...)
		result.IsTruncated = result.IsTruncated || len(candidates) > maxCandidatesPerSource
	}
	addSource(api.FirmSourceNameFcaRegister, listRecordCandidates(api.FirmSourceNameFcaRegister, firms.Items, query), registerErr)
	addSource(api.FirmSourceNameWarningList, listWarningCandidates(slices.Concat(storedWarnings, archive.Items), query), cmp.Or(archiveErr, feedErr))
	addSource(api.FirmSourceNameCompaniesHouse, listRecordCandidates(api.FirmSourceNameCompaniesHouse, companies.Items, query), companiesErr)
	return result, nil
}

// findRecords looks number up if it is set, and otherwise, or without a match, searches for query as a name.
func findRecords(ctx context.Context, source FirmSource, query, number string) (Page[Record], error) {
	if number != "" {
		record, err := source.Lookup(ctx, number)
		if err == nil {
			return Page[Record]{Items: []Record{record}}, nil
		}
		if !errors.Is(err, ErrNoMatch) {
			return Page[Record]{}, err
		}
	}
	return source.Search(ctx, getSearchText(query))
}

func listRecordCandidates(source api.FirmSourceName, records []Record, query string) []api.FirmCandidate {
	var candidates []api.FirmCandidate
	for _, record := range rankRecords(records, query) {
		candidate := api.FirmCandidate{
			Source:   source,
			Name:     record.Name,
			Standing: api.FirmStanding(record.Standing),
			Status:   record.Status,
			Location: toOptional(record.Location),
		}
		if source == api.FirmSourceNameCompaniesHouse {
			candidate.CompanyNumber = &record.Number
		} else if referenceNumberPattern.MatchString(record.Number) {
			candidate.ReferenceNumber = &record.Number
		}
		candidates = append(candidates, candidate)
	}
	return candidates
}

func listWarningCandidates(warnings []Warning, query string) []api.FirmCandidate {
	slices.SortStableFunc(warnings, func(a, b Warning) int {
		return getMatchRank(splitAliases(a.Title)[0], query) - getMatchRank(splitAliases(b.Title)[0], query)
	})
	var candidates []api.FirmCandidate
	for _, warning := range warnings {
		candidate := api.FirmCandidate{Source: api.FirmSourceNameWarningList, Name: warning.Title, Standing: api.FirmStandingWarned, Status: "Unauthorised"}
		if warning.IsClone {
			candidate.Standing = api.FirmStandingClone
		}
		if !slices.ContainsFunc(candidates, func(other api.FirmCandidate) bool { return strings.EqualFold(other.Name, candidate.Name) }) {
			candidates = append(candidates, candidate)
		}
	}
	return candidates
}

// rankRecords returns a copy of records with the closest names first, and current firms before others.
func rankRecords(records []Record, query string) []Record {
	standingOrder := []Standing{StandingCurrent, StandingLimited, StandingUnclear, StandingEnded}
	return slices.SortedStableFunc(slices.Values(records), func(a, b Record) int {
		return cmp.Or(
			getMatchRank(a.Name, query)-getMatchRank(b.Name, query),
			slices.Index(standingOrder, a.Standing)-slices.Index(standingOrder, b.Standing))
	})
}

// getMatchRank returns 0 for the same name, 1 for a prefix, 2 for a substring and 3 otherwise.
func getMatchRank(name, query string) int {
	nameKey, queryKey := getNameKey(name), getNameKey(query)
	switch {
	case nameKey == queryKey:
		return 0
	case strings.HasPrefix(nameKey, queryKey):
		return 1
	case strings.Contains(nameKey, queryKey):
		return 2
	default:
		return 3
	}
}
