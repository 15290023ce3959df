package channels_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
)

func buildTelegramMessage(chatID int, text any) standin.Object {
	return standin.Object{"message_id": 7, "chat": standin.Object{"id": chatID, "type": "private"}, "date": 1799000000, "text": text}
}

func TestTelegram_DeduplicatesAMessageIDWithinItsChatOnly(t *testing.T) {
	f, bot := startPolledBot(t)

	for range 20 {
		bot.PushUpdate("message", buildTelegramMessage(42, "سڵاو"))
	}
	bot.PushUpdate("message", buildTelegramMessage(43, "merhaba"))

	f.WaitUntil("every update is confirmed", func() bool { return bot.CountPendingUpdates() == 0 })
	require.ElementsMatch(t, []string{"سڵاو", "merhaba"}, listTexts(f.listAllMessages()))
	for _, conversation := range f.Agent.ListConversations("") {
		require.Equal(t, 1, conversation.UnreadCount)
	}
}

func TestTelegram_MalformedUpdateDoesNotBlockTheNext(t *testing.T) {
	f, bot := startPolledBot(t)

	bot.PushUpdate("message", buildTelegramMessage(42, standin.Object{"unexpected": true}))
	bot.PushUpdate("message", buildTelegramMessage(43, "merhaba\x00"))

	require.ElementsMatch(t, []string{"", "merhaba"}, listTexts(f.waitForMessages(2)))
}

func TestTelegram_EditsACaption(t *testing.T) {
	f, _ := startPolledBot(t)
	answer := f.replyWithFile(f.receiveQuestion(), createImageFile(t), "500 USD")

	f.Agent.Patch(buildMessagePath(answer, ""), api.TextInput{Text: "450 USD"}).RequireSuccess()

	require.Equal(t, []string{"450 USD"}, f.listDeliveredTexts())
}

func TestTelegram_RefusedEditChangesNothing(t *testing.T) {
	f, bot := startPolledBot(t)
	answer := f.replyWithText(f.receiveQuestion(), "500 USD")
	_, err := bot.RecordDeletion(shilan, f.getOnlyDelivered().ID)
	require.NoError(t, err)

	response := f.Agent.Patch(buildMessagePath(answer, ""), api.TextInput{Text: "450 USD"})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeEditRefused)
	require.Equal(t, answer, f.reloadMessage(answer))
}
