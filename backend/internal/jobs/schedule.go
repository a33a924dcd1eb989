package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// schedule is a periodic task. Its next time is stored in PostgreSQL, because the scheduler of asynq skips a time at
// which Redis or every instance is down.
type schedule struct {
	taskType string
	times    cron.Schedule
	// checkAt is the earliest time at which the task can be due.
	checkAt time.Time
}

// Schedule runs the handler of taskType, with an empty argument, once for all instances at each UTC time of cronSpec.
// After an outage it runs at once for the times that it missed. Call it before Run.
func (w *Worker) Schedule(cronSpec, taskType string) error {
	times, err := cron.ParseStandard(cronSpec)
	if err != nil {
		return fmt.Errorf("schedule task %s at %q: %w", taskType, cronSpec, err)
	}
	w.schedules = append(w.schedules, &schedule{taskType: taskType, times: times})
	return nil
}

func (w *Worker) enqueueDueSchedules(ctx context.Context) error {
	now := w.now().UTC()
	for _, periodic := range w.schedules {
		if now.Before(periodic.checkAt) {
			continue
		}
		nextTime := periodic.times.Next(now)
		err := w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return periodic.enqueueIfDue(tx, now, nextTime) })
		if err != nil {
			return fmt.Errorf("advance schedule of task %s: %w", periodic.taskType, err)
		}
		periodic.checkAt = nextTime
	}
	return nil
}

// enqueueIfDue claims the due time by deleting its row, which only one instance can do.
func (s *schedule) enqueueIfDue(tx *gorm.DB, now, nextTime time.Time) error {
	claim := tx.Exec("DELETE FROM job_schedules WHERE task_type = ? AND due_at <= ?", s.taskType, now)
	if claim.Error != nil {
		return claim.Error
	}
	if claim.RowsAffected > 0 {
		if err := Enqueue(tx, s.taskType, ""); err != nil {
			return err
		}
	}
	return tx.Exec("INSERT INTO job_schedules (task_type, due_at) VALUES (?, ?) ON CONFLICT DO NOTHING", s.taskType, nextTime).Error
}
