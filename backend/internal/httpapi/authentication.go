package httpapi

import (
	"context"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"hoverspot/internal/apperror"
)

// authorizeRequest is called by the validator for each operation that declares the bearer scheme.
func authorizeRequest(context.Context, *openapi3filter.AuthenticationInput) error {
	return apperror.New(apperror.Unauthenticated, "a session token is required")
}

// getOptionalUserID returns the id of the caller, or nil for a guest.
func getOptionalUserID(context.Context) *uuid.UUID {
	return nil
}
