package licence_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func newInputExpiringInDays(dayCount int) openapi.LicenceInput {
	input := testenv.NewLicenceInput()
	input.ExpiresOn = &openapitypes.Date{Time: input.IssuedOn.AddDate(0, 0, dayCount)}
	return input
}

func TestDatesAreReturnedUnchanged(t *testing.T) {
	stored := testenv.PutJSON[openapi.Licence](testenv.New(t).SignUp().Client, "licences", uuid.New(), newInputExpiringInDays(365))

	assert.Equal(t, "2026-03-01", stored.IssuedOn.String())
	assert.Equal(t, "2027-03-01", stored.ExpiresOn.String())
}

func TestExpiryBeforeIssueIsRefused(t *testing.T) {
	testenv.New(t).SignUp().Put("licences", uuid.New(), newInputExpiringInDays(-1)).RequireInvalidField("expiresOn")
}

func TestExpiryOnIssueDateIsAccepted(t *testing.T) {
	testenv.New(t).SignUp().Put("licences", uuid.New(), newInputExpiringInDays(0)).RequireStatus(http.StatusOK)
}

func TestReplayWithScanIsNotSuperseded(t *testing.T) {
	pilot, id, input := testenv.New(t).SignUp(), uuid.New(), newInputExpiringInDays(365)
	input.FileID = new(pilot.UploadPhoto(media.LicenceScan))
	pilot.Put("licences", id, input).RequireStatus(http.StatusOK)

	assert.False(t, *testenv.PutJSON[openapi.Licence](pilot.Client, "licences", id, input).Superseded)
}

func TestListReportsContentTypeOfScan(t *testing.T) {
	pilot, input := testenv.New(t).SignUp(), testenv.NewLicenceInput()
	upload := testenv.Upload{Purpose: media.LicenceScan, Data: []byte("%PDF-1.4\n"), DeclaredType: "application/pdf"}
	input.FileID = new(testenv.Decode[openapi.Media](pilot.SendUpload(upload).RequireStatus(http.StatusCreated)).ID)
	pilot.Put("licences", uuid.New(), input).RequireStatus(http.StatusOK)

	assert.Equal(t, new("application/pdf"), testenv.GetJSON[openapi.LicenceList](pilot.Client, "/licences").Items[0].FileContentType)
}

func TestDeleteRemovesScan(t *testing.T) {
	pilot, id, input := testenv.New(t).SignUp(), uuid.New(), testenv.NewLicenceInput()
	input.FileID = new(pilot.UploadPhoto(media.LicenceScan))
	pilot.Put("licences", id, input).RequireStatus(http.StatusOK)

	pilot.Delete("licences", id).RequireStatus(http.StatusNoContent)

	pilot.Download(*input.FileID).RequireStatus(http.StatusNotFound)
}
