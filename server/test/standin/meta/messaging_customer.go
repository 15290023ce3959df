package meta

import (
	"context"

	"karwan/api"
	"karwan/test/standin"
)

const messageIDPrefix = "m_"

// MessagingRules is how Messenger and Instagram differ.
type MessagingRules struct {
	// Object is the webhook's "object" field.
	Object              string
	WindowClosedSubcode int
	HasDeliveryReceipts bool
	IsTextAllowed       func(text string) bool
	IsAllowedAsDocument func(mime string) bool
}

// MessagingAccount is what the accounts of Messenger and Instagram share.
type MessagingAccount struct {
	*Account
	rules MessagingRules
}

// NewMessagingAccount adds an account with the Send API and the subscription call to server.
func NewMessagingAccount(server *Server, name string, rules MessagingRules) *MessagingAccount {
	account := &MessagingAccount{Account: NewAccount(server, rules.Object, name), rules: rules}
	account.Handle("POST /me/messages", account.acceptSend)
	account.Handle("POST /"+account.ID+"/messages", account.acceptSend)
	account.HandleConstant("POST /"+account.ID+"/subscribed_apps", standin.Object{"success": true})
	return account
}

// SendMessage implements standin.Platform. Neither product has structured locations.
func (a *MessagingAccount) SendMessage(ctx context.Context, customer standin.Customer, message standin.Message) (string, error) {
	if message.Location != nil {
		return "", standin.ErrUnsupported
	}
	message = a.StoreMessage(customer, messageIDPrefix, message)
	return message.ID, a.postMessage(ctx, customer, message, "")
}

// EditMessage implements standin.Platform.
func (a *MessagingAccount) EditMessage(ctx context.Context, customer standin.Customer, messageID, text string) error {
	if _, err := a.RecordEdit(customer, messageID, text); err != nil {
		return err
	}
	return a.PostEvent(ctx, customer, "message_edit", standin.Object{"mid": messageID, "text": text, "num_edit": 1})
}

// SetReaction implements standin.Platform.
func (a *MessagingAccount) SetReaction(ctx context.Context, customer standin.Customer, messageID, emoji string) error {
	if err := a.RecordCustomerReaction(customer, messageID, emoji); err != nil {
		return err
	}
	if emoji == "" {
		return a.PostEvent(ctx, customer, "reaction", standin.Object{"mid": messageID, "action": "unreact"})
	}
	return a.PostEvent(ctx, customer, "reaction", standin.Object{"mid": messageID, "action": "react", "emoji": emoji})
}

// PostEvent posts a webhook with one event of kind, such as "read", that the customer caused just now.
func (a *MessagingAccount) PostEvent(ctx context.Context, customer standin.Customer, kind string, content standin.Object) error {
	return a.postEvent(ctx, customer.Number, a.ID, standin.Object{"timestamp": a.Server.Clock.Now().UnixMilli(), kind: content})
}

func (a *MessagingAccount) postMessage(ctx context.Context, customer standin.Customer, message standin.Message, metadata string) error {
	encoded := a.encodeMessage(message)
	event := standin.Object{"timestamp": message.SentAt.UnixMilli(), "message": encoded}
	if !message.IsFromBusiness {
		return a.postEvent(ctx, customer.Number, a.ID, event)
	}
	encoded["is_echo"], encoded["metadata"] = true, metadata
	return a.postEvent(ctx, a.ID, customer.Number, event)
}

func (a *MessagingAccount) postEvent(ctx context.Context, senderID, recipientID string, event standin.Object) error {
	event["sender"], event["recipient"] = standin.Object{"id": senderID}, standin.Object{"id": recipientID}
	entry := standin.Object{"id": a.ID, "time": a.Server.Clock.Now().UnixMilli(), "messaging": []standin.Object{event}}
	return a.PostWebhook(ctx, Webhook{Object: a.rules.Object, Entries: []standin.Object{entry}})
}

func (a *MessagingAccount) encodeMessage(message standin.Message) standin.Object {
	encoded := standin.Object{"mid": message.ID, "text": message.Text, "attachments": api.ToArray(message.Files, a.encodeAttachment)}
	if message.ReplyToID != "" {
		encoded["reply_to"] = standin.Object{"mid": message.ReplyToID}
	}
	if ad := message.Ad; ad != nil {
		encoded["referral"] = standin.Object{"source": "ADS", "ad_id": ad.ID, "ads_context_data": standin.Object{"ad_title": ad.Headline}}
	}
	return encoded
}

func (a *MessagingAccount) encodeAttachment(file standin.File) standin.Object {
	attachmentType := string(file.Kind)
	switch file.Kind {
	case api.AttachmentKindVoice:
		attachmentType = "audio"
	case api.AttachmentKindDocument:
		attachmentType = "file"
	}
	return standin.Object{"type": attachmentType, "payload": standin.Object{"url": a.Server.PublishFile(file)}}
}
