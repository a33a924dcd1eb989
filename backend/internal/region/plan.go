// Package region divides an area into the 1-degree tiles that the app downloads for offline use.
package region

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/geo"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/spot"
)

// maxTileCount admits Canada and the United States.
const maxTileCount = 3500

// The typical sizes of the JSON and the thumbnails of a tile.
const (
	emptyTileBytes = 400
	zoneBytes      = 600
	vertexBytes    = 23
	spotBytes      = 700
	thumbnailBytes = 25_000
	placeBytes     = 120
)

// Tile is the area from its corner to 1 degree east and north of it.
type Tile struct {
	West, South int
	// SizeBytes is set by BuildPlan.
	SizeBytes int
}

// Bounds returns the area of the tile.
func (t Tile) Bounds() geo.Bounds {
	return geo.Bounds{West: float64(t.West), South: float64(t.South), East: float64(t.West + 1), North: float64(t.South + 1)}
}

// Plan describes a download.
type Plan struct {
	Bounds    geo.Bounds
	Tiles     []Tile
	ZoneCount int
	SpotCount int
}

// ListTilesInBounds returns the tiles that cover bounds.
func ListTilesInBounds(bounds geo.Bounds) []Tile {
	var tiles []Tile
	south, north := computeTileRange(bounds.South, bounds.North, 89)
	seenColumns := map[int]bool{}
	for _, part := range bounds.Split() {
		west, east := computeTileRange(part.West, part.East, 179)
		for column := west; column <= east && !seenColumns[column]; column++ {
			seenColumns[column] = true
			for row := south; row <= north; row++ {
				tiles = append(tiles, Tile{West: column, South: row})
			}
		}
	}
	return tiles
}

func computeTileRange(minDegrees, maxDegrees float64, lastTile int) (first, last int) {
	first = min(int(math.Floor(minDegrees)), lastTile)
	return first, max(first, int(math.Ceil(maxDegrees))-1)
}

// ListTilesOfCountry returns the tiles that cover a country and its coastal sea.
func ListTilesOfCountry(db *gorm.DB, countryCode string) ([]Tile, error) {
	if _, err := geocoding.GetCountry(db, countryCode); err != nil {
		return nil, err
	}
	var tiles []Tile
	err := db.Raw(`
		SELECT DISTINCT west, south FROM country_areas,
			generate_series(floor(ST_XMin(geometry))::integer, ceil(ST_XMax(geometry))::integer - 1) AS west,
			generate_series(floor(ST_YMin(geometry))::integer, ceil(ST_YMax(geometry))::integer - 1) AS south
		WHERE country_code = ? AND ST_Intersects(geometry, ST_MakeEnvelope(west, south, west + 1, south + 1, 4326))
		ORDER BY west, south`, countryCode).Scan(&tiles).Error
	if err != nil {
		return nil, fmt.Errorf("list tiles of country %q: %w", countryCode, err)
	}
	return tiles, nil
}

// tileContent is what a plan needs to know of one tile.
type tileContent struct {
	Tile
	ZoneGroupIDs pq.StringArray     `gorm:"type:text[]"`
	SpotIDs      database.UUIDArray `gorm:"column:spot_ids;type:uuid[]"`
}

// BuildPlan estimates the size of each tile, and counts the zones and spots of all of them.
func BuildPlan(db *gorm.DB, tiles []Tile, now time.Time) (Plan, error) {
	if len(tiles) > maxTileCount {
		return Plan{}, apperror.New(apperror.RegionTooLarge, "the region has %d tiles, the limit is %d", len(tiles), maxTileCount)
	}
	contents, err := listTileContents(db, tiles, now)
	if err != nil {
		return Plan{}, err
	}
	plan := Plan{Bounds: computeEnclosingBounds(tiles)}
	zoneGroupIDs, spotIDs := map[string]bool{}, map[uuid.UUID]bool{}
	for _, content := range contents {
		plan.Tiles = append(plan.Tiles, content.Tile)
		for _, id := range content.ZoneGroupIDs {
			zoneGroupIDs[id] = true
		}
		for _, id := range content.SpotIDs {
			spotIDs[id] = true
		}
	}
	plan.ZoneCount, plan.SpotCount = len(zoneGroupIDs), len(spotIDs)
	return plan, nil
}

func listTileContents(db *gorm.DB, tiles []Tile, now time.Time) (contents []tileContent, err error) {
	var wests, souths pq.Int64Array
	for _, tile := range tiles {
		wests, souths = append(wests, int64(tile.West)), append(souths, int64(tile.South))
	}
	zones := db.Table("zones").Scopes(airspace.UnexpiredAt(now)).
		Select("coalesce(sum(? + ST_NPoints(geometry) * ?), 0) AS bytes, array_agg(group_id) AS ids", zoneBytes, vertexBytes).
		Where(geo.BuildRectangleCondition("geometry", gorm.Expr("area")))
	spots := db.Table("spots").Scopes(spot.VisibleTo(nil)).
		Select("coalesce(sum(? + cardinality(photo_ids) * ?), 0) AS bytes, array_agg(id) AS ids", spotBytes, thumbnailBytes).
		Where("location && area")
	err = db.Raw(`
		SELECT west, south, zones.ids AS zone_group_ids, spots.ids AS spot_ids,
			? + zones.bytes + spots.bytes + (SELECT count(*) * ? FROM places WHERE location && area) AS size_bytes
		FROM unnest(?::integer[], ?::integer[]) AS corners (west, south),
			ST_MakeEnvelope(west, south, west + 1, south + 1, 4326) AS area, LATERAL (?) AS zones, LATERAL (?) AS spots
		ORDER BY west, south`, emptyTileBytes, placeBytes, wests, souths, zones, spots).Scan(&contents).Error
	if err != nil {
		return nil, fmt.Errorf("measure %d tiles: %w", len(tiles), err)
	}
	return contents, nil
}

// computeEnclosingBounds leaves out the widest gap between the columns of tiles, so the result can cross the antimeridian.
func computeEnclosingBounds(tiles []Tile) geo.Bounds {
	var columns, rows []int
	for _, tile := range tiles {
		columns, rows = append(columns, tile.West), append(rows, tile.South)
	}
	slices.Sort(columns)
	west, east := columns[0], columns[len(columns)-1]
	widestGap := west + 360 - east
	for index := 1; index < len(columns); index++ {
		if gap := columns[index] - columns[index-1]; gap > widestGap {
			widestGap, west, east = gap, columns[index], columns[index-1]
		}
	}
	return geo.Bounds{West: float64(west), South: float64(slices.Min(rows)), East: float64(east + 1), North: float64(slices.Max(rows) + 1)}
}
