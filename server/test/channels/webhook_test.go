package channels_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/standin"
	"karwan/test/standin/messenger"
	"karwan/test/standin/meta"
	"karwan/test/testserver"
)

// metaPlatform is what the stand-ins of metaTypes offer beside standin.Platform.
type metaPlatform interface {
	httpPlatform
	CaptureWebhooks(action func()) meta.Webhook
	PostWebhook(ctx context.Context, webhook meta.Webhook) error
}

// captureTexts returns one webhook in which each of customers writes their own name.
func (f *fixture) captureTexts(customers ...standin.Customer) meta.Webhook {
	return f.platform.(metaPlatform).CaptureWebhooks(func() {
		for _, customer := range customers {
			f.sendAsCustomer(customer, standin.Message{Text: customer.Name})
		}
	})
}

func (f *fixture) postSignedBody(appSecret string, body []byte) (status int) {
	request, err := http.NewRequestWithContext(f.t.Context(), http.MethodPost, *f.channel.WebhookURL, bytes.NewReader(body))
	require.NoError(f.t, err)
	request.Header = meta.BuildWebhookHeader(appSecret, body)
	// A refusal must be readable even when the server does not take the body.
	request.Header.Set("Expect", "100-continue")
	response, err := http.DefaultClient.Do(request)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	return response.StatusCode
}

func TestWebhook_RedeliveredConcurrentlyIsStoredAndNotifiedOnce(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		webhook := f.captureTexts(shilan)

		requireConcurrentSuccess(t, 20, func() error { return f.platform.(metaPlatform).PostWebhook(t.Context(), webhook) })

		f.WaitForIdle()
		require.Len(t, f.listAllMessages(), 1)
		require.Equal(t, 1, f.Agent.ListConversations("")[0].UnreadCount)
		require.Equal(t, 1, countNotifications(f.Agent, api.NotificationKindMessage))
	})
}

func TestWebhook_StoresEveryItemOfABatchForItsOwnSender(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		require.NoError(t, f.platform.(metaPlatform).PostWebhook(t.Context(), f.captureTexts(shilan, nino, nino, shilan)))

		conversations := f.Agent.ListConversations("")
		require.Len(t, conversations, 2)
		for _, conversation := range conversations {
			require.Equal(t, []string{conversation.ContactName, conversation.ContactName}, listTexts(f.Agent.ListMessages(conversation.ID)))
		}
	})
}

func TestWebhook_EchoAfterTheSendResponseIsNotASecondMessage(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		question, platform := f.receiveQuestion(), f.platform.(metaPlatform)

		require.NoError(t, platform.PostWebhook(t.Context(), platform.CaptureWebhooks(func() { f.replyWithText(question, "500 USD") })))

		require.Equal(t, []string{question.Text, "500 USD"}, listTexts(f.listAllMessages()))
	})
}

func TestWebhook_WithAWrongSignatureStoresNothing(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		body, err := json.Marshal(f.captureTexts(shilan))
		require.NoError(t, err)

		require.Equal(t, http.StatusUnauthorized, f.postSignedBody("another secret", body))
		require.Empty(t, f.listAllMessages())
	})
}

func TestWebhook_RefusesABodyOverTheLimit(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	require.Equal(t, http.StatusRequestEntityTooLarge, f.postSignedBody(*f.platform.GetCredentials().AppSecret, make([]byte, 5<<20)))
}

func TestWebhook_RefusesABodyThatIsNotJSON(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)

	require.Equal(t, http.StatusBadRequest, f.postSignedBody(*f.platform.GetCredentials().AppSecret, []byte(`{"entry":[`)))
}

func TestWebhook_IsAcknowledgedOnlyOnceStored(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	platform, webhook := f.platform.(metaPlatform), f.captureTexts(shilan)

	f.runWhileInsertsFail(func() { require.ErrorContains(t, platform.PostWebhook(t.Context(), webhook), "status 500") })

	require.NoError(t, platform.PostWebhook(t.Context(), webhook))
	require.Len(t, f.listAllMessages(), 1)
}

func TestWebhook_OfADisconnectedChannelIsNotFound(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)
	f.receiveQuestion()

	f.Admin.Post(f.buildChannelPath("/disconnect"), nil).RequireSuccess()

	require.ErrorContains(t, f.platform.(metaPlatform).PostWebhook(t.Context(), f.captureTexts(shilan)), "status 404")
}

func TestWebhook_IsNotFoundAfterADisconnectOnAnotherInstance(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)
	f.receiveQuestion()

	_, err := f.StartOtherInstance().Connections.DisconnectChannel(t.Context(), model.Actor{OrganizationID: f.channel.OrgID}, f.channel.ID)

	require.NoError(t, err)
	f.WaitUntil("the address is unknown", func() bool { return f.postSignedBody("any secret", []byte("{}")) == http.StatusNotFound })
}

func TestWebhookVerification_RefusesAWrongToken(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeInstagram)

	response := f.NewAnonymousClient().Get("/webhooks/" + f.channel.ID.String() + "?hub.mode=subscribe&hub.verify_token=wrong&hub.challenge=1")

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestWebhook_ReachesAnotherPageOfTheAppInTheSameOrganizationOnly(t *testing.T) {
	var graph *meta.Server
	server := testserver.Start(t, func(settings *testserver.Settings) { graph = startGraph(t, settings) })
	connectPage := func(admin *testserver.Client, name string) (*messenger.Account, api.Channel) {
		page := messenger.AddAccount(graph, name)
		input := api.ChannelInput{Type: api.ChannelTypeMessenger, Credentials: new(page.GetCredentials())}
		return page, testserver.Decode[api.Channel](admin.Post("/channels", input))
	}
	outsider := server.CreateTeam("other.example").Admin
	_, addressedChannel := connectPage(server.Admin, "Erbil")
	siblingPage, siblingChannel := connectPage(server.Admin, "Duhok")
	foreignPage, _ := connectPage(outsider, "Tbilisi")

	for _, page := range []*messenger.Account{siblingPage, foreignPage} {
		require.NoError(t, page.CompleteSetup(t.Context(), addressedChannel))
		_, err := page.SendMessage(t.Context(), shilan, standin.Message{Text: "hello"})
		require.NoError(t, err)
	}

	conversations := server.Admin.ListConversations("")
	require.Len(t, conversations, 1)
	require.Equal(t, siblingChannel.ID, conversations[0].ChannelID)
	require.Empty(t, outsider.ListConversations(""))
}

func (f *fixture) runWhileInsertsFail(action func()) {
	require.NoError(f.t, f.DB.Exec("ALTER TABLE messages ADD CONSTRAINT refuse_all CHECK (false) NOT VALID").Error)
	action()
	require.NoError(f.t, f.DB.Exec("ALTER TABLE messages DROP CONSTRAINT refuse_all").Error)
}
