package seed_test

import (
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/geocoding"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

type labelledPoint struct {
	Name        string
	Lat, Lng    float64
	CountryCode string
}

type landmarks struct {
	NotAllowed, ProbablyAllowed []labelledPoint
}

func readJSONFile[Content any](t *testing.T, path string) Content {
	t.Helper()
	encoded, err := os.ReadFile(path)
	require.NoError(t, err)
	var content Content
	require.NoError(t, json.Unmarshal(encoded, &content), path)
	return content
}

func isInRestrictingZone(client testenv.Client, point labelledPoint) bool {
	types := listZoneTypesAt(client, orb.Point{point.Lng, point.Lat})
	return slices.ContainsFunc(types, func(zoneType string) bool { return zoneType != "advisory" })
}

// The subtests share one database, because the seed takes about half a minute.
func TestShippedData(t *testing.T) {
	env := testenv.New(t)
	env.SeedShippedData()
	points := readJSONFile[landmarks](t, testenv.GetRepositoryPath("data/fixtures/landmarks.json"))

	t.Run("banned landmarks are in a restricting zone", func(t *testing.T) {
		for _, point := range points.NotAllowed {
			assert.True(t, isInRestrictingZone(env.ForSubtest(t), point), point.Name)
		}
	})
	t.Run("rural points are in no restricting zone", func(t *testing.T) {
		for _, point := range points.ProbablyAllowed {
			assert.False(t, isInRestrictingZone(env.ForSubtest(t), point), point.Name)
		}
	})
	t.Run("at most one border point gets a wrong country", func(t *testing.T) {
		assert.LessOrEqual(t, len(listMisplacedBorderPoints(t, env)), 1)
	})
	t.Run("declared country of each spot equals the computed country", func(t *testing.T) {
		for _, row := range readCatalogue(t) {
			countryCode, err := geocoding.FindCountryCode(env.DB, row.point())
			require.NoError(t, err)
			assert.Equal(t, &row.Country, countryCode, row.ID)
		}
	})
	t.Run("every source name and zone note has a translation", func(t *testing.T) {
		assert.Empty(t, listUntranslatedTexts(t, env, "fr"))
		assert.Empty(t, listUntranslatedTexts(t, env, "de"))
	})
	t.Run("search finds a place by its local name", func(t *testing.T) {
		results := testenv.GetJSON[openapi.SearchResultList](env.ForSubtest(t), "/search?q=m%C3%BCnchen").Items
		assert.Equal(t, "Munich", results[0].Name)
	})
	t.Run("bounds of a country can cross the antimeridian", func(t *testing.T) {
		bounds := testenv.GetJSON[openapi.SearchResultList](env.ForSubtest(t), "/search?q=fiji").Items[0].Bounds
		assert.Greater(t, bounds.West, bounds.East)
	})
}

func listUntranslatedTexts(t *testing.T, env *testenv.Env, language string) (texts []string) {
	t.Helper()
	require.NoError(t, env.DB.Raw(`
		SELECT text FROM zone_sources, LATERAL (SELECT notes FROM zones WHERE source_id = zone_sources.id UNION SELECT name) AS texts (text)
		WHERE NOT EXISTS (SELECT FROM jsonb_object_keys(translations -> ?) AS english WHERE text LIKE replace(english, '{}', '%'))`,
		language).Scan(&texts).Error)
	return texts
}

func listMisplacedBorderPoints(t *testing.T, env *testenv.Env) []string {
	t.Helper()
	var misplaced []string
	for _, point := range readJSONFile[[]labelledPoint](t, testenv.GetRepositoryPath("data/fixtures/border-points.json")) {
		address := testenv.GetJSON[openapi.Address](env.ForSubtest(t), fmt.Sprintf("/geocode/reverse?lat=%f&lng=%f", point.Lat, point.Lng))
		if address.CountryCode == nil || *address.CountryCode != point.CountryCode {
			misplaced = append(misplaced, point.Name)
		}
	}
	t.Log("border points with a wrong country:", misplaced)
	return misplaced
}
