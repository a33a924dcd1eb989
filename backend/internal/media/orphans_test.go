package media_test

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/jobs"
	"hoverspot/internal/media"
	"hoverspot/internal/tasks"
	"hoverspot/internal/testenv"
)

func TestPendingDeletionKeepsLaterUploadWithSameID(t *testing.T) {
	env := testenv.New(t)
	pilot, upload := env.SignUp(), testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	id := pilot.UploadPhoto(media.SpotPhoto)
	pilot.Delete("media", id).RequireStatus(http.StatusNoContent)
	upload.ID = id.String()
	pilot.SendUpload(upload).RequireStatus(http.StatusCreated)

	env.RunTasks()

	pilot.Download(id).RequireStatus(http.StatusOK)
	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestFilesOfUncommittedUploadAreDeleted(t *testing.T) {
	env := testenv.New(t)
	env.SignUp().UploadPhoto(media.SpotPhoto)
	require.NoError(t, env.DB.Exec("DELETE FROM media").Error)

	env.RunTasks()

	assert.Empty(t, env.ListMediaFiles())
}

func TestCleanupDeletesOnlyOldUnattachedFiles(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	attachedID, oldID := pilot.SubmitSpot("Lake").PhotoIds[0], pilot.UploadPhoto(media.SpotPhoto)
	env.AdvanceClock(media.UnattachedLifetime + time.Minute)
	recentID := pilot.UploadPhoto(media.SpotPhoto)

	require.NoError(t, jobs.Enqueue(env.DB, tasks.CleanupTask, ""))
	env.RunTasks()

	pilot.Download(oldID).RequireStatus(http.StatusNotFound)
	pilot.Download(attachedID).RequireStatus(http.StatusOK)
	pilot.Download(recentID).RequireStatus(http.StatusOK)
}

func TestDeletionWaitsForCommitOfUpload(t *testing.T) {
	env := testenv.New(t)
	photo := testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)
	upload := media.Upload{ID: uuid.New(), OwnerID: env.SignUp().User.ID, Purpose: photo.Purpose, Data: photo.Data}
	tx := env.DB.Begin()
	stored, err := media.NewStore(tx, env.Config.MediaDirectory).Save(t.Context(), upload, env.Now())
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()

	deletionErr := media.NewStore(env.DB, env.Config.MediaDirectory).DeleteUnreferencedFiles(ctx, stored.StorageKey)
	require.NoError(t, tx.Commit().Error)

	assert.Error(t, deletionErr)
	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestDeletionFailsWhileMediaVolumeIsNotMounted(t *testing.T) {
	env, mountPoint := testenv.New(t), t.TempDir()
	for _, directory := range []string{mountPoint, filepath.Join(mountPoint, "media")} {
		assert.Error(t, media.NewStore(env.DB, directory).DeleteUnreferencedFiles(t.Context(), uuid.New()), directory)
	}
}

// uploadOrphan leaves the files of a photo without a row and without a task.
func uploadOrphan(t *testing.T, env *testenv.Env) {
	id := env.SignUp().UploadPhoto(media.SpotPhoto)
	require.NoError(t, env.DB.Exec("DELETE FROM media WHERE id = ?", id).Error)
	require.NoError(t, env.DB.Exec("DELETE FROM job_outbox").Error)
}

func sweepFiles(t *testing.T, env *testenv.Env) error {
	err := media.NewStore(env.DB, env.Config.MediaDirectory).SweepFiles(t.Context())
	env.RunTasks()
	return err
}

func TestSweepDeletesOnlyFilesWithoutRow(t *testing.T) {
	env := testenv.New(t)
	env.SignUp().UploadPhoto(media.SpotPhoto)
	expectedFiles := env.ListMediaFiles()
	uploadOrphan(t, env)

	require.NoError(t, sweepFiles(t, env))

	assert.Equal(t, expectedFiles, env.ListMediaFiles())
}

func TestSweepKeepsFilesOfOtherPrograms(t *testing.T) {
	env := testenv.New(t)
	env.SignUp().UploadPhoto(media.SpotPhoto)
	for _, name := range []string{"notes.txt", uuid.NewString() + ".backup"} {
		require.NoError(t, os.WriteFile(filepath.Join(filepath.Dir(env.ListMediaFiles()[0]), name), nil, 0o600))
	}

	require.NoError(t, sweepFiles(t, env))

	assert.Len(t, env.ListMediaFiles(), 4)
}

func TestSweepRefusesDirectoryOfAnotherDatabase(t *testing.T) {
	env := testenv.New(t)
	uploadOrphan(t, env)

	require.ErrorContains(t, sweepFiles(t, env), "check DATABASE_URL")

	assert.Len(t, env.ListMediaFiles(), 2)
}
