package region

import (
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/spot"
)

// Content is everything in one tile.
type Content struct {
	Zones  []airspace.Zone
	Spots  []spot.Spot
	Places []geocoding.Place
}

// ReadContent returns the unexpired zones, the approved spots and the places of tile.
func ReadContent(db *gorm.DB, tile Tile, now time.Time) (content Content, err error) {
	bounds := tile.Bounds()
	if content.Zones, err = airspace.ListZonesInBounds(db, bounds, now); err != nil {
		return Content{}, err
	}
	if content.Spots, err = spot.ListApproved(db, bounds.BuildIntersectsCondition("location"), now); err != nil {
		return Content{}, err
	}
	content.Places, err = geocoding.ListPlacesInBounds(db, bounds)
	return content, err
}
