package whatsappqr

import (
	"cmp"
	"context"
	"crypto/rand"
	"slices"
	"strings"
	"time"

	"go.mau.fi/whatsmeow/proto/waCommon"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/proto/waHistorySync"
	"go.mau.fi/whatsmeow/proto/waWeb"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/test/standin"
)

const lidPrefix = "11"

// GetPhoneJID returns the identifier that holds the customer's number.
func GetPhoneJID(customer standin.Customer) types.JID {
	return types.NewJID(customer.Number, types.DefaultUserServer)
}

// GetLID returns the customer's other identifier, which is not a phone number.
func GetLID(customer standin.Customer) types.JID {
	return types.NewJID(lidPrefix+customer.Number, types.HiddenUserServer)
}

func getCustomer(jid types.JID) standin.Customer {
	if jid.Server == types.HiddenUserServer {
		return standin.Customer{Number: strings.TrimPrefix(jid.User, lidPrefix)}
	}
	return standin.Customer{Number: jid.User}
}

// SendMessage implements standin.Platform.
func (a *Account) SendMessage(_ context.Context, customer standin.Customer, message standin.Message) (string, error) {
	message.ID, message.SentAt = rand.Text(), cmp.Or(message.SentAt, time.Now())
	a.AddMessage(customer, message)
	info := newCustomerInfo(customer)
	info.ID, info.Timestamp = message.ID, message.SentAt.Truncate(time.Second)
	if message.IsFromBusiness {
		info.MessageSource = types.MessageSource{Chat: info.Chat, Sender: a.getJID(), IsFromMe: true, RecipientAlt: GetLID(customer)}
		info.PushName = "Business"
	}
	a.EmitEvent(&events.Message{Info: info, Message: a.network.encodeMessage(message)})
	return message.ID, nil
}

// SendHistory delivers an existing chat, given oldest first, as the phone does after pairing.
func (a *Account) SendHistory(customer standin.Customer, messages ...standin.Message) {
	conversation := &waHistorySync.Conversation{ID: new(GetLID(customer).String()), PnJID: new(GetPhoneJID(customer).String()), Name: &customer.Name}
	for _, message := range messages {
		message.ID = cmp.Or(message.ID, rand.Text())
		a.AddMessage(customer, message)
		conversation.Messages = append(conversation.Messages, &waHistorySync.HistorySyncMsg{Message: &waWeb.WebMessageInfo{
			Key:              &waCommon.MessageKey{ID: &message.ID, FromMe: &message.IsFromBusiness},
			MessageTimestamp: new(uint64(message.SentAt.Unix())),
			Message:          a.network.encodeMessage(message),
		}})
	}
	slices.Reverse(conversation.Messages)
	a.EmitEvent(&events.HistorySync{Data: &waHistorySync.HistorySync{Conversations: []*waHistorySync.Conversation{conversation}}})
}

// EditMessage implements standin.Platform.
func (a *Account) EditMessage(_ context.Context, customer standin.Customer, messageID, text string) error {
	return a.sendAction(customer, &waE2E.Message{ProtocolMessage: &waE2E.ProtocolMessage{
		Type: waE2E.ProtocolMessage_MESSAGE_EDIT.Enum(), Key: &waCommon.MessageKey{ID: &messageID}, EditedMessage: &waE2E.Message{Conversation: &text},
	}})
}

// DeleteMessage implements standin.Platform.
func (a *Account) DeleteMessage(_ context.Context, customer standin.Customer, messageID string) error {
	return a.sendAction(customer, &waE2E.Message{ProtocolMessage: &waE2E.ProtocolMessage{
		Type: waE2E.ProtocolMessage_REVOKE.Enum(), Key: &waCommon.MessageKey{ID: &messageID},
	}})
}

// SetReaction implements standin.Platform.
func (a *Account) SetReaction(_ context.Context, customer standin.Customer, messageID, emoji string) error {
	return a.sendAction(customer, &waE2E.Message{ReactionMessage: &waE2E.ReactionMessage{Key: &waCommon.MessageKey{ID: &messageID}, Text: &emoji}})
}

// MarkRead implements standin.Platform.
func (a *Account) MarkRead(_ context.Context, customer standin.Customer) error {
	var messageIDs []string
	for _, message := range a.ListMessages(customer) {
		if message.IsFromBusiness {
			messageIDs = append(messageIDs, message.ID)
		}
	}
	a.EmitEvent(newReceipt(GetPhoneJID(customer), types.ReceiptTypeRead, messageIDs...))
	return nil
}

func (a *Account) sendAction(customer standin.Customer, action *waE2E.Message) error {
	if err := a.applyAction(customer, action, false); err != nil {
		return err
	}
	a.EmitEvent(&events.Message{Info: newCustomerInfo(customer), Message: action})
	return nil
}

// applyAction shows a reaction, an edit or a deletion in the customer's chat.
func (a *Account) applyAction(customer standin.Customer, action *waE2E.Message, isFromBusiness bool) error {
	reaction, change := action.GetReactionMessage(), action.GetProtocolMessage()
	_, err := a.UpdateMessage(customer, cmp.Or(reaction.GetKey(), change.GetKey()).GetID(), func(message *standin.Message) {
		switch {
		case reaction != nil && !isFromBusiness:
			message.CustomerReaction = reaction.GetText()
		case reaction != nil && reaction.GetKey().GetFromMe() == message.IsFromBusiness:
			message.BusinessReaction = reaction.GetText()
		case reaction != nil || isFromBusiness != message.IsFromBusiness:
			// A phone ignores an action that names the wrong author.
		case change.GetType() == waE2E.ProtocolMessage_MESSAGE_EDIT:
			message.Text, message.IsEdited = change.GetEditedMessage().GetConversation(), true
		default:
			message.Text, message.Files, message.IsDeleted = "", nil, true
		}
	})
	return err
}

// receiveMessage passes what the linked device sent to the customer's phone, which shows an ID once.
func (a *Account) receiveMessage(to types.JID, messageID string, raw *waE2E.Message) error {
	customer, content := getCustomer(to), (&events.Message{RawMessage: raw}).UnwrapRaw().Message
	if content.GetReactionMessage() != nil || content.GetProtocolMessage() != nil {
		return a.applyAction(customer, content, true)
	}
	if _, err := a.GetMessage(customer, messageID); err == nil {
		return nil
	}
	message, err := a.network.decodeMessage(content)
	if err != nil {
		return err
	}
	message.ID, message.IsFromBusiness, message.SentAt = messageID, true, time.Now()
	a.AddMessage(customer, message)
	go a.EmitEvent(newReceipt(to, types.ReceiptTypeDelivered, messageID))
	return nil
}

func newCustomerInfo(customer standin.Customer) types.MessageInfo {
	source := types.MessageSource{Chat: GetPhoneJID(customer), Sender: GetPhoneJID(customer), SenderAlt: GetLID(customer)}
	return types.MessageInfo{MessageSource: source, ID: rand.Text(), PushName: customer.Name, Timestamp: time.Now().Truncate(time.Second)}
}

func newReceipt(chat types.JID, receiptType types.ReceiptType, messageIDs ...string) *events.Receipt {
	return &events.Receipt{MessageSource: types.MessageSource{Chat: chat, Sender: chat}, Type: receiptType, MessageIDs: messageIDs}
}
