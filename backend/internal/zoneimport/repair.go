package zoneimport

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/geo"
	"hoverspot/internal/zoneimport/zonefile"
)

// shape is one polygon of a file on its way to the polygons that can be stored.
type shape struct {
	// key locates the polygon in its feature.
	key   string
	floor *zonefile.Floor
	// polygon has continuous longitudes, which run past ±180° where it crosses the antimeridian.
	polygon orb.Polygon
	// pieces are valid and within ±180°. They are empty when polygon encloses no area.
	pieces []geo.Polygon
	// defect is the reason for which PostGIS found polygon invalid, or "".
	defect string
}

// spansGlobe reports whether the outer ring covers at least a quarter of the map of the world.
func spansGlobe(polygon orb.Polygon) bool {
	bound := polygon.Bound()
	return bound.Right()-bound.Left() >= 180 && bound.Top()-bound.Bottom() >= 90
}

// unwrapLongitudes removes the jumps of 360° from a polygon that crosses the antimeridian, in place.
func unwrapLongitudes(polygon orb.Polygon) error {
	for ringIndex, ring := range polygon {
		offset := 0.0
		if ringIndex > 0 {
			offset = 360 * math.Round((polygon.Bound().Center().Lon()-ring[0].Lon())/360)
		}
		previousLongitude := ring[0].Lon()
		for index, point := range ring {
			// An edge from -180° to 180° runs along a parallel, as in a polar cap.
			if jump := point.Lon() - previousLongitude; math.Abs(jump) > 180 && math.Abs(jump) < 360 {
				offset -= math.Copysign(360, jump)
			}
			previousLongitude = point.Lon()
			ring[index][0] += offset
		}
		if bound := ring.Bound(); !ring.Closed() || bound.Right()-bound.Left() > 360 {
			return errors.New("a ring runs around a pole")
		}
	}
	return nil
}

// The "structure" method keeps an area that a ring encloses twice. The default method would cut it out of the zone.
const repairQuery = `
	SELECT input.path[1] AS position, piece.geom AS piece, coalesce((ST_IsValidDetail(polygon)).reason, '') AS defect
	FROM ST_Dump(ST_GeomFromWKB(?, 4326)) AS input (path, polygon)
	LEFT JOIN LATERAL ST_Dump(ST_CollectionExtract(
		ST_WrapX(ST_WrapX(ST_MakeValid(polygon, 'method=structure keepcollapsed=false'), 180, -360), -180, 360), 3
	)) AS piece ON NOT ST_IsEmpty(piece.geom)
	WHERE NOT (ST_IsValidDetail(polygon)).valid OR ST_XMin(polygon) < -180 OR ST_XMax(polygon) > 180
	ORDER BY position, ST_XMin(piece.geom), ST_YMin(piece.geom)`

// repairShapes sets the pieces and the defect of each shape. A valid polygon keeps its exact coordinates.
func repairShapes(db *gorm.DB, shapes []*shape) error {
	for batch := range slices.Chunk(shapes, database.BatchSize) {
		if err := repairBatch(db, batch); err != nil {
			return fmt.Errorf("repair polygons: %w", err)
		}
	}
	return nil
}

func repairBatch(db *gorm.DB, shapes []*shape) error {
	polygons := make(orb.MultiPolygon, len(shapes))
	for index, input := range shapes {
		polygons[index], input.pieces = input.polygon, []geo.Polygon{geo.Polygon(input.polygon)}
	}
	var rows []struct {
		Position int
		Piece    geo.Polygon `gorm:"type:geometry"`
		Defect   string
	}
	if err := db.Raw(repairQuery, wkb.Value(polygons)).Scan(&rows).Error; err != nil {
		return err
	}
	for index, row := range rows {
		repaired := shapes[row.Position-1]
		if index == 0 || rows[index-1].Position != row.Position {
			repaired.pieces, repaired.defect = nil, row.Defect
		}
		if row.Piece != nil {
			repaired.pieces = append(repaired.pieces, row.Piece)
		}
	}
	return nil
}
