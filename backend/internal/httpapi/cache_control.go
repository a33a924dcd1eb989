package httpapi

import (
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"hoverspot/api"
)

// newCacheControl forbids the storage of a response that can depend on the session, because the HTTP cache of a phone
// outlasts a sign-out. A client may store any other, but must revalidate it: stale zones can give a wrong verdict.
func newCacheControl(skip middleware.Skipper) (echo.MiddlewareFunc, error) {
	sessionPaths, err := listSessionPaths()
	if err != nil {
		return nil, err
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if request := c.Request(); request.Method == http.MethodGet && !skip(c) {
				policy := "private, no-cache"
				if request.Header.Get(echo.HeaderAuthorization) != "" && slices.Contains(sessionPaths, c.Path()) {
					policy = privateCacheControl
				}
				c.Response().Header().Set(echo.HeaderCacheControl, policy)
			}
			return next(c)
		}
	}, nil
}

// listSessionPaths returns the Echo route of each GET operation that requires or accepts a session token.
func listSessionPaths() ([]string, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	hasScheme := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) > 0 }
	var paths []string
	for path, item := range document.Paths.Map() {
		if item.Get != nil && (item.Get.Security == nil || slices.ContainsFunc(*item.Get.Security, hasScheme)) {
			paths = append(paths, strings.NewReplacer("{", ":", "}", "").Replace(path))
		}
	}
	return paths, nil
}
