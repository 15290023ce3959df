package meta

import (
	"cmp"
	"strings"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

func (p MessagingParser) setContent(inbound *channel.InboundMessage, message messagingMessage) {
	inbound.Text = message.Text
	if story := message.ReplyTo.Story; story != nil {
		inbound.ContentType = api.ContentTypeStoryReply
		p.addMedia(inbound, api.AttachmentKindImage, story.URL)
	}
	if message.QuickReply != nil {
		inbound.ContentType = api.ContentTypeButtonReply
	}
	for _, attachment := range message.Attachments {
		p.addAttachment(inbound, attachment)
	}
	inbound.ContentType = cmp.Or(inbound.ContentType, inferContentType(*inbound))
}

func (p MessagingParser) addAttachment(inbound *channel.InboundMessage, source attachment) {
	if source.Type == "story_mention" {
		inbound.ContentType = api.ContentTypeStoryReply
	}
	payload := source.Payload
	switch kind, isFile := p.KindsByAttachmentType[source.Type]; {
	case payload.StickerID != 0:
		p.addMedia(inbound, api.AttachmentKindSticker, payload.URL)
	case isFile:
		p.addMedia(inbound, kind, payload.URL)
	case payload.Coordinates != nil:
		inbound.Location = &api.Location{Latitude: payload.Coordinates.Latitude, Longitude: payload.Coordinates.Longitude}
	default:
		// With a text, the attachment is only the preview of a link in it.
		inbound.Text = cmp.Or(inbound.Text, strings.TrimSpace(payload.Title+"\n"+payload.URL))
	}
}

func (p MessagingParser) addMedia(inbound *channel.InboundMessage, kind api.AttachmentKind, mediaURL string) {
	switch {
	case mediaURL == "":
	case p.KeepsOnlyMediaURL:
		inbound.Attachments = append(inbound.Attachments, model.Attachment{Kind: kind, RemoteURL: mediaURL})
	default:
		inbound.Attachments = append(inbound.Attachments, model.Attachment{Kind: kind, Reference: mediaURL})
	}
}

func inferContentType(inbound channel.InboundMessage) api.ContentType {
	switch {
	case len(inbound.Attachments) > 0:
		return api.ContentType(inbound.Attachments[0].Kind)
	case inbound.Location != nil:
		return api.ContentTypeLocation
	case inbound.Text != "":
		return api.ContentTypeText
	}
	return api.ContentTypeUnsupported
}
