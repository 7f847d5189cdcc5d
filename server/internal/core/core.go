// Package core holds the infrastructure that every domain shares.
package core

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/jobs"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/metrics"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/ratelimit"
	"hearthwatch/server/internal/secret"
)

// Core is passed to each domain's constructor, which also registers the domain's jobs with Scheduler and Queue.
type Core struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Secret    secret.Key
	Mail      mail.Sender
	Limiter   *ratelimit.Limiter
	Metrics   *metrics.Metrics
	Queue     *jobs.Queue
	Scheduler *jobs.Scheduler
}

// SendMail sends message now. A failure is counted, and returned as problem.ErrMailUnavailable.
func (c *Core) SendMail(ctx context.Context, message mail.Message) error {
	if err := c.Mail.Send(ctx, message); err != nil {
		c.Metrics.CountProviderError("smtp")
		return fmt.Errorf("%w: %w", problem.ErrMailUnavailable, err)
	}
	return nil
}

// SendLimitedMail calls prepare and sends its message, unless recipient has reached rule's limit.
// A mail that fails does not count towards the limit.
func (c *Core) SendLimitedMail(ctx context.Context, rule ratelimit.Rule, recipient string, prepare func() (mail.Message, error)) error {
	if err := c.Limiter.Consume(ctx, rule, recipient); err != nil {
		return err
	}
	message, err := prepare()
	if err == nil {
		err = c.SendMail(ctx, message)
	}
	if err != nil {
		return errors.Join(err, c.Limiter.Refund(ctx, rule, recipient))
	}
	return nil
}
