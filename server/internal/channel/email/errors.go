package email

import (
	"crypto/tls"
	"errors"
	"slices"

	"github.com/emersion/go-imap/v2"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/mail"
	"karwan/internal/netguard"
)

const (
	firstPermanentReplyCode = 500
	sizeExceededReplyCode   = 552
)

// temporaryIMAPCodes are the response codes of RFC 5530 after which the same command can succeed.
var temporaryIMAPCodes = []imap.ResponseCode{imap.ResponseCodeUnavailable, imap.ResponseCodeInUse, imap.ResponseCodeLimit}

func newFieldError(field string, class channel.ErrorClass, code api.ErrorCode, cause any) *channel.Error {
	failure := channel.NewError(class, code, "%s: %.200v", field, cause)
	failure.Field = field
	return failure
}

func (p protocol) classifyConnectionError(err error) *channel.Error {
	if netguard.IsProhibited(err) {
		return newFieldError(p.hostField, channel.ClassReconnect, api.ErrorCodeHostNotAllowed,
			"the host has a private address outside ALLOWED_PRIVATE_NETWORKS")
	}
	return newFieldError(p.hostField, channel.ClassRetryable, api.ErrorCodeHostUnreachable, err)
}

func (p protocol) classifyTLSError(err error) *channel.Error {
	if _, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return newFieldError(p.hostField, channel.ClassReconnect, api.ErrorCodeTLSFailed, err)
	}
	// A server that is restarting also breaks off a handshake.
	return newFieldError(p.securityField, channel.ClassRetryable, api.ErrorCodeTLSFailed, err)
}

// findRefusal returns the server's NO or BAD response in err, unless it is temporary.
func findRefusal(err error) (refusal *imap.Error, ok bool) {
	refusal, ok = errors.AsType[*imap.Error](err)
	return refusal, ok && refusal.Type != imap.StatusResponseTypeBye && !slices.Contains(temporaryIMAPCodes, refusal.Code)
}

func classifyLoginError(err error) *channel.Error {
	switch refusal, ok := findRefusal(err); {
	case !ok || refusal.Code == imap.ResponseCodeServerBug:
		return imapProtocol.classifyConnectionError(err)
	case refusal.Code == imap.ResponseCodeExpired:
		return newFieldError(passwordField, channel.ClassReconnect, api.ErrorCodeCredentialsExpired, "the password has expired")
	}
	return newFieldError(passwordField, channel.ClassReconnect, api.ErrorCodeCredentialsInvalid, "the IMAP server refused the login")
}

func classifySMTPError(err error) *channel.Error {
	failure, ok := errors.AsType[*mail.SMTPError](err)
	switch {
	case !ok || failure.Stage == mail.StageCommit && failure.GetReplyCode() == 0:
		return channel.ClassifyError(err)
	case failure.Stage == mail.StageConnect:
		return smtpProtocol.classifyConnectionError(err)
	case failure.Stage == mail.StageTLS:
		return smtpProtocol.classifyTLSError(err)
	case failure.GetReplyCode() < firstPermanentReplyCode && !errors.Is(err, mail.ErrNoPasswordAuth):
		return channel.NewError(channel.ClassRetryable, api.ErrorCodePlatformUnavailable, "%v", err)
	case failure.Stage == mail.StageAuth:
		return newFieldError(passwordField, channel.ClassReconnect, api.ErrorCodeCredentialsInvalid, err)
	}
	return channel.NewError(channel.ClassPermanent, getRejectionCode(failure), "%v", err)
}

func getRejectionCode(failure *mail.SMTPError) api.ErrorCode {
	switch {
	case failure.Stage == mail.StageSender:
		return api.ErrorCodePermissionMissing
	case failure.Stage == mail.StageRecipient:
		return api.ErrorCodeRecipientUnreachable
	case failure.GetReplyCode() == sizeExceededReplyCode:
		return api.ErrorCodeMediaTooLarge
	}
	return api.ErrorCodeContentRejected
}
