package geo

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	orbgeo "github.com/paulmach/orb/geo"
)

const (
	// Vertices are rounded to 6 decimals, which moves them by at most 0.08 m.
	coordinateScale = 1_000_000
	roundingMarginM = 0.2
	// Only a ring close to a pole spans more than maxLongitudeSpan degrees.
	maxLongitudeSpan = 60
)

// BuildCircle returns a polygon of vertexCount vertices that circumscribes the circle on the WGS 84 ellipsoid, so that
// no point within radiusM of center is outside. The result has two parts when it crosses the antimeridian.
func BuildCircle(center orb.Point, radiusM float64, vertexCount int) []orb.Polygon {
	return BuildCapsule(center, center, radiusM, vertexCount)
}

// BuildCapsule is BuildCircle for the points within radiusM of the short segment from start to end.
// vertexCount is rounded up to an even number.
func BuildCapsule(start, end orb.Point, radiusM float64, vertexCount int) []orb.Polygon {
	halfCount := (vertexCount + 1) / 2
	stepDegrees := 180 / float64(halfCount)
	vertexDistanceM := computeVertexDistanceM(start, radiusM, stepDegrees)
	azimuth := orbgeo.Bearing(start, end)

	// Each end gets a counterclockwise half circle. The edges that join them are tangent to both.
	ring := make(orb.Ring, 0, 2*halfCount+1)
	for index := range 2 * halfCount {
		center := end
		if index >= halfCount {
			center = start
		}
		vertex := Move(center, azimuth+90-(float64(index)+0.5)*stepDegrees, vertexDistanceM)
		vertex[0] = start.Lon() + math.Remainder(vertex.Lon()-start.Lon(), 360)
		ring = append(ring, vertex)
	}
	ring = append(ring, ring[0])

	if bound := ring.Bound(); bound.Right()-bound.Left() > maxLongitudeSpan {
		return []orb.Polygon{buildPolarCap(bound)}
	}
	parts := SplitAtAntimeridian(orb.Polygon{ring})
	for _, part := range parts {
		orb.Round(part, coordinateScale)
	}
	return parts
}

// computeVertexDistanceM returns the distance from the centre at which the edges between vertices stay outside radiusM.
func computeVertexDistanceM(center orb.Point, radiusM, stepDegrees float64) float64 {
	halfStep := stepDegrees / 2 * radiansPerDegree
	// An edge is straight in degrees, not on the ground. Its deviation from the geodesic grows with latitude.
	halfEdgeM := radiusM * math.Tan(halfStep)
	polewardLatitude := min(math.Abs(center.Lat())*radiansPerDegree+radiusM/orb.EarthRadius, 89.9*radiansPerDegree)
	deviationM := halfEdgeM * halfEdgeM * math.Tan(polewardLatitude) / orb.EarthRadius
	return (radiusM + deviationM + roundingMarginM) / math.Cos(halfStep)
}

// buildPolarCap covers a ring around or close to a pole, which has no simple outline in degrees.
func buildPolarCap(ringBound orb.Bound) orb.Polygon {
	bound := ringBound.Extend(orb.Point{0, math.Copysign(90, ringBound.Center().Lat())})
	bound.Min[0], bound.Max[0] = -180, 180
	return bound.ToPolygon()
}

// SplitAtAntimeridian cuts a convex polygon whose longitudes run past ±180 degrees, and wraps the parts into range.
func SplitAtAntimeridian(polygon orb.Polygon) []orb.Polygon {
	var parts []orb.Polygon
	bound := polygon.Bound()
	for _, offset := range []float64{0, -360, 360} {
		window := orb.Bound{Min: orb.Point{offset - 180, -90}, Max: orb.Point{offset + 180, 90}}
		if bound.Right() <= window.Left() || bound.Left() >= window.Right() {
			continue
		}
		part := clip.Polygon(window, polygon.Clone())
		for _, ring := range part {
			for index := range ring {
				ring[index][0] -= offset
			}
		}
		parts = append(parts, part)
	}
	return parts
}
