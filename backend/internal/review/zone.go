package review

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
)

const reviewerSourceID = "reviewers"

// ZoneAction is the kind of a change in the audit log.
type ZoneAction string

// The actions.
const (
	ZoneCreated ZoneAction = "created"
	ZoneEdited  ZoneAction = "edited"
	ZoneDeleted ZoneAction = "deleted"
)

// ZoneChange is a row of the audit log.
type ZoneChange struct {
	ZoneID uuid.UUID
	// Version is the version that the change produced.
	Version int
	Action  ZoneAction
	// ReviewerID and ReviewerName are nil after the account is deleted.
	ReviewerID   *uuid.UUID
	ReviewerName *string `gorm:"->"`
	// Content is the ZoneInput as JSON, and nil for a deletion.
	Content   *string
	ChangedAt time.Time
}

// ZoneEdit creates a zone when Version is nil, and otherwise replaces that version.
type ZoneEdit struct {
	ZoneID, ReviewerID uuid.UUID
	Version            *int
	Input              ZoneInput
}

// ListEditedZones returns a page of the zones that reviewers drew or edited, without geometry, latest change first.
func ListEditedZones(db *gorm.DB, cursor *string) (Page[airspace.Zone], error) {
	order := pageOrder[airspace.Zone]{
		timeColumn: "reviewed_at", isDescending: true, getKey: func(z airspace.Zone) pageKey { return pageKey{*z.ReviewedAt, z.ID} },
	}
	query := db.Select(airspace.ZoneSummaryColumns + ", reviewed_at").Where("reviewed_at IS NOT NULL AND deleted_at IS NULL")
	return order.findPage(query, cursor)
}

// GetZone returns a zone, also a deleted one, with its changes, latest first.
func GetZone(db *gorm.DB, id uuid.UUID) (airspace.Zone, []ZoneChange, error) {
	zone, err := getZone(db, id)
	if err != nil {
		return airspace.Zone{}, nil, err
	}
	var changes []ZoneChange
	err = db.Select("action, changed_at, users.display_name AS reviewer_name").Joins("LEFT JOIN users ON users.id = reviewer_id").
		Where("zone_id = ?", id).Order("version DESC").Find(&changes).Error
	if err != nil {
		return airspace.Zone{}, nil, fmt.Errorf("list changes of zone %s: %w", id, err)
	}
	return zone, changes, nil
}

// PutZone applies edit and returns the zone after and before it. For a new zone the two are the same.
func PutZone(db *gorm.DB, edit ZoneEdit, now time.Time) (current, previous airspace.Zone, err error) {
	if err := edit.Input.normalize(db); err != nil {
		return current, previous, err
	}
	content, err := json.Marshal(edit.Input)
	if err != nil {
		return current, previous, fmt.Errorf("encode zone input: %w", err)
	}
	change := ZoneChange{ZoneID: edit.ZoneID, ReviewerID: &edit.ReviewerID, Content: new(string(content)), ChangedAt: now}
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if edit.Version == nil {
			err = createZone(tx, edit.Input, change)
		} else {
			previous, err = editZone(tx, edit.Input, *edit.Version, change)
		}
		if err != nil {
			return err
		}
		current, err = getZone(tx, edit.ZoneID)
		return err
	})
	if edit.Version == nil {
		previous = current
	}
	return current, previous, err
}

// DeleteZone leaves a tombstone, which keeps a later import from restoring the zone. A repeated call succeeds.
func DeleteZone(db *gorm.DB, id, reviewerID uuid.UUID, version int, now time.Time) (zone airspace.Zone, err error) {
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if zone, err = lockZone(tx, id); err != nil || zone.DeletedAt != nil {
			return err
		}
		if err := checkVersion("zone", zone.Version, version); err != nil {
			return err
		}
		zone.DeletedAt = &now
		return saveNextVersion(tx, zone, ZoneChange{ZoneID: id, Action: ZoneDeleted, ReviewerID: &reviewerID, ChangedAt: now})
	})
	return zone, err
}

func createZone(tx *gorm.DB, input ZoneInput, change ZoneChange) error {
	now := change.ChangedAt
	source := airspace.Source{
		ID: reviewerSourceID, Name: "Hoverspot reviewers", Kind: airspace.SourceReviewer, Partial: true, DataDate: now, Attribution: "Hoverspot",
	}
	if err := airspace.UpsertSource(tx, source); err != nil {
		return err
	}
	zone := airspace.Zone{
		ID: change.ZoneID, SourceID: source.ID, GroupID: source.ID + ":" + change.ZoneID.String(),
		ZoneContent: airspace.ZoneContent{Category: airspace.CategoryOther}, Version: 1, UpdatedAt: now, ReviewedAt: &now,
	}
	input.applyTo(&zone.ZoneContent)
	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&zone)
	if inserted.Error != nil {
		return fmt.Errorf("create zone %s: %w", zone.ID, inserted.Error)
	}
	if inserted.RowsAffected == 0 {
		return checkReplayedCreate(tx, change)
	}
	change.Action, change.Version = ZoneCreated, zone.Version
	return recordChange(tx, change)
}

// checkReplayedCreate accepts a create whose response was lost, as long as the zone has not changed since.
func checkReplayedCreate(tx *gorm.DB, change ZoneChange) error {
	var matchCount int64
	err := tx.Model(&ZoneChange{}).Joins("JOIN zones ON zones.id = zone_id AND zones.version = zone_changes.version").
		Where("zone_id = ? AND action = ? AND content = ?", change.ZoneID, ZoneCreated, change.Content).Count(&matchCount).Error
	if err != nil {
		return fmt.Errorf("find creation of zone %s: %w", change.ZoneID, err)
	}
	if matchCount == 0 {
		return apperror.New(apperror.VersionConflict, "zone %s exists, so version is required", change.ZoneID)
	}
	return nil
}

// editZone returns the zone as it was before the edit.
func editZone(tx *gorm.DB, input ZoneInput, version int, change ZoneChange) (airspace.Zone, error) {
	previous, err := lockZone(tx, change.ZoneID)
	if err != nil {
		return previous, err
	}
	if previous.DeletedAt != nil {
		return previous, apperror.New(apperror.Deleted, "zone %s was deleted", previous.ID)
	}
	if err := checkVersion("zone", previous.Version, version); err != nil {
		return previous, err
	}
	edited := previous
	input.applyTo(&edited.ZoneContent)
	change.Action = ZoneEdited
	return previous, saveNextVersion(tx, edited, change)
}

// saveNextVersion sets ReviewedAt, which makes every later seed and import keep the zone.
func saveNextVersion(tx *gorm.DB, zone airspace.Zone, change ZoneChange) error {
	zone.Version++
	zone.UpdatedAt, zone.ReviewedAt = change.ChangedAt, &change.ChangedAt
	if err := tx.Where("id = ?", zone.ID).Select("*").Updates(&zone).Error; err != nil {
		return fmt.Errorf("update zone %s: %w", zone.ID, err)
	}
	change.Version = zone.Version
	return recordChange(tx, change)
}

func recordChange(tx *gorm.DB, change ZoneChange) error {
	if err := tx.Create(&change).Error; err != nil {
		return fmt.Errorf("record change of zone %s: %w", change.ZoneID, err)
	}
	return nil
}

func lockZone(tx *gorm.DB, id uuid.UUID) (airspace.Zone, error) {
	return getZone(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
}

func getZone(db *gorm.DB, id uuid.UUID) (airspace.Zone, error) {
	var zone airspace.Zone
	err := db.Take(&zone, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return zone, apperror.New(apperror.NotFound, "zone %s does not exist", id)
	}
	if err != nil {
		return zone, fmt.Errorf("get zone %s: %w", id, err)
	}
	return zone, nil
}
