package jobs_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/jobs"
	"hoverspot/internal/testenv"
)

const taskType = "test"

// drainOutbox runs the queued tasks and returns their arguments.
func drainOutbox(env *testenv.Env) (arguments []string) {
	var mutex sync.Mutex
	worker := env.NewWorker()
	worker.Handle(taskType, func(_ context.Context, argument string) error {
		mutex.Lock()
		defer mutex.Unlock()
		arguments = append(arguments, argument)
		return nil
	})
	env.DrainOutbox(worker)
	return arguments
}

func TestOnlyTaskOfCommittedTransactionRuns(t *testing.T) {
	env := testenv.New(t)
	tx := env.DB.Begin()
	require.NoError(t, jobs.Enqueue(tx, taskType, "rolled back"))
	require.NoError(t, tx.Rollback().Error)
	require.NoError(t, jobs.Enqueue(env.DB, taskType, "committed"))

	assert.Equal(t, []string{"committed"}, drainOutbox(env))
}

func TestFailedTaskStaysInOutbox(t *testing.T) {
	env := testenv.New(t)
	ctx, stop := context.WithCancel(t.Context())
	worker := env.NewWorker()
	worker.Handle(taskType, func(context.Context, string) error {
		stop()
		return errors.New("SMTP server is unreachable")
	})
	require.NoError(t, jobs.Enqueue(env.DB, taskType, "retried"))
	require.NoError(t, worker.Run(ctx))

	// A new prefix is an empty Redis, as after a restart without persistence.
	env.Config.RedisPrefix += "-restarted"

	assert.Equal(t, []string{"retried"}, drainOutbox(env))
}

// countAttempts runs a task whose handler fails failureCount times, without the delays between the retries.
func countAttempts(t *testing.T, register func(*jobs.Worker, string, jobs.Handler), failureCount int) int {
	env := testenv.New(t)
	worker, inspector := env.NewWorker(), asynq.NewInspectorFromRedisClient(env.Redis)
	var attemptCount atomic.Int64
	register(worker, taskType, func(context.Context, string) error {
		if attemptCount.Add(1) <= int64(failureCount) {
			return errors.New("the media directory is not writable")
		}
		return nil
	})
	require.NoError(t, jobs.Enqueue(env.DB, taskType, ""))
	defer env.RunInBackground(worker.Run)()
	require.Eventually(t, func() bool {
		_, err := inspector.RunAllRetryTasks(env.Config.RedisPrefix)
		return err == nil && env.IsOutboxEmpty()
	}, time.Minute, 20*time.Millisecond)
	return int(attemptCount.Load())
}

func TestFailingTaskIsDroppedAfterLastRetry(t *testing.T) {
	assert.Equal(t, jobs.MaxRetryCount+1, countAttempts(t, (*jobs.Worker).Handle, jobs.MaxRetryCount+2))
}

func TestTaskHandledUntilSuccessOutlastsRetryLimit(t *testing.T) {
	assert.Equal(t, jobs.MaxRetryCount+3, countAttempts(t, (*jobs.Worker).HandleUntilSuccess, jobs.MaxRetryCount+2))
}
