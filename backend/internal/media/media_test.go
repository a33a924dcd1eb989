package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/testenv"
)

func TestWalletFilesAreHiddenFromReviewers(t *testing.T) {
	env := testenv.New(t)
	pilot, reviewer := env.SignUp(), env.SignUpReviewer()
	for _, purpose := range []media.Purpose{media.LicenceScan, media.DronePhoto} {
		reviewer.Download(pilot.UploadPhoto(purpose)).RequireError(http.StatusNotFound, apperror.NotFound)
	}
}

func TestScanStaysPrivateWhenLicenceHasIDOfApprovedSpot(t *testing.T) {
	env := testenv.New(t)
	pilot, input := env.SignUp(), testenv.NewLicenceInput()
	input.FileID = new(pilot.UploadPhoto(media.LicenceScan))
	pilot.Put("licences", env.CreateSpot("Lake", 46, 7).ID, input).RequireStatus(http.StatusOK)

	env.Download(*input.FileID).RequireStatus(http.StatusNotFound)
}

func TestPrivateFileForbidsCaching(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	assert.Equal(t, "private, no-store", pilot.Download(pilot.UploadPhoto(media.LicenceScan)).Header.Get("Cache-Control"))
}

func TestReviewerSeesPhotoOfPendingSpot(t *testing.T) {
	env := testenv.New(t)

	env.SignUpReviewer().Download(env.SignUp().SubmitSpot("Lake").PhotoIds[0]).RequireStatus(http.StatusOK)
}

func TestPhotoOfApprovedSpotIsPublic(t *testing.T) {
	env := testenv.New(t)
	approved := env.SignUpReviewer().RequireDecision("approve", env.SignUp().SubmitSpot("Lake"))

	response := env.Download(approved.PhotoIds[0]).RequireStatus(http.StatusOK)

	assert.Equal(t, "public, max-age=3600", response.Header.Get("Cache-Control"))
}

func TestDeleteOfAttachedFileIsRefused(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	pilot.Delete("media", pilot.SubmitSpot("Lake").PhotoIds[0]).RequireError(http.StatusConflict, apperror.MediaInUse)
}
