package whatsappcloud

import (
	"crypto/rand"
	"net/http"
	"slices"
	"unicode/utf8"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/meta"
)

// mediaRules holds the supported media types, by message type.
var mediaRules = map[string]struct {
	maxBytes  int
	mimeTypes []string
}{
	"image": {5 << 20, []string{"image/jpeg", "image/png"}},
	"video": {16 << 20, []string{"video/mp4", "video/3gpp"}},
	"audio": {16 << 20, []string{"audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"}},
	"document": {100 << 20, []string{
		"text/plain", "application/pdf", "application/msword", "application/vnd.ms-excel", "application/vnd.ms-powerpoint",
		"application/vnd.openxmlformats-officedocument.wordprocessingml.document",
		"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
		"application/vnd.openxmlformats-officedocument.presentationml.presentation",
	}},
}

type mediaRequest struct {
	ID, Caption, Filename string
	Voice                 bool
}

func (a *Account) storeFile(file standin.File) (fileID string) {
	fileID = rand.Text()
	a.filesByID.Store(fileID, file)
	return fileID
}

func (a *Account) acceptUpload(request *http.Request) (any, *meta.Error) {
	file, err := standin.ReadUpload(request, "file")
	if err != nil || request.FormValue("messaging_product") != "whatsapp" {
		return nil, meta.NewParameterError("The parameters file and messaging_product are required")
	}
	for _, rule := range mediaRules {
		if slices.Contains(rule.mimeTypes, file.MIME) {
			return standin.Object{"id": a.storeFile(file)}, nil
		}
	}
	return nil, meta.NewParameterError("Param file must be a file with one of the supported types")
}

func (a *Account) getMediaURL(request *http.Request) (any, *meta.Error) {
	fileID := request.PathValue("fileID")
	if _, ok := a.filesByID.Load(fileID); !ok {
		return nil, meta.NewParameterError("The media does not exist")
	}
	return standin.Object{"id": fileID, "url": a.Server.BaseURL + "/whatsapp_business/attachments/" + fileID}, nil
}

func (a *Account) readMedia(messageType string, media mediaRequest) (standin.File, *meta.Error) {
	stored, _ := a.filesByID.Load(media.ID)
	file, isUploaded := stored.(standin.File)
	rule, isKnownType := mediaRules[messageType]
	switch {
	case !isUploaded, !isKnownType:
		return file, meta.NewParameterError("The type or the media ID is invalid")
	case utf8.RuneCountInString(media.Caption) > maxCaptionLength, messageType == "audio" && media.Caption != "":
		return file, meta.NewParameterError("The caption is too long, or not allowed on this type")
	case len(file.Content) > rule.maxBytes, !slices.Contains(rule.mimeTypes, file.MIME),
		media.Voice && file.MIME != "audio/ogg":
		return file, &meta.Error{Code: 131053, Message: "Media upload error"}
	}
	file.Kind, file.Name = api.AttachmentKind(messageType), media.Filename
	if media.Voice {
		file.Kind = api.AttachmentKindVoice
	}
	return file, nil
}
