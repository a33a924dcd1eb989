package migrations

import "gorm.io/gorm"

func createJobOutbox(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE job_outbox (
			id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
			task_type text NOT NULL,
			argument text NOT NULL,
			relay_at timestamptz NOT NULL
		);
		CREATE INDEX job_outbox_relay ON job_outbox (relay_at);
	`).Error
}
