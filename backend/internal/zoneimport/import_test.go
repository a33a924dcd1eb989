package zoneimport_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
	"hoverspot/internal/zoneimport"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func TestImportedZoneIsServedWithItsDetails(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, `{"message":"Ask first.","restrictionConditions":["Under 250 g."],
		"zoneAuthority":[{"name":"Tower","siteURL":"https://example.org"}],
		"applicability":[{"schedule":[{"day":["SUN"]}]}]}`, fixture.BuildVolume(t, `{"lowerLimit":50}`)))

	list := testenv.GetJSON[struct{ Items []openapi.ZoneSummary }](d.Client, "/zones?bbox=2,47,2.25,47.25")
	require.Len(t, list.Items, 1)
	zone := list.Items[0]
	assert.Equal(t, []string{"Ask first.", "Under 250 g.", "Sun", "Tower", "https://example.org"},
		[]string{zone.Notes, zone.Conditions, zone.Schedule, zone.Authority, *zone.AuthorityURL})
	assert.Equal(t, &openapi.ZoneFloor{AltitudeM: 50, Reference: "ground"}, zone.Floor)
}

func TestImportReportsAddedChangedAndRemovedZones(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1", "B", "C")...)
	report := d.importZones(append(buildZones(t, "B", "D"), fixture.BuildZone(t, `{"message":"New text."}`))...)

	assert.Equal(t, []zoneimport.Finding{{Label: "D Test zone"}}, report.Added)
	assert.Equal(t, []zoneimport.Finding{{Label: "A1 Test zone"}}, report.Changed)
	assert.Equal(t, []zoneimport.Finding{{Label: "C Test zone"}}, report.Removed)
}

func TestImportKeepsZoneIDsWhenFileIsReordered(t *testing.T) {
	d := newDeployment(t)
	zones := append(buildZones(t, "A1", "B", "", ""), fixture.BuildZone(t, `{"name":"Shares its identifier"}`))
	d.importZones(zones...)
	expectedZones := d.listZones()

	slices.Reverse(zones)
	d.importZones(zones...)

	assert.Len(t, expectedZones, 5)
	assert.Equal(t, expectedZones, d.listZones())
}

func TestDryRunReportsAndChangesNothing(t *testing.T) {
	d := newDeployment(t)
	d.options.DryRun = true
	report := d.importZones(buildZones(t, "A1")...)

	assert.Len(t, report.Added, 1)
	assert.Empty(t, d.listZones())
	assert.Empty(t, d.listPublishedCountries())
}

func TestImportRefusesFileAndKeepsZones(t *testing.T) {
	d := newDeployment(t)
	d.CreateCountry("NO", geo.Bounds{West: 4, South: 58, East: 31, North: 71})
	d.importZones(buildZones(t, "A1", "B", "P1")...)
	expectedZones := d.listZones()

	for name, testCase := range map[string]struct {
		content       []byte
		expectedError string
	}{
		"HTML page":           {[]byte("<html>"), "HTML page"},
		"another country":     {fixture.BuildFile(buildPolygonZone(t, `[[[10,60],[11,60],[11,61],[10,60]]]`)), "0 of 1 sampled zones lie in FR and 1 in NO"},
		"swapped coordinates": {fixture.BuildFile(buildPolygonZone(t, `[[[47,2],[48,2],[48,3],[47,2]]]`)), "1 in no country"},
		"no usable zone":      {fixture.BuildFile(buildPolygonZone(t, `[]`)), "no zone is usable"},
		"most zones lost":     {fixture.BuildFile(buildZones(t, "A1")...), "lacks 2 of the 3 unexpired zones"},
		"other zones instead": {fixture.BuildFile(buildZones(t, "X", "Y", "Z")...), "lacks 3 of the 3 unexpired zones"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := d.importFile(testCase.content)
			require.ErrorIs(t, err, zoneimport.ErrRefused)
			assert.ErrorContains(t, err, testCase.expectedError)
			assert.Equal(t, expectedZones, d.listZones())
		})
	}
}

func TestImportAcceptsLossOfMostZonesWithAllowRemoval(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1", "B", "C")...)
	d.options.AllowRemoval = true

	assert.Len(t, d.importZones(buildZones(t, "A1")...).Removed, 2)
}

func TestImportAcceptsLossOfExpiredZones(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, expiredMembers))

	assert.Len(t, d.importZones(buildZones(t, "B")...).Removed, 1)
}

func TestImportRefusesSettings(t *testing.T) {
	d := newDeployment(t)
	estimated := testenv.NewOfficialSource("airports", "FR")
	estimated.Kind = airspace.SourceEstimated
	d.ReplaceZones(estimated)
	d.ReplaceZones(testenv.NewOfficialSource("norway", "NO"))

	for expectedError, settings := range map[string]zoneimport.SourceSettings{
		`source id "My source"`:                   {SourceID: "My source", CountryCode: "FR"},
		`country "FRA" has no boundaries`:         {SourceID: "authority", CountryCode: "FRA"},
		`source "airports" holds estimated zones`: {SourceID: "airports", CountryCode: "FR"},
		`source "norway" belongs to NO, not FR`:   {SourceID: "norway", CountryCode: "FR"},
	} {
		d.options.SourceSettings = settings
		_, err := d.importFile(fixture.BuildFile(buildZones(t, "A1")...))
		assert.ErrorContains(t, err, expectedError)
	}
}

func TestImportSelectsDataDate(t *testing.T) {
	d := newDeployment(t)
	d.options.FileDate = time.Date(2025, time.March, 1, 0, 0, 0, 0, time.UTC)
	now := time.Date(2026, time.June, 1, 0, 0, 0, 0, time.UTC)

	for title, expectedDate := range map[string]string{
		"Zones 2024-05-14": "2024-05-14",
		"Zones":            "2025-03-01",
		"Zones 2090-01-01": "2026-06-01",
	} {
		content := fixture.Merge(t, string(fixture.BuildFile(buildZones(t, "A1")...)), `{"title":"`+title+`"}`)
		report, err := zoneimport.Import(d.DB, []byte(content), d.options, now)
		require.NoError(t, err)
		assert.Equal(t, expectedDate, report.Source.DataDate.UTC().Format(time.DateOnly), title)
	}
}

func TestDeleteSourceRemovesZonesAndPublication(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1")...)

	_, err := zoneimport.DeleteSource(d.DB, "authority", d.Now())

	require.NoError(t, err)
	assert.Empty(t, d.listZones())
	assert.Empty(t, d.listPublishedCountries())
}

func TestDeleteSourceKeepsReviewedZoneAndEndsPublication(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZones(t, "A1", "B")...)
	require.NoError(t, d.DB.Exec("UPDATE zones SET reviewed_at = now() WHERE group_id = 'authority:B'").Error)

	_, err := zoneimport.DeleteSource(d.DB, "authority", d.Now())

	require.NoError(t, err)
	assert.Len(t, d.listZones(), 1)
	assert.Empty(t, d.listPublishedCountries())
}
