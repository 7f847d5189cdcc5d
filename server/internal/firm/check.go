package firm

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"hearthwatch/server/internal/api"
)

const (
	// A check answers within the sum of these.
	warningListTimeout = 4 * time.Second
	sourceTimeout      = 8 * time.Second
	// maxNamesakeLookupCount bounds the register entries read to find a company's FRN or a trading name.
	maxNamesakeLookupCount = 3
)

// checkSubject asks the warning list and then, unless it names the subject, the other sources in parallel.
// A source's failure is part of the result; the error is a database failure.
func (s *Service) checkSubject(ctx context.Context, checked subject) (api.FirmCheckResult, error) {
	warningList, err := s.askWarningList(ctx, checked)
	if err != nil {
		return api.FirmCheckResult{}, err
	}
	answers := evidence{
		subject:     checked,
		warningList: warningList,
		register:    registerAnswer{outcome: skippedOutcome},
		company:     registerAnswer{outcome: skippedOutcome},
	}
	for _, givenSite := range checked.contact.listSites() {
		answers.domains = append(answers.domains, domainAnswer{outcome: skippedOutcome, site: givenSite})
	}
	if !slices.ContainsFunc(warningList.warnings, checked.isNamedBy) {
		s.askOtherSources(ctx, &answers)
	}
	return answers.buildResult(s.core.Clock.Now()), nil
}

// askWarningList reads the stored feed and the archive in parallel, so that neither uses up the other's time.
func (s *Service) askWarningList(ctx context.Context, checked subject) (warningAnswer, error) {
	sourceContext, cancel := context.WithTimeout(ctx, warningListTimeout)
	defer cancel()

	var archivedWarnings []Warning
	var archiveErr error
	var group sync.WaitGroup
	group.Go(func() { archivedWarnings, archiveErr = s.searchArchive(sourceContext, checked) })
	polledAt, feedErr := s.refreshStaleFeed(sourceContext)
	storedWarnings, err := s.findWarningsByKeys(ctx, checked.listMatchKeys())
	group.Wait()
	if err != nil {
		return warningAnswer{}, err
	}

	warnings := slices.Concat(storedWarnings, archivedWarnings)
	listErr := cmp.Or(archiveErr, feedErr)
	if slices.ContainsFunc(warnings, checked.isNamedBy) {
		listErr = nil
	}
	return warningAnswer{outcome: s.recordOutcome(ctx, api.FirmSourceNameWarningList, polledAt, listErr), warnings: warnings}, nil
}

// searchArchive searches for the subject's name and sites. It returns what it found even with an error.
func (s *Service) searchArchive(ctx context.Context, checked subject) ([]Warning, error) {
	var queries []string
	if name := getSearchText(checked.name); getNameKey(name) != "" {
		queries = append(queries, name)
	}
	for _, givenSite := range checked.contact.listSites() {
		if !givenSite.isPlatformRoot {
			queries = append(queries, givenSite.key)
		}
	}

	pages := make([]Page[Warning], len(queries))
	searchErrors := make([]error, len(queries))
	var group sync.WaitGroup
	for index, query := range queries {
		group.Go(func() { pages[index], searchErrors[index] = s.sources.WarningArchive.SearchWarnings(ctx, query) })
	}
	group.Wait()

	var warnings []Warning
	var searchErr error
	for index, page := range pages {
		warnings = append(warnings, page.Items...)
		// A well-known firm's name overflows any search. Its FRN and contact comparison decide instead.
		if page.IsTruncated && checked.referenceNumber == "" && searchErr == nil {
			searchErr = ErrNotCovered
		}
		if searchErrors[index] != nil {
			searchErr = searchErrors[index]
		}
	}
	return warnings, searchErr
}

func (s *Service) askOtherSources(ctx context.Context, answers *evidence) {
	ctx, cancel := context.WithTimeout(ctx, sourceTimeout)
	defer cancel()

	var group sync.WaitGroup
	for index, domain := range answers.domains {
		group.Go(func() { answers.domains[index] = s.askDomainRegistry(ctx, domain.site) })
	}
	switch checked := answers.subject; {
	case checked.referenceNumber != "":
		group.Go(func() { answers.register, answers.company = s.askByReferenceNumber(ctx, checked.referenceNumber) })
	case checked.isFirm():
		group.Go(func() { answers.register = s.askRegisterByName(ctx, checked) })
		group.Go(func() { answers.company = s.askCompaniesHouse(ctx, checked) })
	}
	group.Wait()
}

// askByReferenceNumber takes the company number from the register, never from the request.
// A firm without one, such as a building society, has nothing to look up.
func (s *Service) askByReferenceNumber(ctx context.Context, referenceNumber string) (register, company registerAnswer) {
	register = s.lookUpRecord(ctx, api.FirmSourceNameFcaRegister, s.sources.Register, referenceNumber)
	if register.record == nil || register.record.CompanyNumber == "" {
		return register, registerAnswer{outcome: skippedOutcome}
	}
	return register, s.lookUpRecord(ctx, api.FirmSourceNameCompaniesHouse, s.sources.Companies, register.record.CompanyNumber)
}

// askRegisterByName returns a record only if it has the subject's company number.
// Its status is "found" without a record if a firm has the subject's name as its registered or trading name.
func (s *Service) askRegisterByName(ctx context.Context, checked subject) registerAnswer {
	const source = api.FirmSourceNameFcaRegister
	page, err := searchByName(ctx, s.sources.Register, checked.name)
	if errors.Is(err, ErrNoMatch) && page.IsTruncated {
		err = ErrNotCovered // The register does not rank results, so the name may be on an unread page.
	}
	if err == nil && checked.companyNumber == "" {
		return registerAnswer{outcome: s.recordOutcome(ctx, source, page.FetchedAt, nil)}
	}

	// Search results have neither company numbers nor trading names.
	for _, answer := range s.lookUpClosestFirms(ctx, rankRecords(page.Items, checked.name)) {
		switch {
		case isDataMissing(answer.status):
			return answer
		case answer.record == nil:
		case checked.companyNumber != "" && answer.record.CompanyNumber == checked.companyNumber:
			return answer
		case answer.record.hasName(checked.name):
			err = nil
		}
	}
	return registerAnswer{outcome: s.recordOutcome(ctx, source, page.FetchedAt, err)}
}

// lookUpClosestFirms reads the first maxNamesakeLookupCount of rankedRecords in parallel.
func (s *Service) lookUpClosestFirms(ctx context.Context, rankedRecords []Record) []registerAnswer {
	answers := make([]registerAnswer, min(len(rankedRecords), maxNamesakeLookupCount))
	var group sync.WaitGroup
	for index := range answers {
		group.Go(func() {
			answers[index] = s.lookUpRecord(ctx, api.FirmSourceNameFcaRegister, s.sources.Register, rankedRecords[index].Number)
		})
	}
	group.Wait()
	return answers
}

func (s *Service) askCompaniesHouse(ctx context.Context, checked subject) registerAnswer {
	const source = api.FirmSourceNameCompaniesHouse
	if checked.companyNumber != "" {
		return s.lookUpRecord(ctx, source, s.sources.Companies, checked.companyNumber)
	}
	page, err := searchByName(ctx, s.sources.Companies, checked.name)
	return registerAnswer{outcome: s.recordOutcome(ctx, source, page.FetchedAt, err)}
}

func (s *Service) askDomainRegistry(ctx context.Context, givenSite site) domainAnswer {
	const source = api.FirmSourceNameDomainRegistry
	if givenSite.isShared || givenSite.isIPAddress {
		return domainAnswer{outcome: s.recordOutcome(ctx, source, time.Time{}, ErrNotCovered), site: givenSite}
	}
	registration, err := s.sources.Domains.Lookup(ctx, givenSite.key)
	return domainAnswer{
		outcome:      s.recordOutcome(ctx, source, registration.FetchedAt, err),
		site:         givenSite,
		registeredAt: registration.RegisteredAt,
	}
}

func (s *Service) lookUpRecord(ctx context.Context, name api.FirmSourceName, source FirmSource, number string) registerAnswer {
	record, err := source.Lookup(ctx, number)
	answer := registerAnswer{outcome: s.recordOutcome(ctx, name, record.FetchedAt, err)}
	if err == nil {
		answer.record = &record
	}
	return answer
}

// searchByName returns every search result, with ErrNoMatch if none has name as its registered name.
func searchByName(ctx context.Context, source FirmSource, name string) (Page[Record], error) {
	page, err := source.Search(ctx, getSearchText(name))
	if err == nil && !slices.ContainsFunc(page.Items, func(record Record) bool { return record.hasName(name) }) {
		err = ErrNoMatch
	}
	return page, err
}

// recordOutcome classifies err and logs a transient failure. A zero fetchedAt means the present.
func (s *Service) recordOutcome(ctx context.Context, source api.FirmSourceName, fetchedAt time.Time, err error) outcome {
	result := outcome{status: classifyError(err), checkedAt: fetchedAt}
	if fetchedAt.IsZero() {
		result.checkedAt = s.core.Clock.Now()
	}
	if isTransientFailure(result.status) {
		s.core.Metrics.CountProviderError(string(source))
		s.core.Logger.WarnContext(ctx, "firm source failed", "source", source, "error", err)
	}
	return result
}
