package spotimport

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/geo"
	"hoverspot/internal/searchtext"
	"hoverspot/internal/spot"
)

const (
	duplicateDistanceM = 200
	// bandDegrees is the height of a latitude band, which is more than duplicateDistanceM.
	bandDegrees = 0.002
)

// Problem names a record that was not imported, and the cause.
type Problem struct {
	Line  int
	Cause string
}

// Report describes an import.
type Report struct {
	Added, Changed, Unchanged int
	Duplicates                []Problem
	Rejections                []Problem
}

// Plan holds the writes that an import needs.
type Plan struct {
	Report
	entries []spot.CatalogueEntry
}

// BuildPlan compares records with the stored spots, and writes nothing.
func BuildPlan(db *gorm.DB, records []Record) (Plan, error) {
	if len(records) == 0 {
		return Plan{}, errors.New("the file has no spots")
	}
	stored, err := loadStoredSpots(db)
	if err != nil {
		return Plan{}, err
	}
	var plan Plan
	lineByKey := make(map[string]int, len(records))
	for _, record := range records {
		entry, err := record.parseEntry()
		if err != nil {
			plan.Rejections = append(plan.Rejections, Problem{record.Line, err.Error()})
			continue
		}
		if line, repeated := lineByKey[entry.Key]; repeated {
			plan.Duplicates = append(plan.Duplicates, Problem{record.Line, fmt.Sprintf("%q repeats line %d", entry.Name, line)})
			continue
		}
		lineByKey[entry.Key] = record.Line
		plan.addEntry(record.Line, entry, stored)
	}
	return plan, nil
}

// Apply writes the plan in one transaction.
func (p Plan) Apply(db *gorm.DB, now time.Time) error {
	if len(p.entries) == 0 {
		return nil
	}
	return db.Transaction(func(tx *gorm.DB) error {
		_, err := spot.UpsertCatalogue(tx, p.entries, false, now)
		return err
	})
}

func (p *Plan) addEntry(line int, entry spot.CatalogueEntry, stored storedSpots) {
	previous, exists := stored.byID[entry.ID()]
	if !exists {
		if stored.hasNamesakeNearby(entry) {
			cause := fmt.Sprintf("a spot named %q already exists within %d m", entry.Name, duplicateDistanceM)
			p.Duplicates = append(p.Duplicates, Problem{line, cause})
			return
		}
		p.Added++
		p.entries = append(p.entries, entry)
		return
	}
	// A file without an optional value does not erase the stored one.
	entry.Description = cmp.Or(entry.Description, previous.Description)
	if entry.Kind == spot.KindOther {
		entry.Kind = previous.Kind
	}
	if len(entry.Styles) == 0 {
		entry.Styles = previous.Styles
	}
	if entry.Name == previous.Name && entry.Description == previous.Description && entry.Kind == previous.Kind &&
		entry.Point == (orb.Point{previous.Lng, previous.Lat}) && slices.Equal(entry.Styles, previous.Styles) {
		p.Unchanged++
		return
	}
	p.Changed++
	p.entries = append(p.entries, entry)
}

type namedBand struct {
	searchName string
	band       int
}

type storedSpots struct {
	byID              map[uuid.UUID]*spot.Spot
	pointsByNamedBand map[namedBand][]orb.Point
}

func computeNamedBand(name string, lat float64) namedBand {
	return namedBand{searchtext.Normalize(name), int(math.Floor(lat / bandDegrees))}
}

// loadStoredSpots includes unpublished catalogue spots, so that an import does not publish them again.
func loadStoredSpots(db *gorm.DB) (storedSpots, error) {
	var spots []spot.Spot
	err := db.Select("id", "name", "description", "lat", "lng", "kind", "styles").
		Where("status = ? OR origin = ?", spot.Approved, spot.OriginCatalogue).Find(&spots).Error
	if err != nil {
		return storedSpots{}, fmt.Errorf("list stored spots: %w", err)
	}
	stored := storedSpots{byID: map[uuid.UUID]*spot.Spot{}, pointsByNamedBand: map[namedBand][]orb.Point{}}
	for index := range spots {
		current := &spots[index]
		key := computeNamedBand(current.Name, current.Lat)
		stored.byID[current.ID] = current
		stored.pointsByNamedBand[key] = append(stored.pointsByNamedBand[key], orb.Point{current.Lng, current.Lat})
	}
	return stored, nil
}

func (s storedSpots) hasNamesakeNearby(entry spot.CatalogueEntry) bool {
	key := computeNamedBand(entry.Name, entry.Point.Lat())
	for band := key.band - 1; band <= key.band+1; band++ {
		for _, point := range s.pointsByNamedBand[namedBand{key.searchName, band}] {
			if geo.MeasureDistanceM(point, entry.Point) <= duplicateDistanceM {
				return true
			}
		}
	}
	return false
}
