package zoneimport

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/zoneimport/zonefile"
)

var sourceIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9._-]{0,63}$`)

// SourceSettings is what an operator declares about a source.
type SourceSettings struct {
	SourceID string `gorm:"primaryKey"`
	// CountryCode is an upper-case ISO 3166-1 alpha-2 code.
	CountryCode string
	// Mapping is nil for ED-269 and ED-318.
	Mapping *zonefile.Mapping `gorm:"serializer:json"`
	// An empty Name or Attribution and a nil Partial keep the stored value.
	Name        string
	Attribution string
	Partial     *bool
}

// isDeclaredComplete reports whether the operator states that the file holds every zone, whatever its coverage.
func (settings SourceSettings) isDeclaredComplete() bool {
	return settings.Partial != nil && !*settings.Partial
}

// resolveSource validates the settings and returns the stored source, or a new one, with the settings applied.
func (settings SourceSettings) resolveSource(db *gorm.DB) (airspace.Source, error) {
	if !sourceIDPattern.MatchString(settings.SourceID) {
		return airspace.Source{}, fmt.Errorf("%w: source id %q must be 1 to 64 lower-case letters, digits, dots, hyphens or underscores",
			ErrRefused, settings.SourceID)
	}
	if err := checkCountryExists(db, settings.CountryCode); err != nil {
		return airspace.Source{}, err
	}
	source := airspace.Source{ID: settings.SourceID, Kind: airspace.SourceOfficial, CountryCodes: []string{settings.CountryCode}}
	if err := db.Limit(1).Find(&source).Error; err != nil {
		return airspace.Source{}, fmt.Errorf("read source %q: %w", settings.SourceID, err)
	}
	if source.Kind != airspace.SourceOfficial {
		return airspace.Source{}, fmt.Errorf("%w: source %q holds %s zones: choose another id", ErrRefused, source.ID, source.Kind)
	}
	if !slices.Contains(source.CountryCodes, settings.CountryCode) {
		return airspace.Source{}, fmt.Errorf("%w: source %q belongs to %s, not %s",
			ErrRefused, source.ID, strings.Join(source.CountryCodes, ", "), settings.CountryCode)
	}
	source.Name = cmp.Or(settings.Name, source.Name, "Official UAS zones ("+settings.CountryCode+")")
	source.Attribution = cmp.Or(settings.Attribution, source.Attribution)
	if settings.Partial != nil {
		source.Partial = *settings.Partial
	}
	if settings.Mapping != nil {
		source.Attribution = cmp.Or(source.Attribution, settings.Mapping.Authority)
		source.Partial = source.Partial || settings.Mapping.Partial
	}
	return source, nil
}

func checkCountryExists(db *gorm.DB, countryCode string) error {
	var matchCount int64
	if err := db.Model(&geocoding.Country{}).Where("code = ?", countryCode).Count(&matchCount).Error; err != nil {
		return fmt.Errorf("read country %q: %w", countryCode, err)
	}
	if matchCount == 0 {
		return fmt.Errorf("%w: country %q has no boundaries: give an ISO 3166-1 alpha-2 code such as FR, and run `hoverspot seed` first",
			ErrRefused, countryCode)
	}
	return nil
}

// applyPartialDeclaration stores that source is partial, when it is. If the source has published its country until now,
// this also revokes the publication, so that a reviewer's edit that is still open cannot restore it.
func applyPartialDeclaration(tx *gorm.DB, source airspace.Source, countryCode string, now time.Time) error {
	if !source.Partial {
		return nil
	}
	err := tx.Model(&airspace.Source{ID: source.ID}).Updates(map[string]any{"partial": true, "publishes_rules": false}).Error
	if err != nil {
		return fmt.Errorf("declare source %q partial: %w", source.ID, err)
	}
	if !source.PublishesRules {
		return nil
	}
	return airspace.RevokePublication(tx, countryCode, now)
}
