package httpapi

import (
	"context"
	"encoding/json"

	"github.com/paulmach/orb"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/review"
)

func (h *handler) ListReviewedZones(ctx context.Context, request openapi.ListReviewedZonesRequestObject) (openapi.ListReviewedZonesResponseObject, error) {
	page, err := review.ListEditedZones(h.DB.WithContext(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListReviewedZones200JSONResponse{Items: convertAll(page.Items, convertZoneSummary), NextCursor: page.NextCursor}, nil
}

func (h *handler) GetZoneForReview(ctx context.Context, request openapi.GetZoneForReviewRequestObject) (openapi.GetZoneForReviewResponseObject, error) {
	zone, changes, err := review.GetZone(h.DB.WithContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	converted, err := convertZone(zone)
	return openapi.GetZoneForReview200JSONResponse{Zone: converted, Changes: convertAll(changes, convertZoneChange)}, err
}

func (h *handler) PutZone(ctx context.Context, request openapi.PutZoneRequestObject) (openapi.PutZoneResponseObject, error) {
	input, err := parseZoneInput(*request.Body)
	if err != nil {
		return nil, err
	}
	edit := review.ZoneEdit{ZoneID: request.ID, ReviewerID: getUserID(ctx), Version: request.Body.Version, Input: input}
	current, previous, err := review.PutZone(h.DB.WithContext(ctx), edit, h.Now())
	if err != nil {
		return nil, err
	}
	h.publishZoneChange(ctx, orb.Polygon(current.Geometry).Bound().Union(orb.Polygon(previous.Geometry).Bound()))
	converted, err := convertZone(current)
	return openapi.PutZone200JSONResponse(converted), err
}

func (h *handler) DeleteZone(ctx context.Context, request openapi.DeleteZoneRequestObject) (openapi.DeleteZoneResponseObject, error) {
	deleted, err := review.DeleteZone(h.DB.WithContext(ctx), request.ID, getUserID(ctx), int(request.Params.Version), h.Now())
	if err != nil {
		return nil, err
	}
	h.publishZoneChange(ctx, orb.Polygon(deleted.Geometry).Bound())
	return openapi.DeleteZone204Response{}, nil
}

func (h *handler) PutCountryRule(ctx context.Context, request openapi.PutCountryRuleRequestObject) (openapi.PutCountryRuleResponseObject, error) {
	body := request.Body
	rule, err := review.PutCountryRule(h.DB.WithContext(ctx), review.RuleEdit{
		CountryCode:                   request.CountryCode,
		Version:                       body.Version,
		Published:                     body.Published,
		DefaultMaxAltitudeM:           body.DefaultMaxAltitudeM,
		Registration:                  string(body.Registration),
		RegistrationAboveG:            body.RegistrationAboveG,
		RegistrationIncludesThreshold: body.RegistrationIncludesThreshold,
		RegistrationIfCamera:          body.RegistrationIfCamera,
		Summary:                       body.Summary,
		Authority:                     body.Authority,
		OfficialMapURL:                body.OfficialMapURL,
	}, h.Now())
	if err != nil {
		return nil, err
	}
	h.Live.Publish(ctx, live.Event{Type: live.CountryRulesChanged})
	return openapi.PutCountryRule200JSONResponse(convertCountryRule(rule)), nil
}

func (h *handler) publishZoneChange(ctx context.Context, bound orb.Bound) {
	h.Live.Publish(ctx, live.Event{Type: live.ZonesChanged, Bounds: new(live.Bounds(geo.NewBounds(bound)))})
}

func parseZoneInput(body openapi.ZoneInput) (review.ZoneInput, error) {
	var geometry struct {
		Coordinates geo.Polygon `json:"coordinates"`
	}
	if err := json.Unmarshal(body.Geometry, &geometry); err != nil || len(geometry.Coordinates) == 0 {
		return review.ZoneInput{}, apperror.NewInvalidField("geometry", "must be a GeoJSON polygon")
	}
	input := review.ZoneInput{
		Name: body.Name, Type: airspace.ZoneType(body.Type), Geometry: geometry.Coordinates, MaxAltitudeM: body.MaxAltitudeM,
		Authority: body.Authority, ValidFrom: body.ValidFrom, ValidTo: body.ValidTo,
	}
	if body.Notes != nil {
		input.Notes = *body.Notes
	}
	return input, nil
}

func convertZoneChange(change review.ZoneChange) openapi.ZoneChange {
	return openapi.ZoneChange{Action: openapi.ZoneChangeAction(change.Action), ReviewerName: change.ReviewerName, ChangedAt: change.ChangedAt}
}
