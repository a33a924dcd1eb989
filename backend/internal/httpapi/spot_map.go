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
	body, err := h.getSpotListBody(page)
	return spotListResponse(body), err
}

func encodeSpot(stored spot.Spot) ([]byte, error) {
	return json.Marshal(convertSpot(stored))
}

type spotListResponse responseBody

func (r spotListResponse) VisitListSpotsResponse(writer http.ResponseWriter) error {
	return writePreparedJSON(writer, responseBody(r))
}

// getSpotListBody joins a SpotList from spots that are already encoded, which json.Marshal would scan again.
func (h *handler) getSpotListBody(page spot.MapPage) (responseBody, error) {
	countryCodes, err := json.Marshal(page.PublishedCountryCodes)
	if err != nil {
		return responseBody{}, err
	}
	head := fmt.Appendf(nil, `{"truncated":%t,"publishedCountryCodes":%s,"items":[`, page.Truncated, countryCodes)
	// The digests of the spots identify the body, and are a small fraction of its size.
	identity := slices.Grow(slices.Clone(head), len(page.EncodedSpots)*sha256.Size)
	for _, encoded := range page.EncodedSpots {
		identity = append(identity, encoded.Digest[:]...)
	}
	digest := sha256.Sum256(identity)
	if body, found := h.spotLists.getValue(digest); found {
		return body, nil
	}
	items := convertAll(page.EncodedSpots, func(encoded *spot.EncodedSpot) []byte { return encoded.Data })
	body, err := compressBody(slices.Concat(head, bytes.Join(items, []byte(",")), []byte("]}")), digest)
	if err != nil {
		return responseBody{}, err
	}
	h.spotLists.setValue(digest, body)
	return body, nil
}
