package account

import (
	"crypto/rand"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
)

// maxPasswordBytes is the limit of bcrypt, whose comparison ignores further bytes.
const maxPasswordBytes = 72

var errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "the email or the password is wrong")

// getDummyHash is compared when there is no stored hash, so that the response time does not reveal an unknown email.
var getDummyHash = sync.OnceValues(func() (string, error) { return hashPassword("password", rand.Text()) })

func hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, "must be at most %d bytes of UTF-8", maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash %s: %w", field, err)
	}
	return string(hash), nil
}

func matchesHash(hash, secret string) bool {
	return len(secret) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}

// refuseAfterDummyComparison returns refusal after the time that a real comparison of secret takes.
func refuseAfterDummyComparison(secret string, refusal error) error {
	hash, err := getDummyHash()
	if err != nil {
		return err
	}
	matchesHash(hash, secret)
	return refusal
}

// RunWithPassword verifies password, and then calls write in a transaction that holds the lock of the user.
// It refuses a password that was changed after user was read.
func RunWithPassword(db *gorm.DB, user User, password string, write func(tx *gorm.DB) error) error {
	if !matchesHash(user.PasswordHash, password) {
		return errInvalidCredentials
	}
	return db.Transaction(func(tx *gorm.DB) error {
		current, err := LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash {
			return errInvalidCredentials
		}
		return write(tx)
	})
}

// ChangePassword replaces the password and revokes every session except session.
func ChangePassword(db *gorm.DB, session Session, currentPassword, newPassword string) error {
	hash, err := hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return RunWithPassword(db, session.User, currentPassword, func(tx *gorm.DB) error {
		return replacePassword(tx, session.User.ID, hash, session.Token)
	})
}

// replacePassword also revokes the reset code, and every session except that of keptToken.
func replacePassword(tx *gorm.DB, userID uuid.UUID, hash, keptToken string) error {
	err := tx.Exec(`
		WITH revoked_sessions AS (DELETE FROM sessions WHERE user_id = ? AND token_hash <> ?),
			revoked_code AS (DELETE FROM password_resets WHERE user_id = ?)
		UPDATE users SET password_hash = ? WHERE id = ?`, userID, hashToken(keptToken), userID, hash, userID).Error
	if err != nil {
		return fmt.Errorf("replace password of user %s: %w", userID, err)
	}
	return nil
}
