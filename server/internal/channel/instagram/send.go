package instagram

import (
	"context"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

const (
	messagesPath  = "/me/messages"
	maxImageBytes = 8 << 20
)

// SendMessage implements channel.Connector.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, outbound channel.OutboundMessage) (string, error) {
	attachmentType, err := selectAttachmentType(outbound.Files)
	if err != nil {
		return "", err
	}
	return c.graph.SendMessagingRequest(ctx, account, messagesPath, outbound,
		platformhttp.Object{"message": meta.BuildMessagingContent(outbound, attachmentType)})
}

// selectAttachmentType has no fallback to a document, because Instagram takes only PDF as one.
func selectAttachmentType(files []channel.OutboundFile) (string, error) {
	if len(files) == 0 {
		return "", nil
	}
	switch file := files[0]; {
	case file.Kind == api.AttachmentKindImage && len(file.Content) > maxImageBytes:
		return "", channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaTooLarge,
			"an Instagram image must be at most %d bytes, got %d", maxImageBytes, len(file.Content))
	case file.Kind == api.AttachmentKindImage, file.Kind == api.AttachmentKindVideo, file.Kind == api.AttachmentKindAudio:
		return string(file.Kind), nil
	case file.Kind == api.AttachmentKindVoice:
		return "audio", nil
	case file.MIME == "application/pdf":
		return "file", nil
	default:
		return "", channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "an Instagram document must be a PDF, got %s", file.MIME)
	}
}

// SetReaction implements channel.Reactor.
func (c *Connector) SetReaction(ctx context.Context, account channel.Account, target channel.Target, emoji string) error {
	action, payload := "unreact", platformhttp.Object{"message_id": target.ExternalID}
	if emoji != "" {
		action, payload["reaction"] = "react", emoji
	}
	return c.graph.Post(ctx, account, messagesPath,
		platformhttp.Object{"recipient": platformhttp.Object{"id": target.RecipientID}, "sender_action": action, "payload": payload}, nil)
}
