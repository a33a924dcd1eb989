package migrations

import "gorm.io/gorm"

// The next refresh then imports an unchanged file again, and tests whether it is an excerpt.
func clearFeedValidators(tx *gorm.DB) error {
	return tx.Exec("UPDATE zone_feeds SET etag = '', last_modified = ''").Error
}
