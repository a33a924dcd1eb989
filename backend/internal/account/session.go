package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/apperror"
)

const (
	// SessionLifetime is the time without use after which a session expires.
	SessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval limits the renewal to one write a day.
	sessionRenewalInterval = 24 * time.Hour
	// authenticationTimeout also bounds an upload and a live connection, whose requests have no timeout.
	authenticationTimeout = 10 * time.Second
)

// Session is a signed-in user. The database holds only the hash of Token.
type Session struct {
	Token string
	User  User
}

func hashToken(token string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(token)))
}

func createSession(tx *gorm.DB, user User, now time.Time) (Session, error) {
	token := rand.Text() + rand.Text()
	err := tx.Exec(`INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)`,
		hashToken(token), user.ID, now.Add(SessionLifetime)).Error
	if err != nil {
		return Session{}, fmt.Errorf("create session of user %s: %w", user.ID, err)
	}
	return Session{Token: token, User: user}, nil
}

// LogIn creates a session. An unknown email and a wrong password give the same error.
func LogIn(db *gorm.DB, email, password string, now time.Time) (session Session, err error) {
	user, err := FindUserByEmail(db, email)
	if err != nil {
		return Session{}, err
	}
	if user == nil {
		return Session{}, refuseAfterDummyComparison(password, errInvalidCredentials)
	}
	err = RunWithPassword(db, *user, password, func(tx *gorm.DB) (err error) {
		session, err = createSession(tx, *user, now)
		return err
	})
	return session, err
}

// Authenticate returns the session of token and renews it.
func Authenticate(ctx context.Context, db *gorm.DB, token string, now time.Time) (Session, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	db = db.WithContext(ctx)
	var row struct {
		User
		ExpiresAt time.Time
	}
	tokenHash := hashToken(token)
	err := db.Table("sessions").Select("users.*, sessions.expires_at").Joins("JOIN users ON users.id = sessions.user_id").
		Where("token_hash = ? AND expires_at > ?", tokenHash, now).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, apperror.New(apperror.Unauthenticated, "the session token is invalid or has expired")
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}
	if expiry := now.Add(SessionLifetime); expiry.Sub(row.ExpiresAt) > sessionRenewalInterval {
		if err := db.Exec(`UPDATE sessions SET expires_at = ? WHERE token_hash = ?`, expiry, tokenHash).Error; err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return Session{Token: token, User: row.User}, nil
}

// LogOut revokes token.
func LogOut(db *gorm.DB, token string) error {
	if err := db.Exec(`DELETE FROM sessions WHERE token_hash = ?`, hashToken(token)).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteExpiredCredentials deletes the sessions and reset codes that have expired at now.
func DeleteExpiredCredentials(db *gorm.DB, now time.Time) error {
	err := db.Exec(`
		WITH expired_codes AS (DELETE FROM password_resets WHERE expires_at <= ?)
		DELETE FROM sessions WHERE expires_at <= ?`, now, now).Error
	if err != nil {
		return fmt.Errorf("delete expired credentials: %w", err)
	}
	return nil
}
