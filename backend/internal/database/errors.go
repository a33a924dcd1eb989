package database

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}

// IsUnavailable reports whether err is a lost or refused connection, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := postgresError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
			pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

func describeConnectError(connection *pgx.ConnConfig, err error) error {
	address := fmt.Sprintf("%s:%d", connection.Host, connection.Port)
	if HasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return fmt.Errorf("database %q does not exist at %s: run `createdb %[1]s` or set DATABASE_URL", connection.Database, address)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s refused user %q (%s): check DATABASE_URL", address, connection.User, postgresError.Message)
	}
	if networkError, ok := errors.AsType[*net.OpError](err); ok {
		err = networkError.Err
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s (%w): start it or set DATABASE_URL", address, err)
}
