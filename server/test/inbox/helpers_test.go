package inbox_test

import (
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/test/testserver"
)

const customerID = "Dara"

// testChat is a server with one conversation, in which the customer waits for an answer and the AI is off.
type testChat struct {
	*testserver.Server
	channel        model.Channel
	conversationID uuid.UUID
	path           string
}

func startChat(t *testing.T, channelType api.ChannelType) testChat {
	server := testserver.Start(t)
	source := server.CreateChannel(channelType, false)
	conversation := server.ReceiveText(source, customerID, "Good morning")
	server.WaitForIdle()
	return testChat{Server: server, channel: source, conversationID: conversation.ID, path: buildConversationPath(conversation)}
}

func (c testChat) getConversation() api.Conversation {
	return c.Agent.GetConversation(c.conversationID)
}

func (c testChat) getLastMessage() api.Message {
	messages := c.Agent.ListMessages(c.conversationID)
	return messages[len(messages)-1]
}

// sendAndWait returns the message as it is once its delivery has ended.
func (c testChat) sendAndWait(text string) api.Message {
	c.Agent.SendText(c.conversationID, text)
	c.WaitForIdle()
	return c.getLastMessage()
}

func (c testChat) createNote(text string) api.Message {
	return testserver.Decode[api.Message](c.Agent.Post(c.path+"/notes", api.NoteInput{ClientID: uuid.New(), Text: text}))
}

// failText makes the platform answer every send of text with an error of class.
func (c testChat) failText(text string, class channel.ErrorClass, code api.ErrorCode) {
	c.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		if message.Text == text {
			return channel.NewError(class, code, "the platform refused the message")
		}
		return nil
	})
}

func buildConversationPath(conversation api.Conversation) string {
	return "/conversations/" + conversation.ID.String()
}

func buildMessagePath(message api.Message) string {
	return "/messages/" + message.ID.String()
}

func listTexts(messages []api.Message) []string {
	return api.ToArray(messages, func(message api.Message) string { return message.Text })
}

func listContactNames(conversations []api.Conversation) []string {
	return api.ToArray(conversations, func(conversation api.Conversation) string { return conversation.ContactName })
}

func runConcurrently(count int, action func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { action(index) })
	}
	group.Wait()
}

func listAllPages(client *testserver.Client, query string) []api.Conversation {
	var conversations []api.Conversation
	for cursor := ""; ; {
		page := testserver.Decode[api.ConversationList](client.Get("/conversations?" + query + "&cursor=" + url.QueryEscape(cursor)))
		conversations = append(conversations, page.Items...)
		if page.NextCursor.IsNull() {
			return conversations
		}
		cursor = page.NextCursor.MustGet()
	}
}
