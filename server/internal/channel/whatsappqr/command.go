package whatsappqr

import (
	"context"
	"crypto/sha256"
	"fmt"

	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/types"

	"karwan/api"
	"karwan/internal/channel"
)

// messageIDBytes is the length of the digest in the IDs that the library generates.
const messageIDBytes = 9

// command is a call that needs the channel's connection. It has Message, Action or MediaReference.
type command struct {
	Message *channel.OutboundMessage
	// OwnNumber, set with Message, names the author of a quoted outbound message.
	OwnNumber      string
	Action         *action
	MediaReference string
}

type action struct {
	Type   api.MessageActionType
	Target channel.Target
	// Text is the new text of an edit, or the emoji of a reaction.
	Text string
}

// execute returns the content of a download, and nil for the other commands.
func (c command) execute(ctx context.Context, client Client) ([]byte, error) {
	switch {
	case c.Message != nil:
		return nil, sendMessage(ctx, client, *c.Message, c.OwnNumber)
	case c.Action != nil:
		return nil, sendAction(ctx, client, *c.Action)
	}
	return downloadMedia(ctx, client, c.MediaReference)
}

func deriveMessageID(key string) types.MessageID {
	digest := sha256.Sum256([]byte(key))
	return fmt.Sprintf("%s%X", whatsmeow.WebMessageIDPrefix, digest[:messageIDBytes])
}

func parseRecipient(recipientID string) (types.JID, error) {
	recipient, err := types.ParseJID(recipientID)
	if err != nil || !isPerson(recipient) {
		return recipient, channel.NewError(channel.ClassPermanent, api.ErrorCodeRecipientUnreachable, "the recipient is not a WhatsApp user ID")
	}
	return recipient, nil
}

func sendMessage(ctx context.Context, client Client, outbound channel.OutboundMessage, ownNumber string) error {
	recipient, err := parseRecipient(outbound.RecipientID)
	if err != nil {
		return err
	}
	message, err := buildMessage(ctx, client, outbound, buildQuote(outbound.ReplyTo, ownNumber))
	if err != nil {
		return err
	}
	_, err = client.SendMessage(ctx, recipient, message, whatsmeow.SendRequestExtra{ID: deriveMessageID(outbound.Key)})
	return classifySendError(ctx, client, recipient, err)
}

func buildMessage(ctx context.Context, client Client, outbound channel.OutboundMessage, quote *waE2E.ContextInfo) (*waE2E.Message, error) {
	switch {
	case len(outbound.Files) > 0:
		return uploadMedia(ctx, client, outbound.Files[0], api.ToOptional(outbound.Text), quote)
	case quote != nil:
		return &waE2E.Message{ExtendedTextMessage: &waE2E.ExtendedTextMessage{Text: &outbound.Text, ContextInfo: quote}}, nil
	}
	return &waE2E.Message{Conversation: &outbound.Text}, nil
}

func buildQuote(quoted *channel.Target, ownNumber string) *waE2E.ContextInfo {
	if quoted == nil {
		return nil
	}
	author := quoted.RecipientID
	if quoted.IsOutbound {
		author = types.NewJID(ownNumber, types.DefaultUserServer).String()
	}
	return &waE2E.ContextInfo{StanzaID: &quoted.ExternalID, Participant: &author, QuotedMessage: &waE2E.Message{Conversation: &quoted.Text}}
}

func sendAction(ctx context.Context, client Client, action action) error {
	chat, err := parseRecipient(action.Target.RecipientID)
	if err != nil {
		return err
	}
	message, err := buildAction(client, chat, action)
	if err != nil {
		return err
	}
	_, err = client.SendMessage(ctx, chat, message)
	return classifySendError(ctx, client, chat, err)
}

func buildAction(codec Codec, chat types.JID, action action) (*waE2E.Message, error) {
	author, messageID := chat, action.Target.ExternalID
	if action.Target.IsOutbound {
		author = types.EmptyJID // The library reads it as this account.
	}
	switch {
	case action.Type == api.MessageActionTypeReact:
		return codec.BuildReaction(chat, author, messageID, action.Text), nil
	case action.Type == api.MessageActionTypeDelete:
		return codec.BuildRevoke(chat, author, messageID), nil
	case action.Target.HasAttachment:
		// An edit carries the whole new message, and a sent file's keys are not stored.
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeEditRefused, "a caption cannot be edited")
	}
	return codec.BuildEdit(chat, messageID, &waE2E.Message{Conversation: &action.Text}), nil
}
