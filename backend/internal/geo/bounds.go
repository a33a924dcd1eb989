// Package geo holds the geometry types and geodesic calculations. Points are orb.Point{lng, lat} in WGS 84 degrees.
package geo

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Bounds is a bounding box. West > East crosses the antimeridian.
type Bounds struct {
	West, South, East, North float64
}

// ParseBounds reads "west,south,east,north".
func ParseBounds(text string) (Bounds, error) {
	parts := strings.Split(text, ",")
	if len(parts) != 4 {
		return Bounds{}, fmt.Errorf("expected 4 numbers (west,south,east,north), got %d", len(parts))
	}
	var values [4]float64
	for index, name := range []string{"west", "south", "east", "north"} {
		limit := [...]float64{180, 90}[index%2]
		value, err := strconv.ParseFloat(strings.TrimSpace(parts[index]), 64)
		if err != nil || math.IsNaN(value) || math.Abs(value) > limit {
			return Bounds{}, fmt.Errorf("%s must be a number from -%g to %[2]g", name, limit)
		}
		values[index] = value
	}
	bounds := Bounds{West: values[0], South: values[1], East: values[2], North: values[3]}
	if bounds.South > bounds.North {
		return Bounds{}, fmt.Errorf("south %g is greater than north %g", bounds.South, bounds.North)
	}
	return bounds, nil
}

// NewBounds converts an orb.Bound.
func NewBounds(bound orb.Bound) Bounds {
	return Bounds{West: bound.Left(), South: bound.Bottom(), East: bound.Right(), North: bound.Top()}
}

// Width returns the extent in degrees of longitude.
func (b Bounds) Width() float64 {
	if b.West > b.East {
		return b.East - b.West + 360
	}
	return b.East - b.West
}

// Height returns the extent in degrees of latitude.
func (b Bounds) Height() float64 { return b.North - b.South }

// Center returns the middle of b.
func (b Bounds) Center() orb.Point {
	return orb.Point{math.Remainder(b.West+b.Width()/2, 360), b.South + b.Height()/2}
}

// Contains reports whether point is inside b or on its edge.
func (b Bounds) Contains(point orb.Point) bool {
	if point.Lat() < b.South || point.Lat() > b.North {
		return false
	}
	if b.West > b.East {
		return point.Lon() >= b.West || point.Lon() <= b.East
	}
	return point.Lon() >= b.West && point.Lon() <= b.East
}

// Split returns b as one or two boxes that do not cross the antimeridian.
func (b Bounds) Split() []Bounds {
	if b.West <= b.East {
		return []Bounds{b}
	}
	return []Bounds{{b.West, b.South, 180, b.North}, {-180, b.South, b.East, b.North}}
}

// BuildRectangleCondition returns the SQL condition that the geometry in column intersects a rectangle.
// A geometry whose bounding box is inside the rectangle skips the exact test, which costs several times more. PostGIS
// rounds the boxes outwards, so the condition can include a geometry within 2 m of the rectangle, and omits none.
func BuildRectangleCondition(column string, rectangle clause.Expr) clause.Expr {
	geometry := clause.Column{Name: column}
	return gorm.Expr("(? && ? AND (? @ ? OR ST_Intersects(?, ?)))", geometry, rectangle, geometry, rectangle, geometry, rectangle)
}

// BuildIntersectsCondition returns the SQL condition that the geometry in column intersects b.
func (b Bounds) BuildIntersectsCondition(column string) clause.Expr {
	// ST_MakeEnvelope accepts west > east and then selects the opposite side of the Earth.
	// A box without area is an invalid polygon that can intersect nothing, so ST_Envelope makes it a point or a line.
	var conditions []string
	var arguments []any
	for _, part := range b.Split() {
		area := gorm.Expr("ST_Envelope(ST_MakeEnvelope(?, ?, ?, ?, 4326))", part.West, part.South, part.East, part.North)
		conditions = append(conditions, "?")
		arguments = append(arguments, BuildRectangleCondition(column, area))
	}
	return gorm.Expr("("+strings.Join(conditions, " OR ")+")", arguments...)
}

// NewBoundsAround returns the smallest box that contains every point within radiusM of center.
func NewBoundsAround(center orb.Point, radiusM float64) Bounds {
	return NewBounds(orbgeo.NewBoundAroundPoint(center, radiusM))
}
