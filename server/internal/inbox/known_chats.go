package inbox

import (
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// knownChat is a conversation with one of its customer's stored identities.
type knownChat struct {
	model.Conversation
	ExternalID  string
	ProfileName string
}

// lockKnownChats starts a Change for the first message of each known customer in one channel's batch,
// and returns those messages. It sets isRedelivery on all of batch.
func (t *transaction) lockKnownChats(batch []*ingestion, lockOptions string) ([]*ingestion, error) {
	var customerIDs []string
	for _, received := range batch {
		customerIDs = append(customerIDs, received.inbound.Customer.ExternalIDs...)
	}
	var chats []*knownChat
	database.QueueQuery(t.Pipeline, gorm.Expr(`
		SELECT chats.* FROM unnest(?) AS requested_id, LATERAL (
			SELECT `+ConversationColumns+`, external_id, profile_name
			FROM identities JOIN conversations ON conversations.id = identities.conversation_id
			WHERE identities.channel_id = ? AND external_id = requested_id
			FOR NO KEY UPDATE OF conversations `+lockOptions+`
		) AS chats`, database.BuildTextArray(customerIDs), batch[0].source.ID), &chats)
	// This flush also fills chats.
	if err := t.markRedeliveries(batch); err != nil {
		return nil, err
	}

	chatsByExternalID := api.ToMap(chats, func(chat *knownChat) string { return chat.ExternalID })
	var locked []*ingestion
	for _, received := range batch {
		if conversation := findKnownChat(chatsByExternalID, received.inbound.Customer); conversation != nil && t.findChange(conversation.ID) == nil {
			received.change = t.startChange(conversation)
			locked = append(locked, received)
		}
	}
	return locked, nil
}

// markRedeliveries flushes the pipeline. Call it after the conversations' locks, so that it sees what their previous holders committed.
func (t *transaction) markRedeliveries(batch []*ingestion) error {
	externalIDs := api.ToArray(batch, func(received *ingestion) string { return received.inbound.ExternalID })
	stored, err := database.LoadRows[model.Message](t.Pipeline, gorm.Expr(`
		SELECT stored.* FROM unnest(?) AS requested_id, LATERAL (
			SELECT external_id FROM messages WHERE channel_id = ? AND external_id = requested_id OFFSET 0
		) AS stored`, database.BuildTextArray(externalIDs), batch[0].source.ID))
	storedByExternalID := api.ToMap(stored, func(message *model.Message) string { return *message.ExternalID })
	for _, received := range batch {
		received.isRedelivery = storedByExternalID[received.inbound.ExternalID] != nil
	}
	return err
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
