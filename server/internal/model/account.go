// Package model holds the GORM model of each table. The migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"

	"hearthwatch/server/internal/api"
)

// User is an account holder. Deleting the row deletes everything that the user owns.
type User struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	Email        string
	Region       *api.Region
	LastOpenedAt time.Time
	// InactivityReminderDay is the day of the latest reminder sent since LastOpenedAt, or 0.
	InactivityReminderDay int
	CreatedAt             time.Time
}

// Session is one signed-in phone. Deleting the row revokes its tokens.
type Session struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID       uuid.UUID
	PushPlatform *api.PushPlatform
	PushToken    *string
	ExpiresAt    time.Time
	CreatedAt    time.Time
}

// OneTimeCode is the latest code mailed for one purpose and address, which SubjectHMAC identifies.
type OneTimeCode struct {
	SubjectHMAC  []byte `gorm:"primaryKey"`
	CodeHMAC     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RateLimit counts the requests of one key in its current window.
type RateLimit struct {
	KeyHMAC      []byte `gorm:"primaryKey"`
	RequestCount int
	ResetsAt     time.Time
}

// JobRun records when a scheduled job last succeeded on any replica.
type JobRun struct {
	Name        string `gorm:"primaryKey"`
	SucceededAt time.Time
}
