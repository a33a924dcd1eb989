package airspace_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

var (
	source      = testenv.NewOfficialSource("official", "FR")
	square      = testenv.NewRectangle(0, 0, 1, 1)
	widerSquare = testenv.NewRectangle(0, 0, 2, 1)
)

func listZones(env *testenv.Env) []openapi.Zone {
	return testenv.GetJSON[openapi.ZoneList](env.Client, "/zones?bbox=0,0,1,1").Items
}

func updateAllZones(t *testing.T, env *testenv.Env, values map[string]any) {
	t.Helper()
	require.NoError(t, env.DB.Model(&airspace.Zone{}).Where("true").Updates(values).Error)
}

func TestReplaceCountsEachKindOfChange(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("same", square), testenv.NewZoneDraft("changed", square), testenv.NewZoneDraft("removed", square))

	changes := env.ReplaceZones(source, testenv.NewZoneDraft("same", square), testenv.NewZoneDraft("changed", widerSquare), testenv.NewZoneDraft("added", square))

	assert.Equal(t, airspace.ZoneChanges{Added: 1, Changed: 1, Removed: 1, Unchanged: 1}, changes)
	assert.Len(t, listZones(env), 3)
}

func TestChangedZoneKeepsIDAndGetsNextVersion(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("zone", square))
	before := listZones(env)[0]

	env.ReplaceZones(source, testenv.NewZoneDraft("zone", widerSquare))

	after := listZones(env)[0]
	assert.Equal(t, before.ID, after.ID)
	assert.Equal(t, 2, after.Version)
	assert.NotEqual(t, before.Geometry, after.Geometry)
}

func TestReplaceKeepsReviewerEditOfChangedZone(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("zone", square))
	updateAllZones(t, env, map[string]any{"name": "Edited", "reviewed_at": env.Now()})

	changes := env.ReplaceZones(source, testenv.NewZoneDraft("zone", widerSquare))

	assert.Equal(t, airspace.ZoneChanges{Kept: 1}, changes)
	assert.Equal(t, "Edited", listZones(env)[0].Name)
}

func TestReplaceKeepsReviewerEditOfDroppedZone(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("zone", square))
	updateAllZones(t, env, map[string]any{"reviewed_at": env.Now()})

	env.ReplaceZones(source)

	assert.Len(t, listZones(env), 1)
}

func TestReplaceKeepsReviewerDeletion(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("zone", square))
	updateAllZones(t, env, map[string]any{"reviewed_at": env.Now(), "deleted_at": env.Now()})

	env.ReplaceZones(source, testenv.NewZoneDraft("zone", widerSquare))

	assert.Empty(t, listZones(env))
}

func TestReplaceWithInvalidPolygonChangesNothing(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("old", square))
	selfIntersecting := geo.Polygon{{{0, 0}, {1, 1}, {1, 0}, {0, 1}, {0, 0}}}

	_, err := airspace.ReplaceSourceZones(env.DB, source, []airspace.ZoneDraft{testenv.NewZoneDraft("new", selfIntersecting)}, env.Now())

	require.Error(t, err)
	assert.Equal(t, "old", listZones(env)[0].Name)
}

func TestReplaceRefusesDuplicateKeys(t *testing.T) {
	env := testenv.New(t)
	draft := testenv.NewZoneDraft("zone", square)

	_, err := airspace.ReplaceSourceZones(env.DB, source, []airspace.ZoneDraft{draft, draft}, env.Now())

	assert.ErrorContains(t, err, `two zones with key "zone"`)
}

// A different hash would make the next import read every zone that a reviewer changed as revised by its source.
func TestContentHashEqualsThatOfFirstRelease(t *testing.T) {
	env := testenv.New(t)
	env.ReplaceZones(source, testenv.NewZoneDraft("Airport", testenv.NewRectangle(6.5, 45.5, 7.5, 46.5)))

	var hash string
	require.NoError(t, env.DB.Raw("SELECT encode(content_hash, 'hex') FROM zones").Scan(&hash).Error)
	assert.Equal(t, "db526c5ab0ee13ac28dc1ca5216cb920597ce771bd113ed62773c82ea2a766d7", hash)
}
