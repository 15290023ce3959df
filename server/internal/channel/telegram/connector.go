// Package telegram is the connector for the Telegram Bot API. It reads by long polling.
package telegram

import (
	"cmp"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"regexp"
	"strconv"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

const tokenField = "credentials.botToken"

// tokenPattern admits only what is safe in a URL path.
var tokenPattern = regexp.MustCompile(`^[\w:-]+$`)

// Connector implements channel.Connector, channel.Listener and channel.Editor.
type Connector struct {
	client  *http.Client
	baseURL string
}

// NewConnector returns a connector for the Bot API at baseURL.
func NewConnector(client *http.Client, baseURL string) *Connector {
	return &Connector{client: client, baseURL: baseURL}
}

// ValidateAccount implements channel.Connector.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	if !tokenPattern.MatchString(getToken(account)) {
		return channel.Profile{}, platformhttp.NewCredentialError(tokenField, "must have the form 123456:ABC-DEF")
	}
	var bot user
	if err := c.callMethod(ctx, account, "getMe", platformhttp.Object{}, &bot); err != nil {
		return channel.Profile{}, platformhttp.AttributeError(err, tokenField)
	}
	return channel.Profile{ExternalAccountID: strconv.FormatInt(bot.ID, 10), AccountName: cmp.Or(bot.getHandle(), bot.getName())}, nil
}

// DownloadMedia implements channel.Connector. reference is a file_id.
func (c *Connector) DownloadMedia(ctx context.Context, account channel.Account, reference string) (io.ReadCloser, error) {
	var file struct {
		Path string `json:"file_path"`
	}
	if err := c.callMethod(ctx, account, "getFile", platformhttp.Object{"file_id": reference}, &file); err != nil {
		return nil, err
	}
	return platformhttp.OpenFile(ctx, c.client, c.baseURL+"/file/bot"+getToken(account)+"/"+file.Path, "")
}

// callMethod calls a Bot API method and decodes its result, unless result is nil.
func (c *Connector) callMethod(ctx context.Context, account channel.Account, method string, body, result any) error {
	response, err := platformhttp.Call(ctx, c.client, platformhttp.Request{
		Method: http.MethodPost, URL: c.baseURL + "/bot" + getToken(account) + "/" + method, Body: body,
	})
	if err != nil {
		return err
	}
	var envelope struct {
		apiError
		OK     bool            `json:"ok"`
		Result json.RawMessage `json:"result"`
	}
	switch err := json.Unmarshal(response.Body, &envelope); {
	case err != nil, !envelope.OK && envelope.Code == 0:
		return response.ClassifyStatus()
	case !envelope.OK:
		return envelope.classify(method, getToken(account))
	case result == nil:
		return nil
	}
	return platformhttp.DecodeJSON(envelope.Result, result)
}

func getToken(account channel.Account) string {
	return api.ToValue(account.Credentials.BotToken)
}
