package migrations

import "gorm.io/gorm"

func createMediaTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE media (
			id uuid PRIMARY KEY,
			owner_id uuid REFERENCES users ON DELETE SET NULL,
			purpose text NOT NULL CHECK (purpose IN ('spot_photo', 'drone_photo', 'licence_scan')),
			record_id uuid,
			storage_key uuid NOT NULL UNIQUE,
			content_type text NOT NULL,
			width integer,
			height integer,
			size_bytes integer NOT NULL,
			created_at timestamptz NOT NULL
		);
		CREATE INDEX media_owner ON media (owner_id);
		CREATE INDEX media_record ON media (record_id);
	`).Error
}
