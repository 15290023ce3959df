package inbox_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/testserver"
)

func encodePNG(t *testing.T) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 2, 2))))
	return content.Bytes()
}

func encodeOpusSecond(t *testing.T) []byte {
	content, err := exec.CommandContext(t.Context(), "ffmpeg", "-f", "lavfi", "-i", "sine=duration=1", "-c:a", "libopus", "-f", "ogg", "-").Output()
	require.NoError(t, err, "this test needs ffmpeg on PATH")
	return content
}

func (c testChat) receiveAttachment(kind api.AttachmentKind, reference string) api.Attachment {
	message := c.NewInboundText(customerID, "")
	message.ContentType, message.Attachments = api.ContentType(kind), []model.Attachment{{Kind: kind, Reference: reference}}
	c.Ingest(c.channel, message)
	c.WaitForIdle()
	return c.getLastMessage().Attachments[0]
}

func (c testChat) sendUpload(path, caption string, content []byte) channel.OutboundMessage {
	uploaded := testserver.Decode[api.Attachment](c.Agent.Upload(path, "upload", content))
	c.Agent.Post(c.path+"/messages", api.MessageInput{ClientID: uuid.New(), Text: &caption, FileIds: &[]uuid.UUID{*uploaded.FileID}}).RequireSuccess()
	c.WaitForIdle()
	return c.Connector.ListSent()[0]
}

func (c testChat) download(fileURL string) testserver.Response {
	return c.NewAnonymousClient().Get(strings.TrimPrefix(fileURL, c.URL))
}

func TestAttachment_IsDownloadedAndServed(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	attachment := chat.receiveAttachment(api.AttachmentKindImage, chat.Connector.AddMedia(encodePNG(t)))

	require.Equal(t, encodePNG(t), chat.download(attachment.URL).Body)
}

func TestAttachment_ThatThePlatformLostIsUnavailable(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	require.Equal(t, api.AttachmentStateUnavailable, chat.receiveAttachment(api.AttachmentKindImage, "expired").State)
}

func TestAttachment_OutlivesItsURL(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	attachment := chat.receiveAttachment(api.AttachmentKindImage, chat.Connector.AddMedia(encodePNG(t)))

	chat.Clock.Advance(30 * 24 * time.Hour)
	chat.RunPeriodicJobs()

	chat.download(attachment.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	chat.download(chat.getLastMessage().Attachments[0].URL).RequireSuccess()
}

func TestAttachment_IsGoneWithItsMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappQR)
	attachment := chat.receiveAttachment(api.AttachmentKindImage, chat.Connector.AddMedia(encodePNG(t)))

	chat.Ingest(chat.channel, channel.Deletion{TargetExternalID: chat.getLastMessage().ExternalID})

	chat.download(attachment.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestVoiceNote_IsStoredInAFormatThatIOSPlays(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	attachment := chat.receiveAttachment(api.AttachmentKindVoice, chat.Connector.AddMedia(encodeOpusSecond(t)))

	require.Equal(t, "audio/mp4", attachment.Mime)
	require.InDelta(t, 1000, *attachment.DurationMs, 100)
}

func TestVoiceNote_ReachesWhatsAppAsOpus(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)

	file := chat.sendUpload("/files?voice=true", "", encodeOpusSecond(t)).Files[0]

	require.Equal(t, api.AttachmentKindVoice, file.Kind)
	require.Contains(t, string(file.Content), "OpusHead")
}

func TestUpload_IsSentWithItsCaption(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	sent := chat.sendUpload("/files", "Oslo sofa", encodePNG(t))

	require.Equal(t, "Oslo sofa", sent.Text)
	require.Equal(t, encodePNG(t), sent.Files[0].Content)
}

func TestUpload_OfHTMLNamedAsAnImageIsServedAsADownload(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	uploaded := testserver.Decode[api.Attachment](chat.Agent.Upload("/files", "photo.png", []byte("<html><script>alert(1)</script></html>")))

	require.Equal(t, "attachment; filename=photo.png", chat.download(uploaded.URL).Header.Get("Content-Disposition"))
}

func TestUpload_RejectsARecordingThatIsNotAudio(t *testing.T) {
	server := testserver.Start(t)

	server.Agent.Upload("/files?voice=true", "voice.m4a", encodePNG(t)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeFileUnsupported)
}

func TestSendMessage_RejectsAFileOfAnotherOrganization(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	uploaded := testserver.Decode[api.Attachment](chat.CreateTeam("other.example").Agent.Upload("/files", "photo.png", encodePNG(t)))

	response := chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), FileIds: &[]uuid.UUID{*uploaded.FileID}})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
