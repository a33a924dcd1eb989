package zonefile

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
)

const maxRadiusM = 1_000_000

// geometry is an ED-269 volume, an ED-269 horizontal projection, or a GeoJSON geometry with ED-318's extensions.
type geometry struct {
	Type        text            `json:"type"`
	Coordinates json.RawMessage `json:"coordinates"`
	Geometries  []geometry      `json:"geometries"`

	HorizontalProjection *geometry       `json:"horizontalProjection"`
	Center               json.RawMessage `json:"center"`
	Radius               text            `json:"radius"`
	LowerLimit           text            `json:"lowerLimit"`
	LowerReference       text            `json:"lowerVerticalReference"`
	Unit                 text            `json:"uomDimensions"`

	Layer  *layer `json:"layer"`
	Extent struct {
		Radius text `json:"radius"`
	} `json:"extent"`
}

// position decodes [longitude, latitude, ...]. encoding/json would leave 0 for a null or missing coordinate.
type position []*float64

// addGeometries appends a volume for each shape. defaultLayer applies to a shape without limits of its own.
func (feature *Feature) addGeometries(shapes []geometry, defaultLayer *layer) {
	if len(shapes) == 0 {
		feature.AddError(errors.New("the geometry is missing"))
	}
	for _, shape := range shapes {
		limits := cmp.Or(shape.Layer.withED318Defaults(), defaultLayer)
		switch {
		case shape.HorizontalProjection != nil:
			limits = &layer{Lower: shape.LowerLimit, LowerReference: shape.LowerReference, Unit: shape.Unit}
			feature.addGeometries([]geometry{*shape.HorizontalProjection}, limits)
		case shape.Type.toToken() == "GEOMETRYCOLLECTION":
			feature.addGeometries(shape.Geometries, limits)
		default:
			feature.addVolume(shape, limits)
		}
	}
}

func (feature *Feature) addVolume(shape geometry, limits *layer) {
	var volume Volume
	var err error
	switch shape.Type.toToken() {
	case "POLYGON":
		polygons := make([][][]position, 1)
		if err = decodeCoordinates(shape.Coordinates, &polygons[0]); err == nil {
			volume.Polygons = feature.parsePolygons(polygons)
		}
	case "MULTIPOLYGON":
		var polygons [][][]position
		if err = decodeCoordinates(shape.Coordinates, &polygons); err == nil {
			volume.Polygons = feature.parsePolygons(polygons)
		}
	case "CIRCLE":
		volume.Circle, err = parseCircle(shape.Center, shape.Radius)
	case "POINT":
		volume.Circle, err = parseCircle(shape.Coordinates, shape.Extent.Radius)
	default:
		err = fmt.Errorf("geometry type %.40q has no area", shape.Type)
	}
	if err != nil {
		feature.AddError(err)
	}
	if volume.Circle != nil || len(volume.Polygons) > 0 {
		volume.Floor = feature.parseFloor(limits)
		feature.Volumes = append(feature.Volumes, volume)
	}
}

func decodeCoordinates[Target ~[]Element, Element any](coordinates json.RawMessage, target *Target) error {
	if len(coordinates) > 0 {
		if err := json.Unmarshal(coordinates, target); err != nil {
			return fmt.Errorf("read coordinates: %w", describeDecodeError(err))
		}
	}
	if len(*target) == 0 {
		return errors.New("the coordinates are missing")
	}
	return nil
}

// parseCircle reads radius as metres: the unit of a volume is defined for its vertical limits only.
func parseCircle(rawCenter json.RawMessage, radius text) (*Circle, error) {
	radiusM, err := strconv.ParseFloat(string(radius), 64)
	if err != nil || math.IsNaN(radiusM) || radiusM <= 0 || radiusM > maxRadiusM {
		return nil, fmt.Errorf("circle radius %.40q is not between 0 and %d m", radius, maxRadiusM)
	}
	var center position
	if err := decodeCoordinates(rawCenter, &center); err != nil {
		return nil, err
	}
	point, err := center.toPoint()
	if err != nil {
		return nil, err
	}
	return &Circle{Center: point, RadiusM: radiusM}, nil
}

func (feature *Feature) parsePolygons(rawPolygons [][][]position) []orb.Polygon {
	var polygons []orb.Polygon
	for _, rawRings := range rawPolygons {
		polygon, err := feature.parsePolygon(rawRings)
		if err != nil {
			feature.AddError(err)
			continue
		}
		polygons = append(polygons, polygon)
	}
	return polygons
}

func (feature *Feature) parsePolygon(rawRings [][]position) (orb.Polygon, error) {
	if len(rawRings) == 0 {
		return nil, errors.New("a polygon has no ring")
	}
	outerRing, err := feature.parseRing(rawRings[0])
	if err != nil {
		return nil, err
	}
	polygon := orb.Polygon{outerRing}
	for _, rawHole := range rawRings[1:] {
		hole, err := feature.parseRing(rawHole)
		if err != nil {
			feature.AddRepair("unreadable hole filled: " + err.Error())
			continue
		}
		polygon = append(polygon, hole)
	}
	return polygon, nil
}

func (feature *Feature) parseRing(positions []position) (orb.Ring, error) {
	ring := make(orb.Ring, 0, len(positions)+1)
	for _, rawPoint := range positions {
		point, err := rawPoint.toPoint()
		if err != nil {
			return nil, err
		}
		ring = append(ring, point)
	}
	ring = slices.Compact(ring)
	isUnclosed := len(ring) > 0 && ring[0] != ring[len(ring)-1]
	if isUnclosed {
		ring = append(ring, ring[0])
	}
	if len(ring) < 4 {
		return nil, errors.New("a ring has fewer than 3 distinct positions")
	}
	if isUnclosed {
		feature.AddRepair("unclosed ring closed")
	}
	return ring, nil
}

func (coordinates position) toPoint() (orb.Point, error) {
	if len(coordinates) < 2 || coordinates[0] == nil || coordinates[1] == nil {
		return orb.Point{}, errors.New("a position lacks its longitude or latitude")
	}
	point := orb.Point{*coordinates[0], *coordinates[1]}
	if math.Abs(point.Lon()) > 180 || math.Abs(point.Lat()) > 90 {
		return orb.Point{}, fmt.Errorf("position [%g, %g] is not a WGS 84 [longitude, latitude]", point.Lon(), point.Lat())
	}
	return point, nil
}
