package inbox

import (
	"github.com/google/uuid"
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

// lockKnownChats locks the conversations of those of externalIDs that are stored, and returns them by external ID.
func lockKnownChats(tx *gorm.DB, channelID uuid.UUID, externalIDs []string, lockOptions string) (map[string]*knownChat, error) {
	var chats []*knownChat
	err := tx.Raw(`
		SELECT chats.* FROM unnest(?) AS requested_id, LATERAL (
			SELECT `+ConversationColumns+`, external_id, profile_name
			FROM identities JOIN conversations ON conversations.id = identities.conversation_id
			WHERE identities.channel_id = ? AND external_id = requested_id
			FOR NO KEY UPDATE OF conversations `+lockOptions+`
		) AS chats`, database.BuildTextArray(externalIDs), channelID).Scan(&chats).Error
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
