package watch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

// SourceShare is Watch's part of the breach source's rate limit. The rest is left for users' own checks.
const SourceShare = 0.8

// SweepInterval is how often the catalogue is read.
const SweepInterval = 15 * time.Minute

const (
	// dailyJobHour is in UTC.
	dailyJobHour      = 8
	sweepLockName     = "watch sweep"
	lookupConcurrency = 32
	// maxConsecutiveFailures ends a sweep during an outage. The next sweep finds the same addresses due.
	maxConsecutiveFailures = 50
	maxRateLimitRetries    = 3
)

// newLookupLimiter allows bursts of a tenth of a second's lookups, so that a late timer does not cost throughput.
func newLookupLimiter(sourceRequestsPerMinute int) *rate.Limiter {
	lookupsPerSecond := float64(sourceRequestsPerMinute) * SourceShare / 60
	return rate.NewLimiter(rate.Limit(lookupsPerSecond), int(math.Ceil(lookupsPerSecond/10)))
}

// runDailyJob looks up every watched address. Every replica starts it, but the time is read
// before the lock is taken, so those that had to wait find nothing due.
func (s *Service) runDailyJob(ctx context.Context) error {
	return s.runSweep(ctx, s.core.Clock.Now())
}

// runSweepJob looks up what a catalogue change has made due, and whatever the last daily job left undone.
func (s *Service) runSweepJob(ctx context.Context) error {
	return s.runSweep(ctx, GetLatestDailyJobTime(s.core.Clock.Now()))
}

// GetLatestDailyJobTime returns the last time, up to now, for which the daily job was scheduled.
func GetLatestDailyJobTime(now time.Time) time.Time {
	const offset = dailyJobHour * time.Hour
	return now.Add(-offset).Truncate(clock.Day).Add(offset)
}

// runSweep looks up each watched address that has not been checked since dueBefore, or since the catalogue
// last changed. Its steps are independent, so a provider outage does not hold back reminders.
func (s *Service) runSweep(ctx context.Context, dueBefore time.Time) error {
	return database.WithAdvisoryLock(ctx, s.core.DB, sweepLockName, func() error {
		run := &sweep{Service: s, id: uuid.New(), dueBefore: dueBefore}
		return errors.Join(
			s.queueNotices(ctx, run.id),
			s.breaches.RefreshCatalogue(ctx),
			run.checkDueAddresses(ctx),
		)
	})
}

// sweep is the state of one run.
type sweep struct {
	*Service
	id                  uuid.UUID
	dueBefore           time.Time
	checkedCount        atomic.Int64
	failedCount         atomic.Int64
	consecutiveFailures atomic.Int64
	// resumeAt is the time, in Unix nanoseconds, until which the source has asked for no requests.
	resumeAt atomic.Int64
}

func (s *sweep) checkDueAddresses(ctx context.Context) error {
	latestChange, err := breach.GetLatestChange(s.core.DB.WithContext(ctx))
	if err != nil {
		return err
	}
	if latestChange.After(s.dueBefore) {
		s.dueBefore = latestChange
	}

	lookups, lookupCtx := errgroup.WithContext(ctx)
	lookups.SetLimit(lookupConcurrency)
	dispatchErr := s.dispatchLookups(lookupCtx, lookups)
	// An error of a lookup comes first, because it also cancels the dispatch.
	err = cmp.Or(lookups.Wait(), dispatchErr)

	checkedCount, failedCount := s.checkedCount.Load(), s.failedCount.Load()
	if checkedCount+failedCount > 0 {
		s.core.Logger.InfoContext(ctx, "sweep ended", "checked", checkedCount, "failed", failedCount)
	}
	if err == nil && failedCount > 0 && checkedCount == 0 {
		return fmt.Errorf("all %d lookups failed", failedCount)
	}
	return err
}

// dispatchLookups starts one lookup for each distinct due address, at the allowed rate. The address whose
// last attempt is oldest goes first, so sweeps that are cut short still reach every address in turn,
// even if the source always refuses some.
func (s *sweep) dispatchLookups(ctx context.Context, lookups *errgroup.Group) error {
	var addresses []string
	err := s.selectDueEmails(ctx).Group("emails.address").
		Order("min(GREATEST(emails.last_checked_at, emails.lookup_failed_at)) NULLS FIRST").
		Pluck("emails.address", &addresses).Error
	if err != nil {
		return fmt.Errorf("list due addresses: %w", err)
	}
	for _, address := range addresses {
		if s.consecutiveFailures.Load() >= maxConsecutiveFailures {
			return fmt.Errorf("%d consecutive lookups failed", maxConsecutiveFailures)
		}
		if err := s.waitForLookupSlot(ctx); err != nil {
			return err
		}
		lookups.Go(func() error { return s.checkAddress(ctx, address) })
	}
	return nil
}

func (s *sweep) selectDueEmails(ctx context.Context) *gorm.DB {
	return selectWatchedEmails(s.core.DB.WithContext(ctx), s.core.Clock.Now()).
		Where("emails.last_checked_at IS NULL OR emails.last_checked_at < ?", s.dueBefore)
}

func (s *sweep) waitForLookupSlot(ctx context.Context) error {
	if err := s.core.Clock.Sleep(ctx, time.Unix(0, s.resumeAt.Load()).Sub(s.core.Clock.Now())); err != nil {
		return err
	}
	now := s.core.Clock.Now()
	return s.core.Clock.Sleep(ctx, s.lookupRate.ReserveN(now, 1).DelayFrom(now))
}

// checkAddress returns an error only to end the sweep. A failed lookup leaves the address due.
func (s *sweep) checkAddress(ctx context.Context, address string) error {
	// A sweep can take hours, and an address whose consent has gone since it began must not reach the source.
	var dueCount int64
	if err := s.selectDueEmails(ctx).Where("emails.address = ?", address).Count(&dueCount).Error; err != nil || dueCount == 0 {
		return err
	}
	result, err := s.lookUpWithRetries(ctx, address)
	if errors.Is(err, problem.ErrProviderUnavailable) && ctx.Err() == nil {
		return s.recordFailure(ctx, address, err)
	}
	if err != nil {
		return err
	}
	s.consecutiveFailures.Store(0)
	if err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.storeResult(tx, address, result) }); err != nil {
		return fmt.Errorf("store lookup result: %w", err)
	}
	s.checkedCount.Add(1)
	return nil
}

// recordFailure counts a failed lookup, and moves address to the end of the next sweep.
func (s *sweep) recordFailure(ctx context.Context, address string, lookupErr error) error {
	s.failedCount.Add(1)
	s.consecutiveFailures.Add(1)
	s.core.Logger.WarnContext(ctx, "lookup failed", "error", lookupErr)
	err := s.core.DB.WithContext(ctx).Model(&model.WatchedEmail{}).Where("address = ?", address).
		Update("lookup_failed_at", s.core.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("record failed lookup: %w", err)
	}
	return nil
}

// lookUpWithRetries pauses the whole sweep for as long as a rate-limited lookup is told to wait.
func (s *sweep) lookUpWithRetries(ctx context.Context, address string) (breach.Result, error) {
	for retryCount := 0; ; retryCount++ {
		result, err := s.breaches.LookUp(ctx, address)
		rateLimit, isRateLimited := errors.AsType[*breach.RateLimitError](err)
		if !isRateLimited || retryCount == maxRateLimitRetries {
			return result, err
		}
		s.resumeAt.Store(s.core.Clock.Now().Add(rateLimit.RetryAfter).UnixNano())
		if err := s.waitForLookupSlot(ctx); err != nil {
			return result, err
		}
	}
}

// storeResult stores result for everyone who still watches address. The row locks make a withdrawal of consent
// or a deletion either commit first, and stop the alert, or wait until the alert has committed.
func (s *sweep) storeResult(tx *gorm.DB, address string, result breach.Result) error {
	var emails []model.WatchedEmail
	err := selectWatchedEmails(tx, s.core.Clock.Now()).
		Select("emails.id, emails.user_id").Where("emails.address = ?", address).Order("emails.user_id").
		Clauses(clause.Locking{Strength: "KEY SHARE OF users FOR SHARE OF profiles FOR NO KEY UPDATE OF emails"}).
		Scan(&emails).Error
	if err != nil {
		return err
	}
	for _, email := range emails {
		newAlertCount, err := breach.StoreResult(tx, email.ID, result)
		if err != nil {
			return err
		}
		if newAlertCount > 0 {
			if err := s.queueNotification(tx, email.UserID, model.NotificationAlert, s.id); err != nil {
				return err
			}
		}
	}
	return nil
}
