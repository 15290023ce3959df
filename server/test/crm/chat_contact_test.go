package crm_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

func TestChat_FillsNameAndCompanyUntilUndone(t *testing.T) {
	server := testserver.Start(t)
	f := fixture{Server: server, source: server.CreateChannel(api.ChannelTypeTelegram, false)}
	require.Empty(t, f.searchContacts(""))

	f.receiveTexts("Hello, I am Dara Aziz from Tigris Trading")

	contact := f.searchContacts("")[0]
	require.Equal(t, []string{"Dara Aziz", "Tigris Trading"}, []string{contact.Name, contact.Company})
	require.Equal(t, []api.ContactField{"name", "company"}, contact.AIFields)
	for _, field := range contact.AIFields {
		contact = testserver.Decode[api.Contact](f.Agent.Post(buildContactPath(contact.ID)+"/undo", testserver.JSON{"field": field}))
	}
	require.Equal(t, []string{"", "", "dara_92"}, []string{contact.Name, contact.Company, contact.DisplayName})
	require.Empty(t, contact.AIFields)
}

func TestChat_UsesTheConfiguredLLM(t *testing.T) {
	server := testserver.Start(t, func(settings *testserver.Settings) {
		settings.Environment["LLM_URL"] = fakes.StartLLM(t, func(context.Context, string) string { return `{"company":"Tigris"}` })
		settings.Environment["LLM_MODEL"] = "test-model"
	})
	f := fixture{Server: server, source: server.CreateChannel(api.ChannelTypeTelegram, false)}

	conversation := f.receiveTexts("Tigris pays my salary")

	require.Equal(t, "Tigris", f.getContact(conversation.ContactID).Company)
}

func TestChat_LogsEachChangeAsAnAIEventOfItsTimelineItem(t *testing.T) {
	f := startFixture(t)

	conversation := f.receiveTexts(introductionText, intentText)

	var messageIDs []uuid.UUID
	require.NoError(t, f.DB.Model(&model.AIEvent{}).Where("kind = 'crm_update'").Pluck("message_id", &messageIDs).Error)
	require.Len(t, messageIDs, 3)
	require.ElementsMatch(t, api.ToArray(f.listChanges(conversation), func(change api.CRMChange) uuid.UUID { return change.ID }), messageIDs)
}

func TestChat_PublishesTheNewNameOnTheConversation(t *testing.T) {
	f := startFixture(t)
	socket := f.Agent.OpenSocket()

	received := f.receiveTexts(introductionText)

	require.Equal(t, "Dara Aziz", socket.WaitForEvent(api.RealtimeEventTypeContactUpdated).Contact.Name)
	published := socket.WaitForEvent(api.RealtimeEventTypeConversationUpdated).Conversation
	require.Equal(t, "Dara Aziz", published.ContactName)
	require.Equal(t, f.Agent.GetConversation(received.ID).UpdatedAt, published.UpdatedAt)
}

func TestChat_NeverRefillsAnUndoneField(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(introductionText)
	f.undoChange(conversation, 0).RequireSuccess()

	f.receiveTexts(introductionText)

	require.Empty(t, f.getContact(conversation.ContactID).Name)
	require.Equal(t, []bool{true, false}, api.ToArray(f.listChanges(conversation), func(change api.CRMChange) bool { return change.Undone }))
}

func TestChat_KeepsFieldsThatAPersonEditedOrCleared(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts("hello")
	f.Agent.Patch(buildContactPath(conversation.ContactID), testserver.JSON{"name": "Kak Dara", "company": ""}).RequireSuccess()

	f.receiveTexts(introductionText)

	contact := f.getContact(conversation.ContactID)
	require.Equal(t, []string{"Kak Dara", ""}, []string{contact.Name, contact.Company})
	require.Empty(t, f.listChanges(conversation))
}

func TestChat_KeepsAnEditThatCommitsAfterTheAIReadTheContact(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts("hello")
	blocker := f.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM contacts FOR NO KEY UPDATE").Error)
	responses := make(chan testserver.Response, 1)

	go func() {
		responses <- f.Agent.Patch(buildContactPath(conversation.ContactID), testserver.JSON{"name": "Kak Dara"})
	}()
	waitForBlockedQueries(t, f, 1)
	f.ReceiveText(f.source, "dara_92", introductionText)
	waitForBlockedQueries(t, f, 2)
	require.NoError(t, blocker.Commit().Error)
	(<-responses).RequireSuccess()
	f.WaitForIdle()

	contact := f.getContact(conversation.ContactID)
	require.Equal(t, []string{"Kak Dara", "Tigris"}, []string{contact.Name, contact.Company})
	require.Equal(t, []api.ContactField{"company"}, contact.AIFields)
}

func waitForBlockedQueries(t *testing.T, f fixture, expectedCount int) {
	f.WaitUntil("the queries wait for the contact's lock", func() bool {
		var count int
		require.NoError(t, f.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&count).Error)
		return count >= expectedCount
	})
}

func TestChat_SkipsAutomatedMail(t *testing.T) {
	f := startFixture(t)
	message := f.NewInboundText("robot@tigris.example", introductionText)
	message.IsAutomated = true

	conversation := f.Receive(f.CreateChannel(api.ChannelTypeEmail, false), message)
	f.WaitForIdle()

	require.Empty(t, f.listChanges(conversation))
}

func TestUndo_RefusesAFieldThatAPersonChangedSince(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(introductionText)
	path := buildContactPath(conversation.ContactID)
	f.Agent.Patch(path, testserver.JSON{"name": "Kak Dara"}).RequireSuccess()

	f.undoChange(conversation, 0).RequireError(http.StatusConflict, api.ErrorCodeChangeNotUndoable)
	f.Agent.Post(path+"/undo", testserver.JSON{"field": "name"}).RequireError(http.StatusConflict, api.ErrorCodeChangeNotUndoable)

	require.Equal(t, "Kak Dara", f.getContact(conversation.ContactID).Name)
}

func TestUndo_SucceedsWhenRepeated(t *testing.T) {
	f := startFixture(t)
	conversation := f.receiveTexts(introductionText)
	f.undoChange(conversation, 0).RequireSuccess()

	f.undoChange(conversation, 0).RequireSuccess()
	f.Agent.Post(buildContactPath(conversation.ContactID)+"/undo", testserver.JSON{"field": "name"}).RequireSuccess()
}
