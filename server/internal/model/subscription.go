package model

import (
	"time"

	"github.com/google/uuid"

	"hearthwatch/server/internal/api"
)

// StorePurchase is a store's subscription as last verified. UserID is nil once its account is deleted.
type StorePurchase struct {
	ID     uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID *uuid.UUID
	Store  api.Store
	// ExternalID is Apple's originalTransactionId or Google's purchase token.
	// It is empty once the purchase has moved to another account's row.
	ExternalID           string
	IsSandbox            bool
	Tier                 api.SubscriptionTier
	Period               api.SubscriptionPeriod
	Status               string
	PeriodEnd            time.Time
	IsAutoRenewing       bool
	RenewalTier          *api.SubscriptionTier
	RenewalPeriod        *api.SubscriptionPeriod
	HasPaymentProblem    bool
	IsReplaced           bool
	NeedsAcknowledgement bool
	VerifiedAt           time.Time
	CreatedAt            time.Time
}

// Subscription is an organiser's plan. The row lasts across upgrades, lapses and stores.
type Subscription struct {
	ID              uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganiserUserID uuid.UUID
	StorePurchaseID uuid.UUID
	SeatCount       int
	// AccessEndsAt includes any grace period and hold. The plan is active until then.
	AccessEndsAt time.Time
	CreatedAt    time.Time
}

// Membership is a seat: a user's own if ProfileID is nil, otherwise that of a profile that UserID manages.
type Membership struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	SubscriptionID uuid.UUID
	UserID         uuid.UUID
	ProfileID      *uuid.UUID
	Role           api.SeatRole
	JoinedAt       time.Time
}
