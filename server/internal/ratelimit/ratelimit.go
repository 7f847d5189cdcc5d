// Package ratelimit counts requests in fixed windows, in PostgreSQL so that replicas agree.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/secret"
)

// Rule allows Limit requests for each subject in a Window that starts at the first one.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules. It stores only an HMAC of each subject.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
	key   secret.Key
}

// New returns a Limiter.
func New(db *gorm.DB, clock clock.Clock, key secret.Key) *Limiter {
	return &Limiter{db: db, clock: clock, key: key.Derive("rate limit")}
}

// Consume counts one request by subject, and returns problem.ErrRateLimited if it exceeds rule.
// It takes a connection of its own, so do not call it inside a transaction.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	var window model.RateLimit
	// GORM would expand the bytes of @key into a list if it came straight after a parenthesis.
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (request_count, key_hmac, resets_at) VALUES (1, @key, @resetsAt)
		ON CONFLICT (key_hmac) DO UPDATE SET
			request_count = CASE WHEN stored.resets_at <= @now THEN 1 ELSE stored.request_count + 1 END,
			resets_at = CASE WHEN stored.resets_at <= @now THEN excluded.resets_at ELSE stored.resets_at END
		RETURNING request_count, resets_at`,
		map[string]any{"key": l.key.ComputeHMAC(rule.Name, subject), "now": now, "resetsAt": now.Add(rule.Window)},
	).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count request for rate limit %q: %w", rule.Name, err)
	}
	if window.RequestCount > rule.Limit {
		return problem.ErrRateLimited.WithRetryAfter(window.ResetsAt.Sub(now))
	}
	return nil
}

// Refund undoes one successful Consume, for a request that turned out not to count. It ignores ctx's cancellation.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	err := l.db.WithContext(context.WithoutCancel(ctx)).Model(&model.RateLimit{}).
		Where("key_hmac = ? AND request_count > 0", l.key.ComputeHMAC(rule.Name, subject)).
		Update("request_count", gorm.Expr("request_count - 1")).Error
	if err != nil {
		return fmt.Errorf("refund request for rate limit %q: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired deletes the windows that have ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Delete(&model.RateLimit{}, "resets_at <= ?", l.clock.Now()).Error
}

type clientIPKey struct{}

// WithClientIP returns a context that carries the client's IP address.
func WithClientIP(ctx context.Context, ip string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, ip)
}

// GetClientNetwork returns the subject for a per-client rule: the request's IPv4 address,
// or its IPv6 /64, since one subscriber holds every address in that.
func GetClientNetwork(ctx context.Context) string {
	ip, _ := ctx.Value(clientIPKey{}).(string)
	address, err := netip.ParseAddr(ip)
	if err != nil || address.Unmap().Is4() {
		return ip
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
