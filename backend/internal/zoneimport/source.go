package zoneimport

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
)

// lockSource serializes the writers of one source, so that each checks a file against the zones that it replaces.
func lockSource(tx *gorm.DB, sourceID string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "zone-source:"+sourceID).Error; err != nil {
		return fmt.Errorf("lock source %q: %w", sourceID, err)
	}
	return nil
}

// findOfficialSource returns nil when there is none with sourceID.
func findOfficialSource(db *gorm.DB, sourceID string) (*airspace.Source, error) {
	var sources []airspace.Source
	if err := db.Where("id = ? AND kind = ?", sourceID, airspace.SourceOfficial).Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("read source %q: %w", sourceID, err)
	}
	if len(sources) == 0 {
		return nil, nil
	}
	return &sources[0], nil
}

// DeleteSource unregisters the URL of an official source and deletes its zones, which ends the publication of its
// country by this source or by a reviewer. Zones that a reviewer edited stay, under a partial source.
func DeleteSource(db *gorm.DB, sourceID string, now time.Time) (changes airspace.ZoneChanges, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		wasRegistered, err := deleteFeed(tx, sourceID)
		if err != nil {
			return err
		}
		source, err := findOfficialSource(tx, sourceID)
		if err != nil || (source == nil && wasRegistered) {
			return err
		}
		if source == nil {
			return fmt.Errorf("%w: there is no official source %q", ErrRefused, sourceID)
		}
		if err := airspace.RevokePublication(tx, source.CountryCodes[0], now); err != nil {
			return err
		}
		source.Partial, source.PublishesRules = true, false
		if changes, err = airspace.ReplaceSourceZones(tx, *source, nil, now); err != nil || changes.Kept > 0 {
			return err
		}
		return tx.Delete(source).Error
	})
	return changes, err
}
