// Package database connects to PostgreSQL and runs the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	// BatchSize keeps a multi-row INSERT below the PostgreSQL limit of 65,535 parameters.
	BatchSize = 1000
)

// Open connects to the database at url and verifies the connection.
func Open(ctx context.Context, url string, maxConnections int) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection.ConnectTimeout = connectTimeout
	// PostGIS functions have high cost estimates, which trigger JIT compilation that takes longer than the queries.
	connection.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*connection, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(describeConnectError(connection, err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// The query log would contain coordinates and personal data. Callers return and log the errors.
		Logger:  gormlogger.Discard,
		NowFunc: func() time.Time { return time.Now().UTC() },
	})
}

// scanTimestampsInUTC avoids the local time zone, which can move the end of 9999 into a year that JSON encoding refuses.
func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// ReadSnapshot calls read in a read-only transaction in which every query sees the same committed data.
func ReadSnapshot(ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
