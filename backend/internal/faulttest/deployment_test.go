//go:build faults

package faulttest_test

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

// deployment is the production binary on its own database. The clients of Env send their requests to it.
type deployment struct {
	*testenv.Env
	services
	server  *process
	logPath string
}

func (s services) startDeployment(t *testing.T) deployment {
	env, address := testenv.New(t), "127.0.0.1:"+findFreePort(t)
	env.URL = "http://" + address
	log := createServerLog(t)
	server := &process{
		newCommand: func() *exec.Cmd {
			command := newCommand(s.serverPath, "serve")
			command.Stderr = log
			command.Env = []string{
				"HTTP_ADDRESS=" + address, "DATABASE_URL=" + env.Config.DatabaseURL, "REDIS_URL=" + env.Config.RedisURL,
				"REDIS_PREFIX=" + env.Config.RedisPrefix, "MEDIA_DIRECTORY=" + env.Config.MediaDirectory, "LOG_LEVEL=warn",
			}
			return command
		},
		probe: func() error {
			_, err := env.TrySend(http.MethodGet, "/ping", nil)
			return err
		},
		killSignal: syscall.SIGKILL,
	}
	t.Cleanup(func() {
		server.kill(t)
		s.postgres.start(t)
		s.redis.start(t)
	})
	server.start(t)
	return deployment{Env: env, services: s, server: server, logPath: log.Name()}
}

// createServerLog returns a file whose content is printed when the test fails.
func createServerLog(t *testing.T) *os.File {
	log, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, log.Close())
		if t.Failed() {
			content, err := os.ReadFile(log.Name())
			require.NoError(t, err)
			t.Logf("server log:\n%s", content)
		}
	})
	return log
}

// breakMediaDirectory puts a regular file at its path, because permissions do not restrict root.
func (d deployment) breakMediaDirectory(t *testing.T) {
	require.NoError(t, os.Rename(d.Config.MediaDirectory, d.Config.MediaDirectory+".moved"))
	require.NoError(t, os.WriteFile(d.Config.MediaDirectory, nil, 0o600))
}

func (d deployment) restoreMediaDirectory(t *testing.T) {
	require.NoError(t, os.Remove(d.Config.MediaDirectory))
	require.NoError(t, os.Rename(d.Config.MediaDirectory+".moved", d.Config.MediaDirectory))
}

func (d deployment) waitUntilHealthy(t *testing.T) {
	waitUntilSuccess(t, func() error {
		if response := d.Get("/healthz"); response.Status != http.StatusOK || !testenv.Decode[openapi.Health](response).Redis {
			return fmt.Errorf("health is %s", response.Body)
		}
		return nil
	})
}

// assertNoOrphanedFile makes the delayed tasks due, waits until the server has run them, and compares files with rows.
func (d deployment) assertNoOrphanedFile(t *testing.T) {
	waitUntilSuccess(t, func() error { return d.DB.Exec("UPDATE job_outbox SET relay_at = now()").Error })
	d.waitUntilCount(t, 0, "SELECT count(*) FROM job_outbox")
	var photoCount int
	require.NoError(t, d.DB.Raw("SELECT count(*) FROM media").Scan(&photoCount).Error)
	assert.Len(t, d.ListMediaFiles(), 2*photoCount)
}

func (d deployment) waitUntilCount(t *testing.T, expectedCount int, query string) {
	waitUntilSuccess(t, func() error {
		var count int
		if err := d.DB.Raw(query).Scan(&count).Error; err != nil || count == expectedCount {
			return err
		}
		return fmt.Errorf("%s returned %d, expected %d", query, count, expectedCount)
	})
}
