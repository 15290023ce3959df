package whatsappcloud

import (
	"context"
	"strings"

	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

// SendMessage implements channel.Connector.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, outbound channel.OutboundMessage) (string, error) {
	messageType, content, err := c.prepareContent(ctx, account, outbound)
	if err != nil {
		return "", err
	}
	request := buildSendRequest(outbound.RecipientID, messageType, content)
	request["biz_opaque_callback_data"] = outbound.Key
	if outbound.ReplyTo != nil {
		request["context"] = platformhttp.Object{"message_id": outbound.ReplyTo.ExternalID}
	}
	return c.postMessage(ctx, account, request)
}

// SetReaction implements channel.Reactor.
func (c *Connector) SetReaction(ctx context.Context, account channel.Account, target channel.Target, emoji string) error {
	content := platformhttp.Object{"message_id": target.ExternalID, "emoji": emoji}
	_, err := c.postMessage(ctx, account, buildSendRequest(target.RecipientID, "reaction", content))
	return err
}

func (c *Connector) prepareContent(ctx context.Context, account channel.Account, outbound channel.OutboundMessage) (messageType string, content platformhttp.Object, err error) {
	switch {
	case outbound.Template != nil:
		content, err = c.prepareTemplate(ctx, account, *outbound.Template)
		return "template", content, err
	case len(outbound.Files) > 0:
		return c.prepareMedia(ctx, account, outbound.Files[0], outbound.Text)
	}
	return "text", platformhttp.Object{"body": outbound.Text}, nil
}

func buildSendRequest(recipientID, messageType string, content platformhttp.Object) platformhttp.Object {
	recipientField := "to"
	if isBusinessScopedID := strings.Contains(recipientID, "."); isBusinessScopedID {
		recipientField = "recipient"
	}
	return platformhttp.Object{
		"messaging_product": "whatsapp", "recipient_type": "individual", recipientField: recipientID, "type": messageType, messageType: content,
	}
}

func (c *Connector) postMessage(ctx context.Context, account channel.Account, request platformhttp.Object) (messageID string, err error) {
	var response struct {
		Messages []struct {
			ID string `json:"id"`
		} `json:"messages"`
	}
	if err := c.graph.Post(ctx, account, meta.BuildPath(account.ExternalAccountID, "messages"), request, &response); err != nil {
		return "", err
	}
	if len(response.Messages) == 0 {
		return "", meta.NewMissingIDError()
	}
	return response.Messages[0].ID, nil
}
