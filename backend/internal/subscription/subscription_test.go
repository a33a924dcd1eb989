package subscription_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/cli"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/openapi"
	"hoverspot/internal/subscription"
	"hoverspot/internal/testenv"
)

func createDrones(pilot testenv.Account, droneCount int) (ids []uuid.UUID) {
	for range droneCount {
		ids = append(ids, testenv.PutJSON[openapi.Drone](pilot.Client, "drones", uuid.New(), testenv.NewDroneInput("Mini")).ID)
	}
	return ids
}

func TestTwentyConcurrentCreatesLeaveTwoDrones(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	statuses := testenv.SendConcurrently(20, func(int) testenv.Response { return pilot.Put("drones", uuid.New(), testenv.NewDroneInput("Mini")) })

	assert.Len(t, testenv.GetJSON[openapi.DroneList](pilot.Client, "/drones").Items, 2)
	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusForbidden}, 18), http.StatusOK, http.StatusOK), statuses)
}

func TestConcurrentCreatesLeaveThreeLicences(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	testenv.SendConcurrently(20, func(int) testenv.Response { return pilot.Put("licences", uuid.New(), testenv.NewLicenceInput()) })

	assert.Len(t, testenv.GetJSON[openapi.LicenceList](pilot.Client, "/licences").Items, 3)
}

func TestConcurrentCreatesLeaveFiveFavourites(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	testenv.SendConcurrently(20, func(int) testenv.Response { return pilot.Put("favourites", env.CreateSpot("Lake", 46, 7).ID, nil) })

	assert.Len(t, testenv.GetJSON[openapi.FavouriteList](pilot.Client, "/favourites").Items, 5)
}

func TestReplayedCreateSucceedsAtLimit(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	pilot.Put("drones", createDrones(pilot, 2)[1], testenv.NewDroneInput("Mini")).RequireStatus(http.StatusOK)
}

func TestDeletedRecordDoesNotCountTowardLimit(t *testing.T) {
	pilot := testenv.New(t).SignUp()
	pilot.Delete("drones", createDrones(pilot, 2)[0]).RequireStatus(http.StatusNoContent)

	pilot.Put("drones", uuid.New(), testenv.NewDroneInput("Mini")).RequireStatus(http.StatusOK)
}

func setUpLapsedPilot(t *testing.T) (testenv.Account, []uuid.UUID) {
	env := testenv.New(t)
	pilot := env.SignUpWithPlus()
	ids := createDrones(pilot, 4)
	env.AdvanceClock(31 * 24 * time.Hour)
	return pilot, ids
}

func TestLapseKeepsRecordsEditable(t *testing.T) {
	pilot, ids := setUpLapsedPilot(t)

	pilot.Put("drones", ids[3], testenv.NewDroneInput("Edited")).RequireStatus(http.StatusOK)

	assert.Len(t, testenv.GetJSON[openapi.DroneList](pilot.Client, "/drones").Items, 4)
}

func TestLapseRefusesNewRecords(t *testing.T) {
	pilot, _ := setUpLapsedPilot(t)

	pilot.Put("drones", uuid.New(), testenv.NewDroneInput("Mini")).RequireError(http.StatusForbidden, apperror.PlanLimitReached)
}

type fixedVerifier struct{ until time.Time }

func (v fixedVerifier) Verify(context.Context, uuid.UUID, string) (time.Time, error) {
	return v.until, nil
}

func submitReceipt(env *testenv.Env, pilot testenv.Account, verifier subscription.ReceiptVerifier) testenv.Response {
	instance := env.StartInstance(func(dependencies *httpapi.Dependencies) { dependencies.ReceiptVerifier = verifier })
	return instance.WithToken(pilot.Token).Send(http.MethodPost, "/subscription", openapi.Receipt{Receipt: "dev-receipt-plus"})
}

func TestAcceptedReceiptGrantsPlus(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	submitReceipt(env, pilot, fixedVerifier{until: env.Now().Add(time.Hour)}).RequireStatus(http.StatusOK)

	assert.True(t, testenv.GetJSON[openapi.User](pilot.Client, "/me").Plus)
}

func TestOldReceiptDoesNotShortenPlus(t *testing.T) {
	env := testenv.New(t)

	response := submitReceipt(env, env.SignUpWithPlus(), fixedVerifier{until: env.Now().Add(-time.Hour)})

	assert.True(t, testenv.Decode[openapi.User](response).Plus)
}

func TestProductionOptionsRefuseFakeReceipt(t *testing.T) {
	env := testenv.New(t)

	submitReceipt(env, env.SignUp(), cli.NewProductionOptions().ReceiptVerifier).RequireError(http.StatusForbidden, apperror.ReceiptRefused)
}
