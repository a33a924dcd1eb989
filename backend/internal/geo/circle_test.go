package geo_test

import (
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/geo"
)

func containsPoint(polygons []orb.Polygon, point orb.Point) bool {
	return planar.MultiPolygonContains(polygons, point)
}

func TestMoveMatchesPublishedGeodesic(t *testing.T) {
	// The line from Flinders Peak to Buninyong, the usual worked example of Vincenty's formulae.
	end := geo.Move(orb.Point{144.42486789, -37.95103342}, 306.86815833, 54972.271)

	assert.InDelta(t, 143.92649553, end.Lon(), 1e-6)
	assert.InDelta(t, -37.65282114, end.Lat(), 1e-6)
}

func TestCircleContainsEveryPointAtItsRadius(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 300 {
		center := orb.Point{random.Float64()*360 - 180, random.Float64()*180 - 90}
		radiusM := []float64{10, 1000, 25_000, 150_000}[random.IntN(4)]
		circle := geo.BuildCircle(center, radiusM, []int{24, 64, 128}[random.IntN(3)])
		for azimuth := 0.0; azimuth < 360; azimuth += 2.5 {
			require.True(t, containsPoint(circle, geo.Move(center, azimuth, radiusM)), "center %v, radius %g m, azimuth %g", center, radiusM, azimuth)
		}
	}
}

func TestCircleExcludesPointsJustBeyondItsRadius(t *testing.T) {
	center := orb.Point{25, 45}
	circle := geo.BuildCircle(center, 25_000, 128)

	for azimuth := range 360 {
		require.False(t, containsPoint(circle, geo.Move(center, float64(azimuth), 25_010)), "azimuth %d", azimuth)
	}
}

func TestCircleIsSplitAtAntimeridian(t *testing.T) {
	circle := geo.BuildCircle(orb.Point{179.99, -16}, 5000, 48)

	require.Len(t, circle, 2)
	assert.Equal(t, 180.0, circle[0].Bound().Right())
	assert.Equal(t, -180.0, circle[1].Bound().Left())
	assert.True(t, circle[0][0].Closed() && circle[1][0].Closed())
}

func TestCapsuleFollowsItsSegment(t *testing.T) {
	start := orb.Point{2, 48}
	middle, end := geo.Move(start, 70, 2000), geo.Move(start, 70, 4000)

	capsule := geo.BuildCapsule(start, end, 1000, 24)

	assert.True(t, containsPoint(capsule, geo.Move(middle, 160, 999)))
	assert.True(t, containsPoint(capsule, geo.Move(end, 70, 999)))
	assert.True(t, containsPoint(capsule, geo.Move(start, 250, 999)))
	assert.False(t, containsPoint(capsule, geo.Move(middle, 160, 1020)))
}
