package process

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"karwan/api"
	"karwan/test/standin/smtpsink"
)

// CodePattern finds the code in a sign-in mail.
var CodePattern = regexp.MustCompile(`(?m)^\d{6}\b`)

var httpClient = &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

// Client calls the API of a running server.
type Client struct {
	BaseURL     string
	AccessToken string
}

// SignIn returns a client for email, with the code that the server mails to sink.
func (c Client) SignIn(ctx context.Context, sink *smtpsink.Server, email string) (Client, error) {
	if err := c.Call(ctx, http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email}, nil); err != nil {
		return c, err
	}
	messages := sink.ListMessages()
	verification := api.CodeVerification{Email: email, Code: CodePattern.FindString(messages[len(messages)-1].Text)}
	var session api.Session
	err := c.Call(ctx, http.MethodPost, "/auth/verify", verification, &session)
	return Client{BaseURL: c.BaseURL, AccessToken: session.AccessToken}, err
}

// Call sends body as JSON and decodes the response into result. Either may be nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	content, err := c.Send(ctx, method, path, http.Header{"Content-Type": {"application/json"}}, encoded.Bytes())
	if err != nil || result == nil {
		return err
	}
	return json.Unmarshal(content, result)
}

// Send returns the response's body, or an error when its status is not 2xx.
func (c Client) Send(ctx context.Context, method, path string, header http.Header, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = header
	request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s answered %d: %s", method, path, response.StatusCode, content)
	}
	return content, err
}

// OpenSocket connects to /ws and returns the connection with its ready event.
func (c Client) OpenSocket(ctx context.Context) (*websocket.Conn, api.RealtimeEvent, error) {
	var ready api.RealtimeEvent
	connection, response, err := websocket.DefaultDialer.DialContext(ctx, strings.Replace(c.BaseURL, "http", "ws", 1)+"/ws?token="+c.AccessToken, nil)
	if err != nil {
		return nil, ready, err
	}
	defer response.Body.Close()
	err = connection.ReadJSON(&ready)
	return connection, ready, err
}
