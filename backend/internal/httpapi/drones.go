package httpapi

import (
	"context"

	"hoverspot/internal/fleet"
	"hoverspot/internal/openapi"
	"hoverspot/internal/recordsync"
)

func (h *handler) ListDrones(ctx context.Context, _ openapi.ListDronesRequestObject) (openapi.ListDronesResponseObject, error) {
	drones, err := fleet.Drones.List(h.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListDrones200JSONResponse{Items: convertAll(drones, convertDrone)}, nil
}

func (h *handler) GetDrone(ctx context.Context, request openapi.GetDroneRequestObject) (openapi.GetDroneResponseObject, error) {
	drone, err := fleet.Drones.Get(h.DB.WithContext(ctx), getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDrone200JSONResponse(convertDrone(drone)), nil
}

func (h *handler) PutDrone(ctx context.Context, request openapi.PutDroneRequestObject) (openapi.PutDroneResponseObject, error) {
	body := request.Body
	result, err := fleet.Put(h.DB.WithContext(ctx), recordsync.Edit[fleet.Content]{
		ID: request.ID, OwnerID: getUserID(ctx), UpdatedAt: body.UpdatedAt, BaseVersion: body.BaseVersion,
		Content: fleet.Content{
			ModelID: body.ModelID, Nickname: body.Nickname, Serial: body.Serial, RegistrationNo: body.RegistrationNo,
			WeightG: body.WeightG, HasCamera: body.HasCamera == nil || *body.HasCamera, PhotoID: body.PhotoID,
		},
	}, h.Now())
	if err != nil {
		return nil, err
	}
	response := convertDrone(result.Record)
	response.Superseded = &result.Superseded
	return openapi.PutDrone200JSONResponse(response), nil
}

func (h *handler) DeleteDrone(ctx context.Context, request openapi.DeleteDroneRequestObject) (openapi.DeleteDroneResponseObject, error) {
	_, err := fleet.Drones.Delete(h.DB.WithContext(ctx), getUserID(ctx), request.ID)
	return openapi.DeleteDrone204Response{}, err
}

func convertDrone(drone fleet.Drone) openapi.Drone {
	content := drone.Content
	return openapi.Drone{
		ID:             drone.ID,
		ModelID:        content.ModelID,
		Nickname:       content.Nickname,
		Serial:         content.Serial,
		RegistrationNo: content.RegistrationNo,
		WeightG:        content.WeightG,
		HasCamera:      content.HasCamera,
		PhotoID:        content.PhotoID,
		PhotoURL:       buildMediaURL(content.PhotoID),
		Version:        drone.Version,
		CreatedAt:      drone.CreatedAt,
		UpdatedAt:      drone.UpdatedAt,
	}
}
