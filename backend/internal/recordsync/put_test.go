package recordsync_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func putDrone(pilot testenv.Account, id uuid.UUID, input openapi.DroneInput) openapi.Drone {
	return testenv.PutJSON[openapi.Drone](pilot.Client, "drones", id, input)
}

func newEditAt(nickname string, offset time.Duration) openapi.DroneInput {
	input := testenv.NewDroneInput(nickname)
	input.UpdatedAt = input.UpdatedAt.Add(offset)
	return input
}

func TestReplayedCreateReturnsSameRecord(t *testing.T) {
	pilot, id, input := testenv.New(t).SignUp(), uuid.New(), testenv.NewDroneInput("Mini")

	assert.Equal(t, putDrone(pilot, id, input), putDrone(pilot, id, input))
}

func TestLaterEditWins(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, newEditAt("Earlier", -2*time.Hour))

	drone := putDrone(pilot, id, newEditAt("Later", -time.Hour))

	assert.Equal(t, "Later", drone.Nickname)
	assert.Equal(t, 2, drone.Version)
	assert.False(t, *drone.Superseded)
}

func TestEarlierEditIsSuperseded(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, newEditAt("Later", -time.Hour))

	drone := putDrone(pilot, id, newEditAt("Earlier", -2*time.Hour))

	assert.Equal(t, "Later", drone.Nickname)
	assert.True(t, *drone.Superseded)
}

func TestTieKeepsStoredRecord(t *testing.T) {
	pilot, id, input := testenv.New(t).SignUp(), uuid.New(), testenv.NewDroneInput("First")
	putDrone(pilot, id, input)
	input.Nickname = "Second"

	assert.Equal(t, "First", putDrone(pilot, id, input).Nickname)
}

func TestEditOfCurrentVersionAppliesDespiteSlowClock(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	edit := newEditAt("Slow clock", -time.Hour)
	edit.BaseVersion = new(putDrone(pilot, id, testenv.NewDroneInput("Mini")).Version)

	assert.Equal(t, "Slow clock", putDrone(pilot, id, edit).Nickname)
}

func TestClockAheadDoesNotWinLaterConflicts(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, newEditAt("Clock ahead", 24*time.Hour))

	assert.Equal(t, "Later", putDrone(pilot, id, testenv.NewDroneInput("Later")).Nickname)
}

func TestSavingSameContentSupersedesEarlierEdit(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, newEditAt("Kept", -3*time.Hour))
	putDrone(pilot, id, newEditAt("Kept", -time.Hour))

	assert.Equal(t, "Kept", putDrone(pilot, id, newEditAt("Earlier", -2*time.Hour)).Nickname)
}

func TestEditOfDeletedRecordReturnsGone(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, testenv.NewDroneInput("Mini"))
	pilot.Delete("drones", id).RequireStatus(http.StatusNoContent)

	pilot.Put("drones", id, testenv.NewDroneInput("Edited")).RequireError(http.StatusGone, apperror.Deleted)
}

func TestCreateThatArrivesAfterItsDeleteReturnsGone(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	pilot.Delete("drones", id).RequireStatus(http.StatusNoContent)

	pilot.Put("drones", id, testenv.NewDroneInput("Mini")).RequireError(http.StatusGone, apperror.Deleted)
}

func TestRepeatedDeleteSucceeds(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, testenv.NewDroneInput("Mini"))
	pilot.Delete("drones", id).RequireStatus(http.StatusNoContent)

	pilot.Delete("drones", id).RequireStatus(http.StatusNoContent)
}

func TestEditsInAnyOrderConvergeOnLatest(t *testing.T) {
	const editCount, recordCount = 6, 8
	pilot, random := testenv.New(t).SignUpWithPlus(), rand.New(rand.NewPCG(1, 2))
	edits := make([]openapi.DroneInput, editCount)
	for index := range edits {
		edits[index] = newEditAt(fmt.Sprint("Edit ", index), time.Duration(index-editCount)*time.Minute)
	}
	for range recordCount {
		id, deliveryOrder := uuid.New(), random.Perm(2*editCount)

		testenv.SendConcurrently(len(deliveryOrder), func(index int) testenv.Response {
			return pilot.Put("drones", id, edits[deliveryOrder[index]%editCount])
		})

		assert.Equal(t, edits[editCount-1].Nickname, testenv.GetJSON[openapi.Drone](pilot.Client, fmt.Sprint("/drones/", id)).Nickname)
	}
}
