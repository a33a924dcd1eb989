package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

var frenchSource = testenv.NewOfficialSource("fr-official", "FR")

func listZoneNames(client testenv.Client, bbox string) []string {
	var names []string
	for _, zone := range testenv.GetJSON[openapi.ZoneList](client, "/zones?bbox="+bbox).Items {
		names = append(names, zone.Name)
	}
	return names
}

func TestListZonesIncludesZoneThatEnclosesBbox(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource,
		testenv.NewZoneDraft("enclosing", testenv.NewRectangle(0, 40, 10, 50)),
		testenv.NewZoneDraft("elsewhere", testenv.NewRectangle(20, 40, 21, 41)))

	assert.Equal(t, []string{"enclosing"}, listZoneNames(env.Client, "2,48,2.25,48.25"))
}

func TestListZonesReturnsExactGeometry(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2.123456789012345, 48, 3, 49)))

	zones := testenv.GetJSON[openapi.ZoneList](env.Client, "/zones?bbox=2,48,3,49").Items

	require.Len(t, zones, 1)
	assert.JSONEq(t, `{"type":"Polygon","coordinates":[[[2.123456789012345,48],[3,48],[3,49],[2.123456789012345,49],[2.123456789012345,48]]]}`,
		string(zones[0].Geometry))
}

func TestListZonesAcrossAntimeridian(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource,
		testenv.NewZoneDraft("west", testenv.NewRectangle(179.5, 0, 179.8, 1)),
		testenv.NewZoneDraft("east", testenv.NewRectangle(-179.8, 0, -179.5, 1)),
		testenv.NewZoneDraft("opposite", testenv.NewRectangle(0, 0, 1, 1)))

	assert.ElementsMatch(t, []string{"west", "east"}, listZoneNames(env.Client, "179,0,-179,1"))
}

func TestListZonesIncludesFutureAndOmitsExpiredZones(t *testing.T) {
	env := testenv.New(t)
	future := testenv.NewZoneDraft("future", testenv.NewRectangle(2, 48, 3, 49))
	future.ValidFrom = new(env.Now().Add(time.Hour))
	expired := testenv.NewZoneDraft("expired", testenv.NewRectangle(2, 48, 3, 49))
	expired.ValidTo = new(env.Now().Add(-time.Hour))
	env.ReplaceZones(frenchSource, future, expired)

	assert.Equal(t, []string{"future"}, listZoneNames(env.Client, "2,48,3,49"))
}

func TestListZonesReturnsFloor(t *testing.T) {
	env := testenv.New(t)
	draft := testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49))
	draft.FloorAltitudeM, draft.FloorReference = new(450), new(airspace.FloorAboveSeaLevel)
	env.ReplaceZones(frenchSource, draft)

	zones := testenv.GetJSON[openapi.ZoneList](env.Client, "/zones?bbox=2,48,3,49").Items

	assert.Equal(t, &openapi.ZoneFloor{AltitudeM: 450, Reference: "sea_level"}, zones[0].Floor)
}

func TestListZonesRejectsInvalidBbox(t *testing.T) {
	env := testenv.New(t)
	for _, bbox := range []string{"", "1,2,3", "a,b,c,d", "NaN,0,1,1", "0,0,Inf,1", "0,91,1,92", "0,2,1,1", "0,0,2.1,1", "0,0,1,2.1", "1,0,0,1"} {
		body := env.Get("/zones?bbox="+bbox).RequireError(http.StatusBadRequest, apperror.ValidationFailed)
		assert.Contains(t, body.Fields, "bbox", "bbox=%s", bbox)
	}
}

func TestListZonesAcceptsBboxWithoutArea(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	for _, bbox := range []string{"2.5,48.5,2.5,48.5", "2.5,48.2,2.5,48.8", "2.2,48.5,2.8,48.5"} {
		assert.Equal(t, []string{"zone"}, listZoneNames(env.Client, bbox), bbox)
	}
}

func TestListZonesOmitsZoneWhoseBoundingBoxAloneIntersects(t *testing.T) {
	env := testenv.New(t)
	triangle := geo.Polygon{{{2, 48}, {3, 48}, {3, 49}, {2, 48}}}
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("triangle", triangle))

	assert.Empty(t, listZoneNames(env.Client, "2,48.75,2.25,49"))
}

func TestListZonesIncludesZoneThatOnlyTouchesBbox(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("adjacent", testenv.NewRectangle(2.1, 48.1, 2.3, 48.3)))

	assert.Equal(t, []string{"adjacent"}, listZoneNames(env.Client, "2.3,48.3,2.5,48.5"))
}
