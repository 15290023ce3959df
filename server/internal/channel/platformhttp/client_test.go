package platformhttp

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/internal/channel"
)

func startServer(t *testing.T, handler http.HandlerFunc) (*httptest.Server, Request) {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server, Request{Method: http.MethodPost, URL: server.URL + "/secret-token", Body: Object{}}
}

func TestCall_WithNoConnectionIsRetryableAndHidesTheURL(t *testing.T) {
	server, request := startServer(t, http.NotFound)
	server.Close()

	_, err := Call(t.Context(), NewClient(), request)

	require.Equal(t, channel.ClassRetryable, channel.ClassifyError(err).Class)
	require.NotContains(t, err.Error(), "secret-token")
}

func TestCall_WithNoResponseHasAnUnknownOutcomeAndHidesTheURL(t *testing.T) {
	_, request := startServer(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := Call(t.Context(), NewClient(), request)

	require.Equal(t, channel.ClassUnknown, channel.ClassifyError(err).Class)
	require.NotContains(t, err.Error(), "secret-token")
}

func TestCall_FollowsNoRedirect(t *testing.T) {
	_, request := startServer(t, http.RedirectHandler("/elsewhere", http.StatusTemporaryRedirect).ServeHTTP)

	response, err := Call(t.Context(), NewClient(), request)

	require.NoError(t, err)
	require.Equal(t, http.StatusTemporaryRedirect, response.Status)
}

func TestClassifyStatus_RetriesAProxysRateLimitAfterItsDelay(t *testing.T) {
	_, request := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "7")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	response, err := Call(t.Context(), NewClient(), request)

	require.NoError(t, err)
	require.Equal(t, channel.ClassRetryable, response.ClassifyStatus().Class)
	require.Equal(t, 7*time.Second, response.ClassifyStatus().RetryAfter)
}
