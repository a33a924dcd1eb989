package airspace

import (
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SourceKind tells how reliable the zones of a source are.
type SourceKind string

// The source kinds.
const (
	SourceOfficial  SourceKind = "official"
	SourceEstimated SourceKind = "estimated"
	SourceReviewer  SourceKind = "reviewer"
)

// Translations maps a language code and an English text to its translation.
type Translations map[string]map[string]string

// Source is a row of the zone_sources table.
type Source struct {
	ID   string
	Name string
	Kind SourceKind
	// CountryCodes is empty for a worldwide source.
	CountryCodes pq.StringArray `gorm:"type:text[]"`
	// Partial is true when the source holds only some kinds of zone.
	Partial bool
	// PublishesRules is true when the source holds every restricting zone of its countries. An official source that
	// is neither Partial nor PublishesRules was read incompletely, and blocks the publication by other sources too.
	PublishesRules bool
	// ExpiresAt is the time after which most zones have expired. ReplaceSourceZones computes it.
	ExpiresAt   *time.Time
	DataDate    time.Time
	Attribution string
	// Translations covers the text of the source and of its zones. Text that a reviewer changes no longer matches it.
	Translations Translations `gorm:"serializer:json"`
}

// TableName implements schema.Tabler.
func (Source) TableName() string { return "zone_sources" }

// IsExpired reports whether most zones of the source have expired at now.
func (s Source) IsExpired(now time.Time) bool {
	return s.ExpiresAt != nil && s.ExpiresAt.Before(now)
}

// UpsertSource inserts or replaces source, and locks its row until the transaction ends.
func UpsertSource(db *gorm.DB, source Source) error {
	if source.CountryCodes == nil {
		source.CountryCodes = pq.StringArray{}
	}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&source).Error; err != nil {
		return fmt.Errorf("upsert zone source %q: %w", source.ID, err)
	}
	return nil
}

// ListSources returns every source without its translations, which are large, ordered by id.
func ListSources(db *gorm.DB) ([]Source, error) {
	return ListTranslatedSources(db.Omit("translations"))
}

// ListTranslatedSources returns every source, ordered by id.
func ListTranslatedSources(db *gorm.DB) ([]Source, error) {
	var sources []Source
	if err := db.Order("id").Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("list zone sources: %w", err)
	}
	return sources, nil
}
