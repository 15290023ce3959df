package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	// catchUpOverlap covers a transaction that took its timestamp before a client's last event and committed after it.
	catchUpOverlap = 30 * time.Second
	// maxBadgeCount keeps the cost of a count independent of the organization's size.
	maxBadgeCount = 100
)

var (
	newestFirst = database.TimeOrder[model.Conversation]{
		TimeColumn: "last_message_at", IDColumn: "id",
		LoadRows: database.LoadWithDriver[model.Conversation],
		GetKey: func(row model.Conversation) database.TimeKey {
			return database.TimeKey{Time: row.LastMessageAt, ID: row.ID}
		},
	}
	longestWaitFirst = database.TimeOrder[model.Conversation]{
		TimeColumn: "needs_reply_since", IDColumn: "id", IsAscending: true,
		LoadRows: database.LoadWithDriver[model.Conversation],
		GetKey: func(row model.Conversation) database.TimeKey {
			return database.TimeKey{Time: *row.NeedsReplySince(), ID: row.ID}
		},
	}
	oldestChangeFirst = database.TimeOrder[model.Conversation]{
		TimeColumn: "updated_at", IDColumn: "id", IsAscending: true,
		LoadRows: database.LoadWithDriver[model.Conversation],
		GetKey: func(row model.Conversation) database.TimeKey {
			return database.TimeKey{Time: row.UpdatedAt, ID: row.ID}
		},
	}
)

// GetConversation returns one conversation, deleted or not.
func (s *Service) GetConversation(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Conversation, error) {
	conversation, err := getConversation(s.DB.WithContext(ctx), actor.OrganizationID, conversationID)
	if err != nil {
		return api.Conversation{}, err
	}
	return PresentConversation(*conversation), nil
}

// ListConversations returns a page of the inbox, or of search results when parameters.Q is set.
func (s *Service) ListConversations(ctx context.Context, actor model.Actor, parameters api.ListConversationsParams) (api.ConversationList, error) {
	page := database.NewPage(parameters.Cursor, parameters.Limit)
	filter := newFilterScope(actor, parameters)
	if searchText := language.NormalizeText(api.ToValue(parameters.Q)); searchText != "" {
		return presentConversationList(s.searchConversations(ctx, actor.OrganizationID, filter, searchText, page))
	}
	order := newestFirst
	if api.ToValue(parameters.Filter) == api.ConversationFilterNeedsReply {
		order = longestWaitFirst
	}
	return presentConversationList(order.FindPage(filter(SelectConversations(s.DB.WithContext(ctx))), page))
}

// ListConversationChanges returns the conversations that a client offline since parameters.Since must update.
func (s *Service) ListConversationChanges(ctx context.Context, actor model.Actor, parameters api.ListConversationChangesParams) (api.ConversationList, error) {
	selectChanged := func() *gorm.DB {
		return s.DB.WithContext(ctx).Where("organization_id = ? AND updated_at >= ?", actor.OrganizationID, parameters.Since.Add(-catchUpOverlap))
	}
	rows, cursor, err := oldestChangeFirst.FindPage(SelectConversations(selectChanged()), database.NewPage(parameters.Cursor, parameters.Limit))
	// Erasures are rare, so they all follow on the last page.
	var tombstones []model.ConversationTombstone
	if err == nil && cursor.IsNull() {
		err = selectChanged().Find(&tombstones).Error
	}
	return presentConversationList(append(rows, api.ToArray(tombstones, model.ConversationTombstone.ToConversation)...), cursor, err)
}

// CountConversations returns the inbox's badge counts.
func (s *Service) CountConversations(ctx context.Context, actor model.Actor) (api.ConversationCounts, error) {
	db := s.DB.WithContext(ctx)
	// The order makes PostgreSQL read the filter's partial index instead of scanning the table for matches.
	selectRows := func(filter api.ConversationFilter, order string) *gorm.DB {
		scope := newFilterScope(actor, api.ListConversationsParams{Filter: &filter})
		return scope(db.Table("conversations")).Select("id").Order(order).Limit(maxBadgeCount)
	}
	var counts api.ConversationCounts
	err := db.Raw(`SELECT
		(SELECT count(*) FROM (?) AS counted) AS unread,
		(SELECT count(*) FROM (?) AS counted) AS mine,
		(SELECT count(*) FROM (?) AS counted) AS unassigned,
		(SELECT count(*) FROM (?) AS counted) AS awaiting_approval,
		(SELECT count(*) FROM (?) AS counted) AS needs_reply`,
		selectRows(api.ConversationFilterAll, "last_message_at DESC").Where("unread_count > 0"),
		selectRows(api.ConversationFilterMine, "last_message_at DESC"),
		selectRows(api.ConversationFilterUnassigned, "last_message_at DESC"),
		selectRows(api.ConversationFilterAwaitingApproval, "last_message_at DESC"),
		selectRows(api.ConversationFilterNeedsReply, "needs_reply_since"),
	).Scan(&counts).Error
	return counts, err
}

// filterScope restricts a query on conversations.
type filterScope func(*gorm.DB) *gorm.DB

// newFilterScope writes each predicate as a literal, so that it matches its partial index in a generic plan.
func newFilterScope(actor model.Actor, parameters api.ListConversationsParams) filterScope {
	return func(query *gorm.DB) *gorm.DB {
		query = query.Where("organization_id = ? AND NOT deleted", actor.OrganizationID)
		if parameters.ChannelID != nil {
			query = query.Where("channel_id = ?", *parameters.ChannelID)
		}
		if parameters.ContactID != nil {
			query = query.Where("contact_id = ?", *parameters.ContactID)
		}
		switch api.ToValue(parameters.Filter) {
		case api.ConversationFilterMine:
			return query.Where("assignee_id = ?", actor.UserID)
		case api.ConversationFilterUnassigned:
			return query.Where("assignee_id IS NULL")
		case api.ConversationFilterAwaitingApproval:
			return query.Where("pending_draft_id IS NOT NULL")
		case api.ConversationFilterNeedsReply:
			return query.Where("needs_reply_since IS NOT NULL")
		default:
			return query
		}
	}
}

func presentConversationList(rows []model.Conversation, cursor database.NextCursor, err error) (api.ConversationList, error) {
	return api.ConversationList{Items: api.ToArray(rows, PresentConversation), NextCursor: cursor}, err
}
