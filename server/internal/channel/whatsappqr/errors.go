package whatsappqr

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

// restrictedServerCode means that the account may not write to new contacts for now.
const restrictedServerCode = 463

var errLoggedOut = channel.NewError(channel.ClassReconnect, api.ErrorCodeLoggedOut, "the device is no longer linked to the phone")

var permanentDownloadErrors = []error{
	whatsmeow.ErrMediaDownloadFailedWith403, whatsmeow.ErrMediaDownloadFailedWith404, whatsmeow.ErrMediaDownloadFailedWith410,
	whatsmeow.ErrInvalidMediaSHA256, whatsmeow.ErrInvalidMediaHMAC, whatsmeow.ErrNoURLPresent,
}

func classifyDisconnect(event events.PermanentDisconnect) error {
	class, code := channel.ClassReconnect, api.ErrorCodePlatformUnavailable
	switch event.(type) {
	case *events.LoggedOut:
		return errLoggedOut
	case *events.TemporaryBan:
		code = api.ErrorCodeAccountRestricted
	case *events.StreamReplaced:
		code = api.ErrorCodeChannelInUse
	case *events.ClientOutdated:
		code = api.ErrorCodeClientOutdated
	default:
		class = channel.ClassRetryable
	}
	return channel.NewError(class, code, "WhatsApp closed the connection: %s", event.PermanentDisconnectDescription())
}

// classifySendError treats an unknown outcome as retryable, since the next attempt has the same message ID.
func classifySendError(ctx context.Context, client Client, recipient types.JID, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, whatsmeow.ErrServerReturnedError):
		return classifyServerError(err)
	case errors.Is(err, whatsmeow.ErrMessageTimedOut), errors.Is(err, context.DeadlineExceeded):
		return channel.NewError(channel.ClassRetryable, api.ErrorCodeDeliveryUnknown, "%v", err)
	case isUnregistered(ctx, client, recipient):
		return channel.NewError(channel.ClassPermanent, api.ErrorCodeRecipientUnreachable, "the number is not on WhatsApp")
	}
	return newUnavailableError(err)
}

// classifyServerError reads the code from the error's text, which is the only form that the library gives.
func classifyServerError(err error) error {
	_, digits, _ := strings.Cut(err.Error(), whatsmeow.ErrServerReturnedError.Error()+" ")
	switch serverCode, _ := strconv.Atoi(digits); {
	case serverCode == restrictedServerCode:
		return channel.NewError(channel.ClassPermanent, api.ErrorCodeAccountRestricted, "%v", err)
	case serverCode == http.StatusTooManyRequests || serverCode >= http.StatusInternalServerError:
		return newUnavailableError(err)
	}
	return channel.NewError(channel.ClassPermanent, api.ErrorCodeContentRejected, "%v", err)
}

// isUnregistered is asked only after a failure: the library has no distinct error for such a number.
func isUnregistered(ctx context.Context, client Client, recipient types.JID) bool {
	if recipient.Server != types.DefaultUserServer {
		return false
	}
	results, err := client.IsOnWhatsApp(ctx, []string{"+" + recipient.User})
	return err == nil && len(results) == 1 && !results[0].IsIn
}

func classifyDownloadError(err error) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	if isTooLarge || slices.ContainsFunc(permanentDownloadErrors, func(target error) bool { return errors.Is(err, target) }) {
		return channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "%v", err)
	}
	return newUnavailableError(err)
}

func newUnavailableError(cause error) error {
	return channel.NewError(channel.ClassRetryable, api.ErrorCodePlatformUnavailable, "%v", platformhttp.StripURL(cause))
}
