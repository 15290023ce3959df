// Package messenger is the connector for a Facebook Page on Messenger.
package messenger

import (
	"context"
	"io"
	"net/http"
	"net/url"
	"strings"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

const (
	maxImageBytes    = 8 << 20
	subscribedFields = "messages,message_echoes,message_deliveries,message_reads,message_reactions,message_edits," +
		"messaging_postbacks,messaging_referrals"
)

var parser = meta.MessagingParser{KindsByAttachmentType: map[string]api.AttachmentKind{
	"image":   api.AttachmentKindImage,
	"video":   api.AttachmentKindVideo,
	"audio":   api.AttachmentKindAudio,
	"file":    api.AttachmentKindDocument,
	"sticker": api.AttachmentKindSticker,
}}

// Connector implements channel.Connector, channel.WebhookReceiver and channel.CustomerFetcher.
type Connector struct {
	meta.MessagingParser
	graph         meta.Graph
	guardedClient *http.Client
}

// NewConnector returns a connector for the Graph API at baseURL. guardedClient fetches the URLs that webhooks name.
func NewConnector(client, guardedClient *http.Client, baseURL string) *Connector {
	return &Connector{
		MessagingParser: parser,
		graph:           meta.Graph{Client: client, BaseURL: baseURL, ClassifyCode: meta.ClassifyMessagingCode},
		guardedClient:   guardedClient,
	}
}

// ValidateAccount implements channel.Connector, and subscribes the app to the Page.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	var page struct {
		ID   string `json:"id"`
		Name string `json:"name"`
	}
	if err := c.graph.Get(ctx, account, "/me", url.Values{"fields": {"id,name"}}, &page); err != nil {
		return channel.Profile{}, meta.AttributeTokenError(err)
	}
	if page.ID != api.ToValue(account.Credentials.PageID) {
		return channel.Profile{}, platformhttp.NewCredentialError("credentials.pageId", "is not the Page that the access token belongs to")
	}
	if err := c.graph.CheckAppSecret(ctx, account); err != nil {
		return channel.Profile{}, meta.AttributeTokenError(err)
	}
	err := c.graph.SubscribeApp(ctx, account, page.ID, platformhttp.Object{"subscribed_fields": subscribedFields})
	return channel.Profile{ExternalAccountID: page.ID, AccountName: page.Name}, meta.AttributeTokenError(err)
}

// SendMessage implements channel.Connector.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, outbound channel.OutboundMessage) (string, error) {
	content := meta.BuildMessagingContent(outbound, selectAttachmentType(outbound.Files))
	content["metadata"] = outbound.Key
	return c.graph.SendMessagingRequest(ctx, account, meta.BuildPath(account.ExternalAccountID, "messages"), outbound,
		platformhttp.Object{"messaging_type": "RESPONSE", "message": content})
}

func selectAttachmentType(files []channel.OutboundFile) string {
	if len(files) == 0 {
		return ""
	}
	switch file := files[0]; {
	case file.Kind == api.AttachmentKindImage && file.MIME != "image/webp" && len(file.Content) <= maxImageBytes:
		return "image"
	case file.Kind == api.AttachmentKindVideo:
		return "video"
	case file.Kind == api.AttachmentKindAudio, file.Kind == api.AttachmentKindVoice:
		return "audio"
	}
	return "file"
}

// DownloadMedia implements channel.Connector. reference is a signed URL, which needs no token.
func (c *Connector) DownloadMedia(ctx context.Context, _ channel.Account, reference string) (io.ReadCloser, error) {
	return platformhttp.OpenFile(ctx, c.guardedClient, reference, "")
}

// FetchCustomer implements channel.CustomerFetcher.
func (c *Connector) FetchCustomer(ctx context.Context, account channel.Account, externalID string) (channel.Customer, error) {
	var profile struct {
		FirstName string `json:"first_name"`
		LastName  string `json:"last_name"`
	}
	err := c.graph.Get(ctx, account, meta.BuildPath(externalID), url.Values{"fields": {"first_name,last_name"}}, &profile)
	return channel.Customer{ExternalIDs: []string{externalID}, ProfileName: strings.TrimSpace(profile.FirstName + " " + profile.LastName)}, err
}
