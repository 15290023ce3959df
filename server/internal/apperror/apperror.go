// Package apperror defines the errors that API clients see. Any other error is an internal one.
package apperror

import (
	"errors"
	"fmt"
	"strings"

	"karwan/api"
)

// Error is a refusal with a stable code. httpapi maps the code to an HTTP status.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field is the request field at fault, when there is one.
	Field string
}

func (e *Error) Error() string { return e.Message }

// New returns an error with code and a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewForField returns an error that the app shows beside field.
func NewForField(field string, code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), Field: field}
}

// NewNotFound reports that the caller's organization has no resource with id.
func NewNotFound(resource string, id any) error {
	return New(api.ErrorCodeNotFound, "%s %v does not exist", resource, id)
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

// IgnoreNotFound returns nil for a not_found error. A job uses it when its row may have been erased.
func IgnoreNotFound(err error) error {
	if HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	return err
}

// RequireText returns text without surrounding white space, or a missing_value error for field when nothing remains.
func RequireText(field, text string) (string, error) {
	if text = strings.TrimSpace(text); text == "" {
		return "", NewForField(field, api.ErrorCodeMissingValue, "%s must not be blank", field)
	}
	return text, nil
}
