package channels_test

import (
	"cmp"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

// backoffStep moves the clock through the delays between attempts faster than real time.
const backoffStep = 200 * time.Millisecond

func TestSend_IsRetriedAfterThrottlingAndATemporaryError(t *testing.T) {
	runOnChannels(t, httpTypes, func(t *testing.T, f *fixture) {
		f.platform.(httpPlatform).FailNextSends(standin.FaultRateLimit, standin.FaultServerError)

		f.Agent.SendText(f.receiveQuestion().ConversationID, "500 USD")

		f.WaitUntil("the message is delivered", func() bool {
			f.Clock.Advance(backoffStep)
			f.RunPeriodicJobs()
			return len(f.listDelivered()) > 0
		})
		require.Equal(t, []string{"500 USD"}, f.listDeliveredTexts())
	})
}

func TestSend_ToAnUnreachableCustomerFailsOnlyThatMessage(t *testing.T) {
	runOnChannels(t, httpTypes, func(t *testing.T, f *fixture) {
		question := f.receiveQuestion()
		f.platform.(httpPlatform).FailNextSends(standin.FaultBlocked)

		failed := f.replyWithText(question, "first")
		f.replyWithText(question, "second")

		require.Equal(t, new(api.ErrorCodeRecipientUnreachable), failed.FailureCode)
		require.Equal(t, []string{"second"}, f.listDeliveredTexts())
		require.Equal(t, api.ChannelStatusConnected, f.listChannels()[0].Status)
	})
}

func TestSend_WithNoResponseIsNotRepeated(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeTelegram)
	f.platform.(httpPlatform).FailNextSends(standin.FaultNoResponse)

	answer := f.replyWithText(f.receiveQuestion(), "500 USD")

	require.Equal(t, new(api.ErrorCodeDeliveryUnknown), answer.FailureCode)
	require.Equal(t, []string{"500 USD"}, f.listDeliveredTexts())
}

func TestSend_WithNoResponseIsFailedUntilAWebhookProvesIt(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		question, platform := f.receiveQuestion(), f.platform.(metaPlatform)
		platform.FailNextSends(standin.FaultNoResponse)
		var answer api.Message
		proof := platform.CaptureWebhooks(func() { answer = f.replyWithText(question, "500 USD") })
		require.Equal(t, new(api.ErrorCodeDeliveryUnknown), answer.FailureCode)

		require.NoError(t, platform.PostWebhook(t.Context(), proof))

		require.Nil(t, f.reloadMessage(answer).FailureCode)
		require.Equal(t, []string{question.Text, "500 USD"}, listTexts(f.listAllMessages()))
	})
}

func TestRevokedToken_FailsTheMessageAndTellsTheAdmin(t *testing.T) {
	runOnChannels(t, httpTypes, func(t *testing.T, f *fixture) {
		question, socket := f.receiveQuestion(), f.Agent.OpenSocket()
		f.platform.(httpPlatform).RevokeCredentials()

		answer := f.replyWithText(question, "500 USD")

		require.Equal(t, api.MessageStatusFailed, *answer.Status)
		require.Equal(t, api.ChannelStatusError, socket.WaitForEvent(api.RealtimeEventTypeChannelStatus).Channel.Status)
		f.WaitUntil("the admin is notified", func() bool { return countNotifications(f.Admin, api.NotificationKindChannelError) == 1 })
	})
}

func TestReconnect_WithStoredCredentialsResumesTheChannel(t *testing.T) {
	runOnChannels(t, httpTypes, func(t *testing.T, f *fixture) {
		f.triggerCredentialError()
		f.platform.(httpPlatform).RestoreCredentials()

		reconnected := testserver.Decode[api.Channel](f.Admin.Post(f.buildChannelPath("/reconnect"), testserver.JSON{}))

		require.True(t, reconnected.LastError.IsNull())
		require.Nil(t, f.replyWithText(f.receiveQuestion(), "500 USD").FailureCode)
	})
}

func TestChangedSecretKey_SetsTheChannelToError(t *testing.T) {
	f := startConnectedFixture(t, api.ChannelTypeWhatsappCloud)
	f.Restart(func() { f.Settings.Environment["SECRET_KEY"] = strings.Repeat("cd", 32) })

	require.Error(t, f.platform.(metaPlatform).PostWebhook(t.Context(), f.captureTexts(shilan)))

	require.Equal(t, new(api.ErrorCodeCredentialsInvalid), f.loadChannelRow().LastError)
}

func TestSecrets_ReachNoLogResponseOrPlainColumn(t *testing.T) {
	runOnChannels(t, httpTypes, func(t *testing.T, f *fixture) {
		f.waitForAttachment(f.receiveMessage(standin.Message{Text: "a private text", Files: []standin.File{pdfFile}}).Message)
		f.triggerCredentialError()
		refusal := f.Admin.Post(f.buildChannelPath("/reconnect"), testserver.JSON{})
		refusal.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeCredentialsInvalid)

		exposed := f.log.String() + string(slices.Concat(refusal.Body, f.Admin.Get("/channels").Body, f.loadChannelRow().EncryptedCredentials))

		credentials := f.platform.GetCredentials()
		require.Contains(t, exposed, "send failed")
		require.NotContains(t, exposed, *cmp.Or(credentials.BotToken, credentials.AccessToken))
		require.NotContains(t, exposed, *cmp.Or(credentials.BotToken, credentials.AppSecret))
		require.NotContains(t, exposed, "a private text")
	})
}

// triggerCredentialError revokes the token and waits until a send has revealed that.
func (f *fixture) triggerCredentialError() {
	question := f.receiveQuestion()
	f.platform.(httpPlatform).RevokeCredentials()
	f.replyWithText(question, "undeliverable")
	f.waitForChannelStatus(api.ChannelStatusError)
}
