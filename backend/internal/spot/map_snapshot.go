package spot

import (
	"cmp"
	"fmt"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/searchtext"
)

// maxSpreadLevel has grid cells of about 600 m.
const maxSpreadLevel = 16

// Summary is what the map index holds of an approved spot.
type Summary struct {
	ID   uuid.UUID
	Name string
	// SearchName is the normalized name.
	SearchName  string
	CountryCode *string
	Point       orb.Point

	styleMask   uint8
	spreadLevel int
}

// mapSnapshot holds the approved spots of one map revision. Only encodedSpots changes after it is built.
type mapSnapshot struct {
	revision string
	// expiresAt is the next expiry of a zone or a source, which changes responses without a write.
	expiresAt             *time.Time
	publishedCountryCodes []string
	// summaries are ordered so that the first matches in any bounds are spread over them.
	summaries []Summary
	// encodedSpots has the same indexes as summaries, and is filled on demand.
	encodedSpots []atomic.Pointer[[]byte]
}

func loadMapSnapshot(tx *gorm.DB, revision string, now time.Time) (*mapSnapshot, error) {
	var spots []Spot
	// Within a grid cell, the shipped catalogue and the reviewed submissions come before bulk imports.
	err := tx.Select("id", "name", "lat", "lng", "country_code", "styles").Scopes(VisibleTo(nil)).
		Order("seeded OR origin = 'pilot' DESC, id").Find(&spots).Error
	if err != nil {
		return nil, fmt.Errorf("list approved spots: %w", err)
	}
	snapshot := &mapSnapshot{revision: revision, summaries: buildSummaries(spots), encodedSpots: make([]atomic.Pointer[[]byte], len(spots))}
	if snapshot.expiresAt, err = airspace.FindNextExpiry(tx, now); err != nil {
		return nil, err
	}
	if snapshot.publishedCountryCodes, err = airspace.ListPublishedCountryCodes(tx, now); err != nil {
		return nil, err
	}
	return snapshot, nil
}

func buildSummaries(spots []Spot) []Summary {
	summaries := make([]Summary, len(spots))
	occupiedCells := map[gridCell]bool{}
	for index, spot := range spots {
		point := orb.Point{spot.Lng, spot.Lat}
		summaries[index] = Summary{
			ID: spot.ID, Name: spot.Name, SearchName: searchtext.Normalize(spot.Name), CountryCode: spot.CountryCode, Point: point,
			styleMask: computeStyleMask(spot.Styles), spreadLevel: occupyCoarsestFreeCell(occupiedCells, point),
		}
	}
	slices.SortStableFunc(summaries, func(a, b Summary) int { return cmp.Compare(a.spreadLevel, b.spreadLevel) })
	return summaries
}

type gridCell struct{ level, column, row int32 }

// occupyCoarsestFreeCell returns the first level, in grids that halve their cell size, at which the cell of point is free.
func occupyCoarsestFreeCell(occupiedCells map[gridCell]bool, point orb.Point) int {
	for level := range maxSpreadLevel {
		cellDegrees := 360 / float64(int(1)<<level)
		cell := gridCell{int32(level), int32((point.Lon() + 180) / cellDegrees), int32((point.Lat() + 90) / cellDegrees)}
		if !occupiedCells[cell] {
			occupiedCells[cell] = true
			return level
		}
	}
	return maxSpreadLevel
}

func computeStyleMask(styles []string) uint8 {
	var mask uint8
	for bit, style := range Styles {
		if slices.Contains(styles, style) {
			mask |= 1 << bit
		}
	}
	return mask
}

func (s *mapSnapshot) isCurrent(revision string, now time.Time) bool {
	return s != nil && s.revision == revision && (s.expiresAt == nil || !s.expiresAt.Before(now))
}

// selectPage returns the page with the spots that are encoded, and the indexes of those that are not yet.
func (s *mapSnapshot) selectPage(bounds geo.Bounds, styles []string) (page MapPage, missingIndexes []int) {
	page.PublishedCountryCodes = s.publishedCountryCodes
	styleMask := computeStyleMask(styles)
	for index := range s.summaries {
		summary := &s.summaries[index]
		if !bounds.Contains(summary.Point) || (styleMask != 0 && summary.styleMask&styleMask == 0) {
			continue
		}
		if len(page.EncodedSpots)+len(missingIndexes) == MaxMapSpots {
			page.Truncated = true
			break
		}
		if encoded := s.encodedSpots[index].Load(); encoded != nil {
			page.EncodedSpots = append(page.EncodedSpots, *encoded)
		} else {
			missingIndexes = append(missingIndexes, index)
		}
	}
	return page, missingIndexes
}
