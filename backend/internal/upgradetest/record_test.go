//go:build snapshot

package upgradetest_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"hoverspot/api"
	"hoverspot/internal/dronemodel"
	"hoverspot/internal/geo"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

// TestRecordSnapshot writes the directory in testdata for the version in openapi.yaml. It refuses to replace one.
func TestRecordSnapshot(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	directory := filepath.Join("testdata", document.Info.Version)
	require.NoDirExists(t, directory)
	env := testenv.New(t)
	pilot, reviewer := env.SignUpWithPlus(), env.SignUpReviewer()
	zonePath := createAirspace(env, reviewer)
	createWallet(t, env, pilot)
	createSubmissions(pilot, reviewer)
	recorded := recording{PilotEmail: pilot.User.Email, DeletedDroneID: uuid.New()}
	pilot.Delete("drones", recorded.DeletedDroneID).RequireStatus(http.StatusNoContent)

	recorded.RecordedAt = env.Now()
	recorded.Readers = []reader{
		recordReader(pilot, append(listMediaPaths(t, env), "/me/export", "/drone-models", "/zone-sources", "/country-rules",
			"/zones?bbox=6,45,8,47", "/spots?bbox=6,45,8,47")...),
		recordReader(reviewer, "/me", "/review/summary", "/review/spots", "/review/reports", "/review/zones", zonePath),
	}

	encoded, err := json.MarshalIndent(recorded, "", "  ")
	require.NoError(t, err)
	require.NoError(t, os.CopyFS(filepath.Join(directory, mediaName), os.DirFS(env.Config.MediaDirectory)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, recordingName), append(encoded, '\n'), 0o644))
	require.NoError(t, os.WriteFile(filepath.Join(directory, dumpName), dumpDatabase(t, env.Config.DatabaseURL), 0o644))
}

func createAirspace(env *testenv.Env, reviewer testenv.Account) (reviewedZonePath string) {
	env.CreateCountry("CH", geo.Bounds{West: 6, South: 45, East: 10, North: 48})
	env.CreateCountryRule("CH")
	env.ReplaceZones(testenv.NewOfficialSource("ch", "CH"), testenv.NewZoneDraft("Airport", testenv.NewRectangle(6.5, 45.5, 7.5, 46.5)))
	reviewer.Send(http.MethodPut, "/review/country-rules/CH", openapi.CountryRuleInput{
		Version: 1, Published: true, DefaultMaxAltitudeM: new(100), Registration: "by_weight", RegistrationAboveG: new(250),
		Summary: "Stay below 100 m.", Authority: "Test authority", OfficialMapURL: new("https://example.org/map"),
	}).RequireStatus(http.StatusOK)
	zone := testenv.PutJSON[openapi.Zone](reviewer.Client, "review/zones", uuid.New(), openapi.ZoneInput{
		Name: "Air show", Type: "restricted", Authority: "Test authority", MaxAltitudeM: new(30), Notes: new("Closed at weekends."),
		ValidFrom: new(env.Now()), ValidTo: new(env.Now().AddDate(1, 0, 0)),
		Geometry: json.RawMessage(`{"type":"Polygon","coordinates":[[[7.6,46.6],[7.8,46.6],[7.8,46.8],[7.6,46.6]]]}`),
	})
	return fmt.Sprint("/review/zones/", zone.ID)
}

func createWallet(t *testing.T, env *testenv.Env, pilot testenv.Account) {
	model := dronemodel.Model{ID: "test-mini", Maker: "Test", Name: "Mini", WeightG: 249, WeightBasis: "takeoff", UpdatedAt: env.Now()}
	require.NoError(t, env.DB.Create(&model).Error)
	drone := testenv.NewDroneInput("Zoë's 🚁")
	drone.ModelID, drone.Serial, drone.RegistrationNo = &model.ID, new("SN-1"), new("CHE-1")
	drone.PhotoID = new(pilot.UploadPhoto(media.DronePhoto))
	pilot.Put("drones", uuid.New(), drone).RequireStatus(http.StatusOK)

	scan := pilot.SendUpload(testenv.Upload{Purpose: media.LicenceScan, Data: []byte("%PDF-1.4\n%%EOF\n"), DeclaredType: "application/pdf"})
	licence := testenv.NewLicenceInput()
	licence.FileID = new(testenv.Decode[openapi.Media](scan.RequireStatus(http.StatusCreated)).ID)
	licence.ExpiresOn = &openapitypes.Date{Time: licence.IssuedOn.AddDate(5, 0, 0)}
	pilot.Put("licences", uuid.New(), licence).RequireStatus(http.StatusOK)
}

// createSubmissions leaves the mail of each decision in the outbox.
func createSubmissions(pilot, reviewer testenv.Account) {
	pilot.SubmitSpot("Pending spot")
	reviewer.RequireDecision("reject", pilot.SubmitSpot("Rejected spot"))
	approved := reviewer.RequireDecision("approve", pilot.SubmitSpot("Approved spot"))
	pilot.Put("favourites", approved.ID, nil).RequireStatus(http.StatusNoContent)
	pilot.Put("reports", uuid.New(), openapi.ReportInput{SpotID: &approved.ID, Text: "The path is closed."}).RequireStatus(http.StatusOK)
	resolvedID := uuid.New()
	pilot.Put("reports", resolvedID, openapi.ReportInput{Lat: new(46.1), Lng: new(7.1), Text: "A zone is missing."}).RequireStatus(http.StatusOK)
	reviewer.Send(http.MethodPost, fmt.Sprintf("/review/reports/%s/resolve", resolvedID), nil).RequireStatus(http.StatusNoContent)
}

func listMediaPaths(t *testing.T, env *testenv.Env) (paths []string) {
	var files []media.Media
	require.NoError(t, env.DB.Find(&files).Error)
	for _, file := range files {
		paths = append(paths, fmt.Sprint("/media/", file.ID))
		if file.HasThumbnail() {
			paths = append(paths, fmt.Sprint("/media/", file.ID, "?size=thumbnail"))
		}
	}
	return paths
}

func recordReader(user testenv.Account, paths ...string) reader {
	recorded := reader{Token: user.Token, BodiesByPath: map[string]any{}}
	for _, path := range paths {
		recorded.BodiesByPath[path] = readBody(user.Client, path)
	}
	return recorded
}

// dumpDatabase returns plain SQL, without comments, empty lines and psql commands.
func dumpDatabase(t *testing.T, url string) []byte {
	command := exec.CommandContext(t.Context(), "pg_dump", "--inserts", "--no-owner", "--no-privileges", "--no-comments", url)
	command.Stderr = t.Output()
	dump, err := command.Output()
	require.NoError(t, err)
	return regexp.MustCompile(`(?m)^(--.*|\\.*|)\n`).ReplaceAll(dump, nil)
}
