// Package media stores uploaded photos and scans. A row is the only way to reach a file, and a background task
// deletes the files whose row is gone.
package media

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/jobs"
)

// Purpose is the kind of record that a file can be attached to.
type Purpose string

// The purposes.
const (
	SpotPhoto   Purpose = "spot_photo"
	DronePhoto  Purpose = "drone_photo"
	LicenceScan Purpose = "licence_scan"
)

const (
	// DeleteFilesTask is handled by Store.DeleteUnreferencedFiles. Its argument is a storage key.
	DeleteFilesTask = "media:delete_files"
	// UnattachedLifetime is the time for which an upload waits for its record.
	UnattachedLifetime = 7 * 24 * time.Hour
)

// Media is a row of the media table. Its files never change.
type Media struct {
	ID uuid.UUID
	// OwnerID is nil for the photos of an approved spot whose owner deleted the account.
	OwnerID *uuid.UUID
	Purpose Purpose
	// RecordID is the spot, drone or licence that uses the file.
	RecordID *uuid.UUID
	// StorageKey differs from ID, so that a pending deletion cannot remove a later upload with the same ID.
	StorageKey    uuid.UUID
	ContentType   string
	Width, Height *int
	SizeBytes     int
	CreatedAt     time.Time
}

// TableName implements schema.Tabler.
func (Media) TableName() string { return "media" }

// HasThumbnail is false for a PDF.
func (m Media) HasThumbnail() bool { return m.ContentType != pdfType }

func (m Media) isOwnedBy(userID uuid.UUID) bool { return m.OwnerID != nil && *m.OwnerID == userID }

func newNotFoundError(id uuid.UUID) error {
	return apperror.New(apperror.NotFound, "file %s does not exist", id)
}

func findMedia(db *gorm.DB, id uuid.UUID) (*Media, error) {
	var stored Media
	err := db.Take(&stored, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find media %s: %w", id, err)
	}
	return &stored, nil
}

// ReplaceAttachments makes ids the files of a record, and deletes its other files.
func ReplaceAttachments(tx *gorm.DB, ownerID uuid.UUID, purpose Purpose, recordID uuid.UUID, ids []uuid.UUID) error {
	for _, id := range ids {
		stored, err := findMedia(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
		if err != nil {
			return err
		}
		if stored == nil || !stored.isOwnedBy(ownerID) || stored.Purpose != purpose {
			return apperror.New(apperror.MediaMissing, "file %s was not uploaded with purpose %s", id, purpose)
		}
		if stored.RecordID != nil && *stored.RecordID != recordID {
			return apperror.New(apperror.MediaInUse, "file %s belongs to another record", id)
		}
		if err := tx.Model(&Media{}).Where("id = ?", id).Update("record_id", recordID).Error; err != nil {
			return fmt.Errorf("attach media %s: %w", id, err)
		}
	}
	return deleteRows(tx, gorm.Expr("record_id = ? AND purpose = ? AND NOT id = ANY(?)", recordID, purpose, database.UUIDArray(ids)))
}

// Delete deletes an unattached file of ownerID. A repeated call succeeds.
func Delete(db *gorm.DB, ownerID, id uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		stored, err := findMedia(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
		if err != nil || stored == nil {
			return err
		}
		if !stored.isOwnedBy(ownerID) {
			return newNotFoundError(id)
		}
		if stored.RecordID != nil {
			return apperror.New(apperror.MediaInUse, "file %s belongs to a record", id)
		}
		return deleteRows(tx, gorm.Expr("id = ?", id))
	})
}

// DeleteOwned deletes the files of ownerID, except the photos of the spots that still exist.
func DeleteOwned(tx *gorm.DB, ownerID uuid.UUID) error {
	return deleteRows(tx, gorm.Expr(
		"owner_id = ? AND NOT (purpose = ? AND EXISTS (SELECT FROM spots WHERE spots.id = record_id))", ownerID, SpotPhoto))
}

// DeleteUnattached deletes the uploads that no record has used within UnattachedLifetime.
func DeleteUnattached(db *gorm.DB, now time.Time) error {
	return db.Transaction(func(tx *gorm.DB) error {
		return deleteRows(tx, gorm.Expr("record_id IS NULL AND created_at < ?", now.Add(-UnattachedLifetime)))
	})
}

func deleteRows(tx *gorm.DB, condition clause.Expr) error {
	var storageKeys []string
	if err := tx.Raw("DELETE FROM media WHERE ? RETURNING storage_key", condition).Scan(&storageKeys).Error; err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	for _, storageKey := range storageKeys {
		if err := jobs.Enqueue(tx, DeleteFilesTask, storageKey); err != nil {
			return err
		}
	}
	return nil
}
