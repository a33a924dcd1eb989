package geocoding

import (
	"database/sql"
	"fmt"
	"math"
	"unicode"

	"github.com/lib/pq"
	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

const (
	// maxScannedNames bounds a prefix scan. A prefix with more names has its largest places in place_prefixes.
	maxScannedNames = 60
	// candidateCount is the number of places that each part of the search contributes.
	candidateCount = 12
)

// PlaceMatch is a place with a name that starts with the searched prefix.
type PlaceMatch struct {
	Place
	// Exact is true when one of its names equals the prefix.
	Exact bool
}

// ListPlacesByPrefix returns the largest places with a name that starts with the normalized prefix, worldwide and,
// when origin is set, around origin. Its cost does not depend on how many names have the prefix.
func ListPlacesByPrefix(db *gorm.DB, prefix string, origin *orb.Point) ([]PlaceMatch, error) {
	var matches []PlaceMatch
	err := db.Raw(`
		WITH candidates AS (
			SELECT unnest(place_ids) AS place_id FROM place_prefixes WHERE prefix = @prefix
			UNION
			(SELECT place_id FROM (
				SELECT * FROM place_names WHERE search_name >= @prefix AND search_name < @end ORDER BY search_name LIMIT @scanLimit
			) AS scanned ORDER BY search_name = @prefix DESC, is_primary DESC, population DESC LIMIT @limit)
			UNION
			(SELECT place_id FROM unnest(CAST(@cells AS integer[])) AS nearby (cell), LATERAL (
				SELECT * FROM place_names WHERE cell = nearby.cell AND search_name >= @prefix AND search_name < @end
				ORDER BY search_name LIMIT @scanLimit
			) AS scanned ORDER BY search_name = @prefix DESC, is_primary DESC, population DESC LIMIT @limit)
		)
		SELECT id, name, region, country_code, lat, lng, population,
			id IN (SELECT place_id FROM place_names WHERE search_name = @prefix) AS exact
		FROM places WHERE id = ANY(ARRAY(SELECT place_id FROM candidates))`,
		sql.Named("prefix", prefix), sql.Named("end", prefix+string(unicode.MaxRune)), sql.Named("cells", listCellsAround(origin)),
		sql.Named("scanLimit", maxScannedNames), sql.Named("limit", candidateCount)).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("list places by prefix: %w", err)
	}
	return matches, nil
}

// computeCell returns the number of the 1-degree grid cell that contains the position.
func computeCell(lat, lng float64) int64 {
	return int64(math.Floor(lat)+90)*360 + int64(math.Floor(lng)+540)%360
}

func listCellsAround(origin *orb.Point) pq.Int64Array {
	cells := pq.Int64Array{}
	if origin == nil {
		return cells
	}
	for _, latOffset := range []float64{-1, 0, 1} {
		for _, lngOffset := range []float64{-1, 0, 1} {
			cells = append(cells, computeCell(origin.Lat()+latOffset, origin.Lon()+lngOffset))
		}
	}
	return cells
}
