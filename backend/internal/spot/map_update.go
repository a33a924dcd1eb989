package spot

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/database"
	"hoverspot/internal/mapversion"
	"hoverspot/internal/searchtext"
)

// mapUpdate is the difference between two versions of the map.
type mapUpdate struct {
	mapState
	// isComplete is true when spots replaces all spots. Otherwise it replaces those of changedIDs.
	isComplete bool
	changedIDs database.UUIDArray
	spots      []*Summary
}

// readMapUpdate returns the changes from previous to version, which is that of the snapshot of tx. The update is
// complete when the history lacks previous: at startup, after 1,000 further commits, or after a database restore.
func readMapUpdate(tx *gorm.DB, previous mapState, version mapversion.Version, now time.Time) (update mapUpdate, err error) {
	update.Version, update.readAt = version, now
	if update.publishedCountryCodes, err = airspace.ListPublishedCountryCodes(tx, now); err != nil {
		return mapUpdate{}, err
	}
	var previousNumber *int64
	err = tx.Raw("SELECT min(number) FROM map_revision_history WHERE revision = nullif(?, '')::uuid", previous.Revision).Row().Scan(&previousNumber)
	if err != nil {
		return mapUpdate{}, fmt.Errorf("find map revision %q: %w", previous.Revision, err)
	}
	query := tx
	if update.isComplete = previousNumber == nil; !update.isComplete {
		if update.changedIDs, err = listChangedSpotIDs(tx, *previousNumber, previous.readAt, now); err != nil {
			return mapUpdate{}, err
		}
		query = tx.Where("id = ANY(?)", update.changedIDs)
	}
	update.spots, err = listSummaries(query)
	return update, err
}

// listChangedSpotIDs returns the spots that were written after the revision with revisionNumber, and those in the
// envelope of a zone that was written after it or that expired between previousTime and now.
func listChangedSpotIDs(tx *gorm.DB, revisionNumber int64, previousTime, now time.Time) (ids database.UUIDArray, err error) {
	err = tx.Raw(`
		WITH changes AS (SELECT * FROM map_change_log WHERE revision_number > ?),
			envelopes AS (
				SELECT unnest(zone_envelopes) AS envelope FROM changes
				UNION ALL
				SELECT ST_Envelope(geometry) FROM zones WHERE valid_to BETWEEN ? AND ?
			)
		SELECT ARRAY(SELECT unnest(spot_ids) FROM changes UNION SELECT id FROM envelopes JOIN spots ON location && envelope)`,
		revisionNumber, previousTime, now).Row().Scan(&ids)
	if err != nil {
		return nil, fmt.Errorf("list spots changed after revision number %d: %w", revisionNumber, err)
	}
	return ids, nil
}

// listSummaries scans the rows itself, because the reflection of Find dominates the update after a large import.
func listSummaries(query *gorm.DB) ([]*Summary, error) {
	rows, err := query.Table("spots").Scopes(VisibleTo(nil)).
		Select("id, name, lng, lat, country_code, seeded OR origin = ?, array_to_string(styles, ' ')", OriginPilot).Rows()
	if err != nil {
		return nil, fmt.Errorf("list spot summaries: %w", err)
	}
	defer rows.Close()
	var summaries []*Summary
	for rows.Next() {
		var spot Summary
		var styles string
		if err := rows.Scan(&spot.ID, &spot.Name, &spot.Point[0], &spot.Point[1], &spot.CountryCode, &spot.isCurated, &styles); err != nil {
			return nil, fmt.Errorf("scan spot summary: %w", err)
		}
		spot.SearchName, spot.styleMask = searchtext.Normalize(spot.Name), computeStyleMask(strings.Fields(styles))
		summaries = append(summaries, &spot)
	}
	return summaries, rows.Err()
}
