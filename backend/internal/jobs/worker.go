package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

const (
	workerConcurrency = 4
	taskCheckInterval = 250 * time.Millisecond

	// MaxRetryCount is the number of retries of a task that Handle registers. They span about 11 hours.
	MaxRetryCount = 12
	// maxRetryDelay bounds the time from the end of an outage to the retry of a task that is never dropped.
	maxRetryDelay = 10 * time.Minute
)

// Handler runs one task. Delivery is at least once, so it must be idempotent. An error schedules a retry.
type Handler func(ctx context.Context, argument string) error

type registration struct {
	handler             Handler
	retriesUntilSuccess bool
}

// droppableError is the failure of a task that is dropped after MaxRetryCount retries.
type droppableError struct{ error }

// Worker relays the outbox, starts periodic tasks and runs the handlers. Every server instance runs one.
type Worker struct {
	db            *gorm.DB
	redis         *redis.Client
	client        *asynq.Client
	queue         string
	registrations map[string]registration
	schedules     []*schedule
	logger        *slog.Logger
	now           func() time.Time
}

// NewWorker returns a worker on the queue of namespace, which separates deployments that share a Redis server.
func NewWorker(db *gorm.DB, redisClient *redis.Client, namespace string, logger *slog.Logger, now func() time.Time) *Worker {
	return &Worker{
		db:            db,
		redis:         redisClient,
		client:        asynq.NewClientFromRedisClient(redisClient),
		queue:         namespace,
		registrations: map[string]registration{},
		logger:        logger,
		now:           now,
	}
}

// Handle registers the handler of taskType, whose tasks are dropped after MaxRetryCount retries. Call it before Run.
func (w *Worker) Handle(taskType string, handler Handler) {
	w.registrations[taskType] = registration{handler: handler}
}

// HandleUntilSuccess is Handle for tasks that are never dropped.
func (w *Worker) HandleUntilSuccess(taskType string, handler Handler) {
	w.registrations[taskType] = registration{handler: handler, retriesUntilSuccess: true}
}

// Run processes tasks until ctx is cancelled. It continues when PostgreSQL or Redis comes back after an outage.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{w.queue: 1},
		TaskCheckInterval: taskCheckInterval,
		RetryDelayFunc:    computeRetryDelay,
		Logger:            asynqLogger{w.logger.With("library", "asynq")},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			w.logger.ErrorContext(ctx, "task failed", "error", err)
		}),
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(outboxTaskType, w.processOutboxTask)
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()
	w.runRelay(ctx)
	return nil
}

func computeRetryDelay(retryCount int, err error, task *asynq.Task) time.Duration {
	delay := asynq.DefaultRetryDelayFunc(min(retryCount, MaxRetryCount), err, task)
	if _, isDroppable := errors.AsType[droppableError](err); isDroppable {
		return delay
	}
	return min(delay, maxRetryDelay)
}

// processOutboxTask runs the handler of an outbox row. It deletes the row after a success or after the last retry.
func (w *Worker) processOutboxTask(ctx context.Context, task *asynq.Task) error {
	db := w.db.WithContext(ctx)
	row, err := findOutboxRow(db, string(task.Payload()))
	if err != nil || row == nil {
		return err
	}
	err = w.runHandler(ctx, *row)
	if err == nil {
		return deleteOutboxRow(db, *row)
	}
	if w.registrations[row.TaskType].retriesUntilSuccess {
		return err
	}
	if retryCount, _ := asynq.GetRetryCount(ctx); retryCount < MaxRetryCount {
		return droppableError{err}
	}
	w.logger.ErrorContext(ctx, "task dropped", "error", err)
	return deleteOutboxRow(db, *row)
}

func (w *Worker) runHandler(ctx context.Context, row outboxRow) error {
	registered, isRegistered := w.registrations[row.TaskType]
	if !isRegistered {
		return fmt.Errorf("run task %s: no handler is registered", row.TaskType)
	}
	if err := registered.handler(ctx, row.Argument); err != nil {
		return fmt.Errorf("run task %s with argument %q: %w", row.TaskType, row.Argument, err)
	}
	return nil
}
