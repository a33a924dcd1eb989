package zoneimport

import (
	"cmp"
	"fmt"
	"net/url"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/jobs"
)

// Feed is a row of the zone_feeds table: the registered URL of a source, with the result of its last refresh.
type Feed struct {
	SourceSettings
	URL string
	// ETag and LastModified are the validators of the response whose zones are stored, or empty.
	ETag         string `gorm:"column:etag"`
	LastModified string
	AttemptedAt  *time.Time
	SucceededAt  *time.Time
	// Failure is the error of the last refresh, or empty.
	Failure string
}

// TableName implements schema.Tabler.
func (Feed) TableName() string { return "zone_feeds" }

// RegisterFeed stores or replaces the URL of a source, and queues its first refresh.
func RegisterFeed(db *gorm.DB, settings SourceSettings, address string) error {
	parsed, err := url.Parse(address)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || parsed.User != nil {
		return fmt.Errorf("%w: the URL must start with https:// or http://, and hold no user name or password", ErrRefused)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := lockSource(tx, settings.SourceID); err != nil {
			return err
		}
		source, err := settings.resolveSource(tx)
		if err != nil {
			return err
		}
		// The publication ends now, because the download may never succeed.
		if err := applyPartialDeclaration(tx, source, settings.CountryCode, tx.NowFunc()); err != nil {
			return err
		}
		previous, err := findFeed(tx, settings.SourceID)
		if err != nil {
			return err
		}
		if previous != nil {
			settings.Partial = cmp.Or(settings.Partial, previous.Partial)
			settings.Name, settings.Attribution = cmp.Or(settings.Name, previous.Name), cmp.Or(settings.Attribution, previous.Attribution)
		}
		feed := Feed{SourceSettings: settings, URL: address}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&feed).Error; err != nil {
			return fmt.Errorf("register URL of source %q: %w", settings.SourceID, err)
		}
		return jobs.Enqueue(tx, refreshTaskType, settings.SourceID)
	})
}

// UnregisterFeed ends the refreshes of a source. Its zones stay.
func UnregisterFeed(db *gorm.DB, sourceID string) error {
	return db.Transaction(func(tx *gorm.DB) error {
		wasRegistered, err := deleteFeed(tx, sourceID)
		if err == nil && !wasRegistered {
			return newNotRegisteredError(sourceID)
		}
		return err
	})
}

func newNotRegisteredError(sourceID string) error {
	return fmt.Errorf("%w: no URL is registered for source %q", ErrRefused, sourceID)
}

func deleteFeed(tx *gorm.DB, sourceID string) (wasRegistered bool, err error) {
	if err := lockSource(tx, sourceID); err != nil {
		return false, err
	}
	result := tx.Where("source_id = ?", sourceID).Delete(&Feed{})
	if result.Error != nil {
		return false, fmt.Errorf("unregister URL of source %q: %w", sourceID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// findFeed returns nil when the source has no registered URL.
func findFeed(db *gorm.DB, sourceID string) (*Feed, error) {
	var feeds []Feed
	if err := db.Where("source_id = ?", sourceID).Find(&feeds).Error; err != nil {
		return nil, fmt.Errorf("read URL of source %q: %w", sourceID, err)
	}
	if len(feeds) == 0 {
		return nil, nil
	}
	return &feeds[0], nil
}

// updateFeedAfterImport clears the validators, which no longer match the stored zones. It also stores the declared
// settings, which the next refresh would otherwise replace with those of the registration.
func updateFeedAfterImport(tx *gorm.DB, settings SourceSettings) error {
	err := tx.Exec(`
		UPDATE zone_feeds SET etag = '', last_modified = '', partial = coalesce(?, partial),
			name = coalesce(nullif(?, ''), name), attribution = coalesce(nullif(?, ''), attribution)
		WHERE source_id = ?`, settings.Partial, settings.Name, settings.Attribution, settings.SourceID).Error
	if err != nil {
		return fmt.Errorf("update URL settings of source %q: %w", settings.SourceID, err)
	}
	return nil
}
