package inbox_test

import (
	"net/url"
	"sync"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/testserver"
)

func listTexts(messages []api.Message) []string {
	return api.ToArray(messages, func(message api.Message) string { return message.Text })
}

func listContactNames(conversations []api.Conversation) []string {
	return api.ToArray(conversations, func(conversation api.Conversation) string { return conversation.ContactName })
}

func getLastMessage(server *testserver.Server, conversation api.Conversation) api.Message {
	messages := server.Agent.ListMessages(conversation.ID)
	return messages[len(messages)-1]
}

func buildPath(conversation api.Conversation, suffix string) string {
	return "/conversations/" + conversation.ID.String() + suffix
}

func runConcurrently(count int, action func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { action(index) })
	}
	group.Wait()
}

// failText makes the platform answer every send of text with an error of class.
func failText(server *testserver.Server, text string, class channel.ErrorClass, code api.ErrorCode) {
	server.Connector.SetSendHook(func(message channel.OutboundMessage) error {
		if message.Text == text {
			return channel.NewError(class, code, "the platform refused the message")
		}
		return nil
	})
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
