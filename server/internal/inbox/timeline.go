package inbox

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// timelineKey is the sort key of a message.
type timelineKey struct {
	CreatedAt time.Time `json:"createdAt"`
	Sequence  int64     `json:"sequence"`
}

// ListMessages returns a page of a conversation's timeline, newest first.
func (s *Service) ListMessages(ctx context.Context, actor model.Actor, conversationID uuid.UUID, parameters api.ListMessagesParams) (api.MessageList, error) {
	db := s.DB.WithContext(ctx)
	conversation, err := database.GetByID[model.Conversation](db.Select("channel_type"), "conversation", actor.OrganizationID, conversationID)
	if err != nil {
		return api.MessageList{}, err
	}
	page := database.NewPage(parameters.Cursor, parameters.Limit)
	after, err := database.DecodeCursor[timelineKey](page)
	if err != nil {
		return api.MessageList{}, err
	}

	query := db.Where("conversation_id = ?", conversationID).Order("created_at DESC, sequence DESC")
	if parameters.Since == nil {
		query = query.Where("NOT removed")
	} else {
		query = query.Where("updated_at >= ?", parameters.Since.Add(-catchUpOverlap))
	}
	if after != nil {
		query = query.Where("(created_at, sequence) < (?, ?)", after.CreatedAt, after.Sequence)
	}
	messages, cursor, err := database.FindPage(query, page, func(message model.Message) timelineKey {
		return timelineKey{CreatedAt: message.CreatedAt, Sequence: message.Sequence}
	})
	if err != nil {
		return api.MessageList{}, err
	}
	items, err := s.presentMessages(db, conversation.ChannelType, messages)
	return api.MessageList{Items: items, NextCursor: cursor}, err
}

// GetFullText returns a message's text before it was trimmed.
func (s *Service) GetFullText(ctx context.Context, actor model.Actor, messageID uuid.UUID) (api.FullText, error) {
	message, err := getMessage(s.DB.WithContext(ctx), actor.OrganizationID, messageID)
	if err != nil {
		return api.FullText{}, err
	}
	return api.FullText{Text: cmp.Or(message.Details.FullText, message.Text)}, nil
}
