package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/testserver"
)

// berlinEvening is the last evening before the clocks move forward, so its night is an hour shorter.
const berlinEvening = "2027-03-27T17:50:00+01:00"

func createAnsweredConversation(server *testserver.Server) (api.Conversation, model.Channel) {
	conversation, source := createConversation(server)
	server.Agent.SendText(conversation.ID, "450 dollars")
	server.WaitForIdle()
	return conversation, source
}

func createAssignedConversation(server *testserver.Server) (api.Conversation, model.Channel) {
	conversation, source := createConversation(server)
	assignConversation(server.Agent, conversation, server.Agent)
	return conversation, source
}

func setReminder(server *testserver.Server, conversation api.Conversation, remindAt time.Time) {
	server.Agent.Put("/conversations/"+conversation.ID.String()+"/reminder", testserver.JSON{"remindAt": remindAt}).RequireSuccess()
}

func countEscalations(client *testserver.Client) int {
	return len(listNotifications(client, api.NotificationKindEscalation))
}

func TestReminder_NotifiesItsUserOnceAfterRestart(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	conversation, _ := createAnsweredConversation(server)
	setReminder(server, conversation, server.Clock.Now().Add(time.Hour))

	server.Restart(func() { server.Clock.Advance(2 * time.Hour) })
	server.RunPeriodicJobs()

	require.Len(t, listNotifications(server.Agent, api.NotificationKindReminder), 1)
	require.Empty(t, listNotifications(server.Manager, api.NotificationKindReminder))
	require.True(t, server.Agent.GetConversation(conversation.ID).RemindAt.IsNull())
}

func TestReminder_MovesConversationToNeedsReplyAcrossDaylightSavingChange(t *testing.T) {
	server := startFrozen(t, berlinEvening)
	conversation, _ := createAnsweredConversation(server)
	remindAt := parseTime(t, "2027-03-28T09:00:00+02:00")
	setReminder(server, conversation, remindAt)

	advanceAndRunJobs(server, remindAt.Sub(server.Clock.Now())-time.Second)
	require.Empty(t, server.Agent.ListConversations("filter=needs_reply"))

	advanceAndRunJobs(server, time.Second)
	require.Len(t, server.Agent.ListConversations("filter=needs_reply"), 1)
}

func TestReminder_IsCancelledByCustomersMessage(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	conversation, source := createAnsweredConversation(server)
	setReminder(server, conversation, server.Clock.Now().Add(time.Hour))

	receiveAndWait(server, source, "Dara", "I will take it")
	advanceAndRunJobs(server, time.Hour)

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindReminder))
}

func TestEscalation_CountsWorkingMinutesAcrossRestartAndDaylightSavingChange(t *testing.T) {
	server := startFrozen(t, berlinEvening)
	patchOrganization(server, testserver.JSON{
		"timeZone": "Europe/Berlin", "workingHours": buildDailyHours("09:00", "18:00"), "escalationMinutes": 30,
	})
	createAssignedConversation(server)

	server.Restart(func() { server.Clock.Freeze(parseTime(t, "2027-03-28T09:19:59+02:00")) })
	server.RunPeriodicJobs()
	require.Zero(t, countEscalations(server.Manager))

	advanceAndRunJobs(server, time.Second)
	require.Equal(t, 1, countEscalations(server.Manager))
	require.Equal(t, 1, countEscalations(server.Admin))
	require.Zero(t, countEscalations(server.Agent))
}

func TestEscalation_IsSentOncePerWait(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	patchOrganization(server, testserver.JSON{"escalationMinutes": 10})
	conversation, source := createAssignedConversation(server)
	advanceAndRunJobs(server, 10*time.Minute)
	advanceAndRunJobs(server, 10*time.Minute)
	require.Equal(t, 1, countEscalations(server.Manager))

	server.Agent.SendText(conversation.ID, "450 dollars")
	receiveAndWait(server, source, "Dara", "And the table?")
	advanceAndRunJobs(server, 10*time.Minute)

	require.Equal(t, 2, countEscalations(server.Manager))
}

func TestEscalation_CoversReturningCustomerWhoseLastMessageWasNeverAnswered(t *testing.T) {
	for name, firstCheckDelay := range map[string]time.Duration{"and was escalated": time.Hour, "and is too old to escalate": 7 * 24 * time.Hour} {
		t.Run(name, func(t *testing.T) {
			server := startFrozen(t, mondayNoon)
			patchOrganization(server, testserver.JSON{"escalationMinutes": 10})
			_, source := createAssignedConversation(server)
			advanceAndRunJobs(server, firstCheckDelay)
			previousCount := countEscalations(server.Manager)

			receiveAndWait(server, source, "Dara", "Do you have it in blue?")
			advanceAndRunJobs(server, 9*time.Minute)
			require.Equal(t, previousCount, countEscalations(server.Manager))

			advanceAndRunJobs(server, time.Minute)
			require.Equal(t, previousCount+1, countEscalations(server.Manager))
		})
	}
}

func TestEscalation_SkipsUnassignedAndDismissedConversations(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	patchOrganization(server, testserver.JSON{"escalationMinutes": 10})
	createConversation(server)
	dismissed, _ := createAssignedConversation(server)
	postAction(server.Agent, dismissed, "dismiss")

	advanceAndRunJobs(server, time.Hour)

	require.Zero(t, countEscalations(server.Manager))
}

func TestIdleConversation_ReturnsToAIAfterElapsedHoursAcrossRestartAndDaylightSavingChange(t *testing.T) {
	server := startFrozen(t, berlinEvening)
	patchOrganization(server, testserver.JSON{"timeZone": "Europe/Berlin", "returnToAiHours": 12})
	conversation, _ := createAnsweredConversation(server)

	server.Restart()
	advanceAndRunJobs(server, 12*time.Hour-time.Second)
	require.Equal(t, api.ConversationModeHuman, server.Agent.GetConversation(conversation.ID).Mode)

	advanceAndRunJobs(server, time.Second)
	require.Equal(t, api.ConversationModeAI, server.Agent.GetConversation(conversation.ID).Mode)
}

func TestIdleConversation_StaysHumanAfterTakeOver(t *testing.T) {
	server := startFrozen(t, mondayNoon)
	patchOrganization(server, testserver.JSON{"returnToAiHours": 1})
	conversation, _ := createConversation(server)
	postAction(server.Agent, conversation, "take-over")

	advanceAndRunJobs(server, 24*time.Hour)

	require.Equal(t, api.ConversationModeHuman, server.Agent.GetConversation(conversation.ID).Mode)
}

func TestFollowUps_AreOffByDefault(t *testing.T) {
	server := startFrozen(t, mondayNight)
	answered, _ := createAnsweredConversation(server)
	createAssignedConversation(server)

	advanceAndRunJobs(server, 24*time.Hour)

	require.Equal(t, api.ConversationModeHuman, server.Agent.GetConversation(answered.ID).Mode)
	require.Zero(t, countEscalations(server.Manager))
	require.Equal(t, []string{"450 dollars"}, server.Connector.ListSentTexts())
}
