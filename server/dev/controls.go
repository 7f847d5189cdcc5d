package main

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/emailaddress"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/subscription"
	"hearthwatch/server/internal/watch"
	"hearthwatch/server/test/fixture"
)

// addServerControls runs after every domain has added its providers.
func (c *console) addServerControls() {
	c.addProvider("mail", func(isTimingOut bool) { c.fakes.Mailbox.SetFailure(getTimeoutError(isTimingOut)) })
	c.addProvider("push", func(isTimingOut bool) { c.fakes.Pushes.SetFailure(getTimeoutError(isTimingOut)) })
	var jobNames []string
	for _, job := range c.app.Scheduler.GetJobs() {
		jobNames = append(jobNames, job.Name)
	}

	c.addControl(control{
		Title:  "Run a job and its deliveries",
		Path:   "/jobs",
		Fields: []field{{Name: "name", Default: watch.DailyJob, Options: jobNames}},
		Run:    c.runJob,
	})
	c.addControl(control{
		Title:  "Advance the clock",
		Path:   "/clock",
		Fields: []field{{Name: "days", Default: "0"}, {Name: "minutes", Default: "0"}},
		Run:    c.advanceClock,
	})
	c.addControl(control{
		Title: "Make a provider time out",
		Path:  "/timeouts",
		Fields: []field{
			{Name: "provider", Options: slices.Sorted(maps.Keys(c.providers))},
			{Name: "enabled", Default: "true", Options: []string{"true", "false"}},
		},
		Run: func(_ context.Context, values input) (any, error) {
			c.providers[values["provider"]](values["enabled"] == "true")
			return nil, nil
		},
	})
	c.addControl(control{Title: "Sign in without a code", Path: "/sessions", Fields: []field{{Name: "email"}}, Run: c.startSession})
	c.addControl(control{Title: "Reset the rate limits", Path: "/rate-limit-reset", Run: c.resetRateLimits})
}

// getTimeoutError returns the failure of a provider that is timing out, or nil.
func getTimeoutError(isTimingOut bool) error {
	if isTimingOut {
		return context.DeadlineExceeded
	}
	return nil
}

// findUser returns the account that has signed in with email.
func (c *console) findUser(ctx context.Context, email string) (model.User, error) {
	var user model.User
	address, err := emailaddress.Normalise(email)
	if err == nil {
		err = c.app.DB.WithContext(ctx).Take(&user, "email = ?", address).Error
	}
	if err != nil {
		return user, fmt.Errorf("find the account of %q, which must have signed in: %w", email, err)
	}
	return user, nil
}

func (c *console) runJob(ctx context.Context, values input) (any, error) {
	if err := c.app.Scheduler.RunJob(ctx, values["name"]); err != nil {
		return nil, err
	}
	return nil, fixture.WaitForQueue(ctx, c.app)
}

func (c *console) advanceClock(ctx context.Context, values input) (any, error) {
	var total time.Duration
	for name, unit := range map[string]time.Duration{"days": clock.Day, "minutes": time.Minute} {
		count, err := strconv.ParseUint(values[name], 10, 16)
		if err != nil {
			return nil, fmt.Errorf("%s must be a whole number: %w", name, err)
		}
		total += time.Duration(count) * unit
	}
	c.fakes.Clock.Advance(total)
	// Plans would have renewed during the skipped time.
	if err := c.app.Scheduler.RunJob(ctx, subscription.RefreshJob); err != nil {
		c.app.Logger.WarnContext(ctx, "purchases were not refreshed", "error", err)
	}
	return gin.H{"now": c.fakes.Clock.Now()}, nil
}

func (c *console) startSession(ctx context.Context, values input) (any, error) {
	address, err := emailaddress.Normalise(values["email"])
	if err != nil {
		return nil, err
	}
	return c.app.Auth.StartSession(c.app.DB.WithContext(ctx), address)
}

func (c *console) resetRateLimits(ctx context.Context, _ input) (any, error) {
	return nil, c.app.DB.WithContext(ctx).Exec("DELETE FROM rate_limits").Error
}
