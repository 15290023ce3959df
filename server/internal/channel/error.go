package channel

import (
	"errors"
	"fmt"
	"time"

	"karwan/api"
)

// ErrorClass says what to do after a failed call to a platform.
type ErrorClass int

const (
	// ClassUnknown means that the platform may have taken the message, so it is not sent again.
	ClassUnknown ErrorClass = iota
	// ClassRetryable means that the platform certainly did not take it, or deduplicates it.
	ClassRetryable
	// ClassPermanent fails the message.
	ClassPermanent
	// ClassReconnect fails the message and sets the channel's status to error.
	ClassReconnect
)

// Error is a failed call to a platform.
type Error struct {
	Class ErrorClass
	Code  api.ErrorCode
	// Message is logged, so it holds no credential and no message text.
	Message string
	// RetryAfter is the delay that the platform asked for.
	RetryAfter time.Duration
	// Field is the credential at fault, such as "credentials.botToken".
	Field string
}

func (e *Error) Error() string { return e.Message }

// NewError returns an Error with a formatted message.
func NewError(class ErrorClass, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Class: class, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// ClassifyError returns the Error in err's chain, and treats any other error as an unknown outcome.
func ClassifyError(err error) *Error {
	if platformError, ok := errors.AsType[*Error](err); ok {
		return platformError
	}
	return NewError(ClassUnknown, api.ErrorCodeDeliveryUnknown, "%v", err)
}
