package zoneimport_test

import (
	"encoding/json"
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/geo"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func TestImportKeepsHole(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildPolygonZone(t, `[[[2,47],[5,47],[5,50],[2,50],[2,47]],[[3,48],[4,48],[4,49],[3,49],[3,48]]]`))

	assert.Equal(t, 1, d.countZonesAt(2.5, 48.5))
	assert.Equal(t, 0, d.countZonesAt(3.5, 48.5))
}

func TestImportCoversCircleToItsRim(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, `{}`, fixture.BuildVolume(t, `{"horizontalProjection":{"type":"Circle","center":[2,47],"radius":25000}}`)))

	inside, outside := geo.Move(orb.Point{2, 47}, 90, 25_000), geo.Move(orb.Point{2, 47}, 90, 25_025)
	assert.Equal(t, 1, d.countZonesAt(inside.Lon(), inside.Lat()))
	assert.Equal(t, 0, d.countZonesAt(outside.Lon(), outside.Lat()))
}

func TestImportKeepsBothLobesOfSelfIntersectingRing(t *testing.T) {
	d := newDeployment(t)
	report := d.importZones(buildPolygonZone(t, `[[[2,47],[4,49],[4,47],[2,49],[2,47]]]`))

	assert.Equal(t, 1, d.countZonesAt(2.2, 48))
	assert.Equal(t, 1, d.countZonesAt(3.8, 48))
	assert.Equal(t, []string{"invalid polygon repaired: self-intersection"}, report.Repaired[0].Reasons)
}

func TestImportKeepsAreaThatRingEnclosesTwice(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildPolygonZone(t, `[[[3,49],[3.6,47.2],[2,48.3],[4,48.3],[2.4,47.2],[3,49]]]`))

	assert.Equal(t, 1, d.countZonesAt(3, 48))
}

func TestImportCoversInteriorOfRandomRings(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	drawPoint := func() orb.Point { return orb.Point{2 + random.Float64(), 47 + random.Float64()} }
	ringsByGroupID, zones := map[string]orb.Ring{}, []string{}
	for index := range 100 {
		ring := make(orb.Ring, 4+random.IntN(10))
		for position := range ring {
			ring[position] = drawPoint()
		}
		coordinates, err := json.Marshal(orb.Polygon{ring})
		require.NoError(t, err)
		ringsByGroupID["authority:"+strconv.Itoa(index)] = append(ring, ring[0])
		zones = append(zones, fixture.BuildZone(t, `{"identifier":`+strconv.Itoa(index)+`}`, fixture.BuildPolygonVolume(t, string(coordinates))))
	}
	d := newDeployment(t)
	d.importZones(zones...)

	piecesByGroupID := map[string]orb.MultiPolygon{}
	for _, zone := range d.listZones() {
		piecesByGroupID[zone.GroupID] = append(piecesByGroupID[zone.GroupID], orb.Polygon(zone.Geometry))
	}
	for range 200 {
		point := drawPoint()
		for groupID, ring := range ringsByGroupID {
			if planar.RingContains(ring, point) {
				require.True(t, planar.MultiPolygonContains(piecesByGroupID[groupID], point), "ring %v lost point %v", ring, point)
			}
		}
	}
}

func TestImportSplitsPolygonAtAntimeridian(t *testing.T) {
	d := newDeploymentIn(t, "FJ", geo.Bounds{West: -180, South: -20, East: 180, North: -10})
	d.importZones(buildPolygonZone(t,
		`[[[179,-17],[-179,-17],[-179,-15],[179,-15],[179,-17]],[[-179.6,-16.2],[-179.4,-16.2],[-179.4,-15.8],[-179.6,-15.8],[-179.6,-16.2]]]`))

	assert.Equal(t, 1, d.countZonesAt(179.5, -16))
	assert.Equal(t, 1, d.countZonesAt(-179.2, -16))
	assert.Equal(t, 0, d.countZonesAt(-179.5, -16), "in the hole")
	assert.Equal(t, 0, d.countZonesAt(0, -16))
}

func TestImportSkipsZoneThatCoversRestOfWorld(t *testing.T) {
	d := newDeployment(t)
	report := d.importZones(fixture.BuildZone(t, `{}`),
		buildPolygonZone(t, `[[[-180,-90],[-180,90],[180,90],[180,-90],[-180,-90]],[[-5,42],[8,42],[8,51],[-5,51],[-5,42]]]`))

	assert.Equal(t, 0, d.countZonesAt(100, 10))
	assert.Equal(t, "P1 Test zone (feature 1): covers the rest of the world", report.Skipped[0].String())
	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}

func TestImportStoresRowForEachVolumeAndPeriod(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, `{"applicability":[{"endDateTime":"2090-01-01T00:00Z"},{"startDateTime":"2091-01-01T00:00Z"}]}`,
		fixture.BuildVolume(t, `{}`), fixture.BuildVolume(t, `{"lowerLimit":50}`)))

	zones := d.listZones()
	require.Len(t, zones, 4)
	for _, zone := range zones {
		assert.Equal(t, "authority:A1", zone.GroupID)
	}
}
