package migrations

import "gorm.io/gorm"

// source_id has no foreign key, because the zone_sources row is created by the first successful import.
func createZoneFeedTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE zone_feeds (
			source_id text PRIMARY KEY,
			url text NOT NULL,
			country_code text NOT NULL,
			mapping jsonb,
			name text NOT NULL,
			attribution text NOT NULL,
			partial boolean,
			etag text NOT NULL,
			last_modified text NOT NULL,
			attempted_at timestamptz,
			succeeded_at timestamptz,
			failure text NOT NULL
		);
	`).Error
}
