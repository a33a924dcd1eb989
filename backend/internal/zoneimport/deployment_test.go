package zoneimport_test

import (
	"fmt"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/testenv"
	"hoverspot/internal/zoneimport"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

// deployment has one country, with a limit of 120 m, that contains fixture.Square.
type deployment struct {
	*testenv.Env
	tb      testing.TB
	options zoneimport.Options
}

func newDeployment(tb testing.TB) *deployment {
	return newDeploymentIn(tb, "FR", geo.Bounds{West: -5, South: 42, East: 8, North: 51})
}

func newDeploymentIn(tb testing.TB, countryCode string, bounds geo.Bounds) *deployment {
	env := testenv.New(tb)
	env.CreateCountry(countryCode, bounds)
	env.CreateCountryRule(countryCode)
	settings := zoneimport.SourceSettings{SourceID: "authority", CountryCode: countryCode}
	return &deployment{Env: env, tb: tb, options: zoneimport.Options{SourceSettings: settings}}
}

func (d *deployment) importFile(content []byte) (zoneimport.Report, error) {
	return zoneimport.Import(d.DB, content, d.options, d.Now())
}

func (d *deployment) importZones(zones ...string) zoneimport.Report {
	d.tb.Helper()
	report, err := d.importFile(fixture.BuildFile(zones...))
	require.NoError(d.tb, err)
	return report
}

// listZones returns every stored zone, expired ones too.
func (d *deployment) listZones() []airspace.Zone {
	d.tb.Helper()
	var zones []airspace.Zone
	require.NoError(d.tb, d.DB.Order("group_id, id").Find(&zones).Error)
	return zones
}

func (d *deployment) countZonesAt(lng, lat float64) int {
	d.tb.Helper()
	zoneCount := 0
	for _, zone := range d.listZones() {
		if planar.PolygonContains(orb.Polygon(zone.Geometry), orb.Point{lng, lat}) {
			zoneCount++
		}
	}
	return zoneCount
}

func (d *deployment) listPublishedCountries() []string {
	d.tb.Helper()
	codes, err := airspace.ListPublishedCountryCodes(d.DB, d.Now())
	require.NoError(d.tb, err)
	return codes
}

// buildZones returns prohibited zones with the given identifiers.
func buildZones(tb testing.TB, identifiers ...string) []string {
	zones := make([]string, len(identifiers))
	for index, identifier := range identifiers {
		zones[index] = fixture.BuildZone(tb, fmt.Sprintf(`{"identifier":%q}`, identifier))
	}
	return zones
}

func buildPolygonZone(tb testing.TB, coordinates string) string {
	return fixture.BuildZone(tb, `{"identifier":"P1"}`, fixture.BuildPolygonVolume(tb, coordinates))
}
