package telegram

import (
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
)

var (
	testAccount = channel.Account{Credentials: api.ChannelCredentials{BotToken: new("123:secret")}}
	testText    = channel.OutboundMessage{RecipientID: "42", Text: "hello"}
	errIngested = errors.New("the sink received events")
)

// startConnector returns a connector whose server has one answer for each method, and a 404 for any other.
func startConnector(t *testing.T, bodiesByMethod map[string]string) *Connector {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, ok := bodiesByMethod[path.Base(request.URL.Path)]
		if !ok {
			body = `{"ok":false,"error_code":404,"description":"Not Found: ` + request.URL.Path + `"}`
		}
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(server.Close)
	return NewConnector(server.Client(), server.URL)
}

type stoppingSink struct{ channel.Sink }

func (stoppingSink) Ingest(context.Context, ...channel.Event) error { return errIngested }

func TestSendMessage_ReportsTheDelayThatTelegramAsksFor(t *testing.T) {
	connector := startConnector(t, map[string]string{"sendMessage": `{"ok":false,"error_code":429,"parameters":{"retry_after":17}}`})

	_, err := connector.SendMessage(t.Context(), testAccount, testText)

	require.Equal(t, 17*time.Second, channel.ClassifyError(err).RetryAfter)
}

func TestSendMessage_TreatsAGatewayErrorAsAnUnknownOutcome(t *testing.T) {
	for _, body := range []string{`{"ok":false,"error_code":502}`, `<html>Bad Gateway</html>`} {
		_, err := startConnector(t, map[string]string{"sendMessage": body}).SendMessage(t.Context(), testAccount, testText)

		require.Error(t, err)
		require.Equal(t, channel.ClassUnknown, channel.ClassifyError(err).Class)
	}
}

func TestSendMessage_RemovesTheTokenFromADescription(t *testing.T) {
	_, err := startConnector(t, nil).SendMessage(t.Context(), testAccount, testText)

	require.ErrorContains(t, err, "/bot[token]/sendMessage")
}

func TestSendMessage_SendsARefusedPhotoAsADocument(t *testing.T) {
	connector := startConnector(t, map[string]string{
		"sendPhoto":    `{"ok":false,"error_code":400,"description":"Bad Request: PHOTO_INVALID_DIMENSIONS"}`,
		"sendDocument": `{"ok":true,"result":{"message_id":8}}`,
	})

	externalID, err := connector.SendMessage(t.Context(), testAccount,
		channel.OutboundMessage{RecipientID: "42", Files: []channel.OutboundFile{{Kind: api.AttachmentKindImage, MIME: "image/png"}}})

	require.NoError(t, err)
	require.Equal(t, "42:8", externalID)
}

func TestListen_WorksOnAServerWithoutDeleteWebhook(t *testing.T) {
	connector := startConnector(t, map[string]string{"getUpdates": `{"ok":true,"result":[{"update_id":1}]}`})

	require.ErrorIs(t, connector.Listen(t.Context(), testAccount, stoppingSink{}), errIngested)
}

func TestListen_ReportsABotThatAnotherProgramKeepsPolling(t *testing.T) {
	connector := startConnector(t, map[string]string{"getUpdates": `{"ok":false,"error_code":409}`})

	failure := channel.ClassifyError(connector.Listen(t.Context(), testAccount, stoppingSink{}))

	require.Equal(t, channel.ClassReconnect, failure.Class)
	require.Equal(t, api.ErrorCodeChannelInUse, failure.Code)
}
