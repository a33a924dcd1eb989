// Package zoneimport loads the zone files of aviation authorities into the airspace tables, and refreshes
// registered URLs daily. Where a file is ambiguous, it chooses the reading that restricts more.
package zoneimport

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/zoneimport/zonefile"
)

// ErrRefused is wrapped by every error that the file or the settings cause. A retry with the same input fails again.
var ErrRefused = errors.New("refused, nothing was changed")

var errDryRun = errors.New("roll back dry run")

// Options configures one import.
type Options struct {
	SourceSettings
	// FileDate is the data date of a file that states none, such as its modification time. It may be zero.
	FileDate time.Time
	// AllowRemoval accepts a file that lacks most of the stored zones.
	AllowRemoval bool
	DryRun       bool
}

// Import replaces the zones of a source with those of the file content, in one transaction.
func Import(db *gorm.DB, content []byte, options Options, now time.Time) (Report, error) {
	document, err := zonefile.Parse(content, options.Mapping)
	if err != nil {
		return Report{}, fmt.Errorf("%w: %w", ErrRefused, err)
	}
	var report Report
	err = db.Transaction(func(tx *gorm.DB) error {
		if report, err = importDocument(tx, document, options, now); err == nil && options.DryRun {
			return errDryRun
		}
		return err
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Report{}, err
	}
	return report, nil
}

func importDocument(tx *gorm.DB, document *zonefile.Document, options Options, now time.Time) (Report, error) {
	if err := lockSource(tx, options.SourceID); err != nil {
		return Report{}, err
	}
	source, err := options.resolveSource(tx)
	if err != nil {
		return Report{}, err
	}
	converted, err := convertDocument(tx, document, options.CountryCode, now)
	if err != nil {
		return Report{}, err
	}
	groupsBefore, err := readGroups(tx, source.ID, now)
	if err != nil {
		return Report{}, err
	}
	if !options.AllowRemoval {
		if err := checkRetention(groupsBefore, source.ID, converted.drafts); err != nil {
			return Report{}, err
		}
	}

	if err := applyPartialDeclaration(tx, source, options.CountryCode, now); err != nil {
		return Report{}, err
	}
	previousDataDate := source.DataDate
	source.DataDate = selectDataDate(document.DataDate, options.FileDate, now)
	source.PublishesRules = !source.Partial && converted.unreadCount == 0
	report := Report{
		Format: document.Format, IsDryRun: options.DryRun, FeatureCount: len(document.Features),
		Repaired: converted.repaired, Skipped: converted.skipped, UnreadCount: converted.unreadCount,
		HasStatedDate: document.DataDate != nil, IsOlderEdition: source.DataDate.Before(previousDataDate),
	}
	if report.Polygons, err = storeZones(tx, source, converted.drafts, now); err != nil {
		return Report{}, err
	}
	if source.PublishesRules && !options.isDeclaredComplete() {
		if report.Excerpt, err = withholdExcerpt(tx, source.ID, options.CountryCode); err != nil {
			return Report{}, err
		}
	}
	if err := updateFeedAfterImport(tx, options.SourceSettings); err != nil {
		return Report{}, err
	}
	return report, report.readOutcome(tx, source.ID, groupsBefore, now)
}

func storeZones(tx *gorm.DB, source airspace.Source, drafts []airspace.ZoneDraft, now time.Time) (airspace.ZoneChanges, error) {
	drafts, err := airspace.RekeyRevisedDrafts(tx, source.ID, drafts)
	if err != nil {
		return airspace.ZoneChanges{}, err
	}
	return airspace.ReplaceSourceZones(tx, source, drafts, now)
}

func convertDocument(tx *gorm.DB, document *zonefile.Document, countryCode string, now time.Time) (*conversion, error) {
	// The repair of a ring with very many self-intersections takes quadratic time.
	if err := tx.Exec("SET LOCAL statement_timeout = '2min'").Error; err != nil {
		return nil, fmt.Errorf("set statement timeout: %w", err)
	}
	rule, err := airspace.FindCountryRule(tx, countryCode, now)
	if err != nil {
		return nil, err
	}
	converted := &conversion{classifier: classifier{countryCode: countryCode}, now: now}
	if rule != nil {
		converted.defaultMaxAltitudeM = rule.DefaultMaxAltitudeM
	}
	if err := converted.convertFeatures(tx, document.Features); err != nil {
		return nil, err
	}
	if len(converted.drafts) == 0 {
		return nil, fmt.Errorf("%w: no zone is usable (%s)", ErrRefused, converted.skipped[0])
	}
	return converted, checkLocation(tx, converted.drafts, countryCode)
}

// selectDataDate never returns a date after now, which would hide the age of the data.
func selectDataDate(statedDate *time.Time, fileDate, now time.Time) time.Time {
	dataDate := fileDate
	if statedDate != nil {
		dataDate = *statedDate
	}
	if dataDate.IsZero() || dataDate.After(now) {
		return now
	}
	return dataDate
}
