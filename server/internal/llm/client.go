// Package llm calls the operator's own model server over the OpenAI chat-completions protocol.
package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

// DefaultTimeout bounds one completion, including the wait for a free slot.
const DefaultTimeout = 15 * time.Second

const (
	completionsPath  = "/chat/completions"
	maxResponseBytes = 1 << 20
	maxOutputTokens  = 1024
	// A self-hosted model server runs few completions at once.
	maxConcurrentRequests = 8
)

// Client sends completions to one server. Its errors never hold a prompt or a completion.
type Client struct {
	endpoint string
	model    string
	timeout  time.Duration
	slots    chan struct{}
}

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// NewClient returns a client for baseURL: a server's root, its API base such as
// http://localhost:11434/v1, or the full completions URL.
func NewClient(baseURL, model string, timeout time.Duration) (*Client, error) {
	endpoint, err := url.Parse(baseURL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		// The value can hold a password.
		return nil, errors.New("LLM_URL must be an http or https URL, such as http://localhost:11434/v1")
	}
	switch path := strings.TrimRight(endpoint.Path, "/"); path {
	case "":
		endpoint.Path = "/v1" + completionsPath
	default:
		endpoint.Path = strings.TrimSuffix(path, completionsPath) + completionsPath
	}
	return &Client{endpoint: endpoint.String(), model: model, timeout: timeout, slots: make(chan struct{}, maxConcurrentRequests)}, nil
}

// CompleteJSON sends instructions as the system message and input, encoded as JSON, as the user
// message. It decodes the completion, which must be one JSON object, into output.
func (c *Client) CompleteJSON(ctx context.Context, instructions string, input, output any) error {
	ctx, cancel := context.WithTimeout(ctx, c.timeout)
	defer cancel()
	select {
	case c.slots <- struct{}{}:
		defer func() { <-c.slots }()
	case <-ctx.Done():
		return fmt.Errorf("wait for a free LLM slot: %w", ctx.Err())
	}

	request, err := c.buildRequest(ctx, instructions, input)
	if err != nil {
		return err
	}
	completion, err := readCompletion(request)
	if err != nil {
		return err
	}
	if json.Unmarshal([]byte(completion), output) != nil {
		return errors.New("the LLM's completion is not the requested JSON object")
	}
	return nil
}

func (c *Client) buildRequest(ctx context.Context, instructions string, input any) (*http.Request, error) {
	encodedInput, err := json.Marshal(input)
	if err != nil {
		return nil, err
	}
	body, err := json.Marshal(map[string]any{
		"model":           c.model,
		"messages":        []chatMessage{{Role: "system", Content: instructions}, {Role: "user", Content: string(encodedInput)}},
		"temperature":     0,
		"max_tokens":      maxOutputTokens,
		"response_format": map[string]string{"type": "json_object"},
	})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	return request, nil
}

func readCompletion(request *http.Request) (string, error) {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("call LLM_URL: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("LLM_URL answered with status %d", response.StatusCode)
	}
	var body struct {
		Choices []struct {
			Message chatMessage `json:"message"`
		} `json:"choices"`
	}
	if json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body) != nil || len(body.Choices) == 0 {
		return "", errors.New("LLM_URL did not answer with a chat completion")
	}
	return body.Choices[0].Message.Content, nil
}
