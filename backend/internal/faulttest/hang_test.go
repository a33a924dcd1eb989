//go:build faults

package faulttest_test

import (
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

// suspendProcesses leaves the sockets of the processes open and unanswered, until resume is called or the test ends.
func suspendProcesses(t *testing.T, processIDs ...int) (resume func()) {
	signalProcesses := func(signal syscall.Signal) {
		for _, processID := range processIDs {
			if err := syscall.Kill(processID, signal); err != nil {
				require.ErrorIs(t, err, syscall.ESRCH)
			}
		}
	}
	resume = sync.OnceFunc(func() { signalProcesses(syscall.SIGCONT) })
	t.Cleanup(resume)
	signalProcesses(syscall.SIGSTOP)
	return resume
}

func (d deployment) suspendRedis(t *testing.T) (resume func()) {
	return suspendProcesses(t, d.redis.running.Process.Pid)
}

// suspendPostgres suspends the postmaster first, so that it starts no backend after they are listed.
func (d deployment) suspendPostgres(t *testing.T) (resume func()) {
	require.NoError(t, d.DB.Connection(func(connection *gorm.DB) error {
		resumePostmaster := suspendProcesses(t, d.postgres.running.Process.Pid)
		var backendIDs []int
		err := connection.Raw("SELECT pid FROM pg_stat_activity WHERE backend_type = 'client backend'").Scan(&backendIDs).Error
		resumeBackends := suspendProcesses(t, backendIDs...)
		resume = func() { resumeBackends(); resumePostmaster() }
		return err
	}))
	return resume
}

func testBrowsingWorksWhileRedisHangs(d deployment, t *testing.T) {
	expectedBodies := d.readPublicData()

	d.suspendRedis(t)

	d.assertPublicData(t, expectedBodies)
	assert.False(t, testenv.GetJSON[openapi.Health](d.Client, "/healthz").Redis)
}

func testWritesSucceedWhileRedisHangs(d deployment, t *testing.T) {
	resume := d.suspendRedis(t)
	pilot := d.SignUp()
	pilot.Delete("spots", pilot.SubmitSpot("Ridge").ID).RequireStatus(http.StatusNoContent)

	resume()

	d.assertNoOrphanedFile(t)
}

func testServerShutsDownWhileRedisHangs(d deployment, t *testing.T) {
	d.waitUntilHealthy(t)
	d.suspendRedis(t)
	d.SignUp()

	shutDownServer(d, t)
}

func testRequestsTimeOutWhilePostgresHangs(d deployment, t *testing.T) {
	pilot := d.SignUp()
	requests := []func() testenv.Response{
		func() testenv.Response { return d.Get("/healthz") },
		func() testenv.Response { return d.Get("/zones?bbox=6,45,8,47") },
		func() testenv.Response { return d.Get("/spots?bbox=6,45,8,47") },
		func() testenv.Response { return pilot.Put("drones", uuid.New(), testenv.NewDroneInput("Mini")) },
		func() testenv.Response { return pilot.SendUpload(testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)) },
	}
	resume := d.suspendPostgres(t)

	for _, status := range testenv.SendConcurrently(len(requests), func(index int) testenv.Response { return requests[index]() }) {
		assert.Equal(t, http.StatusServiceUnavailable, status)
	}

	resume()
	d.waitUntilHealthy(t)
	pilot.UploadPhoto(media.SpotPhoto)
}

func testUploadTimesOutWhileCommitHangs(d deployment, t *testing.T) {
	result := d.startUploadWithDelayedCommit(t)

	(<-result).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}
