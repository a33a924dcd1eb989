package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/region"
)

func (h *handler) GetRegionPlan(ctx context.Context, request openapi.GetRegionPlanRequestObject) (openapi.GetRegionPlanResponseObject, error) {
	key, err := json.Marshal(request.Params)
	if err != nil {
		return nil, err
	}
	return h.getMapResponse(ctx, "plan "+string(key), func(tx *gorm.DB, now time.Time) (any, error) {
		return readRegionPlan(tx, request.Params, now)
	})
}

func readRegionPlan(tx *gorm.DB, parameters openapi.GetRegionPlanParams, now time.Time) (openapi.RegionPlan, error) {
	tiles, err := listRequestedTiles(tx, parameters)
	if err != nil {
		return openapi.RegionPlan{}, err
	}
	plan, err := region.BuildPlan(tx, tiles, now)
	if err != nil {
		return openapi.RegionPlan{}, err
	}
	return openapi.RegionPlan{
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
	tile := region.Tile{West: request.Params.West, South: request.Params.South}
	return h.getMapResponse(ctx, fmt.Sprint("tile ", tile.Bounds()), func(tx *gorm.DB, now time.Time) (any, error) {
		return readRegionTile(tx, tile, now)
	})
}

func readRegionTile(tx *gorm.DB, tile region.Tile, now time.Time) (openapi.RegionTile, error) {
	content, err := region.ReadContent(tx, tile, now)
	if err != nil {
		return openapi.RegionTile{}, err
	}
	zones, err := convertZones(content.Zones)
	if err != nil {
		return openapi.RegionTile{}, err
	}
	published, err := airspace.ListPublishedCountryCodes(tx, now)
	if err != nil {
		return openapi.RegionTile{}, err
	}
	return openapi.RegionTile{
		Zones:                 zones,
		Spots:                 convertAll(content.Spots, convertSpot),
		Places:                convertAll(content.Places, convertPlace),
		PublishedCountryCodes: published,
	}, nil
}
