package inbox

import (
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// PresentConversation converts a row from SelectConversations to its API form.
func PresentConversation(conversation model.Conversation) api.Conversation {
	capabilities := channel.GetCapabilities(conversation.ChannelType)
	return api.Conversation{
		ID:                conversation.ID,
		OrgID:             conversation.OrganizationID,
		ChannelID:         conversation.ChannelID,
		ChannelType:       conversation.ChannelType,
		ContactID:         conversation.ContactID,
		ContactName:       conversation.ContactName,
		ExternalThreadID:  conversation.ExternalThreadID,
		Subject:           conversation.Subject,
		AssigneeID:        api.ToNullable(conversation.AssigneeID),
		Mode:              conversation.Mode,
		UnreadCount:       conversation.UnreadCount,
		LastMessageAt:     conversation.LastMessageAt,
		LastSnippet:       conversation.LastSnippet,
		LastContentType:   conversation.LastContentType,
		LastAuthor:        api.ToNullable(api.ToOptional(conversation.LastAuthor)),
		LastUserID:        api.ToNullable(conversation.LastUserID),
		PendingDraftID:    api.ToNullable(conversation.PendingDraftID),
		Deleted:           conversation.Deleted,
		SourceCampaignID:  api.ToNullable(conversation.SourceCampaignID),
		WaitingSince:      api.ToNullable(conversation.WaitingSince),
		NeedsReplySince:   api.ToNullable(conversation.NeedsReplySince()),
		RemindAt:          api.ToNullable(conversation.RemindAt),
		ReplyWindowEndsAt: api.ToNullable(capabilities.GetReplyWindowEnd(conversation.LastInboundAt, api.MessageAuthorUser)),
		UpdatedAt:         conversation.UpdatedAt,
	}
}

// PresentMessage converts a timeline item of the locked conversation to its API form.
func (c *Change) PresentMessage(message *model.Message) (api.Message, error) {
	// A new item has no Sequence until its insert has run.
	if err := c.Flush(); err != nil {
		return api.Message{}, err
	}
	return c.presentItem(message)
}

func (c *Change) presentItem(message *model.Message) (api.Message, error) {
	presented, err := c.service.presentMessages(c.Tx, c.Conversation.ChannelType, []model.Message{*message})
	if err != nil {
		return api.Message{}, err
	}
	return presented[0], nil
}

func (s *Service) presentMessages(db *gorm.DB, channelType api.ChannelType, messages []model.Message) ([]api.Message, error) {
	quotes, err := loadQuotes(db, messages)
	if err != nil {
		return nil, err
	}
	return api.ToArray(messages, func(message model.Message) api.Message {
		presented := s.presentMessage(channelType, message)
		if message.ReplyToID != nil {
			presented.ReplyTo = quotes[*message.ReplyToID]
		}
		return presented
	}), nil
}

func loadQuotes(db *gorm.DB, messages []model.Message) (map[uuid.UUID]*api.QuotedMessage, error) {
	var quotedIDs []uuid.UUID
	for _, message := range messages {
		if message.ReplyToID != nil {
			quotedIDs = append(quotedIDs, *message.ReplyToID)
		}
	}
	quotes := map[uuid.UUID]*api.QuotedMessage{}
	if len(quotedIDs) == 0 {
		return quotes, nil
	}
	var rows []model.Message
	err := db.Select("id", "author", "user_id", "text", "content_type").Where("id IN ?", quotedIDs).Find(&rows).Error
	for _, row := range rows {
		quotes[row.ID] = &api.QuotedMessage{
			Author: row.Author, UserID: api.ToNullable(row.UserID), Text: BuildSnippet(row.Text), ContentType: row.ContentType,
		}
	}
	return quotes, err
}

func (s *Service) presentMessage(channelType api.ChannelType, message model.Message) api.Message {
	presented := api.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		Kind:           message.Kind,
		Sequence:       message.Sequence,
		ClientID:       api.ToNullable(message.ClientID),
		Direction:      api.ToOptional(message.Direction),
		Author:         api.ToOptional(message.Author),
		Status:         api.ToOptional(message.Status),
		Origin:         message.Origin,
		UserID:         api.ToNullable(message.UserID),
		ContentType:    message.ContentType,
		Text:           message.Text,
		Attachments:    api.ToArray(message.Attachments, s.media.PresentAttachment),
		ReplyToID:      api.ToNullable(message.ReplyToID),
		IsCorrection:   message.Details.CorrectionLabel != "",
		ExternalID:     api.ToValue(message.ExternalID),
		Reactions:      map[string][]string{},
		FailureCode:    message.FailureCode,
		Actions:        listActions(channel.GetCapabilities(channelType), message),
		Location:       message.Details.Location,
		Ad:             message.Details.Ad,
		Subject:        api.ToOptional(message.Details.Subject),
		HasFullText:    message.Details.FullText != "",
		MarkedWrong:    api.ToValue(message.Details.Answer).MarkedWrong,
		CRMChange:      message.Details.CRMChange,
		EditedAt:       api.ToNullable(message.EditedAt),
		DeletedAt:      api.ToNullable(message.DeletedAt),
		Removed:        message.Removed,
		CreatedAt:      message.CreatedAt,
		UpdatedAt:      message.UpdatedAt,
	}
	maps.Copy(presented.Reactions, message.Reactions)
	if len(message.Details.SharedContacts) > 0 {
		presented.SharedContacts = new(message.Details.SharedContacts)
	}
	return presented
}
