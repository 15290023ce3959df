package whatsappqr

import (
	"context"

	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/api"
	"karwan/internal/channel"
)

var statusesByReceiptType = map[types.ReceiptType]api.MessageStatus{
	types.ReceiptTypeDelivered: api.MessageStatusDelivered,
	types.ReceiptTypeRead:      api.MessageStatusRead,
	types.ReceiptTypePlayed:    api.MessageStatusRead,
}

// isPerson is false for groups, broadcasts, newsletters, bots and WhatsApp's own announcements.
func isPerson(jid types.JID) bool {
	isUser := jid.Server == types.DefaultUserServer || jid.Server == types.HiddenUserServer
	return isUser && !jid.IsBot() && jid != types.PSAJID
}

// findCustomer returns the other party of a chat. ok is false when that is not a person, or is the account itself.
func (s *session) findCustomer(ctx context.Context, info types.MessageInfo) (customer channel.Customer, ok bool) {
	chat, alias := info.Chat.ToNonAD(), info.RecipientAlt
	if !isPerson(chat) || info.IsFromMe && chat.User == info.Sender.User {
		return customer, false
	}
	if !info.IsFromMe {
		alias, customer.ProfileName = info.SenderAlt, info.PushName
	}
	// All organizations share the library's map. It is never asked for a LID's phone number, which
	// only another organization may have been given. The message is stored without an alias on an error.
	if alias.IsEmpty() && chat.Server == types.DefaultUserServer {
		alias, _ = s.devices.LIDMap.GetLIDForPN(ctx, chat)
	}
	for _, jid := range []types.JID{chat, alias.ToNonAD()} {
		if isPerson(jid) {
			customer.ExternalIDs = append(customer.ExternalIDs, jid.String())
		}
		if jid.Server == types.DefaultUserServer {
			customer.Phone, customer.Handle = "+"+jid.User, "+"+jid.User
		}
	}
	return customer, true
}

// convertMessage returns at most one event.
func (s *session) convertMessage(ctx context.Context, event *events.Message) []channel.Event {
	customer, ok := s.findCustomer(ctx, event.Info)
	if !ok {
		return nil
	}
	message := event.Message
	if message.GetSecretEncryptedMessage() != nil {
		// A message that cannot be decrypted becomes a placeholder.
		if decrypted, err := s.client.DecryptSecretEncryptedMessage(ctx, event); err == nil {
			message = (&events.Message{RawMessage: decrypted}).UnwrapRaw().Message
		}
	}
	if converted := convertContent(newInboundMessage(event.Info, customer), message); converted != nil {
		return []channel.Event{converted}
	}
	return nil
}

// convertUndecryptable returns a placeholder, which the inbox replaces if the sender's phone repeats the message.
func (s *session) convertUndecryptable(ctx context.Context, event *events.UndecryptableMessage) []channel.Event {
	customer, ok := s.findCustomer(ctx, event.Info)
	if !ok || event.DecryptFailMode == events.DecryptFailHide {
		return nil
	}
	return []channel.Event{newInboundMessage(event.Info, customer)}
}

func newInboundMessage(info types.MessageInfo, customer channel.Customer) channel.InboundMessage {
	return channel.InboundMessage{
		ExternalID: info.ID, Customer: customer, SentAt: info.Timestamp, IsEcho: info.IsFromMe, ContentType: api.ContentTypeUnsupported,
	}
}

// convertContent returns nil for a message that WhatsApp's own apps do not show in the chat.
func convertContent(inbound channel.InboundMessage, message *waE2E.Message) channel.Event {
	switch {
	case message.GetAssociatedChildMessage() != nil:
		return convertContent(inbound, message.GetAssociatedChildMessage().GetMessage())
	case message.GetReactionMessage() != nil:
		reaction := message.GetReactionMessage()
		return channel.Reaction{TargetExternalID: reaction.GetKey().GetID(), Emoji: reaction.GetText(), IsEcho: inbound.IsEcho}
	case message.GetProtocolMessage() != nil:
		return convertProtocolMessage(inbound, message.GetProtocolMessage())
	case !hasVisibleContent(message):
		return nil
	}
	applyContent(&inbound, message)
	return inbound
}

func convertProtocolMessage(inbound channel.InboundMessage, message *waE2E.ProtocolMessage) channel.Event {
	targetID := message.GetKey().GetID()
	switch message.GetType() {
	case waE2E.ProtocolMessage_REVOKE:
		return channel.Deletion{TargetExternalID: targetID, IsEcho: inbound.IsEcho}
	case waE2E.ProtocolMessage_MESSAGE_EDIT:
		applyContent(&inbound, message.GetEditedMessage())
		return channel.Edit{TargetExternalID: targetID, Text: inbound.Text, EditedAt: inbound.SentAt, IsEcho: inbound.IsEcho}
	}
	return nil
}

func convertReceipt(event *events.Receipt) []channel.Event {
	status, ok := statusesByReceiptType[event.Type]
	if !ok || event.IsFromMe || !isPerson(event.Chat) {
		return nil
	}
	return api.ToArray(event.MessageIDs, func(messageID types.MessageID) channel.Event {
		return channel.Receipt{ExternalID: messageID, Status: status}
	})
}
