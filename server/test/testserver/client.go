package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"sync"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

const tokenRefreshInterval = 10 * time.Minute

// JSON is a request body for which the generated type is inconvenient or too strict.
type JSON = map[string]any

// Client calls the API as one user. It refreshes its tokens when a test has advanced the clock.
type Client struct {
	User    api.User
	Session api.Session

	server      *Server
	mutex       sync.Mutex
	refreshedAt time.Time
}

// NewAnonymousClient returns a client that sends no token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Request(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Request(http.MethodDelete, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Request(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Request(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.Request(http.MethodPatch, path, body)
}

// Request sends body as JSON, or no body when it is nil.
func (c *Client) Request(method, path string, body any) Response {
	var content bytes.Buffer
	if body != nil {
		require.NoError(c.server.t, json.NewEncoder(&content).Encode(body))
	}
	return c.Send(method, path, "application/json", &content)
}

// Upload posts content as the multipart field "file".
func (c *Client) Upload(path, name string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", name)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

// Send sends a raw body, and fails the test when the response breaks the contract.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if token := c.GetAccessToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	response := Response{Status: received.StatusCode, Header: received.Header, Body: content, t: t}
	response.requireContract(request)
	return response
}

// GetAccessToken returns a token that is valid on the test's clock.
func (c *Client) GetAccessToken() string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.Session.RefreshToken != "" && c.server.Clock.Now().Sub(c.refreshedAt) > tokenRefreshInterval {
		input := api.RefreshTokenInput{RefreshToken: c.Session.RefreshToken}
		c.setSession(Decode[api.Session](c.server.NewAnonymousClient().Post("/auth/refresh", input)))
	}
	return c.Session.AccessToken
}

func (c *Client) setSession(session api.Session) {
	c.Session, c.refreshedAt = session, c.server.Clock.Now()
}
