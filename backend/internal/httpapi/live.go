package httpapi

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"hoverspot/internal/apperror"
	"hoverspot/internal/live"
	"hoverspot/internal/openapi"
)

type upgradeRequestKey struct{}

// storeUpgradeRequest passes the HTTP request to the strict handler of the WebSocket, which needs it for the handshake.
func storeUpgradeRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if request := c.Request(); c.Path() == livePath {
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), upgradeRequestKey{}, request)))
		}
		return next(c)
	}
}

func (h *handler) ConnectLiveUpdates(ctx context.Context, _ openapi.ConnectLiveUpdatesRequestObject) (openapi.ConnectLiveUpdatesResponseObject, error) {
	request := ctx.Value(upgradeRequestKey{}).(*http.Request)
	if !isAllowedOrigin(request, h.Config.AllowedOrigins) {
		return nil, apperror.New(apperror.Forbidden, "the Origin of the request is not allowed")
	}
	return liveResponse{hub: h.Live, request: request}, nil
}

// isAllowedOrigin also accepts the address of the server itself, which React Native sends as its Origin.
func isAllowedOrigin(request *http.Request, allowedOrigins []string) bool {
	origin := request.Header.Get(echo.HeaderOrigin)
	if origin == "" || slices.Contains(allowedOrigins, "*") || slices.Contains(allowedOrigins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

type liveResponse struct {
	hub     *live.Hub
	request *http.Request
}

func (r liveResponse) VisitConnectLiveUpdatesResponse(writer http.ResponseWriter) error {
	upgrader := websocket.Upgrader{
		// ConnectLiveUpdates has checked the origin, and writeError writes the response of a failed handshake.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) {},
	}
	connection, err := upgrader.Upgrade(writer, r.request, nil)
	if err != nil {
		return apperror.New(apperror.ValidationFailed, "%s", err)
	}
	r.hub.Serve(r.request.Context(), connection)
	return nil
}
