// Package accountdeletion removes an account and everything that belongs to it.
package accountdeletion

import (
	"fmt"

	"gorm.io/gorm"

	"hoverspot/internal/account"
	"hoverspot/internal/media"
	"hoverspot/internal/spot"
)

// Delete verifies password and deletes user in one transaction. Approved spots stay, with their photos and no owner.
// Foreign keys delete the sessions, drones, licences, favourites, reports and tombstones.
func Delete(db *gorm.DB, user account.User, password string) error {
	return account.RunWithPassword(db, user, password, func(tx *gorm.DB) error {
		// The lock keeps a concurrent unpublication from leaving a rejected spot without an owner.
		if err := tx.Exec("SELECT FROM spots WHERE owner_id = ? FOR UPDATE", user.ID).Error; err != nil {
			return fmt.Errorf("lock spots of user %s: %w", user.ID, err)
		}
		if err := tx.Delete(&spot.Spot{}, "owner_id = ? AND status <> ?", user.ID, spot.Approved).Error; err != nil {
			return fmt.Errorf("delete unpublished spots of user %s: %w", user.ID, err)
		}
		if err := media.DeleteOwned(tx, user.ID); err != nil {
			return err
		}
		if err := tx.Delete(&account.User{}, "id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", user.ID, err)
		}
		return nil
	})
}
