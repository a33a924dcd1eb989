// Package timefield validates timestamps that the API returns again.
package timefield

import (
	"time"

	"hoverspot/internal/apperror"
)

// A time zone offset can move a valid RFC 3339 value into a UTC year that the format cannot represent.
const minYear, maxYear = 1970, 9999

// ValidateYear refuses a value outside the years 1970 to 9999 in UTC. Nil is valid.
func ValidateYear(field string, value *time.Time) error {
	if value != nil && (value.UTC().Year() < minYear || value.UTC().Year() > maxYear) {
		return apperror.NewInvalidField(field, "must be in the years %d to %d", minYear, maxYear)
	}
	return nil
}
