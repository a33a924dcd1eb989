package report_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/report"
	"hoverspot/internal/testenv"
)

var zoneReport = openapi.ReportInput{Lat: new(-33.85678912), Lng: new(151.21529871), Text: "A zone is missing."}

func listReports(user testenv.Account, path string) []openapi.Report {
	return testenv.GetJSON[openapi.ReportList](user.Client, path).Items
}

func resolveReport(reviewer testenv.Account, id uuid.UUID) testenv.Response {
	return reviewer.Send(http.MethodPost, fmt.Sprintf("/review/reports/%s/resolve", id), nil)
}

func TestSpotReportCopiesNameAndPosition(t *testing.T) {
	env := testenv.New(t)
	input := openapi.ReportInput{SpotID: new(env.CreateSpot("Lake", 46, 7).ID), Text: "Closed"}

	stored := testenv.PutJSON[openapi.Report](env.SignUp().Client, "reports", uuid.New(), input)

	assert.Equal(t, new("Lake"), stored.SpotName)
	assert.Equal(t, []float64{46, 7}, []float64{stored.Lat, stored.Lng})
}

func TestZoneReportReachesReviewers(t *testing.T) {
	env := testenv.New(t)

	stored := testenv.PutJSON[openapi.Report](env.SignUp().Client, "reports", uuid.New(), zoneReport)

	assert.Equal(t, []openapi.Report{stored}, listReports(env.SignUpReviewer(), "/review/reports"))
}

func TestReportWithoutSpotOrPositionIsRefused(t *testing.T) {
	testenv.New(t).SignUp().Put("reports", uuid.New(), openapi.ReportInput{Lat: new(46.0), Text: "Closed"}).RequireInvalidField("spotId")
}

func TestReplayDoesNotReopenResolvedReport(t *testing.T) {
	env := testenv.New(t)
	pilot, reviewer, id := env.SignUp(), env.SignUpReviewer(), uuid.New()
	pilot.Put("reports", id, zoneReport).RequireStatus(http.StatusOK)
	resolveReport(reviewer, id).RequireStatus(http.StatusNoContent)

	assert.NotNil(t, testenv.PutJSON[openapi.Report](pilot.Client, "reports", id, zoneReport).ResolvedAt)
	assert.Empty(t, listReports(reviewer, "/review/reports"))
}

func TestResolveOfUnknownReportReturnsNotFound(t *testing.T) {
	resolveReport(testenv.New(t).SignUpReviewer(), uuid.New()).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestOwnerWithdrawsReport(t *testing.T) {
	pilot, id := testenv.New(t).SignUp(), uuid.New()
	pilot.Put("reports", id, zoneReport).RequireStatus(http.StatusOK)

	pilot.Delete("reports", id).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listReports(pilot, "/reports"))
}

func TestOpenReportsAreLimited(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	testenv.SendConcurrently(report.MaxOpenCount+3, func(int) testenv.Response { return pilot.Put("reports", uuid.New(), zoneReport) })

	assert.Len(t, listReports(pilot, "/reports"), report.MaxOpenCount)
}
