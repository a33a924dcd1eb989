package testenv

import (
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
)

// NewDroneInput returns a custom drone that was edited now.
func NewDroneInput(nickname string) openapi.DroneInput {
	return openapi.DroneInput{Nickname: nickname, WeightG: 249, UpdatedAt: time.Now()}
}

// NewLicenceInput returns a licence without an expiry date that was edited now.
func NewLicenceInput() openapi.LicenceInput {
	return openapi.LicenceInput{
		Type: openapi.LicenceTypeCompetency, Authority: "DGAC", Number: "FRA-1", UpdatedAt: time.Now(),
		IssuedOn: openapitypes.Date{Time: time.Date(2026, time.March, 1, 0, 0, 0, 0, time.UTC)},
	}
}

// NewSpotInput returns a spot at 46 N, 7 E with one photo, which it uploads.
func (c Client) NewSpotInput(name string) openapi.SpotInput {
	c.t.Helper()
	return openapi.SpotInput{
		Name: name, Lat: 46, Lng: 7, Styles: []openapi.SpotStyle{openapi.SpotStyleFpv}, UpdatedAt: time.Now(),
		PhotoIds: []uuid.UUID{c.UploadPhoto(media.SpotPhoto)},
	}
}

// Put sends a PUT request for the record id in collection, such as "drones".
func (c Client) Put(collection string, id uuid.UUID, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, fmt.Sprintf("/%s/%s", collection, id), body)
}

// Delete sends a DELETE request for the record id in collection.
func (c Client) Delete(collection string, id uuid.UUID) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, fmt.Sprintf("/%s/%s", collection, id), nil)
}

// PutJSON is Put that requires status 200 and parses the body.
func PutJSON[Body any](client Client, collection string, id uuid.UUID, body any) Body {
	client.t.Helper()
	return Decode[Body](client.Put(collection, id, body).RequireStatus(http.StatusOK))
}

// SubmitSpot creates a pending spot from NewSpotInput.
func (c Client) SubmitSpot(name string) openapi.Spot {
	c.t.Helper()
	return PutJSON[openapi.Spot](c, "spots", uuid.New(), c.NewSpotInput(name))
}

// NewSpotEdit returns the input that repeats the content of stored under name, edited now.
func NewSpotEdit(stored openapi.Spot, name string) openapi.SpotInput {
	return openapi.SpotInput{
		Name: name, Description: stored.Description, Lat: stored.Lat, Lng: stored.Lng, Styles: stored.Styles,
		PhotoIds: stored.PhotoIds, UpdatedAt: time.Now(), BaseVersion: &stored.Version,
	}
}

// RejectReason is the reason that Decide sends.
const RejectReason = "The photos do not show the place."

// Decide sends the action "approve", "reject" or "unpublish" for the version of viewed.
func (c Client) Decide(action string, viewed openapi.Spot) Response {
	c.t.Helper()
	body := openapi.Rejection{Version: viewed.Version, Reason: RejectReason}
	return c.Send(http.MethodPost, fmt.Sprintf("/review/spots/%s/%s", viewed.ID, action), body)
}

// RequireDecision is Decide that requires status 200 and returns the spot.
func (c Client) RequireDecision(action string, viewed openapi.Spot) openapi.Spot {
	c.t.Helper()
	return Decode[openapi.Spot](c.Decide(action, viewed).RequireStatus(http.StatusOK))
}

// RequireInvalidField fails the test unless the response is a validation error that names the field.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	require.Contains(r.t, r.RequireError(http.StatusBadRequest, apperror.ValidationFailed).Fields, expectedField)
}

// SendConcurrently calls send requestCount times at once, and returns the status of each call.
func SendConcurrently(requestCount int, send func(index int) Response) []int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	return statuses
}

// OwnedRecord is a record with a body that a PUT request for it accepts.
type OwnedRecord struct {
	ID    uuid.UUID
	Input any
}

// CreateRecords gives pilot one record of each kind, with its file, and returns them by collection.
func (e *Env) CreateRecords(pilot Account) map[string]OwnedRecord {
	e.t.Helper()
	drone, licence := NewDroneInput("Mini"), NewLicenceInput()
	drone.PhotoID, licence.FileID = new(pilot.UploadPhoto(media.DronePhoto)), new(pilot.UploadPhoto(media.LicenceScan))
	records := map[string]OwnedRecord{
		"drones":     {uuid.New(), drone},
		"licences":   {uuid.New(), licence},
		"spots":      {uuid.New(), pilot.NewSpotInput("Pending")},
		"reports":    {uuid.New(), openapi.ReportInput{Lat: new(46.0), Lng: new(7.0), Text: "A zone is missing."}},
		"favourites": {e.CreateSpot("Lake", 46, 7).ID, nil},
	}
	for collection, record := range records {
		require.Less(e.t, pilot.Put(collection, record.ID, record.Input).Status, http.StatusMultipleChoices, collection)
	}
	records["media"] = OwnedRecord{ID: pilot.UploadPhoto(media.SpotPhoto)}
	return records
}

// CountExportedRecords returns the numbers of drones, licences, favourites, spots and reports in the export of client.
func CountExportedRecords(client Client) []int {
	client.t.Helper()
	export := GetJSON[openapi.AccountExport](client, "/me/export")
	return []int{len(export.Drones), len(export.Licences), len(export.Favourites), len(export.Spots), len(export.Reports)}
}
