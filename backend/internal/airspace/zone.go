// Package airspace stores zones, their sources and the country rules.
//
// Its functions take a *gorm.DB that carries the context, so that callers can combine them in one transaction.
package airspace

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/geo"
)

// ZoneType decides the verdict inside a zone.
type ZoneType string

// The zone types.
const (
	Prohibited ZoneType = "prohibited"
	Restricted ZoneType = "restricted"
	Controlled ZoneType = "controlled"
	Nature     ZoneType = "nature"
	Advisory   ZoneType = "advisory"
)

// Category names what a zone protects. It has no effect on the verdict.
type Category string

// The zone categories.
const (
	CategoryAirport    Category = "airport"
	CategoryAirfield   Category = "airfield"
	CategoryHeliport   Category = "heliport"
	CategoryCountry    Category = "country"
	CategoryPark       Category = "park"
	CategoryCity       Category = "city"
	CategoryGovernment Category = "government"
	CategoryHeritage   Category = "heritage"
	CategoryMilitary   Category = "military"
	CategoryNuclear    Category = "nuclear"
	CategoryOther      Category = "other"
)

// FloorReference is the datum of a zone's lower limit.
type FloorReference string

// The floor references.
const (
	FloorAboveGround   FloorReference = "ground"
	FloorAboveSeaLevel FloorReference = "sea_level"
	FloorUnknown       FloorReference = "unknown"
)

// ZoneContent is the part of a zone that its source or a reviewer defines.
type ZoneContent struct {
	Name     string
	Type     ZoneType
	Category Category
	// Geometry must be valid for PostGIS and must not cross the antimeridian.
	Geometry geo.Polygon `gorm:"type:geometry" json:"-"`
	// MaxAltitudeM is the height above ground that a pilot may reach.
	MaxAltitudeM *int
	Authority    string
	AuthorityURL *string
	Notes        string
	Conditions   string
	Schedule     string
	// FloorAltitudeM and FloorReference are both nil for a zone that starts at the surface.
	FloorAltitudeM *int
	FloorReference *FloorReference
	ValidFrom      *time.Time
	ValidTo        *time.Time
}

// Zone is a row of the zones table.
type Zone struct {
	ID       uuid.UUID
	SourceID string
	// GroupID is shared by the parts of one published zone.
	GroupID string
	ZoneContent
	// ContentHash identifies the content that the source last supplied.
	ContentHash []byte
	Version     int
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
	// ReviewedAt is the time of the last change by a reviewer. ReplaceSourceZones never changes such a zone.
	ReviewedAt *time.Time
	// DeletedAt marks the tombstone of a zone that a reviewer deleted. It requires ReviewedAt.
	DeletedAt *time.Time
}

// UnexpiredAt is the scope of the zones that are active at now or later.
func UnexpiredAt(now time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("zones.deleted_at IS NULL AND (zones.valid_to IS NULL OR zones.valid_to >= ?)", now)
	}
}

// ListZonesInBounds returns every unexpired zone that intersects bounds, ordered by id.
func ListZonesInBounds(db *gorm.DB, bounds geo.Bounds, now time.Time) ([]Zone, error) {
	var zones []Zone
	err := db.Scopes(UnexpiredAt(now)).Where(bounds.BuildIntersectsCondition("geometry")).Order("id").Find(&zones).Error
	if err != nil {
		return nil, fmt.Errorf("list zones in bounds: %w", err)
	}
	return zones, nil
}

// SelectNextExpiry is the subquery of the next time at which a zone or a source expires, or NULL when none will.
func SelectNextExpiry(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Raw(`SELECT least(
		(SELECT min(valid_to) FROM zones WHERE valid_to >= ?),
		(SELECT min(expires_at) FROM zone_sources WHERE expires_at >= ?))`, now, now)
}

// ZoneSummaryColumns selects what a client sees of a zone, without the geometry.
const ZoneSummaryColumns = `zones.id, zones.source_id, zones.group_id, zones.name, zones.type, zones.category,
	zones.max_altitude_m, zones.authority, zones.authority_url, zones.notes, zones.conditions, zones.schedule,
	zones.floor_altitude_m, zones.floor_reference, zones.valid_from, zones.valid_to, zones.version, zones.updated_at`
