package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/database"
	"hoverspot/internal/geo"
	"hoverspot/internal/openapi"
)

// maxZoneBboxDegrees includes a tolerance for the rounding of the bbox edges.
const maxZoneBboxDegrees = 2 + 1e-9

// readMapSnapshot calls read and returns the published countries of the same database snapshot. Otherwise an import
// that commits between the two could pair a published country with the zones from before the import.
func (h *handler) readMapSnapshot(ctx context.Context, read func(tx *gorm.DB, now time.Time) error) ([]string, error) {
	var publishedCountryCodes []string
	now := h.Now()
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if err := read(tx, now); err != nil {
			return err
		}
		publishedCountryCodes, err = airspace.ListPublishedCountryCodes(tx, now)
		return err
	})
	return publishedCountryCodes, err
}

func (h *handler) ListZones(ctx context.Context, request openapi.ListZonesRequestObject) (openapi.ListZonesResponseObject, error) {
	bounds, err := parseBboxParameter(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	if max(bounds.Width(), bounds.Height()) > maxZoneBboxDegrees {
		return nil, apperror.NewInvalidField("bbox", "must be at most %.0f degrees wide and high", maxZoneBboxDegrees)
	}
	return h.getMapResponse(ctx, fmt.Sprint("zones ", bounds), func(tx *gorm.DB, now time.Time) (any, error) {
		return readZoneList(tx, bounds, now)
	})
}

func readZoneList(tx *gorm.DB, bounds geo.Bounds, now time.Time) (openapi.ZoneList, error) {
	zones, err := airspace.ListZonesInBounds(tx, bounds, now)
	if err != nil {
		return openapi.ZoneList{}, err
	}
	items, err := convertZones(zones)
	if err != nil {
		return openapi.ZoneList{}, err
	}
	published, err := airspace.ListPublishedCountryCodes(tx, now)
	return openapi.ZoneList{Items: items, Complete: true, PublishedCountryCodes: published}, err
}

func (h *handler) ListZoneSources(ctx context.Context, _ openapi.ListZoneSourcesRequestObject) (openapi.ListZoneSourcesResponseObject, error) {
	sources, err := airspace.ListTranslatedSources(h.DB.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListZoneSources200JSONResponse{Items: convertAll(sources, func(source airspace.Source) openapi.ZoneSource {
		return openapi.ZoneSource{
			ID:           source.ID,
			Name:         source.Name,
			Kind:         openapi.ZoneSourceKind(source.Kind),
			CountryCodes: source.CountryCodes,
			Partial:      source.Partial,
			Expired:      source.IsExpired(h.Now()),
			DataDate:     source.DataDate,
			Attribution:  source.Attribution,
			Translations: source.Translations,
		}
	})}, nil
}

func (h *handler) ListCountryRules(ctx context.Context, _ openapi.ListCountryRulesRequestObject) (openapi.ListCountryRulesResponseObject, error) {
	rules, err := airspace.ListCountryRules(h.DB.WithContext(ctx), h.Now())
	if err != nil {
		return nil, err
	}
	return openapi.ListCountryRules200JSONResponse{Items: convertAll(rules, convertCountryRule)}, nil
}

func convertZones(zones []airspace.Zone) ([]openapi.Zone, error) {
	items := make([]openapi.Zone, len(zones))
	for index, zone := range zones {
		item, err := convertZone(zone)
		if err != nil {
			return nil, err
		}
		items[index] = item
	}
	return items, nil
}

func convertZone(zone airspace.Zone) (openapi.Zone, error) {
	geometry, err := json.Marshal(map[string]any{"type": "Polygon", "coordinates": zone.Geometry})
	if err != nil {
		return openapi.Zone{}, fmt.Errorf("encode geometry of zone %s: %w", zone.ID, err)
	}
	s := convertZoneSummary(zone)
	return openapi.Zone{
		ID: s.ID, GroupID: s.GroupID, SourceID: s.SourceID, Name: s.Name, Type: s.Type, Category: s.Category,
		MaxAltitudeM: s.MaxAltitudeM, Authority: s.Authority, AuthorityURL: s.AuthorityURL, Notes: s.Notes,
		Conditions: s.Conditions, Schedule: s.Schedule, Floor: s.Floor, ValidFrom: s.ValidFrom, ValidTo: s.ValidTo,
		Version: s.Version, UpdatedAt: s.UpdatedAt, Geometry: geometry,
	}, nil
}

func convertZoneSummary(zone airspace.Zone) openapi.ZoneSummary {
	summary := openapi.ZoneSummary{
		ID:           zone.ID,
		GroupID:      zone.GroupID,
		SourceID:     zone.SourceID,
		Name:         zone.Name,
		Type:         openapi.ZoneType(zone.Type),
		Category:     openapi.ZoneCategory(zone.Category),
		MaxAltitudeM: zone.MaxAltitudeM,
		Authority:    zone.Authority,
		AuthorityURL: zone.AuthorityURL,
		Notes:        zone.Notes,
		Conditions:   zone.Conditions,
		Schedule:     zone.Schedule,
		ValidFrom:    zone.ValidFrom,
		ValidTo:      zone.ValidTo,
		Version:      zone.Version,
		UpdatedAt:    zone.UpdatedAt,
	}
	if zone.FloorAltitudeM != nil {
		summary.Floor = &openapi.ZoneFloor{AltitudeM: *zone.FloorAltitudeM, Reference: openapi.ZoneFloorReference(*zone.FloorReference)}
	}
	return summary
}

func convertCountryRule(rule airspace.CountryRule) openapi.CountryRule {
	return openapi.CountryRule{
		CountryCode:                   rule.CountryCode,
		Published:                     rule.Published,
		PublishedUntil:                rule.PublishedUntil,
		Regime:                        openapi.Regime(rule.Regime),
		DefaultMaxAltitudeM:           rule.DefaultMaxAltitudeM,
		Registration:                  openapi.RegistrationRequirement(rule.Registration),
		RegistrationAboveG:            rule.RegistrationAboveG,
		RegistrationIncludesThreshold: rule.RegistrationIncludesThreshold,
		RegistrationIfCamera:          rule.RegistrationIfCamera,
		CameraRuleMinWeightG:          rule.CameraRuleMinWeightG,
		Summary:                       rule.Summary,
		SummaryTranslations:           rule.SummaryTranslations,
		Authority:                     rule.Authority,
		AuthorityURL:                  rule.AuthorityURL,
		OfficialMapURL:                rule.OfficialMapURL,
		ReviewedOn:                    openapitypes.Date{Time: rule.ReviewedOn},
		Version:                       rule.Version,
		UpdatedAt:                     rule.UpdatedAt,
	}
}

func convertBounds(bounds geo.Bounds) openapi.Bounds {
	return openapi.Bounds{West: bounds.West, South: bounds.South, East: bounds.East, North: bounds.North}
}
