package seed

import (
	"bytes"
	"encoding/csv"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/jszwec/csvutil"
)

const (
	countriesFile        = "countries.geojson"
	placesFile           = "cities500.txt"
	regionsFile          = "admin1CodesASCII.txt"
	rulesFile            = "country-rules.json"
	airportsFile         = "airports.csv"
	runwaysFile          = "runways.csv"
	airportDistancesFile = "airport-distances.csv"
	dataDatesFile        = "data-dates.json"
	noFlyAreaFiles       = "no-fly-areas/*.json"
	zoneTranslationsFile = "zone-translations.csv"
	spotFiles            = "spots/*.csv"
	droneModelsFile      = "drone-models.csv"
)

// readEachFile passes the content of each file that matches pattern to use, without a byte order mark.
func readEachFile(files fs.FS, pattern string, use func(content []byte) error) error {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return err
	}
	if len(paths) == 0 {
		return fmt.Errorf("%s is missing from the data directory: run `npm run data:build` or set DATA_DIRECTORY", pattern)
	}
	for _, path := range paths {
		content, err := fs.ReadFile(files, path)
		if err != nil {
			return err
		}
		if err := use(bytes.TrimPrefix(content, []byte("\uFEFF"))); err != nil {
			return fmt.Errorf("read %s: %w", path, err)
		}
	}
	return nil
}

func readRecords[Record any](files fs.FS, pattern string, unmarshal func([]byte, any) error) ([]Record, error) {
	var all []Record
	err := readEachFile(files, pattern, func(content []byte) error {
		var records []Record
		if err := unmarshal(content, &records); err != nil {
			return err
		}
		// An empty file would otherwise remove everything that it defined before.
		if len(records) == 0 {
			return errors.New("the file has no records")
		}
		all = append(all, records...)
		return nil
	})
	return all, err
}

func readCSV[Record any](files fs.FS, pattern string) ([]Record, error) {
	return readRecords[Record](files, pattern, func(content []byte, records any) error {
		decoder, err := csvutil.NewDecoder(csv.NewReader(bytes.NewReader(content)))
		if err != nil {
			return fmt.Errorf("read header: %w", err)
		}
		decoder.DisallowMissingColumns = true
		return decoder.Decode(records)
	})
}

func readJSON[Record any](files fs.FS, pattern string) ([]Record, error) {
	return readRecords[Record](files, pattern, json.Unmarshal)
}

// readDataDate returns the date that data-dates.json gives for dataset.
func (l loader) readDataDate(dataset string) (time.Time, error) {
	var date time.Time
	err := readEachFile(l.files, dataDatesFile, func(content []byte) (err error) {
		var dates map[string]string
		if err := json.Unmarshal(content, &dates); err != nil {
			return err
		}
		date, err = time.Parse(time.DateOnly, dates[dataset])
		return err
	})
	return date, err
}
