package zoneimport

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
)

// SourceStatus is an official source, a registered URL, or both.
type SourceStatus struct {
	ID string
	// Source is nil until the first import.
	Source       *airspace.Source
	PolygonCount int
	// Feed is nil for a source that is imported from files only.
	Feed *Feed
}

// ListSources returns the official sources and the registered URLs, ordered by id.
func ListSources(db *gorm.DB) ([]SourceStatus, error) {
	var rows []struct {
		ID           string
		PolygonCount int
	}
	err := db.Raw(`
		SELECT id, (SELECT count(*) FROM zones WHERE source_id = ids.id AND deleted_at IS NULL) AS polygon_count
		FROM (SELECT id FROM zone_sources WHERE kind = ? UNION SELECT source_id FROM zone_feeds) AS ids
		ORDER BY id`, airspace.SourceOfficial).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list source ids: %w", err)
	}
	statuses := make([]SourceStatus, len(rows))
	for index, row := range rows {
		statuses[index] = SourceStatus{ID: row.ID, PolygonCount: row.PolygonCount}
		if statuses[index].Source, err = findOfficialSource(db, row.ID); err != nil {
			return nil, err
		}
		if statuses[index].Feed, err = findFeed(db, row.ID); err != nil {
			return nil, err
		}
	}
	return statuses, nil
}

// FormatText returns the status for an operator, as a heading and indented lines.
func (status SourceStatus) FormatText(now time.Time) string {
	lines := []string{status.ID, "  Zones:   " + status.describeZones(now)}
	if feed := status.Feed; feed != nil {
		lines = append(lines, "  URL:     "+feed.URL, "  Refresh: "+feed.describeRefresh())
	}
	return strings.Join(lines, "\n") + "\n"
}

func (status SourceStatus) describeZones(now time.Time) string {
	source := status.Source
	if source == nil {
		return "none imported yet"
	}
	coverage := "complete"
	switch {
	case source.IsExpired(now):
		coverage = "EXPIRED, publishes no rule"
	case source.Partial:
		coverage = "partial, publishes no rule"
	case !source.PublishesRules:
		coverage = "INCOMPLETE, the file is an excerpt or a restricting zone was skipped unread"
	}
	return fmt.Sprintf("%d polygons in %s, data of %s, %s",
		status.PolygonCount, strings.Join(source.CountryCodes, ", "), source.DataDate.UTC().Format(time.DateOnly), coverage)
}

func (feed Feed) describeRefresh() string {
	formatTime := func(instant *time.Time) string {
		if instant == nil {
			return "never"
		}
		return instant.UTC().Format("2006-01-02 15:04 MST")
	}
	switch {
	case feed.AttemptedAt == nil:
		return "pending"
	case feed.Failure == "":
		return "succeeded " + formatTime(feed.SucceededAt)
	default:
		return fmt.Sprintf("FAILED %s (last success: %s): %s", formatTime(feed.AttemptedAt), formatTime(feed.SucceededAt), feed.Failure)
	}
}
