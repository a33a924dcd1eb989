package zonefile_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

var squarePolygon = orb.Polygon{{{2, 47}, {2.1, 47}, {2.1, 47.1}, {2, 47.1}, {2, 47}}}

const squareGeometry = `{"type":"Polygon","coordinates":` + fixture.Square + `}`

func buildED318Feature(geometry string) string {
	return `{"type":"Feature","properties":{"identifier":"A1","type":"PROHIBITED"},"geometry":` + geometry + `}`
}

func TestParseDetectsFormatByStructure(t *testing.T) {
	for name, testCase := range map[string]struct {
		feature  string
		expected zonefile.Format
	}{
		"ED-269":            {fixture.BuildZone(t, `{}`), zonefile.FormatED269},
		"ED-269 in GeoJSON": {`{"type":"Feature","geometry":null,"properties":` + fixture.BuildZone(t, `{}`) + `}`, zonefile.FormatED269},
		"ED-318":            {buildED318Feature(squareGeometry), zonefile.FormatED318},
	} {
		t.Run(name, func(t *testing.T) {
			document, err := zonefile.Parse(fixture.BuildFile(testCase.feature), nil)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, document.Format)
			assert.Equal(t, zonefile.RestrictionProhibited, document.Features[0].Restriction)
			assert.Equal(t, []zonefile.Volume{{Polygons: []orb.Polygon{squarePolygon}}}, document.Features[0].Volumes)
		})
	}
}

func TestParseReadsSpanishLayout(t *testing.T) {
	feature := parseFeature(t, `{"type":"Feature","geometry":`+squareGeometry+`,"properties":{
		"UASZone":{"identifier":" 90","name":"","type":"REQ_AUTHORIZATION","reasons":"AIR_TRAFFIC",
			"limitedApplicability":{"startDateTime":"","schedule":{"day":"ANY","startTime":"","endTime":""}}},
		"verticalLayer":{"lower":60,"lowerReference":"AGL","upper":0,"UOM":""}}}`)

	assert.Equal(t, zonefile.Feature{
		Identifier:  "90",
		Restriction: zonefile.RestrictionAuthorization,
		Reasons:     []string{zonefile.ReasonAirTraffic},
		Volumes:     []zonefile.Volume{{Polygons: []orb.Polygon{squarePolygon}, Floor: &zonefile.Floor{AltitudeM: 60, Reference: zonefile.ReferenceGround}}},
		Periods:     []zonefile.Period{{}},
	}, feature)
}

func TestParseNormalizesRestriction(t *testing.T) {
	for value, expected := range map[string]zonefile.Restriction{
		`"REQ_AUTHORISATION"`: zonefile.RestrictionAuthorization,
		`"REQ_AUTHORIZATION"`: zonefile.RestrictionAuthorization,
		`" prohibited "`:      zonefile.RestrictionProhibited,
		`"No restriction"`:    zonefile.RestrictionNone,
		`"U-space"`:           zonefile.RestrictionUSpace,
		`"FORBIDDEN"`:         zonefile.RestrictionUnknown,
		`null`:                zonefile.RestrictionUnknown,
	} {
		t.Run(value, func(t *testing.T) {
			assert.Equal(t, expected, parseFeature(t, fixture.BuildZone(t, `{"restriction":`+value+`}`)).Restriction)
		})
	}
}

func TestParseReportsUnknownRestriction(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{"restriction":"FORBIDDEN"}`))
	assert.Equal(t, []string{`unknown restriction "FORBIDDEN" read as restricted`}, feature.Repairs)
}

func TestParseNormalizesReasonSpelling(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{"reason":["Air traffic","Nature"]}`))
	assert.Equal(t, []string{zonefile.ReasonAirTraffic, zonefile.ReasonNature}, feature.Reasons)
}

func TestParseReadsFloor(t *testing.T) {
	for name, testCase := range map[string]struct {
		limits   string
		expected *zonefile.Floor
	}{
		"omitted":            {`{"lowerLimit":null}`, nil},
		"0 above sea level":  {`{"lowerVerticalReference":"AMSL"}`, nil},
		"below sea level":    {`{"lowerLimit":-4,"lowerVerticalReference":"AMSL"}`, nil},
		"metres":             {`{"lowerLimit":50}`, &zonefile.Floor{AltitudeM: 50, Reference: zonefile.ReferenceGround}},
		"number as a string": {`{"lowerLimit":"50"}`, &zonefile.Floor{AltitudeM: 50, Reference: zonefile.ReferenceGround}},
		"feet":               {`{"lowerLimit":1000,"uomDimensions":"FT"}`, &zonefile.Floor{AltitudeM: 304.8, Reference: zonefile.ReferenceGround}},
		"above sea level":    {`{"lowerLimit":700,"lowerVerticalReference":"AMSL"}`, &zonefile.Floor{AltitudeM: 700, Reference: zonefile.ReferenceSeaLevel}},
		"ellipsoid":          {`{"lowerLimit":700,"lowerVerticalReference":"WGS84"}`, &zonefile.Floor{AltitudeM: 700, Reference: zonefile.ReferenceUnknown}},
		"no reference":       {`{"lowerLimit":700,"lowerVerticalReference":""}`, &zonefile.Floor{AltitudeM: 700, Reference: zonefile.ReferenceUnknown}},
		"unknown unit":       {`{"lowerLimit":700,"uomDimensions":"YD"}`, nil},
		"no ED-269 unit":     {`{"lowerLimit":150,"uomDimensions":null}`, nil},
		"decimal comma":      {`{"lowerLimit":"150,5"}`, nil},
		"out of range":       {`{"lowerLimit":1e300}`, nil},
	} {
		t.Run(name, func(t *testing.T) {
			feature := parseFeature(t, fixture.BuildZone(t, `{}`, fixture.BuildVolume(t, testCase.limits)))
			assert.Equal(t, testCase.expected, feature.Volumes[0].Floor)
		})
	}
}

func TestParseKeepsFloorOfEachGeometryInCollection(t *testing.T) {
	raised := fixture.Merge(t, squareGeometry, `{"layer":{"lower":1000,"lowerReference":"AGL","uom":"ft"}}`)
	feature := parseFeature(t, buildED318Feature(`{"type":"GeometryCollection","geometries":[`+squareGeometry+`,`+raised+`]}`))

	require.Len(t, feature.Volumes, 2)
	assert.Nil(t, feature.Volumes[0].Floor)
	assert.Equal(t, &zonefile.Floor{AltitudeM: 304.8, Reference: zonefile.ReferenceGround}, feature.Volumes[1].Floor)
}

func TestParseReadsCircleRadiusAsMetresWhateverTheUnit(t *testing.T) {
	for name, rawFeature := range map[string]string{
		"ED-269": fixture.BuildZone(t, `{}`, fixture.BuildVolume(t, `{"uomDimensions":"FT","horizontalProjection":{"type":"Circle","center":[2,47],"radius":3500}}`)),
		"ED-318": buildED318Feature(`{"type":"Point","coordinates":[2,47],"extent":{"subType":"Circle","radius":3500},"layer":{"uom":"ft"}}`),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, &zonefile.Circle{Center: orb.Point{2, 47}, RadiusM: 3500}, parseFeature(t, rawFeature).Volumes[0].Circle)
		})
	}
}

func TestParseNormalizesRing(t *testing.T) {
	for name, coordinates := range map[string]string{
		"unclosed":           `[[[2,47],[2.1,47],[2.1,47.1],[2,47.1]]]`,
		"repeated positions": `[[[2,47],[2,47],[2.1,47],[2.1,47.1],[2,47.1],[2,47],[2,47]]]`,
		"3D positions":       `[[[2,47,0],[2.1,47,0],[2.1,47.1,0],[2,47.1,0],[2,47,0]]]`,
		"unreadable hole":    `[[[2,47],[2.1,47],[2.1,47.1],[2,47.1],[2,47]],[[2.05,47.05]]]`,
	} {
		t.Run(name, func(t *testing.T) {
			feature := parseFeature(t, fixture.BuildZone(t, `{}`, fixture.BuildPolygonVolume(t, coordinates)))
			assert.Equal(t, []orb.Polygon{squarePolygon}, feature.Volumes[0].Polygons)
		})
	}
}

func TestParseReportsUnreadableGeometry(t *testing.T) {
	for geometry, expectedError := range map[string]string{
		`null`:                                  "the geometry is missing",
		`{"type":"LineString"}`:                 `geometry type "LineString" has no area`,
		`{"type":"Point","coordinates":[2,47]}`: `circle radius ""`,
		`{"type":"Point","coordinates":[2,47],"extent":{"radius":"NaN"}}`:    `circle radius "NaN"`,
		`{"type":"MultiPolygon","coordinates":[]}`:                           "the coordinates are missing",
		`{"type":"MultiPolygon","coordinates":[[]]}`:                         "a polygon has no ring",
		`{"type":"Polygon","coordinates":[[[2,47],[3,47],[2,47]]]}`:          "fewer than 3 distinct positions",
		`{"type":"Polygon","coordinates":[[[2,47],[3,null],[3,48],[2,47]]]}`: "lacks its longitude or latitude",
		`{"type":"Polygon","coordinates":[[[652000,6862000]]]}`:              "not a WGS 84",
	} {
		t.Run(geometry, func(t *testing.T) {
			feature := parseFeature(t, buildED318Feature(geometry))
			assert.Empty(t, feature.Volumes)
			require.Len(t, feature.Errors, 1)
			assert.Contains(t, feature.Errors[0], expectedError)
		})
	}
}

func TestParseKeepsReadableVolumeBesideUnreadableOne(t *testing.T) {
	feature := parseFeature(t, fixture.BuildZone(t, `{}`, fixture.BuildPolygonVolume(t, `[]`), fixture.BuildVolume(t, `{}`)))
	assert.Len(t, feature.Volumes, 1)
	assert.Len(t, feature.Errors, 1)
}
