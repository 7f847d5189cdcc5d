package firm

import (
	"context"
	"errors"
	"time"
)

var (
	// ErrNoMatch is a source's documented answer that it holds no such record.
	ErrNoMatch = errors.New("source has no matching record")
	// ErrNotCovered reports that the source cannot answer for this input, so a retry cannot help.
	ErrNotCovered = errors.New("source does not cover the input")
	// ErrNotConfigured reports that the server has no settings for the source.
	ErrNotConfigured = errors.New("source is not configured")
)

// FirmSource is a register of firms: the FCA register or Companies House.
// A timeout wraps context.DeadlineExceeded, here and in the other source interfaces.
type FirmSource interface { //nolint:revive // The name pairs with DomainSource.
	// Search returns the records whose names resemble name, in no particular order.
	// Only their Number, Name, Standing, Status and Location are set.
	Search(ctx context.Context, name string) (Page[Record], error)
	// Lookup returns the full record for number, or ErrNoMatch.
	Lookup(ctx context.Context, number string) (Record, error)
}

// DomainSource reads domain registries.
type DomainSource interface {
	// Lookup returns the registration of a lower-case ASCII registrable domain,
	// ErrNoMatch if it is unregistered, or ErrNotCovered if no date is published.
	Lookup(ctx context.Context, domain string) (Registration, error)
}

// WarningFeed lists the FCA's latest warnings. It has no history.
type WarningFeed interface {
	ListWarnings(ctx context.Context) ([]Warning, error)
}

// WarningArchive searches the titles of FCA warnings, including those that predate the stored feed.
type WarningArchive interface {
	SearchWarnings(ctx context.Context, query string) (Page[Warning], error)
}

// Page is the result of a search. Callers must not modify Items, which a source may cache.
type Page[Item any] struct {
	Items []Item
	// IsTruncated is true if the source has more matches than it returned.
	IsTruncated bool
	FetchedAt   time.Time
}

// Standing classifies a register's status text.
type Standing string

const (
	// StandingCurrent is an authorised firm or an active company.
	StandingCurrent Standing = "current"
	// StandingLimited is a firm that is only registered or a representative, or an insolvent company.
	StandingLimited Standing = "limited"
	// StandingEnded is an ended authorisation or a closed company.
	StandingEnded Standing = "ended"
	// StandingUnclear is any status that the provider does not recognise.
	StandingUnclear Standing = "unclear"
)

// Record is an entry of a FirmSource.
type Record struct {
	// Number is the firm reference number (FRN) or the company number.
	Number   string
	Name     string
	Standing Standing
	// Status is the register's own wording.
	Status    string
	Location  string
	FetchedAt time.Time

	// Set by the FCA register only. Websites and Phones are not normalised.
	CompanyNumber string
	TradingNames  []string
	Notices       []string
	Websites      []string
	Phones        []string

	// Set by Companies House only. IncorporatedOn is zero if unknown.
	IncorporatedOn      time.Time
	IsStrikeOffProposed bool
}

// Registration is a domain registry's record.
type Registration struct {
	RegisteredAt time.Time
	FetchedAt    time.Time
}
