// Package jobs runs background work: Queue for deliveries with retries, and Scheduler for periodic jobs.
package jobs

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivertype"
	"gorm.io/gorm"

	"hearthwatch/server/internal/metrics"
)

const (
	workerCount = 20
	jobTimeout  = 30 * time.Second
	stopTimeout = 10 * time.Second
	// rescueDelay is how long a job can seem to be running before its process is presumed dead.
	rescueDelay = time.Minute
	// maxAttempts spreads the retries over about three days.
	maxAttempts = 17
)

var unfinishedStates = []rivertype.JobState{
	rivertype.JobStateAvailable, rivertype.JobStateRunning, rivertype.JobStateRetryable, rivertype.JobStateScheduled,
}

// Queue is a River queue on the server's database. A job runs at least once, and its arguments hold row ids only.
type Queue struct {
	db      *gorm.DB
	client  *river.Client[*sql.Tx]
	workers *river.Workers
	logger  *slog.Logger
}

// NewQueue returns a queue without workers, and registers its depth with registry.
func NewQueue(db *gorm.DB, logger *slog.Logger, registry *metrics.Metrics) (*Queue, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	workers := river.NewWorkers()
	client, err := river.NewClient(riverdatabasesql.New(pool), &river.Config{
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		Workers:              workers,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      stopTimeout,
		MaxAttempts:          maxAttempts,
		PollOnly:             true,
		Logger:               logger,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	queue := &Queue{db: db, client: client, workers: workers, logger: logger}
	registry.AddGauge(metrics.Gauge{
		Name: "hearthwatch_queue_depth",
		Help: "Queued jobs that have not finished, including those that await a retry.",
		Read: func(ctx context.Context) ([]metrics.Sample, error) {
			depth, err := queue.CountJobs(ctx, unfinishedStates...)
			return []metrics.Sample{{Value: float64(depth)}}, err
		},
	})
	return queue, nil
}

// AddWorker makes work handle the jobs whose arguments have type Args. An error from work causes a retry.
func AddWorker[Args river.JobArgs](queue *Queue, work func(ctx context.Context, args Args) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		err := work(ctx, job.Args)
		if err != nil {
			queue.logger.WarnContext(ctx, "queued job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
		}
		return err
	}))
}

// Enqueue inserts a job that commits or rolls back with the transaction tx.
func (q *Queue) Enqueue(tx *gorm.DB, args river.JobArgs) error {
	sqlTx, ok := tx.Statement.ConnPool.(*sql.Tx)
	if !ok {
		return errors.New("enqueue job: tx is not a transaction")
	}
	if _, err := q.client.InsertTx(tx.Statement.Context, sqlTx, args, nil); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// CountJobs returns the number of jobs in any of states.
func (q *Queue) CountJobs(ctx context.Context, states ...rivertype.JobState) (int64, error) {
	var count int64
	err := q.db.WithContext(ctx).Table("river_job").Where("state IN ?", states).Count(&count).Error
	return count, err
}

// Serve works jobs until ctx is done, and then gives the running ones stopTimeout to finish.
func (q *Queue) Serve(ctx context.Context) error {
	if err := q.client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start queue: %w", err)
	}
	<-ctx.Done()
	return q.client.Stop(context.WithoutCancel(ctx))
}
