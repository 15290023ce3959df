package whatsappqr_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
)

// startLoggedOut returns a channel with auto-send on, and its last live message: five days old, from another customer.
func startLoggedOut(t *testing.T) (*fixture, api.Message) {
	f := startPaired(t)
	_, err := f.account.SendMessage(t.Context(), standin.Customer{Number: "905321234567"}, newPastMessage("last live", 5, false))
	require.NoError(t, err)
	lastLive := f.WaitForText("last live")
	f.Admin.Patch(f.buildPath(""), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()
	f.account.RevokeCredentials()
	f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusError)
	return f, lastLive
}

func (f *fixture) getConversationWithText(text string) api.Conversation {
	return f.Agent.GetConversation(f.WaitForText(text).ConversationID)
}

func TestSecondPairing_MakesOnlyMissedMessagesUnreadAndWaiting(t *testing.T) {
	f, _ := startLoggedOut(t)
	f.pairAccount(f.account)
	missed := newPastMessage("missed", 2, false)

	f.account.SendHistory(customer, newPastMessage("old", 9, false), missed)

	conversation := f.getConversationWithText("missed")
	require.EqualValues(t, 1, conversation.UnreadCount)
	require.WithinDuration(t, missed.SentAt, conversation.NeedsReplySince.MustGet(), time.Second)
}

func TestSecondPairing_PassesAnUnansweredMessageToTheAI(t *testing.T) {
	f, _ := startLoggedOut(t)
	f.pairAccount(f.account)

	f.account.SendHistory(customer, newPastMessage("Do you sell sofas?", 2, false))
	f.WaitForIdle()

	require.EqualValues(t, 1, f.countRows("drafts"))
}

func TestSecondPairing_StoresTheOwnersAnswerAsAnEchoWithNoAIReply(t *testing.T) {
	f, _ := startLoggedOut(t)
	f.pairAccount(f.account)
	// The AI would have time to reply while the later questions are stored.
	questions := slices.Repeat([]standin.Message{newPastMessage("Do you sell sofas?", 3, false)}, 100)

	f.account.SendHistory(customer, append(questions, newPastMessage("We do", 2, true))...)
	f.WaitForIdle()

	require.EqualValues(t, 1, f.countRows("(SELECT FROM messages WHERE origin = 'echo') AS echoes"))
	require.Nil(t, api.ToPointer(f.getConversationWithText("We do").NeedsReplySince))
	require.Zero(t, f.countRows("(SELECT FROM drafts UNION ALL SELECT FROM messages WHERE author = 'ai') AS replies"))
}

func TestSecondPairing_KeepsItsCutoffAfterANewMessageAndARestart(t *testing.T) {
	f, _ := startLoggedOut(t)
	f.pairAccount(f.account)
	f.receiveText("new")

	f.Restart(func() { f.account.SendHistory(customer, newPastMessage("missed", 2, false)) })

	require.EqualValues(t, 2, f.getConversationWithText("missed").UnreadCount)
}

func TestSecondPairing_IgnoresAReplyWrittenWhileLoggedOut(t *testing.T) {
	f, lastLive := startLoggedOut(t)
	f.Agent.SendText(lastLive.ConversationID, "unsent")
	f.pairAccount(f.account)

	f.account.SendHistory(customer, newPastMessage("missed", 2, false))

	require.EqualValues(t, 1, f.getConversationWithText("missed").UnreadCount)
}
