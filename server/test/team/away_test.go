package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

const (
	mondayNight = "2027-02-01T23:00:00+03:00"
	awayEnglish = "We are closed and open at nine."
	awayArabic  = "نحن مغلقون ونفتح في التاسعة."
)

func buildDailyHours(opensAt, closesAt string) []api.WorkingHoursRange {
	var ranges []api.WorkingHoursRange
	for weekday := range 7 {
		ranges = append(ranges, api.WorkingHoursRange{Weekday: weekday, OpensAt: opensAt, ClosesAt: closesAt})
	}
	return ranges
}

// startWithAwayMessages starts a shop that is open from 09:00 to 18:00 every day.
func startWithAwayMessages(t *testing.T, instant string) *testserver.Server {
	server := startFrozen(t, instant)
	patchOrganization(server, testserver.JSON{
		"workingHours": buildDailyHours("09:00", "18:00"), "awayMessages": api.LocalizedText{"en": awayEnglish, "ar": awayArabic},
	})
	return server
}

func TestAwayMessage_LeavesModeDraftAndWait(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)

	received := receiveAndWait(server, server.CreateChannel(api.ChannelTypeTelegram, true), "Dara", "Do you repair pianos?")

	require.Equal(t, []string{awayEnglish}, server.Connector.ListSentTexts())
	actual := server.Agent.GetConversation(received.ID)
	require.Equal(t, api.ConversationModeAI, actual.Mode)
	require.False(t, actual.PendingDraftID.IsNull())
	require.WithinDuration(t, parseTime(t, mondayNight), actual.WaitingSince.MustGet(), 0)
}

func TestAwayMessage_IsNotSentAfterAutomaticAnswer(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)
	question, answer := "Do you deliver to Erbil?", "Yes, we deliver for free."
	entry := api.KnowledgeEntryInput{Title: "Delivery", Questions: []string{question}, Answers: api.LocalizedText{"en": answer}}
	server.Manager.Post("/knowledge", entry).RequireSuccess()

	receiveAndWait(server, server.CreateChannel(api.ChannelTypeTelegram, true), "Dara", question)

	require.Equal(t, []string{answer}, server.Connector.ListSentTexts())
}

func TestAwayMessage_IsNotSentDuringWorkingHours(t *testing.T) {
	server := startWithAwayMessages(t, mondayNoon)

	createConversation(server)

	require.Empty(t, server.Connector.ListSent())
}

func TestAwayMessage_IsSentOncePerClosedPeriodAcrossRestart(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)
	_, source := createConversation(server)

	server.Restart(func() { server.Clock.Advance(9 * time.Hour) })
	receiveAndWait(server, source, "Dara", "Are you there?")
	require.Len(t, server.Connector.ListSent(), 1)

	server.Clock.Advance(10 * time.Hour)
	receiveAndWait(server, source, "Dara", "I am still waiting")
	require.Len(t, server.Connector.ListSent(), 2)
}

func TestAwayMessage_FollowsLocalTimeAcrossDaylightSavingChange(t *testing.T) {
	server := startWithAwayMessages(t, "2027-03-27T08:30:00+01:00")
	patchOrganization(server, testserver.JSON{"timeZone": "Europe/Berlin"})
	_, source := createConversation(server)
	require.Len(t, server.Connector.ListSent(), 1)

	// 24 hours later the clocks have moved forward, and it is 09:30.
	server.Clock.Advance(24 * time.Hour)
	receiveAndWait(server, source, "Dara", "Are you there?")

	require.Len(t, server.Connector.ListSent(), 1)
}

func TestAwayMessage_UsesCustomersLanguageOrNearestOne(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)
	source := server.CreateChannel(api.ChannelTypeTelegram, false)

	receiveAndWait(server, source, "Ahmed", "كم سعر هذه الأريكة؟")
	receiveAndWait(server, source, "Hêvî", "نرخی ئەم قەنەفەیە چەندە؟")
	receiveAndWait(server, source, "Nino", "რა ღირს დივანი?")

	require.Equal(t, []string{awayArabic, awayArabic, awayEnglish}, server.Connector.ListSentTexts())
}

func TestAwayMessage_WaitsHalfAnHourAfterTeammatesMessage(t *testing.T) {
	server := startWithAwayMessages(t, "2027-02-01T17:55:00+03:00")
	conversation, source := createConversation(server)
	server.Agent.SendText(conversation.ID, "450 dollars")
	server.WaitForIdle()

	server.Clock.Advance(29 * time.Minute)
	receiveAndWait(server, source, "Dara", "And the table?")
	require.NotContains(t, server.Connector.ListSentTexts(), awayEnglish)

	server.Clock.Advance(time.Minute)
	receiveAndWait(server, source, "Dara", "Are you there?")
	require.Contains(t, server.Connector.ListSentTexts(), awayEnglish)
}

func TestAwayMessage_IsNotSentToAutomatedMail(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)
	message := server.NewInboundText("noreply@bank.example", "Your statement is ready")
	message.IsAutomated = true

	server.Ingest(server.CreateChannel(api.ChannelTypeEmail, false), message)
	server.WaitForIdle()

	require.Empty(t, server.Connector.ListSent())
}

func TestAwayMessage_IsSentOnceToSenderOfSeveralMailThreads(t *testing.T) {
	server := startWithAwayMessages(t, mondayNight)
	mailbox := server.CreateChannel(api.ChannelTypeEmail, false)

	first := receiveAndWait(server, mailbox, "desk@client.example", "Ticket 1 was opened")
	second := receiveAndWait(server, mailbox, "desk@client.example", "Ticket 2 was opened")

	require.NotEqual(t, first.ID, second.ID)
	require.Len(t, server.Connector.ListSent(), 1)
}
