// Package favourite stores the spots that each pilot has saved.
package favourite

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/account"
	"hoverspot/internal/spot"
	"hoverspot/internal/subscription"
)

// Favourite is a row of the favourites table.
type Favourite struct {
	UserID    uuid.UUID
	SpotID    uuid.UUID
	CreatedAt time.Time
	// Spot is nil while the spot is not published.
	Spot *spot.Spot `gorm:"-"`
}

// List returns the favourites of userID with their spots, newest first.
func List(db *gorm.DB, userID uuid.UUID, now time.Time) ([]Favourite, error) {
	var favourites []Favourite
	if err := db.Where("user_id = ?", userID).Order("created_at DESC, spot_id").Find(&favourites).Error; err != nil {
		return nil, fmt.Errorf("list favourites: %w", err)
	}
	var spots []spot.Spot
	if err := selectPublishedSpots(db, userID).Find(&spots).Error; err != nil {
		return nil, fmt.Errorf("list favourite spots: %w", err)
	}
	if err := spot.AttachZones(db, spots, now); err != nil {
		return nil, err
	}
	spotByID := make(map[uuid.UUID]*spot.Spot, len(spots))
	for index := range spots {
		spotByID[spots[index].ID] = &spots[index]
	}
	for index := range favourites {
		favourites[index].Spot = spotByID[favourites[index].SpotID]
	}
	return favourites, nil
}

// Add saves a published spot. A repeated call succeeds, also at the plan limit. Hidden favourites do not count toward it.
func Add(db *gorm.DB, userID, spotID uuid.UUID, now time.Time) error {
	return db.Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		var existingCount int64
		if err := selectFavourite(tx, userID, spotID).Count(&existingCount).Error; err != nil {
			return fmt.Errorf("find favourite %s: %w", spotID, err)
		}
		if existingCount > 0 {
			return nil
		}
		if _, err := spot.LockVisible(tx, spotID, nil); err != nil {
			return err
		}
		if err := subscription.FavouriteLimit.CheckCreate(user, selectPublishedSpots(tx, userID), now); err != nil {
			return err
		}
		if err := tx.Create(&Favourite{UserID: userID, SpotID: spotID, CreatedAt: now}).Error; err != nil {
			return fmt.Errorf("create favourite %s: %w", spotID, err)
		}
		return nil
	})
}

// Remove deletes a favourite. A repeated call succeeds.
func Remove(db *gorm.DB, userID, spotID uuid.UUID) error {
	if err := selectFavourite(db, userID, spotID).Delete(&Favourite{}).Error; err != nil {
		return fmt.Errorf("delete favourite %s: %w", spotID, err)
	}
	return nil
}

func selectFavourite(db *gorm.DB, userID, spotID uuid.UUID) *gorm.DB {
	return db.Model(&Favourite{}).Where("user_id = ? AND spot_id = ?", userID, spotID)
}

func selectPublishedSpots(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&spot.Spot{}).Scopes(spot.VisibleTo(nil)).
		Where("spots.id IN (SELECT spot_id FROM favourites WHERE user_id = ?)", userID)
}
