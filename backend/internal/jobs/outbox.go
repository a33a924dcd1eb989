// Package jobs runs background tasks on asynq. A task is first written to an outbox table, in the transaction that
// causes it, and its row is deleted only after the handler has run. It therefore survives the loss of Redis.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
)

const (
	outboxTaskType = "outbox"
	relayTimeout   = 30 * time.Second
	relayInterval  = 500 * time.Millisecond
	relayBatchSize = 200
	// An unfinished row is relayed again after this delay, in case Redis has lost its task.
	redeliveryDelay = 30 * time.Second
)

type outboxRow struct {
	ID       uuid.UUID
	TaskType string
	Argument string
}

// Enqueue records a task that runs at least once after tx commits. argument holds ids only, never a secret.
func Enqueue(tx *gorm.DB, taskType, argument string) error {
	return EnqueueAfter(tx, 0, taskType, argument)
}

// EnqueueAfter is Enqueue for a task that must not start before delay has passed.
func EnqueueAfter(tx *gorm.DB, delay time.Duration, taskType, argument string) error {
	err := tx.Exec(`INSERT INTO job_outbox (task_type, argument, relay_at) VALUES (?, ?, now() + make_interval(secs => ?))`,
		taskType, argument, delay.Seconds()).Error
	if err != nil {
		return fmt.Errorf("enqueue task %s: %w", taskType, err)
	}
	return nil
}

func (w *Worker) runRelay(ctx context.Context) {
	ticker := time.NewTicker(relayInterval)
	defer ticker.Stop()
	for {
		// The timeout releases a connection that a network fault has left without a response.
		relayContext, cancel := context.WithTimeout(ctx, relayTimeout)
		if err := errors.Join(w.enqueueDueSchedules(relayContext), w.relayDueRows(relayContext)); err != nil && ctx.Err() == nil {
			w.logger.Warn("relay job outbox", "error", err)
		}
		cancel()
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// relayDueRows passes the due rows to asynq. The row id is the task id, so a task that Redis still holds is not duplicated.
func (w *Worker) relayDueRows(ctx context.Context) error {
	return w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var rows []outboxRow
		err := tx.Raw(`
			UPDATE job_outbox SET relay_at = now() + make_interval(secs => ?)
			WHERE id IN (SELECT id FROM job_outbox WHERE relay_at <= now() ORDER BY relay_at LIMIT ? FOR UPDATE SKIP LOCKED)
			RETURNING id, task_type, argument`, redeliveryDelay.Seconds(), relayBatchSize).Scan(&rows).Error
		if err != nil {
			return fmt.Errorf("claim outbox rows: %w", err)
		}
		for _, row := range rows {
			task := asynq.NewTask(outboxTaskType, []byte(row.ID.String()))
			// The worker ends the retries itself. asynq would archive the task, and its id would then block every redelivery.
			_, err := w.client.EnqueueContext(ctx, task,
				asynq.Queue(w.queue), asynq.TaskID(row.ID.String()), asynq.MaxRetry(math.MaxInt32))
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				return fmt.Errorf("enqueue outbox row %s: %w", row.ID, err)
			}
		}
		return nil
	})
}

// findOutboxRow returns nil when an earlier delivery has completed the row.
func findOutboxRow(db *gorm.DB, id string) (*outboxRow, error) {
	var row outboxRow
	err := db.Table("job_outbox").Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read outbox row %s: %w", id, err)
	}
	return &row, nil
}

func deleteOutboxRow(db *gorm.DB, row outboxRow) error {
	if err := db.Exec(`DELETE FROM job_outbox WHERE id = ?`, row.ID).Error; err != nil {
		return fmt.Errorf("delete outbox row %s: %w", row.ID, err)
	}
	return nil
}
