package httpapi

import (
	"context"
	"time"

	"hoverspot/internal/dronemodel"
	"hoverspot/internal/openapi"
	"hoverspot/internal/timefield"
)

func (h *handler) ListDroneModels(ctx context.Context, request openapi.ListDroneModelsRequestObject) (openapi.ListDroneModelsResponseObject, error) {
	if err := timefield.ValidateYear("since", request.Params.Since); err != nil {
		return nil, err
	}
	cursor := time.Unix(0, 0).UTC()
	if request.Params.Since != nil {
		cursor = *request.Params.Since
	}
	models, err := dronemodel.ListChangedAfter(h.DB.WithContext(ctx), cursor)
	if err != nil {
		return nil, err
	}
	// The cursor is the latest change and not the current time, which could skip a seed that has not committed yet.
	for _, model := range models {
		if model.UpdatedAt.After(cursor) {
			cursor = model.UpdatedAt
		}
	}
	return openapi.ListDroneModels200JSONResponse{Items: convertAll(models, convertDroneModel), Cursor: cursor.UTC()}, nil
}

func convertDroneModel(model dronemodel.Model) openapi.DroneModel {
	return openapi.DroneModel{
		ID: model.ID, Maker: model.Maker, Name: model.Name, WeightG: model.WeightG, Class: model.Class,
		WeightBasis: openapi.DroneModelWeightBasis(model.WeightBasis), HasCamera: model.HasCamera, UpdatedAt: model.UpdatedAt,
	}
}
