package review_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/review"
	"hoverspot/internal/testenv"
)

const (
	zonesCollection = "review/zones"
	squareRing      = "[[6,45],[8,45],[8,47],[6,47],[6,45]]"
)

func newZoneInput(name, rings string, version *int) openapi.ZoneInput {
	return openapi.ZoneInput{
		Name: name, Type: openapi.ZoneTypeProhibited, Authority: "FOCA", Version: version,
		Geometry: json.RawMessage(`{"type":"Polygon","coordinates":[` + rings + `]}`),
	}
}

func putZone(reviewer testenv.Account, id uuid.UUID, name string, version *int) testenv.Response {
	return reviewer.Put(zonesCollection, id, newZoneInput(name, squareRing, version))
}

func deleteZone(reviewer testenv.Account, id uuid.UUID, version int) testenv.Response {
	return reviewer.Send(http.MethodDelete, fmt.Sprintf("/review/zones/%s?version=%d", id, version), nil)
}

func setUpZone(t *testing.T) (testenv.Account, uuid.UUID) {
	reviewer, id := testenv.New(t).SignUpReviewer(), uuid.New()
	putZone(reviewer, id, "Airshow", nil).RequireStatus(http.StatusOK)
	return reviewer, id
}

func listPublicZones(client testenv.Client) []openapi.Zone {
	return testenv.GetJSON[openapi.ZoneList](client, "/zones?bbox=6.5,45.5,7,46").Items
}

func getChanges(reviewer testenv.Account, id uuid.UUID) []openapi.ZoneChange {
	return testenv.GetJSON[openapi.ZoneDetail](reviewer.Client, fmt.Sprint("/review/zones/", id)).Changes
}

func TestDrawnZoneAppliesToCachedSpot(t *testing.T) {
	env := testenv.New(t)
	env.CreateSpot("Lake", 46, 7)
	require.Empty(t, testenv.GetJSON[openapi.SpotList](env.Client, "/spots?bbox=6,45,8,47").Items[0].Zones)

	putZone(env.SignUpReviewer(), uuid.New(), "Airshow", nil).RequireStatus(http.StatusOK)

	assert.Len(t, testenv.GetJSON[openapi.SpotList](env.Client, "/spots?bbox=6,45,8,47").Items[0].Zones, 1)
}

func TestInvalidPolygonIsRefusedWithCause(t *testing.T) {
	reviewer := testenv.New(t).SignUpReviewer()
	for rings, expectedCause := range map[string]string{
		"[[0,0],[1,1],[1,0],[0,1],[0,0]]":             "Self-intersection",
		"[[0,0],[1,0],[1,1],[0,1]]":                   "not closed",
		"[[0,0],[0,0],[0,0],[0,0]]":                   "Too few points",
		"[[0,0],[1,0],[1,91],[0,0]]":                  "outside the range",
		"[[179,0],[-179,0],[-179,1],[179,1],[179,0]]": "crosses 180",
		squareRing + ",[[0,0],[1,0],[1,1],[0,0]]":     "Hole lies outside",
	} {
		body := reviewer.Put(zonesCollection, uuid.New(), newZoneInput("Airshow", rings, nil)).RequireError(http.StatusBadRequest, apperror.InvalidGeometry)

		assert.Contains(t, body.Fields["geometry"], expectedCause)
	}
}

func TestWindowThatEndsBeforeItStartsIsRefused(t *testing.T) {
	input := newZoneInput("Airshow", squareRing, nil)
	input.ValidFrom, input.ValidTo = new(time.Now().Add(time.Hour)), new(time.Now())

	testenv.New(t).SignUpReviewer().Put(zonesCollection, uuid.New(), input).RequireInvalidField("validTo")
}

func TestEditClearsAltitude(t *testing.T) {
	reviewer, id, input := testenv.New(t).SignUpReviewer(), uuid.New(), newZoneInput("Airshow", squareRing, nil)
	input.MaxAltitudeM = new(0)
	require.Equal(t, new(0), testenv.PutJSON[openapi.Zone](reviewer.Client, zonesCollection, id, input).MaxAltitudeM)

	assert.Nil(t, testenv.Decode[openapi.Zone](putZone(reviewer, id, "Airshow", new(1)).RequireStatus(http.StatusOK)).MaxAltitudeM)
}

func TestReplayedZoneCreateAddsNoChange(t *testing.T) {
	reviewer, id := setUpZone(t)

	putZone(reviewer, id, "Airshow", nil).RequireStatus(http.StatusOK)

	assert.Len(t, getChanges(reviewer, id), 1)
}

func TestEditWithoutVersionIsRefused(t *testing.T) {
	reviewer, id := setUpZone(t)

	putZone(reviewer, id, "Edited", nil).RequireError(http.StatusConflict, apperror.VersionConflict)
}

func TestOnlyOneOfTwoConcurrentZoneEditsApplies(t *testing.T) {
	reviewer, id := setUpZone(t)

	statuses := testenv.SendConcurrently(2, func(index int) testenv.Response { return putZone(reviewer, id, fmt.Sprint("Edit ", index), new(1)) })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestDeleteOfStaleVersionIsRefused(t *testing.T) {
	reviewer, id := setUpZone(t)
	putZone(reviewer, id, "Edited", new(1)).RequireStatus(http.StatusOK)

	deleteZone(reviewer, id, 1).RequireError(http.StatusConflict, apperror.VersionConflict)
}

func TestEditOfDeletedZoneReturnsGone(t *testing.T) {
	reviewer, id := setUpZone(t)
	deleteZone(reviewer, id, 1).RequireStatus(http.StatusNoContent)

	putZone(reviewer, id, "Edited", new(1)).RequireError(http.StatusGone, apperror.Deleted)
}

func TestHistoryRecordsEachChangeWithReviewer(t *testing.T) {
	reviewer, id := setUpZone(t)
	putZone(reviewer, id, "Edited", new(1)).RequireStatus(http.StatusOK)
	deleteZone(reviewer, id, 2).RequireStatus(http.StatusNoContent)

	var entries []string
	for _, change := range getChanges(reviewer, id) {
		entries = append(entries, fmt.Sprint(change.Action, " by ", *change.ReviewerName))
	}

	assert.Equal(t, []string{"deleted by Test pilot", "edited by Test pilot", "created by Test pilot"}, entries)
}

func TestHistoryOutlivesAccountOfReviewer(t *testing.T) {
	env := testenv.New(t)
	reviewer, id := env.SignUpReviewer(), uuid.New()
	putZone(reviewer, id, "Airshow", nil).RequireStatus(http.StatusOK)

	reviewer.Send(http.MethodDelete, "/me", openapi.AccountDeletion{Password: testenv.Password}).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getChanges(env.SignUpReviewer(), id)[0].ReviewerName)
}

func TestEditedZonesArePagedLatestFirst(t *testing.T) {
	reviewer, oldestID := setUpZone(t)
	for range review.PageSize {
		putZone(reviewer, uuid.New(), "Later", nil).RequireStatus(http.StatusOK)
	}

	cursor := testenv.GetJSON[openapi.ZonePage](reviewer.Client, "/review/zones").NextCursor
	lastPage := testenv.GetJSON[openapi.ZonePage](reviewer.Client, "/review/zones?cursor="+*cursor).Items

	require.Len(t, lastPage, 1)
	assert.Equal(t, oldestID, lastPage[0].ID)
}

func importZone(env *testenv.Env, eastLng float64) uuid.UUID {
	env.ReplaceZones(testenv.NewOfficialSource("ch", "CH"), testenv.NewZoneDraft("Imported", testenv.NewRectangle(6, 45, eastLng, 47)))
	return airspace.ComputeZoneID("ch", "Imported")
}

func TestLaterImportKeepsEdit(t *testing.T) {
	env := testenv.New(t)
	putZone(env.SignUpReviewer(), importZone(env, 8), "Edited", new(1)).RequireStatus(http.StatusOK)

	importZone(env, 9)

	assert.Equal(t, "Edited", listPublicZones(env.Client)[0].Name)
}

func TestLaterImportKeepsDeletion(t *testing.T) {
	env := testenv.New(t)
	deleteZone(env.SignUpReviewer(), importZone(env, 8), 1).RequireStatus(http.StatusNoContent)

	importZone(env, 9)

	assert.Empty(t, listPublicZones(env.Client))
}
