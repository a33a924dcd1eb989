package testenv

import (
	"context"
	"database/sql"
	"os"
	"path/filepath"
	"runtime"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/config"
	"hoverspot/internal/database"
)

// GetRepositoryPath returns the absolute path of a file, given relative to the repository root.
func GetRepositoryPath(relativePath string) string {
	_, sourceFile, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourceFile), "../../..", relativePath)
}

// migrator builds the template database, which pgtestdb reuses until a migration file changes.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(os.DirFS(GetRepositoryPath("backend/internal/database")), "*.go", "migrations")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	_, err := database.Migrate(ctx, pool)
	return err
}

// CreateEmptyDatabase creates a database without a schema, and returns its URL.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, pgtestdb.NoopMigrator{})
}

// cloneDatabase creates a database from the template of templateMigrator on the server of DATABASE_URL, and returns its URL.
func cloneDatabase(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	settings, err := config.Load()
	require.NoError(t, err)
	server, err := pgx.ParseConfig(settings.DatabaseURL)
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       server.Host,
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Password:   server.Password,
		Database:   "postgres",
		// The connecting user owns the clones, because the default role of pgtestdb cannot create PostGIS.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, templateMigrator).URL()
}
