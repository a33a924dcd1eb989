package migrations

import "gorm.io/gorm"

func createJobScheduleTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE job_schedules (
			task_type text PRIMARY KEY,
			due_at timestamptz NOT NULL
		);
	`).Error
}
