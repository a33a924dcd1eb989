package zoneimport_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"hoverspot/internal/airspace"
	"hoverspot/internal/testenv"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

// newDeploymentWithAirports has five airports in the country, at the longitudes 0 to 4, and five outside it.
func newDeploymentWithAirports(t *testing.T) *deployment {
	d := newDeployment(t)
	var airports []airspace.ZoneDraft
	for _, lng := range []float64{0, 1, 2, 3, 4, 20, 21, 22, 23, 24} {
		airport := testenv.NewZoneDraft(fmt.Sprint(lng), testenv.NewRectangle(lng, 45, lng+0.1, 45.1))
		airport.Type, airport.Category = airspace.Controlled, airspace.CategoryAirport
		airports = append(airports, airport)
	}
	d.ReplaceZones(airspace.Source{ID: "airports", Kind: airspace.SourceEstimated}, airports...)
	return d
}

// buildAirportZones returns a prohibited zone at each of the first airportCount airports.
func buildAirportZones(t *testing.T, airportCount int) []string {
	zones := make([]string, airportCount)
	for lng := range zones {
		volume := fixture.BuildPolygonVolume(t, fmt.Sprintf(`[[[%d,45],[%[1]d.1,45],[%[1]d.1,45.1],[%[1]d,45]]]`, lng))
		zones[lng] = fixture.BuildZone(t, fmt.Sprintf(`{"identifier":"A%d"}`, lng), volume)
	}
	return zones
}

func TestFileWithZonesAtMostAirportsPublishesCountry(t *testing.T) {
	d := newDeploymentWithAirports(t)

	d.importZones(buildAirportZones(t, 4)...)

	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}

func TestExcerptIsImportedAndPublishesNothing(t *testing.T) {
	d := newDeploymentWithAirports(t)

	report := d.importZones(buildAirportZones(t, 3)...)

	assert.Len(t, report.Added, 3)
	assert.Empty(t, d.listPublishedCountries())
	assert.Contains(t, report.FormatText(false), "not published: the file has zones at 3 of the 5 airports")
}

func TestAdvisoryZoneCoversNoAirport(t *testing.T) {
	d := newDeploymentWithAirports(t)

	d.importZones(fixture.Merge(t, buildPolygonZone(t, `[[[-1,44],[6,44],[6,46],[-1,46],[-1,44]]]`), `{"restriction":"NO_RESTRICTION"}`))

	assert.Empty(t, d.listPublishedCountries())
}

func TestEditionThatLosesAirportsEndsPublication(t *testing.T) {
	d := newDeploymentWithAirports(t)
	d.importZones(buildAirportZones(t, 5)...)

	d.importZones(buildAirportZones(t, 3)...)

	assert.Empty(t, d.listPublishedCountries())
}

func TestFullFileAfterExcerptPublishesCountry(t *testing.T) {
	d := newDeploymentWithAirports(t)
	d.importZones(buildAirportZones(t, 1)...)

	d.importZones(buildAirportZones(t, 5)...)

	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}

func TestFileDeclaredCompletePublishesCountryWithoutAirports(t *testing.T) {
	d := newDeploymentWithAirports(t)
	d.options.Partial = new(false)

	d.importZones(buildAirportZones(t, 1)...)

	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}
