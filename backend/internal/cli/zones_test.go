package cli_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/cli"
	"hoverspot/internal/geo"
	"hoverspot/internal/testenv"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func prepareZoneDeployment(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountry("FR", geo.Bounds{West: -5, South: 42, East: 8, North: 51})
	env.CreateCountryRule("FR")
	t.Setenv("DATABASE_URL", env.Config.DatabaseURL)
	t.Setenv("REDIS_PREFIX", env.Config.RedisPrefix)
}

func runZonesCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	var output bytes.Buffer
	command := cli.NewRootCommand(cli.Options{})
	command.SetOut(&output)
	command.SetArgs(append([]string{"zones"}, arguments...))
	require.NoError(t, command.ExecuteContext(t.Context()))
	return output.String()
}

func writeZoneFile(t *testing.T, zones ...string) string {
	filePath := filepath.Join(t.TempDir(), "zones.json")
	content := fixture.Merge(t, string(fixture.BuildFile(zones...)), `{"title":"Zones 2026-05-14"}`)
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))
	return filePath
}

func TestZonesImportPrintsReport(t *testing.T) {
	prepareZoneDeployment(t)
	filePath := writeZoneFile(t,
		fixture.BuildZone(t, `{}`, fixture.BuildPolygonVolume(t, `[[[2,47],[3,47],[3,48]]]`)),
		fixture.BuildZone(t, `{"identifier":"B2","geometry":[]}`))

	assert.Equal(t, `Read 2 ED-269 zones for source fr-test, data of 2026-05-14.
Added: 1
  A1 Test zone
Changed: 0
Removed: 0
Repaired: 1
  A1 Test zone (feature 0): unclosed ring closed
Skipped: 1
  B2 Test zone (feature 1): the geometry is missing
Polygons: 1 added, 0 changed, 0 removed, 0 unchanged.
The rule of FR is not published: 1 of the skipped zones may restrict flights.
Dry run: nothing was changed.
`, runZonesCommand(t, "import", filePath, "--source", "fr-test", "--country", "fr", "--dry-run"))
}

func TestZonesImportKeepsSourcePartialWithoutTheFlag(t *testing.T) {
	prepareZoneDeployment(t)
	arguments := []string{"import", writeZoneFile(t, fixture.BuildZone(t, `{}`)), "--source", "fr-test", "--country", "FR"}
	runZonesCommand(t, append(arguments, "--partial")...)

	assert.Contains(t, runZonesCommand(t, arguments...), "not published: the source is partial")
}

func TestZonesSourcesRefreshesWithRegisteredMapping(t *testing.T) {
	prepareZoneDeployment(t)
	filePath := writeZoneFile(t, `{"properties":{"external_reference":"1"},"geometry":{"type":"Polygon","coordinates":`+fixture.Square+`}}`)
	server := httptest.NewServer(http.FileServer(http.Dir(filepath.Dir(filePath))))
	t.Cleanup(server.Close)

	runZonesCommand(t, "sources", "add", server.URL+"/zones.json", "--source", "fr-test", "--country", "FR", "--mapping", "de-dipul")
	runZonesCommand(t, "sources", "refresh", "fr-test")

	assert.Regexp(t, `1 polygons in FR, data of 2026-05-14, partial.*\n.*/zones.json\n.*succeeded`, runZonesCommand(t, "sources", "list"))
}

func TestZonesSourcesRemoveKeepsZonesByDefault(t *testing.T) {
	prepareZoneDeployment(t)
	runZonesCommand(t, "import", writeZoneFile(t, fixture.BuildZone(t, `{}`)), "--source", "fr-test", "--country", "FR")
	runZonesCommand(t, "sources", "add", "http://127.0.0.1/zones.json", "--source", "fr-test", "--country", "FR")

	runZonesCommand(t, "sources", "remove", "fr-test")

	assert.Equal(t, "fr-test\n  Zones:   1 polygons in FR, data of 2026-05-14, complete\n", runZonesCommand(t, "sources", "list"))
}

func TestCommandGroupRefusesMisspelledSubcommand(t *testing.T) {
	for _, group := range []string{"zones", "spots", "users"} {
		command := cli.NewRootCommand(cli.Options{})
		command.SetArgs([]string{group, "improt", "zones.json"})

		assert.ErrorContains(t, command.ExecuteContext(t.Context()), `unknown command "improt"`, group)
	}
}
