package model

import "time"

// FirmWarning is a stored item of the FCA's warning feed. Its ID is the item's guid.
type FirmWarning struct {
	ID                      string
	Title                   string
	IsClone                 bool
	URL                     string
	Contacts                []string `gorm:"serializer:json"`
	GenuineReferenceNumbers []string `gorm:"serializer:json"`
	GenuineWebsites         []string `gorm:"serializer:json"`
	// MatchKeys and SearchText are derived from the fields above, for checks and for searches.
	MatchKeys   []string `gorm:"serializer:json"`
	SearchText  string
	PublishedAt *time.Time
	CreatedAt   time.Time
}
