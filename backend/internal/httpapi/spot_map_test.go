package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/spot"
	"hoverspot/internal/testenv"
)

const worldSpotsPath = "/spots?bbox=-180,-90,180,90"

func makePending(stored *spot.Spot) { stored.Status = spot.Pending }

func listSpotNames(client testenv.Client, path string) []string {
	var names []string
	for _, item := range testenv.GetJSON[openapi.SpotList](client, path).Items {
		names = append(names, item.Name)
	}
	return names
}

func listZonesOfOnlySpot(t *testing.T, client testenv.Client) []openapi.ZoneSummary {
	t.Helper()
	items := testenv.GetJSON[openapi.SpotList](client, worldSpotsPath).Items
	require.Len(t, items, 1)
	return items[0].Zones
}

func TestListSpotsReturnsOnlyApprovedSpotsInBbox(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Inside", 48.5, 2.5)
	env.CreateSpot("Outside", 50, 2.5)
	env.CreateSpot("Pending", 48.5, 2.6, makePending)

	assert.Equal(t, []string{"Inside"}, listSpotNames(env.Client, "/spots?bbox=2,48,3,49"))
}

func TestListSpotsAcrossAntimeridian(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("West", -17, 179)
	env.CreateSpot("East", -17, -179)
	env.CreateSpot("Opposite", -17, 0)

	assert.ElementsMatch(t, []string{"West", "East"}, listSpotNames(env.Client, "/spots?bbox=170,-20,-170,-10"))
}

func TestListSpotsSelectsAnyOfStyles(t *testing.T) {
	env := testenv.New(t)
	for _, style := range spot.Styles {
		env.CreateSpot(style, 1, 1, func(stored *spot.Spot) { stored.Styles = []string{style} })
	}

	assert.ElementsMatch(t, []string{"fpv", "fun"}, listSpotNames(env.Client, worldSpotsPath+"&styles=fpv,fun"))
}

func TestListSpotsOmitsZoneWhoseHoleContainsSpot(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	withHole := append(testenv.NewRectangle(2, 48, 3, 49), testenv.NewRectangle(2.4, 48.4, 2.6, 48.6)[0])
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("ring", withHole))

	assert.Empty(t, listZonesOfOnlySpot(t, env.Client))
}

func TestListSpotsIncludesZoneWhoseBoundaryContainsSpot(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48, 2.5)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	assert.Len(t, listZonesOfOnlySpot(t, env.Client), 1)
}

func TestListSpotsOnEveryInstanceFollowsZoneChange(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	instances := []testenv.Client{env.Client, env.StartInstance()}
	for _, instance := range instances {
		require.Empty(t, listZonesOfOnlySpot(t, instance))
	}

	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	for _, instance := range instances {
		assert.Len(t, listZonesOfOnlySpot(t, instance), 1)
	}
}

func TestListSpotsDropsUnpublishedSpot(t *testing.T) {
	env := testenv.New(t)
	stored := env.CreateSpot("Lake", 48.5, 2.5)
	require.Len(t, listSpotNames(env.Client, worldSpotsPath), 1)

	require.NoError(t, env.DB.Model(&stored).Update("status", spot.Rejected).Error)

	assert.Empty(t, listSpotNames(env.Client, worldSpotsPath))
}

func TestListSpotsFollowsExpiryWithoutWrite(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	env.CreateSpot("Lake", 48.5, 2.5)
	draft := testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49))
	draft.ValidTo = new(env.Now().Add(time.Hour))
	env.ReplaceZones(frenchSource, draft)
	require.Equal(t, []string{"FR"}, testenv.GetJSON[openapi.SpotList](env.Client, worldSpotsPath).PublishedCountryCodes)

	env.AdvanceClock(2 * time.Hour)

	list := testenv.GetJSON[openapi.SpotList](env.Client, worldSpotsPath)
	assert.Empty(t, list.Items[0].Zones)
	assert.Empty(t, list.PublishedCountryCodes)
}

func TestPublishedCountryNeverAppearsWithoutItsZones(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	env.CreateSpot("Lake", 48.5, 2.5)
	withdrawnSource := frenchSource
	withdrawnSource.PublishesRules = false
	drafts := []airspace.ZoneDraft{testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49))}
	writerResult := make(chan error, 1)
	go func() {
		var err error
		for round := 0; round < 15 && err == nil; round++ {
			if _, err = airspace.ReplaceSourceZones(env.DB, frenchSource, drafts, env.Now()); err == nil {
				_, err = airspace.ReplaceSourceZones(env.DB, withdrawnSource, nil, env.Now())
			}
		}
		writerResult <- err
	}()

	for len(writerResult) == 0 {
		spots := testenv.GetJSON[openapi.SpotList](env.Client, worldSpotsPath)
		assert.Len(t, spots.Items[0].Zones, len(spots.PublishedCountryCodes))
		zones := testenv.GetJSON[openapi.ZoneList](env.Client, "/zones?bbox=2,48,3,49")
		assert.Len(t, zones.Items, len(zones.PublishedCountryCodes))
	}
	require.NoError(t, <-writerResult)
}

func TestTruncatedSpotListKeepsRemoteSpot(t *testing.T) {
	env := testenv.New(t)
	entries := []spot.CatalogueEntry{{Key: "remote", Name: "Remote", Point: orb.Point{150, -30}, Kind: spot.KindOther}}
	for index := range 2 * spot.MaxMapSpots {
		point := orb.Point{2 + float64(index%100)/100, 48 + float64(index/100)/100}
		entries = append(entries, spot.CatalogueEntry{Key: fmt.Sprint(index), Name: "Dense", Point: point, Kind: spot.KindOther})
	}
	_, err := spot.UpsertCatalogue(env.DB, entries, false, env.Now())
	require.NoError(t, err)

	list := testenv.GetJSON[openapi.SpotList](env.Client, worldSpotsPath)

	assert.True(t, list.Truncated)
	assert.Len(t, list.Items, spot.MaxMapSpots)
	assert.True(t, slices.ContainsFunc(list.Items, func(item openapi.Spot) bool { return item.Name == "Remote" }))
}

func TestGetSpotReturnsSameZonesAsList(t *testing.T) {
	env := testenv.New(t)
	stored := env.CreateSpot("Lake", 48.5, 2.5)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	detail := testenv.GetJSON[openapi.SpotDetail](env.Client, "/spots/"+stored.ID.String())

	require.Len(t, detail.Zones, 1)
	assert.Equal(t, listZonesOfOnlySpot(t, env.Client), detail.Zones)
}

func TestGetPendingSpotReturnsNotFoundForGuest(t *testing.T) {
	env := testenv.New(t)
	stored := env.CreateSpot("Lake", 48.5, 2.5, makePending)

	env.Get("/spots/"+stored.ID.String()).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestGetSpotRejectsMalformedID(t *testing.T) {
	testenv.New(t).Get("/spots/not-a-uuid").RequireError(http.StatusBadRequest, apperror.ValidationFailed)
}
