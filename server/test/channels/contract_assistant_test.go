package channels_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/testserver"
)

const automaticReply = "It costs 500 USD"

func (f *fixture) enableAutoSend(confidence float64) {
	f.replyModel.SetReply(automaticReply, confidence)
	f.Admin.Patch(f.buildChannelPath(""), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()
}

// interruptModel runs interrupt while the model is writing a confident reply, and returns the conversation afterwards.
func (f *fixture) interruptModel(interrupt func(question receivedMessage)) api.Conversation {
	f.enableAutoSend(0.99)
	release := f.replyModel.Block(f.t)
	question := f.receiveQuestion()
	f.WaitUntil("the model is asked", func() bool { return len(f.replyModel.ListQuestions()) > 0 })
	interrupt(question)
	release()
	f.Restart() // Stopping waits for the reply job to finish.
	return f.Agent.GetConversation(question.ConversationID)
}

func TestContract_DeliversAnAutomaticReplyOnceAutoSendIsOn(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		f.enableAutoSend(0.9)

		question := f.receiveQuestion()

		f.WaitForIdle()
		require.Equal(t, []string{automaticReply}, f.listDeliveredTexts())
		require.Equal(t, api.ConversationModeAI, f.Agent.GetConversation(question.ConversationID).Mode)
	})
}

func TestContract_TakeoverStopsAReplyInProgress(t *testing.T) {
	runOnChannels(t, testserver.ChannelTypes, func(t *testing.T, f *fixture) {
		conversation := f.interruptModel(func(question receivedMessage) {
			f.Agent.Post("/conversations/"+question.ConversationID.String()+"/take-over", nil).RequireSuccess()
		})

		require.Len(t, f.listAllMessages(), 1)
		require.True(t, conversation.PendingDraftID.IsNull())
	})
}

func TestContract_ReplyFromThePlatformsOwnAppStopsAReplyInProgress(t *testing.T) {
	runOnChannels(t, socialTypes, func(t *testing.T, f *fixture) {
		conversation := f.interruptModel(func(receivedMessage) { f.receiveMessage(standin.Message{Text: "One moment", IsFromBusiness: true}) })

		require.NotContains(t, listTexts(f.listAllMessages()), automaticReply)
		require.True(t, conversation.PendingDraftID.IsNull())
	})
}

func TestContract_DraftApprovedAfterTheWindowIsRefusedAndKept(t *testing.T) {
	runOnChannels(t, metaTypes, func(t *testing.T, f *fixture) {
		f.enableAutoSend(0.6)
		question := f.receiveQuestion()
		f.WaitForIdle()
		draftID := f.Agent.GetConversation(question.ConversationID).PendingDraftID

		f.Clock.Advance(8 * 24 * time.Hour)
		response := f.Agent.Post("/drafts/"+draftID.MustGet().String()+"/approve", nil)

		response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeWindowClosed)
		require.Equal(t, draftID, f.Agent.GetConversation(question.ConversationID).PendingDraftID)
	})
}
