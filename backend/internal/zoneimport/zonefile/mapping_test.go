package zonefile_test

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func buildGeoJSONFile(properties string) []byte {
	return fixture.BuildFile(`{"type":"Feature","geometry":` + squareGeometry + `,"properties":` + properties + `}`)
}

func parseMappedFeature(t *testing.T, mappingName, properties string) zonefile.Feature {
	t.Helper()
	mapping, err := zonefile.LoadMapping(mappingName)
	require.NoError(t, err)
	document, err := zonefile.Parse(buildGeoJSONFile(properties), mapping)
	require.NoError(t, err)
	return document.Features[0]
}

func writeMapping(t *testing.T, content string) string {
	t.Helper()
	mappingPath := filepath.Join(t.TempDir(), "mapping.json")
	require.NoError(t, os.WriteFile(mappingPath, []byte(content), 0o600))
	return mappingPath
}

func TestGermanMappingPrefersFloorAboveGround(t *testing.T) {
	feature := parseMappedFeature(t, "de-dipul", `{"external_reference":"1","lower_limit_m_agl":0.0,"lower_limit_ft_msl":155.8}`)
	assert.Nil(t, feature.Volumes[0].Floor)
}

func TestGermanMappingReadsFloorAboveSeaLevel(t *testing.T) {
	feature := parseMappedFeature(t, "de-dipul", `{"external_reference":"1","lower_limit_ft_msl":1000}`)
	assert.Equal(t, &zonefile.Floor{AltitudeM: 304.8, Reference: zonefile.ReferenceSeaLevel}, feature.Volumes[0].Floor)
}

func TestRomanianMappingReadsFreeTextFloor(t *testing.T) {
	for limit, expected := range map[string]*zonefile.Floor{
		"GND":         nil,
		"0m AGL":      nil,
		"BY NOTAM":    nil,
		"120M AGL":    {AltitudeM: 120, Reference: zonefile.ReferenceGround},
		"120 m AGL":   {AltitudeM: 120, Reference: zonefile.ReferenceGround},
		"1000ft":      {AltitudeM: 304.8, Reference: zonefile.ReferenceUnknown},
		"1000FT QNH":  {AltitudeM: 304.8, Reference: zonefile.ReferenceSeaLevel},
		"1000 FT STD": {AltitudeM: 304.8, Reference: zonefile.ReferenceUnknown},
		"FL100":       {AltitudeM: 3048, Reference: zonefile.ReferenceUnknown},
	} {
		t.Run(limit, func(t *testing.T) {
			feature := parseMappedFeature(t, "ro-romatsa", `{"zone_id":"RZ 1","lower_lim":"`+limit+`"}`)
			assert.Equal(t, expected, feature.Volumes[0].Floor)
		})
	}
}

func TestRomanianMappingProhibitsZoneWithoutAccess(t *testing.T) {
	feature := parseMappedFeature(t, "ro-romatsa", `{"zone_id":"RZ 1","contact":"No access: power plant"}`)
	assert.Equal(t, zonefile.RestrictionProhibited, feature.Restriction)
}

func TestRomanianMappingOmitsContact(t *testing.T) {
	feature := parseMappedFeature(t, "ro-romatsa", `{"zone_id":"RZ 1","contact":"First Last"}`)
	assert.NotContains(t, fmt.Sprint(feature), "First Last")
}

func TestFAAMappingReadsCeilingInFeet(t *testing.T) {
	for ceiling, expectedM := range map[string]float64{`400`: 121.92, `0`: 0, `null`: 0, `-1`: 0} {
		t.Run(ceiling, func(t *testing.T) {
			feature := parseMappedFeature(t, "us-faa-uasfm", `{"OBJECTID":7,"CEILING":`+ceiling+`}`)
			assert.InDelta(t, expectedM, *feature.CeilingM, 0.001)
		})
	}
}

func TestParseRefusesFileThatDoesNotMatchMapping(t *testing.T) {
	mapping, err := zonefile.LoadMapping("de-dipul")
	require.NoError(t, err)
	_, err = zonefile.Parse(buildGeoJSONFile(`{"zone_id":"RZ 1"}`), mapping)
	assert.ErrorContains(t, err, `property "external_reference" is missing`)
}

func TestLoadMappingReadsOperatorFile(t *testing.T) {
	mappingPath := writeMapping(t, `{"identifierProperty":"code","nameProperties":["label"],"restriction":"prohibited"}`)
	feature := parseMappedFeature(t, mappingPath, `{"code":1,"label":"Palace","style":{"text":[1]}}`)

	assert.Equal(t, "Palace", feature.Name)
	assert.Equal(t, zonefile.RestrictionProhibited, feature.Restriction)
}

func TestLoadMappingRefusesInvalidMapping(t *testing.T) {
	for nameOrPath, expectedError := range map[string]string{
		"germany":                                       "expected de-dipul, ro-romatsa, us-faa-uasfm",
		writeMapping(t, `{"identifier":"code"}`):        `unknown field "identifier"`,
		writeMapping(t, `{"restriction":"PROHIBITED"}`): "identifierProperty is required",
		writeMapping(t, `{"identifierProperty":"code","restriction":"RED"}`): `restriction "RED"`,
	} {
		_, err := zonefile.LoadMapping(nameOrPath)
		assert.ErrorContains(t, err, expectedError)
	}
}
