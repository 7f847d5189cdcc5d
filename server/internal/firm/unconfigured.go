package firm

import "context"

// UnconfiguredRegister replaces a register whose credentials are not set.
// Every method returns ErrNotConfigured.
type UnconfiguredRegister struct{}

// Search implements FirmSource.
func (UnconfiguredRegister) Search(context.Context, string) (Page[Record], error) {
	return Page[Record]{}, ErrNotConfigured
}

// Lookup implements FirmSource.
func (UnconfiguredRegister) Lookup(context.Context, string) (Record, error) {
	return Record{}, ErrNotConfigured
}

// SearchWarnings implements WarningArchive.
func (UnconfiguredRegister) SearchWarnings(context.Context, string) (Page[Warning], error) {
	return Page[Warning]{}, ErrNotConfigured
}

// UnconfiguredFeed replaces a warning feed whose URL is not set. It is never polled.
type UnconfiguredFeed struct{}

// ListWarnings implements WarningFeed.
func (UnconfiguredFeed) ListWarnings(context.Context) ([]Warning, error) {
	return nil, ErrNotConfigured
}

// UnconfiguredDomainSource replaces a domain source whose URL is not set.
type UnconfiguredDomainSource struct{}

// Lookup implements DomainSource.
func (UnconfiguredDomainSource) Lookup(context.Context, string) (Registration, error) {
	return Registration{}, ErrNotConfigured
}
