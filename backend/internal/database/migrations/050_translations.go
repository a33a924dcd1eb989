package migrations

import "gorm.io/gorm"

func addTranslationColumns(tx *gorm.DB) error {
	return tx.Exec(`
		ALTER TABLE spots ADD COLUMN description_translations jsonb;
		ALTER TABLE zone_sources ADD COLUMN translations jsonb;
	`).Error
}
