package inbox_test

import (
	"errors"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/model"
	"karwan/test/fakes"
	"karwan/test/testserver"
)

const chatCount = 20

// testInbox is a server with chatCount conversations, whose customers are named by their index.
type testInbox struct {
	*testserver.Server
	t               *testing.T
	channel         model.Channel
	conversationIDs []uuid.UUID
}

// startInbox slows each write to messages, so that concurrent ones always wait for each other and form batches.
func startInbox(t *testing.T) testInbox {
	server := testserver.Start(t)
	started := testInbox{Server: server, t: t, channel: server.CreateChannel(api.ChannelTypeWhatsappCloud, false)}
	for index := range chatCount {
		started.conversationIDs = append(started.conversationIDs, server.ReceiveText(started.channel, strconv.Itoa(index), "Hello").ID)
	}
	started.runSQL(`
		CREATE FUNCTION delay_statement() RETURNS trigger AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END' LANGUAGE plpgsql;
		CREATE TRIGGER delay_insert BEFORE INSERT ON messages EXECUTE FUNCTION delay_statement()`)
	return started
}

func (i testInbox) runSQL(statement string) {
	require.NoError(i.t, i.DB.Exec(statement).Error)
}

// ingestConcurrently passes each of chatCount messages to the inbox in a call of its own.
func (i testInbox) ingestConcurrently(buildMessage func(number string) channel.InboundMessage) []error {
	errs := make([]error, chatCount)
	runConcurrently(chatCount, func(index int) {
		errs[index] = i.App.Inbox.IngestEvents(i.t.Context(), i.channel, buildMessage(strconv.Itoa(index)))
	})
	return errs
}

// newOrder returns the same message on each call for a customer.
func (i testInbox) newOrder(customerID string) channel.InboundMessage {
	message := i.NewInboundText(customerID, "Order "+customerID)
	message.ExternalID = message.Text
	return message
}

func (i testInbox) listUnreadCounts() []int {
	return api.ToArray(i.conversationIDs, func(id uuid.UUID) int { return i.Agent.GetConversation(id).UnreadCount })
}

func (i testInbox) lockConversation(index int) (unlock func()) {
	tx := i.DB.Begin()
	require.NoError(i.t, tx.Exec("SELECT FROM conversations WHERE id = ? FOR NO KEY UPDATE", i.conversationIDs[index]).Error)
	return func() { require.NoError(i.t, tx.Rollback().Error) }
}

func TestIngestBatch_SharesTransactions(t *testing.T) {
	for name, buildOrder := range map[string]func(testInbox, string) channel.InboundMessage{
		"known customers": testInbox.newOrder,
		"new customers":   testInbox.newFirstOrder,
	} {
		t.Run(name, func(t *testing.T) {
			server := startInbox(t)

			errs := server.ingestConcurrently(func(number string) channel.InboundMessage { return buildOrder(server, number) })

			require.NoError(t, errors.Join(errs...))
			require.Less(t, server.queryCount("SELECT count(DISTINCT xmin::text) FROM messages WHERE text LIKE 'Order%'"), chatCount)
		})
	}
}

func TestIngestBatch_StoresEachMessageInItsSendersConversation(t *testing.T) {
	server := startInbox(t)

	server.ingestConcurrently(server.newOrder)

	for index, conversationID := range server.conversationIDs {
		expected := "Order " + strconv.Itoa(index)
		require.Equal(t, []string{"Hello", expected}, listTexts(server.Agent.ListMessages(conversationID)))
		require.Equal(t, expected, server.Agent.GetConversation(conversationID).LastSnippet)
	}
}

func TestIngestBatch_SkipsTheRedeliveriesAmongNewMessages(t *testing.T) {
	server := startInbox(t)
	server.Ingest(server.channel, server.newOrder("3"), server.newOrder("7"), server.newOrder("11"), server.newOrder("15"))

	server.ingestConcurrently(server.newOrder)

	require.Equal(t, slices.Repeat([]int{2}, chatCount), server.listUnreadCounts())
}

func TestIngestBatch_CountsEachOfOneCustomersMessages(t *testing.T) {
	server := startInbox(t)

	server.ingestConcurrently(func(number string) channel.InboundMessage { return server.NewInboundText("0", number) })

	require.Equal(t, 1+chatCount, server.listUnreadCounts()[0])
}

func TestIngestBatch_FailsOnlyTheMessageThatPostgreSQLRejects(t *testing.T) {
	server := startInbox(t)
	server.runSQL("ALTER TABLE messages ADD CHECK (text <> 'Order 7')")

	errs := server.ingestConcurrently(server.newOrder)

	require.Error(t, errs[7])
	require.NoError(t, errors.Join(slices.Delete(errs, 7, 8)...))
	require.Equal(t, slices.Repeat([]int{2}, chatCount-1), slices.Delete(server.listUnreadCounts(), 7, 8))
}

func TestIngestBatch_DelaysOnlyTheMessageOfALockedConversation(t *testing.T) {
	server := startInbox(t)
	unlock := server.lockConversation(0)
	result := make(chan []error)

	go func() { result <- server.ingestConcurrently(server.newOrder) }()
	server.WaitUntil("the other messages are stored", func() bool { return slices.Min(server.listUnreadCounts()[1:]) == 2 })
	unlock()

	require.NoError(t, errors.Join(<-result...))
	require.Equal(t, 2, server.listUnreadCounts()[0])
}

// newFirstOrder is newOrder for a customer who has not written before.
func (i testInbox) newFirstOrder(number string) channel.InboundMessage {
	return i.newOrder("New " + number)
}

func (i testInbox) queryCount(query string) (count int) {
	require.NoError(i.t, i.DB.Raw(query).Scan(&count).Error)
	return count
}

func TestIngestBatch_GivesEachNewCustomerTheirOwnConversation(t *testing.T) {
	server := startInbox(t)

	server.ingestConcurrently(server.newFirstOrder)

	created := server.Agent.ListConversations("q=new")
	require.Len(t, created, chatCount)
	for _, conversation := range created {
		require.Equal(t, []string{"Order " + conversation.ContactName}, listTexts(server.Agent.ListMessages(conversation.ID)))
	}
}

func TestIngestBatch_GivesNewCustomersWithOnePhoneOneContact(t *testing.T) {
	server := startInbox(t)

	errs := server.ingestConcurrently(func(number string) channel.InboundMessage {
		// The first batch holds a known customer alone, so the others meet in the second.
		if number == "0" {
			return server.newOrder(number)
		}
		time.Sleep(20 * time.Millisecond)
		message := server.newFirstOrder(number)
		message.Customer.Phone = "+9647501234567"
		return message
	})

	require.NoError(t, errors.Join(errs...))
	require.Equal(t, 1, server.queryCount("SELECT count(*) FROM contacts WHERE phone = '+9647501234567'"))
}

func TestIngestBatch_GivesANewCustomerOfSeveralChannelsOneContact(t *testing.T) {
	server := startInbox(t)
	sources := []model.Channel{server.channel, server.CreateChannel(api.ChannelTypeWhatsappCloud, false)}

	runConcurrently(len(sources), func(index int) {
		message := server.newFirstOrder(strconv.Itoa(index))
		message.Customer.Phone = "+9647501234567"
		server.Ingest(sources[index], message)
	})

	require.Equal(t, 1, server.queryCount("SELECT count(*) FROM contacts WHERE phone = '+9647501234567'"))
}

func TestIngestBatch_PublishesEachMessageWithItsStoredSequence(t *testing.T) {
	server := startInbox(t)
	socket := server.Agent.OpenSocket()

	server.ingestConcurrently(server.newOrder)

	for range chatCount {
		published := socket.WaitForEvent(api.RealtimeEventTypeMessageNew).Message
		require.Equal(t, server.Agent.ListMessages(published.ConversationID)[1].Sequence, published.Sequence)
	}
}

func (i testInbox) changeAll(organizationID uuid.UUID, apply func(*inbox.Change) error) error {
	return i.App.Inbox.ChangeConversations(i.t.Context(), organizationID, i.conversationIDs, apply)
}

func addUnreadMessage(change *inbox.Change) error {
	change.Conversation.UnreadCount++
	return nil
}

func TestChangeConversations_CommitsEachOtherChangeOnceWhenOneFails(t *testing.T) {
	server := startInbox(t)
	failure := errors.New("the last change failed")

	err := server.changeAll(server.channel.OrganizationID, func(change *inbox.Change) error {
		if change.Conversation.ID == server.conversationIDs[chatCount-1] {
			return failure
		}
		return addUnreadMessage(change)
	})

	require.ErrorIs(t, err, failure)
	require.Equal(t, append(slices.Repeat([]int{2}, chatCount-1), 1), server.listUnreadCounts())
}

func TestChangeConversations_AppliesInTheOrderOfTheContacts(t *testing.T) {
	server := startInbox(t)
	slices.Reverse(server.conversationIDs)
	var contactIDs []string

	require.NoError(t, server.changeAll(server.channel.OrganizationID, func(change *inbox.Change) error {
		contactIDs = append(contactIDs, change.Conversation.ContactID.String())
		return nil
	}))

	require.IsIncreasing(t, contactIDs)
}

func TestChangeConversations_StaysInsideTheOrganization(t *testing.T) {
	server := startInbox(t)

	require.NoError(t, server.changeAll(uuid.New(), addUnreadMessage))

	require.Equal(t, slices.Repeat([]int{1}, chatCount), server.listUnreadCounts())
}

// sendToAll sends each customer their own name, and returns the messages once their deliveries have ended.
func (i testInbox) sendToAll() []api.Message {
	runConcurrently(chatCount, func(index int) { i.Agent.SendText(i.conversationIDs[index], strconv.Itoa(index)) })
	i.WaitForIdle()
	return api.ToArray(i.conversationIDs, func(id uuid.UUID) api.Message { return i.Agent.ListMessages(id)[1] })
}

func TestDeliveryBatch_RecordsEachMessagesOwnExternalID(t *testing.T) {
	server := startInbox(t)

	messagesByText := api.ToMap(server.sendToAll(), func(message api.Message) string { return message.Text })

	require.Len(t, server.Connector.ListSent(), chatCount)
	for _, sent := range server.Connector.ListSent() {
		require.Equal(t, fakes.GetExternalID(sent), messagesByText[sent.RecipientID].ExternalID)
	}
}

func TestDeliveryBatch_AppliesAnEarlyReceiptToItsOwnMessage(t *testing.T) {
	server := startInbox(t)
	server.Connector.SetSendHook(func(sent channel.OutboundMessage) error {
		if sent.RecipientID == "7" {
			server.Ingest(server.channel, channel.Receipt{ExternalID: fakes.GetExternalID(sent), Status: api.MessageStatusRead})
		}
		return nil
	})
	expected := slices.Repeat([]api.MessageStatus{api.MessageStatusSent}, chatCount)
	expected[7] = api.MessageStatusRead

	messages := server.sendToAll()

	require.Equal(t, expected, api.ToArray(messages, func(message api.Message) api.MessageStatus { return *message.Status }))
}
