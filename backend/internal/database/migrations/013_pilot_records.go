package migrations

import "gorm.io/gorm"

// The references to media are deferred, because an edit replaces a file and its record in one transaction.
func createPilotRecordTables(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE drones (
			id uuid PRIMARY KEY,
			owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			model_id text REFERENCES drone_models ON DELETE SET NULL,
			nickname text NOT NULL,
			serial text,
			registration_no text,
			weight_g integer NOT NULL CHECK (weight_g BETWEEN 1 AND 25000),
			has_camera boolean NOT NULL,
			photo_id uuid UNIQUE REFERENCES media DEFERRABLE INITIALLY DEFERRED,
			version integer NOT NULL,
			created_at timestamptz NOT NULL,
			updated_at timestamptz NOT NULL
		);
		CREATE INDEX drones_owner ON drones (owner_id);

		CREATE TABLE licences (
			id uuid PRIMARY KEY,
			owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
			type text NOT NULL CHECK (type IN ('registration', 'competency', 'insurance', 'other')),
			authority text NOT NULL,
			number text NOT NULL,
			issued_on date NOT NULL,
			expires_on date CHECK (expires_on >= issued_on),
			file_id uuid UNIQUE REFERENCES media DEFERRABLE INITIALLY DEFERRED,
			version integer NOT NULL,
			created_at timestamptz NOT NULL,
			updated_at timestamptz NOT NULL
		);
		CREATE INDEX licences_owner ON licences (owner_id);

		CREATE TABLE favourites (
			user_id uuid REFERENCES users ON DELETE CASCADE,
			spot_id uuid REFERENCES spots ON DELETE CASCADE,
			created_at timestamptz NOT NULL,
			PRIMARY KEY (user_id, spot_id)
		);
		CREATE INDEX favourites_spot ON favourites (spot_id);

		CREATE TABLE tombstones (
			owner_id uuid REFERENCES users ON DELETE CASCADE,
			table_name text,
			record_id uuid,
			PRIMARY KEY (owner_id, table_name, record_id)
		);
	`).Error
}
