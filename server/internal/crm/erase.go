package crm

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/knowledge"
	"karwan/internal/model"
)

// EraseContact deletes a contact. Foreign keys delete its identities, deals and conversations, and
// with those every message and whatever was learned from one.
func (s *Service) EraseContact(ctx context.Context, actor model.Actor, contactID uuid.UUID) error {
	return s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		// The learning job locks the knowledge before a conversation, so this does too.
		if err := knowledge.MarkChanged(t.tx, t.organizationID); err != nil {
			return err
		}
		conversations, err := t.lockConversations(contactID)
		if err != nil {
			return err
		}
		if _, err := getContact(t.tx.Clauses(deletionLock), t.organizationID, contactID); err != nil {
			return err
		}
		messageIDs := t.startQuery().Model(&model.Message{}).Select("id").
			Where("conversation_id IN (SELECT id FROM conversations WHERE contact_id = ?)", contactID)
		if err := s.media.Release(t.tx, messageIDs); err != nil {
			return err
		}
		if err := t.publishErasure(contactID, conversations); err != nil {
			return err
		}
		return t.deleteContact(contactID)
	})
}

func (t *transaction) publishErasure(contactID uuid.UUID, conversations []model.Conversation) error {
	for _, conversation := range conversations {
		tombstone := model.ConversationTombstone{
			ID: conversation.ID, OrganizationID: t.organizationID, ChannelType: conversation.ChannelType,
			UpdatedAt: database.GetNextUpdateTime(t.now, conversation.UpdatedAt),
		}
		if err := t.tx.Create(&tombstone).Error; err != nil {
			return err
		}
		t.publishConversation(tombstone.ToConversation())
	}
	var dealIDs []uuid.UUID
	err := t.startQuery().Model(&model.Deal{}).Where("contact_id = ?", contactID).Pluck("id", &dealIDs).Error
	for _, dealID := range dealIDs {
		t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeDealRemoved, RemovedID: &dealID})
	}
	return err
}

func (t *transaction) deleteContact(contactID uuid.UUID) error {
	t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeContactRemoved, RemovedID: &contactID})
	return t.startQuery().Where("id = ?", contactID).Delete(&model.Contact{}).Error
}
