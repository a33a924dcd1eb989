package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// UUIDArray maps a uuid[] column or query parameter. Nil is written as an empty array.
type UUIDArray []uuid.UUID

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(value any) error {
	return pq.Array((*[]uuid.UUID)(a)).Scan(value)
}

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.Array(append([]uuid.UUID{}, a...)).Value()
}
