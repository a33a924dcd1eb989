package seed_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/seed"
	"hoverspot/internal/testenv"
)

var smallDataDirectory = map[string]string{
	"countries.geojson": `{"features":[
		{"properties":{"countryCode":"FR","names":["France"]},"geometry":{"type":"Polygon","coordinates":[[[0,40],[9,40],[9,50],[0,50],[0,40]]]}},
		{"properties":{"countryCode":"MA","names":["Morocco"]},"geometry":{"type":"Polygon","coordinates":[[[0,20],[9,20],[9,30],[0,30],[0,20]]]}}]}`,
	"cities500.txt":        "1\tParis\tParis\t\t48.85\t2.35\tP\tPPLC\tFR\t\t11\t\t\t\t2000000\n",
	"admin1CodesASCII.txt": "FR.11\tÎle-de-France\n",
	"country-rules.json": `[
		{"countryCode":"FR","regime":"open","defaultMaxAltitudeM":120,"registration":"none","summary":"Original","reviewedOn":"2027-01-01"},
		{"countryCode":"MA","regime":"banned","registration":"unknown","summary":"Banned","reviewedOn":"2027-01-01"}]`,
	"airports.csv": `ident,type,name,latitude_deg,longitude_deg,iso_country
LARGE,large_airport,Large,45,1,FR
SMALL,small_airport,Small,45,2,FR
HELI,heliport,Heliport,45,3,FR
CLOSED,closed,Closed,45,4,FR
WIDE,medium_airport,Wide,-30,25,ZA
POLE,medium_airport,Pole,-90,0,AQ
DATELINE,small_airport,Date line,-16,179.999,FJ
`,
	"runways.csv":             "airport_ident,length_ft,closed,le_latitude_deg,le_longitude_deg,he_latitude_deg,he_longitude_deg\nLARGE,13000,0,45,0.975,45,1.025\n",
	"airport-distances.csv":   "country_code,airport_distance_m,airfield_distance_m\nZA,10000,0\n",
	"data-dates.json":         `{"airports":"2026-02-16","noFlyAreas":"2027-01-01"}`,
	"no-fly-areas/parks.json": `[{"id":"park","name":"Park","type":"nature","category":"park","polygon":[[6,44],[7,44],[7,45]]}]`,
	"zone-translations.csv":   "source,en,fr,de\nno-fly-areas,Park,Parc,Naturpark\nterritories,Morocco,Maroc,Marokko\n",
	"spots/europe.csv":        "id,name,lat,lng,kind,styles,description\nfr-lake,Lake,46,5,lake,fun,Original\nfr-hill,Hill,47,5,mountain,fpv,Steep\n",
	"drone-models.csv":        "id,maker,name,weight_g,class,weight_basis,has_camera\nmini,Maker,Mini,249,C0,takeoff,true\nmaxi,Maker,Maxi,900,,dry,false\n",
}

// runSeed seeds smallDataDirectory after the replacements, which are pairs of old and new text, and returns the progress text.
func runSeed(env *testenv.Env, replacements ...string) (string, error) {
	files := fstest.MapFS{}
	for path, content := range smallDataDirectory {
		files[path] = &fstest.MapFile{Data: []byte(strings.NewReplacer(replacements...).Replace(content))}
	}
	var progress string
	err := seed.Run(env.DB, files, env.Now(), func(format string, arguments ...any) { progress += fmt.Sprintf(format, arguments...) })
	return progress, err
}

func requireSeed(t *testing.T, env *testenv.Env, replacements ...string) string {
	t.Helper()
	progress, err := runSeed(env, replacements...)
	require.NoError(t, err)
	return progress
}

func newSeededEnv(t *testing.T) *testenv.Env {
	t.Helper()
	env := testenv.New(t)
	requireSeed(t, env)
	return env
}

func listZoneTypesAt(client testenv.Client, point orb.Point) []string {
	var types []string
	path := fmt.Sprintf("/zones?bbox=%f,%f,%[1]f,%[2]f", point.Lon(), point.Lat())
	for _, zone := range testenv.GetJSON[openapi.ZoneList](client, path).Items {
		types = append(types, string(zone.Type))
	}
	return types
}

func listSpots(client testenv.Client) []openapi.Spot {
	return testenv.GetJSON[openapi.SpotList](client, "/spots?bbox=-180,-90,180,90").Items
}

func listRules(client testenv.Client) []openapi.CountryRule {
	return testenv.GetJSON[openapi.CountryRuleList](client, "/country-rules").Items
}

func TestSeedBuildsEstimatedZones(t *testing.T) {
	env := newSeededEnv(t)
	largeAirport := orb.Point{1, 45}

	for name, testCase := range map[string]struct {
		point    orb.Point
		expected []string
	}{
		"beyond a runway end":     {geo.Move(largeAirport, 90, 2800), []string{"prohibited", "controlled"}},
		"beside a runway":         {geo.Move(largeAirport, 0, 1500), []string{"controlled"}},
		"5 km from an airport":    {geo.Move(largeAirport, 0, 5000), []string{"controlled"}},
		"beyond 5 km":             {geo.Move(largeAirport, 0, 5100), nil},
		"national distance":       {geo.Move(orb.Point{25, -30}, 0, 9900), []string{"controlled"}},
		"airfield":                {orb.Point{2, 45}, []string{"restricted"}},
		"heliport":                {orb.Point{3, 45}, []string{"advisory"}},
		"closed airport":          {orb.Point{4, 45}, nil},
		"across the antimeridian": {orb.Point{-179.995, -16}, []string{"restricted"}},
		"around the pole":         {orb.Point{120, -89.97}, []string{"controlled"}},
		"banned country":          {orb.Point{5, 25}, []string{"prohibited"}},
		"no-fly area":             {orb.Point{6.9, 44.1}, []string{"nature"}},
	} {
		assert.ElementsMatch(t, testCase.expected, listZoneTypesAt(env.Client, testCase.point), name)
	}
}

func TestSeedPublishesNoRule(t *testing.T) {
	assert.False(t, listRules(newSeededEnv(t).Client)[0].Published)
}

func TestSecondSeedSkipsEveryStep(t *testing.T) {
	for line := range strings.Lines(requireSeed(t, newSeededEnv(t))) {
		assert.Contains(t, line, "unchanged")
	}
}

func TestSeedUpdatesOnlyChangedSpot(t *testing.T) {
	env := newSeededEnv(t)

	assert.Contains(t, requireSeed(t, env, "Steep", "Flat"), "spots: 1 added or changed, 0 removed")
}

func TestSeedRemovesOnlyItsOwnSpots(t *testing.T) {
	env := newSeededEnv(t)
	env.CreateSpot("Imported", 45, 5)

	assert.Contains(t, requireSeed(t, env, "fr-hill,Hill,47,5,mountain,fpv,Steep\n", ""), "spots: 0 added or changed, 1 removed")
	assert.Len(t, listSpots(env.Client), 2)
}

func TestSeedKeepsSpotUnpublished(t *testing.T) {
	env := newSeededEnv(t)
	require.NoError(t, env.DB.Exec("UPDATE spots SET status = 'rejected'").Error)

	requireSeed(t, env, "Original", "Updated")

	assert.Empty(t, listSpots(env.Client))
}

func TestSeedUpdatesRule(t *testing.T) {
	env := newSeededEnv(t)

	requireSeed(t, env, "Original", "Updated")

	assert.Equal(t, "Updated", listRules(env.Client)[0].Summary)
}

func TestSeedKeepsRuleThatReviewerEdited(t *testing.T) {
	env := newSeededEnv(t)
	require.NoError(t, env.DB.Exec("UPDATE country_rules SET summary = 'Edited', edited_at = now()").Error)

	requireSeed(t, env, "Original", "Updated")

	assert.Equal(t, "Edited", listRules(env.Client)[0].Summary)
}

func TestSeedAppliesBanToRuleThatReviewerEdited(t *testing.T) {
	env := newSeededEnv(t)
	require.NoError(t, env.DB.Exec("UPDATE country_rules SET publication_override = true, edited_at = now()").Error)

	requireSeed(t, env, `"open"`, `"banned"`)

	assert.Equal(t, openapi.RegimeBanned, listRules(env.Client)[0].Regime)
	assert.False(t, listRules(env.Client)[0].Published)
}

func TestDroneModelsSinceCursorReturnsOnlyChanges(t *testing.T) {
	env := newSeededEnv(t)
	cursor := testenv.GetJSON[openapi.DroneModelList](env.Client, "/drone-models").Cursor

	requireSeed(t, env, "Mini,249", "Mini,248")

	changed := testenv.GetJSON[openapi.DroneModelList](env.Client, "/drone-models?since="+url.QueryEscape(cursor.Format(time.RFC3339Nano))).Items
	require.Len(t, changed, 1)
	assert.Equal(t, 248, changed[0].WeightG)
}

func TestSeedNamesInvalidRecord(t *testing.T) {
	_, err := runSeed(testenv.New(t), "lake,fun", "lake,racing")

	assert.ErrorContains(t, err, `spot "fr-lake": style "racing"`)
}

func TestSeedWithoutDataNamesBuildCommand(t *testing.T) {
	env := testenv.New(t)

	assert.ErrorContains(t, seed.Run(env.DB, fstest.MapFS{}, env.Now(), t.Logf), "npm run data:build")
}
