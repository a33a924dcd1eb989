package seed_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func getSource(t *testing.T, env *testenv.Env, id string) openapi.ZoneSource {
	t.Helper()
	for _, source := range testenv.GetJSON[openapi.ZoneSourceList](env.Client, "/zone-sources").Items {
		if source.ID == id {
			return source
		}
	}
	require.FailNow(t, fmt.Sprintf("source %q does not exist", id))
	return openapi.ZoneSource{}
}

func getSpotAtLatitude(env *testenv.Env, lat int) openapi.Spot {
	return testenv.GetJSON[openapi.SpotList](env.Client, fmt.Sprintf("/spots?bbox=0,%d,9,%[1]d", lat)).Items[0]
}

func TestSourceHasOnlyItsOwnTranslations(t *testing.T) {
	env := newSeededEnv(t)

	expected := map[string]map[string]string{"fr": {"Park": "Parc"}, "de": {"Park": "Naturpark"}}
	assert.Equal(t, expected, getSource(t, env, "no-fly-areas").Translations)
}

func TestSeedUpdatesSourceTranslation(t *testing.T) {
	env := newSeededEnv(t)

	requireSeed(t, env, "Naturpark", "Nationalpark")

	assert.Equal(t, "Nationalpark", getSource(t, env, "no-fly-areas").Translations["de"]["Park"])
}

func TestSeedAddsDescriptionTranslationsToStoredSpot(t *testing.T) {
	env := newSeededEnv(t)

	requireSeed(t, env, "description\n", "description,description_fr,description_de\n", "fun,Original", "fun,Original,,", "Steep", "Steep,Raide,Steil")

	assert.Equal(t, map[string]string{"fr": "Raide", "de": "Steil"}, getSpotAtLatitude(env, 47).DescriptionTranslations)
}

func TestSpotWithoutTranslationColumnsHasNoTranslations(t *testing.T) {
	assert.Empty(t, getSpotAtLatitude(newSeededEnv(t), 47).DescriptionTranslations)
}
