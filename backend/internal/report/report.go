// Package report stores the problems that pilots report with a spot, or with the zones at a point.
package report

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/recordsync"
	"hoverspot/internal/spot"
	"hoverspot/internal/textfield"
)

// MaxOpenCount keeps one pilot from filling the review queue.
const MaxOpenCount = 50

// Content is the body of a report. A spot report copies the name and position that the pilot saw, so that it never
// reveals a later, unpublished edit of the spot.
type Content struct {
	// SpotID is nil for a zone report.
	SpotID     *uuid.UUID
	SpotName   *string
	Lat, Lng   float64
	Text       string
	ResolvedAt *time.Time
}

// Equal implements recordsync.Content.
func (c Content) Equal(other Content) bool {
	if c.SpotID != nil && other.SpotID != nil {
		return c.Text == other.Text && *c.SpotID == *other.SpotID
	}
	return c.Text == other.Text && c.SpotID == other.SpotID && c.Lat == other.Lat && c.Lng == other.Lng
}

// ListMediaIDs implements recordsync.Content.
func (Content) ListMediaIDs() []uuid.UUID { return nil }

// Report is a row of the reports table.
type Report = recordsync.Record[Content]

// Input takes SpotID for a spot report, or Lat and Lng for a zone report.
type Input struct {
	SpotID   *uuid.UUID
	Lat, Lng *float64
	Text     string
}

var reports = recordsync.Collection[Content]{Table: "reports", Noun: "report", Columns: "*"}

// Put creates a report. A changed text replaces it and opens it again.
func Put(db *gorm.DB, ownerID, id uuid.UUID, input Input, now time.Time) (recordsync.Result[Content], error) {
	content, err := input.buildContent()
	if err != nil {
		return recordsync.Result[Content]{}, err
	}
	edit := recordsync.Edit[Content]{ID: id, OwnerID: ownerID, Content: content, UpdatedAt: now}
	return reports.Put(db, edit, now, func(tx *gorm.DB, content *Content) error {
		if err := checkOpenCount(tx, ownerID, id); err != nil || content.SpotID == nil {
			return err
		}
		reported, err := spot.LockVisible(tx, *content.SpotID, &ownerID)
		content.SpotName, content.Lat, content.Lng = &reported.Name, reported.Lat, reported.Lng
		return err
	})
}

func (i Input) buildContent() (Content, error) {
	if err := textfield.TrimRequired("text", &i.Text, 1); err != nil {
		return Content{}, err
	}
	if i.SpotID != nil {
		return Content{SpotID: i.SpotID, Text: i.Text}, nil
	}
	if i.Lat == nil || i.Lng == nil {
		return Content{}, apperror.NewInvalidField("spotId", "is required unless both lat and lng are given")
	}
	return Content{Lat: *i.Lat, Lng: *i.Lng, Text: i.Text}, nil
}

func checkOpenCount(tx *gorm.DB, ownerID, editedID uuid.UUID) error {
	var openCount int64
	if err := SelectOpen(tx).Where("owner_id = ? AND id <> ?", ownerID, editedID).Count(&openCount).Error; err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	if openCount >= MaxOpenCount {
		return apperror.New(apperror.QuotaExceeded, "at most %d reports of one account can be open", MaxOpenCount)
	}
	return nil
}

// List returns the reports of ownerID, newest first.
func List(db *gorm.DB, ownerID uuid.UUID) ([]Report, error) {
	owned, err := reports.List(db, ownerID)
	slices.Reverse(owned)
	return owned, err
}

// Delete withdraws a report of ownerID.
func Delete(db *gorm.DB, ownerID, id uuid.UUID) error {
	_, err := reports.Delete(db, ownerID, id)
	return err
}

// SelectOpen returns the query of the unresolved reports of all users.
func SelectOpen(db *gorm.DB) *gorm.DB {
	return db.Table(reports.Table).Where("resolved_at IS NULL")
}

// Resolve closes a report of any user and returns its owner. A repeated call keeps the first time.
func Resolve(db *gorm.DB, id uuid.UUID, now time.Time) (uuid.UUID, error) {
	var row struct{ OwnerID uuid.UUID }
	resolved := db.Raw("UPDATE reports SET resolved_at = coalesce(resolved_at, ?) WHERE id = ? RETURNING owner_id", now, id).Scan(&row)
	if resolved.Error != nil {
		return uuid.Nil, fmt.Errorf("resolve report %s: %w", id, resolved.Error)
	}
	if resolved.RowsAffected == 0 {
		return uuid.Nil, apperror.New(apperror.NotFound, "report %s does not exist", id)
	}
	return row.OwnerID, nil
}
