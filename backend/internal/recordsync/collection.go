// Package recordsync applies the edits that apps queue offline. It holds the one implementation of ownership,
// last-write-wins, tombstones, plan limits and file attachment for drones, licences, spots and reports.
package recordsync

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/subscription"
)

// Content holds the columns that are particular to one kind of record.
type Content[C any] interface {
	// Equal compares the values that the owner edits, and ignores those that the server derives.
	Equal(other C) bool
	ListMediaIDs() []uuid.UUID
}

// Record is a row of a collection.
type Record[C Content[C]] struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Content C `gorm:"embedded"`
	// Version increases with each change of the content.
	Version   int
	CreatedAt time.Time
	// UpdatedAt is the time of the edit, which decides conflicts. GORM would replace it with the time of the write.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// Collection describes a table of records that each belong to one user.
type Collection[C Content[C]] struct {
	Table string
	// Noun names one record in error messages.
	Noun string
	// Columns is the SELECT list.
	Columns string
	// FreeLimit is nil when the plan does not limit the number of records.
	FreeLimit *subscription.FreeLimit
	// MediaPurpose is empty when the records have no files.
	MediaPurpose media.Purpose
}

// List returns the records of ownerID, oldest first.
func (c Collection[C]) List(db *gorm.DB, ownerID uuid.UUID) ([]Record[C], error) {
	var records []Record[C]
	if err := c.selectOwned(db, ownerID).Select(c.Columns).Order("created_at, id").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list %s: %w", c.Table, err)
	}
	return records, nil
}

// Get returns a record of ownerID. That of another user is NotFound.
func (c Collection[C]) Get(db *gorm.DB, ownerID, id uuid.UUID) (Record[C], error) {
	record, err := c.findOwned(db, ownerID, id)
	if err != nil {
		return Record[C]{}, err
	}
	if record == nil {
		return Record[C]{}, c.newNotFoundError(id)
	}
	return *record, nil
}

// Delete deletes a record with its files and returns it, or nil when it did not exist. It leaves a tombstone in both
// cases, so that a delayed edit or create cannot restore the record.
func (c Collection[C]) Delete(db *gorm.DB, ownerID, id uuid.UUID) (deleted *Record[C], err error) {
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if _, deleted, err = c.lockOwnerAndRecord(tx, ownerID, id); err != nil {
			return err
		}
		err = tx.Exec("INSERT INTO tombstones (owner_id, table_name, record_id) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			ownerID, c.Table, id).Error
		if err != nil {
			return fmt.Errorf("create tombstone of %s %s: %w", c.Noun, id, err)
		}
		if deleted == nil {
			return nil
		}
		if err := c.selectOwned(tx, ownerID).Where("id = ?", id).Delete(&Record[C]{}).Error; err != nil {
			return fmt.Errorf("delete %s %s: %w", c.Noun, id, err)
		}
		return c.replaceAttachments(tx, ownerID, id, nil)
	})
	return deleted, err
}

// lockOwnerAndRecord locks the record too, because reviewers write it without the lock of its owner.
func (c Collection[C]) lockOwnerAndRecord(tx *gorm.DB, ownerID, id uuid.UUID) (account.User, *Record[C], error) {
	owner, err := account.LockUser(tx, ownerID)
	if err != nil {
		return account.User{}, nil, err
	}
	record, err := c.findOwned(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), ownerID, id)
	return owner, record, err
}

// findOwned returns nil when id is unused, and NotFound when the record belongs to another user.
func (c Collection[C]) findOwned(db *gorm.DB, ownerID, id uuid.UUID) (*Record[C], error) {
	var record Record[C]
	err := db.Table(c.Table).Select(c.Columns).Take(&record, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find %s %s: %w", c.Noun, id, err)
	}
	if record.OwnerID != ownerID {
		return nil, c.newNotFoundError(id)
	}
	return &record, nil
}

func (c Collection[C]) selectOwned(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Table(c.Table).Where("owner_id = ?", ownerID)
}

func (c Collection[C]) replaceAttachments(tx *gorm.DB, ownerID, id uuid.UUID, mediaIDs []uuid.UUID) error {
	if c.MediaPurpose == "" {
		return nil
	}
	return media.ReplaceAttachments(tx, ownerID, c.MediaPurpose, id, mediaIDs)
}

func (c Collection[C]) newNotFoundError(id uuid.UUID) error {
	return apperror.New(apperror.NotFound, "%s %s does not exist", c.Noun, id)
}

// ListOptionalID implements Content.ListMediaIDs for a record with at most one file.
func ListOptionalID(id *uuid.UUID) []uuid.UUID {
	if id == nil {
		return nil
	}
	return []uuid.UUID{*id}
}
