// Package geocoding finds countries and places by position, name or IP address.
package geocoding

import (
	"errors"
	"fmt"

	"github.com/lib/pq"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
)

// Country is a row of the countries table.
type Country struct {
	Code        string `gorm:"primaryKey"`
	Name        string
	SearchNames pq.StringArray `gorm:"type:text[]"`
	// Bounds frames the populated main territory on a map. It does not enclose every area of the country.
	geo.Bounds
}

// CountryArea is a row of the country_areas table: one polygon of a country, including its coastal sea.
type CountryArea struct {
	CountryCode string
	Geometry    geo.Polygon `gorm:"type:geometry"`
}

// FindCountryCode returns the ISO 3166-1 code of the country that contains point, or nil.
func FindCountryCode(db *gorm.DB, point orb.Point) (*string, error) {
	codes, err := FindCountryCodes(db, []orb.Point{point})
	if err != nil {
		return nil, err
	}
	return codes[0], nil
}

// FindCountryCodes is FindCountryCode for many points, with one query.
func FindCountryCodes(db *gorm.DB, points []orb.Point) ([]*string, error) {
	lngs, lats := make(pq.Float64Array, len(points)), make(pq.Float64Array, len(points))
	for index, point := range points {
		lngs[index], lats[index] = point.Lon(), point.Lat()
	}
	var matches []struct {
		Position    int
		CountryCode string
	}
	err := db.Raw(`
		SELECT position, min(country_code) AS country_code
		FROM unnest(?::float8[], ?::float8[]) WITH ORDINALITY AS points (lng, lat, position)
		JOIN country_areas ON ST_Intersects(geometry, ST_SetSRID(ST_MakePoint(lng, lat), 4326))
		GROUP BY position`, lngs, lats).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("find countries of %d points: %w", len(points), err)
	}
	codes := make([]*string, len(points))
	for _, match := range matches {
		codes[match.Position-1] = &match.CountryCode
	}
	return codes, nil
}

// GetCountry returns the country with code, or NotFound.
func GetCountry(db *gorm.DB, code string) (Country, error) {
	var country Country
	err := db.Take(&country, "code = ?", code).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Country{}, apperror.New(apperror.NotFound, "country %q does not exist", code)
	}
	if err != nil {
		return Country{}, fmt.Errorf("get country %q: %w", code, err)
	}
	return country, nil
}

// ListCountriesByPrefix returns the countries with a name that starts with the normalized prefix.
func ListCountriesByPrefix(db *gorm.DB, prefix string) ([]Country, error) {
	var countries []Country
	err := db.Where("EXISTS (SELECT FROM unnest(search_names) AS search_name WHERE starts_with(search_name, ?))", prefix).
		Find(&countries).Error
	if err != nil {
		return nil, fmt.Errorf("list countries by prefix: %w", err)
	}
	return countries, nil
}
