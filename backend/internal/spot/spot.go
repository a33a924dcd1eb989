// Package spot stores flying spots and answers which zones contain them.
package spot

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/airspace"
	"hoverspot/internal/database"
)

// Status is the review state of a spot.
type Status string

// The statuses.
const (
	Pending  Status = "pending"
	Approved Status = "approved"
	Rejected Status = "rejected"
)

// Origin tells who added a spot.
type Origin string

// The origins.
const (
	OriginCatalogue Origin = "catalogue"
	OriginPilot     Origin = "pilot"
)

// KindOther is the kind of submitted spots, and of imported spots without a known kind.
const KindOther = "other"

// Styles are the flying styles.
var Styles = []string{"fpv", "cinematic", "miniquad", "fun"}

// Kinds are the landscape kinds, which select the illustration of a spot without photos.
var Kinds = []string{
	"coast", "cliff", "island", "lake", "river", "waterfall", "mountain", "volcano", "canyon", "desert", "forest", "field",
	"castle", "lighthouse", "bridge", "quarry", KindOther,
}

// Spot is a row of the spots table. The database derives the location column from Lat and Lng.
type Spot struct {
	ID uuid.UUID
	// OwnerID is nil for catalogue spots and after the owner's account is deleted.
	OwnerID *uuid.UUID
	Origin  Origin
	// Seeded marks the spots of the shipped catalogue, as opposed to those that an operator imported.
	Seeded      bool
	Name        string
	Description string
	// DescriptionTranslations is keyed by language code.
	DescriptionTranslations map[string]string `gorm:"serializer:json"`
	Lat                     float64
	Lng                     float64
	CountryCode             *string
	Kind                    string
	Styles                  pq.StringArray `gorm:"type:text[]"`
	// PhotoIDs are in display order.
	PhotoIDs     database.UUIDArray `gorm:"column:photo_ids;type:uuid[]"`
	Status       Status
	RejectReason *string
	Version      int
	CreatedAt    time.Time
	// UpdatedAt is the time of the edit, which decides conflicts.
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
	SubmittedAt time.Time
	ReviewedAt  *time.Time

	// Zones is set by AttachZones. Its zones have no geometry.
	Zones []airspace.Zone `gorm:"-"`
}

// VisibleTo is the scope of the spots that a user may see: the approved ones and their own. A guest is nil.
func VisibleTo(userID *uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if userID == nil {
			return db.Where("spots.status = ?", Approved)
		}
		return db.Where("spots.status = ? OR spots.owner_id = ?", Approved, *userID)
	}
}

// GetVisible returns the spot with its zones, or NotFound when it is absent or hidden from userID.
func GetVisible(db *gorm.DB, id uuid.UUID, userID *uuid.UUID, now time.Time) (Spot, error) {
	found, err := Get(db.Scopes(VisibleTo(userID)), id)
	if err != nil {
		return Spot{}, err
	}
	return WithZones(db, found, now)
}

// ListApproved returns the approved spots that meet condition, with their zones, ordered by id.
func ListApproved(db *gorm.DB, condition clause.Expression, now time.Time) ([]Spot, error) {
	var spots []Spot
	if err := db.Scopes(VisibleTo(nil)).Where(condition).Order("id").Find(&spots).Error; err != nil {
		return nil, fmt.Errorf("list approved spots: %w", err)
	}
	return spots, AttachZones(db, spots, now)
}

// AttachZones sets Zones of each stored spot to the unexpired zones that contain it, with one query.
func AttachZones(db *gorm.DB, spots []Spot, now time.Time) error {
	ids := make(database.UUIDArray, len(spots))
	for index := range spots {
		ids[index] = spots[index].ID
	}
	var rows []struct {
		SpotID uuid.UUID
		airspace.Zone
	}
	err := db.Table("spots").Select("spots.id AS spot_id, "+airspace.ZoneSummaryColumns).
		Joins("JOIN zones ON ST_Intersects(zones.geometry, spots.location)").
		Scopes(airspace.UnexpiredAt(now)).Where("spots.id = ANY(?)", ids).Order("zones.id").Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("list zones of %d spots: %w", len(spots), err)
	}
	zonesBySpot := make(map[uuid.UUID][]airspace.Zone, len(spots))
	for _, row := range rows {
		zonesBySpot[row.SpotID] = append(zonesBySpot[row.SpotID], row.Zone)
	}
	for index := range spots {
		spots[index].Zones = zonesBySpot[spots[index].ID]
	}
	return nil
}
