package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

const (
	flattening       = 1 / 298.257223563
	polarRadiusM     = orb.EarthRadius * (1 - flattening)
	radiansPerDegree = math.Pi / 180
)

// MeasureDistanceM returns the distance between two points on a sphere.
func MeasureDistanceM(from, to orb.Point) float64 {
	return orbgeo.DistanceHaversine(from, to)
}

// Move returns the point at distanceM from origin in the direction azimuthDegrees, clockwise from north.
//
// It solves Vincenty's direct problem on the WGS 84 ellipsoid, with the symbols of his paper. The spherical formula of
// orb would misplace the edge of a 25 km circle by up to 170 m.
func Move(origin orb.Point, azimuthDegrees, distanceM float64) orb.Point {
	sinAzimuth, cosAzimuth := math.Sincos(azimuthDegrees * radiansPerDegree)
	sinU, cosU := math.Sincos(math.Atan((1 - flattening) * math.Tan(origin.Lat()*radiansPerDegree)))
	sigma1 := math.Atan2(sinU, cosU*cosAzimuth)
	sinAlpha := cosU * sinAzimuth
	cosSquaredAlpha := 1 - sinAlpha*sinAlpha
	uSquared := cosSquaredAlpha * (orb.EarthRadius*orb.EarthRadius/(polarRadiusM*polarRadiusM) - 1)
	a := 1 + uSquared/16384*(4096+uSquared*(-768+uSquared*(320-175*uSquared)))
	b := uSquared / 1024 * (256 + uSquared*(-128+uSquared*(74-47*uSquared)))

	// Each iteration reduces the error of sigma about 600 times.
	sigma := distanceM / (polarRadiusM * a)
	for range 3 {
		cos2SigmaM := math.Cos(2*sigma1 + sigma)
		sigma = distanceM/(polarRadiusM*a) + b*math.Sin(sigma)*(cos2SigmaM+b/4*math.Cos(sigma)*(2*cos2SigmaM*cos2SigmaM-1))
	}
	sinSigma, cosSigma := math.Sincos(sigma)
	cos2SigmaM := math.Cos(2*sigma1 + sigma)

	lat := math.Atan2(sinU*cosSigma+cosU*sinSigma*cosAzimuth, (1-flattening)*math.Hypot(sinAlpha, sinU*sinSigma-cosU*cosSigma*cosAzimuth))
	lambda := math.Atan2(sinSigma*sinAzimuth, cosU*cosSigma-sinU*sinSigma*cosAzimuth)
	c := flattening / 16 * cosSquaredAlpha * (4 + flattening*(4-3*cosSquaredAlpha))
	lngOffset := lambda - (1-c)*flattening*sinAlpha*(sigma+c*sinSigma*(cos2SigmaM+c*cosSigma*(2*cos2SigmaM*cos2SigmaM-1)))
	return orb.Point{math.Remainder(origin.Lon()+lngOffset/radiansPerDegree, 360), lat / radiansPerDegree}
}
