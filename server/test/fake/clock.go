package fake

import (
	"sync/atomic"
	"time"

	"hearthwatch/server/internal/clock"
)

// Clock runs with the system's clock, ahead of it by the total of every Advance.
type Clock struct {
	clock.System
	offset atomic.Int64
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.System.Now().Add(time.Duration(c.offset.Load())).Truncate(time.Microsecond)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
