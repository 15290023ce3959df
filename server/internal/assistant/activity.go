package assistant

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// activityRow is an AI event with the CRM change that its timeline event holds.
type activityRow struct {
	model.AIEvent
	CRMChange *api.CRMChange `gorm:"column:crm_change;serializer:json"`
}

var activityOrder = database.TimeOrder[activityRow]{
	TimeColumn: "at", IDColumn: "id",
	GetKey: func(row activityRow) database.TimeKey { return database.TimeKey{Time: row.At, ID: row.ID} },
}

// ListAIEvents returns a page of a conversation's AI activity, newest first.
func (s *Service) ListAIEvents(ctx context.Context, actor model.Actor, conversationID uuid.UUID, params api.ListAIEventsParams) (api.AIEventList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.GetByID[model.Conversation](db, "conversation", actor.OrganizationID, conversationID); err != nil {
		return api.AIEventList{}, err
	}
	query := db.Where("organization_id = ? AND conversation_id = ?", actor.OrganizationID, conversationID).
		Select("*, (SELECT details -> 'crmChange' FROM messages WHERE messages.id = ai_events.message_id) AS crm_change")
	rows, cursor, err := activityOrder.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	items := api.ToArray(rows, func(row activityRow) api.AIEvent {
		return api.AIEvent{
			ID: row.ID, ConversationID: row.ConversationID, Kind: row.Kind, Confidence: api.ToNullable(row.Confidence),
			Text: row.Text, UserID: api.ToNullable(row.UserID), CRMChange: row.CRMChange, At: row.At,
		}
	})
	return api.AIEventList{Items: items, NextCursor: cursor}, err
}

// MarkReplyWrong teaches that an automatic reply did not fit its question. Repeating it changes nothing.
func (s *Service) MarkReplyWrong(ctx context.Context, actor model.Actor, messageID uuid.UUID) (api.Message, error) {
	return s.inbox.ChangeMessage(ctx, actor.OrganizationID, messageID, func(change *inbox.Change, message *model.Message) error {
		answer := message.Details.Answer
		if answer == nil || message.Origin != api.MessageOriginAutomatic {
			return apperror.New(api.ErrorCodeActionUnsupported, "message %s is not an automatic reply", messageID)
		}
		if answer.MarkedWrong {
			return nil
		}
		answer.MarkedWrong = true
		if err := s.knowledge.RecordFeedback(change, answer.EntryID, answer.Question, false); err != nil {
			return err
		}
		return change.UpdateMessage(message)
	})
}
