package whatsappcloud

import (
	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
)

// classifyCode interprets a code from a response or from a failed status.
func classifyCode(code, _ int) (channel.ErrorClass, api.ErrorCode) {
	switch code {
	case 1, 131000, 131016, 131057, 133004:
		return channel.ClassRetryable, api.ErrorCodePlatformUnavailable
	case 130429, 131056:
		return channel.ClassRetryable, api.ErrorCodeRateLimited
	case 131047:
		return channel.ClassPermanent, api.ErrorCodeWindowClosed
	case 130472, 130497, 131021, 131026, 131030, 131049, 131062:
		return channel.ClassPermanent, api.ErrorCodeRecipientUnreachable
	case 131048:
		return channel.ClassPermanent, api.ErrorCodeAccountRestricted
	case 131050:
		return channel.ClassPermanent, api.ErrorCodeOptedOut
	case 131052, 131053:
		return channel.ClassPermanent, api.ErrorCodeMediaRejected
	case 131005:
		return channel.ClassReconnect, api.ErrorCodePermissionMissing
	case 33, 131045, 133010:
		return channel.ClassReconnect, api.ErrorCodeCredentialsInvalid
	case 131031, 131042:
		return channel.ClassReconnect, api.ErrorCodeAccountRestricted
	}
	if code >= 132000 && code <= 132999 {
		return channel.ClassPermanent, api.ErrorCodeTemplateRejected
	}
	return meta.ClassifyCommonCode(code)
}

// classifyPreparationError interprets the failure of a call that precedes the send. Whatever its
// outcome, the customer has received nothing.
func classifyPreparationError(err error, refusalCode api.ErrorCode) error {
	failure := channel.ClassifyError(err)
	switch {
	case failure.Class == channel.ClassUnknown:
		failure.Class, failure.Code = channel.ClassRetryable, api.ErrorCodePlatformUnavailable
	case failure.Code == api.ErrorCodeContentRejected:
		failure.Code = refusalCode
	}
	return failure
}
