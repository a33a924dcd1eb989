package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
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
	head := fmt.Appendf(nil, `{"truncated":%t,"publishedCountryCodes":%s,"items":[`, r.Truncated, countryCodes)
	// The digests of the spots identify the body, and are a small fraction of its size.
	identity := slices.Grow(slices.Clone(head), len(r.EncodedSpots)*sha256.Size)
	for _, encoded := range r.EncodedSpots {
		identity = append(identity, encoded.Digest[:]...)
	}
	return setLazyBody(writer, lazyBody{digest: sha256.Sum256(identity), build: func() []byte {
		items := convertAll(r.EncodedSpots, func(encoded *spot.EncodedSpot) []byte { return encoded.Data })
		return slices.Concat(head, bytes.Join(items, []byte(",")), []byte("]}"))
	}})
}
