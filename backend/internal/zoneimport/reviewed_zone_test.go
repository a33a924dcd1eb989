package zoneimport_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

const (
	editZones   = "UPDATE zones SET name = 'Edited', reviewed_at = now()"
	deleteZones = "UPDATE zones SET deleted_at = now(), reviewed_at = now()"
)

func (d *deployment) listServedZoneNames() (names []string) {
	for _, zone := range testenv.GetJSON[openapi.ZoneList](d.Client, "/zones?bbox=2,47,4,49").Items {
		names = append(names, zone.Name)
	}
	return names
}

func buildZoneEndingAt(t *testing.T, end time.Time) string {
	return fixture.BuildZone(t, `{"applicability":[{"endDateTime":"`+end.Format(time.RFC3339)+`"}]}`)
}

func TestExtendedZoneAppliesAfterEditedVersionExpires(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildZoneEndingAt(t, d.Now().Add(time.Hour)))
	require.NoError(t, d.DB.Exec(editZones).Error)

	d.importZones(buildZoneEndingAt(t, d.Now().AddDate(1, 0, 0)))
	d.AdvanceClock(2 * time.Hour)

	assert.Equal(t, []string{"Test zone"}, d.listServedZoneNames())
}

func TestRevisedZoneIsStoredOnceBesideEditedVersion(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, `{}`))
	require.NoError(t, d.DB.Exec(editZones).Error)

	for _, name := range []string{"Second edition", "Third edition", "Third edition"} {
		d.importZones(fixture.BuildZone(t, `{"name":"`+name+`"}`))
	}

	assert.ElementsMatch(t, []string{"Edited", "Third edition"}, d.listServedZoneNames())
}

func TestMovedZoneAppliesAfterDeletionOfEarlierVersion(t *testing.T) {
	d := newDeployment(t)
	d.importZones(buildPolygonZone(t, fixture.Square))
	require.NoError(t, d.DB.Exec(deleteZones).Error)

	report := d.importZones(buildPolygonZone(t, `[[[3,48],[4,48],[4,49],[3,48]]]`))

	assert.Equal(t, []string{"Test zone"}, d.listServedZoneNames())
	assert.Contains(t, report.FormatText(false), "Warning: the authority changed or removed 1 polygons")
}

func TestUnchangedZoneStaysDeleted(t *testing.T) {
	d := newDeployment(t)
	d.importZones(fixture.BuildZone(t, `{}`))
	require.NoError(t, d.DB.Exec(deleteZones).Error)

	d.importZones(fixture.BuildZone(t, `{}`))

	assert.Empty(t, d.listServedZoneNames())
}

func TestDeletedRevisionStaysDeleted(t *testing.T) {
	d := newDeployment(t)
	for _, name := range []string{"First edition", "Second edition"} {
		d.importZones(fixture.BuildZone(t, `{"name":"`+name+`"}`))
		require.NoError(t, d.DB.Exec(deleteZones).Error)
	}

	d.importZones(fixture.BuildZone(t, `{"name":"Second edition"}`))

	assert.Empty(t, d.listServedZoneNames())
}
