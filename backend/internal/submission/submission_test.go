package submission_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/spot"
	"hoverspot/internal/submission"
	"hoverspot/internal/testenv"
)

func editSpot(pilot testenv.Account, stored openapi.Spot, name string) openapi.Spot {
	return testenv.PutJSON[openapi.Spot](pilot.Client, "spots", stored.ID, testenv.NewSpotEdit(stored, name))
}

func setUpDecidedSpot(t *testing.T, action string) (testenv.Account, openapi.Spot) {
	env := testenv.New(t)
	pilot := env.SignUp()
	return pilot, env.SignUpReviewer().RequireDecision(action, pilot.SubmitSpot("Lake"))
}

func TestSubmissionIsListedAsPending(t *testing.T) {
	pilot := testenv.New(t).SignUp()
	pilot.SubmitSpot("Lake")

	assert.Equal(t, openapi.SpotStatusPending, testenv.GetJSON[openapi.SpotList](pilot.Client, "/me/spots").Items[0].Status)
}

func TestServerDerivesCountryAndZones(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("CH", geo.Bounds{West: 6, South: 45, East: 10, North: 48})
	env.ReplaceZones(testenv.NewOfficialSource("ch", "CH"), testenv.NewZoneDraft("Reserve", testenv.NewRectangle(6, 45, 8, 47)))

	submitted := env.SignUp().SubmitSpot("Lake")

	assert.Equal(t, new("CH"), submitted.CountryCode)
	assert.Len(t, submitted.Zones, 1)
}

func TestNameIsMeasuredWithoutSurroundingSpaces(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	pilot.Put("spots", uuid.New(), pilot.NewSpotInput(" ab ")).RequireInvalidField("name")
}

func TestReorderingPhotosIsAnEdit(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	input := pilot.NewSpotInput("Lake")
	input.PhotoIds = append(input.PhotoIds, pilot.UploadPhoto(media.SpotPhoto))
	edit := testenv.NewSpotEdit(testenv.PutJSON[openapi.Spot](pilot.Client, "spots", id, input), "Lake")
	slices.Reverse(edit.PhotoIds)

	edited := testenv.PutJSON[openapi.Spot](pilot.Client, "spots", id, edit)

	assert.Equal(t, edit.PhotoIds, edited.PhotoIds)
	assert.Equal(t, 2, edited.Version)
}

func TestEditReturnsApprovedSpotToPending(t *testing.T) {
	pilot, approved := setUpDecidedSpot(t, "approve")

	assert.Equal(t, openapi.SpotStatusPending, editSpot(pilot, approved, "Edited").Status)
}

func TestUnchangedEditKeepsSpotApproved(t *testing.T) {
	pilot, approved := setUpDecidedSpot(t, "approve")

	assert.Equal(t, openapi.SpotStatusApproved, editSpot(pilot, approved, approved.Name).Status)
}

func TestResubmissionClearsRejection(t *testing.T) {
	pilot, rejected := setUpDecidedSpot(t, "reject")

	resubmitted := editSpot(pilot, rejected, "Edited")

	assert.Equal(t, openapi.SpotStatusPending, resubmitted.Status)
	assert.Nil(t, resubmitted.RejectReason)
	assert.True(t, resubmitted.SubmittedAt.After(rejected.SubmittedAt))
}

func TestDeleteRemovesRejectedSpotWithPhotos(t *testing.T) {
	pilot, rejected := setUpDecidedSpot(t, "reject")

	pilot.Delete("spots", rejected.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testenv.GetJSON[openapi.SpotList](pilot.Client, "/me/spots").Items)
	pilot.Download(rejected.PhotoIds[0]).RequireStatus(http.StatusNotFound)
}

func TestDeleteOfApprovedSpotIsRefused(t *testing.T) {
	pilot, approved := setUpDecidedSpot(t, "approve")

	pilot.Delete("spots", approved.ID).RequireError(http.StatusConflict, apperror.SpotApproved)

	pilot.Download(approved.PhotoIds[0]).RequireStatus(http.StatusOK)
}

func TestCatalogueSpotCannotBeEdited(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	pilot.Put("spots", env.CreateSpot("Lake", 46, 7).ID, pilot.NewSpotInput("Edited")).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestSubmissionOverPendingLimitIsRefused(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	for range submission.MaxPendingCount {
		env.CreateSpot("Lake", 46, 7, func(created *spot.Spot) { created.OwnerID, created.Status = &pilot.User.ID, spot.Pending })
	}

	pilot.Put("spots", uuid.New(), pilot.NewSpotInput("Lake")).RequireError(http.StatusForbidden, apperror.QuotaExceeded)
}

// Each case publishes the spot first, so that the caches hold it and the viewer has a favourite and a report on it.
func TestHiddenSpotLeaksThroughNoRoute(t *testing.T) {
	const hiddenName = "Secretlake"
	for _, status := range []openapi.SpotStatus{openapi.SpotStatusPending, openapi.SpotStatusRejected} {
		t.Run(string(status), func(t *testing.T) {
			env := testenv.New(t)
			owner, viewer, reviewer := env.SignUp(), env.SignUpWithPlus(), env.SignUpReviewer()
			approved := reviewer.RequireDecision("approve", owner.SubmitSpot("Secret"))
			viewer.Put("favourites", approved.ID, nil).RequireStatus(http.StatusNoContent)
			viewer.Put("reports", uuid.New(), openapi.ReportInput{SpotID: &approved.ID, Text: "Closed"}).RequireStatus(http.StatusOK)
			listPaths := []string{"/spots?bbox=6,45,8,47", "/search?q=secret", "/regions/tile?west=7&south=46", "/favourites", "/reports", "/me/export"}
			for _, path := range listPaths {
				require.Contains(t, string(viewer.Get(path).Body), approved.Name, path)
			}

			hidden := editSpot(owner, approved, hiddenName)
			if status == openapi.SpotStatusRejected {
				reviewer.RequireDecision("reject", hidden)
			}

			for _, path := range listPaths {
				assert.NotContains(t, string(viewer.Get(path).RequireStatus(http.StatusOK).Body), hiddenName, path)
			}
			assert.Empty(t, testenv.GetJSON[openapi.SpotList](viewer.Client, listPaths[0]).Items)
			assert.Empty(t, testenv.GetJSON[openapi.SearchResultList](viewer.Client, listPaths[1]).Items)
			for _, client := range []testenv.Client{env.Client, viewer.Client} {
				client.Get(fmt.Sprint("/spots/", hidden.ID)).RequireStatus(http.StatusNotFound)
				client.Download(hidden.PhotoIds[0]).RequireStatus(http.StatusNotFound)
			}
			env.SignUp().Put("favourites", hidden.ID, nil).RequireStatus(http.StatusNotFound)
			viewer.Put("reports", uuid.New(), openapi.ReportInput{SpotID: &hidden.ID, Text: "Closed"}).RequireStatus(http.StatusNotFound)
		})
	}
}
