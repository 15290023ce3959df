package testserver

import (
	"crypto/rand"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/model"
	"karwan/test/testdb"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls condition until it holds, and fails the test after a timeout.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(s.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// WaitForIdle waits until no message awaits an observer, a download, an AI reply or delivery.
func (s *Server) WaitForIdle() {
	s.t.Helper()
	s.WaitUntil("no work is pending", func() bool { return testdb.IsIdle(s.DB) })
}

// NewInboundText returns a text that customerID, which is also the profile name, sent just now.
func (s *Server) NewInboundText(customerID, text string) channel.InboundMessage {
	return channel.InboundMessage{
		ExternalID: rand.Text(),
		Customer:   channel.Customer{ExternalIDs: []string{customerID}, ProfileName: customerID},
		SentAt:     s.Clock.Now().Truncate(time.Second),
		Text:       text,
	}
}

// Ingest passes events to the inbox as the channel's connector would.
func (s *Server) Ingest(source model.Channel, events ...channel.Event) {
	s.t.Helper()
	require.NoError(s.t, s.App.Inbox.IngestEvents(s.t.Context(), source, events...))
}

// Receive ingests message and returns its conversation.
func (s *Server) Receive(source model.Channel, message channel.InboundMessage) api.Conversation {
	s.t.Helper()
	s.Ingest(source, message)
	var conversation model.Conversation
	require.NoError(s.t, inbox.SelectConversations(s.DB).
		Where("id = (SELECT conversation_id FROM messages WHERE channel_id = ? AND external_id = ?)", source.ID, message.ExternalID).
		Take(&conversation).Error)
	return inbox.PresentConversation(conversation)
}

// ReceiveText ingests a text from customerID and returns its conversation.
func (s *Server) ReceiveText(source model.Channel, customerID, text string) api.Conversation {
	s.t.Helper()
	return s.Receive(source, s.NewInboundText(customerID, text))
}

// GetConversation returns the conversation's current state.
func (c *Client) GetConversation(conversationID uuid.UUID) api.Conversation {
	return Decode[api.Conversation](c.Get("/conversations/" + conversationID.String()))
}

// ListConversations returns the first page for query, such as "filter=mine".
func (c *Client) ListConversations(query string) []api.Conversation {
	return Decode[api.ConversationList](c.Get("/conversations?" + query)).Items
}

// ListTimeline returns the conversation's last 100 items, oldest first.
func (c *Client) ListTimeline(conversationID uuid.UUID) []api.Message {
	items := Decode[api.MessageList](c.Get("/conversations/" + conversationID.String() + "/messages?limit=100")).Items
	slices.Reverse(items)
	return items
}

// ListMessages is ListTimeline without notes and events.
func (c *Client) ListMessages(conversationID uuid.UUID) []api.Message {
	return slices.DeleteFunc(c.ListTimeline(conversationID), func(item api.Message) bool { return item.Kind != api.MessageKindMessage })
}

// SendText queues a text message.
func (c *Client) SendText(conversationID uuid.UUID, text string) api.Message {
	input := api.MessageInput{ClientID: uuid.New(), Text: &text}
	return Decode[api.Message](c.Post("/conversations/"+conversationID.String()+"/messages", input))
}
