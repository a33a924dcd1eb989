package inputtest_test

import (
	"context"
	"crypto/rand"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/account"
	"hoverspot/internal/geo"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/mail"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

// fixture builds a request that succeeds for each operation, with the records that it needs.
type fixture struct {
	t               *testing.T
	env             *testenv.Env
	pilot, reviewer testenv.Account
	// resetUser is separate because a password reset revokes its sessions.
	resetUser openapi.User
}

type acceptingVerifier struct{}

func (acceptingVerifier) Verify(context.Context, uuid.UUID, string) (time.Time, error) {
	return time.Now().AddDate(0, 1, 0), nil
}

func newFixture(t *testing.T) fixture {
	env := testenv.New(t)
	env.Client = env.StartInstance(func(dependencies *httpapi.Dependencies) {
		dependencies.ReceiptVerifier = acceptingVerifier{}
		for rule := range dependencies.RateLimits {
			dependencies.RateLimits[rule] = redis_rate.PerSecond(10_000)
		}
	})
	env.CreateCountry("CH", geo.Bounds{West: 6, South: 45, East: 10, North: 48})
	env.ReplaceZones(testenv.NewOfficialSource("ch", "CH"), testenv.NewZoneDraft("Airport", testenv.NewRectangle(6.5, 45.5, 7.5, 46.5)))
	env.CreateCountryRule("CH")
	env.CreateSpot("Lake", 46, 7)
	return fixture{t: t, env: env, pilot: env.SignUpWithPlus(), reviewer: env.SignUpReviewer(), resetUser: env.SignUp().User}
}

// buildValidRequest may create records. For an operation whose only input is an id, the record does not exist.
func (f fixture) buildValidRequest(target operation) request {
	// Earlier submissions would reach the limit of pending spots.
	require.NoError(f.t, f.env.DB.Exec("DELETE FROM spots WHERE status = 'pending'").Error)
	for _, build := range []func(string) *request{f.buildRead, f.buildAccountWrite, f.buildPilotWrite, f.buildReviewerWrite} {
		if built := build(target.OperationID); built != nil {
			return *built
		}
	}
	require.True(f.t, takesOnlyID(target), "add a valid request for %s", target.OperationID)
	return request{client: f.reviewer.Client, parameters: object{target.Parameters[0].Value.Name: uuid.New()}}
}

func takesOnlyID(target operation) bool {
	return target.RequestBody == nil && len(target.Parameters) == 1 && target.Parameters[0].Value.Schema.Value.Format == "uuid"
}

func (f fixture) buildRead(operationID string) *request {
	switch operationID {
	case "listZones", "listSpots", "getRegionPlan":
		return &request{client: f.pilot.Client, parameters: object{"bbox": "6,45,8,47"}}
	case "searchPlaces":
		return &request{client: f.env.Client, parameters: object{"q": "Lake", "lat": 46, "lng": 7}}
	case "reverseGeocode":
		return &request{client: f.env.Client, parameters: object{"lat": 46, "lng": 7}}
	case "getRegionTile":
		return &request{client: f.pilot.Client, parameters: object{"west": 7, "south": 46}}
	case "downloadMedia":
		return &request{client: f.pilot.Client, parameters: object{"id": f.pilot.UploadPhoto(media.SpotPhoto)}}
	case "listDroneModels", "listPendingSpots", "listOpenReports", "listReviewedZones":
		return &request{client: f.reviewer.Client}
	}
	return nil
}

func (f fixture) buildAccountWrite(operationID string) *request {
	guest, email := f.env.Client, f.pilot.User.Email
	switch operationID {
	case "signUp":
		return &request{client: guest, body: object{"email": rand.Text() + "@example.com", "password": testenv.Password, "displayName": "Pilot"}}
	case "logIn":
		return &request{client: guest, body: object{"email": email, "password": testenv.Password}}
	case "requestPasswordReset":
		return &request{client: guest, body: object{"email": email}}
	case "confirmPasswordReset":
		return &request{client: guest, body: object{"email": f.resetUser.Email, "code": f.createResetCode(), "password": testenv.Password}}
	case "updateMe":
		return &request{client: f.pilot.Client, body: object{"displayName": rand.Text()}}
	case "changePassword":
		return &request{client: f.env.SignUp().Client, body: object{"currentPassword": testenv.Password, "newPassword": "another password"}}
	case "deleteMe":
		return &request{client: f.env.SignUp().Client, body: object{"password": testenv.Password}}
	case "submitReceipt":
		return &request{client: f.pilot.Client, body: object{"receipt": "receipt"}}
	}
	return nil
}

func (f fixture) buildPilotWrite(operationID string) *request {
	pilot, newID, now := f.pilot.Client, object{"id": uuid.New()}, time.Now()
	switch operationID {
	case "putDrone":
		return &request{pilot, newID, object{"nickname": "Mini", "weightG": 249, "photoId": pilot.UploadPhoto(media.DronePhoto), "updatedAt": now}}
	case "putLicence":
		return &request{pilot, newID, object{
			"type": "competency", "authority": "FOCA", "number": "CHE-1", "issuedOn": "2026-03-01",
			"fileId": pilot.UploadPhoto(media.LicenceScan), "updatedAt": now,
		}}
	case "putSpot":
		return &request{pilot, newID, object{
			"name": "Ridge", "description": "", "lat": 46, "lng": 7, "styles": []any{"fpv"},
			"photoIds": []any{pilot.UploadPhoto(media.SpotPhoto)}, "updatedAt": now,
		}}
	case "putReport":
		return &request{pilot, newID, object{"lat": 46, "lng": 7, "text": "A zone is missing."}}
	case "uploadMedia":
		photo := testenv.NewPhotoUpload(f.t, media.SpotPhoto, 8, 8)
		return &request{client: pilot, body: object{"file": string(photo.Data), "purpose": photo.Purpose, "id": uuid.New()}}
	}
	return nil
}

func (f fixture) buildReviewerWrite(operationID string) *request {
	reviewer := f.reviewer.Client
	switch operationID {
	case "approveSpot", "rejectSpot":
		pending := f.pilot.SubmitSpot("Ridge")
		return &request{reviewer, object{"id": pending.ID}, object{"version": pending.Version, "reason": testenv.RejectReason}}
	case "unpublishSpot":
		approved := reviewer.RequireDecision("approve", f.pilot.SubmitSpot("Ridge"))
		return &request{reviewer, object{"id": approved.ID}, object{"version": approved.Version, "reason": testenv.RejectReason}}
	case "putZone":
		return &request{reviewer, object{"id": uuid.New()}, newZoneBody()}
	case "deleteZone":
		zone := testenv.PutJSON[openapi.Zone](reviewer, "review/zones", uuid.New(), newZoneBody())
		return &request{client: reviewer, parameters: object{"id": zone.ID, "version": zone.Version}}
	case "putCountryRule":
		rule := testenv.GetJSON[openapi.CountryRuleList](reviewer, "/country-rules").Items[0]
		return &request{reviewer, object{"countryCode": rule.CountryCode}, object{
			"version": rule.Version, "published": true, "defaultMaxAltitudeM": 120, "registration": "by_weight", "registrationAboveG": 250,
			"registrationIncludesThreshold": true, "registrationIfCamera": true, "summary": "Keep the drone in sight.", "authority": "FOCA",
			"officialMapUrl": nil,
		}}
	}
	return nil
}

func newZoneBody() object {
	ring := []any{[]any{7, 46}, []any{8, 46}, []any{8, 47}, []any{7, 46}}
	return object{"name": "Event", "type": "restricted", "authority": "FOCA", "geometry": object{"type": "Polygon", "coordinates": []any{ring}}}
}

type recordingSender struct{ body string }

func (s *recordingSender) Send(_ context.Context, message mail.Message) error {
	s.body = message.Body
	return nil
}

func (f fixture) createResetCode() string {
	var sender recordingSender
	require.NoError(f.t, account.SendResetCode(f.t.Context(), f.env.DB, &sender, f.resetUser.ID, f.env.Now()))
	return regexp.MustCompile(`\d{8}`).FindString(sender.body)
}

func isAccepted(response testenv.Response) bool { return response.Status < http.StatusMultipleChoices }
