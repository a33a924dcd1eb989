package spotimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/spot"
	"hoverspot/internal/spotimport"
	"hoverspot/internal/testenv"
)

const cleanFile = "name,lat,lng\nÉtretat,49.7,-0.2\n"

func buildPlan(t *testing.T, env *testenv.Env, content string) spotimport.Plan {
	t.Helper()
	records, err := spotimport.ReadRecords(strings.NewReader(content), "utf-8")
	require.NoError(t, err)
	plan, err := spotimport.BuildPlan(env.DB, records)
	require.NoError(t, err)
	return plan
}

func importFile(t *testing.T, env *testenv.Env, content string) spotimport.Report {
	t.Helper()
	plan := buildPlan(t, env, content)
	require.NoError(t, plan.Apply(env.DB, env.Now()))
	return plan.Report
}

func listSpots(env *testenv.Env) []openapi.Spot {
	return testenv.GetJSON[openapi.SpotList](env.Client, "/spots?bbox=-180,-90,180,90").Items
}

func TestImportStoresEveryField(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("FR", geo.Bounds{West: -5, South: 42, East: 8, North: 51})

	importFile(t, env, "name,lat,lng,kind,styles,description\nÉtretat,49.7,-0.2,Cliff,\"Mini quad, FPV\",Chalk arches.\n")

	imported := listSpots(env)[0]
	assert.Equal(t,
		[]any{"Étretat", 49.7, -0.2, "FR", openapi.SpotKindCliff, []openapi.SpotStyle{"fpv", "miniquad"}, "Chalk arches."},
		[]any{imported.Name, imported.Lat, imported.Lng, *imported.CountryCode, imported.Kind, imported.Styles, imported.Description})
}

func TestSavedVariantsEqualCleanFile(t *testing.T) {
	env := testenv.New(t)
	importFile(t, env, cleanFile)

	for name, content := range map[string]string{
		"byte order mark and CRLF":                "\uFEFFname,lat,lng\r\nÉtretat,49.7,-0.2\r\n",
		"CR line ends":                            "name,lat,lng\rÉtretat,49.7,-0.2",
		"semicolons with decimal commas":          "sep=;\nname;lat;lng\nÉtretat;49,7;-0,2\n",
		"tabs with an empty cell":                 "name\tnote\tlat\tlng\nÉtretat\t\t49.7\t-0.2\n",
		"header case and synonyms":                " Longitude ,LATITUDE,Name\n-0.2,49.7,Étretat\n",
		"title and empty rows":                    "My spots\n\nname,lat,lon\n,,\n\nÉtretat,49.7,-0.2\n,,\n",
		"repeated header":                         "name,lat,lng\nname,lat,lng\nÉtretat,49.7,-0.2\n",
		"full-width digits":                       "name,lat,lng\nÉtretat,４９．７,-0.2\n",
		"hemispheres":                             "name,lat,lng\nÉtretat,49.7° N,0.2 w\n",
		"typographic minus and decomposed accent": "name,lat,lng\nE\u0301tretat ,49.7,−0.2\n",
		"GeoJSON with elevation":                  `{"type":"FeatureCollection","features":[{"properties":{"NAME":"Étretat"},"geometry":{"type":"Point","coordinates":[-0.2,49.7,80]}}]}`,
		"GeoJSON MultiPoint feature":              `{"type":"Feature","properties":{"title":"Étretat"},"geometry":{"type":"MultiPoint","coordinates":[[-0.2,49.7]]}}`,
	} {
		assert.Equal(t, spotimport.Report{Unchanged: 1}, buildPlan(t, env, content).Report, name)
	}
}

func TestRejectedRowNamesLineAndCause(t *testing.T) {
	env := testenv.New(t)
	for row, expectedCause := range map[string]string{
		",1,2":             "name is missing",
		"ab,1,2":           "name has 2 characters",
		"Lake,1":           "longitude is missing",
		"Lake,91,2":        "latitude 91 is outside",
		"Lake,NaN,2":       `latitude "NaN" is not a number`,
		"Lake,1 E,2":       `latitude "1 E" is not a number`,
		"Total,50,20":      "summary row",
		"\x1b[32mLake,1,2": "control character",
		"Lake,0,0":         "0, 0",
		"Lake,1,2,racing":  `style "racing"`,
		"Lake,1,5,2,5":     "the row has 5 cells",
		`La"ke,1,2`:        `bare "`,
	} {
		report := buildPlan(t, env, "name,lat,lng,styles\n\nValid,1,2\n"+row+"\n").Report

		require.Len(t, report.Rejections, 1, row)
		assert.Equal(t, 4, report.Rejections[0].Line, row)
		assert.Contains(t, report.Rejections[0].Cause, expectedCause)
		assert.Equal(t, 1, report.Added, row)
	}
}

func TestUnquotedDecimalCommasAreRejectedBeforeEmptyCells(t *testing.T) {
	report := buildPlan(t, testenv.New(t), "name,lat,lng,kind,description\nLake,46,5,7,2,,\n").Report

	require.Len(t, report.Rejections, 1)
	assert.Contains(t, report.Rejections[0].Cause, "the row has 7 cells")
}

func TestRejectedFeatureNamesLine(t *testing.T) {
	content := `{"type":"FeatureCollection","features":[
		{"properties":{"name":"Lake"},
		 "geometry":{"type":"Point","coordinates":[1,2]}},
		{"properties":{"name":"Road"},"geometry":{"type":"LineString","coordinates":[[1,2],[3,4]]}}]}`

	report := buildPlan(t, testenv.New(t), content).Report

	assert.Equal(t, []spotimport.Problem{{Line: 4, Cause: "feature 2: the geometry is a LineString, expected a Point"}}, report.Rejections)
}

func TestUnreadableFileNamesCause(t *testing.T) {
	for content, expectedCause := range map[string]string{
		"":                                     "CSV header",
		"name,town\nLake,Paris":                "CSV header",
		"name,lat,lng\n\xc9tretat,1,2":         "line 2 is not utf-8 text",
		"name,lat,lng\n\"Lake,1,2\nHill,3,4\n": "line 2: a quote is not closed",
		"{\"type\":\n\"FeatureCollection\",":   "line 2: invalid JSON",
		"PK\x03\x04":                           "workbook",
	} {
		_, err := spotimport.ReadRecords(strings.NewReader(content), "utf-8")
		assert.ErrorContains(t, err, expectedCause)
	}
}

func TestEncodingOptionDecodesFile(t *testing.T) {
	env := testenv.New(t)
	importFile(t, env, cleanFile)
	records, err := spotimport.ReadRecords(strings.NewReader("name,lat,lng\n\xc9tretat,49.7,-0.2\n"), "windows-1252")
	require.NoError(t, err)

	plan, err := spotimport.BuildPlan(env.DB, records)

	require.NoError(t, err)
	assert.Equal(t, spotimport.Report{Unchanged: 1}, plan.Report)
}

func TestSecondImportChangesNothing(t *testing.T) {
	env := testenv.New(t)
	importFile(t, env, cleanFile)
	before := listSpots(env)

	importFile(t, env, cleanFile)

	assert.Equal(t, before, listSpots(env))
}

func TestImportUpdatesGivenValuesAndKeepsOthers(t *testing.T) {
	env := testenv.New(t)
	importFile(t, env, "name,lat,lng,description\nÉtretat,49.7,-0.2,Chalk arches.\n")

	report := importFile(t, env, "name,lat,lng,kind\nÉtretat,49.7,-0.2,cliff\n")

	assert.Equal(t, spotimport.Report{Changed: 1}, report)
	assert.Equal(t, "Chalk arches.", listSpots(env)[0].Description)
	assert.Equal(t, openapi.SpotKindCliff, listSpots(env)[0].Kind)
}

func TestImportSkipsNamesakeWithin200Metres(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Etretat", 49.701, -0.2)

	assert.Len(t, importFile(t, env, cleanFile).Duplicates, 1)
	assert.Len(t, listSpots(env), 1)
}

func TestImportSkipsRepeatedRow(t *testing.T) {
	report := importFile(t, testenv.New(t), cleanFile+"Étretat,49.7,-0.2\n")

	assert.Equal(t, spotimport.Report{Added: 1, Duplicates: []spotimport.Problem{{Line: 3, Cause: `"Étretat" repeats line 2`}}}, report)
}

func TestImportKeepsSpotUnpublished(t *testing.T) {
	env := testenv.New(t)
	importFile(t, env, cleanFile)
	require.NoError(t, env.DB.Exec("UPDATE spots SET status = ?", spot.Rejected).Error)

	importFile(t, env, "name,lat,lng,kind\nÉtretat,49.7,-0.2,cliff\n")

	assert.Empty(t, listSpots(env))
}
