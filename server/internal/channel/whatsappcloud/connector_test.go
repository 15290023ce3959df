package whatsappcloud

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

const phoneNumbersBody = `{"data":[{"id":"2","display_phone_number":"+964 750 000 0000"}]}`

var testAccount = channel.Account{
	Channel:     model.Channel{ExternalAccountID: "2"},
	Credentials: api.ChannelCredentials{BusinessAccountID: new("1"), PhoneNumberID: new("2"), AccessToken: new("token"), AppSecret: new("secret")},
}

// startConnector returns a connector whose server has one answer for each path, and a 404 for any other.
func startConnector(t *testing.T, bodiesByPath map[string]string) *Connector {
	routes := http.NewServeMux()
	for path, body := range bodiesByPath {
		routes.HandleFunc(path, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })
	}
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return NewConnector(server.Client(), nil, server.URL)
}

func TestValidateAccount_NeedsOnlyThePhoneNumberList(t *testing.T) {
	profile, err := startConnector(t, map[string]string{"/1/phone_numbers": phoneNumbersBody}).ValidateAccount(t.Context(), testAccount)

	require.NoError(t, err)
	require.Equal(t, channel.Profile{ExternalAccountID: "2", AccountName: "+964 750 000 0000"}, profile)
}

func TestValidateAccount_RefusesATokenThatCannotSend(t *testing.T) {
	connector := startConnector(t, map[string]string{
		"/1/phone_numbers": phoneNumbersBody,
		"/me/permissions":  `{"data":[{"permission":"whatsapp_business_management","status":"granted"}]}`,
	})

	_, err := connector.ValidateAccount(t.Context(), testAccount)

	require.Equal(t, api.ErrorCodePermissionMissing, channel.ClassifyError(err).Code)
	require.Equal(t, "credentials.accessToken", channel.ClassifyError(err).Field)
}

func TestSendMessage_RetriesAnUploadWithAnUnknownOutcome(t *testing.T) {
	connector := startConnector(t, map[string]string{"/2/media": "<html>Bad Gateway</html>"})

	_, err := connector.SendMessage(t.Context(), testAccount, channel.OutboundMessage{Files: []channel.OutboundFile{{MIME: "image/png"}}})

	require.Equal(t, channel.ClassRetryable, channel.ClassifyError(err).Class)
}

func TestSelectMediaClient_GivesTheTokenOnlyToMetaAndTheConfiguredHost(t *testing.T) {
	connector := NewConnector(&http.Client{}, &http.Client{}, "https://proxy.example/v23.0")
	for mediaURL, isAllowed := range map[string]bool{
		"https://lookaside.fbsbx.com/a":               true,
		"https://proxy.example/media/a":               true,
		"http://lookaside.fbsbx.com/a":                false,
		"https://lookaside.fbsbx.com.other.example/a": false,
		"https://proxy.example@other.example/a":       false,
		"https://proxy.exam/a":                        false,
		"":                                            false,
	} {
		require.Equal(t, isAllowed, connector.selectMediaClient(mediaURL) != nil, mediaURL)
	}
}
