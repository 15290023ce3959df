package whatsappqr

import (
	"encoding/json"
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"google.golang.org/protobuf/proto"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/media"
)

var messagesByContentType = map[api.ContentType][]*waE2E.Message{
	api.ContentTypeText: {{Conversation: new("سڵاو")}, {ExtendedTextMessage: &waE2E.ExtendedTextMessage{Text: new("سڵاو")}}},
	api.ContentTypeImage: {
		{ImageMessage: &waE2E.ImageMessage{}, MessageContextInfo: &waE2E.MessageContextInfo{}},
		{AssociatedChildMessage: &waE2E.FutureProofMessage{Message: &waE2E.Message{ImageMessage: &waE2E.ImageMessage{}}}},
	},
	api.ContentTypeVideo:      {{VideoMessage: &waE2E.VideoMessage{}}, {PtvMessage: &waE2E.VideoMessage{}}},
	api.ContentTypeAudio:      {{AudioMessage: &waE2E.AudioMessage{}}},
	api.ContentTypeVoice:      {{AudioMessage: &waE2E.AudioMessage{PTT: new(true)}}},
	api.ContentTypeDocument:   {{DocumentMessage: &waE2E.DocumentMessage{}}},
	api.ContentTypeSticker:    {{StickerMessage: &waE2E.StickerMessage{}}},
	api.ContentTypeLocation:   {{LocationMessage: &waE2E.LocationMessage{DegreesLatitude: new(36.19)}}, {LiveLocationMessage: &waE2E.LiveLocationMessage{}}},
	api.ContentTypeContact:    {{ContactMessage: &waE2E.ContactMessage{}}, {ContactsArrayMessage: &waE2E.ContactsArrayMessage{}}},
	api.ContentTypeStoryReply: {{ExtendedTextMessage: &waE2E.ExtendedTextMessage{ContextInfo: &waE2E.ContextInfo{RemoteJID: new("status@broadcast")}}}},
	api.ContentTypeButtonReply: {
		{ButtonsResponseMessage: &waE2E.ButtonsResponseMessage{}}, {ListResponseMessage: &waE2E.ListResponseMessage{}},
		{TemplateButtonReplyMessage: &waE2E.TemplateButtonReplyMessage{}}, {InteractiveResponseMessage: &waE2E.InteractiveResponseMessage{}},
	},
	api.ContentTypeUnsupported: {
		{PollCreationMessageV3: &waE2E.PollCreationMessage{}},
		{ImageMessage: &waE2E.ImageMessage{ViewOnce: new(true)}},
		{LocationMessage: &waE2E.LocationMessage{DegreesLatitude: new(math.NaN())}},
	},
}

var placeholder = channel.InboundMessage{ContentType: api.ContentTypeUnsupported}

func convertInbound(t *testing.T, message *waE2E.Message) channel.InboundMessage {
	inbound, ok := convertContent(placeholder, message).(channel.InboundMessage)
	require.True(t, ok, message)
	return inbound
}

func TestConvertContent_RecognizesEachKind(t *testing.T) {
	for expected, messages := range messagesByContentType {
		for _, message := range messages {
			require.Equal(t, expected, convertInbound(t, message).ContentType, message)
		}
	}
}

func TestConvertContent_DropsMessagesThatChatsDoNotShow(t *testing.T) {
	for _, message := range []*waE2E.Message{
		nil,
		{SenderKeyDistributionMessage: &waE2E.SenderKeyDistributionMessage{}, MessageContextInfo: &waE2E.MessageContextInfo{}},
		{AlbumMessage: &waE2E.AlbumMessage{}},
		{ProtocolMessage: &waE2E.ProtocolMessage{Type: waE2E.ProtocolMessage_EPHEMERAL_SETTING.Enum()}},
	} {
		require.Nil(t, convertContent(placeholder, message), message)
	}
}

func TestInvisibleFields_ExistInLibrary(t *testing.T) {
	for _, name := range invisibleFields {
		require.NotNil(t, (&waE2E.Message{}).ProtoReflect().Descriptor().Fields().ByName(name), name)
	}
}

func TestConvertContent_ReadsPhoneOfSharedContact(t *testing.T) {
	vCard := "BEGIN:VCARD\r\nFN:Dilan\r\nitem1.TEL;waid=9647501234567:+964 750 123 4567\r\nEND:VCARD"

	actual := convertInbound(t, &waE2E.Message{ContactMessage: &waE2E.ContactMessage{DisplayName: new("Dilan"), Vcard: &vCard}})

	require.Equal(t, []api.SharedContact{{Name: "Dilan", Phone: "+964 750 123 4567"}}, actual.SharedContacts)
}

func TestConvertContent_DoesNotReferenceOversizedFile(t *testing.T) {
	actual := convertInbound(t, &waE2E.Message{DocumentMessage: &waE2E.DocumentMessage{FileLength: new(uint64(media.MaxDownloadBytes + 1))}})

	require.Empty(t, actual.Attachments[0].Reference)
}

func FuzzConvertContent(f *testing.F) {
	for _, messages := range messagesByContentType {
		encoded, err := proto.Marshal(messages[0])
		require.NoError(f, err)
		f.Add(encoded)
	}
	f.Fuzz(func(t *testing.T, encoded []byte) {
		var message waE2E.Message
		if proto.Unmarshal(encoded, &message) == nil {
			_, err := json.Marshal(convertContent(placeholder, &message))
			require.NoError(t, err)
		}
	})
}
