package migrations

import "gorm.io/gorm"

func createReviewTables(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE reports (
			id uuid PRIMARY KEY,
			owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			spot_id uuid REFERENCES spots ON DELETE CASCADE,
			spot_name text,
			lat double precision NOT NULL,
			lng double precision NOT NULL,
			text text NOT NULL,
			resolved_at timestamptz,
			version integer NOT NULL,
			created_at timestamptz NOT NULL,
			updated_at timestamptz NOT NULL
		);
		CREATE INDEX reports_owner ON reports (owner_id);
		CREATE INDEX reports_spot ON reports (spot_id);
		CREATE INDEX reports_open ON reports (created_at, id) WHERE resolved_at IS NULL;

		CREATE TABLE zone_changes (
			zone_id uuid REFERENCES zones ON DELETE CASCADE,
			version integer,
			action text NOT NULL CHECK (action IN ('created', 'edited', 'deleted')),
			reviewer_id uuid REFERENCES users ON DELETE SET NULL,
			content jsonb,
			changed_at timestamptz NOT NULL,
			PRIMARY KEY (zone_id, version)
		);
		CREATE INDEX zone_changes_reviewer ON zone_changes (reviewer_id);
	`).Error
}
