//go:build faults

package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/testenv"
)

// startUploadWithDelayedCommit returns when the files are written and the commit waits. The channel is closed without
// a response when the connection is lost.
func (d deployment) startUploadWithDelayedCommit(t *testing.T) <-chan testenv.Response {
	pilot := d.SignUp()
	require.NoError(t, d.DB.Exec(`
		CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(600); RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON media INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delay_commit()`).Error)
	responses := make(chan testenv.Response, 1)
	go func() {
		defer close(responses)
		if response, err := pilot.TrySendUpload(testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)); err == nil {
			responses <- response
		}
	}()
	d.waitUntilCount(t, 1, "SELECT count(*) FROM pg_stat_activity WHERE wait_event = 'PgSleep' AND datname = current_database()")
	require.NotEmpty(t, d.ListMediaFiles())
	return responses
}

func testLostCommitLeavesNoFile(d deployment, t *testing.T) {
	responses := d.startUploadWithDelayedCommit(t)

	d.postgres.kill(t)
	d.postgres.start(t)

	assert.Equal(t, http.StatusServiceUnavailable, (<-responses).Status)
	d.assertNoOrphanedFile(t)
}

func testServerCrashBeforeCommitLeavesNoFile(d deployment, t *testing.T) {
	d.startUploadWithDelayedCommit(t)

	d.server.kill(t)
	require.NoError(t, d.DB.Exec("SELECT pg_cancel_backend(pid) FROM pg_stat_activity WHERE wait_event = 'PgSleep'").Error)
	d.server.start(t)

	d.assertNoOrphanedFile(t)
	assert.Empty(t, d.ListMediaFiles())
}

func testFailedDeletionIsRetriedAfterLossOfRedis(d deployment, t *testing.T) {
	pilot := d.SignUp()
	photoID := pilot.UploadPhoto(media.SpotPhoto)
	d.breakMediaDirectory(t)
	pilot.Delete("media", photoID).RequireStatus(http.StatusNoContent)
	require.Eventually(t, func() bool {
		failedTasks, err := asynq.NewInspectorFromRedisClient(d.Redis).ListRetryTasks(d.Config.RedisPrefix)
		return err == nil && len(failedTasks) > 0
	}, waitTimeout, pollInterval)

	d.redis.kill(t)
	d.restoreMediaDirectory(t)
	d.redis.start(t)

	d.assertNoOrphanedFile(t)
}

func testDownloadIsUnavailableWithoutMediaDirectory(d deployment, t *testing.T) {
	pilot := d.SignUp()
	photoID := pilot.UploadPhoto(media.SpotPhoto)

	d.breakMediaDirectory(t)

	pilot.Download(photoID).RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}
