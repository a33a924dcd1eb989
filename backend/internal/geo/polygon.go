package geo

import (
	"database/sql/driver"
	"encoding/hex"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/ewkb"
)

const wgs84SRID = 4326

// Polygon maps a geometry(Polygon, 4326) column or query parameter without loss of precision.
type Polygon orb.Polygon

// Value implements driver.Valuer.
func (p Polygon) Value() (driver.Value, error) {
	return ewkb.MarshalToHex(orb.Polygon(p), wgs84SRID)
}

// Scan implements sql.Scanner. NULL gives a nil Polygon.
func (p *Polygon) Scan(value any) error {
	if value == nil {
		*p = nil
		return nil
	}
	text, ok := value.(string)
	if !ok {
		return fmt.Errorf("scan polygon: expected hexadecimal EWKB, got %T", value)
	}
	encoded, err := hex.DecodeString(text)
	if err != nil {
		return fmt.Errorf("scan polygon: %w", err)
	}
	return ewkb.Scanner((*orb.Polygon)(p)).Scan(encoded)
}
