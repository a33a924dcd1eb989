package seed

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"hoverspot/internal/geocoding"
)

// The column indexes of a GeoNames dump.
const (
	idColumn             = 0
	nameColumn           = 1
	asciiNameColumn      = 2
	alternateNamesColumn = 3
	latColumn            = 4
	lngColumn            = 5
	featureCodeColumn    = 7
	countryColumn        = 8
	regionColumn         = 10
	populationColumn     = 14
)

// formerPlaceCodes are the GeoNames feature codes of historical, abandoned and destroyed places.
var formerPlaceCodes = []string{"PPLH", "PPLCH", "PPLQ", "PPLW"}

// frameCountriesQuery sets the bounds of each country to 96% of its places, with a margin, which leaves out distant
// islands. Longitudes are offsets from the largest place, so that a country can cross the antimeridian.
const frameCountriesQuery = `
	WITH anchors AS (
		SELECT DISTINCT ON (country_code) country_code, lng AS anchor FROM places ORDER BY country_code, population DESC, id
	), ranges AS (
		SELECT country_code, anchor,
			percentile_disc(ARRAY[0.02, 0.98]) WITHIN GROUP (ORDER BY lng - anchor - 360 * round((lng - anchor) / 360)) AS lngs,
			percentile_disc(ARRAY[0.02, 0.98]) WITHIN GROUP (ORDER BY lat) AS lats
		FROM places JOIN anchors USING (country_code) GROUP BY country_code, anchor
	), frames AS (
		SELECT country_code, lats[1] - margin AS south, lats[2] + margin AS north,
			anchor + lngs[1] - margin AS west, anchor + lngs[2] + margin AS east
		FROM ranges, LATERAL (SELECT 0.05 + (lats[2] - lats[1]) / 10 AS margin) AS margins
	)
	UPDATE countries SET south = greatest(frames.south, -90), north = least(frames.north, 90),
		west = frames.west - 360 * round(frames.west / 360), east = frames.east - 360 * round(frames.east / 360)
	FROM frames WHERE code = country_code`

func (l loader) loadPlaces() (string, error) {
	regionByCode := map[string]*string{}
	err := l.readTabSeparated(regionsFile, 2, func(fields []string) error {
		regionByCode[fields[0]] = &fields[1]
		return nil
	})
	if err != nil {
		return "", err
	}
	var entries []geocoding.PlaceEntry
	err = l.readTabSeparated(placesFile, populationColumn+1, func(fields []string) error {
		entry, err := parsePlace(fields, regionByCode)
		if !slices.Contains(formerPlaceCodes, fields[featureCodeColumn]) {
			entries = append(entries, entry)
		}
		return err
	})
	if err != nil {
		return "", err
	}
	if err := geocoding.ReplacePlaces(l.tx, entries); err != nil {
		return "", err
	}
	if err := l.tx.Exec("ANALYZE places, place_names, place_prefixes, country_areas").Error; err != nil {
		return "", err
	}
	return fmt.Sprintf("%d loaded", len(entries)), l.tx.Exec(frameCountriesQuery).Error
}

// readTabSeparated does not use encoding/csv, because GeoNames files have unescaped quotes.
func (l loader) readTabSeparated(path string, minFieldCount int, use func(fields []string) error) error {
	return readEachFile(l.files, path, func(content []byte) error {
		for index, line := range strings.Split(strings.TrimRight(string(content), "\r\n"), "\n") {
			fields := strings.Split(strings.TrimSuffix(line, "\r"), "\t")
			if len(fields) < minFieldCount {
				return fmt.Errorf("line %d: expected at least %d fields, got %d", index+1, minFieldCount, len(fields))
			}
			if err := use(fields); err != nil {
				return fmt.Errorf("line %d: %w", index+1, err)
			}
		}
		return nil
	})
}

func parsePlace(fields []string, regionByCode map[string]*string) (geocoding.PlaceEntry, error) {
	id, idError := strconv.Atoi(fields[idColumn])
	lat, latError := strconv.ParseFloat(fields[latColumn], 64)
	lng, lngError := strconv.ParseFloat(fields[lngColumn], 64)
	population, populationError := strconv.Atoi(fields[populationColumn])
	return geocoding.PlaceEntry{
		Place: geocoding.Place{
			ID: id, Name: fields[nameColumn], CountryCode: fields[countryColumn], Lat: lat, Lng: lng, Population: population,
			Region: regionByCode[fields[countryColumn]+"."+fields[regionColumn]],
		},
		AlternateNames: append(strings.Split(fields[alternateNamesColumn], ","), fields[asciiNameColumn]),
	}, errors.Join(idError, latError, lngError, populationError)
}
