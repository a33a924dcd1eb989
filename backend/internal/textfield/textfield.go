// Package textfield normalizes typed text. The OpenAPI validator checks lengths before spaces are trimmed.
package textfield

import (
	"strings"
	"unicode/utf8"

	"hoverspot/internal/apperror"
)

// TrimRequired trims *value in place, and refuses a result of fewer than minLength code points.
func TrimRequired(field string, value *string, minLength int) error {
	*value = strings.TrimSpace(*value)
	if *value == "" {
		return apperror.NewInvalidField(field, "must not be blank")
	}
	if utf8.RuneCountInString(*value) < minLength {
		return apperror.NewInvalidField(field, "must have at least %d characters without surrounding spaces", minLength)
	}
	return nil
}

// TrimOptional returns the trimmed value, or nil when it is nil or blank.
func TrimOptional(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}
