package telegram

import (
	"net/http"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
)

type apiError struct {
	Code        int    `json:"error_code"`
	Description string `json:"description"`
	Parameters  struct {
		RetryAfterSeconds int `json:"retry_after"`
	} `json:"parameters"`
}

func (e apiError) classify(method, token string) *channel.Error {
	class, code := e.getClassAndCode(method)
	// A proxy can repeat the request's path in its description.
	failure := channel.NewError(class, code, "Telegram answered %s with error %d: %.200s",
		method, e.Code, strings.ReplaceAll(e.Description, token, "[token]"))
	failure.RetryAfter = time.Duration(e.Parameters.RetryAfterSeconds) * time.Second
	return failure
}

func (e apiError) getClassAndCode(method string) (channel.ErrorClass, api.ErrorCode) {
	switch e.Code {
	case http.StatusUnauthorized:
		return channel.ClassReconnect, api.ErrorCodeCredentialsInvalid
	case http.StatusNotFound:
		// 404 means a malformed token or an unknown method, and every server knows getUpdates.
		if method == "getUpdates" {
			return channel.ClassReconnect, api.ErrorCodeCredentialsInvalid
		}
	case http.StatusConflict:
		return channel.ClassReconnect, api.ErrorCodeChannelInUse
	case http.StatusForbidden:
		return channel.ClassPermanent, api.ErrorCodeRecipientUnreachable
	case http.StatusRequestEntityTooLarge:
		return channel.ClassPermanent, api.ErrorCodeMediaTooLarge
	case http.StatusTooManyRequests:
		return channel.ClassRetryable, api.ErrorCodeRateLimited
	case http.StatusInternalServerError, http.StatusServiceUnavailable:
		return channel.ClassRetryable, api.ErrorCodePlatformUnavailable
	case http.StatusBadGateway, http.StatusGatewayTimeout:
		return channel.ClassUnknown, api.ErrorCodeDeliveryUnknown
	}
	if strings.Contains(e.Description, "chat not found") {
		return channel.ClassPermanent, api.ErrorCodeRecipientUnreachable
	}
	return channel.ClassPermanent, api.ErrorCodeContentRejected
}

func hasErrorCode(err error, code api.ErrorCode) bool {
	return err != nil && channel.ClassifyError(err).Code == code
}

// ignoreDescription returns nil for the refusal with description. Telegram has no finer code than 400.
func ignoreDescription(err error, description string) error {
	if err != nil && strings.Contains(err.Error(), description) {
		return nil
	}
	return err
}
