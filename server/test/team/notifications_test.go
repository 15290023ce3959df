package team_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/test/testserver"
)

const deviceToken = "installation-1"

func registerDevice(client *testserver.Client) {
	client.Post("/devices", api.DeviceInput{Token: deviceToken}).RequireSuccess()
}

func TestMessageNotification_ReachesEveryRoleWhenUnassigned(t *testing.T) {
	server := testserver.Start(t)
	other := server.CreateTeam("other.example")
	sockets := []*testserver.Socket{server.Agent.OpenSocket(), server.Manager.OpenSocket(), server.Admin.OpenSocket()}

	conversation, _ := createConversation(server)

	for _, socket := range sockets {
		actual := socket.WaitForEvent(api.RealtimeEventTypeNotificationNew).Notification
		require.Equal(t, "Dara", actual.Title)
		require.Equal(t, "How much is the sofa?", actual.Body)
		require.Equal(t, conversation.ID, actual.ConversationID.MustGet())
	}
	require.Empty(t, listNotifications(other.Admin, api.NotificationKindMessage))
}

func TestMessageNotification_ReachesOnlyAssignee(t *testing.T) {
	server := testserver.Start(t)
	conversation, source := createConversation(server)
	assignConversation(server.Agent, conversation, server.Agent)

	receiveAndWait(server, source, "Dara", "And the table?")

	require.Len(t, listNotifications(server.Agent, api.NotificationKindMessage), 2)
	require.Len(t, listNotifications(server.Manager, api.NotificationKindMessage), 1)
}

func TestMessageNotification_SkipsUserWithNotificationsOff(t *testing.T) {
	server := testserver.Start(t)
	turnOffNotifications(server.Agent)

	createConversation(server)

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindMessage))
}

func TestMessageNotification_IsInEachRecipientsLanguage(t *testing.T) {
	server := testserver.Start(t)
	server.Agent.Patch("/me", testserver.JSON{"locale": "ckb"}).RequireSuccess()
	agentSocket, managerSocket := server.Agent.OpenSocket(), server.Manager.OpenSocket()
	message := server.NewInboundText("Dara", "")
	message.ContentType = api.ContentTypeVoice

	server.Ingest(server.CreateChannel(api.ChannelTypeTelegram, false), message)

	require.Equal(t, "نامەی دەنگی", agentSocket.WaitForEvent(api.RealtimeEventTypeNotificationNew).Notification.Body)
	require.Equal(t, "Voice message", managerSocket.WaitForEvent(api.RealtimeEventTypeNotificationNew).Notification.Body)
}

func TestMessageNotification_IsPushedOnceForConcurrentRedeliveries(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Agent)
	source, message := server.CreateChannel(api.ChannelTypeTelegram, false), server.NewInboundText("42", "سڵاو")

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { server.Ingest(source, message) })
	}
	group.Wait()
	server.WaitForIdle()

	require.Len(t, sender.listNotifications(deviceToken), 1)
}

func TestMessageNotification_IsPushedOnceWhenObserverRunsAgain(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Agent)
	createConversation(server)
	var observed inbox.CustomerMessage
	require.NoError(t, server.DB.Take(&observed.Message, "direction = 'in'").Error)
	require.NoError(t, server.DB.Take(&observed.Conversation).Error)

	require.NoError(t, server.App.Notifications.NotifyMessages(t.Context(), []inbox.CustomerMessage{observed}))

	require.Len(t, sender.listNotifications(deviceToken), 1)
}

func TestMessageNotification_IsNotSentForEchoOrHistory(t *testing.T) {
	server := testserver.Start(t)
	echo, imported := server.NewInboundText("Dara", "Typed in the platform's app"), server.NewInboundText("Dara", "From last month")
	echo.IsEcho, imported.IsHistory = true, true

	server.Ingest(server.CreateChannel(api.ChannelTypeInstagram, true), echo, imported)
	server.WaitForIdle()

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindMessage))
}

func TestMessageNotification_KeepsNoTextOfDeletedMessage(t *testing.T) {
	server := testserver.Start(t)
	source, message := server.CreateChannel(api.ChannelTypeInstagram, false), server.NewInboundText("Dara", "My card number")
	server.Ingest(source, message)
	server.WaitForIdle()

	server.Ingest(source, channel.Deletion{TargetExternalID: message.ExternalID})

	require.Equal(t, "New message", listNotifications(server.Agent, api.NotificationKindMessage)[0].Body)
}

func TestDraftNotification_AddsNoSecondPushForItsMessage(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Manager)
	registerDevice(server.Manager)

	receiveAndWait(server, server.CreateChannel(api.ChannelTypeTelegram, true), "Dara", "Do you repair pianos?")

	require.Len(t, server.Manager.ListConversations("filter=awaiting_approval"), 1)
	require.Len(t, sender.listNotifications(deviceToken), 1)
}

func TestDraftNotification_ReachesManagersWhoWereNotToldOfMessage(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeTelegram, true)
	assignConversation(server.Admin, receiveAndWait(server, source, "Dara", "Do you repair pianos?"), server.Admin)

	receiveAndWait(server, source, "Dara", "Or violins?")

	drafts := listNotifications(server.Manager, api.NotificationKindDraft)
	require.Len(t, drafts, 1)
	require.Equal(t, "Awaiting approval: Or violins?", drafts[0].Body)
	require.Len(t, listNotifications(server.Admin, api.NotificationKindMessage), 2)
	require.Empty(t, listNotifications(server.Admin, api.NotificationKindDraft))
	require.Empty(t, listNotifications(server.Agent, api.NotificationKindDraft))
}

func TestAssignmentNotification_ReachesAssigneeEvenWithNotificationsOff(t *testing.T) {
	server := testserver.Start(t)
	turnOffNotifications(server.Agent)
	conversation, _ := createConversation(server)
	socket := server.Agent.OpenSocket()

	assignConversation(server.Manager, conversation, server.Agent)

	require.Equal(t, "Assigned to you", socket.WaitForEvent(api.RealtimeEventTypeNotificationNew).Notification.Body)
}

func TestAssignmentNotification_IsNotSentForSelfAssignment(t *testing.T) {
	server := testserver.Start(t)
	conversation, _ := createConversation(server)

	assignConversation(server.Agent, conversation, server.Agent)

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindAssignment))
}

func TestChannelErrorNotification_ReachesAdminsWhenTokenExpires(t *testing.T) {
	server := testserver.Start(t)
	conversation, source := createConversation(server)
	server.Connector.SetSendHook(func(channel.OutboundMessage) error {
		return channel.NewError(channel.ClassReconnect, api.ErrorCodeCredentialsExpired, "OAuthException 190")
	})

	server.Agent.SendText(conversation.ID, "450 dollars")

	server.WaitUntil("the admin is notified", func() bool { return len(listNotifications(server.Admin, api.NotificationKindChannelError)) == 1 })
	require.Equal(t, source.Label, listNotifications(server.Admin, api.NotificationKindChannelError)[0].Title)
	require.Empty(t, listNotifications(server.Manager, api.NotificationKindChannelError))
}

func TestTestNotification_ReachesOnlyItsSender(t *testing.T) {
	server := testserver.Start(t)

	server.Agent.Post("/notifications/test", nil).RequireSuccess()

	require.Len(t, listNotifications(server.Agent, api.NotificationKindTest), 1)
	require.Empty(t, listNotifications(server.Admin, api.NotificationKindTest))
}

func TestDevice_ReceivesOnlyItsLatestUsersNotifications(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Agent)
	registerDevice(server.Manager)

	server.Agent.Post("/notifications/test", nil).RequireSuccess()
	require.Empty(t, sender.listNotifications(deviceToken))

	server.Manager.Post("/notifications/test", nil).RequireSuccess()
	require.Len(t, sender.listNotifications(deviceToken), 1)
}

func TestDevice_ReceivesNothingAfterSignOut(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Agent)
	server.Agent.Post("/auth/logout", api.RefreshTokenInput{RefreshToken: server.Agent.Session.RefreshToken}).RequireSuccess()

	createConversation(server)

	require.Empty(t, sender.listNotifications(deviceToken))
}

func TestDevice_ReceivesNothingAfterDeactivation(t *testing.T) {
	server, sender := startWithRecordingSender(t)
	registerDevice(server.Agent)
	patchUser(server.Admin, server.Agent, testserver.JSON{"active": false}).RequireSuccess()

	createConversation(server)

	require.Empty(t, sender.listNotifications(deviceToken))
}

func TestAcknowledgeNotifications_LeavesTeammatesCopies(t *testing.T) {
	server := testserver.Start(t)
	createConversation(server)

	acknowledgeMessages(server.Agent)

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindMessage))
	require.Len(t, listNotifications(server.Manager, api.NotificationKindMessage), 1)
}

func TestNotifications_AreDeletedAfterTwoDays(t *testing.T) {
	server := testserver.Start(t)
	createConversation(server)

	advanceAndRunJobs(server, 49*time.Hour)

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindMessage))
}

func TestNotifications_AreErasedWithTheirContact(t *testing.T) {
	server := testserver.Start(t)
	conversation, _ := createConversation(server)

	server.Admin.Delete("/contacts/" + conversation.ContactID.String()).RequireSuccess()

	require.Empty(t, listNotifications(server.Agent, api.NotificationKindMessage))
}
