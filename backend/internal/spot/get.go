package spot

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/apperror"
)

// LockVisible returns a spot that userID may see, and keeps it from being deleted until tx ends, so that tx can refer to it.
func LockVisible(tx *gorm.DB, id uuid.UUID, userID *uuid.UUID) (Spot, error) {
	return Get(tx.Scopes(VisibleTo(userID)).Clauses(clause.Locking{Strength: "KEY SHARE"}), id)
}

// Get returns the spot with id among the rows of query, without its zones, or NotFound.
func Get(query *gorm.DB, id uuid.UUID) (Spot, error) {
	var found Spot
	err := query.Take(&found, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Spot{}, apperror.New(apperror.NotFound, "spot %s does not exist", id)
	}
	if err != nil {
		return Spot{}, fmt.Errorf("get spot %s: %w", id, err)
	}
	return found, nil
}

// WithZones is AttachZones for one spot.
func WithZones(db *gorm.DB, stored Spot, now time.Time) (Spot, error) {
	spots := []Spot{stored}
	err := AttachZones(db, spots, now)
	return spots[0], err
}
