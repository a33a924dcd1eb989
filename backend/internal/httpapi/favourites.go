package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/favourite"
	"hoverspot/internal/openapi"
)

func (h *handler) ListFavourites(ctx context.Context, _ openapi.ListFavouritesRequestObject) (openapi.ListFavouritesResponseObject, error) {
	var favourites []favourite.Favourite
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		favourites, err = favourite.List(tx, getUserID(ctx), now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListFavourites200JSONResponse{Items: convertAll(favourites, convertFavourite), PublishedCountryCodes: published}, nil
}

func (h *handler) PutFavourite(ctx context.Context, request openapi.PutFavouriteRequestObject) (openapi.PutFavouriteResponseObject, error) {
	return openapi.PutFavourite204Response{}, favourite.Add(h.DB.WithContext(ctx), getUserID(ctx), request.SpotID, h.Now())
}

func (h *handler) DeleteFavourite(ctx context.Context, request openapi.DeleteFavouriteRequestObject) (openapi.DeleteFavouriteResponseObject, error) {
	return openapi.DeleteFavourite204Response{}, favourite.Remove(h.DB.WithContext(ctx), getUserID(ctx), request.SpotID)
}

func convertFavourite(stored favourite.Favourite) openapi.Favourite {
	converted := openapi.Favourite{SpotID: stored.SpotID, CreatedAt: stored.CreatedAt}
	if stored.Spot != nil {
		converted.Spot = new(convertSpot(*stored.Spot))
	}
	return converted
}
