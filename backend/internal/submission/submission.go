// Package submission lets pilots submit, edit and delete their own spots.
package submission

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/media"
	"hoverspot/internal/recordsync"
	"hoverspot/internal/spot"
	"hoverspot/internal/textfield"
)

const (
	// MaxPendingCount keeps one pilot from filling the review queue.
	MaxPendingCount = 50
	minNameLength   = 3
)

// Content holds the columns of the spots table that a submission writes.
type Content struct {
	Name        string
	Description string
	Lat, Lng    float64
	Styles      pq.StringArray     `gorm:"type:text[]"`
	PhotoIDs    database.UUIDArray `gorm:"column:photo_ids;type:uuid[]"`

	// Put sets the remaining values.
	CountryCode  *string
	Origin       spot.Origin
	Kind         string
	Status       spot.Status
	RejectReason *string
	SubmittedAt  time.Time
	ReviewedAt   *time.Time
}

// Equal implements recordsync.Content. The order of the photos is content, and that of the styles is not.
func (c Content) Equal(other Content) bool {
	return c.Name == other.Name && c.Description == other.Description && c.Lat == other.Lat && c.Lng == other.Lng &&
		slices.Equal(slices.Sorted(slices.Values(c.Styles)), slices.Sorted(slices.Values(other.Styles))) &&
		slices.Equal(c.PhotoIDs, other.PhotoIDs)
}

// ListMediaIDs implements recordsync.Content.
func (c Content) ListMediaIDs() []uuid.UUID { return c.PhotoIDs }

var submissions = recordsync.Collection[Content]{Table: "spots", Noun: "spot", Columns: "*", MediaPurpose: media.SpotPhoto}

// Put validates and applies edit. Any change makes the spot pending, at the end of the review queue.
func Put(db *gorm.DB, edit recordsync.Edit[Content], now time.Time) (recordsync.Result[Content], error) {
	if err := textfield.TrimRequired("name", &edit.Content.Name, minNameLength); err != nil {
		return recordsync.Result[Content]{}, err
	}
	edit.Content.Description = strings.TrimSpace(edit.Content.Description)
	return submissions.Put(db, edit, now, func(tx *gorm.DB, content *Content) (err error) {
		if err := checkPendingCount(tx, edit.OwnerID, edit.ID); err != nil {
			return err
		}
		content.Origin, content.Kind, content.Status, content.SubmittedAt = spot.OriginPilot, spot.KindOther, spot.Pending, now
		content.CountryCode, err = geocoding.FindCountryCode(tx, orb.Point{content.Lng, content.Lat})
		return err
	})
}

func checkPendingCount(tx *gorm.DB, ownerID, editedID uuid.UUID) error {
	var pendingCount int64
	err := tx.Model(&spot.Spot{}).Where("owner_id = ? AND status = ? AND id <> ?", ownerID, spot.Pending, editedID).Count(&pendingCount).Error
	if err != nil {
		return fmt.Errorf("count pending spots: %w", err)
	}
	if pendingCount >= MaxPendingCount {
		return apperror.New(apperror.QuotaExceeded, "at most %d spots of one account can await review", MaxPendingCount)
	}
	return nil
}

// Delete deletes a pending or rejected spot with its photos.
func Delete(db *gorm.DB, ownerID, id uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		deleted, err := submissions.Delete(tx, ownerID, id)
		if err == nil && deleted != nil && deleted.Content.Status == spot.Approved {
			// The error rolls the deletion back. The status was read under the row lock, so it cannot be stale.
			return apperror.New(apperror.SpotApproved, "spot %s is published and cannot be deleted", id)
		}
		return err
	})
}

// List returns the spots of ownerID in every status with their zones, newest first.
func List(db *gorm.DB, ownerID uuid.UUID, now time.Time) ([]spot.Spot, error) {
	var spots []spot.Spot
	if err := db.Where("owner_id = ?", ownerID).Order("created_at DESC, id").Find(&spots).Error; err != nil {
		return nil, fmt.Errorf("list own spots: %w", err)
	}
	return spots, spot.AttachZones(db, spots, now)
}
