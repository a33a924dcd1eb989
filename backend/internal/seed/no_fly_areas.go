package seed

import (
	"errors"
	"fmt"

	"github.com/paulmach/orb"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
)

const noFlyAreaVertexCount = 64

type noFlyArea struct {
	ID        string
	Name      string
	Type      airspace.ZoneType
	Category  airspace.Category
	Authority string
	Notes     string
	Circle    *struct{ Lat, Lng, RadiusM float64 }
	// Polygon is not closed.
	Polygon orb.Ring
}

func (l loader) loadNoFlyAreas() (string, error) {
	areas, err := readJSON[noFlyArea](l.files, noFlyAreaFiles)
	if err != nil {
		return "", err
	}
	dataDate, err := l.readDataDate("noFlyAreas")
	if err != nil {
		return "", err
	}
	var drafts []airspace.ZoneDraft
	for _, area := range areas {
		polygons, err := l.buildAreaPolygons(area)
		if err != nil {
			return "", fmt.Errorf("area %q: %w", area.ID, err)
		}
		content := airspace.ZoneContent{Name: area.Name, Type: area.Type, Category: area.Category, Authority: area.Authority, Notes: area.Notes}
		if area.Type == airspace.Prohibited {
			content.MaxAltitudeM = new(0)
		}
		drafts = append(drafts, buildDrafts(area.ID, content, polygons)...)
	}
	return l.replaceEstimatedZones(airspace.Source{
		ID: "no-fly-areas", Name: "Well-known no-fly areas", DataDate: dataDate, Attribution: "Hoverspot, model-written. Boundaries are approximate.",
	}, drafts)
}

func (l loader) buildAreaPolygons(area noFlyArea) ([]orb.Polygon, error) {
	if circle := area.Circle; circle != nil && circle.RadiusM > 0 {
		return geo.BuildCircle(orb.Point{circle.Lng, circle.Lat}, circle.RadiusM, noFlyAreaVertexCount), nil
	}
	if len(area.Polygon) < 3 {
		return nil, errors.New("expected a circle with a positive radiusM or a polygon of at least 3 positions")
	}
	polygon := orb.Polygon{append(area.Polygon, area.Polygon[0])}
	var validity string
	if err := l.tx.Raw("SELECT ST_IsValidReason(?::geometry)", geo.Polygon(polygon)).Scan(&validity).Error; err != nil {
		return nil, err
	}
	if validity != "Valid Geometry" {
		return nil, fmt.Errorf("invalid polygon: %s", validity)
	}
	return []orb.Polygon{polygon}, nil
}
