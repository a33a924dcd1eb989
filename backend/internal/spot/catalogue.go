package spot

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/geocoding"
)

const (
	minNameLength        = 3
	maxNameLength        = 60
	maxDescriptionLength = 1000
)

// CatalogueEntry is a spot as a data file defines it.
type CatalogueEntry struct {
	// Key identifies the spot across runs. The spot id is derived from it.
	Key         string
	Name        string
	Description string
	// DescriptionTranslations is keyed by language code.
	DescriptionTranslations map[string]string
	Point                   orb.Point
	Kind                    string
	Styles                  []string
}

// ID returns the stable spot id of the entry.
func (e CatalogueEntry) ID() uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("hoverspot:spot/"+e.Key))
}

// Validate returns the first field that is outside its limits.
func (e CatalogueEntry) Validate() error {
	if length := utf8.RuneCountInString(e.Name); length < minNameLength || length > maxNameLength {
		return fmt.Errorf("name has %d characters, expected %d to %d", length, minNameLength, maxNameLength)
	}
	if length := utf8.RuneCountInString(e.Description); length > maxDescriptionLength {
		return fmt.Errorf("description has %d characters, expected at most %d", length, maxDescriptionLength)
	}
	if !(math.Abs(e.Point.Lat()) <= 90) {
		return fmt.Errorf("latitude %g is outside -90 to 90", e.Point.Lat())
	}
	if !(math.Abs(e.Point.Lon()) <= 180) {
		return fmt.Errorf("longitude %g is outside -180 to 180", e.Point.Lon())
	}
	if !slices.Contains(Kinds, e.Kind) {
		return fmt.Errorf("kind %q is not one of %s", e.Kind, strings.Join(Kinds, ", "))
	}
	for _, style := range e.Styles {
		if !slices.Contains(Styles, style) {
			return fmt.Errorf("style %q is not one of %s", style, strings.Join(Styles, ", "))
		}
	}
	return nil
}

// UpsertCatalogue stores entries, whose keys must be unique, and returns how many spots it added or changed.
// It never changes a status, so a spot that a reviewer unpublished stays unpublished.
func UpsertCatalogue(db *gorm.DB, entries []CatalogueEntry, seeded bool, now time.Time) (int, error) {
	points := make([]orb.Point, len(entries))
	for index, entry := range entries {
		points[index] = entry.Point
	}
	countryCodes, err := geocoding.FindCountryCodes(db, points)
	if err != nil {
		return 0, err
	}
	spots := make([]Spot, len(entries))
	for index, entry := range entries {
		spots[index] = Spot{
			ID: entry.ID(), Origin: OriginCatalogue, Seeded: seeded, Name: entry.Name, Description: entry.Description,
			DescriptionTranslations: entry.DescriptionTranslations, Lat: entry.Point.Lat(), Lng: entry.Point.Lon(),
			CountryCode: countryCodes[index], Kind: entry.Kind, Styles: append([]string{}, entry.Styles...),
			Status: Approved, Version: 1, CreatedAt: now, UpdatedAt: now, SubmittedAt: now,
		}
	}
	contentColumns := []string{"name", "description", "description_translations", "lat", "lng", "country_code", "kind", "styles"}
	upsert := database.BuildVersionedUpsert("spots", "id", contentColumns)
	// A client chooses the id of its submission, and could have chosen the id of a later catalogue spot.
	upsert.Where.Exprs = append(upsert.Where.Exprs, gorm.Expr("spots.origin = ?", OriginCatalogue))
	result := db.Clauses(upsert).CreateInBatches(spots, database.BatchSize)
	if result.Error != nil {
		return 0, fmt.Errorf("upsert catalogue spots: %w", result.Error)
	}
	return int(result.RowsAffected), db.Exec("ANALYZE spots").Error
}
