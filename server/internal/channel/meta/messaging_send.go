package meta

import (
	"context"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

// BuildMessagingContent returns the "message" object of a Messenger or Instagram send. Meta fetches a file from its URL.
func BuildMessagingContent(outbound channel.OutboundMessage, attachmentType string) platformhttp.Object {
	if len(outbound.Files) == 0 {
		return platformhttp.Object{"text": outbound.Text}
	}
	return platformhttp.Object{
		"attachment": platformhttp.Object{"type": attachmentType, "payload": platformhttp.Object{"url": outbound.Files[0].URL}},
	}
}

// SendMessagingRequest adds the recipient, quote and tag of outbound to request, posts it to path and returns the message ID.
func (g Graph) SendMessagingRequest(ctx context.Context, account channel.Account, path string, outbound channel.OutboundMessage, request platformhttp.Object) (string, error) {
	request["recipient"] = platformhttp.Object{"id": outbound.RecipientID}
	if outbound.ReplyTo != nil && hasMessageID(outbound.ReplyTo.ExternalID) {
		request["reply_to"] = platformhttp.Object{"mid": outbound.ReplyTo.ExternalID}
	}
	if outbound.NeedsHumanAgentTag {
		request["messaging_type"], request["tag"] = "MESSAGE_TAG", "HUMAN_AGENT"
	}
	var response struct {
		MessageID string `json:"message_id"`
	}
	if err := g.Post(ctx, account, path, request, &response); err != nil {
		return "", err
	}
	if response.MessageID == "" {
		return "", NewMissingIDError()
	}
	return response.MessageID, nil
}

// ClassifyMessagingCode is the CodeClassifier of Messenger and Instagram. Their codes 10, 100 and
// 200 span several classes, so the subcode decides first.
func ClassifyMessagingCode(code, subcode int) (channel.ErrorClass, api.ErrorCode) {
	switch subcode {
	case 2018278, 2534022, 2018065:
		return channel.ClassPermanent, api.ErrorCodeWindowClosed
	case 1545041, 2018108, 2018001, 2534014:
		return channel.ClassPermanent, api.ErrorCodeRecipientUnreachable
	case 2018008, 2018047:
		return channel.ClassPermanent, api.ErrorCodeMediaRejected
	case 2018109:
		return channel.ClassPermanent, api.ErrorCodeMediaTooLarge
	case 2018300, 2534037:
		return channel.ClassPermanent, api.ErrorCodeChannelInUse
	case 2534041, 2534077, 2534013:
		return channel.ClassReconnect, api.ErrorCodePermissionMissing
	case 1893063, 2534029:
		return channel.ClassReconnect, api.ErrorCodeAccountRestricted
	}
	switch code {
	case -1, 1: // These can follow a successful send.
		return channel.ClassUnknown, api.ErrorCodeDeliveryUnknown
	case 10: // An unapproved feature, such as HUMAN_AGENT, leaves the rest of the channel working.
		return channel.ClassPermanent, api.ErrorCodePermissionMissing
	case 551:
		return channel.ClassPermanent, api.ErrorCodeRecipientUnreachable
	case 2018300:
		return channel.ClassPermanent, api.ErrorCodeChannelInUse
	}
	return ClassifyCommonCode(code)
}
