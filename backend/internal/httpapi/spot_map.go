package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"

	"hoverspot/internal/openapi"
	"hoverspot/internal/spot"
)

func (h *handler) ListSpots(ctx context.Context, request openapi.ListSpotsRequestObject) (openapi.ListSpotsResponseObject, error) {
	bounds, err := parseBboxParameter(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	var styles []string
	if request.Params.Styles != nil {
		styles = strings.Split(*request.Params.Styles, ",")
	}
	page, err := h.spotIndex.ListInBounds(ctx, bounds, styles)
	if err != nil {
		return nil, err
	}
	return mapPageResponse(page), nil
}

func encodeSpot(stored spot.Spot) ([]byte, error) {
	return json.Marshal(convertSpot(stored))
}

// mapPageResponse writes a SpotList from spots that are already encoded, which json.Marshal would scan again.
type mapPageResponse spot.MapPage

func (r mapPageResponse) VisitListSpotsResponse(writer http.ResponseWriter) error {
	countryCodes, err := json.Marshal(r.PublishedCountryCodes)
	if err != nil {
		return err
	}
	writer.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	if _, err := fmt.Fprintf(writer, `{"truncated":%t,"publishedCountryCodes":%s,"items":[`, r.Truncated, countryCodes); err != nil {
		return err
	}
	separator := []byte(",")
	for index, encoded := range r.EncodedSpots {
		if index > 0 {
			if _, err := writer.Write(separator); err != nil {
				return err
			}
		}
		if _, err := writer.Write(encoded); err != nil {
			return err
		}
	}
	_, err = writer.Write([]byte("]}"))
	return err
}
