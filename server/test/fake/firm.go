package fake

import (
	"context"
	"slices"
	"strings"
	"sync"
	"time"

	"hearthwatch/server/internal/firm"
)

// FirmSources holds one fake for each source of a firm check.
type FirmSources struct {
	Register    *FirmRegister
	Companies   *FirmRegister
	Domains     *DomainRegistry
	WarningList *WarningList
}

// firmSourceState is the failure setting and request log of one fake source.
type firmSourceState struct {
	now func() time.Time

	mutex  sync.Mutex
	err    error
	inputs []string
}

// SetFailure makes every request fail with err, until a call with nil. A timeout is context.DeadlineExceeded.
func (s *firmSourceState) SetFailure(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// GetInputs returns the name, number or domain of each request so far.
func (s *firmSourceState) GetInputs() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.inputs)
}

func (s *firmSourceState) recordRequest(input string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.inputs = append(s.inputs, input)
	return s.err
}

// FirmRegister is an in-memory firm.FirmSource.
type FirmRegister struct {
	firmSourceState
	records []firm.Record
}

// Search implements firm.FirmSource.
func (r *FirmRegister) Search(_ context.Context, name string) (firm.Page[firm.Record], error) {
	if err := r.recordRequest(name); err != nil {
		return firm.Page[firm.Record]{}, err
	}
	page := firm.Page[firm.Record]{FetchedAt: r.now()}
	for _, record := range r.records {
		if containsFirstWord(record.Name+" "+strings.Join(record.TradingNames, " "), name) {
			page.Items = append(page.Items, firm.Record{
				Number: record.Number, Name: record.Name, Standing: record.Standing, Status: record.Status, Location: record.Location,
			})
		}
	}
	return page, nil
}

// Lookup implements firm.FirmSource.
func (r *FirmRegister) Lookup(_ context.Context, number string) (firm.Record, error) {
	if err := r.recordRequest(number); err != nil {
		return firm.Record{}, err
	}
	for _, record := range r.records {
		if record.Number == number {
			record.FetchedAt = r.now()
			return record, nil
		}
	}
	return firm.Record{}, firm.ErrNoMatch
}

// DomainRegistry is an in-memory firm.DomainSource that covers only ".example".
type DomainRegistry struct {
	firmSourceState
	registrationTimes map[string]time.Time
}

// Lookup implements firm.DomainSource.
func (r *DomainRegistry) Lookup(_ context.Context, domain string) (firm.Registration, error) {
	if err := r.recordRequest(domain); err != nil {
		return firm.Registration{}, err
	}
	if !strings.HasSuffix(domain, ".example") {
		return firm.Registration{}, firm.ErrNotCovered
	}
	registeredAt, isRegistered := r.registrationTimes[domain]
	if !isRegistered {
		return firm.Registration{}, firm.ErrNoMatch
	}
	return firm.Registration{RegisteredAt: registeredAt, FetchedAt: r.now()}, nil
}

// WarningList is an in-memory firm.WarningFeed and firm.WarningArchive.
type WarningList struct {
	firmSourceState
	feed    []firm.Warning
	archive []firm.Warning
}

// SetFeed replaces the items that the next poll reads.
func (l *WarningList) SetFeed(warnings ...firm.Warning) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.feed = warnings
}

// ListWarnings implements firm.WarningFeed.
func (l *WarningList) ListWarnings(context.Context) ([]firm.Warning, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.feed, l.err
}

// SearchWarnings implements firm.WarningArchive.
func (l *WarningList) SearchWarnings(_ context.Context, query string) (firm.Page[firm.Warning], error) {
	if err := l.recordRequest(query); err != nil {
		return firm.Page[firm.Warning]{}, err
	}
	page := firm.Page[firm.Warning]{FetchedAt: l.now()}
	for _, warning := range l.archive {
		if containsFirstWord(warning.Title, query) {
			page.Items = append(page.Items, warning)
		}
	}
	return page, nil
}

// containsFirstWord imitates the registers' loose search.
func containsFirstWord(name, query string) bool {
	firstWord, _, _ := strings.Cut(strings.ToLower(query), " ")
	return strings.Contains(strings.ToLower(name), firstWord)
}
