package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
)

type sessionKey struct{}

var errTokenRequired = apperror.New(apperror.Unauthenticated, "a session token is required")

// resolveToken stores the session of the caller in the request context. It must precede the validator: a request
// that is replaced during validation reaches its handler with an unvalidated body.
func (h *handler) resolveToken(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		header := request.Header.Get(echo.HeaderAuthorization)
		if header == "" {
			// The validator would read a whole upload before it refuses a guest.
			if c.Path() == uploadPath && request.Method == http.MethodPost {
				return errTokenRequired
			}
			return next(c)
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return apperror.New(apperror.Unauthenticated, "the Authorization header must use the Bearer scheme")
		}
		// An invalid token is refused on public operations too, so that the app never silently becomes a guest.
		session, err := account.Authenticate(request.Context(), h.DB, strings.TrimSpace(token), h.Now())
		if err != nil {
			return err
		}
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))
		return next(c)
	}
}

// authorizeRequest is called by the validator for each operation that declares the bearer scheme. Scopes are roles.
func authorizeRequest(_ context.Context, input *openapi3filter.AuthenticationInput) error {
	user := getOptionalUser(input.RequestValidationInput.Request.Context())
	if user == nil {
		return errTokenRequired
	}
	if len(input.Scopes) > 0 && !slices.Contains(input.Scopes, string(user.Role)) {
		return apperror.New(apperror.Forbidden, "this operation requires the role %s", strings.Join(input.Scopes, " or "))
	}
	return nil
}

// getSession returns the session of an operation that requires the bearer scheme, and panics in any other.
func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionKey{}).(account.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).User.ID
}

// getOptionalUser returns the caller, or nil for a guest.
func getOptionalUser(ctx context.Context) *account.User {
	if session, isSignedIn := ctx.Value(sessionKey{}).(account.Session); isSignedIn {
		return &session.User
	}
	return nil
}

// getOptionalUserID returns the id of the caller, or nil for a guest.
func getOptionalUserID(ctx context.Context) *uuid.UUID {
	if user := getOptionalUser(ctx); user != nil {
		return &user.ID
	}
	return nil
}

func (h *handler) requirePlus(ctx context.Context) error {
	if !getSession(ctx).User.HasPlus(h.Now()) {
		return apperror.New(apperror.PlusRequired, "this operation requires Plus")
	}
	return nil
}
