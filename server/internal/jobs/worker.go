package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"hullkeep/server/internal/mail"
)

const (
	mailQueue        = "mail"
	maintenanceQueue = "maintenance"
)

// Each queue has its own workers, so a long blob deletion cannot delay a sign-in.
var workerCountByQueue = map[string]int{mailQueue: 10, maintenanceQueue: 1}

// Every instance schedules these tasks, so they must be idempotent.
var scheduleByTaskType = map[string]string{
	taskPruneExpiredRows: "@hourly",
	taskDeleteDueBlobs:   "@every 1m",
}

// Handlers holds the function that performs each task.
type Handlers struct {
	SendLoginCode    func(ctx context.Context, loginCodeID int64) error
	PruneExpiredRows func(ctx context.Context) error
	DeleteDueBlobs   func(ctx context.Context) error
}

// Run processes tasks and schedules the periodic ones until ctx is cancelled.
func (q *Queue) Run(ctx context.Context, handlers Handlers) error {
	for queueName, workerCount := range workerCountByQueue {
		server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
			Queues:                   map[string]int{queueName: 1},
			Concurrency:              workerCount,
			TaskCheckInterval:        100 * time.Millisecond,
			DelayedTaskCheckInterval: time.Second,
			RetryDelayFunc:           getRetryDelay,
			ErrorHandler:             asynq.ErrorHandlerFunc(logTaskError),
			Logger:                   slogAdapter{},
			LogLevel:                 asynq.WarnLevel,
		})
		if err := server.Start(handlers); err != nil {
			return fmt.Errorf("start workers of queue %q: %w", queueName, err)
		}
		defer server.Shutdown()
	}

	// The scheduler has its own client, because it logs an error when it shuts down on a shared one.
	scheduler := asynq.NewScheduler(buildConnOptions(q.redisClient.Options()), &asynq.SchedulerOpts{
		Logger:   slogAdapter{},
		LogLevel: asynq.WarnLevel,
	})
	for taskType, schedule := range scheduleByTaskType {
		if _, err := scheduler.Register(schedule, newPeriodicTask(taskType)); err != nil {
			return fmt.Errorf("schedule %s: %w", taskType, err)
		}
		// Resume work that a previous process left unfinished.
		q.enqueueEarlyRun(ctx, taskType)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	q.forwardTriggers(ctx)
	return nil
}

// ProcessTask implements asynq.Handler.
func (h Handlers) ProcessTask(ctx context.Context, task *asynq.Task) error {
	switch task.Type() {
	case taskSendLoginCode:
		return h.processLoginMail(ctx, task)
	case taskPruneExpiredRows:
		return h.PruneExpiredRows(ctx)
	case taskDeleteDueBlobs:
		return h.DeleteDueBlobs(ctx)
	default:
		return asynq.NotFound(ctx, task)
	}
}

func (h Handlers) processLoginMail(ctx context.Context, task *asynq.Task) error {
	loginCodeID, err := strconv.ParseInt(string(task.Payload()), 10, 64)
	if err != nil {
		return errors.Join(err, asynq.SkipRetry)
	}
	err = h.SendLoginCode(ctx, loginCodeID)
	if errors.Is(err, mail.ErrRejected) {
		return errors.Join(err, asynq.RevokeTask)
	}
	return err
}

func buildConnOptions(options *redis.Options) asynq.RedisClientOpt {
	return asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << retryCount
}

func logTaskError(ctx context.Context, task *asynq.Task, err error) {
	slog.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
}
