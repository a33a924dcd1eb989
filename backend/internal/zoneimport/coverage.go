package zoneimport

import (
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
)

// minCoveredAirportPercent separates the published files: the complete ones cover every airport, the excerpts at most 42%,
// and the German control zones 79%.
const minCoveredAirportPercent = 80

// AirportCoverage counts the large and medium airports of a country, and those with a restricting zone of a source.
// Every authority restricts flights at its airports, so a file that omits many of them is an excerpt.
type AirportCoverage struct {
	AirportCount, CoveredCount int
}

func (coverage AirportCoverage) isSufficient() bool {
	return 100*coverage.CoveredCount >= minCoveredAirportPercent*coverage.AirportCount
}

// measureAirportCoverage compares the stored zones of a source with the controlled zones that the seed estimates.
func measureAirportCoverage(db *gorm.DB, sourceID, countryCode string) (AirportCoverage, error) {
	var coverage AirportCoverage
	err := db.Raw(`
		SELECT count(DISTINCT airports.group_id) AS airport_count, count(DISTINCT airports.group_id) FILTER (WHERE EXISTS (
			SELECT FROM zones WHERE source_id = @source AND type <> @advisory AND ST_Intersects(zones.geometry, airports.geometry)
		)) AS covered_count
		FROM country_areas
		JOIN zones AS airports ON airports.geometry && country_areas.geometry
			AND ST_Intersects(country_areas.geometry, ST_Centroid(airports.geometry))
		JOIN zone_sources ON zone_sources.id = airports.source_id
		WHERE country_code = @country AND kind = @estimated AND category = @airport AND type = @controlled AND deleted_at IS NULL`,
		sql.Named("source", sourceID), sql.Named("country", countryCode), sql.Named("estimated", airspace.SourceEstimated),
		sql.Named("airport", airspace.CategoryAirport), sql.Named("controlled", airspace.Controlled), sql.Named("advisory", airspace.Advisory),
	).Scan(&coverage).Error
	if err != nil {
		return AirportCoverage{}, fmt.Errorf("count airports of %s in source %q: %w", countryCode, sourceID, err)
	}
	return coverage, nil
}

// withholdExcerpt ends the publication by a source whose stored zones omit too many airports, and then returns its
// coverage. It returns nil for a source that covers enough of them.
func withholdExcerpt(tx *gorm.DB, sourceID, countryCode string) (*AirportCoverage, error) {
	coverage, err := measureAirportCoverage(tx, sourceID, countryCode)
	if err != nil || coverage.isSufficient() {
		return nil, err
	}
	if err := tx.Model(&airspace.Source{ID: sourceID}).Update("publishes_rules", false).Error; err != nil {
		return nil, fmt.Errorf("withhold publication by source %q: %w", sourceID, err)
	}
	return &coverage, nil
}
