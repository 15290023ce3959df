package inbox

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

var returnDisplayName = clause.Returning{Columns: []clause.Column{{Name: "display_name"}}}

// lockIdentity serializes concurrent first messages of one customer. It returns the stored identity
// of the customer's first known identifier, or nil.
func (t *transaction) lockIdentity(source model.Channel, customer channel.Customer) (*model.Identity, error) {
	lockKeys := api.ToArray(customer.ExternalIDs, func(externalID string) string { return "identity:" + source.OrganizationID.String() + ":" + externalID })
	t.QueueStatement(database.BuildKeyLocks(lockKeys...))
	for _, externalID := range customer.ExternalIDs {
		identities, err := database.LoadRows[model.Identity](t.Pipeline,
			gorm.Expr("SELECT external_id, contact_id, conversation_id FROM identities WHERE channel_id = ? AND external_id = ?", source.ID, externalID))
		if err != nil {
			return nil, err
		}
		if len(identities) > 0 {
			return identities[0], nil
		}
	}
	return nil, nil
}

// saveIdentities links each new identifier of customer to the conversation, and refreshes the known ones' profile.
func (t *transaction) saveIdentities(conversation *model.Conversation, customer channel.Customer) {
	var conversationID *uuid.UUID
	if !channel.GetCapabilities(conversation.ChannelType).HasThreads {
		conversationID = &conversation.ID
	}
	identities := api.ToArray(customer.ExternalIDs, func(externalID string) *model.Identity {
		return &model.Identity{
			ChannelID:      conversation.ChannelID,
			ExternalID:     externalID,
			ChannelType:    conversation.ChannelType,
			ContactID:      conversation.ContactID,
			ConversationID: conversationID,
			ProfileName:    customer.ProfileName,
			Handle:         customer.Handle,
		}
	})
	t.QueueStatement(gorm.Expr(`? ON CONFLICT (channel_id, external_id) DO UPDATE SET
		profile_name = COALESCE(NULLIF(excluded.profile_name, ''), identities.profile_name),
		handle = COALESCE(NULLIF(excluded.handle, ''), identities.handle)`, database.BuildInsert(identities)))
}

// syncContact returns the customer's contact, created or updated from what the platform says.
func (s *Service) syncContact(tx *gorm.DB, organizationID uuid.UUID, identity *model.Identity, customer channel.Customer) (*model.Contact, error) {
	contact, err := lockContact(tx, organizationID, identity, customer)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	if contact == nil {
		contact = &model.Contact{
			ID: model.NewID(), OrganizationID: organizationID, Source: api.ContactSourceChat, CreatedAt: now, UpdatedAt: now,
		}
		applyProfile(contact, customer)
		return contact, tx.Clauses(returnDisplayName).Create(contact).Error
	}
	applyProfile(contact, customer)
	contact.UpdatedAt = now
	return contact, tx.Clauses(returnDisplayName).
		Select("profile_name", "phone", "email", "search_text", "updated_at").Updates(contact).Error
}

// lockContact finds the identity's contact. A new identity joins a contact only through a phone or
// address that the platform vouches for and that was not filled from chat, where anyone can claim it.
func lockContact(tx *gorm.DB, organizationID uuid.UUID, identity *model.Identity, customer channel.Customer) (*model.Contact, error) {
	query := tx.Clauses(database.UpdateLock).Where("organization_id = ?", organizationID)
	switch {
	case identity != nil:
		query = query.Where("id = ?", identity.ContactID)
	case customer.Phone != "":
		query = query.Where(`phone = ? AND phone <> '' AND (ai_fields @> '["phone"]') IS NOT TRUE`, customer.Phone)
	case customer.Email != "":
		query = query.Where(`email = ? AND email <> '' AND (ai_fields @> '["email"]') IS NOT TRUE`, customer.Email)
	default:
		return nil, nil
	}
	return database.FindOne[model.Contact](query)
}

func applyProfile(contact *model.Contact, customer channel.Customer) {
	contact.ProfileName = cmp.Or(customer.ProfileName, contact.ProfileName, customer.Handle)
	if !slices.Contains(contact.LockedFields, api.ContactFieldPhone) {
		contact.Phone = cmp.Or(contact.Phone, customer.Phone)
	}
	if !slices.Contains(contact.LockedFields, api.ContactFieldEmail) {
		contact.Email = cmp.Or(contact.Email, customer.Email)
	}
	contact.SearchText = contact.BuildSearchText()
}
