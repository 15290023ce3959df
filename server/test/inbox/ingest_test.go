package inbox_test

import (
	"fmt"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func TestIngest_PublishesMessageAndConversation(t *testing.T) {
	server := testserver.Start(t)
	socket := server.Agent.OpenSocket()

	server.ReceiveText(server.CreateChannel(api.ChannelTypeTelegram, false), "Hêvî", "سڵاو")

	require.Equal(t, "سڵاو", socket.WaitForEvent(api.RealtimeEventTypeMessageNew).Message.Text)
	conversation := socket.WaitForEvent(api.RealtimeEventTypeConversationUpdated).Conversation
	require.Equal(t, "Hêvî", conversation.ContactName)
	require.Equal(t, 1, conversation.UnreadCount)
}

func TestIngest_StoresConcurrentRedeliveriesOnce(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeTelegram, false)
	message := server.NewInboundText("42", "سڵاو")

	runConcurrently(20, func(int) { server.Ingest(source, message) })

	conversations := server.Agent.ListConversations("")
	require.Len(t, conversations, 1)
	require.Equal(t, 1, conversations[0].UnreadCount)
	require.Len(t, server.Agent.ListMessages(conversations[0].ID), 1)
}

func TestIngest_ConcurrentFirstMessagesShareOneConversation(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappCloud, false)

	runConcurrently(4, func(index int) { server.ReceiveText(source, "9647501234567", strconv.Itoa(index)) })

	conversations := server.Agent.ListConversations("")
	require.Len(t, conversations, 1)
	require.Len(t, server.Agent.ListMessages(conversations[0].ID), 4)
}

func TestIngest_OrdersByPlatformTime(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappCloud, false)
	first, second := server.NewInboundText("Dara", "first"), server.NewInboundText("Dara", "second")
	second.SentAt = second.SentAt.Add(-3 * time.Hour)
	first.SentAt = second.SentAt.Add(-time.Minute)

	server.Ingest(source, second)
	conversation := server.Receive(source, first)

	require.Equal(t, []string{"first", "second"}, listTexts(server.Agent.ListMessages(conversation.ID)))
	require.Equal(t, "second", conversation.LastSnippet)
	require.Equal(t, second.SentAt.Add(24*time.Hour), conversation.ReplyWindowEndsAt.MustGet())
	require.Equal(t, first.SentAt, conversation.WaitingSince.MustGet())
}

func TestIngest_KeepsAnAnswerInTheSameSecondAfterItsQuestion(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Now().Truncate(time.Second).Add(500 * time.Millisecond))
	source := server.CreateChannel(api.ChannelTypeTelegram, false)

	server.Agent.SendText(server.ReceiveText(source, "Dara", "first").ID, "second")
	conversation := server.ReceiveText(source, "Dara", "third")

	require.Equal(t, []string{"first", "second", "third"}, listTexts(server.Agent.ListMessages(conversation.ID)))
}

func TestIngest_JoinsIdentifiersThatArriveTogether(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappCloud, false)
	first := server.ReceiveText(source, "IQ.1234567890", "price?")
	linking := server.NewInboundText("9647501234567", "hello?")
	linking.Customer.ExternalIDs = append(linking.Customer.ExternalIDs, "IQ.1234567890")

	server.Ingest(source, linking)

	require.Equal(t, first.ID, server.ReceiveText(source, "9647501234567", "anyone?").ID)
}

func TestIngest_JoinsAContactByAPhoneThatThePlatformVouchesFor(t *testing.T) {
	server := testserver.Start(t)
	onCloud, onLinkedPhone := server.NewInboundText("9647501234567", "hi"), server.NewInboundText("111222333@lid", "hi")
	onCloud.Customer.Phone, onLinkedPhone.Customer.Phone = "+9647501234567", "+9647501234567"

	first := server.Receive(server.CreateChannel(api.ChannelTypeWhatsappCloud, false), onCloud)
	second := server.Receive(server.CreateChannel(api.ChannelTypeWhatsappQR, false), onLinkedPhone)

	require.Equal(t, first.ContactID, second.ContactID)
}

func TestIngest_DoesNotJoinAContactWhosePhoneCameFromChat(t *testing.T) {
	server := testserver.Start(t)
	claimant := server.ReceiveText(server.CreateChannel(api.ChannelTypeTelegram, false), "42", "hi")
	require.NoError(t, server.DB.Exec(`UPDATE contacts SET phone = '+9647501234567', ai_fields = '["phone"]'`).Error)
	message := server.NewInboundText("9647501234567", "hi")
	message.Customer.Phone = "+9647501234567"

	owner := server.Receive(server.CreateChannel(api.ChannelTypeWhatsappCloud, false), message)

	require.NotEqual(t, claimant.ContactID, owner.ContactID)
}

func TestIngest_ThreadsMailByReferencesOfTheSameSender(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeEmail, false)
	original := server.NewInboundText("omar@example.com", "quote?")
	thread := server.Receive(source, original)
	receiveReply := func(sender string) api.Conversation {
		reply := server.NewInboundText(sender, "any news?")
		reply.ThreadExternalIDs = []string{original.ExternalID, "unknown@example.com"}
		return server.Receive(source, reply)
	}

	require.Equal(t, thread.ID, receiveReply("omar@example.com").ID)
	require.NotEqual(t, thread.ID, receiveReply("lana@example.com").ID)
}

func TestIngest_RemovesWhatPostgreSQLCannotStore(t *testing.T) {
	server := testserver.Start(t)
	message := server.NewInboundText("omar@example.com", "a\x00b\xff")
	message.Subject = "Teklif\x00"

	conversation := server.Receive(server.CreateChannel(api.ChannelTypeEmail, false), message)

	require.Equal(t, "Teklif", conversation.Subject)
	require.Equal(t, "ab\uFFFD", conversation.LastSnippet)
}

func TestIngest_ReplacesAPlaceholderWithItsRedelivery(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappQR, false)
	decrypted := server.NewInboundText("Dara", "hello")
	placeholder := decrypted
	placeholder.ContentType, placeholder.Text = api.ContentTypeUnsupported, ""

	server.Ingest(source, placeholder)
	conversation := server.Receive(source, decrypted)

	require.Equal(t, []string{"hello"}, listTexts(server.Agent.ListMessages(conversation.ID)))
}

func TestIngest_ShowsTheAdOfAMessage(t *testing.T) {
	server := testserver.Start(t)
	message := server.NewInboundText("Dara", "price?")
	message.Ad = &channel.AdReferral{ExternalID: "7", Headline: "Oslo sofa", URL: "https://ads.example/7"}

	conversation := server.Receive(server.CreateChannel(api.ChannelTypeInstagram, false), message)

	ad := server.Agent.ListMessages(conversation.ID)[0].Ad
	require.Equal(t, "Oslo sofa", ad.Headline)
	require.Equal(t, "https://ads.example/7", ad.URL)
}

func TestIngest_StoresHistoryAsReadAndAnswered(t *testing.T) {
	server := testserver.Start(t)
	message := server.NewInboundText("Dara", "price?")
	message.IsHistory = true

	conversation := server.Receive(server.CreateChannel(api.ChannelTypeWhatsappQR, true), message)
	server.WaitForIdle()

	conversation = server.Agent.GetConversation(conversation.ID)
	require.Zero(t, conversation.UnreadCount)
	require.True(t, conversation.WaitingSince.IsNull())
	require.True(t, conversation.PendingDraftID.IsNull())
}

func TestIngest_StartsAChatAnsweredInTheLastWeekInHumanMode(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeWhatsappQR, true)
	importAnswer := func(customerID string, ageInDays int) api.Conversation {
		message := server.NewInboundText(customerID, "It is in stock")
		message.IsHistory, message.IsEcho, message.SentAt = true, true, message.SentAt.AddDate(0, 0, -ageInDays)
		return server.Receive(source, message)
	}

	require.Equal(t, api.ConversationModeHuman, importAnswer("Dara", 6).Mode)
	require.Equal(t, api.ConversationModeAI, importAnswer("Lana", 8).Mode)
}

func TestIngest_KeepsTextThatHasAMeaningInJSONOrSQL(t *testing.T) {
	const text = `"}]', \u0000 \\ ? @id $1 {NULL} <b>&amp; ` + "\u2028\t\x1f 👩‍👩‍👧"
	server := testserver.Start(t)
	source := server.CreateChannel(api.ChannelTypeTelegram, false)
	server.ReceiveText(source, text, text)

	conversation := server.ReceiveText(source, text, text)

	require.Equal(t, []string{text, text}, listTexts(server.Agent.ListMessages(conversation.ID)))
}

// ingestDuringTransaction commits statements once the customer's next message waits for their locks.
func (c testChat) ingestDuringTransaction(t *testing.T, statements, text string) {
	tx := c.DB.Begin()
	require.NoError(t, tx.Exec(statements).Error)
	result := make(chan error)
	go func() { result <- c.App.Inbox.IngestEvents(t.Context(), c.channel, c.NewInboundText(customerID, text)) }()
	c.WaitUntil("the message waits for a lock", func() (isWaiting bool) {
		require.NoError(t, c.DB.Raw("SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')").
			Scan(&isWaiting).Error)
		return isWaiting
	})
	require.NoError(t, tx.Commit().Error)
	require.NoError(t, <-result)
}

func TestIngest_DuringAnErasureStartsANewConversation(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)

	chat.ingestDuringTransaction(t, "DELETE FROM contacts", "Hello again")

	require.Equal(t, []string{"Hello again"}, listTexts(chat.Agent.ListMessages(chat.Agent.ListConversations("")[0].ID)))
}

func TestIngest_DuringAMergeCreatesNoContact(t *testing.T) {
	chat := startChat(t, api.ChannelTypeTelegram)
	targetContact := testserver.Decode[api.Contact](chat.Agent.Post("/contacts", testserver.JSON{"name": "Dara Aziz"}))
	merge := fmt.Sprintf(`
		UPDATE conversations SET contact_id = '%[1]s';
		UPDATE identities SET contact_id = '%[1]s';
		DELETE FROM contacts WHERE id <> '%[1]s'`, targetContact.ID)

	chat.ingestDuringTransaction(t, merge, "Hello again")

	require.Len(t, testserver.Decode[api.ContactList](chat.Agent.Get("/contacts")).Items, 1)
}

func TestIngest_StoresConcurrentRedeliveriesOfAMailOnce(t *testing.T) {
	chat := startChat(t, api.ChannelTypeEmail)
	message := chat.NewInboundText(customerID, "Any news?")
	message.ThreadExternalIDs = []string{chat.getLastMessage().ExternalID}

	runConcurrently(8, func(int) { chat.Ingest(chat.channel, message) })

	require.Equal(t, 2, chat.getConversation().UnreadCount)
}

func TestIngest_ObservesAReplacedPlaceholderWhoseTaskWasClaimed(t *testing.T) {
	chat := startChat(t, api.ChannelTypeWhatsappCloud)
	message := chat.NewInboundText(customerID, "My name is Dara Aziz")
	placeholder := message
	placeholder.ContentType, placeholder.Text = api.ContentTypeUnsupported, ""
	chat.Ingest(chat.channel, placeholder)
	chat.WaitForIdle()
	require.NoError(t, chat.DB.Exec("INSERT INTO message_tasks VALUES (?, 'inbox:observe', ?, 1, 'infinity')",
		chat.getLastMessage().ID, chat.channel.OrganizationID).Error)

	chat.Ingest(chat.channel, message)
	chat.WaitForIdle()

	require.Equal(t, "Dara Aziz", chat.getConversation().ContactName)
}
