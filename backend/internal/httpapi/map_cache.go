package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"net/http"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/mapversion"
)

// mapResponse is a response that depends only on the public map data, and not on the caller.
type mapResponse struct {
	responseBody
	version mapversion.Version
}

func (r mapResponse) VisitListZonesResponse(writer http.ResponseWriter) error {
	return writePreparedJSON(writer, r.responseBody)
}

func (r mapResponse) VisitGetRegionPlanResponse(writer http.ResponseWriter) error {
	return writePreparedJSON(writer, r.responseBody)
}

func (r mapResponse) VisitGetRegionTileResponse(writer http.ResponseWriter) error {
	return writePreparedJSON(writer, r.responseBody)
}

// getMapResponse returns the JSON of what read returns, and reuses it under key until the map changes. All queries of
// read see one snapshot, as in readMapSnapshot.
func (h *handler) getMapResponse(ctx context.Context, key string, read func(tx *gorm.DB, now time.Time) (any, error)) (mapResponse, error) {
	if cached, found := h.mapResponses.getValue(key); found {
		revision, err := h.revisions.GetRevision(ctx)
		if err != nil || cached.version.IsCurrent(revision, h.Now()) {
			return cached, err
		}
	}
	var response mapResponse
	var content any
	now := h.Now()
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if response.version, err = mapversion.Read(tx, now); err != nil {
			return err
		}
		content, err = read(tx, now)
		return err
	})
	if err != nil {
		return mapResponse{}, err
	}
	data, err := json.Marshal(content)
	if err != nil {
		return mapResponse{}, err
	}
	if response.responseBody, err = compressBody(data, sha256.Sum256(data)); err != nil {
		return mapResponse{}, err
	}
	h.mapResponses.setValue(key, response)
	return response, nil
}
