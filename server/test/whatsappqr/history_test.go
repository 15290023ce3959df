package whatsappqr_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
)

func newPastMessage(text string, ageInDays int, isFromBusiness bool) standin.Message {
	return standin.Message{Text: text, SentAt: time.Now().AddDate(0, 0, -ageInDays), IsFromBusiness: isFromBusiness}
}

func TestHistory_ImportsLastMonthInOrder(t *testing.T) {
	f := startPaired(t)

	f.account.SendHistory(customer, newPastMessage("too old", 31, false), newPastMessage("question", 9, false), newPastMessage("answer", 9, true))

	actual := f.Agent.ListMessages(f.receiveText("today").ConversationID)
	require.Equal(t, []string{"question", "answer", "today"}, api.ToArray(actual, func(message api.Message) string { return message.Text }))
}

func TestHistory_IsReadAndTriggersNothing(t *testing.T) {
	f := startPaired(t)
	f.Admin.Patch(f.buildPath(""), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()

	f.account.SendHistory(customer, newPastMessage("Hello", 9, false), newPastMessage("Welcome", 9, true),
		newPastMessage("I want to buy a sofa for $500. What is the price?", 0, false))
	f.WaitForIdle()

	conversation := f.Agent.ListConversations("")[0]
	require.Zero(t, conversation.UnreadCount)
	require.Nil(t, api.ToPointer(conversation.NeedsReplySince))
	for _, table := range []string{"notifications", "drafts", "deals", "(SELECT FROM messages WHERE waiting_since IS NOT NULL OR author = 'ai') AS responses"} {
		require.Zero(t, f.countRows(table), table)
	}
}

func TestHistory_StartsOnlyChatsAnsweredLastWeekInHumanMode(t *testing.T) {
	f := startPaired(t)

	f.account.SendHistory(customer, newPastMessage("recent", 6, true))
	f.account.SendHistory(standin.Customer{Number: "905321234567"}, newPastMessage("older", 8, true))

	require.Equal(t, api.ConversationModeHuman, f.Agent.GetConversation(f.WaitForText("recent").ConversationID).Mode)
	require.Equal(t, api.ConversationModeAI, f.Agent.GetConversation(f.WaitForText("older").ConversationID).Mode)
}
