// Package licence stores the licences, certificates and insurance documents of each pilot.
package licence

import (
	"cmp"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/recordsync"
	"hoverspot/internal/subscription"
	"hoverspot/internal/textfield"
)

const minIssueYear = 1900

// Content is the editable part of a licence. Its dates are at midnight UTC.
type Content struct {
	Type      string
	Authority string
	Number    string
	IssuedOn  time.Time
	ExpiresOn *time.Time
	FileID    *uuid.UUID
	// FileContentType is read from the media table.
	FileContentType *string `gorm:"->"`
}

// Equal implements recordsync.Content.
func (c Content) Equal(other Content) bool {
	c.FileContentType = other.FileContentType
	return reflect.DeepEqual(c, other)
}

// ListMediaIDs implements recordsync.Content.
func (c Content) ListMediaIDs() []uuid.UUID { return recordsync.ListOptionalID(c.FileID) }

// Licence is a row of the licences table.
type Licence = recordsync.Record[Content]

// Licences reads and deletes licences. Write them with Put.
var Licences = recordsync.Collection[Content]{
	Table:        "licences",
	Noun:         "licence",
	Columns:      "*, (SELECT content_type FROM media WHERE media.id = file_id) AS file_content_type",
	FreeLimit:    &subscription.LicenceLimit,
	MediaPurpose: media.LicenceScan,
}

// Put validates and applies edit.
func Put(db *gorm.DB, edit recordsync.Edit[Content], now time.Time) (recordsync.Result[Content], error) {
	content := &edit.Content
	err := cmp.Or(
		textfield.TrimRequired("authority", &content.Authority, 1),
		textfield.TrimRequired("number", &content.Number, 1),
		content.validateDates(),
	)
	if err != nil {
		return recordsync.Result[Content]{}, err
	}
	return Licences.Put(db, edit, now, nil)
}

func (c Content) validateDates() error {
	if c.IssuedOn.Year() < minIssueYear {
		return apperror.NewInvalidField("issuedOn", "must not be before the year %d", minIssueYear)
	}
	if c.ExpiresOn != nil && c.ExpiresOn.Before(c.IssuedOn) {
		return apperror.NewInvalidField("expiresOn", "must not be before issuedOn")
	}
	return nil
}
