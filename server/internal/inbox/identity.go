package inbox

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// lockIdentity serializes concurrent first messages of one customer. It returns the stored identity
// of the customer's first known identifier, or nil.
func (t *transaction) lockIdentity(source model.Channel, customer channel.Customer) (*model.Identity, error) {
	t.QueueStatement(database.BuildKeyLocks(api.ToArray(listIdentifiers(customer), t.buildIdentityLockKey)...))
	for _, externalID := range customer.ExternalIDs {
		identities, err := database.LoadRows[model.Identity](t.Pipeline,
			gorm.Expr("SELECT "+database.BuildSelectList[model.Identity]()+" FROM identities WHERE channel_id = ? AND external_id = ?", source.ID, externalID))
		if err != nil {
			return nil, err
		}
		if len(identities) > 0 {
			return identities[0], nil
		}
	}
	return nil, nil
}

func (t *transaction) buildIdentityLockKey(identifier string) string {
	return "identity:" + t.organizationID.String() + ":" + identifier
}

// listIdentifiers returns the values by which a customer can match a stored identity or contact.
func listIdentifiers(customer channel.Customer) []string {
	if customer.Phone == "" {
		return customer.ExternalIDs
	}
	return append([]string{customer.Phone}, customer.ExternalIDs...)
}

// saveIdentities links each new identifier of customer to the conversation, and refreshes the known ones' profile.
func (t *transaction) saveIdentities(conversation *model.Conversation, customer channel.Customer) {
	t.QueueStatement(gorm.Expr(`? ON CONFLICT (channel_id, external_id) DO UPDATE SET
		profile_name = COALESCE(NULLIF(excluded.profile_name, ''), identities.profile_name),
		handle = COALESCE(NULLIF(excluded.handle, ''), identities.handle)`, database.BuildInsert(buildIdentities(conversation, customer))))
}

func buildIdentities(conversation *model.Conversation, customer channel.Customer) []*model.Identity {
	var conversationID *uuid.UUID
	if !channel.GetCapabilities(conversation.ChannelType).HasThreads {
		conversationID = &conversation.ID
	}
	return api.ToArray(customer.ExternalIDs, func(externalID string) *model.Identity {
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
}
