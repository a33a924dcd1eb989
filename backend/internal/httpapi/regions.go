package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/region"
)

func (h *handler) GetRegionPlan(ctx context.Context, request openapi.GetRegionPlanRequestObject) (openapi.GetRegionPlanResponseObject, error) {
	db := h.DB.WithContext(ctx)
	tiles, err := listRequestedTiles(db, request.Params)
	if err != nil {
		return nil, err
	}
	plan, err := region.BuildPlan(db, tiles, h.Now())
	if err != nil {
		return nil, err
	}
	return openapi.GetRegionPlan200JSONResponse{
		Bounds: convertBounds(plan.Bounds),
		Tiles: convertAll(plan.Tiles, func(tile region.Tile) openapi.RegionPlanTile {
			return openapi.RegionPlanTile{West: tile.West, South: tile.South, SizeBytes: tile.SizeBytes}
		}),
		ZoneCount: plan.ZoneCount,
		SpotCount: plan.SpotCount,
	}, nil
}

func listRequestedTiles(db *gorm.DB, parameters openapi.GetRegionPlanParams) ([]region.Tile, error) {
	if (parameters.Bbox == nil) == (parameters.CountryCode == nil) {
		return nil, apperror.New(apperror.ValidationFailed, "exactly one of bbox and countryCode is required")
	}
	if parameters.CountryCode != nil {
		return region.ListTilesOfCountry(db, *parameters.CountryCode)
	}
	bounds, err := parseBboxParameter(*parameters.Bbox)
	if err != nil {
		return nil, err
	}
	return region.ListTilesInBounds(bounds), nil
}

func (h *handler) GetRegionTile(ctx context.Context, request openapi.GetRegionTileRequestObject) (openapi.GetRegionTileResponseObject, error) {
	if err := h.requirePlus(ctx); err != nil {
		return nil, err
	}
	var content region.Content
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		content, err = region.ReadContent(tx, region.Tile{West: request.Params.West, South: request.Params.South}, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	zones, err := convertZones(content.Zones)
	if err != nil {
		return nil, err
	}
	return openapi.GetRegionTile200JSONResponse{
		Zones:                 zones,
		Spots:                 convertAll(content.Spots, convertSpot),
		Places:                convertAll(content.Places, convertPlace),
		PublishedCountryCodes: published,
	}, nil
}
