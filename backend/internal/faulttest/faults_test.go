//go:build faults

// Package faulttest_test stops PostgreSQL, Redis and the server binary while they are in use. It starts its own
// processes on loopback, and needs pg_config, PostGIS, redis-server and redis-cli.
package faulttest_test

import (
	"net/http"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/live"
	"hoverspot/internal/media"
	"hoverspot/internal/testenv"
)

type step func(d deployment, t *testing.T)

type fault struct {
	name            string
	inject, restore step
	// expectedFailures lists the distinct outcomes of the writes that fail during the fault.
	expectedFailures []string
}

var faults = []fault{
	{"PostgreSQLCrash", func(d deployment, t *testing.T) { d.postgres.kill(t) }, startPostgres, []string{string(apperror.Unavailable)}},
	{"PostgreSQLShutdown", func(d deployment, t *testing.T) { d.postgres.stop(t, syscall.SIGINT) }, startPostgres, []string{string(apperror.Unavailable)}},
	{"RedisCrash", func(d deployment, t *testing.T) { d.redis.kill(t) }, func(d deployment, t *testing.T) { d.redis.start(t) }, nil},
	{"ServerCrash", func(d deployment, t *testing.T) { d.server.kill(t) }, startServer, []string{connectionError}},
	{"ServerShutdown", shutDownServer, startServer, []string{connectionError}},
	{"UnwritableMediaDirectory", deployment.breakMediaDirectory, deployment.restoreMediaDirectory, []string{string(apperror.Unavailable)}},
}

func startPostgres(d deployment, t *testing.T) { d.postgres.start(t) }

func startServer(d deployment, t *testing.T) { d.server.start(t) }

func shutDownServer(d deployment, t *testing.T) {
	require.Zero(t, d.server.stop(t, syscall.SIGTERM).ExitCode())
}

// TestFaults runs its subtests in sequence, because they share the services that they stop.
func TestFaults(t *testing.T) {
	shared := startServices(t)
	runSubtest := func(name string, test step) {
		t.Run(name, func(t *testing.T) { test(shared.startDeployment(t), t) })
	}
	for _, injected := range faults {
		runSubtest("WritesSurvive"+injected.name, injected.testWritesSurvive)
	}
	runSubtest("LostCommitLeavesNoFile", testLostCommitLeavesNoFile)
	runSubtest("BrowsingWorksAfterStartWithoutRedis", testBrowsingWorksAfterStartWithoutRedis)
	runSubtest("TaskQueuedWithoutRedisRunsAfterRestart", testTaskQueuedWithoutRedisRunsAfterRestart)
	runSubtest("LiveEventsResumeAfterRedisRestart", testLiveEventsResumeAfterRedisRestart)
	runSubtest("DownloadIsUnavailableWithoutMediaDirectory", testDownloadIsUnavailableWithoutMediaDirectory)
}

func (f fault) testWritesSurvive(d deployment, t *testing.T) {
	writes := d.startWorkload(t)
	writes.waitForIncrease(&writes.successCount)

	f.inject(d, t)
	writes.waitForIncrease(&writes.attemptCount)
	f.restore(d, t)

	d.waitUntilHealthy(t)
	writes.waitForIncrease(&writes.successCount)
	writes.stop()
	assert.ElementsMatch(t, f.expectedFailures, slices.Compact(slices.Sorted(slices.Values(writes.failures))))
	writes.assertAcknowledgedRecordsAreReadable()
	d.assertNoOrphanedFile(t)
}

func testLostCommitLeavesNoFile(d deployment, t *testing.T) {
	pilot := d.SignUp()
	require.NoError(t, d.DB.Exec(`
		CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(60); RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON media INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delay_commit()`).Error)
	responses := make(chan testenv.Response, 1)
	go func() {
		defer close(responses)
		responses <- pilot.SendUpload(testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8))
	}()
	d.waitUntilCount(t, 1, "SELECT count(*) FROM pg_stat_activity WHERE wait_event = 'PgSleep'")
	require.NotEmpty(t, d.ListMediaFiles())

	d.postgres.kill(t)
	d.postgres.start(t)

	assert.Equal(t, http.StatusServiceUnavailable, (<-responses).Status)
	d.assertNoOrphanedFile(t)
}

func testBrowsingWorksAfterStartWithoutRedis(d deployment, t *testing.T) {
	d.CreateCountry("CH", geo.Bounds{West: 6, South: 45, East: 10, North: 48})
	d.CreateCountryRule("CH")
	d.ReplaceZones(testenv.NewOfficialSource("ch", "CH"), testenv.NewZoneDraft("Airport", testenv.NewRectangle(6.5, 45.5, 7.5, 46.5)))
	spotPath := "/spots/" + d.CreateSpot("Lake", 46, 7).ID.String()
	expectedBodies := map[string][]byte{}
	for _, path := range []string{
		"/zones?bbox=6,45,8,47", "/spots?bbox=6,45,8,47", spotPath, "/country-rules", "/zone-sources", "/search?q=Lake",
		"/geocode/reverse?lat=46&lng=7", "/drone-models",
	} {
		expectedBodies[path] = d.Get(path).RequireStatus(http.StatusOK).Body
	}

	d.redis.kill(t)
	shutDownServer(d, t)
	d.server.start(t)

	for path, expectedBody := range expectedBodies {
		assert.JSONEq(t, string(expectedBody), string(d.Get(path).Body), path)
	}
}

func testTaskQueuedWithoutRedisRunsAfterRestart(d deployment, t *testing.T) {
	pilot := d.SignUp()
	photoID := pilot.UploadPhoto(media.SpotPhoto)
	d.redis.kill(t)
	pilot.Delete("media", photoID).RequireStatus(http.StatusNoContent)

	d.redis.start(t)

	require.Eventually(t, func() bool { return len(d.ListMediaFiles()) == 0 }, waitTimeout, pollInterval)
}

func testLiveEventsResumeAfterRedisRestart(d deployment, t *testing.T) {
	pilot := d.SignUp()
	d.redis.kill(t)
	d.redis.start(t)
	d.waitUntilHealthy(t)
	socket := d.ConnectLive(d.Client, pilot.Token)

	pilot.SubmitSpot("Ridge")

	assert.Equal(t, []live.Event{{Type: live.SubmissionsChanged}}, socket.ReceiveEvents())
}

func testDownloadIsUnavailableWithoutMediaDirectory(d deployment, t *testing.T) {
	pilot := d.SignUp()
	photoID := pilot.UploadPhoto(media.SpotPhoto)

	d.breakMediaDirectory(t)

	pilot.Download(photoID).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}
