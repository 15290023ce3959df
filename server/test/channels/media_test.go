package channels_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

func createOversizedImageFile(t *testing.T) standin.File {
	file := createImageFile(t)
	file.Content = append(file.Content, make([]byte, 10<<20)...)
	return file
}

func TestMedia_ImageOverThePlatformsLimitGoesAsADocument(t *testing.T) {
	channelTypes := []api.ChannelType{api.ChannelTypeTelegram, api.ChannelTypeMessenger}
	runOnChannels(t, channelTypes, func(t *testing.T, f *fixture) {
		f.replyWithFile(f.receiveQuestion(), createOversizedImageFile(t), "")

		require.Equal(t, api.AttachmentKindDocument, f.getOnlyDelivered().Files[0].Kind)
	})
}

func TestMedia_WhatsAppCloudRefusesAnImageOverItsLimit(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	answer := f.replyWithFile(f.receiveQuestion(), createOversizedImageFile(t), "")

	require.Equal(t, new(api.ErrorCodeMediaTooLarge), answer.FailureCode)
}

func TestMedia_WhatsAppCloudRefusesAnUnsupportedDocumentType(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	answer := f.replyWithFile(f.receiveQuestion(), standin.File{Name: "catalog.zip", Content: []byte("PK\x03\x04catalog")}, "")

	require.Equal(t, new(api.ErrorCodeMediaRejected), answer.FailureCode)
}

func TestMedia_WhatsAppCloudSendsACSVFileAsPlainText(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	content := []byte("item,price\nsofa,500\nbed,700\n")

	f.replyWithFile(f.receiveQuestion(), standin.File{Name: "prices.csv", Content: content}, "")

	expected := standin.File{Kind: api.AttachmentKindDocument, Name: "prices.csv", MIME: "text/plain", Content: content}
	require.Equal(t, []standin.File{expected}, f.getOnlyDelivered().Files)
}

func TestMedia_InstagramRefusesADocumentThatIsNotAPDF(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	answer := f.replyWithFile(f.receiveQuestion(), standin.File{Name: "prices.txt", Content: []byte("Sofa: 500 USD")}, "")

	require.Equal(t, new(api.ErrorCodeMediaRejected), answer.FailureCode)
}

func TestMedia_FromInstagramIsLinkedAndNotStored(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	attachment := f.waitForAttachment(f.receiveMessage(standin.Message{Files: []standin.File{createImageFile(t)}}).Message)

	require.Nil(t, attachment.FileID)
	require.Contains(t, attachment.URL, f.Settings.Environment["INSTAGRAM_GRAPH_URL"]+"/cdn/")
}

func TestMedia_AtAPrivateAddressFromAWebhookIsNotFetched(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeMessenger, func(settings *testserver.Settings) {
		delete(settings.Environment, "ALLOWED_PRIVATE_NETWORKS")
	})

	attachment := f.waitForAttachment(f.receiveMessage(standin.Message{Files: []standin.File{pdfFile}}).Message)

	require.Equal(t, api.AttachmentStateUnavailable, attachment.State)
}

func TestMedia_OverTelegramsDownloadLimitIsUnavailable(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	video := standin.File{Kind: api.AttachmentKindVideo, MIME: "video/mp4", Content: make([]byte, 21<<20)}

	attachment := f.waitForAttachment(f.receiveMessage(standin.Message{Files: []standin.File{video}}).Message)

	require.Equal(t, api.AttachmentStateUnavailable, attachment.State)
}
