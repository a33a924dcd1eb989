package live_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/config"
	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func putZone(reviewer testenv.Client, id uuid.UUID, westLng int, version *int) {
	geometry := fmt.Sprintf(`{"type":"Polygon","coordinates":[[[%d,45],[8,45],[8,47],[%[1]d,45]]]}`, westLng)
	input := openapi.ZoneInput{Name: "Airshow", Type: openapi.ZoneTypeProhibited, Authority: "FOCA", Geometry: []byte(geometry), Version: version}
	reviewer.Put("review/zones", id, input).RequireStatus(http.StatusOK)
}

var zoneEvent = live.Event{Type: live.ZonesChanged, Bounds: &live.Bounds{West: 6, South: 45, East: 8, North: 47}}

func TestUpdateOnOneInstanceReachesClientOfAnother(t *testing.T) {
	env := testenv.New(t)
	socket := env.ConnectLive(env.StartInstance(), "")

	putZone(env.SignUpReviewer().Client, uuid.New(), 6, nil)

	assert.Equal(t, []live.Event{zoneEvent}, socket.ReceiveEvents())
}

func TestResolvedReportReachesOwner(t *testing.T) {
	env := testenv.New(t)
	owner, id := env.SignUp(), uuid.New()
	owner.Put("reports", id, openapi.ReportInput{Lat: new(46.0), Lng: new(7.0), Text: "A zone is missing."}).RequireStatus(http.StatusOK)
	socket := env.ConnectLive(env.Client, owner.Token)

	env.SignUpReviewer().Send(http.MethodPost, fmt.Sprintf("/review/reports/%s/resolve", id), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []live.Event{{Type: live.SubmissionsChanged}}, socket.ReceiveEvents())
}

func TestShrunkZoneInvalidatesPreviousArea(t *testing.T) {
	env := testenv.New(t)
	reviewer, id := env.SignUpReviewer(), uuid.New()
	putZone(reviewer.Client, id, 6, nil)
	socket := env.ConnectLive(env.Client, "")

	putZone(reviewer.Client, id, 7, new(1))

	assert.Equal(t, []live.Event{zoneEvent}, socket.ReceiveEvents())
}

func TestSubmissionReachesOnlyOwnerAndReviewers(t *testing.T) {
	env := testenv.New(t)
	owner := env.SignUp()
	ownerSocket, reviewerSocket := env.ConnectLive(env.Client, owner.Token), env.ConnectLive(env.Client, env.SignUpReviewer().Token)
	otherSocket, guestSocket := env.ConnectLive(env.Client, env.SignUp().Token), env.ConnectLive(env.Client, "")

	owner.SubmitSpot("Lake")

	assert.Equal(t, []live.Event{{Type: live.SubmissionsChanged}}, ownerSocket.ReceiveEvents())
	assert.Equal(t, []live.Event{{Type: live.ReviewChanged}}, reviewerSocket.ReceiveEvents())
	assert.Empty(t, otherSocket.ReceiveEvents())
	assert.Empty(t, guestSocket.ReceiveEvents())
}

func TestOnlyApprovalReachesGuests(t *testing.T) {
	env := testenv.New(t)
	owner, reviewer, socket := env.SignUp(), env.SignUpReviewer(), env.ConnectLive(env.Client, "")

	reviewer.RequireDecision("reject", owner.SubmitSpot("Rejected"))
	reviewer.RequireDecision("approve", owner.SubmitSpot("Approved"))

	assert.Equal(t, []live.Event{{Type: live.SpotsChanged, Bounds: live.NewPointBounds(46, 7)}}, socket.ReceiveEvents())
}

func TestEditOfApprovedSpotRevealsOnlyPublishedPosition(t *testing.T) {
	env := testenv.New(t)
	owner := env.SignUp()
	approved := env.SignUpReviewer().RequireDecision("approve", owner.SubmitSpot("Lake"))
	socket, edit := env.ConnectLive(env.Client, ""), testenv.NewSpotEdit(approved, "Moved")
	edit.Lat = 10

	owner.Put("spots", approved.ID, edit).RequireStatus(http.StatusOK)

	assert.Equal(t, []live.Event{{Type: live.SpotsChanged, Bounds: live.NewPointBounds(46, 7)}}, socket.ReceiveEvents())
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	testenv.New(t).Get("/live").RequireError(http.StatusBadRequest, apperror.ValidationFailed)
}

func TestOriginOutsideAllowlistIsRefused(t *testing.T) {
	env := testenv.New(t, func(settings *config.Config) { settings.AllowedOrigins = []string{"https://app.example.com"} })

	env.WithHeader("Origin", "https://other.example.com").Get("/live").RequireError(http.StatusForbidden, apperror.Forbidden)
}
