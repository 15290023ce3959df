// Package whatsappcloud is a stand-in for a number on the WhatsApp Cloud API that is also used in
// the WhatsApp Business app, so it has echoes, edits and deletions.
package whatsappcloud

import (
	"context"
	"crypto/rand"
	"net/http"
	"strconv"
	"sync"
	"time"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/meta"
)

const (
	messageIDPrefix = "wamid."
	// userIDPrefix and a customer's number make their business-scoped user ID.
	userIDPrefix = "IQ.77"
)

// Account is a business phone number. It implements standin.Platform.
type Account struct {
	*meta.Account
	businessAccountID string
	displayNumber     string
	filesByID         sync.Map
}

// AddAccount adds the number of the business called name to server.
func AddAccount(server *meta.Server, name string) *Account {
	account := &Account{
		Account:           meta.NewAccount(server, "whatsapp", name),
		businessAccountID: standin.DeriveID(name, "business-account"),
		displayNumber:     "964750" + standin.DeriveID(name, "display-number")[:7],
	}
	account.HandleConstant("GET /me", standin.Object{"id": standin.DeriveID(name, "system-user")})
	account.HandleConstant("GET /me/permissions", standin.Object{"data": []standin.Object{
		{"permission": "whatsapp_business_management", "status": "granted"}, {"permission": "whatsapp_business_messaging", "status": "granted"},
	}})
	account.HandleConstant("GET /"+account.businessAccountID+"/phone_numbers", standin.Object{"data": []standin.Object{
		{"id": account.ID, "display_phone_number": "+" + account.displayNumber, "verified_name": name},
	}})
	account.HandleConstant("POST /"+account.businessAccountID+"/subscribed_apps", standin.Object{"success": true})
	account.Handle("GET /"+account.businessAccountID+"/message_templates", listTemplates)
	account.Handle("POST /"+account.ID+"/messages", account.acceptSend)
	account.Handle("POST /"+account.ID+"/media", account.acceptUpload)
	account.Handle("GET /{fileID}", account.getMediaURL)
	account.Routes.HandleFunc("GET /whatsapp_business/attachments/{fileID}", func(writer http.ResponseWriter, request *http.Request) {
		meta.ServeFile(writer, request, &account.filesByID)
	})
	return account
}

// GetCredentials implements standin.Platform.
func (a *Account) GetCredentials() api.ChannelCredentials {
	credentials := a.Account.GetCredentials()
	credentials.BusinessAccountID, credentials.PhoneNumberID = new(a.businessAccountID), new(a.ID)
	return credentials
}

// SendMessage implements standin.Platform.
func (a *Account) SendMessage(ctx context.Context, customer standin.Customer, message standin.Message) (string, error) {
	if len(message.Files) > 1 {
		return "", standin.ErrUnsupported
	}
	message = a.StoreMessage(customer, messageIDPrefix, message)
	encoded := a.encodeContent(message)
	if message.ReplyToID != "" {
		encoded["context"] = standin.Object{"id": message.ReplyToID}
	}
	if ad := message.Ad; ad != nil {
		encoded["referral"] = standin.Object{"source_type": "ad", "source_id": ad.ID, "source_url": ad.URL, "headline": ad.Headline}
	}
	return message.ID, a.postMessage(ctx, customer, message, encoded)
}

// EditMessage implements standin.Platform.
func (a *Account) EditMessage(ctx context.Context, customer standin.Customer, messageID, text string) error {
	message, err := a.RecordEdit(customer, messageID, text)
	if err != nil {
		return err
	}
	return a.postAction(ctx, customer, "edit", standin.Object{"original_message_id": messageID, "message": a.encodeContent(message)})
}

// DeleteMessage implements standin.Platform.
func (a *Account) DeleteMessage(ctx context.Context, customer standin.Customer, messageID string) error {
	if _, err := a.RecordDeletion(customer, messageID); err != nil {
		return err
	}
	return a.postAction(ctx, customer, "revoke", standin.Object{"original_message_id": messageID})
}

// SetReaction implements standin.Platform.
func (a *Account) SetReaction(ctx context.Context, customer standin.Customer, messageID, emoji string) error {
	if err := a.RecordCustomerReaction(customer, messageID, emoji); err != nil {
		return err
	}
	reaction := standin.Object{"message_id": messageID}
	if emoji != "" {
		reaction["emoji"] = emoji
	}
	return a.postAction(ctx, customer, "reaction", reaction)
}

// MarkRead implements standin.Platform.
func (a *Account) MarkRead(ctx context.Context, customer standin.Customer) error {
	var statuses []standin.Object
	for _, message := range a.ListMessages(customer) {
		if message.IsFromBusiness {
			statuses = append(statuses, a.encodeStatus(customer, message.ID, "read", ""))
		}
	}
	return a.PostChange(ctx, "messages", standin.Object{"statuses": statuses})
}

// PostChange posts a webhook with one change of field. It adds the number's metadata to value.
func (a *Account) PostChange(ctx context.Context, field string, value standin.Object) error {
	value["messaging_product"] = "whatsapp"
	value["metadata"] = standin.Object{"display_phone_number": a.displayNumber, "phone_number_id": a.ID}
	entry := standin.Object{"id": a.businessAccountID, "changes": []standin.Object{{"field": field, "value": value}}}
	return a.PostWebhook(ctx, meta.Webhook{Object: "whatsapp_business_account", Entries: []standin.Object{entry}})
}

func (a *Account) postAction(ctx context.Context, customer standin.Customer, actionType string, content standin.Object) error {
	action := standin.Message{ID: messageIDPrefix + rand.Text(), SentAt: a.Server.Clock.Now()}
	return a.postMessage(ctx, customer, action, standin.Object{"type": actionType, actionType: content})
}

func (a *Account) postMessage(ctx context.Context, customer standin.Customer, message standin.Message, encoded standin.Object) error {
	encoded["id"], encoded["timestamp"] = message.ID, formatTimestamp(message.SentAt)
	if message.IsFromBusiness {
		encoded["from"], encoded["to"] = a.displayNumber, customer.Number
		return a.PostChange(ctx, "smb_message_echoes", standin.Object{"message_echoes": []standin.Object{encoded}})
	}
	encoded["from"], encoded["from_user_id"] = customer.Number, userIDPrefix+customer.Number
	sender := standin.Object{"wa_id": customer.Number, "user_id": userIDPrefix + customer.Number, "profile": standin.Object{"name": customer.Name}}
	return a.PostChange(ctx, "messages", standin.Object{"contacts": []standin.Object{sender}, "messages": []standin.Object{encoded}})
}

func (a *Account) encodeContent(message standin.Message) standin.Object {
	switch {
	case len(message.Files) > 0:
		file := message.Files[0]
		messageType := string(file.Kind)
		media := standin.Object{"id": a.storeFile(file), "mime_type": file.MIME, "filename": file.Name, "caption": message.Text}
		if file.Kind == api.AttachmentKindVoice {
			messageType, media["voice"] = "audio", true
		}
		return standin.Object{"type": messageType, messageType: media}
	case message.Location != nil:
		return standin.Object{"type": "location", "location": message.Location}
	}
	return standin.Object{"type": "text", "text": standin.Object{"body": message.Text}}
}

func (a *Account) encodeStatus(customer standin.Customer, messageID, status, callbackData string) standin.Object {
	return standin.Object{
		"id": messageID, "status": status, "recipient_id": customer.Number,
		"timestamp": formatTimestamp(a.Server.Clock.Now()), "biz_opaque_callback_data": callbackData,
	}
}

func formatTimestamp(instant time.Time) string {
	return strconv.FormatInt(instant.Unix(), 10)
}
