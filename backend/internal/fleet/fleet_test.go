package fleet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func putDrone(pilot testenv.Account, id uuid.UUID, modify func(*openapi.DroneInput)) testenv.Response {
	input := testenv.NewDroneInput("Mini")
	modify(&input)
	return pilot.Put("drones", id, input)
}

func putDroneWithPhoto(pilot testenv.Account, id, photoID uuid.UUID) testenv.Response {
	return putDrone(pilot, id, func(input *openapi.DroneInput) { input.PhotoID = &photoID })
}

func TestEditClearsOptionalValues(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	putDrone(pilot, id, func(input *openapi.DroneInput) { input.Serial = new("S1") }).RequireStatus(http.StatusOK)

	drone := testenv.Decode[openapi.Drone](putDrone(pilot, id, func(input *openapi.DroneInput) { input.Serial, input.HasCamera = new(" "), new(false) }))

	assert.Nil(t, drone.Serial)
	assert.False(t, drone.HasCamera)
}

func TestNicknameKeepsSpecialCharacters(t *testing.T) {
	const nickname = `🚁 100% "O'Neil" ? @x`

	drone := testenv.PutJSON[openapi.Drone](testenv.New(t).SignUp().Client, "drones", uuid.New(), testenv.NewDroneInput(nickname))

	assert.Equal(t, nickname, drone.Nickname)
}

func TestBlankNicknameIsRefused(t *testing.T) {
	testenv.New(t).SignUp().Put("drones", uuid.New(), testenv.NewDroneInput(" ")).RequireInvalidField("nickname")
}

func TestUnknownModelIsRefused(t *testing.T) {
	putDrone(testenv.New(t).SignUp(), uuid.New(), func(input *openapi.DroneInput) { input.ModelID = new("unknown") }).RequireInvalidField("modelId")
}

func TestDeleteRemovesPhotoFiles(t *testing.T) {
	env := testenv.New(t)
	pilot, id := env.SignUp(), uuid.New()
	putDroneWithPhoto(pilot, id, pilot.UploadPhoto(media.DronePhoto)).RequireStatus(http.StatusOK)

	pilot.Delete("drones", id).RequireStatus(http.StatusNoContent)
	env.RunTasks()

	assert.Empty(t, env.ListMediaFiles())
}

func TestReplacingPhotoDeletesOnlyPreviousOne(t *testing.T) {
	env := testenv.New(t)
	pilot, id := env.SignUp(), uuid.New()
	putDroneWithPhoto(pilot, id, pilot.UploadPhoto(media.DronePhoto)).RequireStatus(http.StatusOK)

	drone := testenv.Decode[openapi.Drone](putDroneWithPhoto(pilot, id, pilot.UploadPhoto(media.DronePhoto)))
	env.RunTasks()

	assert.Len(t, env.ListMediaFiles(), 2)
	pilot.Get(*drone.PhotoURL).RequireStatus(http.StatusOK)
}

func TestPhotoOfAnotherUserIsRefused(t *testing.T) {
	env := testenv.New(t)

	putDroneWithPhoto(env.SignUp(), uuid.New(), env.SignUp().UploadPhoto(media.DronePhoto)).RequireError(http.StatusConflict, apperror.MediaMissing)
}

func TestFileWithAnotherPurposeIsRefused(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	putDroneWithPhoto(pilot, uuid.New(), pilot.UploadPhoto(media.LicenceScan)).RequireError(http.StatusConflict, apperror.MediaMissing)
}

func TestPhotoOfAnotherDroneIsRefused(t *testing.T) {
	pilot := testenv.New(t).SignUp()
	photoID := pilot.UploadPhoto(media.DronePhoto)
	putDroneWithPhoto(pilot, uuid.New(), photoID).RequireStatus(http.StatusOK)

	putDroneWithPhoto(pilot, uuid.New(), photoID).RequireError(http.StatusConflict, apperror.MediaInUse)
}
