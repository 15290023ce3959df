package whatsappqr

import (
	"cmp"
	"math"
	"regexp"
	"slices"

	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/types"
	"google.golang.org/protobuf/reflect/protoreflect"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// invisibleFields carry keys, or change another message. An album's files follow as messages of their own.
var invisibleFields = []protoreflect.Name{
	"messageContextInfo", "senderKeyDistributionMessage", "fastRatchetKeySenderKeyDistributionMessage", "stickerSyncRmrMessage",
	"albumMessage", "pollUpdateMessage", "keepInChatMessage", "pinInChatMessage", "encReactionMessage", "encEventResponseMessage",
}

var vCardPhonePattern = regexp.MustCompile(`(?im)^(?:\w+\.)?TEL[^:\n]*:([^\r\n]+)`)

func hasVisibleContent(message *waE2E.Message) (isVisible bool) {
	message.ProtoReflect().Range(func(field protoreflect.FieldDescriptor, _ protoreflect.Value) bool {
		isVisible = !slices.Contains(invisibleFields, field.Name())
		return !isVisible
	})
	// An unknown field is a kind of message that is newer than the library.
	return isVisible || len(message.ProtoReflect().GetUnknown()) > 0
}

// applyContent leaves inbound a placeholder when the message is of no known kind.
func applyContent(inbound *channel.InboundMessage, message *waE2E.Message) {
	// Each function returns the context of the kinds that it knows, and nil for the others.
	contextInfo := cmp.Or(applyText(inbound, message), applyMedia(inbound, message), applySharedItem(inbound, message))
	inbound.ReplyToExternalID = contextInfo.GetStanzaID()
	if contextInfo.GetRemoteJID() == types.StatusBroadcastJID.String() && inbound.ContentType == api.ContentTypeText {
		inbound.ContentType = api.ContentTypeStoryReply
	}
	// A link preview uses the same field, without a source.
	if ad := contextInfo.GetExternalAdReply(); ad.GetSourceID() != "" || ad.GetCtwaClid() != "" {
		inbound.Ad = &channel.AdReferral{ExternalID: ad.GetSourceID(), Headline: ad.GetTitle(), URL: ad.GetSourceURL()}
	}
}

func applyText(inbound *channel.InboundMessage, message *waE2E.Message) *waE2E.ContextInfo {
	switch {
	case message.GetConversation() != "":
		inbound.ContentType, inbound.Text = api.ContentTypeText, message.GetConversation()
	case message.GetExtendedTextMessage() != nil:
		inbound.ContentType, inbound.Text = api.ContentTypeText, message.GetExtendedTextMessage().GetText()
		return message.GetExtendedTextMessage().GetContextInfo()
	case message.GetButtonsResponseMessage() != nil:
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, message.GetButtonsResponseMessage().GetSelectedDisplayText()
		return message.GetButtonsResponseMessage().GetContextInfo()
	case message.GetTemplateButtonReplyMessage() != nil:
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, message.GetTemplateButtonReplyMessage().GetSelectedDisplayText()
		return message.GetTemplateButtonReplyMessage().GetContextInfo()
	case message.GetListResponseMessage() != nil:
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, message.GetListResponseMessage().GetTitle()
		return message.GetListResponseMessage().GetContextInfo()
	case message.GetInteractiveResponseMessage() != nil:
		inbound.ContentType, inbound.Text = api.ContentTypeButtonReply, message.GetInteractiveResponseMessage().GetBody().GetText()
		return message.GetInteractiveResponseMessage().GetContextInfo()
	}
	return nil
}

func applyMedia(inbound *channel.InboundMessage, message *waE2E.Message) (contextInfo *waE2E.ContextInfo) {
	attach := func(kind api.AttachmentKind, file mediaMessage, caption string) *model.Attachment {
		contextInfo = file.GetContextInfo()
		inbound.ContentType, inbound.Text, inbound.Attachments = api.ContentType(kind), caption, []model.Attachment{newAttachment(kind, file)}
		return &inbound.Attachments[0]
	}
	image, audio, document := message.GetImageMessage(), message.GetAudioMessage(), message.GetDocumentMessage()
	switch video := cmp.Or(message.GetVideoMessage(), message.GetPtvMessage()); {
	case image.GetViewOnce() || video.GetViewOnce() || audio.GetViewOnce():
		// Its sender does not expect the file to be stored.
	case image != nil:
		attach(api.AttachmentKindImage, image, image.GetCaption())
	case video != nil:
		attach(api.AttachmentKindVideo, video, video.GetCaption()).DurationMs = int(video.GetSeconds()) * millisecondsPerSecond
	case audio.GetPTT():
		attach(api.AttachmentKindVoice, audio, "").DurationMs = int(audio.GetSeconds()) * millisecondsPerSecond
	case audio != nil:
		attach(api.AttachmentKindAudio, audio, "").DurationMs = int(audio.GetSeconds()) * millisecondsPerSecond
	case document != nil:
		attach(api.AttachmentKindDocument, document, document.GetCaption()).Name = document.GetFileName()
	case message.GetStickerMessage() != nil:
		attach(api.AttachmentKindSticker, message.GetStickerMessage(), "")
	}
	return contextInfo
}

func applySharedItem(inbound *channel.InboundMessage, message *waE2E.Message) *waE2E.ContextInfo {
	switch {
	case message.GetLocationMessage() != nil:
		shared := message.GetLocationMessage()
		applyLocation(inbound, api.Location{
			Latitude: shared.GetDegreesLatitude(), Longitude: shared.GetDegreesLongitude(), Name: shared.GetName(), Address: shared.GetAddress(),
		})
		return shared.GetContextInfo()
	case message.GetLiveLocationMessage() != nil:
		shared := message.GetLiveLocationMessage()
		applyLocation(inbound, api.Location{Latitude: shared.GetDegreesLatitude(), Longitude: shared.GetDegreesLongitude(), Name: shared.GetCaption()})
		return shared.GetContextInfo()
	case message.GetContactMessage() != nil:
		inbound.ContentType, inbound.SharedContacts = api.ContentTypeContact, []api.SharedContact{convertContact(message.GetContactMessage())}
		return message.GetContactMessage().GetContextInfo()
	case message.GetContactsArrayMessage() != nil:
		inbound.ContentType, inbound.SharedContacts = api.ContentTypeContact, api.ToArray(message.GetContactsArrayMessage().GetContacts(), convertContact)
		return message.GetContactsArrayMessage().GetContextInfo()
	}
	return nil
}

// applyLocation ignores impossible coordinates, among them NaN, which JSON cannot store.
func applyLocation(inbound *channel.InboundMessage, location api.Location) {
	const maxLatitude, maxLongitude = 90, 180
	if math.Abs(location.Latitude) <= maxLatitude && math.Abs(location.Longitude) <= maxLongitude {
		inbound.ContentType, inbound.Location = api.ContentTypeLocation, &location
	}
}

func convertContact(contact *waE2E.ContactMessage) api.SharedContact {
	converted := api.SharedContact{Name: contact.GetDisplayName()}
	if match := vCardPhonePattern.FindStringSubmatch(contact.GetVcard()); match != nil {
		converted.Phone = match[1]
	}
	return converted
}
