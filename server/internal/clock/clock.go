// Package clock is the server's source of time.
package clock

import (
	"context"
	"time"
)

// Day is exactly 24 hours, whatever the time zone does.
const Day = 24 * time.Hour

// Clock tells the time and waits.
type Clock interface {
	// Now returns the time in UTC, at PostgreSQL's precision of one microsecond.
	Now() time.Time
	// Sleep waits for duration, or returns ctx's error as soon as ctx is done.
	Sleep(ctx context.Context, duration time.Duration) error
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// Sleep implements Clock.
func (System) Sleep(ctx context.Context, duration time.Duration) error {
	if duration <= 0 {
		return ctx.Err()
	}
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
