// Package whatsappcloud is the connector for a phone number on the WhatsApp Cloud API.
package whatsappcloud

import (
	"cmp"
	"context"
	"net/http"
	"net/url"
	"slices"
	"sync"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/meta"
	"karwan/internal/channel/platformhttp"
)

const (
	messagingPermission = "whatsapp_business_messaging"
	// maxPageCount pages of pageSize hold the 6,000 templates that an account can have.
	maxPageCount = 60
	pageSize     = "100"
)

// Connector implements channel.Connector, WebhookReceiver, Reactor and TemplateLister.
type Connector struct {
	graph         meta.Graph
	guardedClient *http.Client
	// templatesByChannelID holds cachedTemplates.
	templatesByChannelID sync.Map
}

type phoneNumber struct {
	ID            string `json:"id"`
	DisplayNumber string `json:"display_phone_number"`
}

type permission struct {
	Name   string `json:"permission"`
	Status string `json:"status"`
}

// NewConnector returns a connector for the Graph API at baseURL. guardedClient downloads from Meta's media hosts.
func NewConnector(client, guardedClient *http.Client, baseURL string) *Connector {
	return &Connector{graph: meta.Graph{Client: client, BaseURL: baseURL, ClassifyCode: classifyCode}, guardedClient: guardedClient}
}

// ValidateAccount implements channel.Connector, and subscribes the app to the business account.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	number, err := c.findPhoneNumber(ctx, account)
	if err == nil {
		err = cmp.Or(c.graph.CheckAppSecret(ctx, account), c.checkPermission(ctx, account))
	}
	if err == nil {
		err = c.graph.SubscribeApp(ctx, account, getBusinessAccountID(account), platformhttp.Object{})
	}
	return channel.Profile{ExternalAccountID: number.ID, AccountName: cmp.Or(number.DisplayNumber, number.ID)}, meta.AttributeTokenError(err)
}

func (c *Connector) findPhoneNumber(ctx context.Context, account channel.Account) (phoneNumber, error) {
	numbers, err := listAll[phoneNumber](ctx, c.graph, account, "phone_numbers", "id,display_phone_number")
	if err != nil && channel.ClassifyError(err).Class == channel.ClassPermanent {
		err = platformhttp.NewCredentialError("credentials.businessAccountId", "is not a business account that the access token can read")
	}
	if err != nil {
		return phoneNumber{}, err
	}
	index := slices.IndexFunc(numbers, func(number phoneNumber) bool { return number.ID == api.ToValue(account.Credentials.PhoneNumberID) })
	if index < 0 {
		return phoneNumber{}, platformhttp.NewCredentialError("credentials.phoneNumberId", "is not a number of the business account")
	}
	return numbers[index], nil
}

func (c *Connector) checkPermission(ctx context.Context, account channel.Account) error {
	return platformhttp.RunOptionalCall(ctx, func(ctx context.Context) error {
		var permissions page[permission]
		err := c.graph.Get(ctx, account, "/me/permissions", nil, &permissions)
		if len(permissions.Items) > 0 && !slices.Contains(permissions.Items, permission{Name: messagingPermission, Status: "granted"}) {
			return channel.NewError(channel.ClassReconnect, api.ErrorCodePermissionMissing, "the access token lacks %s", messagingPermission)
		}
		return err
	})
}

type page[Item any] struct {
	Items  []Item `json:"data"`
	Paging struct {
		NextURL string `json:"next"`
		Cursors struct {
			After string `json:"after"`
		} `json:"cursors"`
	} `json:"paging"`
}

// listAll reads a list of the business account. It pages by cursor, since the "next" URL would bypass META_GRAPH_URL.
func listAll[Item any](ctx context.Context, graph meta.Graph, account channel.Account, edge, fields string) ([]Item, error) {
	var items []Item
	query := url.Values{"fields": {fields}, "limit": {pageSize}}
	for range maxPageCount {
		var current page[Item]
		if err := graph.Get(ctx, account, meta.BuildPath(getBusinessAccountID(account), edge), query, &current); err != nil {
			return nil, err
		}
		if items = append(items, current.Items...); current.Paging.NextURL == "" {
			break
		}
		query.Set("after", current.Paging.Cursors.After)
	}
	return items, nil
}

func getBusinessAccountID(account channel.Account) string {
	return api.ToValue(account.Credentials.BusinessAccountID)
}
