package zonefile_test

import (
	"encoding/json"
	"math"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func FuzzParseEurocae(f *testing.F) {
	zone := fixture.BuildZone(f, `{"message":"<p>Ask a@example.org.</p>","zoneAuthority":[{"name":"A","siteURL":"https://example.org"}],
		"applicability":[{"startDateTime":"2027-01-01T00:00Z","endDateTime":"2027-02-01","schedule":[{"day":["MON"],"startTime":"08:00Z","endEvent":"SS"}]}]}`)
	f.Add(fixture.BuildFile(zone))
	f.Add([]byte("\uFEFF[" + zone + "]"))
	f.Add(fixture.BuildZIP(f, map[string][]byte{"a.json": fixture.BuildFile(zone)}))
	f.Add(fixture.BuildFile(buildED318Feature(`{"type":"GeometryCollection","geometries":[` + squareGeometry +
		`,{"type":"Point","coordinates":[2,47],"extent":{"radius":5},"layer":{"lower":50,"uom":"ft"}}]}`)))
	f.Fuzz(func(t *testing.T, content []byte) { checkParseResult(t, content, nil) })
}

func FuzzParseMappedGeoJSON(f *testing.F) {
	mapping, err := zonefile.LoadMapping("ro-romatsa")
	require.NoError(f, err)
	mapping.NotesProperty = "contact"
	mapping.Ceiling = &zonefile.AltitudeProperty{Property: "CEILING", Unit: "ft", Reference: "AGL"}
	f.Add(buildGeoJSONFile(`{"zone_id":["RZ 1"],"lower_lim":"120m AGL","contact":"NO ACCESS","CEILING":400}`))
	f.Fuzz(func(t *testing.T, content []byte) { checkParseResult(t, content, mapping) })
}

// FuzzParseFieldValues keeps the JSON valid, so that mutations reach the parsers of the values.
func FuzzParseFieldValues(f *testing.F) {
	f.Add("<b>Tel. +000 000 000</b> &#0;", "https://example.org/a", "FL105", "2027-01-01T00:00Z", "08:00:00+01:00")
	f.Fuzz(func(t *testing.T, prose, address, altitude, timestamp, timeOfDay string) {
		volume := fixture.BuildVolume(t, `{"lowerLimit":`+quote(t, altitude)+`}`)
		zone := fixture.BuildZone(t, `{"name":`+quote(t, prose)+`,"message":`+quote(t, prose)+
			`,"zoneAuthority":{"siteURL":`+quote(t, address)+`},"applicability":{"startDateTime":"2026-01-01T00:00Z","endDateTime":`+
			quote(t, timestamp)+`,"schedule":{"startTime":`+quote(t, timeOfDay)+`,"endTime":"12:00Z"}}}`, volume)
		require.Len(t, parseFeature(t, zone).Volumes, 1, "a text value must not lose the zone")
		checkParseResult(t, fixture.BuildFile(zone), nil)
	})
}

func quote(t *testing.T, value string) string {
	quoted, err := json.Marshal(value)
	require.NoError(t, err)
	return string(quoted)
}

// checkParseResult asserts what the importer and PostgreSQL rely on for every file that is accepted.
func checkParseResult(t *testing.T, content []byte, mapping *zonefile.Mapping) {
	document, err := zonefile.Parse(content, mapping)
	if err != nil {
		require.Nil(t, document)
		return
	}
	for _, feature := range document.Features {
		require.True(t, len(feature.Volumes) > 0 || len(feature.Errors) > 0, "a feature was dropped without an error")
		require.NotEmpty(t, feature.Periods)
		texts := []string{feature.Identifier, feature.Name, feature.Message, feature.Conditions, feature.Authority, feature.AuthorityURL}
		for _, period := range feature.Periods {
			require.True(t, period.From == nil || period.To == nil || period.From.Before(*period.To))
			texts = append(texts, period.Schedule)
		}
		for _, value := range texts {
			require.True(t, utf8.ValidString(value) && !strings.ContainsRune(value, 0), "text %q cannot be stored", value)
		}
		for _, volume := range feature.Volumes {
			checkVolume(t, volume)
		}
	}
}

func checkVolume(t *testing.T, volume zonefile.Volume) {
	world := orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}
	if volume.Floor != nil {
		require.True(t, volume.Floor.AltitudeM >= 1 && volume.Floor.AltitudeM < math.MaxInt32)
	}
	if volume.Circle != nil {
		require.True(t, volume.Circle.RadiusM > 0 && world.Contains(volume.Circle.Center))
	}
	for _, polygon := range volume.Polygons {
		require.NotEmpty(t, polygon)
		for _, ring := range polygon {
			require.True(t, ring.Closed() && world.Contains(ring.Bound().Min) && world.Contains(ring.Bound().Max))
		}
	}
}
