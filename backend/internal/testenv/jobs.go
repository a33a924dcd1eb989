package testenv

import (
	"context"
	"time"

	"github.com/stretchr/testify/require"

	"hoverspot/internal/jobs"
	"hoverspot/internal/mail"
	"hoverspot/internal/tasks"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// RunInBackground starts run, and returns the function that stops it and waits for it.
func (e *Env) RunInBackground(run func(context.Context) error) func() {
	ctx, cancel := context.WithCancel(e.t.Context())
	result := make(chan error, 1)
	go func() { result <- run(ctx) }()
	return func() {
		cancel()
		require.NoError(e.t, <-result)
	}
}

// NewWorker returns a worker on the queue of the deployment, without handlers.
func (e *Env) NewWorker() *jobs.Worker {
	return jobs.NewWorker(e.DB, e.Redis, e.Config.RedisPrefix, e.Logger, e.Now)
}

// DrainOutbox runs worker until every task in the outbox has succeeded. Delayed tasks start at once.
func (e *Env) DrainOutbox(worker *jobs.Worker) {
	e.t.Helper()
	require.NoError(e.t, e.DB.Exec("UPDATE job_outbox SET relay_at = now()").Error)
	defer e.RunInBackground(worker.Run)()
	require.Eventually(e.t, e.IsOutboxEmpty, waitTimeout, pollInterval, "the job outbox is not empty")
}

// IsOutboxEmpty reports whether every queued task has ended.
func (e *Env) IsOutboxEmpty() bool {
	var rowCount int64
	return e.DB.Table("job_outbox").Count(&rowCount).Error == nil && rowCount == 0
}

// RunTasks runs the queued tasks of the server, and returns the mail that a loopback SMTP server received from them.
func (e *Env) RunTasks() []mail.Message {
	e.t.Helper()
	inbox := StartSMTPServer(e.t, "none", nil)
	sender, err := mail.NewSMTPSender(inbox.Config)
	require.NoError(e.t, err)
	worker := e.NewWorker()
	dependencies := tasks.Dependencies{DB: e.DB, MailSender: sender, MediaDirectory: e.Config.MediaDirectory, Now: e.Now}
	require.NoError(e.t, tasks.Register(worker, dependencies))
	e.DrainOutbox(worker)
	return inbox.ListMessages()
}
