package httpapi

import (
	"context"

	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/report"
	"hoverspot/internal/review"
)

func (h *handler) ListOwnReports(ctx context.Context, _ openapi.ListOwnReportsRequestObject) (openapi.ListOwnReportsResponseObject, error) {
	reports, err := report.List(h.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListOwnReports200JSONResponse{Items: convertAll(reports, convertReport)}, nil
}

func (h *handler) PutReport(ctx context.Context, request openapi.PutReportRequestObject) (openapi.PutReportResponseObject, error) {
	body := request.Body
	input := report.Input{SpotID: body.SpotID, Lat: body.Lat, Lng: body.Lng, Text: body.Text}
	result, err := report.Put(h.DB.WithContext(ctx), getUserID(ctx), request.ID, input, h.Now())
	if err != nil {
		return nil, err
	}
	if result.Changed {
		h.Live.Publish(ctx, live.Event{Type: live.ReviewChanged})
	}
	return openapi.PutReport200JSONResponse(convertReport(result.Record)), nil
}

func (h *handler) DeleteReport(ctx context.Context, request openapi.DeleteReportRequestObject) (openapi.DeleteReportResponseObject, error) {
	if err := report.Delete(h.DB.WithContext(ctx), getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	h.Live.Publish(ctx, live.Event{Type: live.ReviewChanged})
	return openapi.DeleteReport204Response{}, nil
}

func (h *handler) ListOpenReports(ctx context.Context, request openapi.ListOpenReportsRequestObject) (openapi.ListOpenReportsResponseObject, error) {
	page, err := review.ListOpenReports(h.DB.WithContext(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListOpenReports200JSONResponse{Items: convertAll(page.Items, convertReport), NextCursor: page.NextCursor}, nil
}

func (h *handler) ResolveReport(ctx context.Context, request openapi.ResolveReportRequestObject) (openapi.ResolveReportResponseObject, error) {
	ownerID, err := report.Resolve(h.DB.WithContext(ctx), request.ID, h.Now())
	if err != nil {
		return nil, err
	}
	h.Live.Publish(ctx, live.Event{Type: live.ReviewChanged}, live.Event{Type: live.SubmissionsChanged, OwnerID: ownerID})
	return openapi.ResolveReport204Response{}, nil
}

func convertReport(stored report.Report) openapi.Report {
	content := stored.Content
	return openapi.Report{
		ID:         stored.ID,
		SpotID:     content.SpotID,
		SpotName:   content.SpotName,
		Lat:        content.Lat,
		Lng:        content.Lng,
		Text:       content.Text,
		CreatedAt:  stored.CreatedAt,
		ResolvedAt: content.ResolvedAt,
	}
}
