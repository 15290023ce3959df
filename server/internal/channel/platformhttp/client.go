// Package platformhttp holds what the connectors of HTTP platforms share: requests whose errors
// never hold a URL, and that tell a request that was not sent from one whose outcome is unknown.
package platformhttp

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptrace"
	"net/url"
	"strconv"
	"sync/atomic"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/netguard"
)

const (
	// maxIdleConnectionsPerHost equals the number of live workers, each of which can be sending.
	maxIdleConnectionsPerHost = 128
	maxResponseBytes          = 16 << 20
	optionalCallTimeout       = 5 * time.Second
)

// Request is a call to a platform.
type Request struct {
	Method      string
	URL         string
	BearerToken string
	// Body is nil, a Form, or a value that is sent as JSON.
	Body any
}

// Response is a platform's complete answer.
type Response struct {
	Status     int
	RetryAfter time.Duration
	Body       []byte
}

// NewClient returns a client for the hosts that the operator configured. It follows no redirect,
// which could take a token elsewhere.
func NewClient() *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns, transport.MaxIdleConnsPerHost = 0, maxIdleConnectionsPerHost
	// Without pings, every request would keep using a half-open HTTP/2 connection.
	transport.HTTP2 = &http.HTTP2Config{SendPingTimeout: 15 * time.Second}
	return &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// Call sends request and reads the response, whatever its status.
func Call(ctx context.Context, client *http.Client, request Request) (Response, error) {
	response, err := sendRequest(ctx, client, request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return Response{}, channel.NewError(channel.ClassUnknown, api.ErrorCodeDeliveryUnknown, "read the platform's response: %v", err)
	}
	retryAfterSeconds, _ := strconv.Atoi(response.Header.Get("Retry-After"))
	return Response{Status: response.StatusCode, RetryAfter: time.Duration(retryAfterSeconds) * time.Second, Body: body}, nil
}

// OpenFile starts the download of fileURL. bearerToken may be empty.
func OpenFile(ctx context.Context, client *http.Client, fileURL, bearerToken string) (io.ReadCloser, error) {
	response, err := sendRequest(ctx, client, Request{Method: http.MethodGet, URL: fileURL, BearerToken: bearerToken})
	if err != nil {
		return nil, err
	}
	if response.StatusCode == http.StatusOK {
		return response.Body, nil
	}
	defer response.Body.Close()
	class := channel.ClassPermanent
	if response.StatusCode == http.StatusTooManyRequests || response.StatusCode >= http.StatusInternalServerError {
		class = channel.ClassRetryable
	}
	return nil, channel.NewError(class, api.ErrorCodeMediaRejected, "the file's host answered with status %d", response.StatusCode)
}

// ClassifyStatus describes a response that has no error body of the platform, such as a gateway's.
func (r Response) ClassifyStatus() *channel.Error {
	failure := channel.NewError(channel.ClassUnknown, api.ErrorCodeDeliveryUnknown, "unexpected response with status %d", r.Status)
	if r.Status == http.StatusTooManyRequests {
		failure.Class, failure.Code, failure.RetryAfter = channel.ClassRetryable, api.ErrorCodeRateLimited, r.RetryAfter
	}
	return failure
}

// RunOptionalCall runs a call that a channel can work without, and that a proxy may not implement.
// It returns only a definite refusal of the credentials.
func RunOptionalCall(ctx context.Context, call func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, optionalCallTimeout)
	defer cancel()
	if err := call(ctx); err != nil && channel.ClassifyError(err).Class == channel.ClassReconnect {
		return err
	}
	return nil
}

// AttributeError names field as the credential at fault when err is the platform's refusal.
func AttributeError(err error, field string) error {
	failure, ok := errors.AsType[*channel.Error](err)
	if !ok || (failure.Class != channel.ClassReconnect && failure.Class != channel.ClassPermanent) {
		return err
	}
	if failure.Class == channel.ClassPermanent {
		failure.Code = api.ErrorCodeCredentialsInvalid
	}
	failure.Field = cmp.Or(failure.Field, field)
	return failure
}

// NewCredentialError reports that the value of field is wrong. problem completes a sentence about field.
func NewCredentialError(field, problem string) error {
	return &channel.Error{Class: channel.ClassReconnect, Code: api.ErrorCodeCredentialsInvalid, Field: field, Message: field + " " + problem}
}

func sendRequest(ctx context.Context, client *http.Client, request Request) (*http.Response, error) {
	content, contentType, err := encodeBody(request.Body)
	if err != nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeContentRejected, "encode the request: %v", err)
	}
	var isConnected atomic.Bool
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{
		// net/http asks for another connection only when the first one did not take the request.
		GetConn: func(string) { isConnected.Store(false) },
		GotConn: func(httptrace.GotConnInfo) { isConnected.Store(true) },
	})
	outgoing, err := http.NewRequestWithContext(ctx, request.Method, request.URL, bytes.NewReader(content))
	if err != nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeContentRejected, "the request's URL is malformed")
	}
	if contentType != "" {
		outgoing.Header.Set("Content-Type", contentType)
	}
	if request.BearerToken != "" {
		outgoing.Header.Set("Authorization", "Bearer "+request.BearerToken)
	}
	response, err := client.Do(outgoing)
	if err != nil {
		return nil, classifyTransportError(err, isConnected.Load())
	}
	return response, nil
}

// StripURL returns the cause of a url.Error, whose text has a URL that can hold a token.
func StripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

func classifyTransportError(err error, wasConnected bool) *channel.Error {
	err = StripURL(err)
	switch {
	case netguard.IsProhibited(err):
		return channel.NewError(channel.ClassPermanent, api.ErrorCodeHostNotAllowed, "the host resolves to a private address")
	case wasConnected:
		return channel.NewError(channel.ClassUnknown, api.ErrorCodeDeliveryUnknown, "the platform did not answer: %v", err)
	}
	return channel.NewError(channel.ClassRetryable, api.ErrorCodePlatformUnavailable, "connect to the platform: %v", err)
}
