// Package zonefixture builds small zone files for tests. A test states only the fields of its quirk.
package zonefixture

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Square is a polygon of 0.1° by 0.1° in central France. It contains longitude 2.05, latitude 47.05.
const Square = `[[[2,47],[2.1,47],[2.1,47.1],[2,47.1],[2,47]]]`

// Merge returns the JSON object base with the members of the JSON object overrides.
func Merge(tb testing.TB, base, overrides string) string {
	tb.Helper()
	var baseMembers, overrideMembers map[string]json.RawMessage
	require.NoError(tb, json.Unmarshal([]byte(base), &baseMembers))
	require.NoError(tb, json.Unmarshal([]byte(overrides), &overrideMembers))
	maps.Copy(baseMembers, overrideMembers)
	merged, err := json.Marshal(baseMembers)
	require.NoError(tb, err)
	return string(merged)
}

// BuildVolume returns an ED-269 volume over Square, from the surface to 120 m, with overrides.
func BuildVolume(tb testing.TB, overrides string) string {
	tb.Helper()
	return Merge(tb, `{"uomDimensions":"M","lowerLimit":0,"lowerVerticalReference":"AGL","upperLimit":120,
		"upperVerticalReference":"AGL","horizontalProjection":{"type":"Polygon","coordinates":`+Square+`}}`, overrides)
}

// BuildPolygonVolume returns an ED-269 volume with the given polygon coordinates.
func BuildPolygonVolume(tb testing.TB, coordinates string) string {
	tb.Helper()
	return BuildVolume(tb, `{"horizontalProjection":{"type":"Polygon","coordinates":`+coordinates+`}}`)
}

// BuildZone returns a prohibited ED-269 zone with overrides and volumes. The default is one volume over Square.
func BuildZone(tb testing.TB, overrides string, volumes ...string) string {
	tb.Helper()
	if len(volumes) == 0 {
		volumes = []string{BuildVolume(tb, `{}`)}
	}
	return Merge(tb, fmt.Sprintf(`{"identifier":"A1","country":"FRA","name":"Test zone","type":"COMMON",
		"restriction":"PROHIBITED","reason":["OTHER"],"geometry":[%s]}`, strings.Join(volumes, ",")), overrides)
}

// BuildFile returns a document with the given features.
func BuildFile(features ...string) []byte {
	return []byte(`{"features":[` + strings.Join(features, ",") + `]}`)
}

// BuildZIP returns an archive with the given content by entry name.
func BuildZIP(tb testing.TB, entries map[string][]byte) []byte {
	tb.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for name, content := range entries {
		writer, err := archive.Create(name)
		require.NoError(tb, err)
		_, err = writer.Write(content)
		require.NoError(tb, err)
	}
	require.NoError(tb, archive.Close())
	return buffer.Bytes()
}
