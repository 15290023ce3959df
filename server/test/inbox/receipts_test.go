package inbox_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/fakes"
)

func (c testChat) newEcho(externalID, text string) channel.InboundMessage {
	echo := c.NewInboundText(customerID, text)
	echo.ExternalID, echo.IsEcho = externalID, true
	return echo
}

func TestReceipt_NeverLowersAStatus(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	message := chat.sendAndWait("Hello")

	for _, status := range []api.MessageStatus{api.MessageStatusRead, api.MessageStatusSent, api.MessageStatusDelivered, api.MessageStatusFailed} {
		chat.Ingest(chat.channel, channel.Receipt{ExternalID: message.ExternalID, Status: status})
	}

	require.Equal(t, api.MessageStatusRead, *chat.getLastMessage().Status)
}

func TestReceipt_IsKeptWhenItArrivesBeforeTheSendReturns(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	chat.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		chat.Ingest(chat.channel, channel.Receipt{ExternalID: fakes.GetExternalID(message), Status: api.MessageStatusDelivered})
		return nil
	})

	require.Equal(t, api.MessageStatusDelivered, *chat.sendAndWait("Hello").Status)
}

func TestReceipt_ProvesASendWithAnUnknownOutcome(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	keys := make(chan string, 1)
	chat.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		keys <- message.Key
		return channel.NewError(channel.ClassUnknown, api.ErrorCodeDeliveryUnknown, "timeout")
	})
	chat.sendAndWait("Hello")

	chat.Ingest(chat.channel, channel.Receipt{ExternalID: "wamid.A", Key: <-keys, Status: api.MessageStatusDelivered})

	require.Equal(t, api.MessageStatusDelivered, *chat.getLastMessage().Status)
	require.True(t, chat.getConversation().WaitingSince.IsNull())
}

func TestReceipt_FailureLetsAPersonSendAgainUnderANewKey(t *testing.T) {
	chat := startChat(t, api.ChannelTypeEmail)
	message := chat.sendAndWait("Hello")
	bounce := channel.NewError(channel.ClassPermanent, api.ErrorCodeBounced, "mailbox is full")
	chat.Ingest(chat.channel, channel.Receipt{ExternalID: message.ExternalID, Status: api.MessageStatusFailed, Failure: bounce})
	require.Equal(t, api.ErrorCodeBounced, *chat.getLastMessage().FailureCode)

	chat.Agent.Post(buildMessagePath(message)+"/retry", nil).RequireSuccess()
	chat.WaitForIdle()

	sent := chat.Connector.ListSent()
	require.Len(t, sent, 2)
	require.NotEqual(t, sent[0].Key, sent[1].Key)
}

func TestReceipt_WatermarkCoversOnlyEarlierMessages(t *testing.T) {
	chat := startChat(t, api.ChannelTypeMessenger)
	chat.sendAndWait("first")
	watermark := chat.Clock.Now()
	chat.Clock.Advance(time.Minute)
	chat.sendAndWait("second")

	chat.Ingest(chat.channel, channel.Receipt{CustomerExternalID: customerID, Watermark: watermark, Status: api.MessageStatusRead})

	messages := chat.Agent.ListMessages(chat.conversationID)
	require.Equal(t, api.MessageStatusRead, *messages[1].Status)
	require.Equal(t, api.MessageStatusSent, *messages[2].Status)
}

func TestEcho_BeforeTheSendReturnsIsNotASecondMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)
	chat.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		chat.Ingest(chat.channel, chat.newEcho(fakes.GetExternalID(message), message.Text))
		return nil
	})

	chat.sendAndWait("Hello")

	require.Equal(t, []string{"Good morning", "Hello"}, listTexts(chat.Agent.ListMessages(chat.conversationID)))
}

func TestEcho_ProvesASendWithAnUnknownOutcome(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)
	chat.failText("Hello", channel.ClassUnknown, api.ErrorCodeDeliveryUnknown)
	failed := chat.sendAndWait("Hello")

	chat.Ingest(chat.channel, chat.newEcho("m1", "Hello"))

	message := chat.getLastMessage()
	require.Equal(t, failed.ID, message.ID)
	require.Equal(t, api.MessageStatusSent, *message.Status)
}

func TestEcho_FromThePlatformsOwnAppActsLikeAPersonsReply(t *testing.T) {
	chat := startChat(t, api.ChannelTypeInstagram)

	conversation := chat.Receive(chat.channel, chat.newEcho("m2", "Typed in Instagram"))

	require.Equal(t, api.ConversationModeHuman, conversation.Mode)
	require.Equal(t, 1, conversation.UnreadCount)
	require.True(t, conversation.WaitingSince.IsNull())
}
