package channels_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

func TestMedia_ImageOverThePlatformsLimitGoesAsADocument(t *testing.T) {
	channelTypes := []api.ChannelType{api.ChannelTypeTelegram, api.ChannelTypeWhatsappCloud, api.ChannelTypeMessenger}
	runOnChannels(t, channelTypes, func(t *testing.T, f *fixture) {
		file := createImageFile(t)
		file.Content = append(file.Content, make([]byte, 10<<20)...)

		f.replyWithFile(f.receiveQuestion(), file, "")

		require.Equal(t, api.AttachmentKindDocument, f.getOnlyDelivered().Files[0].Kind)
	})
}

func TestMedia_InstagramRefusesADocumentThatIsNotAPDF(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	answer := f.replyWithFile(f.receiveQuestion(), standin.File{Name: "prices.txt", Content: []byte("Sofa: 500 USD")}, "")

	require.Equal(t, new(api.ErrorCodeMediaRejected), answer.FailureCode)
}

func TestMedia_FromInstagramIsLinkedAndNotStored(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	attachment := f.waitForAttachment(f.receive(standin.Message{Files: []standin.File{createImageFile(t)}}).Message)

	require.Nil(t, attachment.FileID)
	require.Contains(t, attachment.URL, f.Settings.Environment["INSTAGRAM_GRAPH_URL"]+"/cdn/")
}

func TestMedia_AtAPrivateAddressFromAWebhookIsNotFetched(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeMessenger, func(settings *testserver.Settings) {
		delete(settings.Environment, "ALLOWED_PRIVATE_NETWORKS")
	})

	attachment := f.waitForAttachment(f.receive(standin.Message{Files: []standin.File{pdfFile}}).Message)

	require.Equal(t, api.AttachmentStateUnavailable, attachment.State)
}

func TestMedia_OverTelegramsDownloadLimitIsUnavailable(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	video := standin.File{Kind: api.AttachmentKindVideo, MIME: "video/mp4", Content: make([]byte, 21<<20)}

	attachment := f.waitForAttachment(f.receive(standin.Message{Files: []standin.File{video}}).Message)

	require.Equal(t, api.AttachmentStateUnavailable, attachment.State)
}
