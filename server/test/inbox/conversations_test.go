package inbox_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func TestAssign_AgentMayChooseOnlyThemselves(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Agent.Post(chat.path+"/assign", testserver.JSON{"assigneeId": chat.Manager.User.ID}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	chat.Agent.Post(chat.path+"/assign", testserver.JSON{"assigneeId": chat.Agent.User.ID}).RequireSuccess()
}

func TestAssign_MovesTheConversationBetweenFilters(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Manager.Post(chat.path+"/assign", testserver.JSON{"assigneeId": chat.Agent.User.ID}).RequireSuccess()

	require.Len(t, chat.Agent.ListConversations("filter=mine"), 1)
	require.Empty(t, chat.Manager.ListConversations("filter=mine"))
	require.Empty(t, chat.Agent.ListConversations("filter=unassigned"))
}

func TestAssign_RejectsAUserOfAnotherOrganization(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	response := chat.Manager.Post(chat.path+"/assign", testserver.JSON{"assigneeId": chat.CreateTeam("other.example").Agent.User.ID})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTakeOver_KeepsAnExistingAssignee(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.Agent.Post(chat.path+"/take-over", nil).RequireSuccess()
	chat.Agent.Post(chat.path+"/return-to-ai", nil).RequireSuccess()

	conversation := testserver.Decode[api.Conversation](chat.Manager.Post(chat.path+"/take-over", nil))

	require.Equal(t, chat.Agent.User.ID, conversation.AssigneeID.MustGet())
}

func TestDelete_HidesTheConversationUntilTheCustomerWrites(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Agent.Delete(chat.path).RequireSuccess()
	require.Empty(t, chat.Manager.ListConversations(""))

	chat.ReceiveText(chat.channel, customerID, "Anyone there?")
	require.Len(t, chat.Manager.ListConversations(""), 1)
}

func TestMarkRead_LeavesTheConversationUnderNeedsReply(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Agent.Post(chat.path+"/read", nil).RequireSuccess()

	counts := testserver.Decode[api.ConversationCounts](chat.Agent.Get("/conversations/counts"))
	require.Equal(t, api.ConversationCounts{Unassigned: 1, NeedsReply: 1}, counts)
}

func TestDismiss_StartsTheNextWaitAtTheNextMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.Agent.Post(chat.path+"/dismiss", nil).RequireSuccess()
	require.Empty(t, chat.Agent.ListConversations("filter=needs_reply"))
	chat.Clock.Advance(time.Hour)
	expected := chat.ReceiveText(chat.channel, customerID, "One more thing").LastMessageAt

	// A failed send recomputes the wait from the stored messages.
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeContentRejected)
	chat.sendAndWait("Hello")

	require.Equal(t, expected, chat.getConversation().WaitingSince.MustGet())
}

func TestListConversations_PagesNewestFirst(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	for _, name := range []string{"Lana", "Nino", "Omar", "Mert"} {
		chat.ReceiveText(chat.channel, name, "Hi")
	}

	actual := listContactNames(listAllPages(chat.Agent, "filter=&q=&limit=2"))

	require.Equal(t, []string{"Mert", "Omar", "Nino", "Lana", customerID}, actual)
}

func TestListConversations_NeedsReplyPutsTheLongestWaitFirst(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.Clock.Advance(time.Minute)
	chat.ReceiveText(chat.channel, "Lana", "Hi")
	chat.Agent.SendText(chat.ReceiveText(chat.channel, "Nino", "Hi").ID, "Hello")
	chat.Clock.Advance(time.Minute)
	chat.ReceiveText(chat.channel, customerID, "Still waiting")

	require.Equal(t, []string{customerID, "Lana"}, listContactNames(listAllPages(chat.Agent, "filter=needs_reply&limit=1")))
}

func TestListConversations_FiltersByChannel(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	other := chat.CreateChannel(api.ChannelTypeInstagram, false)
	chat.ReceiveText(other, "Lana", "Hi")

	require.Equal(t, []string{"Lana"}, listContactNames(chat.Agent.ListConversations("channelId="+other.ID.String())))
}

func TestListConversationChanges_ReturnsOnlyWhatChangedIncludingDeletions(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.ReceiveText(chat.channel, "Lana", "Hi")
	chat.WaitForIdle()
	chat.Clock.Advance(5 * time.Minute)
	since := url.QueryEscape(chat.Clock.Now().Format(time.RFC3339))

	chat.Agent.Delete(chat.path).RequireSuccess()

	changes := testserver.Decode[api.ConversationList](chat.Agent.Get("/conversations/changes?since=" + since)).Items
	require.Equal(t, []string{customerID}, listContactNames(changes))
	require.True(t, changes[0].Deleted)
}

func TestListConversationChanges_ReportsAnErasedConversationWithoutItsContent(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.Admin.Delete("/contacts/" + chat.getConversation().ContactID.String()).RequireSuccess()

	changes := testserver.Decode[api.ConversationList](chat.Agent.Get("/conversations/changes?since=2020-01-01T00:00:00Z")).Items
	require.Equal(t, []string{""}, listContactNames(changes))
	require.True(t, changes[0].Deleted)
}

func TestListMessages_SinceIncludesTheTombstoneOfARemovedMessage(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	chat.failText("Hello", channel.ClassPermanent, api.ErrorCodeContentRejected)
	failed := chat.sendAndWait("Hello")
	chat.Clock.Advance(5 * time.Minute)
	since := url.QueryEscape(chat.Clock.Now().Format(time.RFC3339))

	chat.Agent.Delete(buildMessagePath(failed)).RequireSuccess()

	changes := testserver.Decode[api.MessageList](chat.Agent.Get(chat.path + "/messages?since=" + since)).Items
	require.Len(t, changes, 1)
	require.True(t, changes[0].Removed)
}

func TestStartConversation_ReceivesTheCustomersAnswer(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	require.NoError(t, chat.DB.Exec("UPDATE contacts SET phone = '+9647501234567'").Error)
	whatsApp := chat.CreateChannel(api.ChannelTypeWhatsappQR, false)

	input := api.ConversationInput{ContactID: chat.getConversation().ContactID, ChannelID: whatsApp.ID}
	started := testserver.Decode[api.Conversation](chat.Agent.Post("/conversations", input))

	require.Equal(t, started.ID, chat.ReceiveText(whatsApp, "9647501234567@s.whatsapp.net", "Hi").ID)
}

func TestStartConversation_UsesACorrectedPhoneNumber(t *testing.T) {
	server := testserver.Start(t)
	contact := testserver.Decode[api.Contact](server.Agent.Post("/contacts", api.ContactInput{Phone: new("0750 123 4560")}))
	input := api.ConversationInput{ContactID: contact.ID, ChannelID: server.CreateChannel(api.ChannelTypeWhatsappCloud, false).ID}
	server.Agent.Post("/conversations", input).RequireSuccess()

	server.Agent.Patch("/contacts/"+contact.ID.String(), api.ContactPatch{Phone: new("0750 123 4567")}).RequireSuccess()

	require.Equal(t, "9647501234567", testserver.Decode[api.Conversation](server.Agent.Post("/conversations", input)).ExternalThreadID)
}

func TestStartConversation_NamesAMissingAddress(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	input := api.ConversationInput{ContactID: chat.getConversation().ContactID, ChannelID: chat.CreateChannel(api.ChannelTypeEmail, false).ID}

	chat.Agent.Post("/conversations", input).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAddressMissing)
}

func TestReportPresence_ReachesTeammates(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	socket := chat.Manager.OpenSocket()

	chat.Agent.Post(chat.path+"/presence", api.PresenceInput{State: api.PresenceStateTyping}).RequireSuccess()

	expected := api.Presence{ConversationID: chat.conversationID, UserID: chat.Agent.User.ID, State: api.PresenceStateTyping}
	require.Equal(t, expected, *socket.WaitForEvent(api.RealtimeEventTypePresenceUpdated).Presence)
}
