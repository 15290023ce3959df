package team_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/testserver"
)

const (
	agentChatID = "7001"
	alertDelay  = 5 * time.Second
)

// createStartCommand returns the text that Telegram sends when the agent opens a new link.
func createStartCommand(t *testing.T, server *testserver.Server) string {
	link := testserver.Decode[api.TelegramLink](server.Agent.Post("/me/telegram-link", nil))
	require.Regexp(t, `^https://t\.me/zagros_bot\?start=[\w-]{1,64}$`, link.URL)
	_, parameter, _ := strings.Cut(link.URL, "?start=")
	return "/start " + parameter
}

func startWithBot(t *testing.T) (*testserver.Server, model.Channel) {
	server := startFrozen(t, mondayNoon)
	return server, server.CreateChannel(api.ChannelTypeTelegram, false)
}

func startWithLinkedAgent(t *testing.T) (*testserver.Server, model.Channel) {
	server, bot := startWithBot(t)
	server.Ingest(bot, server.NewInboundText(agentChatID, createStartCommand(t, server)))
	return server, bot
}

func listAlerts(server *testserver.Server) []string {
	var alerts []string
	for _, sent := range server.Connector.ListSent() {
		if sent.RecipientID == agentChatID && strings.Contains(sent.Text, "/open/") {
			alerts = append(alerts, sent.Text)
		}
	}
	return alerts
}

func waitForAlerts(server *testserver.Server, alertCount int) []string {
	server.WaitUntil("the alerts are sent", func() bool { return len(listAlerts(server)) == alertCount })
	return listAlerts(server)
}

func TestTelegramLink_NeedsTelegramChannel(t *testing.T) {
	server := testserver.Start(t)

	server.Agent.Post("/me/telegram-link", nil).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeTelegramChannelMissing)
}

func TestTelegramLink_CreatesNoConversationEvenWhenRedelivered(t *testing.T) {
	server, bot := startWithBot(t)
	start := server.NewInboundText(agentChatID, createStartCommand(t, server))

	server.Ingest(bot, start, start)

	require.True(t, getCurrentUser(server.Agent).TelegramLinked)
	require.Empty(t, server.Agent.ListConversations(""))
	require.Len(t, server.Connector.ListSent(), 1)
}

func TestTelegramLink_WorksOnlyOnce(t *testing.T) {
	server, bot := startWithBot(t)
	command := createStartCommand(t, server)
	server.Ingest(bot, server.NewInboundText(agentChatID, command), server.NewInboundText("9999", command))

	createConversation(server)
	advanceAndRunJobs(server, alertDelay)

	waitForAlerts(server, 1)
	for _, sent := range server.Connector.ListSent() {
		require.Equal(t, agentChatID, sent.RecipientID)
	}
}

func TestTelegramLink_ExpiresAfterTenMinutes(t *testing.T) {
	server, bot := startWithBot(t)
	command := createStartCommand(t, server)
	server.Clock.Advance(10 * time.Minute)

	server.Ingest(bot, server.NewInboundText(agentChatID, command))

	require.False(t, getCurrentUser(server.Agent).TelegramLinked)
	require.Empty(t, server.Agent.ListConversations(""))
	require.Contains(t, server.Connector.ListSentTexts()[0], "expired")
}

func TestTelegramLink_LeavesCustomersStartCommandInInbox(t *testing.T) {
	server, bot := startWithBot(t)

	server.Ingest(bot, server.NewInboundText("42", "/start summer-sale"))

	require.Len(t, server.Agent.ListConversations(""), 1)
}

func TestTelegramAlert_HoldsOnlyCountAndLink(t *testing.T) {
	server, _ := startWithLinkedAgent(t)
	conversation, source := createConversation(server)
	receiveAndWait(server, source, "Dara", "And the table?")

	advanceAndRunJobs(server, alertDelay)

	expected := "New notifications on Karwan: 2\n" + server.URL + "/open/conversations/" + conversation.ID.String() + "?locale=en"
	require.Equal(t, []string{expected}, waitForAlerts(server, 1))
	require.Len(t, server.Agent.ListConversations(""), 1)
}

func TestTelegramAlert_IsSentAtMostOnceAMinuteAcrossRestart(t *testing.T) {
	server, _ := startWithLinkedAgent(t)
	_, source := createConversation(server)
	advanceAndRunJobs(server, alertDelay)
	waitForAlerts(server, 1)
	receiveAndWait(server, source, "Nino", "Hello")
	receiveAndWait(server, source, "Elif", "Merhaba")

	server.Restart()
	advanceAndRunJobs(server, 59*time.Second)
	require.Len(t, listAlerts(server), 1)
	advanceAndRunJobs(server, time.Second)

	require.Contains(t, waitForAlerts(server, 2)[1], ": 2\n"+server.URL+"/open/inbox")
}

func TestTelegramAlert_ReplacesDigest(t *testing.T) {
	server, _ := startWithLinkedAgent(t)
	createConversation(server)

	advanceAndRunJobs(server, digestDelay)

	waitForAlerts(server, 1)
	requireNoDigest(t, server)
}

func TestTelegramAlert_IsSkipped(t *testing.T) {
	actions := map[string]func(*testserver.Server){
		"when the phone acknowledged": func(server *testserver.Server) { acknowledgeMessages(server.Agent) },
		"when notifications are off":  func(server *testserver.Server) { turnOffNotifications(server.Agent) },
		"after unlinking":             func(server *testserver.Server) { server.Agent.Delete("/me/telegram-link").RequireSuccess() },
		"after deactivation": func(server *testserver.Server) {
			patchUser(server.Admin, server.Agent, testserver.JSON{"active": false}).RequireSuccess()
		},
	}
	for name, action := range actions {
		t.Run(name, func(t *testing.T) {
			server, _ := startWithLinkedAgent(t)
			createConversation(server)

			action(server)
			advanceAndRunJobs(server, alertDelay)

			require.Empty(t, listAlerts(server))
		})
	}
}

func TestTelegramAlert_FallsBackToDigestWhenUserBlockedBot(t *testing.T) {
	server, _ := startWithLinkedAgent(t)
	createConversation(server)
	server.Connector.SetSendHook(func(channel.OutboundMessage) error {
		return channel.NewError(channel.ClassPermanent, api.ErrorCodeRecipientUnreachable, "bot was blocked by the user")
	})

	advanceAndRunJobs(server, alertDelay)
	server.WaitUntil("the agent is unlinked", func() bool { return !getCurrentUser(server.Agent).TelegramLinked })
	advanceAndRunJobs(server, digestDelay)

	require.Contains(t, waitForDigest(t, server).Text, "Dara")
}

func TestTelegramAlert_FallsBackToDigestWhenBotIsDisconnected(t *testing.T) {
	server, bot := startWithLinkedAgent(t)
	server.Admin.Post("/channels/"+bot.ID.String()+"/disconnect", nil).RequireSuccess()
	createConversation(server)

	advanceAndRunJobs(server, digestDelay)

	require.Contains(t, waitForDigest(t, server).Text, "Dara")
}
