package httpapi

import (
	"context"
	"math"
	"net/netip"

	"github.com/paulmach/orb"

	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/openapi"
	"hoverspot/internal/search"
)

func (h *handler) SearchPlaces(ctx context.Context, request openapi.SearchPlacesRequestObject) (openapi.SearchPlacesResponseObject, error) {
	parameters := request.Params
	if (parameters.Lat == nil) != (parameters.Lng == nil) {
		return nil, apperror.New(apperror.ValidationFailed, "lat and lng must be given together")
	}
	var origin *orb.Point
	if parameters.Lat != nil {
		origin = &orb.Point{*parameters.Lng, *parameters.Lat}
	}
	results, err := search.FindResults(ctx, h.DB, h.spotIndex, parameters.Q, origin)
	if err != nil {
		return nil, err
	}
	return openapi.SearchPlaces200JSONResponse{Items: convertAll(results, convertSearchResult)}, nil
}

func (h *handler) ReverseGeocode(ctx context.Context, request openapi.ReverseGeocodeRequestObject) (openapi.ReverseGeocodeResponseObject, error) {
	db, point := h.DB.WithContext(ctx), orb.Point{request.Params.Lng, request.Params.Lat}
	countryCode, err := geocoding.FindCountryCode(db, point)
	if err != nil {
		return nil, err
	}
	place, err := geocoding.FindNearestPlace(db, point)
	if err != nil {
		return nil, err
	}
	address := openapi.ReverseGeocode200JSONResponse{CountryCode: countryCode}
	if place != nil {
		address.Place = new(convertPlace(*place))
		address.DistanceM = new(int(math.Round(geo.MeasureDistanceM(point, place.Point()))))
	}
	return address, nil
}

func (h *handler) GetIPLocation(ctx context.Context, _ openapi.GetIPLocationRequestObject) (openapi.GetIPLocationResponseObject, error) {
	address, err := netip.ParseAddr(getClientIP(ctx))
	if err != nil {
		return nil, apperror.New(apperror.NotFound, "the client has no IP address")
	}
	countryCode, err := h.ipLocator.FindCountryCode(address)
	if err != nil {
		return nil, err
	}
	country, err := geocoding.GetCountry(h.DB.WithContext(ctx), countryCode)
	if err != nil {
		return nil, err
	}
	center := country.Center()
	return openapi.GetIPLocation200JSONResponse{
		CountryCode: country.Code, Lat: center.Lat(), Lng: center.Lon(), Bounds: convertBounds(country.Bounds),
	}, nil
}

func convertPlace(place geocoding.Place) openapi.Place {
	return openapi.Place{
		Name: place.Name, Region: place.Region, CountryCode: place.CountryCode, Lat: place.Lat, Lng: place.Lng, Population: place.Population,
	}
}

func convertSearchResult(result search.Result) openapi.SearchResult {
	converted := openapi.SearchResult{
		Type: openapi.SearchResultType(result.Type), ID: result.ID, Name: result.Name, Region: result.Region,
		CountryCode: result.CountryCode, Lat: result.Point.Lat(), Lng: result.Point.Lon(),
	}
	if result.Bounds != nil {
		converted.Bounds = new(convertBounds(*result.Bounds))
	}
	return converted
}
