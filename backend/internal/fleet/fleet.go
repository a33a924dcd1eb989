// Package fleet stores the drones of each pilot.
package fleet

import (
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/dronemodel"
	"hoverspot/internal/media"
	"hoverspot/internal/recordsync"
	"hoverspot/internal/subscription"
	"hoverspot/internal/textfield"
)

// Content is the editable part of a drone.
type Content struct {
	// ModelID is nil for a custom build.
	ModelID        *string
	Nickname       string
	Serial         *string
	RegistrationNo *string
	WeightG        int
	HasCamera      bool
	PhotoID        *uuid.UUID
}

// Equal implements recordsync.Content.
func (c Content) Equal(other Content) bool { return reflect.DeepEqual(c, other) }

// ListMediaIDs implements recordsync.Content.
func (c Content) ListMediaIDs() []uuid.UUID { return recordsync.ListOptionalID(c.PhotoID) }

// Drone is a row of the drones table.
type Drone = recordsync.Record[Content]

// Drones reads and deletes drones. Write them with Put.
var Drones = recordsync.Collection[Content]{
	Table: "drones", Noun: "drone", Columns: "*", FreeLimit: &subscription.DroneLimit, MediaPurpose: media.DronePhoto,
}

// Put validates and applies edit.
func Put(db *gorm.DB, edit recordsync.Edit[Content], now time.Time) (recordsync.Result[Content], error) {
	content := &edit.Content
	if err := textfield.TrimRequired("nickname", &content.Nickname, 1); err != nil {
		return recordsync.Result[Content]{}, err
	}
	content.ModelID = textfield.TrimOptional(content.ModelID)
	content.Serial = textfield.TrimOptional(content.Serial)
	content.RegistrationNo = textfield.TrimOptional(content.RegistrationNo)
	return Drones.Put(db, edit, now, checkModelExists)
}

func checkModelExists(tx *gorm.DB, content *Content) error {
	if content.ModelID == nil {
		return nil
	}
	var modelCount int64
	if err := tx.Model(&dronemodel.Model{}).Where("id = ?", *content.ModelID).Count(&modelCount).Error; err != nil {
		return fmt.Errorf("find drone model: %w", err)
	}
	if modelCount == 0 {
		return apperror.NewInvalidField("modelId", "is not in the model catalogue")
	}
	return nil
}
