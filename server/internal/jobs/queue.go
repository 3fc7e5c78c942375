// Package jobs queues and runs background tasks with asynq.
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
)

const (
	taskSendLoginCode    = "auth:send_login_code"
	taskPruneExpiredRows = "auth:prune_expired_rows"
	taskDeleteDueBlobs   = "files:delete_due_blobs"

	enqueueTimeout = 3 * time.Second
	// With delays that double from 1 s, the last retry starts within a code's 10 minutes.
	maxMailRetryCount = 9
)

// ErrUnavailable means that Redis did not accept a task.
var ErrUnavailable = errors.New("the task queue is unavailable")

// Queue adds tasks to Redis.
type Queue struct {
	redisClient          *redis.Client
	client               *asynq.Client
	blobDeletionTriggers chan struct{}
}

// NewQueue returns a Queue on redisClient, which the caller closes.
func NewQueue(redisClient *redis.Client) *Queue {
	return &Queue{
		redisClient:          redisClient,
		client:               asynq.NewClientFromRedisClient(redisClient),
		blobDeletionTriggers: make(chan struct{}, 1),
	}
}

// EnqueueLoginMail queues the message for a row of login_codes.
func (q *Queue) EnqueueLoginMail(ctx context.Context, loginCodeID int64) error {
	payload := strconv.AppendInt(nil, loginCodeID, 10)
	return q.enqueueTask(ctx, asynq.NewTask(taskSendLoginCode, payload,
		asynq.Queue(mailQueue), asynq.MaxRetry(maxMailRetryCount), asynq.Timeout(time.Minute)))
}

// TriggerBlobDeletion runs the periodic blob deletion task early, without waiting for Redis.
func (q *Queue) TriggerBlobDeletion() {
	select {
	case q.blobDeletionTriggers <- struct{}{}:
	default:
	}
}

func (q *Queue) forwardTriggers(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-q.blobDeletionTriggers:
			q.enqueueEarlyRun(ctx, taskDeleteDueBlobs)
		}
	}
}

func (q *Queue) enqueueEarlyRun(ctx context.Context, taskType string) {
	if err := q.enqueueTask(ctx, newPeriodicTask(taskType)); err != nil && ctx.Err() == nil {
		slog.Warn("task is deferred to its periodic run", "error", err)
	}
}

func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", ErrUnavailable, task.Type(), err)
	}
	return nil
}

// newPeriodicTask returns a task without retries, because its next run repeats the work.
func newPeriodicTask(taskType string) *asynq.Task {
	return asynq.NewTask(taskType, nil, asynq.MaxRetry(0), asynq.Queue(maintenanceQueue))
}
