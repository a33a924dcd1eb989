package migrations

import "gorm.io/gorm"

func createSeedChecksumTable(tx *gorm.DB) error {
	return tx.Exec(`
		CREATE TABLE seed_checksums (
			step text PRIMARY KEY,
			checksum text NOT NULL
		);
	`).Error
}
