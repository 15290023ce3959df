package telegram

import (
	"cmp"
	"regexp"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// startPattern matches the message that a t.me/bot?start=parameter link sends.
var startPattern = regexp.MustCompile(`^/start ([\w-]{1,64})$`)

// convertUpdates returns the events of private chats. A group is not a customer.
func convertUpdates(updates []update) []channel.Event {
	var events []channel.Event
	for _, update := range updates {
		switch {
		case update.Message != nil && update.Message.isPrivate():
			events = append(events, convertMessage(*update.Message))
		case update.EditedMessage != nil && update.EditedMessage.isPrivate():
			events = append(events, convertEdit(*update.EditedMessage))
		case update.Reaction != nil && update.Reaction.isPrivate():
			events = append(events, convertReaction(*update.Reaction))
		case update.CallbackQuery != nil && update.CallbackQuery.Message.isPrivate():
			events = append(events, convertCallbackQuery(*update.CallbackQuery))
		}
	}
	return events
}

func convertMessage(source message) channel.InboundMessage {
	inbound := channel.InboundMessage{
		ExternalID: source.getExternalID(),
		Customer:   convertCustomer(source.messageKey, source.From),
		SentAt:     time.Unix(source.Date, 0),
		Text:       cmp.Or(source.Text, source.Caption),
	}
	if source.ReplyTo != nil {
		inbound.ReplyToExternalID = buildExternalID(source.getChatID(), source.ReplyTo.ID)
	}
	if match := startPattern.FindStringSubmatch(source.Text); match != nil {
		inbound.Ad = &channel.AdReferral{ExternalID: "telegram:" + match[1], Headline: match[1]}
	}
	setContent(&inbound, source)
	return inbound
}

func setContent(inbound *channel.InboundMessage, source message) {
	switch kind, media := findMedia(source); {
	case media != nil:
		inbound.ContentType = api.ContentType(kind)
		inbound.Attachments = []model.Attachment{{
			Reference: media.ID, Kind: kind, MIME: media.MIME, Name: media.Name,
			SizeBytes: media.SizeBytes, DurationMs: media.DurationSeconds * 1000,
		}}
	case source.Location != nil:
		inbound.ContentType = api.ContentTypeLocation
		inbound.Location = &api.Location{
			Latitude: source.Location.Latitude, Longitude: source.Location.Longitude, Name: source.Venue.Title, Address: source.Venue.Address,
		}
	case source.Contact != nil:
		inbound.ContentType = api.ContentTypeContact
		inbound.SharedContacts = []api.SharedContact{{Name: source.Contact.getName(), Phone: source.Contact.PhoneNumber}}
	case source.Text == "":
		inbound.ContentType = api.ContentTypeUnsupported
	case source.Story != nil:
		inbound.ContentType = api.ContentTypeStoryReply
	default:
		inbound.ContentType = api.ContentTypeText
	}
}

func findMedia(source message) (api.AttachmentKind, *file) {
	video := cmp.Or(source.Video, source.VideoNote, source.Animation)
	switch {
	case len(source.Photo) > 0:
		return api.AttachmentKindImage, &source.Photo[len(source.Photo)-1] // The sizes ascend.
	case video != nil:
		return api.AttachmentKindVideo, video
	case source.Voice != nil:
		return api.AttachmentKindVoice, source.Voice
	case source.Audio != nil:
		return api.AttachmentKindAudio, source.Audio
	case source.Sticker != nil && (source.Sticker.IsAnimated || source.Sticker.IsVideo):
		// The app cannot draw Lottie or WebM stickers.
		return api.AttachmentKindSticker, cmp.Or(source.Sticker.Thumbnail, &source.Sticker.file)
	case source.Sticker != nil:
		return api.AttachmentKindSticker, &source.Sticker.file
	}
	return api.AttachmentKindDocument, source.Document
}

func convertCustomer(key messageKey, sender user) channel.Customer {
	sender = cmp.Or(sender, key.Chat.user)
	return channel.Customer{ExternalIDs: []string{key.getChatID()}, ProfileName: sender.getName(), Handle: sender.getHandle()}
}

func convertEdit(source message) channel.Edit {
	return channel.Edit{
		TargetExternalID: source.getExternalID(), Text: cmp.Or(source.Text, source.Caption), EditedAt: time.Unix(source.EditDate, 0),
	}
}

func convertReaction(source reactionUpdate) channel.Reaction {
	reaction := channel.Reaction{TargetExternalID: source.getExternalID()}
	for _, added := range source.NewReactions {
		reaction.Emoji = cmp.Or(added.Emoji, reaction.Emoji)
	}
	return reaction
}

func convertCallbackQuery(query callbackQuery) channel.InboundMessage {
	return channel.InboundMessage{
		ExternalID:        "callback-" + query.ID,
		Customer:          convertCustomer(query.Message, query.From),
		ContentType:       api.ContentTypeButtonReply,
		Text:              query.Data,
		ReplyToExternalID: query.Message.getExternalID(),
	}
}
