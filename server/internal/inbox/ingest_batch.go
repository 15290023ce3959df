package inbox

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// ingestion is a received message on its way into the database.
type ingestion struct {
	source  model.Channel
	inbound channel.InboundMessage
	// change is set once the message's conversation is locked.
	change      *Change
	isCommitted bool
}

// knownChat is a conversation with one of its customer's stored identities.
type knownChat struct {
	model.Conversation
	ExternalID  string
	ProfileName string
}

// commitMessage stores a message in a transaction that it shares with the channel's concurrent
// messages. One that the batch leaves out, or whose batch fails, gets a transaction of its own.
func (s *Service) commitMessage(ctx context.Context, source model.Channel, inbound channel.InboundMessage) error {
	received := &ingestion{source: source, inbound: inbound}
	// Two batches could lock the rows of two ads in opposite orders.
	if inbound.Ad == nil && !channel.GetCapabilities(source.Type).HasThreads {
		if err := s.ingestBatches.Submit(ctx, source.ID, received); received.isCommitted || err != nil {
			return err
		}
	}
	err := s.runIngestTransaction(ctx, source.OrganizationID, func(t *transaction) error {
		conversation, err := s.lockThread(t.tx, source, inbound)
		if err != nil {
			return err
		}
		received.change = t.startChange(conversation)
		return t.storeInboundMessages([]*ingestion{received})
	})
	if errors.Is(err, errDuplicateMessage) {
		return nil
	}
	return err
}

// commitKnownChatMessages stores those of one channel's messages whose customer is known. It takes
// only the first message of each conversation.
func (s *Service) commitKnownChatMessages(ctx context.Context, batch []*ingestion) {
	source := batch[0].source
	var accepted []*ingestion
	err := s.runIngestTransaction(ctx, source.OrganizationID, func(t *transaction) error {
		chatsByExternalID, err := t.lockKnownChats(batch)
		if err != nil {
			return err
		}
		for _, received := range batch {
			if conversation := findKnownChat(chatsByExternalID, received.inbound.Customer); conversation != nil && t.findChange(conversation.ID) == nil {
				received.change = t.startChange(conversation)
				accepted = append(accepted, received)
			}
		}
		return t.storeInboundMessages(accepted)
	})
	if err != nil {
		s.Logger.Warn("storing a batch of messages failed", "channelId", source.ID, "error", err)
		return
	}
	for _, received := range accepted {
		received.isCommitted = true
	}
}

func (s *Service) runIngestTransaction(ctx context.Context, organizationID uuid.UUID, apply func(*transaction) error) error {
	return s.ingestSlots.Run(ctx, organizationID, func() error { return s.runTransaction(ctx, organizationID, apply) })
}

// lockKnownChats skips a conversation that is locked, so that a batch neither waits for one nor deadlocks.
func (t *transaction) lockKnownChats(batch []*ingestion) (map[string]*knownChat, error) {
	var externalIDs []string
	for _, received := range batch {
		externalIDs = append(externalIDs, received.inbound.Customer.ExternalIDs...)
	}
	var chats []*knownChat
	err := t.tx.Raw(`
		SELECT chats.* FROM unnest(?) AS requested_id, LATERAL (
			SELECT `+ConversationColumns+`, external_id, profile_name
			FROM identities JOIN conversations ON conversations.id = identities.conversation_id
			WHERE identities.channel_id = ? AND external_id = requested_id
			FOR NO KEY UPDATE OF conversations SKIP LOCKED
		) AS chats`, database.BuildTextArray(externalIDs), batch[0].source.ID).Scan(&chats).Error
	return api.ToMap(chats, func(chat *knownChat) string { return chat.ExternalID }), err
}

// findKnownChat returns nil unless every identifier of customer is stored for one conversation, with its profile name.
func findKnownChat(chatsByExternalID map[string]*knownChat, customer channel.Customer) *model.Conversation {
	first := chatsByExternalID[customer.ExternalIDs[0]]
	for _, externalID := range customer.ExternalIDs {
		chat := chatsByExternalID[externalID]
		if chat == nil || chat.ID != first.ID || (customer.ProfileName != "" && customer.ProfileName != chat.ProfileName) {
			return nil
		}
	}
	return &first.Conversation
}
