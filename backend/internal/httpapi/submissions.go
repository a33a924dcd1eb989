package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/recordsync"
	"hoverspot/internal/spot"
	"hoverspot/internal/submission"
)

func (h *handler) ListOwnSpots(ctx context.Context, _ openapi.ListOwnSpotsRequestObject) (openapi.ListOwnSpotsResponseObject, error) {
	var spots []spot.Spot
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		spots, err = submission.List(tx, getUserID(ctx), now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListOwnSpots200JSONResponse{Items: convertAll(spots, convertSpot), PublishedCountryCodes: published}, nil
}

func (h *handler) PutSpot(ctx context.Context, request openapi.PutSpotRequestObject) (openapi.PutSpotResponseObject, error) {
	body, ownerID, db := request.Body, getUserID(ctx), h.DB.WithContext(ctx)
	result, err := submission.Put(db, recordsync.Edit[submission.Content]{
		ID: request.ID, OwnerID: ownerID, UpdatedAt: body.UpdatedAt, BaseVersion: body.BaseVersion,
		Content: submission.Content{
			Name: body.Name, Description: body.Description, Lat: body.Lat, Lng: body.Lng, PhotoIDs: body.PhotoIds,
			Styles: convertAll(body.Styles, func(style openapi.SpotStyle) string { return string(style) }),
		},
	}, h.Now())
	if err != nil {
		return nil, err
	}
	if result.Changed {
		// Only the position that was published is public. The new one is hidden until it is approved.
		var publicBounds *live.Bounds
		if previous := result.Previous; previous != nil && previous.Content.Status == spot.Approved {
			publicBounds = live.NewPointBounds(previous.Content.Lat, previous.Content.Lng)
		}
		h.publishSpotChange(ctx, &ownerID, publicBounds)
	}
	stored, err := spot.GetVisible(db, request.ID, &ownerID, h.Now())
	if err != nil {
		return nil, err
	}
	response := convertSpot(stored)
	response.Superseded = &result.Superseded
	return openapi.PutSpot200JSONResponse(response), nil
}

func (h *handler) DeleteSpot(ctx context.Context, request openapi.DeleteSpotRequestObject) (openapi.DeleteSpotResponseObject, error) {
	ownerID := getUserID(ctx)
	if err := submission.Delete(h.DB.WithContext(ctx), ownerID, request.ID); err != nil {
		return nil, err
	}
	h.publishSpotChange(ctx, &ownerID, nil)
	return openapi.DeleteSpot204Response{}, nil
}

// publishSpotChange notifies the reviewers and the owner, and every client when publicBounds is not nil.
func (h *handler) publishSpotChange(ctx context.Context, ownerID *uuid.UUID, publicBounds *live.Bounds) {
	events := []live.Event{{Type: live.ReviewChanged}}
	if ownerID != nil {
		events = append(events, live.Event{Type: live.SubmissionsChanged, OwnerID: *ownerID})
	}
	if publicBounds != nil {
		events = append(events, live.Event{Type: live.SpotsChanged, Bounds: publicBounds})
	}
	h.Live.Publish(ctx, events...)
}
