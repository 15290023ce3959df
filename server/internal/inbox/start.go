package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

// StartConversation opens a conversation with a contact for actor to write in.
func (s *Service) StartConversation(ctx context.Context, actor model.Actor, input api.ConversationInput) (api.Conversation, error) {
	source, err := database.GetByID[model.Channel](s.DB.WithContext(ctx), "channel", actor.OrganizationID, input.ChannelID)
	if err != nil {
		return api.Conversation{}, err
	}
	subject := language.CollapseSpaces(api.ToValue(input.Subject))
	return s.ChangeContactConversation(ctx, *source, input.ContactID, subject, func(change *Change) error {
		change.Conversation.Deleted = false
		if change.Conversation.LastAuthor != "" {
			return nil
		}
		return change.assignIfUnassigned(actor.UserID)
	})
}

// ChangeContactConversation runs apply in a Change of the contact's conversation on source, which
// on e-mail is the one with subject. A missing conversation is created as deleted, so that it
// reaches the inbox only when apply or the customer's reply restores it.
func (s *Service) ChangeContactConversation(ctx context.Context, source model.Channel, contactID uuid.UUID, subject string, apply func(*Change) error) (api.Conversation, error) {
	if !channel.GetCapabilities(source.Type).HasThreads {
		subject = ""
	}
	return s.runChange(ctx, source.OrganizationID, func(t *transaction) (*model.Conversation, error) {
		contact, err := database.GetByID[model.Contact](t.Tx, "contact", source.OrganizationID, contactID)
		if err != nil {
			return nil, err
		}
		// A conversation that nobody answered may have gone to a phone or address that was corrected since.
		customer, _ := channel.BuildCustomer(source.Type, *contact)
		conversation, err := database.FindOne[model.Conversation](SelectConversations(t.Tx).Clauses(database.UpdateLock).
			Where("contact_id = ? AND channel_id = ? AND subject = ?", contactID, source.ID, subject).
			Where("last_inbound_at IS NOT NULL OR recipient_id IN ?", customer.ExternalIDs).Order("last_message_at DESC"))
		if conversation != nil || err != nil {
			return conversation, err
		}
		return t.createContactConversation(source, *contact, subject)
	}, apply)
}

func (t *transaction) createContactConversation(source model.Channel, contact model.Contact, subject string) (*model.Conversation, error) {
	customer, ok := channel.BuildCustomer(source.Type, contact)
	if !ok {
		return nil, apperror.New(api.ErrorCodeAddressMissing, "contact %s has no address on a %s channel", contact.ID, source.Type)
	}
	identity, err := t.lockIdentity(source, customer)
	if err != nil {
		return nil, err
	}
	if identity != nil && identity.ConversationID != nil {
		return t.lockConversation(*identity.ConversationID)
	}
	conversation := t.service.newConversation(source, &contact, customer, t.service.Clock.Now().Truncate(time.Second))
	conversation.Subject, conversation.Deleted = subject, true
	t.QueueStatement(database.BuildInsert([]*model.Conversation{conversation}))
	t.saveIdentities(conversation, customer)
	return conversation, nil
}
