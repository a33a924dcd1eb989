package review_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/review"
	"hoverspot/internal/spot"
	"hoverspot/internal/testenv"
)

type fixture struct {
	env             *testenv.Env
	pilot, reviewer testenv.Account
	submitted       openapi.Spot
}

func setUpSubmission(t *testing.T) fixture {
	env := testenv.New(t)
	pilot := env.SignUp()
	return fixture{env: env, pilot: pilot, reviewer: env.SignUpReviewer(), submitted: pilot.SubmitSpot("Lac d’Été")}
}

func (f fixture) editSpot(stored openapi.Spot) testenv.Response {
	return f.pilot.Put("spots", stored.ID, testenv.NewSpotEdit(stored, "Edited"))
}

func TestApprovalPublishesSpot(t *testing.T) {
	f := setUpSubmission(t)

	f.reviewer.RequireDecision("approve", f.submitted)

	assert.Len(t, testenv.GetJSON[openapi.SpotList](f.env.Client, "/spots?bbox=6,45,8,47").Items, 1)
}

func TestRejectionRequiresReason(t *testing.T) {
	f := setUpSubmission(t)

	f.reviewer.Send(http.MethodPost, fmt.Sprintf("/review/spots/%s/reject", f.submitted.ID), openapi.Rejection{Version: 1, Reason: " \n"}).
		RequireInvalidField("reason")
}

func TestReviewerCannotApproveOwnSpot(t *testing.T) {
	reviewer := testenv.New(t).SignUpReviewer()

	reviewer.Decide("approve", reviewer.SubmitSpot("Lake")).RequireError(http.StatusForbidden, apperror.SelfReview)
}

func TestRejectedSpotCannotBeApproved(t *testing.T) {
	f := setUpSubmission(t)

	f.reviewer.Decide("approve", f.reviewer.RequireDecision("reject", f.submitted)).RequireError(http.StatusConflict, apperror.VersionConflict)
}

func TestRejectedSpotIsHiddenFromReviewers(t *testing.T) {
	f := setUpSubmission(t)
	path := fmt.Sprint("/review/spots/", f.submitted.ID)
	f.reviewer.Get(path).RequireStatus(http.StatusOK)

	f.reviewer.RequireDecision("reject", f.submitted)

	f.reviewer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestApprovalOfEditedVersionIsRefused(t *testing.T) {
	f := setUpSubmission(t)
	f.editSpot(f.submitted).RequireStatus(http.StatusOK)

	f.reviewer.Decide("approve", f.submitted).RequireError(http.StatusConflict, apperror.VersionConflict)
}

func TestEditQueuedBeforeApprovalStillApplies(t *testing.T) {
	f := setUpSubmission(t)
	edit := testenv.NewSpotEdit(f.submitted, "Edited")
	f.reviewer.RequireDecision("approve", f.submitted)

	assert.Equal(t, "Edited", testenv.PutJSON[openapi.Spot](f.pilot.Client, "spots", f.submitted.ID, edit).Name)
}

func TestEditRacingApprovalIsNeverPublished(t *testing.T) {
	f := setUpSubmission(t)
	for range 15 {
		submitted := f.pilot.SubmitSpot("Lake")

		testenv.SendConcurrently(2, func(index int) testenv.Response {
			if index == 0 {
				return f.editSpot(submitted)
			}
			return f.reviewer.Decide("approve", submitted)
		})

		stored := testenv.GetJSON[openapi.SpotDetail](f.pilot.Client, fmt.Sprint("/spots/", submitted.ID))
		assert.Equal(t, "Edited", stored.Name)
		assert.Equal(t, openapi.SpotStatusPending, stored.Status)
	}
}

func TestOnlyOneOfTwoConcurrentDecisionsApplies(t *testing.T) {
	f := setUpSubmission(t)
	reviewers, actions := []testenv.Account{f.reviewer, f.env.SignUpReviewer()}, []string{"approve", "reject"}
	for range 15 {
		submitted := f.pilot.SubmitSpot("Lake")

		statuses := testenv.SendConcurrently(2, func(index int) testenv.Response { return reviewers[index].Decide(actions[index], submitted) })

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
}

func TestOwnerIsMailedApproval(t *testing.T) {
	f := setUpSubmission(t)
	f.reviewer.RequireDecision("approve", f.submitted)

	messages := f.env.RunTasks()

	require.Len(t, messages, 1)
	assert.Equal(t, f.pilot.User.Email, messages[0].To)
	assert.Contains(t, messages[0].Body, "We have published “Lac d’Été”")
}

func TestOwnerIsMailedRejectionReason(t *testing.T) {
	f := setUpSubmission(t)

	f.reviewer.RequireDecision("reject", f.submitted)

	assert.Contains(t, f.env.RunTasks()[0].Body, testenv.RejectReason)
}

func TestOutdatedDecisionIsNotMailed(t *testing.T) {
	f := setUpSubmission(t)
	f.reviewer.RequireDecision("unpublish", f.reviewer.RequireDecision("approve", f.submitted))

	messages := f.env.RunTasks()

	require.Len(t, messages, 1)
	assert.Equal(t, "Your spot was taken off the map", messages[0].Subject)
}

func TestSummaryCountsBothQueues(t *testing.T) {
	f := setUpSubmission(t)
	f.pilot.SubmitSpot("Lake")
	f.pilot.Put("reports", uuid.New(), openapi.ReportInput{SpotID: &f.submitted.ID, Text: "Closed"}).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.ReviewSummary{PendingSpotCount: 2, OpenReportCount: 1}, testenv.GetJSON[openapi.ReviewSummary](f.reviewer.Client, "/review/summary"))
}

func TestQueuePagesOldestFirstWhileSpotsAreDecided(t *testing.T) {
	env := testenv.New(t)
	reviewer := env.SignUpReviewer()
	var expectedIDs, listedIDs []uuid.UUID
	for range review.PageSize + 2 {
		expectedIDs = append(expectedIDs, env.CreateSpot("Lake", 46, 7, func(created *spot.Spot) { created.Status = spot.Pending }).ID)
	}

	first := testenv.GetJSON[openapi.SpotList](reviewer.Client, "/review/spots")
	reviewer.RequireDecision("approve", first.Items[0])
	second := testenv.GetJSON[openapi.SpotList](reviewer.Client, "/review/spots?cursor="+*first.NextCursor)

	for _, listed := range slices.Concat(first.Items, second.Items) {
		listedIDs = append(listedIDs, listed.ID)
	}
	assert.Equal(t, expectedIDs, listedIDs)
	assert.Nil(t, second.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	testenv.New(t).SignUpReviewer().Get("/review/spots?cursor=page-2").RequireInvalidField("cursor")
}
