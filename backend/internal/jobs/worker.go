package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

const (
	outboxTaskType   = "outbox"
	periodicTaskType = "periodic"

	workerConcurrency     = 4
	taskCheckInterval     = 250 * time.Millisecond
	periodicRetryCount    = 3
	periodicUniquenessTTL = 30 * time.Minute
)

// Handler runs one task. Delivery is at least once, so it must be idempotent. An error schedules a retry.
type Handler func(ctx context.Context, argument string) error

// Worker relays the outbox, starts periodic tasks and runs the handlers. Every server instance runs one.
type Worker struct {
	db        *gorm.DB
	redis     *redis.Client
	client    *asynq.Client
	scheduler *asynq.Scheduler
	queue     string
	handlers  map[string]Handler
	logger    *slog.Logger
}

// NewWorker returns a worker on the queue of namespace, which separates deployments that share a Redis server.
func NewWorker(db *gorm.DB, redisClient *redis.Client, namespace string, logger *slog.Logger) *Worker {
	return &Worker{
		db:        db,
		redis:     redisClient,
		client:    asynq.NewClientFromRedisClient(redisClient),
		scheduler: asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel}),
		queue:     namespace,
		handlers:  map[string]Handler{},
		logger:    logger,
	}
}

// Handle registers the handler of taskType. Call it before Run.
func (w *Worker) Handle(taskType string, handler Handler) {
	w.handlers[taskType] = handler
}

// Schedule runs the handler of taskType, with an empty argument, at the UTC times of cronSpec. While one run is queued
// or active, the other instances add none.
func (w *Worker) Schedule(cronSpec, taskType string) error {
	_, err := w.scheduler.Register(cronSpec, asynq.NewTask(periodicTaskType, []byte(taskType)),
		asynq.Queue(w.queue), asynq.Unique(periodicUniquenessTTL), asynq.MaxRetry(periodicRetryCount))
	if err != nil {
		return fmt.Errorf("schedule task %s at %q: %w", taskType, cronSpec, err)
	}
	return nil
}

// Run processes tasks until ctx is cancelled. It continues when PostgreSQL or Redis comes back after an outage.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{w.queue: 1},
		TaskCheckInterval: taskCheckInterval,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			w.logger.ErrorContext(ctx, "task failed", "error", err)
		}),
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(outboxTaskType, w.processOutboxTask)
	mux.HandleFunc(periodicTaskType, func(ctx context.Context, task *asynq.Task) error {
		return w.runHandler(ctx, string(task.Payload()), "")
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()
	if err := w.scheduler.Start(); err != nil {
		return fmt.Errorf("start task scheduler: %w", err)
	}
	defer w.scheduler.Shutdown()
	w.runRelay(ctx)
	return nil
}

func (w *Worker) runHandler(ctx context.Context, taskType, argument string) error {
	handler, isRegistered := w.handlers[taskType]
	if !isRegistered {
		return fmt.Errorf("run task %s: no handler is registered", taskType)
	}
	if err := handler(ctx, argument); err != nil {
		return fmt.Errorf("run task %s with argument %q: %w", taskType, argument, err)
	}
	return nil
}
