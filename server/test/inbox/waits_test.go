package inbox_test

import (
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/testserver"
)

// listWaitStarts is the reference: the time of each customer message that follows no other customer message.
func listWaitStarts(messages []channel.InboundMessage) []time.Time {
	starts := []time.Time{}
	for index, message := range messages {
		if !message.IsEcho && (index == 0 || messages[index-1].IsEcho) {
			starts = append(starts, message.SentAt)
		}
	}
	return starts
}

func TestWaits_DoNotDependOnArrivalOrder(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappQR, false)
	random := rand.New(rand.NewPCG(1, 2))

	for round := range 15 {
		messages := make([]channel.InboundMessage, 7)
		for index := range messages {
			messages[index] = server.NewInboundText(strconv.Itoa(round), "Hi")
			messages[index].SentAt = messages[index].SentAt.Add(time.Duration(index-len(messages)) * time.Hour)
			messages[index].IsEcho = random.IntN(2) == 0
		}
		var conversation api.Conversation
		for _, index := range random.Perm(len(messages)) {
			conversation = server.Receive(source, messages[index])
		}

		actual := []time.Time{}
		require.NoError(t, server.DB.Model(&model.Message{}).Where("conversation_id = ? AND waiting_since IS NOT NULL", conversation.ID).
			Order("created_at").Pluck("waiting_since", &actual).Error)
		if !conversation.WaitingSince.IsNull() {
			actual = append(actual, conversation.WaitingSince.MustGet())
		}
		require.Equal(t, listWaitStarts(messages), actual, "round %d", round)
	}
}

func TestWaits_MessageThatCrossedAReplyNeedsAReply(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	delayed := chat.NewInboundText(customerID, "And the price?")
	chat.Clock.Advance(2 * time.Second)
	chat.sendAndWait("Hello")

	require.Equal(t, delayed.SentAt, chat.Receive(chat.channel, delayed).NeedsReplySince.MustGet())
}

func TestWaits_RestoredConversationStartsANewWait(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.Agent.Delete(chat.path).RequireSuccess()
	chat.Clock.Advance(30 * 24 * time.Hour)

	restored := chat.ReceiveText(chat.channel, customerID, "Hello again")

	require.Equal(t, restored.LastMessageAt, restored.WaitingSince.MustGet())
}

func TestWaits_FailedAnswerKeepsADueReminder(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.sendAndWait("I will check")
	chat.Agent.Put(chat.path+"/reminder", testserver.JSON{"remindAt": chat.Clock.Now().Add(time.Hour)}).RequireSuccess()
	chat.Clock.Advance(time.Hour)
	chat.RunPeriodicJobs()
	chat.failText("It is in stock", channel.ClassPermanent, api.ErrorCodeRecipientUnreachable)

	chat.sendAndWait("It is in stock")

	require.Len(t, chat.Agent.ListConversations("filter=needs_reply"), 1)
}

func TestWaits_UnsentMessageLeavesNoWaitAndNoDraft(t *testing.T) {
	server := testserver.Start(t)
	source, message := server.CreateChannel(api.ChannelTypeInstagram, true), server.NewInboundText(customerID, "Sent by mistake")
	conversation := server.Receive(source, message)
	server.WaitForIdle()

	server.Ingest(source, channel.Deletion{TargetExternalID: message.ExternalID})
	server.WaitForIdle()

	conversation = server.Agent.GetConversation(conversation.ID)
	require.True(t, conversation.NeedsReplySince.IsNull())
	require.True(t, conversation.PendingDraftID.IsNull())
}
