// Package review holds the work of reviewers: the queues of spots and reports, and the edits of zones and country rules.
// Each write carries the version that the reviewer saw.
package review

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/report"
	"hoverspot/internal/spot"
)

// Summary counts the work that is waiting.
type Summary struct {
	PendingSpotCount, OpenReportCount int64
}

// GetSummary returns the lengths of both queues.
func GetSummary(db *gorm.DB) (Summary, error) {
	var summary Summary
	if err := selectPendingSpots(db).Count(&summary.PendingSpotCount).Error; err != nil {
		return Summary{}, fmt.Errorf("count pending spots: %w", err)
	}
	if err := report.SelectOpen(db).Count(&summary.OpenReportCount).Error; err != nil {
		return Summary{}, fmt.Errorf("count open reports: %w", err)
	}
	return summary, nil
}

// ListPendingSpots returns a page of pending spots with their zones, oldest submission first.
func ListPendingSpots(db *gorm.DB, cursor *string, now time.Time) (Page[spot.Spot], error) {
	order := pageOrder[spot.Spot]{timeColumn: "submitted_at", getKey: func(s spot.Spot) pageKey { return pageKey{s.SubmittedAt, s.ID} }}
	page, err := order.findPage(selectPendingSpots(db), cursor)
	if err != nil {
		return page, err
	}
	return page, spot.AttachZones(db, page.Items, now)
}

// ListOpenReports returns a page of unresolved reports, oldest first.
func ListOpenReports(db *gorm.DB, cursor *string) (Page[report.Report], error) {
	order := pageOrder[report.Report]{timeColumn: "created_at", getKey: func(r report.Report) pageKey { return pageKey{r.CreatedAt, r.ID} }}
	return order.findPage(report.SelectOpen(db), cursor)
}

// GetSpot returns a pending or approved spot with its zones.
func GetSpot(db *gorm.DB, id uuid.UUID, now time.Time) (spot.Spot, error) {
	found, err := spot.Get(db.Where("status <> ?", spot.Rejected), id)
	if err != nil {
		return spot.Spot{}, err
	}
	return spot.WithZones(db, found, now)
}

func selectPendingSpots(db *gorm.DB) *gorm.DB {
	// The literal lets a prepared statement use the partial index.
	return db.Model(&spot.Spot{}).Where("status = 'pending'")
}

func checkVersion(noun string, storedVersion, viewedVersion int) error {
	if storedVersion != viewedVersion {
		return apperror.New(apperror.VersionConflict, "the %s has changed: its version is %d, not %d", noun, storedVersion, viewedVersion)
	}
	return nil
}
