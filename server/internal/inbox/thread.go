package inbox

import (
	"cmp"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// errDuplicateMessage rolls back the contact and conversation that a redelivered message would create.
var errDuplicateMessage = errors.New("the message is already stored")

// lockThread returns the locked conversation that inbound belongs to, creating it when it is new.
func (t *transaction) lockThread(source model.Channel, inbound channel.InboundMessage) (*model.Conversation, error) {
	identity, err := t.lockIdentity(source, inbound.Customer)
	if err != nil {
		return nil, err
	}
	conversation, err := t.lockExistingThread(source, identity, inbound)
	if err != nil {
		return nil, err
	}
	contact, err := t.syncContact(identity, inbound.Customer)
	if err != nil {
		return nil, err
	}
	if conversation == nil {
		if conversation, err = t.createThread(source, contact, inbound); err != nil {
			return nil, err
		}
	}
	conversation.ContactName = contact.DisplayName
	t.saveIdentities(conversation, inbound.Customer)
	return conversation, nil
}

func (t *transaction) lockExistingThread(source model.Channel, identity *model.Identity, inbound channel.InboundMessage) (*model.Conversation, error) {
	if identity == nil {
		return nil, nil
	}
	if identity.ConversationID != nil {
		return t.lockConversation(*identity.ConversationID)
	}
	// A reference joins only a thread with the same sender: many customers can answer one campaign mail.
	return database.FindOne[model.Conversation](SelectConversations(t.Tx).Clauses(database.UpdateLock).
		Where("recipient_id = ? AND id IN (?)", identity.ExternalID,
			selectByExternalIDs(t.Tx, source.ID, inbound.ThreadExternalIDs...).Select("conversation_id")).
		Order("last_message_at DESC"))
}

func (t *transaction) createThread(source model.Channel, contact *model.Contact, inbound channel.InboundMessage) (*model.Conversation, error) {
	if stored, err := findByExternalID(t.Tx, source.ID, inbound.ExternalID); stored != nil || err != nil {
		return nil, cmp.Or(err, errDuplicateMessage)
	}
	conversation := t.service.newConversation(source, contact, inbound.Customer, inbound.SentAt)
	conversation.Subject = inbound.Subject
	t.QueueStatement(database.BuildInsert([]*model.Conversation{conversation}))
	return conversation, nil
}

func (s *Service) newConversation(source model.Channel, contact *model.Contact, customer channel.Customer, startedAt time.Time) *model.Conversation {
	conversation := &model.Conversation{
		ID:               model.NewID(),
		OrganizationID:   source.OrganizationID,
		ChannelID:        source.ID,
		ChannelType:      source.Type,
		ContactID:        contact.ID,
		ContactName:      contact.DisplayName,
		ExternalThreadID: customer.ExternalIDs[0],
		RecipientID:      customer.ExternalIDs[0],
		Mode:             api.ConversationModeAI,
		LastMessageAt:    startedAt,
		LastContentType:  api.ContentTypeText,
		CreatedAt:        startedAt,
		UpdatedAt:        s.Clock.Now(),
	}
	if channel.GetCapabilities(source.Type).HasThreads {
		conversation.ExternalThreadID = conversation.ID.String()
	}
	return conversation
}

// selectByExternalIDs starts a query for the messages that have, or have a part with, one of externalIDs.
// A message can be listed twice. OFFSET 0 keeps the planner from joining the parts to a scan of messages.
func selectByExternalIDs(db *gorm.DB, channelID uuid.UUID, externalIDs ...string) *gorm.DB {
	return db.Table(`(
		SELECT * FROM messages WHERE channel_id = ? AND external_id IN ?
		UNION ALL
		SELECT whole.* FROM message_parts, LATERAL (SELECT * FROM messages WHERE id = message_id OFFSET 0) whole
		WHERE message_parts.channel_id = ? AND message_parts.external_id IN ?
	) AS messages`, channelID, externalIDs, channelID, externalIDs)
}

func findByExternalID(db *gorm.DB, channelID uuid.UUID, externalID string) (*model.Message, error) {
	return database.FindOne[model.Message](selectByExternalIDs(db, channelID, externalID))
}
