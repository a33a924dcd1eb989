// Package dronemodel stores the catalogue of known drone models.
package dronemodel

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Model is a row of the drone_models table. Models are never deleted, because drones refer to them.
type Model struct {
	ID          string    `csv:"id"`
	Maker       string    `csv:"maker"`
	Name        string    `csv:"name"`
	WeightG     int       `csv:"weight_g"`
	Class       *string   `csv:"class"`
	WeightBasis string    `csv:"weight_basis"`
	HasCamera   bool      `csv:"has_camera"`
	UpdatedAt   time.Time `csv:"-" gorm:"autoUpdateTime:false"`
}

// TableName implements schema.Tabler.
func (Model) TableName() string { return "drone_models" }

// ListChangedAfter returns the models that were added or changed after since, ordered by maker and name.
func ListChangedAfter(db *gorm.DB, since time.Time) ([]Model, error) {
	var models []Model
	if err := db.Where("updated_at > ?", since).Order("maker, name").Find(&models).Error; err != nil {
		return nil, fmt.Errorf("list drone models: %w", err)
	}
	return models, nil
}
