package jobs_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/testenv"
)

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

func TestTimesMissedDuringOutageRunOnceForAllInstances(t *testing.T) {
	env := testenv.New(t)
	var runCount atomic.Int64
	startWorker := func() (stop func()) {
		worker := env.NewWorker()
		worker.Handle(taskType, func(context.Context, string) error {
			runCount.Add(1)
			return nil
		})
		require.NoError(t, worker.Schedule("@every 24h", taskType))
		return env.RunInBackground(worker.Run)
	}
	isScheduled := func() bool {
		var rowCount int64
		return env.DB.Table("job_schedules").Where("due_at > ?", env.Now()).Count(&rowCount).Error == nil && rowCount == 1
	}
	stop := startWorker()
	require.Eventually(t, isScheduled, time.Minute, 20*time.Millisecond)
	stop()

	env.AdvanceClock(72 * time.Hour)
	defer startWorker()()
	defer startWorker()()

	require.Eventually(t, func() bool { return isScheduled() && env.IsOutboxEmpty() }, time.Minute, 20*time.Millisecond)
	assert.EqualValues(t, 1, runCount.Load())
}
