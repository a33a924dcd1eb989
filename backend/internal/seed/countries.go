package seed

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm/clause"

	"hoverspot/internal/geocoding"
	"hoverspot/internal/searchtext"
)

type countryFeature struct {
	Properties struct {
		CountryCode string
		// Names starts with the English name.
		Names []string
	}
	Geometry json.RawMessage
}

func (l loader) loadCountries() (string, error) {
	var collection struct{ Features []countryFeature }
	if err := readEachFile(l.files, countriesFile, func(content []byte) error { return json.Unmarshal(content, &collection) }); err != nil {
		return "", err
	}
	if err := l.tx.Exec("DELETE FROM countries").Error; err != nil {
		return "", err
	}
	for _, feature := range collection.Features {
		if err := l.insertCountryFeature(feature); err != nil {
			return "", fmt.Errorf("insert area of %q: %w", feature.Properties.CountryCode, err)
		}
	}
	// The places step narrows these bounds for every country that has towns.
	result := l.tx.Exec(`
		UPDATE countries SET (west, south, east, north) = (
			SELECT ST_XMin(geometry), ST_YMin(geometry), ST_XMax(geometry), ST_YMax(geometry)
			FROM country_areas WHERE country_code = code ORDER BY ST_Area(geometry) DESC LIMIT 1)`)
	return fmt.Sprintf("%d loaded", result.RowsAffected), result.Error
}

func (l loader) insertCountryFeature(feature countryFeature) error {
	names := feature.Properties.Names
	if len(names) == 0 {
		return errors.New("the names property is empty")
	}
	country := geocoding.Country{Code: feature.Properties.CountryCode, Name: names[0]}
	for _, name := range names {
		if searchName := searchtext.Normalize(name); !slices.Contains(country.SearchNames, searchName) {
			country.SearchNames = append(country.SearchNames, searchName)
		}
	}
	if err := l.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&country).Error; err != nil {
		return err
	}
	return l.tx.Exec(`
		INSERT INTO country_areas (country_code, geometry)
		SELECT ?, geom FROM ST_Dump(ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON(?::text)), 3))`,
		country.Code, string(feature.Geometry)).Error
}
