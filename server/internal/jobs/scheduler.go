package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/metrics"
	"hearthwatch/server/internal/model"
)

// ScheduledJob runs on every replica, so Run must be idempotent. See database.WithAdvisoryLock.
type ScheduledJob struct {
	Name string
	// Cron is a five-field cron expression in UTC.
	Cron       string
	RunAtStart bool
	Run        func(ctx context.Context) error
}

// Scheduler runs periodic jobs and records each success.
type Scheduler struct {
	db     *gorm.DB
	clock  clock.Clock
	logger *slog.Logger
	jobs   []ScheduledJob
}

// NewScheduler returns a scheduler without jobs, and registers their ages with registry.
func NewScheduler(db *gorm.DB, clock clock.Clock, logger *slog.Logger, registry *metrics.Metrics) *Scheduler {
	scheduler := &Scheduler{db: db, clock: clock, logger: logger}
	registry.AddGauge(metrics.Gauge{
		Name:   "hearthwatch_job_age_seconds",
		Help:   "Time since a scheduled job last succeeded on any replica.",
		Labels: []string{"name"},
		Read:   scheduler.readJobAges,
	})
	return scheduler
}

// Add registers job. Call it before Serve.
func (s *Scheduler) Add(job ScheduledJob) {
	s.jobs = append(s.jobs, job)
}

// GetJobs returns the registered jobs.
func (s *Scheduler) GetJobs() []ScheduledJob {
	return slices.Clone(s.jobs)
}

// RunJob runs the job called name now, and waits for it.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	index := slices.IndexFunc(s.jobs, func(job ScheduledJob) bool { return job.Name == name })
	if index < 0 {
		return fmt.Errorf("no scheduled job is called %q", name)
	}
	if err := s.jobs[index].Run(ctx); err != nil {
		return fmt.Errorf("run job %s: %w", name, err)
	}
	run := model.JobRun{Name: name, SucceededAt: s.clock.Now()}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&run).Error; err != nil {
		return fmt.Errorf("record run of job %s: %w", name, err)
	}
	return nil
}

// Serve runs each job on its schedule until ctx is done, and then waits for the cancelled runs to return.
// A job that is still running misses its next turn.
func (s *Scheduler) Serve(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	chain := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	runner := cron.New(cron.WithLocation(time.UTC))
	var startupRuns sync.WaitGroup
	defer startupRuns.Wait()

	for _, job := range s.jobs {
		entry := chain.Then(cron.FuncJob(func() {
			if err := s.RunJob(ctx, job.Name); err != nil && !errors.Is(err, context.Canceled) {
				s.logger.ErrorContext(ctx, "scheduled job failed", "job", job.Name, "error", err)
			}
		}))
		if _, err := runner.AddJob(job.Cron, entry); err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Cron, err)
		}
		if job.RunAtStart {
			startupRuns.Go(entry.Run)
		}
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

func (s *Scheduler) readJobAges(ctx context.Context) ([]metrics.Sample, error) {
	var runs []model.JobRun
	if err := s.db.WithContext(ctx).Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("read job runs: %w", err)
	}
	samples := make([]metrics.Sample, len(runs))
	for index, run := range runs {
		samples[index] = metrics.Sample{Labels: []string{run.Name}, Value: s.clock.Now().Sub(run.SucceededAt).Seconds()}
	}
	return samples, nil
}
