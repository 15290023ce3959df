package assistant_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

func TestRouting_SendsConfidentReply(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)

	conversation := shop.askQuestion("Dara", "Is it in stock?")

	require.Equal(t, []string{fixedReply}, shop.Connector.ListSentTexts())
	require.Equal(t, api.MessageAuthorAI, *shop.getLastMessage(conversation).Author)
	require.True(t, conversation.PendingDraftID.IsNull())
	require.Equal(t, []api.AIEventKind{api.AIEventKindAutoSent}, shop.listEventKinds(conversation))
}

func TestRouting_SendsReplyExactlyAtThreshold(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.57)
	shop.setThreshold(57)

	shop.askQuestion("Dara", "Is it in stock?")

	require.Equal(t, []string{fixedReply}, shop.Connector.ListSentTexts())
}

func TestRouting_DraftsUnsureReply(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.6)
	socket := shop.Agent.OpenSocket()

	conversation := shop.askQuestion("Dara", "Is it in stock?")

	draft := shop.getPendingDraft(conversation)
	require.Equal(t, 0.6, draft.Confidence)
	require.Equal(t, api.HoldReasonLowConfidence, draft.HoldReason)
	require.Equal(t, draft.ID, socket.WaitForEvent(api.RealtimeEventTypeDraftPending).Draft.ID)
	require.Len(t, shop.Agent.ListConversations("filter=awaiting_approval"), 1)
	require.Empty(t, shop.Connector.ListSent())
}

func TestRouting_NewMessageSupersedesDraft(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.6)
	first := shop.getPendingDraft(shop.askQuestion("Dara", "Is it in stock?"))

	second := shop.getPendingDraft(shop.askQuestion("Dara", "In blue"))

	require.Equal(t, api.DraftStateSuperseded, shop.getDraft(first.ID).State)
	require.NotEqual(t, first.ID, second.ID)
}

func TestRouting_StaysSilentAfterTakeOver(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.6)
	shop.postConversationAction(shop.askQuestion("Dara", "Is it in stock?"), "take-over").RequireSuccess()

	conversation := shop.askQuestion("Dara", "In blue")

	require.Equal(t, api.ConversationModeHuman, conversation.Mode)
	require.Equal(t, shop.Agent.User.ID, conversation.AssigneeID.MustGet())
	require.True(t, conversation.PendingDraftID.IsNull())
	require.Len(t, replyModel.ListQuestions(), 1)
}

func TestRouting_DropsReplyThatWasOvertakenDuringModelCall(t *testing.T) {
	interruptions := map[string]func(shop, api.Conversation){
		"take over": func(shop shop, conversation api.Conversation) {
			shop.postConversationAction(conversation, "take-over").RequireSuccess()
		},
		"take over and return to AI": func(shop shop, conversation api.Conversation) {
			shop.postConversationAction(conversation, "take-over").RequireSuccess()
			shop.postConversationAction(conversation, "return-to-ai").RequireSuccess()
		},
		"reply from the linked phone": func(shop shop, _ api.Conversation) {
			echo := shop.NewInboundText("Dara", "Let me look")
			echo.IsEcho = true
			shop.Ingest(shop.channel, echo)
		},
		"no reply needed": func(shop shop, conversation api.Conversation) {
			shop.postConversationAction(conversation, "dismiss").RequireSuccess()
		},
		"auto-send turned off": func(shop shop, _ api.Conversation) {
			shop.Admin.Patch("/channels/"+shop.channel.ID.String(), api.ChannelPatch{AutoSend: new(false)}).RequireSuccess()
		},
	}
	for name, interrupt := range interruptions {
		t.Run(name, func(t *testing.T) {
			shop, replyModel := startShopWithFake(t, api.ChannelTypeWhatsappQR, 0.99)
			release := replyModel.Block(t)
			conversation := shop.ReceiveText(shop.channel, "Dara", "Is it in stock?")
			shop.waitForModelCalls(replyModel, 1)

			interrupt(shop, conversation)
			release()
			shop.Restart() // Stopping waits for the reply job to end.
			shop.WaitForIdle()

			require.Empty(t, shop.Connector.ListSent())
			require.Empty(t, shop.listEventKinds(conversation))
		})
	}
}

func TestRouting_RemovesQueuedReplyAfterTakeOver(t *testing.T) {
	shop, _ := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	shop.Connector.SetSendHook(func(channel.OutboundMessage) error {
		return channel.NewError(channel.ClassRetryable, api.ErrorCodePlatformUnavailable, "the platform is down")
	})
	conversation := shop.ReceiveText(shop.channel, "Dara", "Is it in stock?")
	shop.WaitUntil("the reply is queued", func() bool { return len(shop.Agent.ListMessages(conversation.ID)) == 2 })

	shop.postConversationAction(conversation, "take-over").RequireSuccess()
	shop.WaitForIdle()

	require.Len(t, shop.Agent.ListMessages(conversation.ID), 1)
	require.Empty(t, shop.listEventKinds(conversation))
}

func TestRouting_AnswersBurstOnceFromAllItsMessages(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	release := replyModel.Block(t)

	for index, text := range []string{"merhaba", "fiyat?", "mavi olan"} {
		shop.ReceiveText(shop.channel, "Ayşe", text)
		shop.waitForModelCalls(replyModel, index+1)
		replyModel.SetReply(fmt.Sprintf("reply to %d messages", index+2), 0.9)
	}
	release()
	shop.WaitForIdle()

	require.Equal(t, []string{"reply to 3 messages"}, shop.Connector.ListSentTexts())
	require.Equal(t, "merhaba\nfiyat?\nmavi olan", replyModel.ListQuestions()[2].Text)
}

func TestRouting_WaitsForBurstToEnd(t *testing.T) {
	replyModel := fakes.NewReplyModel(fixedReply, 0.9)
	shop := startShop(t, api.ChannelTypeTelegram, func(settings *testserver.Settings) {
		settings.Options.ReplyModel, settings.Options.BurstDelay = replyModel, new(time.Minute)
	})
	shop.ReceiveText(shop.channel, "Ayşe", "merhaba")
	shop.RunPeriodicJobs()
	shop.ReceiveText(shop.channel, "Ayşe", "fiyat?")

	shop.Clock.Advance(time.Minute)
	shop.RunPeriodicJobs()
	shop.WaitForIdle()

	require.Len(t, replyModel.ListQuestions(), 1)
}

func TestRouting_CallsModelOnceForRedeliveredMessage(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	message := shop.NewInboundText("42", "سڵاو")

	var deliveries sync.WaitGroup
	for range 20 {
		deliveries.Go(func() { shop.Ingest(shop.channel, message) })
	}
	deliveries.Wait()
	shop.WaitForIdle()

	require.Len(t, replyModel.ListQuestions(), 1)
}

func TestRouting_RecoverySweepDoesNotRepeatSlowModelCall(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	release := replyModel.Block(t)
	shop.ReceiveText(shop.channel, "Dara", "Is it in stock?")
	shop.waitForModelCalls(replyModel, 1)

	shop.Clock.Advance(10 * time.Second)
	shop.RunPeriodicJobs()
	// Jobs start in order, so any job of the sweep starts before this customer's.
	shop.ReceiveText(shop.channel, "Nino", "Is it in stock?")
	shop.waitForModelCalls(replyModel, 2)
	release()
	shop.WaitForIdle()

	require.Len(t, replyModel.ListQuestions(), 2)
}

func TestRouting_RepliesOnceAfterLeaseExpires(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	release := replyModel.Block(t)
	conversation := shop.ReceiveText(shop.channel, "Dara", "Is it in stock?")
	shop.waitForModelCalls(replyModel, 1)

	shop.Clock.Advance(2 * time.Minute)
	shop.RunPeriodicJobs()
	shop.waitForModelCalls(replyModel, 2)
	release()
	shop.WaitForIdle()

	require.Equal(t, []api.AIEventKind{api.AIEventKindAutoSent}, shop.listEventKinds(conversation))
}

func TestRouting_GivesModelNoNoteAndNoAnsweredMessage(t *testing.T) {
	shop, replyModel := startShopWithFake(t, api.ChannelTypeTelegram, 0.9)
	conversation := shop.askQuestion("Dara", "Is it in stock?")
	shop.Agent.Post("/conversations/"+conversation.ID.String()+"/notes", api.NoteInput{ClientID: uuid.New(), Text: "Our floor is 300"}).RequireSuccess()

	shop.askQuestion("Dara", "In blue?")

	question := replyModel.ListQuestions()[1]
	require.Equal(t, "In blue?", question.Text)
	require.NotContains(t, fmt.Sprint(question), "floor")
}

func TestRouting_GivesEachCustomerOfABatchTheirOwnReply(t *testing.T) {
	shop := startShop(t, api.ChannelTypeTelegram, func(settings *testserver.Settings) { settings.Options.BurstDelay = new(time.Minute) })
	shop.createEntry(hoursQuestion, hoursAnswer, hoursQuestion)
	shop.createEntry(deliveryQuestion, deliveryAnswer, deliveryQuestion)
	hours := shop.ReceiveText(shop.channel, "Dara", hoursQuestion)
	unknown := shop.ReceiveText(shop.channel, "Nino", "Do you repair pianos?")
	delivery := shop.ReceiveText(shop.channel, "Omar", deliveryQuestion)

	shop.Clock.Advance(time.Minute)
	shop.RunPeriodicJobs()
	shop.WaitForIdle()

	require.Equal(t, hoursAnswer, shop.getLastMessage(hours).Text)
	require.Equal(t, deliveryAnswer, shop.getLastMessage(delivery).Text)
	require.Equal(t, []api.AIEventKind{api.AIEventKindDrafted}, shop.listEventKinds(unknown))
}
