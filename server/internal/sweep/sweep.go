// Package sweep runs periodic clean-up through asynq. No request depends on it, so while Redis is
// down the sweeps only wait.
package sweep

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	concurrency = 2
	timeout     = 30 * time.Minute
)

// Sweep is an idempotent job with a cron schedule.
type Sweep struct {
	Name     string
	Schedule string
	Run      func(context.Context) error
}

// Runner schedules and executes sweeps. Every instance has one, and they share one queue.
type Runner struct {
	scheduler *asynq.Scheduler
	worker    *asynq.Server
	handlers  *asynq.ServeMux
}

// NewRunner does not connect to Redis. Deployments that share a Redis must use different queues.
func NewRunner(redisURL, queue string, sweeps []Sweep, logger *slog.Logger) (*Runner, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parse error is omitted because it can repeat the URL's password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	libraryLogger := asynqLogger{logger}
	runner := &Runner{
		scheduler: asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: libraryLogger, LogLevel: asynq.WarnLevel}),
		worker: asynq.NewServer(connection, asynq.Config{
			Concurrency: concurrency, Queues: map[string]int{queue: 1}, Logger: libraryLogger, LogLevel: asynq.WarnLevel,
		}),
		handlers: asynq.NewServeMux(),
	}
	for _, sweep := range sweeps {
		// Unique drops the copies that other instances enqueue while this one is pending or running.
		task := asynq.NewTask(sweep.Name, nil, asynq.Queue(queue), asynq.Unique(timeout), asynq.Timeout(timeout), asynq.MaxRetry(0))
		if _, err := runner.scheduler.Register(sweep.Schedule, task); err != nil {
			return nil, fmt.Errorf("schedule sweep %s: %w", sweep.Name, err)
		}
		runner.handlers.HandleFunc(sweep.Name, func(ctx context.Context, _ *asynq.Task) error {
			// The next scheduled run is the retry.
			if err := sweep.Run(ctx); err != nil {
				logger.Error("sweep failed", "sweep", sweep.Name, "error", err)
			}
			return nil
		})
	}
	return runner, nil
}

// Run executes the sweeps on schedule until ctx ends.
func (r *Runner) Run(ctx context.Context) error {
	if err := r.worker.Start(r.handlers); err != nil {
		return fmt.Errorf("start sweep worker: %w", err)
	}
	defer r.worker.Shutdown()
	if err := r.scheduler.Start(); err != nil {
		return fmt.Errorf("start sweep scheduler: %w", err)
	}
	defer r.scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { l.Error(values...) }
