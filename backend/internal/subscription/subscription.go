// Package subscription grants Plus and enforces the limits of the free plan.
package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
)

// ReceiptVerifier checks a store receipt.
type ReceiptVerifier interface {
	// Verify returns the end of the period that userID has paid for, or an apperror.ReceiptRefused error.
	Verify(ctx context.Context, userID uuid.UUID, receipt string) (time.Time, error)
}

// RefusingVerifier is the verifier of a deployment without a store. An operator grants Plus by command there.
type RefusingVerifier struct{}

// Verify refuses every receipt.
func (RefusingVerifier) Verify(context.Context, uuid.UUID, string) (time.Time, error) {
	return time.Time{}, apperror.New(apperror.ReceiptRefused, "this server accepts no store receipts")
}

// RedeemReceipt extends Plus to the end of the period of receipt. It never shortens a subscription.
func RedeemReceipt(ctx context.Context, db *gorm.DB, verifier ReceiptVerifier, userID uuid.UUID, receipt string) (account.User, error) {
	until, err := verifier.Verify(ctx, userID, receipt)
	if err != nil {
		return account.User{}, err
	}
	var user account.User
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		return tx.Raw(`UPDATE users SET plus_until = greatest(plus_until, ?) WHERE id = ? RETURNING *`, until, userID).Scan(&user).Error
	})
	return user, err
}

// FreeLimit is the number of records of one kind that a user without Plus may have.
type FreeLimit struct {
	Count      int64
	PluralNoun string
}

// The limits of the free plan.
var (
	DroneLimit     = FreeLimit{Count: 2, PluralNoun: "drones"}
	LicenceLimit   = FreeLimit{Count: 3, PluralNoun: "licences"}
	FavouriteLimit = FreeLimit{Count: 5, PluralNoun: "favourites"}
)

// CheckCreate refuses one more record when existingRows has reached the limit. user must come from account.LockUser
// in the transaction of the insert.
func (l FreeLimit) CheckCreate(user account.User, existingRows *gorm.DB, now time.Time) error {
	if user.HasPlus(now) {
		return nil
	}
	var rowCount int64
	if err := existingRows.Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s: %w", l.PluralNoun, err)
	}
	if rowCount >= l.Count {
		return apperror.New(apperror.PlanLimitReached, "the free plan allows %d %s", l.Count, l.PluralNoun)
	}
	return nil
}
