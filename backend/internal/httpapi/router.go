package httpapi

import (
	"net/http"
	"slices"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"hoverspot/internal/openapi"
)

const (
	livePath     = "/live"
	uploadPath   = "/media"
	downloadPath = "/media/:id"

	requestTimeout = 30 * time.Second
	jsonBodyLimit  = "1MiB"
	// uploadBodyLimit leaves room for the multipart framing around a 10 MB file.
	uploadBodyLimit = "11MiB"
)

// NewRouter returns the HTTP handler of the API.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	api, err := newHandler(dependencies)
	if err != nil {
		return nil, err
	}
	validator, err := newRequestValidator()
	if err != nil {
		return nil, err
	}
	cacheControl, err := newCacheControl(matchPath(livePath, downloadPath))
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.IPExtractor = newIPExtractor(dependencies.Config.TrustedProxies)
	router.HTTPErrorHandler = api.writeError
	router.Use(
		middleware.RequestID(),
		newRequestLogger(dependencies.Logger),
		middleware.RecoverWithConfig(middleware.RecoverConfig{LogErrorFunc: attachStack, DisableStackAll: true, DisableErrorHandler: true}),
		// CORS precedes the validator, which would answer a preflight request with 405.
		newCORS(dependencies.Config.AllowedOrigins),
		middleware.SecureWithConfig(middleware.SecureConfig{ContentTypeNosniff: "nosniff"}),
		middleware.BodyLimitWithConfig(middleware.BodyLimitConfig{Limit: jsonBodyLimit, Skipper: matchPath(uploadPath)}),
		middleware.BodyLimitWithConfig(middleware.BodyLimitConfig{Limit: uploadBodyLimit}),
		middleware.ContextTimeoutWithConfig(middleware.ContextTimeoutConfig{Timeout: requestTimeout, Skipper: matchPath(livePath, uploadPath)}),
		cacheControl,
		newETagAndGzip(matchPath(livePath, downloadPath)),
		storeClientIP,
		storeUpgradeRequest,
		setRetryAfter,
		api.resolveToken,
		validator,
	)
	openapi.RegisterHandlers(router, openapi.NewStrictHandler(api, nil))
	return router, nil
}

func newCORS(allowedOrigins []string) echo.MiddlewareFunc {
	return middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins: allowedOrigins,
		// Clients read the server clock from Date.
		ExposeHeaders: []string{"Date", "ETag", echo.HeaderRetryAfter, echo.HeaderXRequestID},
		MaxAge:        int(time.Hour.Seconds()),
	})
}

func matchPath(routePaths ...string) middleware.Skipper {
	return func(c echo.Context) bool { return slices.Contains(routePaths, c.Path()) }
}
