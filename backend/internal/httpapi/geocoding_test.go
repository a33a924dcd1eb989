package httpapi_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/config"
	"hoverspot/internal/geo"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func newPlace(name string, lat, lng float64, population int, alternateNames ...string) geocoding.PlaceEntry {
	place := geocoding.Place{Name: name, CountryCode: "FR", Lat: lat, Lng: lng, Population: population}
	return geocoding.PlaceEntry{Place: place, AlternateNames: alternateNames}
}

func createPlaces(t *testing.T, env *testenv.Env, entries ...geocoding.PlaceEntry) {
	t.Helper()
	for index := range entries {
		entries[index].ID = index + 1
	}
	require.NoError(t, geocoding.ReplacePlaces(env.DB, entries))
}

func searchNames(env *testenv.Env, query, otherParameters string) []string {
	var names []string
	for _, result := range testenv.GetJSON[openapi.SearchResultList](env.Client, "/search?q="+url.QueryEscape(query)+otherParameters).Items {
		names = append(names, result.Name)
	}
	return names
}

func TestSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("Tromsø", 69, 19, 1), newPlace("Saint-Étienne", 45, 4, 1), newPlace("Łódź", 51, 19, 1))

	for query, expected := range map[string]string{"TROMSO": "Tromsø", " saint eti": "Saint-Étienne", "lodz": "Łódź"} {
		assert.Equal(t, []string{expected}, searchNames(env, query, ""), query)
	}
}

func TestSearchMatchesLocalNames(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("Munich", 48, 11, 1, "München", "Мюнхен", "慕尼黑"))

	for _, query := range []string{"münch", "мюнх", "慕尼"} {
		assert.Equal(t, []string{"Munich"}, searchNames(env, query, ""), query)
	}
}

func TestSearchRanksLargerPlaceFirst(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("Parigny", 46, 4, 600), newPlace("Paris", 48.8, 2.3, 2_000_000))

	assert.Equal(t, []string{"Paris", "Parigny"}, searchNames(env, "pari", ""))
}

func TestSearchWithFrequentPrefixFindsLargestAndNearestPlace(t *testing.T) {
	env := testenv.New(t)
	entries := []geocoding.PlaceEntry{newPlace("Sazlarge", 10, 10, 5_000_000), newPlace("Saznear", 48, 2, 500)}
	for index := range 200 {
		entries = append(entries, newPlace(fmt.Sprintf("Saa %d", index), -30, 140, 1000))
	}
	createPlaces(t, env, entries...)

	assert.ElementsMatch(t, []string{"Sazlarge", "Saznear"}, searchNames(env, "sa", "&lat=48&lng=2")[:2])
}

func TestSearchMatchesAnyWordOfApprovedSpot(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Cliffs of Moher", 53, -9)
	env.CreateSpot("Moher Tower", 53, -9.1, makePending)

	assert.Equal(t, []string{"Cliffs of Moher"}, searchNames(env, "moh", ""))
}

func TestSearchRanksNearerSpotFirst(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake Far", -40, 170)
	env.CreateSpot("Lake Near", 48, 2)

	assert.Equal(t, []string{"Lake Near", "Lake Far"}, searchNames(env, "lake", "&lat=47&lng=2"))
}

func TestSearchTreatsSpecialCharactersAsText(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("Paris", 48.8, 2.3, 1))

	for _, query := range []string{"%", "_", "'", `\`, "\x00", "\xff", "🙂", " ", "@prefix ?"} {
		assert.Empty(t, searchNames(env, query, ""), "%q", query)
	}
}

func TestReverseGeocodeMeasuresMetresNotDegrees(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("North", 70.1, 20, 1), newPlace("East", 70, 20.2, 1))

	address := testenv.GetJSON[openapi.Address](env.Client, "/geocode/reverse?lat=70&lng=20")

	assert.Equal(t, "East", address.Place.Name)
	assert.InDelta(t, 7615, *address.DistanceM, 10)
}

func TestReverseGeocodeLooksAcrossAntimeridian(t *testing.T) {
	env := testenv.New(t)
	createPlaces(t, env, newPlace("Near", -16, -179.95, 1), newPlace("Far", -16, 179.5, 1))

	assert.Equal(t, "Near", testenv.GetJSON[openapi.Address](env.Client, "/geocode/reverse?lat=-16&lng=179.95").Place.Name)
}

func TestReverseGeocodeReturnsOnlyCountryFarFromPlaces(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("FR", geo.Bounds{West: 0, South: 40, East: 10, North: 50})
	createPlaces(t, env, newPlace("Paris", 48.8, 2.3, 1))

	assert.Equal(t, openapi.Address{CountryCode: new("FR")}, testenv.GetJSON[openapi.Address](env.Client, "/geocode/reverse?lat=45&lng=2"))
}

func TestReverseGeocodeRejectsInvalidLatitude(t *testing.T) {
	env := testenv.New(t)
	for _, lat := range []string{"91", "NaN", "Inf", "north", ""} {
		env.Get("/geocode/reverse?lng=2&lat="+lat).RequireError(http.StatusBadRequest, apperror.ValidationFailed)
	}
}

// unitedStatesAddress is only sent as header text.
const unitedStatesAddress = "8.8.8.8"

func TestIPLocationUsesAddressFromTrustedProxy(t *testing.T) {
	env := testenv.New(t, func(settings *config.Config) {
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	env.CreateCountry("US", geo.Bounds{West: -120, South: 30, East: -80, North: 50})

	location := testenv.GetJSON[openapi.IPLocation](env.WithHeader("X-Forwarded-For", unitedStatesAddress), "/geo/ip")

	assert.Equal(t, openapi.IPLocation{CountryCode: "US", Lat: 40, Lng: -100, Bounds: openapi.Bounds{West: -120, South: 30, East: -80, North: 50}}, location)
}

func TestIPLocationIgnoresHeaderOfUntrustedClient(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("US", geo.Bounds{West: -120, South: 30, East: -80, North: 50})

	env.WithHeader("X-Forwarded-For", unitedStatesAddress).Get("/geo/ip").RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestIPLocationRecoversWhenItsDatabaseAppears(t *testing.T) {
	const fileName = "ip-country.mmdb"
	env := testenv.New(t, func(settings *config.Config) { settings.DataDirectory = t.TempDir() })
	env.Get("/geo/ip").RequireError(http.StatusServiceUnavailable, apperror.Unavailable)

	require.NoError(t, os.Symlink(testenv.GetRepositoryPath("data/dist/"+fileName), filepath.Join(env.Config.DataDirectory, fileName)))

	env.Get("/geo/ip").RequireError(http.StatusNotFound, apperror.NotFound)
}
