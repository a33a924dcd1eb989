package testenv

import (
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/spot"
)

// NewRectangle returns the polygon of a bounding box.
func NewRectangle(west, south, east, north float64) geo.Polygon {
	return geo.Polygon(orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}.ToPolygon())
}

// NewZoneDraft returns a permanent prohibited zone whose name is key.
func NewZoneDraft(key string, geometry geo.Polygon) airspace.ZoneDraft {
	return airspace.ZoneDraft{Key: key, ZoneContent: airspace.ZoneContent{
		Name: key, Type: airspace.Prohibited, Category: airspace.CategoryOther, Authority: "Test authority", Geometry: geometry,
	}}
}

// NewOfficialSource returns a complete official source, which publishes the rule of the country.
func NewOfficialSource(id, countryCode string) airspace.Source {
	return airspace.Source{
		ID: id, Name: id, Kind: airspace.SourceOfficial, CountryCodes: []string{countryCode}, PublishesRules: true,
		DataDate: time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC),
	}
}

// ReplaceZones makes drafts the zones of source.
func (e *Env) ReplaceZones(source airspace.Source, drafts ...airspace.ZoneDraft) airspace.ZoneChanges {
	e.t.Helper()
	changes, err := airspace.ReplaceSourceZones(e.DB, source, drafts, e.Now())
	require.NoError(e.t, err)
	return changes
}

// CreateCountry stores a country whose only area is bounds.
func (e *Env) CreateCountry(code string, bounds geo.Bounds) {
	e.t.Helper()
	require.NoError(e.t, e.DB.Create(&geocoding.Country{Code: code, Name: code, SearchNames: []string{}, Bounds: bounds}).Error)
	area := geocoding.CountryArea{CountryCode: code, Geometry: NewRectangle(bounds.West, bounds.South, bounds.East, bounds.North)}
	require.NoError(e.t, e.DB.Create(&area).Error)
}

// CreateCountryRule stores an open rule with a limit of 120 m, after the modify functions.
func (e *Env) CreateCountryRule(countryCode string, modify ...func(*airspace.CountryRule)) airspace.CountryRule {
	e.t.Helper()
	rule := airspace.CountryRule{CountryCode: countryCode, Version: 1, UpdatedAt: e.Now(), RuleContent: airspace.RuleContent{
		Regime: airspace.RegimeOpen, DefaultMaxAltitudeM: new(120), Registration: "unknown", Summary: "Keep the drone in sight.",
		SummaryTranslations: map[string]string{}, Authority: "Test authority", ReviewedOn: e.Now(),
	}}
	for _, apply := range modify {
		apply(&rule)
	}
	require.NoError(e.t, e.DB.Create(&rule).Error)
	return rule
}

// CreateSpot stores an approved catalogue spot, after the modify functions.
func (e *Env) CreateSpot(name string, lat, lng float64, modify ...func(*spot.Spot)) spot.Spot {
	e.t.Helper()
	now := e.Now()
	created := spot.Spot{
		ID: uuid.New(), Origin: spot.OriginCatalogue, Name: name, Lat: lat, Lng: lng, Kind: spot.KindOther,
		Styles: []string{"cinematic"}, Status: spot.Approved, Version: 1, CreatedAt: now, UpdatedAt: now, SubmittedAt: now,
	}
	for _, apply := range modify {
		apply(&created)
	}
	require.NoError(e.t, e.DB.Create(&created).Error)
	return created
}
