// Package account stores users, their passwords and their sessions.
package account

import (
	"cmp"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/textfield"
)

// Role decides which operations a user may call.
type Role string

// The roles.
const (
	Pilot    Role = "pilot"
	Reviewer Role = "reviewer"
)

const defaultLanguage = "en"

// User is a row of the users table.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	Role         Role
	// Language is the language of the mail that the user receives.
	Language  string
	PlusUntil *time.Time
	CreatedAt time.Time
}

// HasPlus reports whether the subscription is active at now.
func (u User) HasPlus(now time.Time) bool {
	return u.PlusUntil != nil && u.PlusUntil.After(now)
}

// Registration is the input of SignUp. An empty Language is English.
type Registration struct {
	Email, Password, DisplayName, Language string
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func validateEmail(email string) error {
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return apperror.NewInvalidField("email", "must be an address such as name@example.com")
	}
	return nil
}

// SignUp creates a pilot and their first session.
func SignUp(db *gorm.DB, registration Registration, now time.Time) (session Session, err error) {
	user := User{
		ID: uuid.New(), Email: NormalizeEmail(registration.Email), DisplayName: registration.DisplayName, Role: Pilot,
		Language: cmp.Or(registration.Language, defaultLanguage), CreatedAt: now.Truncate(time.Microsecond),
	}
	if err := cmp.Or(validateEmail(user.Email), textfield.TrimRequired("displayName", &user.DisplayName, 1)); err != nil {
		return Session{}, err
	}
	if user.PasswordHash, err = hashPassword("password", registration.Password); err != nil {
		return Session{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Create(&user).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		session, err = createSession(tx, user, now)
		return err
	})
	if database.HasErrorCode(err, pgerrcode.UniqueViolation) {
		return Session{}, apperror.New(apperror.EmailTaken, "an account with this email already exists")
	}
	return session, err
}

// FindUser returns the user with id, or nil.
func FindUser(db *gorm.DB, id uuid.UUID) (*User, error) {
	return findUser(db.Where("id = ?", id))
}

// FindUserByEmail returns the user with the normalized form of email, or nil.
func FindUserByEmail(db *gorm.DB, email string) (*User, error) {
	return findUser(db.Where("email = ?", NormalizeEmail(email)))
}

func findUser(query *gorm.DB) (*User, error) {
	var user User
	err := query.Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find user: %w", err)
	}
	return &user, nil
}

// LockUser serializes the writes of one user until tx ends, so that a count stays true until the insert that depends on it.
func LockUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	// Unlike FOR UPDATE, this strength does not block the foreign key checks of other transactions.
	user, err := FindUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
	if err != nil {
		return User{}, err
	}
	if user == nil {
		return User{}, apperror.New(apperror.Unauthenticated, "the account was deleted")
	}
	return *user, nil
}

// UpdateProfile changes the values that are not nil.
func UpdateProfile(db *gorm.DB, id uuid.UUID, displayName, language *string) (User, error) {
	if displayName != nil {
		if err := textfield.TrimRequired("displayName", displayName, 1); err != nil {
			return User{}, err
		}
	}
	var user User
	err := db.Transaction(func(tx *gorm.DB) error {
		if _, err := LockUser(tx, id); err != nil {
			return err
		}
		return tx.Raw(`UPDATE users SET display_name = coalesce(?, display_name), language = coalesce(?, language)
			WHERE id = ? RETURNING *`, displayName, language, id).Scan(&user).Error
	})
	return user, err
}

// SetRole changes the role of the user with email. It applies to their next request.
func SetRole(db *gorm.DB, email string, role Role) error {
	if role != Pilot && role != Reviewer {
		return fmt.Errorf("role is %q, expected %s or %s", role, Pilot, Reviewer)
	}
	return requireUpdatedUser(selectByEmail(db, email).Update("role", role), email)
}

// SetPlusUntil sets the end of the subscription of the user with email. A past time ends it.
func SetPlusUntil(db *gorm.DB, email string, until time.Time) error {
	return requireUpdatedUser(selectByEmail(db, email).Update("plus_until", until), email)
}

func selectByEmail(db *gorm.DB, email string) *gorm.DB {
	return db.Model(&User{}).Where("email = ?", NormalizeEmail(email))
}

func requireUpdatedUser(result *gorm.DB, email string) error {
	if result.Error != nil {
		return fmt.Errorf("update user %q: %w", email, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "no user has the email %q", email)
	}
	return nil
}
