package zoneimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/review"
	"hoverspot/internal/zoneimport"
	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

const expiredMembers = `{"applicability":[{"permanent":"NO","endDateTime":"2020-01-01T00:00Z"}]}`

func TestFullFilePublishesCountry(t *testing.T) {
	d := newDeployment(t)
	report := d.importZones(buildZones(t, "A1")...)

	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
	assert.Contains(t, report.FormatText(false), "The rule of FR is published.")
}

func TestSourceStaysPartialUntilDeclaredFull(t *testing.T) {
	d := newDeployment(t)
	zones := buildZones(t, "A1")
	d.options.Partial = new(true)
	d.importZones(zones...)

	d.options.Partial = nil
	d.importZones(zones...)
	assert.Empty(t, d.listPublishedCountries())

	d.options.Partial = new(false)
	d.importZones(zones...)
	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}

func TestPartialMappingNeverPublishesCountry(t *testing.T) {
	d := newDeployment(t)
	mapping, err := zonefile.LoadMapping("de-dipul")
	require.NoError(t, err)
	d.options.Mapping, d.options.Partial = mapping, new(false)

	d.importZones(`{"properties":{"external_reference":"1"},"geometry":{"type":"Polygon","coordinates":` + fixture.Square + `}}`)

	assert.Len(t, d.listZones(), 1)
	assert.Empty(t, d.listPublishedCountries())
}

func TestUnreadRestrictingZoneWithdrawsPublication(t *testing.T) {
	d := newDeployment(t)
	readableZone := fixture.BuildZone(t, `{}`)

	for name, unreadZone := range map[string]string{
		"not an object":       `"zone"`,
		"no coordinates":      buildPolygonZone(t, `[]`),
		"no area":             buildPolygonZone(t, `[[[2,47],[3,47],[4,47],[2,47]]]`),
		"whole world":         buildPolygonZone(t, `[[[-180,-90],[-180,90],[180,90],[180,-90],[-180,-90]]]`),
		"ring around a pole":  buildPolygonZone(t, `[[[0,80],[120,81],[-120,80],[0,80]]]`),
		"one of its volumes":  fixture.BuildZone(t, `{"identifier":"P1"}`, fixture.BuildVolume(t, `{}`), fixture.BuildPolygonVolume(t, `[]`)),
		"unknown restriction": fixture.BuildZone(t, `{"identifier":"P1","restriction":null}`, fixture.BuildPolygonVolume(t, `[]`)),
	} {
		t.Run(name, func(t *testing.T) {
			d.importZones(readableZone)
			require.Equal(t, []string{"FR"}, d.listPublishedCountries())

			report := d.importZones(unreadZone, readableZone)

			assert.Empty(t, d.listPublishedCountries())
			assert.Contains(t, report.FormatText(false), "not published: 1 of the skipped zones may restrict flights")
		})
	}
}

func TestUnreadZoneThatRestrictsNothingKeepsPublication(t *testing.T) {
	d := newDeployment(t)
	unreadZone := buildPolygonZone(t, `[]`)

	report := d.importZones(fixture.BuildZone(t, `{}`),
		fixture.Merge(t, unreadZone, `{"restriction":"NO_RESTRICTION"}`), fixture.Merge(t, unreadZone, expiredMembers))

	assert.Len(t, report.Skipped, 2)
	assert.Equal(t, []string{"FR"}, d.listPublishedCountries())
}

func TestMostlyExpiredFilePublishesNothing(t *testing.T) {
	d := newDeployment(t)
	zones := buildZones(t, "A1", "B", "C")

	report := d.importZones(zones[0], fixture.Merge(t, zones[1], expiredMembers), fixture.Merge(t, zones[2], expiredMembers))

	assert.Empty(t, d.listPublishedCountries())
	assert.Contains(t, report.FormatText(false), "Warning: most zones of the source have expired")
}

func TestDeleteSourceEndsPublicationByReviewer(t *testing.T) {
	d := newDeployment(t)
	d.options.Partial = new(true)
	d.importZones(buildZones(t, "A1")...)
	require.NoError(t, d.DB.Exec("UPDATE country_rules SET publication_override = true").Error)

	_, err := zoneimport.DeleteSource(d.DB, "authority", d.Now())

	require.NoError(t, err)
	assert.Empty(t, d.listPublishedCountries())
}

func TestDeleteSourceKeepsWithdrawalByReviewer(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1")...)
	require.NoError(t, d.DB.Exec("UPDATE country_rules SET publication_override = false").Error)
	_, err := zoneimport.DeleteSource(d.DB, "authority", d.Now())
	require.NoError(t, err)

	d.importZones(buildZones(t, "A1")...)

	assert.Empty(t, d.listPublishedCountries())
}

func TestRuleEditOpenedBeforePartialImportIsRefused(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1")...)
	opened, err := airspace.FindCountryRule(d.DB, "FR", d.Now())
	require.NoError(t, err)
	d.options.Partial = new(true)
	d.importZones(buildZones(t, "A1")...)

	_, err = review.PutCountryRule(d.DB, review.RuleEdit{
		CountryCode: "FR", Version: opened.Version, Published: opened.Published, DefaultMaxAltitudeM: opened.DefaultMaxAltitudeM,
		Registration: opened.Registration, Summary: "Edited", Authority: opened.Authority,
	}, d.Now())

	assert.ErrorContains(t, err, "version")
	assert.Empty(t, d.listPublishedCountries())
}
