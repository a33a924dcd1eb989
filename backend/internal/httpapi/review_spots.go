package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/review"
	"hoverspot/internal/spot"
)

func (h *handler) GetReviewSummary(ctx context.Context, _ openapi.GetReviewSummaryRequestObject) (openapi.GetReviewSummaryResponseObject, error) {
	summary, err := review.GetSummary(h.DB.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetReviewSummary200JSONResponse{
		PendingSpotCount: int(summary.PendingSpotCount), OpenReportCount: int(summary.OpenReportCount),
	}, nil
}

func (h *handler) ListPendingSpots(ctx context.Context, request openapi.ListPendingSpotsRequestObject) (openapi.ListPendingSpotsResponseObject, error) {
	var page review.Page[spot.Spot]
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		page, err = review.ListPendingSpots(tx, request.Params.Cursor, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListPendingSpots200JSONResponse{
		Items: convertAll(page.Items, convertSpot), NextCursor: page.NextCursor, PublishedCountryCodes: published,
	}, nil
}

func (h *handler) GetSpotForReview(ctx context.Context, request openapi.GetSpotForReviewRequestObject) (openapi.GetSpotForReviewResponseObject, error) {
	var found spot.Spot
	published, err := h.readMapSnapshot(ctx, func(tx *gorm.DB, now time.Time) (err error) {
		found, err = review.GetSpot(tx, request.ID, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetSpotForReview200JSONResponse(convertSpotDetail(found, published)), nil
}

func (h *handler) ApproveSpot(ctx context.Context, request openapi.ApproveSpotRequestObject) (openapi.ApproveSpotResponseObject, error) {
	decided, err := h.decideSpot(ctx, review.Decision{Transition: review.Approve, SpotID: request.ID, Version: request.Body.Version})
	return openapi.ApproveSpot200JSONResponse(decided), err
}

func (h *handler) RejectSpot(ctx context.Context, request openapi.RejectSpotRequestObject) (openapi.RejectSpotResponseObject, error) {
	decided, err := h.decideSpot(ctx, review.Decision{
		Transition: review.Reject, SpotID: request.ID, Version: request.Body.Version, Reason: request.Body.Reason,
	})
	return openapi.RejectSpot200JSONResponse(decided), err
}

func (h *handler) UnpublishSpot(ctx context.Context, request openapi.UnpublishSpotRequestObject) (openapi.UnpublishSpotResponseObject, error) {
	decided, err := h.decideSpot(ctx, review.Decision{
		Transition: review.Unpublish, SpotID: request.ID, Version: request.Body.Version, Reason: request.Body.Reason,
	})
	return openapi.UnpublishSpot200JSONResponse(decided), err
}

func (h *handler) decideSpot(ctx context.Context, decision review.Decision) (openapi.Spot, error) {
	decision.ReviewerID = getUserID(ctx)
	decided, err := review.Decide(h.DB.WithContext(ctx), decision, h.Now())
	if err != nil {
		return openapi.Spot{}, err
	}
	var publicBounds *live.Bounds
	if decision.From == spot.Approved || decision.To == spot.Approved {
		publicBounds = live.NewPointBounds(decided.Lat, decided.Lng)
	}
	h.publishSpotChange(ctx, decided.OwnerID, publicBounds)
	return convertSpot(decided), nil
}
