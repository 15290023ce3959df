// Package instagram is the connector for a professional account on the Instagram API with Instagram Login.
package instagram

import (
	"cmp"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"regexp"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

const subscribedFields = "messages,message_reactions,messaging_seen,messaging_postbacks,messaging_referral"

var versionSuffixPattern = regexp.MustCompile(`/v\d+\.\d+$`)

var parser = meta.MessagingParser{KeepsOnlyMediaURL: true, KindsByAttachmentType: map[string]api.AttachmentKind{
	"image":         api.AttachmentKindImage,
	"share":         api.AttachmentKindImage,
	"ig_post":       api.AttachmentKindImage,
	"ig_story":      api.AttachmentKindImage,
	"story_mention": api.AttachmentKindImage,
	"video":         api.AttachmentKindVideo,
	"ig_reel":       api.AttachmentKindVideo,
	"reel":          api.AttachmentKindVideo,
	"audio":         api.AttachmentKindAudio,
	"file":          api.AttachmentKindDocument,
}}

// Connector implements channel.Connector, WebhookReceiver, Reactor, CustomerFetcher and CredentialRenewer.
type Connector struct {
	meta.MessagingParser
	graph meta.Graph
}

// NewConnector returns a connector for the Instagram Graph API at baseURL.
func NewConnector(client *http.Client, baseURL string) *Connector {
	return &Connector{MessagingParser: parser, graph: meta.Graph{Client: client, BaseURL: baseURL, ClassifyCode: meta.ClassifyMessagingCode}}
}

// ValidateAccount implements channel.Connector, and subscribes the app to the account.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	var user struct {
		// Webhooks name the account by user_id. Its "id" is another, app-scoped number.
		ID       json.Number `json:"user_id"`
		Username string      `json:"username"`
	}
	if err := c.graph.Get(ctx, account, "/me", url.Values{"fields": {"user_id,username"}}, &user); err != nil {
		return channel.Profile{}, meta.AttributeTokenError(err)
	}
	if user.ID == "" {
		return channel.Profile{}, platformhttp.NewCredentialError(meta.TokenField, "does not belong to an Instagram professional account")
	}
	err := c.graph.SubscribeApp(ctx, account, user.ID.String(), platformhttp.Object{"subscribed_fields": subscribedFields})
	return channel.Profile{ExternalAccountID: user.ID.String(), AccountName: "@" + user.Username}, meta.AttributeTokenError(err)
}

// RenewCredentials implements channel.CredentialRenewer. The new token is valid for 60 days.
func (c *Connector) RenewCredentials(ctx context.Context, account channel.Account) (api.ChannelCredentials, error) {
	unversioned := c.graph
	unversioned.BaseURL = versionSuffixPattern.ReplaceAllString(c.graph.BaseURL, "")
	var renewed struct {
		AccessToken string `json:"access_token"`
	}
	query := url.Values{"grant_type": {"ig_refresh_token"}, "access_token": {meta.GetToken(account)}}
	err := unversioned.Get(ctx, account, "/refresh_access_token", query, &renewed)
	account.Credentials.AccessToken = new(cmp.Or(renewed.AccessToken, meta.GetToken(account)))
	return account.Credentials, err
}

// FetchCustomer implements channel.CustomerFetcher.
func (c *Connector) FetchCustomer(ctx context.Context, account channel.Account, externalID string) (channel.Customer, error) {
	var profile struct {
		Name     string `json:"name"`
		Username string `json:"username"`
	}
	err := c.graph.Get(ctx, account, meta.BuildPath(externalID), url.Values{"fields": {"name,username"}}, &profile)
	customer := channel.Customer{ExternalIDs: []string{externalID}, ProfileName: cmp.Or(profile.Name, profile.Username)}
	if profile.Username != "" {
		customer.Handle = "@" + profile.Username
	}
	return customer, err
}

// DownloadMedia implements channel.Connector. It always refuses: attachments keep their RemoteURL instead.
func (c *Connector) DownloadMedia(context.Context, channel.Account, string) (io.ReadCloser, error) {
	return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeActionUnsupported, "Instagram's policy forbids storing a customer's media")
}
