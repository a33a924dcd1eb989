package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/jobs"
	"hoverspot/internal/mail"
)

const (
	// ResetMailTask is handled by SendResetCode. Its argument is the user id.
	ResetMailTask = "account:send_reset_code"
	// ResetCodeLifetime starts when the code is mailed.
	ResetCodeLifetime = 15 * time.Minute
	// MaxResetAttempts is the number of guesses that one code allows.
	MaxResetAttempts = 5

	resetCodeCount = 100_000_000
)

var errInvalidResetCode = apperror.New(apperror.InvalidResetCode, "the reset code is wrong or has expired")

// RequestPasswordReset queues the mail with a reset code. It succeeds for an unknown email too.
func RequestPasswordReset(db *gorm.DB, email string) error {
	user, err := FindUserByEmail(db, email)
	if err != nil || user == nil {
		return err
	}
	return jobs.Enqueue(db, ResetMailTask, user.ID.String())
}

// SendResetCode replaces the reset code of the user and mails it. The code is created here, so that it is never
// stored in a task.
func SendResetCode(ctx context.Context, db *gorm.DB, sender mail.Sender, userID uuid.UUID, now time.Time) error {
	db = db.WithContext(ctx)
	user, err := FindUser(db, userID)
	if err != nil || user == nil {
		return err
	}
	code, err := createResetCode(db, userID, now)
	if err != nil {
		return err
	}
	message, err := mail.Compose(user.Email, user.Language, mail.PasswordReset,
		map[string]string{"Code": code, "Minutes": strconv.Itoa(int(ResetCodeLifetime.Minutes()))})
	if err != nil {
		return err
	}
	return sender.Send(ctx, message)
}

func createResetCode(db *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	hash, err := hashPassword("code", code)
	if err != nil {
		return "", err
	}
	err = db.Exec(`
		INSERT INTO password_resets (user_id, code_hash, attempt_count, expires_at) VALUES (?, ?, 0, ?)
		ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
		userID, hash, now.Add(ResetCodeLifetime)).Error
	if err != nil {
		return "", fmt.Errorf("store reset code of user %s: %w", userID, err)
	}
	return code, nil
}

type passwordReset struct {
	UserID   uuid.UUID
	CodeHash string
}

// ConfirmPasswordReset consumes code, sets password, revokes every session and creates one.
func ConfirmPasswordReset(db *gorm.DB, email, code, password string, now time.Time) (session Session, err error) {
	hash, err := hashPassword("password", password)
	if err != nil {
		return Session{}, err
	}
	reset, err := verifyResetCode(db, email, strings.Join(strings.Fields(code), ""), now)
	if err != nil {
		return Session{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, reset.UserID)
		if err != nil {
			return err
		}
		consumed := tx.Exec(`DELETE FROM password_resets WHERE user_id = ? AND code_hash = ?`, user.ID, reset.CodeHash)
		if consumed.Error != nil {
			return fmt.Errorf("consume reset code: %w", consumed.Error)
		}
		if consumed.RowsAffected == 0 {
			return errInvalidResetCode
		}
		if err := replacePassword(tx, user.ID, hash, ""); err != nil {
			return err
		}
		session, err = createSession(tx, user, now)
		return err
	})
	return session, err
}

// verifyResetCode counts the attempt before it compares, so that concurrent guesses cannot exceed MaxResetAttempts.
func verifyResetCode(db *gorm.DB, email, code string, now time.Time) (passwordReset, error) {
	var reset passwordReset
	attempt := db.Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1 FROM users
		WHERE users.id = user_id AND users.email = ? AND attempt_count < ? AND expires_at > ?
		RETURNING user_id, code_hash`, NormalizeEmail(email), MaxResetAttempts, now).Scan(&reset)
	if attempt.Error != nil {
		return reset, fmt.Errorf("count reset attempt: %w", attempt.Error)
	}
	if attempt.RowsAffected == 0 {
		return reset, refuseAfterDummyComparison(code, errInvalidResetCode)
	}
	if !matchesHash(reset.CodeHash, code) {
		return reset, errInvalidResetCode
	}
	return reset, nil
}
