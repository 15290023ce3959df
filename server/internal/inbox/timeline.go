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

// timelineColumns are the columns that presentMessage reads.
const timelineColumns = `id, sequence, conversation_id, kind, direction, author, origin, user_id, client_id, external_id, content_type, text,
	attachments, COALESCE(details, '{}') AS details, reactions, reply_to_id, status, failure_code,
	edited_at, deleted_at, removed, created_at, updated_at`

// timelineRow is a message with the type of its conversation's channel.
type timelineRow struct {
	model.Message
	ChannelType api.ChannelType
}

// timelineKey is the sort key of a message.
type timelineKey struct {
	CreatedAt time.Time `json:"createdAt"`
	Sequence  int64     `json:"sequence"`
}

// ListMessages returns a page of a conversation's timeline, newest first.
func (s *Service) ListMessages(ctx context.Context, actor model.Actor, conversationID uuid.UUID, parameters api.ListMessagesParams) (api.MessageList, error) {
	db := s.DB.WithContext(ctx)
	page := database.NewPage(parameters.Cursor, parameters.Limit)
	after, err := database.DecodeCursor[timelineKey](page)
	if err != nil {
		return api.MessageList{}, err
	}

	query := db.Table("messages").Select(timelineColumns+", (SELECT channel_type FROM conversations WHERE id = ?)", conversationID).
		Where("conversation_id = ? AND (SELECT organization_id FROM conversations WHERE id = ?) = ?", conversationID, conversationID, actor.OrganizationID).
		Order("created_at DESC, sequence DESC")
	if parameters.Since == nil {
		query = query.Where("NOT removed")
	} else {
		query = query.Where("updated_at >= ?", parameters.Since.Add(-catchUpOverlap))
	}
	if after != nil {
		query = query.Where("(created_at, sequence) < (?, ?)", after.CreatedAt, after.Sequence)
	}
	rows, cursor, err := database.LoadPage(database.LoadWithDriver[timelineRow], query, page, func(row timelineRow) timelineKey {
		return timelineKey{CreatedAt: row.CreatedAt, Sequence: row.Sequence}
	})
	if err != nil {
		return api.MessageList{}, err
	}
	if len(rows) == 0 {
		_, err := getConversation(db, actor.OrganizationID, conversationID)
		return api.MessageList{Items: []api.Message{}, NextCursor: cursor}, err
	}
	items, err := s.presentMessages(db, rows[0].ChannelType, api.ToArray(rows, func(row timelineRow) model.Message { return row.Message }))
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
