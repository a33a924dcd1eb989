package migrations

import "gorm.io/gorm"

func createDroneModelTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE drone_models (
			id text PRIMARY KEY,
			maker text NOT NULL,
			name text NOT NULL,
			weight_g integer NOT NULL CHECK (weight_g BETWEEN 1 AND 25000),
			class text,
			weight_basis text NOT NULL CHECK (weight_basis IN ('takeoff', 'dry')),
			has_camera boolean NOT NULL,
			updated_at timestamptz NOT NULL
		);
	`).Error
}
