package report

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

const aiCountColumns = `
	count(*) FILTER (WHERE kind = 'auto_sent') AS auto_sent_count,
	count(*) FILTER (WHERE kind = 'drafted') AS drafted_count,
	count(*) FILTER (WHERE kind = 'approved') AS approved_count,
	count(*) FILTER (WHERE kind = 'discarded') AS discarded_count,
	count(*) FILTER (WHERE kind = 'crm_update') AS crm_update_count`

type aiConversationRow struct {
	api.AICounts
	EventID        uuid.UUID
	At             time.Time
	ConversationID uuid.UUID
	ContactName    string
	ChannelType    api.ChannelType
}

var latestActivityFirst = database.TimeOrder[aiConversationRow]{
	TimeColumn: "latest.at", IDColumn: "latest.id",
	GetKey: func(row aiConversationRow) database.TimeKey { return database.TimeKey{Time: row.At, ID: row.EventID} },
}

func addAICounts(tx *gorm.DB, current period, report *api.Report) error {
	const query = "SELECT " + aiCountColumns + " FROM ai_events WHERE organization_id = @organizationID AND at >= @start AND at < @end"
	return errors.Join(
		tx.Raw(query, current.getParameters()).Scan(&report.AICounts).Error,
		tx.Raw(query, current.getPrevious().getParameters()).Scan(&report.PreviousAICounts).Error,
	)
}

// ListAIConversations returns a page of the conversations with AI activity in the range, most recent first.
func (s *Service) ListAIConversations(ctx context.Context, actor model.Actor, parameters api.ListAIConversationsParams) (api.AIConversationList, error) {
	db := s.DB.WithContext(ctx)
	current, err := loadPeriod(db, actor.OrganizationID, parameters.From.Time, parameters.To.Time)
	if err != nil {
		return api.AIConversationList{}, err
	}
	start, end := current.getStart(), current.getEnd()
	// The last comparison stays inside its subquery, or the planner expects few rows and sorts the whole range.
	query := db.Table("ai_events AS latest").
		Select("latest.id AS event_id, latest.at, latest.conversation_id, display_name AS contact_name, channel_type, counts.*").
		Joins("JOIN conversations ON conversations.id = latest.conversation_id JOIN contacts ON contacts.id = contact_id").
		Joins(`CROSS JOIN LATERAL (
			SELECT `+aiCountColumns+` FROM ai_events WHERE conversation_id = latest.conversation_id AND at >= ? AND at < ?
		) AS counts`, start, end).
		Where("latest.organization_id = ? AND latest.at >= ? AND latest.at < ?", actor.OrganizationID, start, end).
		Where(`(
			SELECT id = latest.id FROM ai_events WHERE conversation_id = latest.conversation_id AND at < ? ORDER BY at DESC, id DESC LIMIT 1
		)`, end)
	rows, cursor, err := latestActivityFirst.FindPage(query, database.NewPage(parameters.Cursor, parameters.Limit))
	items := api.ToArray(rows, func(row aiConversationRow) api.AIConversation {
		return api.AIConversation{
			ConversationID: row.ConversationID, ContactName: row.ContactName, ChannelType: row.ChannelType, Counts: row.AICounts, LastEventAt: row.At,
		}
	})
	return api.AIConversationList{Items: items, NextCursor: cursor}, err
}
