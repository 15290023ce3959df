package meta

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
)

// eventIDPrefix starts the external ID of an event that Meta gave no message ID.
const eventIDPrefix = "event:"

// MessagingParser reads the webhooks of Messenger and Instagram.
type MessagingParser struct {
	// KindsByAttachmentType lists the attachment types whose URL is a file. Any other URL is shown as a link.
	KindsByAttachmentType map[string]api.AttachmentKind
	// KeepsOnlyMediaURL is set where the platform's policy forbids storing a customer's media.
	KeepsOnlyMediaURL bool
}

// ParseWebhook implements channel.WebhookReceiver.
func (p MessagingParser) ParseWebhook(account channel.Account, header http.Header, body []byte) ([]channel.Event, error) {
	var webhook messagingWebhook
	if err := DecodeWebhook(account, header, body, &webhook); err != nil {
		return nil, err
	}
	var events []channel.Event
	for _, entry := range webhook.Entries {
		if entry.ID != account.ExternalAccountID {
			continue
		}
		for _, source := range slices.Concat(entry.Messaging, entry.Standby) {
			isEcho := source.Sender.ID == entry.ID || api.ToValue(source.Message).IsEcho
			events = append(events, p.convertEvent(source, isEcho)...)
		}
	}
	return events, nil
}

func (p MessagingParser) convertEvent(source messagingEvent, isEcho bool) []channel.Event {
	switch {
	case source.Message != nil:
		return p.convertMessage(source, isEcho)
	case source.Postback != nil:
		inbound := newInboundMessage(source, source.Postback.MessageID, source.Postback.Referral, isEcho)
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, source.Postback.Title
		return []channel.Event{inbound}
	case source.Referral != nil && source.Referral.AdID != "":
		// A customer who already has a thread tapped an ad. No later message names that ad.
		inbound := newInboundMessage(source, "", source.Referral, isEcho)
		inbound.ContentType = api.ContentTypeButtonReply
		return []channel.Event{inbound}
	case source.Reaction != nil:
		reaction := channel.Reaction{TargetExternalID: source.Reaction.MessageID, IsEcho: isEcho}
		if source.Reaction.Action != "unreact" {
			reaction.Emoji = source.Reaction.Emoji
		}
		return []channel.Event{reaction}
	case source.Edit != nil && source.Edit.Text != "":
		return []channel.Event{channel.Edit{
			TargetExternalID: source.Edit.MessageID, Text: source.Edit.Text, EditedAt: time.UnixMilli(source.TimestampMs), IsEcho: isEcho,
		}}
	case source.Delivery != nil:
		return convertReceipt(source, *source.Delivery, api.MessageStatusDelivered)
	case source.Read != nil:
		return convertReceipt(source, *source.Read, api.MessageStatusRead)
	}
	return nil
}

func (p MessagingParser) convertMessage(source messagingEvent, isEcho bool) []channel.Event {
	message := *source.Message
	if message.IsDeleted {
		return []channel.Event{channel.Deletion{TargetExternalID: message.ID, IsEcho: isEcho}}
	}
	inbound := newInboundMessage(source, message.ID, message.Referral, isEcho)
	inbound.ReplyToExternalID = message.ReplyTo.MessageID
	p.setContent(&inbound, message)
	if isEcho && message.Metadata != "" {
		// The metadata is our key, which identifies the send more exactly than the echo's content does.
		return []channel.Event{channel.Receipt{ExternalID: inbound.ExternalID, Key: message.Metadata, Status: api.MessageStatusSent}, inbound}
	}
	return []channel.Event{inbound}
}

func newInboundMessage(source messagingEvent, messageID string, nested *referral, isEcho bool) channel.InboundMessage {
	customerID := source.Sender.ID
	if isEcho {
		customerID = source.Recipient.ID
	}
	inbound := channel.InboundMessage{
		ExternalID: cmp.Or(messageID, fmt.Sprintf("%s%s:%d", eventIDPrefix, customerID, source.TimestampMs)),
		Customer:   channel.Customer{ExternalIDs: []string{customerID}},
		SentAt:     time.UnixMilli(source.TimestampMs),
		IsEcho:     isEcho,
	}
	if ad := api.ToValue(cmp.Or(nested, source.Referral)); ad != (referral{}) {
		inbound.Ad = &channel.AdReferral{ExternalID: ad.AdID, Headline: ad.AdContext.Title}
	}
	return inbound
}

func hasMessageID(externalID string) bool {
	return !strings.HasPrefix(externalID, eventIDPrefix)
}

// convertReceipt covers the named messages and all earlier ones. Instagram names only the last that was read.
func convertReceipt(source messagingEvent, reported receipt, status api.MessageStatus) []channel.Event {
	watermark := time.UnixMilli(cmp.Or(reported.WatermarkMs, source.TimestampMs))
	events := []channel.Event{channel.Receipt{CustomerExternalID: source.Sender.ID, Watermark: watermark, Status: status}}
	for _, messageID := range append(reported.MessageIDs, reported.MessageID) {
		if messageID != "" {
			events = append(events, channel.Receipt{ExternalID: messageID, Status: status})
		}
	}
	return events
}
