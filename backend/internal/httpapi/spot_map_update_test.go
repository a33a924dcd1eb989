package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/spot"
	"hoverspot/internal/testenv"
)

var cachedPaths = []string{
	"/spots?bbox=1,1,2,2", worldSpotsPath, "/search?q=lake+1", "/zones?bbox=1,1,2,2", "/regions/plan?bbox=1,1,3,3",
	"/regions/tile?west=1&south=1",
}

// applyRandomMapChange writes a spot or the zones, or lets zones expire. Positions repeat, and lie on zone edges.
func applyRandomMapChange(t *testing.T, env *testenv.Env, random *rand.Rand) {
	t.Helper()
	pickDegrees := func() float64 { return float64(random.IntN(4)) }
	name := fmt.Sprint("Lake ", random.IntN(12))
	switch random.IntN(8) {
	case 0:
		require.NoError(t, env.DB.Exec("DELETE FROM spots WHERE name = ?", name).Error)
	case 1:
		require.NoError(t, env.DB.Exec("UPDATE spots SET name = 'Lake 0', lat = ? WHERE name = ?", pickDegrees(), name).Error)
	case 2:
		status := []spot.Status{spot.Approved, spot.Rejected}[random.IntN(2)]
		require.NoError(t, env.DB.Exec("UPDATE spots SET status = ? WHERE name = ?", status, name).Error)
	case 3:
		drafts := make([]airspace.ZoneDraft, random.IntN(4))
		for index := range drafts {
			west, south := pickDegrees(), pickDegrees()
			drafts[index] = testenv.NewZoneDraft(fmt.Sprint(index), testenv.NewRectangle(west, south, west+1, south+1))
			drafts[index].ValidTo = new(env.Now().Add(time.Duration(index)*time.Hour + 30*time.Minute))
		}
		env.ReplaceZones(frenchSource, drafts...)
	case 4:
		env.AdvanceClock(time.Hour)
	default:
		env.CreateSpot(name, pickDegrees(), pickDegrees())
	}
}

func TestRunningInstanceAnswersAsNewInstanceAfterRandomChanges(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	pilot := env.SignUpWithPlus()
	random := rand.New(rand.NewPCG(1, 2))

	for round := range 40 {
		for range 1 + random.IntN(4) {
			applyRandomMapChange(t, env, random)
		}

		newInstance := env.StartInstance().WithToken(pilot.Token)
		for _, path := range cachedPaths {
			expected := newInstance.Get(path).RequireStatus(http.StatusOK).Body
			require.Equal(t, string(expected), string(pilot.Get(path).Body), "round %d, %s", round, path)
		}
	}
}

func TestListSpotsFollowsWriteThatStartsFirstAndCommitsLast(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(10, 10, 11, 11)))
	tx := env.DB.Begin()
	require.NoError(t, tx.Exec("UPDATE zones SET geometry = ST_MakeEnvelope(2, 48, 3, 49, 4326)").Error)
	env.CreateCountryRule("FR")
	require.Empty(t, listZonesOfOnlySpot(t, env.Client))

	require.NoError(t, tx.Commit().Error)

	assert.Len(t, listZonesOfOnlySpot(t, env.Client), 1)
}

func TestListSpotsFollowsChangeOlderThanHistory(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	require.Empty(t, listZonesOfOnlySpot(t, env.Client))
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	require.NoError(t, env.DB.Exec("ALTER TABLE map_revision_history ALTER number RESTART WITH 5000").Error)
	env.CreateCountryRule("FR")

	assert.Len(t, listZonesOfOnlySpot(t, env.Client), 1)
}

func TestListSpotsFollowsTruncationOfZones(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))
	require.Len(t, listZonesOfOnlySpot(t, env.Client), 1)

	require.NoError(t, env.DB.Exec("TRUNCATE zones CASCADE").Error)

	assert.Empty(t, listZonesOfOnlySpot(t, env.Client))
}

func TestListSpotsReturnsEverySpotAtOnePosition(t *testing.T) {
	env := testenv.New(t)
	for range 40 {
		env.CreateSpot("Lake", 48.5, 2.5)
	}

	assert.Len(t, listSpotNames(env.Client, "/spots?bbox=2.5,48.5,2.5,48.5"), 40)
}

func TestListSpotsETagMatchesOnlyUntilZoneChange(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 48.5, 2.5)
	revalidating := env.WithHeader("If-None-Match", env.Get(worldSpotsPath).Header.Get("ETag"))
	revalidating.Get(worldSpotsPath).RequireStatus(http.StatusNotModified)

	env.ReplaceZones(frenchSource, testenv.NewZoneDraft("zone", testenv.NewRectangle(2, 48, 3, 49)))

	assert.Len(t, listZonesOfOnlySpot(t, revalidating), 1)
}
