package whatsappcloud

import (
	"cmp"
	"context"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

var mediaDomains = []string{".fbsbx.com", ".facebook.com", ".fbcdn.net", ".whatsapp.net"}

type mediaFormat struct {
	messageType string
	maxBytes    int
}

var documentFormat = mediaFormat{"document", 100 << 20}

// formatsByMIME is the Cloud API's table of supported media types, without stickers.
var formatsByMIME = map[string]mediaFormat{
	"image/jpeg": {"image", 5 << 20},
	"image/png":  {"image", 5 << 20},
	"video/mp4":  {"video", 16 << 20},
	"video/3gpp": {"video", 16 << 20},
	"audio/aac":  {"audio", 16 << 20},
	"audio/amr":  {"audio", 16 << 20},
	"audio/mpeg": {"audio", 16 << 20},
	"audio/mp4":  {"audio", 16 << 20},
	"audio/ogg":  {"audio", 16 << 20},

	"text/plain":                    documentFormat,
	"application/pdf":               documentFormat,
	"application/msword":            documentFormat,
	"application/vnd.ms-excel":      documentFormat,
	"application/vnd.ms-powerpoint": documentFormat,

	"application/vnd.openxmlformats-officedocument.wordprocessingml.document":   documentFormat,
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet":         documentFormat,
	"application/vnd.openxmlformats-officedocument.presentationml.presentation": documentFormat,
}

// mimeAliases gives the names under which the upload endpoint accepts these types.
var mimeAliases = map[string]string{"audio/x-m4a": "audio/mp4", "text/csv": "text/plain"}

// prepareMedia uploads file and returns the type and content of the message that sends it.
func (c *Connector) prepareMedia(ctx context.Context, account channel.Account, file channel.OutboundFile, caption string) (string, platformhttp.Object, error) {
	mime, _, _ := strings.Cut(file.MIME, ";")
	file.MIME = cmp.Or(mimeAliases[mime], mime)
	format, err := selectFormat(file)
	if err != nil {
		return "", nil, err
	}
	var uploaded struct {
		ID string `json:"id"`
	}
	form := platformhttp.Form{Fields: platformhttp.Object{"messaging_product": "whatsapp", "type": file.MIME}, FileField: "file", File: file}
	if err := c.graph.Post(ctx, account, meta.BuildPath(account.ExternalAccountID, "media"), form, &uploaded); err != nil {
		return "", nil, classifyPreparationError(err, api.ErrorCodeMediaRejected)
	}

	content := platformhttp.Object{"id": uploaded.ID}
	if caption != "" {
		content["caption"] = caption
	}
	if format == documentFormat {
		content["filename"] = file.Name
	}
	if file.Kind == api.AttachmentKindVoice {
		content["voice"] = true
	}
	return format.messageType, content, nil
}

func selectFormat(file channel.OutboundFile) (mediaFormat, error) {
	format, isSupported := formatsByMIME[file.MIME]
	if !isSupported {
		return format, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "WhatsApp does not accept MIME type %q", file.MIME)
	}
	if len(file.Content) > format.maxBytes {
		return format, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaTooLarge,
			"WhatsApp accepts at most %d bytes of %s, got %d", format.maxBytes, file.MIME, len(file.Content))
	}
	return format, nil
}

// DownloadMedia implements channel.Connector. reference is a media ID, whose URL lasts five minutes.
func (c *Connector) DownloadMedia(ctx context.Context, account channel.Account, reference string) (io.ReadCloser, error) {
	var media struct {
		URL string `json:"url"`
	}
	if err := c.graph.Get(ctx, account, meta.BuildPath(reference), nil, &media); err != nil {
		return nil, err
	}
	client := c.selectMediaClient(media.URL)
	if client == nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeHostNotAllowed, "the media URL is not on a host of Meta or META_GRAPH_URL")
	}
	return platformhttp.OpenFile(ctx, client, media.URL, meta.GetToken(account))
}

// selectMediaClient returns nil for a host that must not receive the access token.
func (c *Connector) selectMediaClient(mediaURL string) *http.Client {
	parsed, err := url.Parse(mediaURL)
	if err != nil {
		return nil
	}
	if strings.HasPrefix(c.graph.BaseURL+"/", parsed.Scheme+"://"+parsed.Host+"/") {
		return c.graph.Client
	}
	isMetaHost := slices.ContainsFunc(mediaDomains, func(domain string) bool { return strings.HasSuffix(parsed.Hostname(), domain) })
	if isMetaHost && parsed.Scheme == "https" {
		return c.guardedClient
	}
	return nil
}
