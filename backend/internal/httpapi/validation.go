package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	echomiddleware "github.com/oapi-codegen/echo-middleware"

	"hoverspot/api"
	"hoverspot/internal/apperror"
	"hoverspot/internal/geo"
)

// newRequestValidator checks each request against the OpenAPI document. It also enforces `security`, so no route may skip it.
func newRequestValidator() (echo.MiddlewareFunc, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return echomiddleware.OapiRequestValidatorWithOptions(document, &echomiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: authorizeRequest},
	}), nil
}

// convertValidationError returns nil when err is not a validation error. It uses only the field name and the
// reason, because the full text contains the rejected value, which can be a password.
func convertValidationError(err error) *apperror.Error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return nil
	}
	field, reason := "body", "is malformed or has an unsupported Content-Type"
	if requestError.Parameter != nil {
		field, reason = requestError.Parameter.Name, "is malformed"
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) || errors.Is(err, openapi3filter.ErrInvalidEmptyValue) {
		reason = "is required"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	return apperror.NewInvalidField(field, "%s", reason)
}

func parseBboxParameter(text string) (geo.Bounds, error) {
	bounds, err := geo.ParseBounds(text)
	if err != nil {
		return geo.Bounds{}, apperror.NewInvalidField("bbox", "%s", err)
	}
	return bounds, nil
}
