package jobs_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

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

func TestScheduledTaskRuns(t *testing.T) {
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	worker := testenv.New(t).NewWorker()
	worker.Handle(taskType, func(context.Context, string) error {
		stop()
		return nil
	})
	require.NoError(t, worker.Schedule("@every 1s", taskType))

	require.NoError(t, worker.Run(ctx))

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
