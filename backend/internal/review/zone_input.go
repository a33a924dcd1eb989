package review

import (
	"cmp"
	"fmt"
	"math"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/textfield"
	"hoverspot/internal/timefield"
)

const maxVertexCount = 20_000

// ZoneInput holds the values of a zone that a reviewer edits. Its JSON form is stored in the audit log.
type ZoneInput struct {
	Name         string            `json:"name"`
	Type         airspace.ZoneType `json:"type"`
	Geometry     geo.Polygon       `json:"coordinates"`
	MaxAltitudeM *int              `json:"maxAltitudeM"`
	Authority    string            `json:"authority"`
	Notes        string            `json:"notes"`
	ValidFrom    *time.Time        `json:"validFrom"`
	ValidTo      *time.Time        `json:"validTo"`
}

// applyTo keeps the values that the editor does not show, such as the category and the floor of an imported zone.
func (i ZoneInput) applyTo(content *airspace.ZoneContent) {
	content.Name, content.Type, content.Geometry, content.MaxAltitudeM = i.Name, i.Type, i.Geometry, i.MaxAltitudeM
	content.Authority, content.Notes, content.ValidFrom, content.ValidTo = i.Authority, i.Notes, i.ValidFrom, i.ValidTo
}

// normalize trims the texts and validates every value.
func (i *ZoneInput) normalize(db *gorm.DB) error {
	i.Notes = strings.TrimSpace(i.Notes)
	err := cmp.Or(
		textfield.TrimRequired("name", &i.Name, 1),
		textfield.TrimRequired("authority", &i.Authority, 1),
		timefield.ValidateYear("validFrom", i.ValidFrom),
		timefield.ValidateYear("validTo", i.ValidTo),
		validateRings(i.Geometry),
	)
	if err != nil {
		return err
	}
	if i.ValidFrom != nil && i.ValidTo != nil && !i.ValidTo.After(*i.ValidFrom) {
		return apperror.NewInvalidField("validTo", "must be after validFrom")
	}
	return validateTopology(db, i.Geometry)
}

func newGeometryError(cause string) error {
	return &apperror.Error{Code: apperror.InvalidGeometry, Message: "geometry: " + cause, Fields: map[string]string{"geometry": cause}}
}

func validateRings(polygon geo.Polygon) error {
	vertexCount := 0
	for ringIndex, ring := range polygon {
		if vertexCount += len(ring); vertexCount > maxVertexCount {
			return newGeometryError(fmt.Sprintf("has more than %d vertices", maxVertexCount))
		}
		if !ring.Closed() {
			return newGeometryError(fmt.Sprintf("ring %d is not closed", ringIndex))
		}
		for index, point := range ring {
			if math.Abs(point.Lon()) > 180 || math.Abs(point.Lat()) > 90 {
				return newGeometryError(fmt.Sprintf("position [%g, %g] is outside the range of [lng, lat]", point.Lon(), point.Lat()))
			}
			if index > 0 && math.Abs(point.Lon()-ring[index-1].Lon()) > 180 {
				return newGeometryError(fmt.Sprintf("ring %d crosses 180 degrees of longitude: draw one zone on each side", ringIndex))
			}
		}
	}
	return nil
}

// validateTopology reports the cause that PostGIS gives, such as "Self-intersection[2.5 48.5]".
func validateTopology(db *gorm.DB, polygon geo.Polygon) error {
	var result struct {
		IsValid bool
		Cause   string
	}
	err := db.Raw("SELECT ST_IsValid(shape, 0) AS is_valid, ST_IsValidReason(shape) AS cause FROM (SELECT ?::geometry AS shape) AS input",
		polygon).Scan(&result).Error
	if err != nil {
		return fmt.Errorf("validate polygon: %w", err)
	}
	if !result.IsValid {
		return newGeometryError(result.Cause)
	}
	return nil
}
