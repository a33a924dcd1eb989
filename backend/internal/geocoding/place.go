package geocoding

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/geo"
)

const maxPlaceDistanceM = 100_000

// Place is a row of the places table: a town or a named part of one.
type Place struct {
	ID          int
	Name        string
	Region      *string
	CountryCode string
	Lat         float64
	Lng         float64
	Population  int
}

// Point returns the position of the place.
func (p Place) Point() orb.Point { return orb.Point{p.Lng, p.Lat} }

func queryPlaces(db *gorm.DB) *gorm.DB {
	return db.Model(&Place{}).Select("id", "name", "region", "country_code", "lat", "lng", "population")
}

// ListPlacesInBounds returns every place in bounds, ordered by id.
func ListPlacesInBounds(db *gorm.DB, bounds geo.Bounds) ([]Place, error) {
	var places []Place
	if err := queryPlaces(db).Where(bounds.BuildIntersectsCondition("location")).Order("id").Find(&places).Error; err != nil {
		return nil, fmt.Errorf("list places in bounds: %w", err)
	}
	return places, nil
}

// FindNearestPlace returns the nearest place within 100 km of point, or nil.
func FindNearestPlace(db *gorm.DB, point orb.Point) (*Place, error) {
	// The index orders by degrees, not metres, so its nearest place only limits the radius to search.
	var estimates []Place
	err := queryPlaces(db).Order(clause.OrderBy{Expression: gorm.Expr("location <-> ST_SetSRID(ST_MakePoint(?, ?), 4326)", point.Lon(), point.Lat())}).
		Limit(1).Find(&estimates).Error
	if err != nil {
		return nil, fmt.Errorf("find nearest place: %w", err)
	}
	radiusM := float64(maxPlaceDistanceM)
	if len(estimates) > 0 {
		radiusM = min(radiusM, geo.MeasureDistanceM(point, estimates[0].Point())+1)
	}
	places, err := ListPlacesInBounds(db, geo.NewBoundsAround(point, radiusM))
	if err != nil || len(places) == 0 {
		return nil, err
	}
	nearest := slices.MinFunc(places, func(a, b Place) int {
		return cmp.Compare(geo.MeasureDistanceM(point, a.Point()), geo.MeasureDistanceM(point, b.Point()))
	})
	if geo.MeasureDistanceM(point, nearest.Point()) > maxPlaceDistanceM {
		return nil, nil
	}
	return &nearest, nil
}
