package whatsappqr

import (
	"cmp"
	"crypto/rand"

	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waE2E"

	"karwan/api"
	"karwan/test/standin"
)

type mediaMessage interface {
	whatsmeow.DownloadableMessage
	GetMimetype() string
	GetContextInfo() *waE2E.ContextInfo
}

// storeFile keys content by its media type too, because a real file decrypts only as the type of its upload.
func (n *Network) storeFile(mediaType whatsmeow.MediaType, content []byte) (directPath string) {
	directPath = "/" + rand.Text()
	n.files.Store(string(mediaType)+directPath, content)
	return directPath
}

func (n *Network) loadFile(message whatsmeow.DownloadableMessage) ([]byte, error) {
	content, ok := n.files.Load(string(whatsmeow.GetMediaType(message)) + message.GetDirectPath())
	if !ok {
		return nil, whatsmeow.ErrMediaDownloadFailedWith404
	}
	return content.([]byte), nil
}

func (n *Network) encodeMessage(message standin.Message) *waE2E.Message {
	contextInfo := &waE2E.ContextInfo{StanzaID: api.ToOptional(message.ReplyToID)}
	if ad := message.Ad; ad != nil {
		contextInfo.ExternalAdReply = &waE2E.ContextInfo_ExternalAdReplyInfo{SourceID: &ad.ID, Title: &ad.Headline, SourceURL: &ad.URL}
	}
	switch location := message.Location; {
	case len(message.Files) > 0:
		return n.encodeFile(message.Files[0], &message.Text, contextInfo)
	case location != nil:
		return &waE2E.Message{LocationMessage: &waE2E.LocationMessage{
			DegreesLatitude: &location.Latitude, DegreesLongitude: &location.Longitude, Name: &location.Name, Address: &location.Address,
			ContextInfo: contextInfo,
		}}
	case message.Ad != nil || message.ReplyToID != "":
		return &waE2E.Message{ExtendedTextMessage: &waE2E.ExtendedTextMessage{Text: &message.Text, ContextInfo: contextInfo}}
	}
	return &waE2E.Message{Conversation: &message.Text}
}

func (n *Network) encodeFile(file standin.File, caption *string, contextInfo *waE2E.ContextInfo) *waE2E.Message {
	upload := func(mediaType whatsmeow.MediaType) *string { return new(n.storeFile(mediaType, file.Content)) }
	switch file.Kind {
	case api.AttachmentKindImage:
		return &waE2E.Message{ImageMessage: &waE2E.ImageMessage{
			DirectPath: upload(whatsmeow.MediaImage), Mimetype: &file.MIME, Caption: caption, ContextInfo: contextInfo,
		}}
	case api.AttachmentKindSticker:
		return &waE2E.Message{StickerMessage: &waE2E.StickerMessage{
			DirectPath: upload(whatsmeow.MediaImage), Mimetype: &file.MIME, ContextInfo: contextInfo,
		}}
	case api.AttachmentKindVideo:
		return &waE2E.Message{VideoMessage: &waE2E.VideoMessage{
			DirectPath: upload(whatsmeow.MediaVideo), Mimetype: &file.MIME, Caption: caption, ContextInfo: contextInfo,
		}}
	case api.AttachmentKindAudio, api.AttachmentKindVoice:
		return &waE2E.Message{AudioMessage: &waE2E.AudioMessage{
			DirectPath: upload(whatsmeow.MediaAudio), Mimetype: &file.MIME, PTT: new(file.Kind == api.AttachmentKindVoice), ContextInfo: contextInfo,
		}}
	}
	return &waE2E.Message{DocumentMessage: &waE2E.DocumentMessage{
		DirectPath: upload(whatsmeow.MediaDocument), Mimetype: &file.MIME, FileName: &file.Name, Caption: caption, ContextInfo: contextInfo,
	}}
}

func (n *Network) decodeMessage(content *waE2E.Message) (standin.Message, error) {
	image, video, audio, document := content.GetImageMessage(), content.GetVideoMessage(), content.GetAudioMessage(), content.GetDocumentMessage()
	switch {
	case image != nil:
		return n.decodeFile(standin.File{Kind: api.AttachmentKindImage}, image, image.GetCaption())
	case video != nil:
		return n.decodeFile(standin.File{Kind: api.AttachmentKindVideo}, video, video.GetCaption())
	case audio.GetPTT():
		return n.decodeFile(standin.File{Kind: api.AttachmentKindVoice}, audio, "")
	case audio != nil:
		return n.decodeFile(standin.File{Kind: api.AttachmentKindAudio}, audio, "")
	case document != nil:
		return n.decodeFile(standin.File{Kind: api.AttachmentKindDocument, Name: document.GetFileName()}, document, document.GetCaption())
	}
	extended := content.GetExtendedTextMessage()
	return standin.Message{Text: cmp.Or(content.GetConversation(), extended.GetText()), ReplyToID: extended.GetContextInfo().GetStanzaID()}, nil
}

func (n *Network) decodeFile(file standin.File, source mediaMessage, caption string) (standin.Message, error) {
	content, err := n.loadFile(source)
	file.MIME, file.Content = source.GetMimetype(), content
	return standin.Message{Text: caption, Files: []standin.File{file}, ReplyToID: source.GetContextInfo().GetStanzaID()}, err
}
