package httpapi

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"hoverspot/internal/accountdeletion"
	"hoverspot/internal/database"
	"hoverspot/internal/favourite"
	"hoverspot/internal/fleet"
	"hoverspot/internal/licence"
	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
	"hoverspot/internal/report"
	"hoverspot/internal/submission"
)

func (h *handler) ExportMe(ctx context.Context, _ openapi.ExportMeRequestObject) (openapi.ExportMeResponseObject, error) {
	user, now := getSession(ctx).User, h.Now()
	var export openapi.ExportMe200JSONResponse
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) error {
		drones, dronesErr := fleet.Drones.List(tx, user.ID)
		licences, licencesErr := licence.Licences.List(tx, user.ID)
		favourites, favouritesErr := favourite.List(tx, user.ID, now)
		spots, spotsErr := submission.List(tx, user.ID, now)
		reports, reportsErr := report.List(tx, user.ID)
		export = openapi.ExportMe200JSONResponse{
			User:       h.convertUser(user),
			Drones:     convertAll(drones, convertDrone),
			Licences:   convertAll(licences, convertLicence),
			Favourites: convertAll(favourites, convertFavourite),
			Spots:      convertAll(spots, convertSpot),
			Reports:    convertAll(reports, convertReport),
		}
		return cmp.Or(dronesErr, licencesErr, favouritesErr, spotsErr, reportsErr)
	})
	return export, err
}

func (h *handler) DeleteMe(ctx context.Context, request openapi.DeleteMeRequestObject) (openapi.DeleteMeResponseObject, error) {
	user := getSession(ctx).User
	err := h.limitPasswordAttempt(ctx, user.Email, func() error {
		return accountdeletion.Delete(h.DB.WithContext(ctx), user, request.Body.Password)
	})
	if err != nil {
		return nil, err
	}
	h.Live.Publish(ctx, live.Event{Type: live.ReviewChanged})
	return openapi.DeleteMe204Response{}, nil
}
