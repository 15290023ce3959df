package meta

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"sync"

	"karwan/api"
	"karwan/test/standin"
)

// Webhook is the body of a webhook.
type Webhook struct {
	Object  string           `json:"object"`
	Entries []standin.Object `json:"entry"`
}

// webhookSender posts each webhook before the call that caused it returns. So the echo or status
// of a send precedes its response, which is the harder of the two orders that Meta produces.
type webhookSender struct {
	appSecret string

	mutex       sync.Mutex
	url         string
	isCapturing bool
	captured    Webhook
}

// CompleteSetup implements standin.Platform. It verifies the address as Meta does.
func (s *webhookSender) CompleteSetup(ctx context.Context, created api.Channel) error {
	webhookURL, challenge := api.ToValue(created.WebhookURL), rand.Text()
	query := url.Values{"hub.mode": {"subscribe"}, "hub.verify_token": {api.ToValue(created.VerifyToken)}, "hub.challenge": {challenge}}
	answer, err := s.sendRequest(ctx, http.MethodGet, webhookURL+"?"+query.Encode(), nil)
	if err != nil {
		return err
	}
	if string(answer) != challenge {
		return fmt.Errorf("the webhook must answer with hub.challenge %q, got %q", challenge, answer)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.url = webhookURL
	return nil
}

// PostWebhook signs and posts webhook, and returns an error unless the answer is 200.
func (s *webhookSender) PostWebhook(ctx context.Context, webhook Webhook) error {
	s.mutex.Lock()
	webhookURL, isCapturing := s.url, s.isCapturing
	if isCapturing {
		s.captured = Webhook{Object: webhook.Object, Entries: append(s.captured.Entries, webhook.Entries...)}
	}
	s.mutex.Unlock()
	body, err := json.Marshal(webhook)
	if err == nil && !isCapturing {
		_, err = s.sendRequest(ctx, http.MethodPost, webhookURL, body)
	}
	return err
}

// CaptureWebhooks returns the webhooks that action causes as one batch, instead of posting them.
func (s *webhookSender) CaptureWebhooks(action func()) Webhook {
	s.mutex.Lock()
	s.isCapturing, s.captured = true, Webhook{}
	s.mutex.Unlock()
	action()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isCapturing = false
	return s.captured
}

func (s *webhookSender) sendRequest(ctx context.Context, method, target string, body []byte) (answer []byte, err error) {
	request, err := http.NewRequestWithContext(ctx, method, target, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = BuildWebhookHeader(s.appSecret, body)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if answer, err = io.ReadAll(response.Body); response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("the webhook answered with status %d: %s", response.StatusCode, answer)
	}
	return answer, err
}

// BuildWebhookHeader returns the headers with which Meta posts body.
func BuildWebhookHeader(appSecret string, body []byte) http.Header {
	return http.Header{"Content-Type": {"application/json"}, "X-Hub-Signature-256": {"sha256=" + ComputeHMAC(appSecret, body)}}
}

// ComputeHMAC returns the HMAC-SHA256 of content in hex.
func ComputeHMAC(appSecret string, content []byte) string {
	mac := hmac.New(sha256.New, []byte(appSecret))
	mac.Write(content)
	return hex.EncodeToString(mac.Sum(nil))
}
