package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/openapi"
	"hoverspot/internal/spot"
)

func (h *handler) GetSpot(ctx context.Context, request openapi.GetSpotRequestObject) (openapi.GetSpotResponseObject, error) {
	var found spot.Spot
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		found, err = spot.GetVisible(tx, request.ID, getOptionalUserID(ctx), now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetSpot200JSONResponse(convertSpotDetail(found, published)), nil
}

// convertSpot expects the zones from spot.AttachZones. The owner id is never sent.
func convertSpot(stored spot.Spot) openapi.Spot {
	return openapi.Spot{
		ID:                      stored.ID,
		Name:                    stored.Name,
		Description:             stored.Description,
		DescriptionTranslations: stored.DescriptionTranslations,
		Lat:                     stored.Lat,
		Lng:                     stored.Lng,
		CountryCode:             stored.CountryCode,
		Kind:                    openapi.SpotKind(stored.Kind),
		Styles:                  convertAll(stored.Styles, func(style string) openapi.SpotStyle { return openapi.SpotStyle(style) }),
		Origin:                  openapi.SpotOrigin(stored.Origin),
		Status:                  openapi.SpotStatus(stored.Status),
		RejectReason:            stored.RejectReason,
		PhotoIds:                append([]uuid.UUID{}, stored.PhotoIDs...),
		Zones:                   convertAll(stored.Zones, convertZoneSummary),
		Version:                 stored.Version,
		CreatedAt:               stored.CreatedAt,
		UpdatedAt:               stored.UpdatedAt,
		SubmittedAt:             stored.SubmittedAt,
		ReviewedAt:              stored.ReviewedAt,
	}
}

func convertSpotDetail(stored spot.Spot, publishedCountryCodes []string) openapi.SpotDetail {
	s := convertSpot(stored)
	return openapi.SpotDetail{
		ID: s.ID, Name: s.Name, Description: s.Description, DescriptionTranslations: s.DescriptionTranslations,
		Lat: s.Lat, Lng: s.Lng, CountryCode: s.CountryCode, Kind: s.Kind, Styles: s.Styles, Origin: openapi.SpotDetailOrigin(s.Origin), Status: s.Status,
		RejectReason: s.RejectReason, PhotoIds: s.PhotoIds, Zones: s.Zones, Version: s.Version, CreatedAt: s.CreatedAt,
		UpdatedAt: s.UpdatedAt, SubmittedAt: s.SubmittedAt, ReviewedAt: s.ReviewedAt,
		PublishedCountryCodes: publishedCountryCodes,
	}
}
