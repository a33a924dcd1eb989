// Package migrations holds the forward-only schema migrations, one file each. They never refer to the live models.
package migrations

import "gorm.io/gorm"

// ByVersion lists every migration under the number of its file.
var ByVersion = map[int64]func(tx *gorm.DB) error{
	1:  createPostGISExtension,
	2:  createAirspaceTables,
	3:  createSpotTable,
	4:  createMapRevision,
	5:  createDroneModelTable,
	6:  createGeocodingTables,
	7:  createSeedChecksumTable,
	10: createAccountTables,
	11: createJobOutbox,
	12: createMediaTable,
	13: createPilotRecordTables,
	14: createReviewTables,
	30: createZoneFeedTable,
	40: createMapChangeLog,
	50: addTranslationColumns,
	60: createJobScheduleTable,
	61: clearFeedValidators,
	70: addMapRevisionLease,
}
