//go:build faults

// Package faulttest_test stops and suspends PostgreSQL, Redis and the server binary while they are in use. It starts
// its own processes on loopback, and needs pg_config, PostGIS, redis-server and redis-cli.
package faulttest_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"os"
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
	runSubtest("ServerCrashBeforeCommitLeavesNoFile", testServerCrashBeforeCommitLeavesNoFile)
	runSubtest("FailedDeletionIsRetriedAfterLossOfRedis", testFailedDeletionIsRetriedAfterLossOfRedis)
	runSubtest("BrowsingWorksWhileRedisHangs", testBrowsingWorksWhileRedisHangs)
	runSubtest("WritesSucceedWhileRedisHangs", testWritesSucceedWhileRedisHangs)
	runSubtest("ServerShutsDownWhileRedisHangs", testServerShutsDownWhileRedisHangs)
	runSubtest("RequestsTimeOutWhilePostgresHangs", testRequestsTimeOutWhilePostgresHangs)
	runSubtest("UploadTimesOutWhileCommitHangs", testUploadTimesOutWhileCommitHangs)
	runSubtest("BrowsingWorksAfterStartWithoutRedis", testBrowsingWorksAfterStartWithoutRedis)
	runSubtest("TaskQueuedWithoutRedisRunsAfterRestart", testTaskQueuedWithoutRedisRunsAfterRestart)
	runSubtest("LogStaysJSONWithoutRedis", testLogStaysJSONWithoutRedis)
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

// readPublicData stores a country with a zone and a spot, and returns the response to each request of a guest by path.
func (d deployment) readPublicData() map[string][]byte {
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
	return expectedBodies
}

func (d deployment) assertPublicData(t *testing.T, expectedBodies map[string][]byte) {
	for path, expectedBody := range expectedBodies {
		assert.JSONEq(t, string(expectedBody), string(d.Get(path).Body), path)
	}
}

func testBrowsingWorksAfterStartWithoutRedis(d deployment, t *testing.T) {
	expectedBodies := d.readPublicData()

	d.redis.kill(t)
	shutDownServer(d, t)
	d.server.start(t)

	d.assertPublicData(t, expectedBodies)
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

func testLogStaysJSONWithoutRedis(d deployment, t *testing.T) {
	d.redis.kill(t)
	d.SignUp()
	shutDownServer(d, t)

	log, err := os.ReadFile(d.logPath)
	require.NoError(t, err)
	for line := range bytes.Lines(log) {
		assert.True(t, json.Valid(line), "%s", line)
	}
}
