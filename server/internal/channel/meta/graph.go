// Package meta holds what WhatsApp Cloud, Instagram and Messenger share: the Graph API client and
// signed webhooks, and the messaging protocol of the last two.
package meta

import (
	"context"
	"encoding/hex"
	"net/http"
	"net/url"
	"regexp"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

// TokenField is the request field of a Meta channel's access token.
const TokenField = "credentials.accessToken"

// tokenPattern admits printable ASCII, which is what a header can carry.
var tokenPattern = regexp.MustCompile(`^[!-~]+$`)

// Graph calls the Graph API with an account's access token.
type Graph struct {
	Client  *http.Client
	BaseURL string
	// ClassifyCode interprets the product's own error codes.
	ClassifyCode CodeClassifier
}

// Get decodes the resource at path into result, unless result is nil.
func (g Graph) Get(ctx context.Context, account channel.Account, path string, query url.Values, result any) error {
	if len(query) > 0 {
		path += "?" + query.Encode()
	}
	return g.sendRequest(ctx, account, platformhttp.Request{Method: http.MethodGet, URL: g.BaseURL + path}, result)
}

// Post sends body to path and decodes the response into result, unless result is nil.
func (g Graph) Post(ctx context.Context, account channel.Account, path string, body, result any) error {
	return g.sendRequest(ctx, account, platformhttp.Request{Method: http.MethodPost, URL: g.BaseURL + path, Body: body}, result)
}

func (g Graph) sendRequest(ctx context.Context, account channel.Account, request platformhttp.Request, result any) error {
	if request.BearerToken = GetToken(account); !tokenPattern.MatchString(request.BearerToken) {
		return platformhttp.NewCredentialError(TokenField, "must have only ASCII letters, digits and punctuation")
	}
	response, err := platformhttp.Call(ctx, g.Client, request)
	if err != nil {
		return err
	}
	var envelope struct {
		Error *graphError `json:"error"`
	}
	switch err := platformhttp.DecodeJSON(response.Body, &envelope); {
	case envelope.Error != nil && envelope.Error.Code != nil:
		return envelope.Error.classify(response, g.ClassifyCode)
	case err != nil || response.Status >= http.StatusMultipleChoices:
		return response.ClassifyStatus()
	case result == nil:
		return nil
	}
	return platformhttp.DecodeJSON(response.Body, result)
}

// CheckAppSecret has Meta verify a proof made with the app secret. With a wrong secret, the channel
// would look connected and refuse every webhook.
func (g Graph) CheckAppSecret(ctx context.Context, account channel.Account) error {
	proof := hex.EncodeToString(computeHMAC(account, []byte(GetToken(account))))
	return platformhttp.RunOptionalCall(ctx, func(ctx context.Context) error {
		return g.Get(ctx, account, "/me", url.Values{"appsecret_proof": {proof}}, nil)
	})
}

// SubscribeApp asks Meta to send the webhooks of the object with objectID to the token's app.
func (g Graph) SubscribeApp(ctx context.Context, account channel.Account, objectID string, parameters platformhttp.Object) error {
	return platformhttp.RunOptionalCall(ctx, func(ctx context.Context) error {
		return g.Post(ctx, account, BuildPath(objectID, "subscribed_apps"), parameters, nil)
	})
}

// BuildPath joins escaped segments.
func BuildPath(segments ...string) (path string) {
	for _, segment := range segments {
		path += "/" + url.PathEscape(segment)
	}
	return path
}

// GetToken returns the account's access token.
func GetToken(account channel.Account) string {
	return api.ToValue(account.Credentials.AccessToken)
}
