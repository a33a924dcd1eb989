package zonefile_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func parseFeature(t *testing.T, rawFeature string) zonefile.Feature {
	t.Helper()
	document, err := zonefile.Parse(fixture.BuildFile(rawFeature), nil)
	require.NoError(t, err)
	require.Len(t, document.Features, 1)
	return document.Features[0]
}

func parseTime(t *testing.T, value string) *time.Time {
	t.Helper()
	if value == "" {
		return nil
	}
	instant, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return &instant
}

func TestParseReadsEveryContainerLikeThePlainFile(t *testing.T) {
	zone := fixture.BuildZone(t, `{"name":"Hélistation"}`)
	plainFile := fixture.BuildFile(zone)
	expected, err := zonefile.Parse(plainFile, nil)
	require.NoError(t, err)
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().Bytes(plainFile)
	require.NoError(t, err)

	for name, content := range map[string][]byte{
		"UTF-8 BOM":               append([]byte("\uFEFF"), plainFile...),
		"UTF-16":                  utf16File,
		"top-level array":         []byte("\r\n[" + zone + "]\r\n"),
		"ZIP":                     fixture.BuildZIP(t, map[string][]byte{"2027/zones.JSON": plainFile, "readme.pdf": {1}}),
		"ZIP with macOS metadata": fixture.BuildZIP(t, map[string][]byte{"zones.json": plainFile, "__MACOSX/._zones.json": {1}}),
	} {
		t.Run(name, func(t *testing.T) {
			document, err := zonefile.Parse(content, nil)
			require.NoError(t, err)
			assert.Equal(t, expected, document)
		})
	}
}

func TestParseRefusesFile(t *testing.T) {
	zone := fixture.BuildZone(t, `{}`)
	plainFile := fixture.BuildFile(zone)
	archive := fixture.BuildZIP(t, map[string][]byte{"zones.json": plainFile})

	for name, testCase := range map[string]struct{ content, expectedError string }{
		"empty":               {" \n", "the file is empty"},
		"HTML page":           {"<!DOCTYPE html><title>Maintenance</title>", "HTML page"},
		"PDF":                 {"%PDF-1.7", `starts with "%PDF-1.7"`},
		"truncated JSON":      {string(plainFile[:len(plainFile)-2]), "truncated or malformed at line 1"},
		"concatenated JSON":   {string(plainFile) + string(plainFile), "truncated or malformed"},
		"Latin-1":             {strings.Replace(string(plainFile), "Test", "H\xe9li", 1), "not valid UTF-8"},
		"truncated ZIP":       {string(archive[:len(archive)/2]), "damaged or truncated"},
		"ZIP without JSON":    {string(fixture.BuildZIP(t, map[string][]byte{"doc.kml": {1}})), "found 0 .json"},
		"ZIP with two files":  {string(fixture.BuildZIP(t, map[string][]byte{"a.json": plainFile, "b.json": plainFile})), "found 2 .json"},
		"no features":         {`{"features":[]}`, "no zones"},
		"JSON error response": {`{"error":{"code":500}}`, "no zones"},
		"features not a list": {`{"features":{}}`, `unexpected JSON object in field "features"`},
		"first ArcGIS page":   {`{"properties":{"exceededTransferLimit":true},"features":[` + zone + `]}`, "exceededTransferLimit"},
		"first WFS page":      {`{"numberMatched":900,"features":[` + zone + `]}`, "1 of 900 features"},
		"GeoJSON, no mapping": {`{"features":[{"properties":{"type":"CTR"},"geometry":null}]}`, "needs a field mapping"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := zonefile.Parse([]byte(testCase.content), nil)
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestParseRefusesFileOverLimit(t *testing.T) {
	circle := fixture.BuildVolume(t, `{"horizontalProjection":{"type":"Circle","center":[2,47],"radius":100}}`)
	buildZoneWithPeriods := func(periodCount int) string {
		return fixture.BuildZone(t, `{"applicability":[`+strings.Repeat(`{},`, periodCount)+`{}]}`, circle)
	}
	largeZone := buildZoneWithPeriods(3000)

	for name, testCase := range map[string]struct{ content, expectedError string }{
		"nesting":          {strings.Repeat("[", zonefile.MaxNestingDepth+1), "nested deeper"},
		"features":         {"[" + strings.Repeat("0,", zonefile.MaxFeatureCount) + "0]", "features"},
		"feature values":   {"[[" + strings.Repeat("0,", zonefile.MaxFeatureValueCount) + "0]]", "values"},
		"feature vertices": {"[" + buildZoneWithPeriods(4000) + "]", "feature 0 has 512128 vertices"},
		"file vertices":    {"[" + strings.Repeat(largeZone+",", 60) + largeZone + "]", "the file has more than 20000000 vertices"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := zonefile.Parse([]byte(testCase.content), nil)
			require.ErrorIs(t, err, zonefile.ErrLimitExceeded)
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestParseDoesNotCountBracketsInStringsAsNesting(t *testing.T) {
	name := `\"` + strings.Repeat("[", 2*zonefile.MaxNestingDepth)
	assert.Empty(t, parseFeature(t, fixture.BuildZone(t, `{"name":"`+name+`"}`)).Errors)
}

func TestParseRefusesOversizedZIPEntryFromItsHeader(t *testing.T) {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "zones.json", UncompressedSize64: zonefile.MaxFileBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = zonefile.Parse(buffer.Bytes(), nil)
	assert.ErrorIs(t, err, zonefile.ErrFileTooLarge)
}

func TestReadFileRefusesOversizedFile(t *testing.T) {
	filePath := filepath.Join(t.TempDir(), "zones.json")
	require.NoError(t, os.WriteFile(filePath, nil, 0o600))
	require.NoError(t, os.Truncate(filePath, zonefile.MaxFileBytes+1))

	_, err := zonefile.ReadFile(filePath)
	assert.ErrorIs(t, err, zonefile.ErrFileTooLarge)
}

func TestParseFindsDataDate(t *testing.T) {
	for members, expected := range map[string]string{
		`{"title":"UASZoneVersion 2026-05-14"}`:                                "2026-05-14T00:00:00Z",
		`{"metadata":{"issued":"2026-10-27T08:00Z"}}`:                          "2026-10-27T08:00:00Z",
		`{"datasetMetadata":{"validFrom":"2026-02-06T12:00:00Z"}}`:             "2026-02-06T12:00:00Z",
		`{"timeStamp":"2026-03-02T12:11:16+02:00","totalFeatures":"unknown"}`:  "2026-03-02T10:11:16Z",
		`{"title":"Zones","description":"","metadata":null,"numberMatched":1}`: "",
	} {
		t.Run(members, func(t *testing.T) {
			content := fixture.Merge(t, string(fixture.BuildFile(fixture.BuildZone(t, `{}`))), members)
			document, err := zonefile.Parse([]byte(content), nil)
			require.NoError(t, err)
			assert.Equal(t, parseTime(t, expected), document.DataDate)
		})
	}
}

func TestParseContinuesAfterUnreadableFeature(t *testing.T) {
	document, err := zonefile.Parse(fixture.BuildFile(`42`, fixture.BuildZone(t, `{}`)), nil)
	require.NoError(t, err)

	assert.Equal(t, []string{"unexpected JSON number"}, document.Features[0].Errors)
	assert.Equal(t, zonefile.RestrictionUnknown, document.Features[0].Restriction)
	assert.Len(t, document.Features[1].Volumes, 1)
}
