package model

import (
	"time"

	"github.com/google/uuid"

	"hearthwatch/server/internal/api"
)

// HouseholdKey tracks the version of a key that only the members' phones hold.
type HouseholdKey struct {
	SubscriptionID uuid.UUID `gorm:"primaryKey"`
	KeyVersion     int
	KeyCheck       []byte
	IsRotationDue  bool
}

// Invite offers a seat, or reconnects a member's new phone. SealedKey is erased when it closes.
type Invite struct {
	ID                    uuid.UUID `gorm:"default:gen_random_uuid()"`
	SubscriptionID        uuid.UUID
	ReconnectMembershipID *uuid.UUID
	LookupCode            string
	SealedKey             []byte
	KeyVersion            int
	State                 api.InviteState
	ExpiresAt             time.Time
	CreatedAt             time.Time
}

// MemberDevice holds a member's sealed public key, and the household key encrypted for it.
type MemberDevice struct {
	MembershipID    uuid.UUID `gorm:"primaryKey"`
	LookupCode      string
	SealedPublicKey []byte
	KeyEnvelope     []byte
}

// SharedScore is a member's overall score, encrypted under the household key.
type SharedScore struct {
	MembershipID uuid.UUID `gorm:"primaryKey"`
	Ciphertext   []byte
	KeyVersion   int
	UpdatedAt    time.Time
}
