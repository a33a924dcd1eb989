// Package upgradetest_test restores the data of each released version, migrates it and reads it through the API.
// A directory in testdata is never edited after its release.
package upgradetest_test

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/config"
	"hoverspot/internal/database"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

// The entries of a snapshot directory.
const (
	dumpName      = "database.sql"
	mediaName     = "media"
	recordingName = "recording.json"
)

// recording holds what the API of the released version returned for its data.
type recording struct {
	RecordedAt     time.Time `json:"recordedAt"`
	PilotEmail     string    `json:"pilotEmail"`
	DeletedDroneID uuid.UUID `json:"deletedDroneId"`
	Readers        []reader  `json:"readers"`
}

// reader is a session in the dump, with the body of each of its GET requests by path.
type reader struct {
	Token        string         `json:"token"`
	BodiesByPath map[string]any `json:"bodiesByPath"`
}

func TestStoredDataIsReadWholeAfterMigration(t *testing.T) {
	runForEachSnapshot(t, func(t *testing.T, env *testenv.Env, recorded recording) {
		require.NotEmpty(t, recorded.Readers)
		for _, session := range recorded.Readers {
			for path, expectedBody := range session.BodiesByPath {
				assertContainsJSON(t, expectedBody, readBody(env.WithToken(session.Token), path), path)
			}
		}
	})
}

func TestStoredPasswordIsAcceptedAfterMigration(t *testing.T) {
	runForEachSnapshot(t, func(_ *testing.T, env *testenv.Env, recorded recording) {
		logInPilot(env, recorded).RequireStatus(http.StatusOK)
	})
}

func TestDeletedRecordStaysDeletedAfterMigration(t *testing.T) {
	runForEachSnapshot(t, func(_ *testing.T, env *testenv.Env, recorded recording) {
		pilot := env.WithToken(testenv.Decode[openapi.Session](logInPilot(env, recorded)).Token)

		pilot.Put("drones", recorded.DeletedDroneID, testenv.NewDroneInput("Restored")).RequireStatus(http.StatusGone)
	})
}

func TestStoredTaskRunsAfterMigration(t *testing.T) {
	runForEachSnapshot(t, func(t *testing.T, env *testenv.Env, recorded recording) {
		messages := env.RunTasks()

		require.NotEmpty(t, messages)
		assert.Equal(t, recorded.PilotEmail, messages[0].To)
	})
}

func logInPilot(env *testenv.Env, recorded recording) testenv.Response {
	return env.Send(http.MethodPost, "/auth/login", openapi.LogInRequest{Email: recorded.PilotEmail, Password: testenv.Password})
}

// runForEachSnapshot calls test with a server on the migrated snapshot, whose clock is at the time of the recording.
func runForEachSnapshot(t *testing.T, test func(*testing.T, *testenv.Env, recording)) {
	directories, err := filepath.Glob("testdata/*")
	require.NoError(t, err)
	require.NotEmpty(t, directories)
	for _, directory := range directories {
		t.Run(filepath.Base(directory), func(t *testing.T) {
			var recorded recording
			require.NoError(t, json.Unmarshal(readFile(t, directory, recordingName), &recorded))
			env := testenv.New(t, func(settings *config.Config) {
				settings.DatabaseURL = restoreDatabase(t, string(readFile(t, directory, dumpName)))
				require.NoError(t, os.CopyFS(settings.MediaDirectory, os.DirFS(filepath.Join(directory, mediaName))))
			})
			env.AdvanceClock(time.Until(recorded.RecordedAt))
			pool, err := env.DB.DB()
			require.NoError(t, err)
			_, err = database.Migrate(t.Context(), pool)
			require.NoError(t, err)
			test(t, env, recorded)
		})
	}
}

func readFile(t *testing.T, directory, name string) []byte {
	content, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return content
}

// restoreDatabase uses its own connection, because dump changes the settings of its session.
func restoreDatabase(t *testing.T, dump string) (url string) {
	url = testenv.CreateEmptyDatabase(t)
	connection, err := pgx.Connect(t.Context(), url)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), dump)
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))
	return url
}

// readBody returns the decoded JSON at path, or the digest of a media file.
func readBody(client testenv.Client, path string) any {
	if strings.HasPrefix(path, "/media/") {
		return fmt.Sprintf("sha256:%x", sha256.Sum256(client.Get(path).RequireStatus(http.StatusOK).Body))
	}
	return testenv.GetJSON[any](client, path)
}

// assertContainsJSON permits additional properties in actual, which a later version may add.
func assertContainsJSON(t *testing.T, expected, actual any, location string) {
	switch expected := expected.(type) {
	case map[string]any:
		require.IsType(t, expected, actual, location)
		for name, value := range expected {
			assertContainsJSON(t, value, actual.(map[string]any)[name], location+"."+name)
		}
	case []any:
		require.Len(t, actual, len(expected), location)
		for index, item := range expected {
			assertContainsJSON(t, item, actual.([]any)[index], fmt.Sprintf("%s[%d]", location, index))
		}
	default:
		assert.Equal(t, expected, actual, location)
	}
}
