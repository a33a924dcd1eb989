package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"hoverspot/internal/database/migrations"
)

// Migrate applies the pending migrations and returns their count. Concurrent calls wait for each other.
func Migrate(ctx context.Context, pool *sql.DB) (int, error) {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if partial, ok := errors.AsType[*goose.PartialError](err); ok {
		return len(partial.Applied), fmt.Errorf("apply migration %d: %w", partial.Failed.Source.Version, partial.Err)
	}
	return len(results), err
}

// RequireCurrentSchema returns an error when a migration is pending.
func RequireCurrentSchema(ctx context.Context, pool *sql.DB) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	pending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration state: %w", err)
	}
	if pending {
		return errors.New("the database has pending migrations: run `hoverspot migrate`")
	}
	return nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	var steps []*goose.Migration
	for version, apply := range migrations.ByVersion {
		steps = append(steps, goose.NewGoMigration(version, adaptMigration(apply), nil))
	}
	return goose.NewProvider(goose.DialectPostgres, pool, nil,
		goose.WithGoMigrations(steps...), goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
}

// adaptMigration runs apply inside the transaction of goose, so that it rolls back with the version row.
func adaptMigration(apply func(tx *gorm.DB) error) *goose.GoFunc {
	return &goose.GoFunc{RunTx: func(ctx context.Context, tx *sql.Tx) error {
		db, err := gorm.Open(postgres.New(postgres.Config{Conn: tx}), &gorm.Config{Logger: gormlogger.Discard})
		if err != nil {
			return err
		}
		return apply(db.WithContext(ctx))
	}}
}
