// Package apperror defines the coded errors that the API returns to clients.
package apperror

import (
	"errors"
	"fmt"
)

// Code is a value of the ErrorCode schema.
type Code string

// The error codes of the API.
const (
	ValidationFailed     Code = "validation_failed"
	Unauthenticated      Code = "unauthenticated"
	InvalidCredentials   Code = "invalid_credentials"
	InvalidResetCode     Code = "invalid_reset_code"
	EmailTaken           Code = "email_taken"
	Forbidden            Code = "forbidden"
	PlanLimitReached     Code = "plan_limit_reached"
	PlusRequired         Code = "plus_required"
	ReceiptRefused       Code = "receipt_refused"
	NotFound             Code = "not_found"
	MethodNotAllowed     Code = "method_not_allowed"
	Deleted              Code = "deleted"
	VersionConflict      Code = "version_conflict"
	SelfReview           Code = "self_review"
	SpotApproved         Code = "spot_approved"
	MediaMissing         Code = "media_missing"
	MediaInUse           Code = "media_in_use"
	QuotaExceeded        Code = "quota_exceeded"
	InvalidGeometry      Code = "invalid_geometry"
	RuleNotPublishable   Code = "rule_not_publishable"
	RegionTooLarge       Code = "region_too_large"
	PayloadTooLarge      Code = "payload_too_large"
	UnsupportedMediaType Code = "unsupported_media_type"
	RateLimited          Code = "rate_limited"
	Unavailable          Code = "unavailable"
	Internal             Code = "internal_error"
)

// Error is an expected failure. Its message and fields are sent to the client.
type Error struct {
	Code    Code
	Message string
	// Fields holds the cause for each invalid field, by field name.
	Fields map[string]string
}

func (e *Error) Error() string { return e.Message }

// New returns an error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns a ValidationFailed error for one field.
func NewInvalidField(field, format string, arguments ...any) *Error {
	cause := fmt.Sprintf(format, arguments...)
	return &Error{Code: ValidationFailed, Message: field + ": " + cause, Fields: map[string]string{field: cause}}
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code Code) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}
