package whatsappqr

import (
	"context"
	"encoding/json"

	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waE2E"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/media"
	"karwan/internal/model"
)

const (
	voiceMIME             = "audio/ogg; codecs=opus"
	millisecondsPerSecond = 1000
)

// mediaMessage is what the library's image, video, audio, document and sticker messages share.
type mediaMessage interface {
	whatsmeow.DownloadableMessage
	GetMimetype() string
	GetFileLength() uint64
	GetContextInfo() *waE2E.ContextInfo
}

// mediaReference is the JSON in an attachment's Reference. It implements whatsmeow.DownloadableMessage.
type mediaReference struct {
	MediaType     whatsmeow.MediaType `json:"mediaType"`
	DirectPath    string              `json:"directPath"`
	MediaKey      []byte              `json:"mediaKey"`
	FileSHA256    []byte              `json:"fileSha256"`
	FileEncSHA256 []byte              `json:"fileEncSha256"`
}

func (r mediaReference) GetMediaType() whatsmeow.MediaType { return r.MediaType }
func (r mediaReference) GetDirectPath() string             { return r.DirectPath }
func (r mediaReference) GetMediaKey() []byte               { return r.MediaKey }
func (r mediaReference) GetFileSHA256() []byte             { return r.FileSHA256 }
func (r mediaReference) GetFileEncSHA256() []byte          { return r.FileEncSHA256 }

// newAttachment returns an unavailable attachment for a file that is too large to store.
func newAttachment(kind api.AttachmentKind, message mediaMessage) model.Attachment {
	attachment := model.Attachment{Kind: kind, MIME: message.GetMimetype()}
	if message.GetFileLength() > media.MaxDownloadBytes {
		return attachment
	}
	// A struct of strings and bytes always encodes.
	reference, _ := json.Marshal(mediaReference{
		MediaType:     whatsmeow.GetMediaType(message),
		DirectPath:    message.GetDirectPath(),
		MediaKey:      message.GetMediaKey(),
		FileSHA256:    message.GetFileSHA256(),
		FileEncSHA256: message.GetFileEncSHA256(),
	})
	attachment.Reference, attachment.SizeBytes = string(reference), int64(message.GetFileLength())
	return attachment
}

func downloadMedia(ctx context.Context, client Client, encodedReference string) ([]byte, error) {
	var reference mediaReference
	if err := json.Unmarshal([]byte(encodedReference), &reference); err != nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "decode the media reference: %v", err)
	}
	content, err := client.Download(ctx, reference)
	if err != nil {
		return nil, classifyDownloadError(err)
	}
	return content, nil
}

// getMediaType sends as a document any format that WhatsApp's apps do not show or play.
func getMediaType(file channel.OutboundFile) whatsmeow.MediaType {
	switch {
	case file.MIME == "image/jpeg", file.MIME == "image/png":
		return whatsmeow.MediaImage
	case file.MIME == "video/mp4":
		return whatsmeow.MediaVideo
	case file.Kind == api.AttachmentKindVoice, file.Kind == api.AttachmentKindAudio:
		return whatsmeow.MediaAudio
	}
	return whatsmeow.MediaDocument
}

func uploadMedia(ctx context.Context, client Client, file channel.OutboundFile, caption *string, quote *waE2E.ContextInfo) (*waE2E.Message, error) {
	mediaType := getMediaType(file)
	upload, err := client.Upload(ctx, file.Content, mediaType)
	if err != nil {
		return nil, newUnavailableError(err)
	}
	switch mediaType {
	case whatsmeow.MediaImage:
		return &waE2E.Message{ImageMessage: &waE2E.ImageMessage{
			Mimetype: &file.MIME, Caption: caption, ContextInfo: quote, URL: &upload.URL, DirectPath: &upload.DirectPath,
			MediaKey: upload.MediaKey, FileSHA256: upload.FileSHA256, FileEncSHA256: upload.FileEncSHA256, FileLength: &upload.FileLength,
		}}, nil
	case whatsmeow.MediaVideo:
		return &waE2E.Message{VideoMessage: &waE2E.VideoMessage{
			Mimetype: &file.MIME, Caption: caption, ContextInfo: quote, URL: &upload.URL, DirectPath: &upload.DirectPath,
			MediaKey: upload.MediaKey, FileSHA256: upload.FileSHA256, FileEncSHA256: upload.FileEncSHA256, FileLength: &upload.FileLength,
		}}, nil
	case whatsmeow.MediaAudio:
		return &waE2E.Message{AudioMessage: buildAudio(file, upload, quote)}, nil
	}
	return &waE2E.Message{DocumentMessage: &waE2E.DocumentMessage{
		Mimetype: &file.MIME, FileName: &file.Name, Caption: caption, ContextInfo: quote, URL: &upload.URL, DirectPath: &upload.DirectPath,
		MediaKey: upload.MediaKey, FileSHA256: upload.FileSHA256, FileEncSHA256: upload.FileEncSHA256, FileLength: &upload.FileLength,
	}}, nil
}

func buildAudio(file channel.OutboundFile, upload whatsmeow.UploadResponse, quote *waE2E.ContextInfo) *waE2E.AudioMessage {
	audio := &waE2E.AudioMessage{
		Mimetype: &file.MIME, ContextInfo: quote, URL: &upload.URL, DirectPath: &upload.DirectPath,
		MediaKey: upload.MediaKey, FileSHA256: upload.FileSHA256, FileEncSHA256: upload.FileEncSHA256, FileLength: &upload.FileLength,
		Seconds: new(uint32(file.DurationMs / millisecondsPerSecond)),
	}
	if file.Kind == api.AttachmentKindVoice {
		audio.Mimetype, audio.PTT = new(voiceMIME), new(true)
	}
	return audio
}
