package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func listTileCorners(plan openapi.RegionPlan) [][2]int {
	var corners [][2]int
	for _, tile := range plan.Tiles {
		corners = append(corners, [2]int{tile.West, tile.South})
	}
	return corners
}

func TestRegionPlanCoversBbox(t *testing.T) {
	plan := testenv.GetJSON[openapi.RegionPlan](testenv.New(t).SignUp().Client, "/regions/plan?bbox=-0.5,48.2,1,48.8")

	assert.Equal(t, [][2]int{{-1, 48}, {0, 48}}, listTileCorners(plan))
}

func TestRegionPlanCrossesAntimeridian(t *testing.T) {
	plan := testenv.GetJSON[openapi.RegionPlan](testenv.New(t).SignUp().Client, "/regions/plan?bbox=179.5,-17,-179.5,-16")

	assert.Equal(t, [][2]int{{-180, -17}, {179, -17}}, listTileCorners(plan))
	assert.Equal(t, openapi.Bounds{West: 179, South: -17, East: -179, North: -16}, plan.Bounds)
}

func TestRegionPlanCoversCountry(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("LU", geo.Bounds{West: 5.7, South: 49.4, East: 6.5, North: 49.9})

	plan := testenv.GetJSON[openapi.RegionPlan](env.SignUp().Client, "/regions/plan?countryCode=LU")

	assert.Equal(t, [][2]int{{5, 49}, {6, 49}}, listTileCorners(plan))
}

func TestRegionPlanCountsZoneInTwoTilesOnce(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2.5, 48.2, 3.5, 48.4)))

	assert.Equal(t, 1, testenv.GetJSON[openapi.RegionPlan](env.SignUp().Client, "/regions/plan?bbox=2,48,4,49").ZoneCount)
}

func TestRegionPlanEstimatesTileSize(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2.1, 48.2, 2.2, 48.4)))
	env.CreateSpot("Lake", 48.5, 2.5)
	pilot := env.SignUpWithPlus()

	plan := testenv.GetJSON[openapi.RegionPlan](pilot.Client, "/regions/plan?bbox=2,48,3,49")

	assert.InEpsilon(t, len(pilot.Get("/regions/tile?west=2&south=48").Body), plan.Tiles[0].SizeBytes, 1)
}

func TestRegionPlanRefusesTooManyTiles(t *testing.T) {
	testenv.New(t).SignUp().Get("/regions/plan?bbox=0,0,71,50").RequireError(http.StatusBadRequest, apperror.RegionTooLarge)
}

func TestRegionPlanRequiresExactlyOneParameter(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	pilot.Get("/regions/plan").RequireError(http.StatusBadRequest, apperror.ValidationFailed)
	pilot.Get("/regions/plan?bbox=0,0,1,1&countryCode=FR").RequireError(http.StatusBadRequest, apperror.ValidationFailed)
}

func TestRegionPlanOfUnknownCountryReturnsNotFound(t *testing.T) {
	testenv.New(t).SignUp().Get("/regions/plan?countryCode=ZZ").RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestRegionTileRequiresPlus(t *testing.T) {
	testenv.New(t).SignUp().Get("/regions/tile?west=2&south=48").RequireError(http.StatusForbidden, apperror.PlusRequired)
}

func TestRegionTileHoldsPublicContent(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2.4, 48.4, 3.5, 48.6)))
	env.CreateSpot("Approved", 48.5, 2.5)
	env.CreateSpot("Pending", 48.5, 2.6, makePending)
	env.CreateSpot("Other tile", 48.5, 3.5)
	createPlaces(t, env, newPlace("Melun", 48.54, 2.66, 40_000))

	tile := testenv.GetJSON[openapi.RegionTile](env.SignUpWithPlus().Client, "/regions/tile?west=2&south=48")

	require.Len(t, tile.Spots, 1)
	assert.Len(t, tile.Spots[0].Zones, 1)
	assert.Len(t, tile.Zones, 1)
	assert.Len(t, tile.Places, 1)
	assert.Equal(t, []string{"FR"}, tile.PublishedCountryCodes)
}
