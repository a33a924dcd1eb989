package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

const exifSecret = "GPS 48.8584 2.2945"

func uploadMedia(pilot testenv.Account, upload testenv.Upload) openapi.Media {
	return testenv.Decode[openapi.Media](pilot.SendUpload(upload).RequireStatus(http.StatusCreated))
}

func downloadImage(t *testing.T, pilot testenv.Account, url string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(pilot.Get(url).RequireStatus(http.StatusOK).Body))
	require.NoError(t, err)
	return decoded
}

// newRotatedUpload returns a 40 by 20 photo whose EXIF segment holds orientation 6 (90 degrees) and exifSecret.
func newRotatedUpload(t *testing.T) testenv.Upload {
	upload := testenv.NewPhotoUpload(t, media.SpotPhoto, 40, 20)
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + exifSecret
	upload.Data = slices.Concat(upload.Data[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, []byte(exif), upload.Data[2:])
	return upload
}

func newPNGUpload(t *testing.T, pixels image.Image) testenv.Upload {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, pixels))
	return testenv.Upload{Purpose: media.SpotPhoto, Data: encoded.Bytes(), DeclaredType: "image/png"}
}

func newPDFUpload(purpose media.Purpose, sizeBytes int) testenv.Upload {
	data := make([]byte, sizeBytes)
	copy(data, "%PDF-1.4\n")
	return testenv.Upload{Purpose: purpose, Data: data, DeclaredType: "application/pdf"}
}

func TestUploadAppliesEXIFOrientation(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	assert.Equal(t, image.Pt(20, 40), downloadImage(t, pilot, uploadMedia(pilot, newRotatedUpload(t)).URL).Bounds().Size())
}

func TestUploadStripsEXIF(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	stored := string(pilot.Get(uploadMedia(pilot, newRotatedUpload(t)).URL).RequireStatus(http.StatusOK).Body)

	assert.NotContains(t, stored, "Exif")
	assert.NotContains(t, stored, exifSecret)
}

func TestUploadLimitsLongestSideOfPhotoAndThumbnail(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	stored := uploadMedia(pilot, testenv.NewPhotoUpload(t, media.SpotPhoto, 256, 4096))

	assert.Equal(t, image.Pt(128, 2048), downloadImage(t, pilot, stored.URL).Bounds().Size())
	assert.Equal(t, image.Pt(30, 480), downloadImage(t, pilot, *stored.ThumbnailURL).Bounds().Size())
}

func TestUploadKeepsOnePixelOfVeryNarrowPhoto(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	stored := uploadMedia(pilot, testenv.NewPhotoUpload(t, media.SpotPhoto, 5000, 1))

	assert.Equal(t, image.Pt(2048, 1), downloadImage(t, pilot, stored.URL).Bounds().Size())
	assert.Equal(t, image.Pt(480, 1), downloadImage(t, pilot, *stored.ThumbnailURL).Bounds().Size())
}

func TestTransparentPNGBecomesWhite(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	stored := uploadMedia(pilot, newPNGUpload(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(downloadImage(t, pilot, stored.URL).At(4, 4)))
}

func TestUploadIgnoresDeclaredType(t *testing.T) {
	pilot, upload := testenv.New(t).SignUp(), testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	for _, upload.DeclaredType = range []string{"", "application/octet-stream", "application/pdf", "image/heic", "image/jpg", "text/plain"} {
		assert.Equal(t, "image/jpeg", uploadMedia(pilot, upload).ContentType)
	}
}

func TestUnsupportedContentIsRefused(t *testing.T) {
	pilot, photo := testenv.New(t).SignUp(), testenv.NewPhotoUpload(t, media.SpotPhoto, 64, 64)
	for _, data := range [][]byte{{}, []byte("<svg></svg>"), []byte("GIF89a"), []byte("%PDF-1.4\n"), photo.Data[:4], photo.Data[:len(photo.Data)-20]} {
		upload := testenv.Upload{Purpose: media.SpotPhoto, Data: data, DeclaredType: "image/jpeg"}

		pilot.SendUpload(upload).RequireError(http.StatusUnsupportedMediaType, apperror.UnsupportedMediaType)
	}
}

func TestImageWithTooManyPixelsIsRefused(t *testing.T) {
	upload := newPNGUpload(t, image.NewGray(image.Rect(0, 0, 5001, 5000)))

	testenv.New(t).SignUp().SendUpload(upload).RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
}

func TestPDFUnderSizeLimitIsStoredUnchanged(t *testing.T) {
	pilot, upload := testenv.New(t).SignUp(), newPDFUpload(media.LicenceScan, media.MaxFileBytes-1)

	assert.True(t, bytes.Equal(upload.Data, pilot.Get(uploadMedia(pilot, upload).URL).Body))
}

func TestFileAtSizeLimitIsRefused(t *testing.T) {
	upload := newPDFUpload(media.LicenceScan, media.MaxFileBytes)

	testenv.New(t).SignUp().SendUpload(upload).RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
}

func TestUploadOverQuotaIsRefused(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	pilot.UploadPhoto(media.SpotPhoto)
	require.NoError(t, env.DB.Exec("UPDATE media SET size_bytes = ?", media.QuotaBytes).Error)

	pilot.SendUpload(testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)).RequireError(http.StatusForbidden, apperror.QuotaExceeded)
}

func TestRepeatedUploadKeepsFirstFile(t *testing.T) {
	env := testenv.New(t)
	pilot, upload := env.SignUp(), testenv.NewPhotoUpload(t, media.SpotPhoto, 16, 16)
	upload.ID = pilot.UploadPhoto(media.SpotPhoto).String()

	assert.Equal(t, new(8), uploadMedia(pilot, upload).Width)
	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestUploadWithIDOfAnotherUserIsRefused(t *testing.T) {
	env, upload := testenv.New(t), testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	upload.ID = env.SignUp().UploadPhoto(media.SpotPhoto).String()

	env.SignUp().SendUpload(upload).RequireError(http.StatusConflict, apperror.MediaInUse)
}

func TestUploadWithMalformedIDIsRefused(t *testing.T) {
	upload := testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	upload.ID = "../photo"

	testenv.New(t).SignUp().SendUpload(upload).RequireInvalidField("id")
}

func TestUploadSucceedsOnceMediaDirectoryIsWritableAgain(t *testing.T) {
	env := testenv.New(t)
	pilot, upload := env.SignUp(), testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	upload.ID = uuid.NewString()
	// A file at the path of the directory is unwritable for root too.
	require.NoError(t, os.Remove(env.Config.MediaDirectory))
	require.NoError(t, os.WriteFile(env.Config.MediaDirectory, nil, 0o600))
	pilot.SendUpload(upload).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
	require.NoError(t, os.Remove(env.Config.MediaDirectory))

	pilot.Get(uploadMedia(pilot, upload).URL).RequireStatus(http.StatusOK)
}
