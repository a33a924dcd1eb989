// Package seed loads the data directory into the database. It is idempotent and keeps the edits of reviewers.
package seed

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// loaderVersion is part of every checksum. Increment it when a step derives different rows from the same files.
const loaderVersion = 1

// loader holds what a step needs. tx is the transaction of the step.
type loader struct {
	tx    *gorm.DB
	files fs.FS
	now   time.Time
}

type step struct {
	name string
	// inputs are glob patterns. The step runs when the content of a matching file has changed.
	inputs []string
	// load returns a summary for the operator.
	load func(loader) (string, error)
}

var steps = []step{
	{"countries", []string{countriesFile}, loader.loadCountries},
	{"places", []string{countriesFile, placesFile, regionsFile}, loader.loadPlaces},
	{"country rules", []string{rulesFile}, loader.loadCountryRules},
	{"territory zones", []string{countriesFile, rulesFile, zoneTranslationsFile}, loader.loadTerritoryZones},
	{"airport zones", []string{airportsFile, runwaysFile, airportDistancesFile, dataDatesFile, zoneTranslationsFile}, loader.loadAirportZones},
	{"no-fly areas", []string{noFlyAreaFiles, dataDatesFile, zoneTranslationsFile}, loader.loadNoFlyAreas},
	{"spots", []string{countriesFile, spotFiles}, loader.loadSpots},
	{"drone models", []string{droneModelsFile}, loader.loadDroneModels},
}

type seedChecksum struct {
	Step     string `gorm:"primaryKey"`
	Checksum string
}

// Run loads the files that changed since the last run, each step in its own transaction, and reports progress to printf.
func Run(db *gorm.DB, files fs.FS, now time.Time, printf func(format string, arguments ...any)) error {
	for index, step := range steps {
		checksum, err := computeChecksum(files, step.inputs)
		if err != nil {
			return err
		}
		printf("[%d/%d] %s: ", index+1, len(steps), step.name)
		var summary string
		err = db.Transaction(func(tx *gorm.DB) (err error) {
			summary, err = step.loadWhenChanged(loader{tx: tx, files: files, now: now}, checksum)
			return err
		})
		if err != nil {
			printf("failed\n")
			return fmt.Errorf("seed %s: %w", step.name, err)
		}
		printf("%s\n", summary)
	}
	return nil
}

func (s step) loadWhenChanged(l loader, checksum string) (string, error) {
	// The upsert also locks the row, so a concurrent run waits here and then skips the step.
	result := l.tx.Clauses(clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("seed_checksums.checksum <> excluded.checksum")}},
	}).Create(&seedChecksum{Step: s.name, Checksum: checksum})
	if result.Error != nil || result.RowsAffected == 0 {
		return "unchanged", result.Error
	}
	return s.load(l)
}

func computeChecksum(files fs.FS, patterns []string) (string, error) {
	hash := sha256.New()
	hash.Write([]byte{loaderVersion})
	for _, pattern := range patterns {
		err := readEachFile(files, pattern, func(content []byte) error {
			_, err := hash.Write(content)
			return err
		})
		if err != nil {
			return "", err
		}
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}
