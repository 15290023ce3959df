package whatsappcloud

import (
	"cmp"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/model"
)

var statusesByName = map[string]api.MessageStatus{
	"sent":      api.MessageStatusSent,
	"delivered": api.MessageStatusDelivered,
	"read":      api.MessageStatusRead,
	"played":    api.MessageStatusRead,
	"failed":    api.MessageStatusFailed,
}

// ParseWebhook implements channel.WebhookReceiver.
func (c *Connector) ParseWebhook(account channel.Account, header http.Header, body []byte) ([]channel.Event, error) {
	var payload webhook
	if err := meta.DecodeWebhook(account, header, body, &payload); err != nil {
		return nil, err
	}
	var events []channel.Event
	for _, entry := range payload.Entries {
		for _, change := range entry.Changes {
			if change.Value.Metadata.PhoneNumberID == account.ExternalAccountID {
				events = append(events, convertChange(change.Value)...)
			}
		}
	}
	return events, nil
}

func convertChange(value changeValue) []channel.Event {
	var events []channel.Event
	for _, source := range value.Messages {
		events = append(events, convertMessage(source, buildCustomer(source.From, source.FromUserID, value.Senders), false))
	}
	for _, source := range value.Echoes {
		events = append(events, convertMessage(source, buildCustomer(source.To, source.ToUserID, value.Senders), true))
	}
	for _, source := range value.Statuses {
		if _, isKnown := statusesByName[source.Status]; isKnown {
			events = append(events, convertStatus(source))
		}
	}
	return events
}

// buildCustomer needs only one of number and userID: a customer with a username can hide their number.
func buildCustomer(number, userID string, senders []sender) channel.Customer {
	var customer channel.Customer
	for _, candidate := range senders {
		if (number != "" && candidate.Number == number) || (userID != "" && candidate.UserID == userID) {
			number, userID = cmp.Or(number, candidate.Number), cmp.Or(userID, candidate.UserID)
			customer.ProfileName = candidate.Profile.Name
			if candidate.Profile.Username != "" {
				customer.Handle = "@" + strings.TrimPrefix(candidate.Profile.Username, "@")
			}
		}
	}
	if number = strings.TrimPrefix(number, "+"); number != "" {
		customer.ExternalIDs, customer.Phone, customer.Handle = []string{number}, "+"+number, "+"+number
	}
	if userID != "" {
		customer.ExternalIDs = append(customer.ExternalIDs, userID)
	}
	return customer
}

func convertMessage(source message, customer channel.Customer, isEcho bool) channel.Event {
	seconds, _ := strconv.ParseInt(source.Timestamp, 10, 64) // The inbox replaces a time of 0 with its own.
	inbound := channel.InboundMessage{
		ExternalID: source.ID, Customer: customer, SentAt: time.Unix(seconds, 0), ReplyToExternalID: source.Context.ID, IsEcho: isEcho,
	}
	switch {
	case source.Type == "reaction":
		return channel.Reaction{TargetExternalID: source.Reaction.MessageID, Emoji: source.Reaction.Emoji, IsEcho: isEcho}
	case source.Revoke != nil:
		return channel.Deletion{TargetExternalID: source.Revoke.OriginalMessageID, IsEcho: isEcho}
	case source.Edit != nil:
		setContent(&inbound, source.Edit.Content)
		return channel.Edit{TargetExternalID: source.Edit.OriginalMessageID, Text: inbound.Text, EditedAt: inbound.SentAt, IsEcho: isEcho}
	case source.System != nil:
		return convertIdentityChange(inbound, source)
	}
	if ad := source.Referral; ad != nil {
		inbound.Ad = &channel.AdReferral{ExternalID: ad.SourceID, Headline: ad.Headline, URL: ad.SourceURL}
	}
	setContent(&inbound, source.content)
	return inbound
}

// convertIdentityChange lists the new and the old identifiers together, so that the conversation gets the new ones.
func convertIdentityChange(inbound channel.InboundMessage, source message) channel.InboundMessage {
	current := buildCustomer(source.System.Number, source.System.UserID, nil)
	current.ExternalIDs = slices.Concat(current.ExternalIDs, inbound.Customer.ExternalIDs, []string{source.System.PreviousUserID})
	inbound.Customer, inbound.ContentType, inbound.Text, inbound.IsAutomated = current, api.ContentTypeText, source.System.Body, true
	return inbound
}

func setContent(inbound *channel.InboundMessage, source content) {
	file := cmp.Or(source.Image, source.Video, source.Audio, source.Document, source.Sticker)
	buttonTitle := cmp.Or(source.Button.Text, source.Interactive.ButtonReply.Title, source.Interactive.ListReply.Title)
	switch kind := api.AttachmentKind(source.Type); {
	case source.Text.Body != "":
		inbound.ContentType, inbound.Text = api.ContentTypeText, source.Text.Body
	case file != nil && kind.Valid():
		if file.IsVoice {
			kind = api.AttachmentKindVoice
		}
		inbound.ContentType, inbound.Text = api.ContentType(kind), file.Caption
		inbound.Attachments = []model.Attachment{{Reference: file.ID, Kind: kind, MIME: file.MIME, Name: file.Name}}
	case source.Location != nil:
		inbound.ContentType, inbound.Location = api.ContentTypeLocation, source.Location
	case len(source.Contacts) > 0:
		inbound.ContentType, inbound.SharedContacts = api.ContentTypeContact, api.ToArray(source.Contacts, convertSharedContact)
	case buttonTitle != "":
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, buttonTitle
	default:
		inbound.ContentType, inbound.Text = api.ContentTypeUnsupported, source.Order.Text
	}
}

func convertSharedContact(source sharedContact) api.SharedContact {
	contact := api.SharedContact{Name: source.Name.Formatted}
	if len(source.Phones) > 0 {
		contact.Phone = source.Phones[0].Phone
	}
	return contact
}

func convertStatus(source status) channel.Receipt {
	receipt := channel.Receipt{ExternalID: source.MessageID, Key: source.Key, Status: statusesByName[source.Status]}
	if receipt.Status == api.MessageStatusFailed && len(source.Errors) > 0 {
		class, code := classifyCode(source.Errors[0].Code, 0)
		receipt.Failure = channel.NewError(class, code, "WhatsApp reported a failed status with error code %d", source.Errors[0].Code)
	}
	return receipt
}
