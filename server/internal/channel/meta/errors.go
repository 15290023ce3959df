package meta

import (
	"net/http"
	"strings"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

// CodeClassifier interprets a Graph error. The HTTP status cannot: WhatsApp throttles with a 400.
type CodeClassifier func(code, subcode int) (channel.ErrorClass, api.ErrorCode)

type graphError struct {
	Code    *int   `json:"code"`
	Subcode int    `json:"error_subcode"`
	Message string `json:"message"`
	TraceID string `json:"fbtrace_id"`
}

func (e graphError) classify(response platformhttp.Response, classifyCode CodeClassifier) error {
	if strings.Contains(e.Message, "Invalid appsecret_proof") {
		return platformhttp.NewCredentialError("credentials.appSecret", "is not the secret of the app that issued the access token")
	}
	if response.Status == http.StatusBadGateway || response.Status == http.StatusGatewayTimeout || response.Status == http.StatusTooManyRequests {
		return response.ClassifyStatus()
	}
	class, code := classifyCode(*e.Code, e.Subcode)
	// Meta's message is left out, because it can repeat the token or the text.
	failure := channel.NewError(class, code, "Meta answered with error code %d, subcode %d, fbtrace_id %.40q", *e.Code, e.Subcode, e.TraceID)
	failure.RetryAfter = response.RetryAfter
	return failure
}

// ClassifyCommonCode interprets the codes that mean the same in every Meta product.
func ClassifyCommonCode(code int) (channel.ErrorClass, api.ErrorCode) {
	switch code {
	case 2:
		return channel.ClassRetryable, api.ErrorCodePlatformUnavailable
	case 4, 17, 32, 613, 80002, 80006, 80007:
		return channel.ClassRetryable, api.ErrorCodeRateLimited
	case 0, 102, 190:
		return channel.ClassReconnect, api.ErrorCodeCredentialsExpired
	case 368:
		return channel.ClassReconnect, api.ErrorCodeAccountRestricted
	}
	if code == 3 || code == 10 || (code >= 200 && code <= 299) {
		return channel.ClassReconnect, api.ErrorCodePermissionMissing
	}
	return channel.ClassPermanent, api.ErrorCodeContentRejected
}

// AttributeTokenError names the access token as the cause of a refusal during validation. Meta has
// one code for expired and mistyped tokens, and a token that was just pasted is called invalid.
func AttributeTokenError(err error) error {
	if err != nil && channel.ClassifyError(err).Code == api.ErrorCodeCredentialsExpired {
		return platformhttp.NewCredentialError(TokenField, "is invalid or has expired")
	}
	return platformhttp.AttributeError(err, TokenField)
}

// NewMissingIDError reports a send that Meta answered with neither an error nor a message ID.
func NewMissingIDError() error {
	return channel.NewError(channel.ClassUnknown, api.ErrorCodeDeliveryUnknown, "Meta's response has no message ID")
}
