package model

import (
	"time"

	"github.com/google/uuid"

	"hearthwatch/server/internal/api"
)

// Breach is an entry in the provider's catalogue.
type Breach struct {
	Name         string `gorm:"primaryKey"`
	Title        string
	Domain       *string
	BreachDate   time.Time
	AddedDate    time.Time
	ModifiedDate time.Time
	AccountCount int64
	Description  string
	Attribution  *string
	DataClasses  []string `gorm:"serializer:json"`
	IsVerified   bool
	IsFabricated bool
	IsSpamList   bool
	IsMalware    bool
	IsStealerLog bool
	// IsSearchable is false for a breach that no lookup ever returns.
	IsSearchable bool
	// ChangeSeenAt is when this server first saw the current ModifiedDate.
	ChangeSeenAt time.Time
}

// Alert says that an email is in a breach. A deleted alert keeps its row, so that it never returns.
type Alert struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	EmailID    uuid.UUID
	BreachName string
	State      api.AlertState
	CreatedAt  time.Time
	DeletedAt  *time.Time
}

// FreeCheck records that a user consumed an address's free check. It outlives the WatchedEmail.
type FreeCheck struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	AddressHMAC []byte    `gorm:"primaryKey"`
	CreatedAt   time.Time
}

// NotificationKind says why a user is notified.
type NotificationKind string

// The kinds of Notification.
const (
	NotificationAlert      NotificationKind = "alert"
	NotificationInactivity NotificationKind = "inactivity"
	NotificationWatchLoss  NotificationKind = "watchLoss"
)

// Notification is what a delivery job refers to. A sweep creates at most one of each kind for a user.
type Notification struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	Kind      NotificationKind
	SweepID   uuid.UUID
	CreatedAt time.Time
}
