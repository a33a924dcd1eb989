package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

const (
	cachedZonesPath = "/zones?bbox=2,48,3,49"
	cachedTilePath  = "/regions/tile?west=2&south=48"
)

func TestCachedZonesFollowWithdrawalOfRule(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))
	require.Equal(t, []string{"FR"}, testenv.GetJSON[openapi.ZoneList](env.Client, cachedZonesPath).PublishedCountryCodes)

	require.NoError(t, env.DB.Exec("UPDATE country_rules SET publication_override = false").Error)

	assert.Empty(t, testenv.GetJSON[openapi.ZoneList](env.Client, cachedZonesPath).PublishedCountryCodes)
}

func TestCachedZonesFollowExpiryOfSource(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	distantZone := testenv.NewZoneDraft("zone", testenv.NewRectangle(5, 45, 6, 46))
	distantZone.ValidTo = new(env.Now().Add(time.Hour))
	env.ReplaceZones(frenchSource, distantZone)
	require.Equal(t, []string{"FR"}, testenv.GetJSON[openapi.ZoneList](env.Client, cachedZonesPath).PublishedCountryCodes)

	env.AdvanceClock(2 * time.Hour)

	assert.Empty(t, testenv.GetJSON[openapi.ZoneList](env.Client, cachedZonesPath).PublishedCountryCodes)
}

func TestCachedRegionTileFollowsNewZone(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUpWithPlus()
	require.Empty(t, testenv.GetJSON[openapi.RegionTile](pilot.Client, cachedTilePath).Zones)

	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	assert.Len(t, testenv.GetJSON[openapi.RegionTile](pilot.Client, cachedTilePath).Zones, 1)
}

func TestCachedRegionTileStillRequiresPlus(t *testing.T) {
	env := testenv.New(t)
	env.SignUpWithPlus().Get(cachedTilePath).RequireStatus(http.StatusOK)

	env.SignUp().Get(cachedTilePath).RequireStatus(http.StatusForbidden)
}

func TestCompressedResponseIsDecompressedForClientWithoutGzip(t *testing.T) {
	env := testenv.New(t)
	for range 10 {
		env.CreateSpot("Lake", 48.5, 2.5)
	}
	expected := env.Get(worldSpotsPath).Body

	response := env.WithHeader("Accept-Encoding", "identity").Get(worldSpotsPath)

	assert.Equal(t, string(expected), string(response.Body))
}
