package inbox_test

import (
	"context"
	"net/http"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func TestSendMessage_RepeatedClientIDReachesTheCustomerOnce(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	input := api.MessageInput{ClientID: uuid.New(), Text: new("25,000 IQD")}
	messageIDs := make([]uuid.UUID, 2)

	runConcurrently(2, func(index int) {
		messageIDs[index] = testserver.Decode[api.Message](chat.Agent.Post(chat.path+"/messages", input)).ID
	})
	chat.WaitForIdle()

	require.Equal(t, messageIDs[0], messageIDs[1])
	require.Equal(t, []string{"25,000 IQD"}, chat.Connector.ListSentTexts())
}

func TestSendMessage_SwitchesToHumanMode(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.sendAndWait("Hello")

	require.Equal(t, api.ConversationModeHuman, chat.getConversation().Mode)
}

func TestSendMessage_RejectsBlankText(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	response := chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), Text: new(" \x00\n")})

	require.Equal(t, "text", *response.RequireError(http.StatusBadRequest, api.ErrorCodeMissingValue).Field)
}

func TestSendMessage_QuotesTheCustomersMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	question := chat.getLastMessage()

	chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), Text: new("Yes"), ReplyToID: &question.ID}).RequireSuccess()
	chat.WaitForIdle()

	require.Equal(t, question.ExternalID, chat.Connector.ListSent()[0].ReplyTo.ExternalID)
	require.Equal(t, question.Text, chat.getLastMessage().ReplyTo.Text)
}

func TestSendMessage_CannotQuoteANote(t *testing.T) {
	chat := startChat(t, api.ChannelTypeEmail)
	note := chat.createNote("10% is fine")

	response := chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), Text: new("Yes"), ReplyToID: &note.ID})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSendMessage_IsAllowedUntilTheReplyWindowCloses(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)

	chat.Clock.Advance(24*time.Hour - time.Minute)
	require.Equal(t, api.MessageStatusSent, *chat.sendAndWait("in time").Status)

	chat.Clock.Advance(2 * time.Minute)
	chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), Text: new("late")}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWindowClosed)
}

func TestSendMessage_AllowsATemplateAfterTheReplyWindow(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	chat.Clock.Advance(25 * time.Hour)
	template := api.TemplateInput{Name: "follow_up", Language: "en", Values: []string{"Dara"}}

	chat.Agent.Post(chat.path+"/messages", api.MessageInput{ClientID: uuid.New(), Template: &template}).RequireSuccess()
	chat.WaitForIdle()

	require.Equal(t, &template, chat.Connector.ListSent()[0].Template)
	require.Equal(t, "Hello Dara, are you still interested?", chat.getLastMessage().Text)
}

func TestCreateNote_NeitherAnswersTheCustomerNorStopsTheAI(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	before := chat.getConversation()

	chat.createNote("Repeat buyer")
	chat.WaitForIdle()

	require.Empty(t, chat.Connector.ListSent())
	require.Equal(t, before, chat.getConversation())
}

func TestDelivery_KeepsTheOrderOfAConversation(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	var expected []string

	for index := range 15 {
		expected = append(expected, chat.Agent.SendText(chat.conversationID, strconv.Itoa(index)).Text)
	}
	chat.WaitForIdle()

	require.Equal(t, expected, chat.Connector.ListSentTexts())
}

func TestDelivery_SplitsTextToThePlatformsLimit(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)

	message := chat.sendAndWait(strings.Repeat("გამარჯობა ", 100))

	require.Equal(t, api.MessageStatusSent, *message.Status)
	require.Len(t, chat.Connector.ListSent(), 3)
	require.Equal(t, message.Text, strings.Join(chat.Connector.ListSentTexts(), ""))
}

func TestDelivery_RetriesARateLimitedMessageBeforeTheNext(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	var attemptCount atomic.Int32
	chat.Connector.SetSendHook(func(channel.OutboundMessage) error {
		if attemptCount.Add(1) == 1 {
			return channel.NewError(channel.ClassRetryable, api.ErrorCodeRateLimited, "too many requests")
		}
		return nil
	})

	chat.Agent.SendText(chat.conversationID, "first")
	chat.sendAndWait("second")

	require.Equal(t, []string{"first", "second"}, chat.Connector.ListSentTexts())
}

func TestDelivery_DoesNotRepeatASendWithAnUnknownOutcome(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("Hello", channel.ClassUnknown, api.ErrorCodeDeliveryUnknown)

	message := chat.sendAndWait("Hello")

	require.Equal(t, api.MessageStatusFailed, *message.Status)
	require.Equal(t, api.ErrorCodeDeliveryUnknown, *message.FailureCode)
}

func TestDelivery_FailedMessageDoesNotHoldBackTheNext(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("first", channel.ClassPermanent, api.ErrorCodeContentRejected)

	chat.Agent.SendText(chat.conversationID, "first")
	chat.sendAndWait("second")

	require.Equal(t, []string{"second"}, chat.Connector.ListSentTexts())
}

func TestDelivery_FailedMessageLeavesTheCustomerWaiting(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	expected := chat.getConversation().WaitingSince.MustGet()
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeRecipientUnreachable)

	chat.sendAndWait("Hello")

	require.Equal(t, expected, chat.getConversation().WaitingSince.MustGet())
}

func TestDelivery_CredentialErrorSetsTheChannelToError(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)
	socket := chat.Agent.OpenSocket()
	chat.failText("Hello", channel.ClassReconnect, api.ErrorCodeCredentialsExpired)

	chat.sendAndWait("Hello")

	require.Equal(t, api.ChannelStatusError, socket.WaitForEvent(api.RealtimeEventTypeChannelStatus).Channel.Status)
}

const (
	maxConcurrentSends = 32
	backlogSize        = 40
)

// queueBacklog queues backlogSize messages on another channel, whose platform answers none until resume is called.
func (c testChat) queueBacklog(t *testing.T) (blockedCount *atomic.Int64, resume func()) {
	resumeCtx, resume := context.WithCancel(t.Context())
	blockedCount = &atomic.Int64{}
	c.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		if message.RecipientID != customerID {
			blockedCount.Add(1)
			<-resumeCtx.Done()
		}
		return nil
	})
	blockedChannel := c.CreateChannel(api.ChannelTypeTelegram, false)
	for index := range backlogSize {
		c.Agent.SendText(c.ReceiveText(blockedChannel, strconv.Itoa(index), "Hello").ID, "Welcome")
	}
	c.WaitUntil("the platform blocks the sends", func() bool { return blockedCount.Load() >= maxConcurrentSends })
	return blockedCount, resume
}

func TestDelivery_SendsEachMessageOfABacklogOnce(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	_, resume := chat.queueBacklog(t)

	resume()
	chat.WaitForIdle()

	require.Len(t, chat.Connector.ListSent(), backlogSize)
}

func TestDelivery_LimitsOnlyTheBlockedChannelsConcurrentSends(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	blockedCount, _ := chat.queueBacklog(t)

	chat.Agent.SendText(chat.conversationID, "It is in stock")
	chat.WaitUntil("the other channel's message is sent", func() bool { return *chat.getLastMessage().Status == api.MessageStatusSent })

	require.EqualValues(t, maxConcurrentSends, blockedCount.Load())
}

func TestRetryMessage_SendsAFailedMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeRecipientUnreachable)
	failed := chat.sendAndWait("Hello")
	chat.Connector.SetSendHook(nil)

	chat.Agent.Post(buildMessagePath(failed)+"/retry", nil).RequireSuccess()
	chat.WaitForIdle()

	require.Equal(t, api.MessageStatusSent, *chat.getLastMessage().Status)
	require.True(t, chat.getConversation().WaitingSince.IsNull())
}

func TestRecovery_DeliversAMessageWhoseJobWasLost(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeContentRejected)
	message := chat.sendAndWait("Hello")
	chat.Connector.SetSendHook(nil)
	require.NoError(t, chat.DB.Exec("UPDATE messages SET status = 'queued' WHERE id = ?", message.ID).Error)

	chat.RunPeriodicJobs()
	chat.WaitForIdle()

	require.Equal(t, []string{"Hello"}, chat.Connector.ListSentTexts())
}

func TestRecovery_FailsAMessageWhoseSenderCrashedMidCall(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeContentRejected)
	message := chat.sendAndWait("Hello")
	require.NoError(t, chat.DB.Exec("UPDATE messages SET status = 'queued', send_started_at = ? WHERE id = ?", chat.Clock.Now(), message.ID).Error)

	chat.Clock.Advance(2 * time.Minute)
	chat.RunPeriodicJobs()
	chat.WaitForIdle()

	require.Equal(t, api.ErrorCodeDeliveryUnknown, *chat.getLastMessage().FailureCode)
}
