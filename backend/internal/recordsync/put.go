package recordsync

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
)

// Edit creates or replaces one record.
type Edit[C Content[C]] struct {
	ID, OwnerID uuid.UUID
	Content     C
	// UpdatedAt is the time at which the owner made the edit.
	UpdatedAt time.Time
	// BaseVersion is the version that the owner edited, when the app knows it.
	BaseVersion *int
}

// Result describes the effect of an edit.
type Result[C Content[C]] struct {
	// Record is the stored record after the edit.
	Record Record[C]
	// Previous is nil when the edit created the record.
	Previous *Record[C]
	// Changed is false for a replay and for a superseded edit.
	Changed bool
	// Superseded is true when a later edit with other content was already stored.
	Superseded bool
}

// BeforeWrite validates content against the database and sets its derived values. It runs under the lock of the owner,
// and only when the edit changes the record, so that a replay never fails on a state that has changed since.
type BeforeWrite[C Content[C]] func(tx *gorm.DB, content *C) error

// Put applies edit in one transaction. beforeWrite may be nil.
func (c Collection[C]) Put(db *gorm.DB, edit Edit[C], now time.Time, beforeWrite BeforeWrite[C]) (result Result[C], err error) {
	edit.UpdatedAt = clampEditTime(edit.UpdatedAt, now)
	err = db.Transaction(func(tx *gorm.DB) error {
		owner, stored, err := c.lockOwnerAndRecord(tx, edit.OwnerID, edit.ID)
		if err != nil {
			return err
		}
		result.Previous = stored
		switch {
		case stored == nil:
			result.Changed, err = true, c.create(tx, owner, edit, now, beforeWrite)
		case stored.Content.Equal(edit.Content):
			err = c.advanceEditTime(tx, *stored, edit.UpdatedAt)
		case edit.supersedes(*stored):
			result.Changed, err = true, c.update(tx, *stored, edit, beforeWrite)
		default:
			result.Superseded = true
		}
		if err != nil {
			return err
		}
		result.Record, err = c.Get(tx, edit.OwnerID, edit.ID)
		return err
	})
	return result, err
}

// clampEditTime keeps a device clock that runs ahead from winning later conflicts. It also truncates to the precision
// of PostgreSQL, so that a replay compares equal.
func clampEditTime(editTime, now time.Time) time.Time {
	if editTime.After(now) {
		editTime = now
	}
	return selectLater(editTime, time.Unix(0, 0)).Truncate(time.Microsecond)
}

func selectLater(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}

// supersedes is the conflict rule. A tie keeps the stored record.
func (e Edit[C]) supersedes(stored Record[C]) bool {
	return (e.BaseVersion != nil && *e.BaseVersion == stored.Version) || e.UpdatedAt.After(stored.UpdatedAt)
}

func (c Collection[C]) create(tx *gorm.DB, owner account.User, edit Edit[C], now time.Time, beforeWrite BeforeWrite[C]) error {
	if err := c.checkNotDeleted(tx, edit); err != nil {
		return err
	}
	if c.FreeLimit != nil {
		if err := c.FreeLimit.CheckCreate(owner, c.selectOwned(tx, owner.ID), now); err != nil {
			return err
		}
	}
	record := Record[C]{ID: edit.ID, OwnerID: owner.ID, Content: edit.Content, Version: 1, CreatedAt: now, UpdatedAt: edit.UpdatedAt}
	if err := c.prepareWrite(tx, &record, beforeWrite); err != nil {
		return err
	}
	inserted := tx.Table(c.Table).Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
	if inserted.Error != nil {
		return fmt.Errorf("create %s %s: %w", c.Noun, edit.ID, inserted.Error)
	}
	if inserted.RowsAffected == 0 {
		// Another user has just created a record with this id.
		return c.newNotFoundError(edit.ID)
	}
	return nil
}

func (c Collection[C]) checkNotDeleted(tx *gorm.DB, edit Edit[C]) error {
	var tombstoneCount int64
	err := tx.Table("tombstones").Where("owner_id = ? AND table_name = ? AND record_id = ?", edit.OwnerID, c.Table, edit.ID).
		Count(&tombstoneCount).Error
	if err != nil {
		return fmt.Errorf("find tombstone of %s %s: %w", c.Noun, edit.ID, err)
	}
	if tombstoneCount > 0 {
		return apperror.New(apperror.Deleted, "%s %s was deleted", c.Noun, edit.ID)
	}
	return nil
}

func (c Collection[C]) update(tx *gorm.DB, record Record[C], edit Edit[C], beforeWrite BeforeWrite[C]) error {
	record.Content = edit.Content
	record.Version++
	record.UpdatedAt = selectLater(record.UpdatedAt, edit.UpdatedAt)
	if err := c.prepareWrite(tx, &record, beforeWrite); err != nil {
		return err
	}
	// Without Select, GORM omits false, nil and empty values.
	if err := c.selectOwned(tx, record.OwnerID).Where("id = ?", record.ID).Select("*").Updates(&record).Error; err != nil {
		return fmt.Errorf("update %s %s: %w", c.Noun, record.ID, err)
	}
	return nil
}

// advanceEditTime records that the owner saved the same content again, which an older edit must not then overwrite.
func (c Collection[C]) advanceEditTime(tx *gorm.DB, stored Record[C], editTime time.Time) error {
	err := c.selectOwned(tx, stored.OwnerID).Where("id = ? AND updated_at < ?", stored.ID, editTime).Update("updated_at", editTime).Error
	if err != nil {
		return fmt.Errorf("update edit time of %s %s: %w", c.Noun, stored.ID, err)
	}
	return nil
}

func (c Collection[C]) prepareWrite(tx *gorm.DB, record *Record[C], beforeWrite BeforeWrite[C]) error {
	if beforeWrite != nil {
		if err := beforeWrite(tx, &record.Content); err != nil {
			return err
		}
	}
	return c.replaceAttachments(tx, record.OwnerID, record.ID, record.Content.ListMediaIDs())
}
