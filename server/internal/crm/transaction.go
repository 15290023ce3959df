package crm

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// deletionLock also blocks the inserts of rows that reference the locked one.
var deletionLock = clause.Locking{Strength: "UPDATE"}

// transaction is one organization's database transaction, with what is published after its commit.
type transaction struct {
	tx             *gorm.DB
	organizationID uuid.UUID
	now            time.Time
	events         []api.RealtimeEvent
	// renamedContactID is the contact whose conversations and deals now have another contactName.
	renamedContactID *uuid.UUID
}

func (s *Service) runTransaction(ctx context.Context, organizationID uuid.UUID, apply func(*transaction) error) error {
	t := &transaction{organizationID: organizationID, now: s.Clock.Now()}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		t.tx = tx
		return apply(t)
	})
	if err == nil {
		s.publishTransaction(ctx, t)
	}
	return err
}

// changeConversation is runTransaction under a conversation's lock, with access to its timeline.
func (s *Service) changeConversation(ctx context.Context, organizationID, conversationID uuid.UUID, apply func(*transaction, *inbox.Change) error) error {
	_, err := s.inbox.ChangeConversation(ctx, organizationID, conversationID, func(change *inbox.Change) error {
		t := &transaction{tx: change.Tx, organizationID: organizationID, now: change.Now}
		change.AfterCommit(func(ctx context.Context) { s.publishTransaction(ctx, t) })
		return apply(t, change)
	})
	return err
}

func (s *Service) publishTransaction(ctx context.Context, committed *transaction) {
	s.Events.Publish(ctx, committed.organizationID, committed.events...)
	if committed.renamedContactID == nil {
		return
	}
	// This takes a second transaction, because conversations may not be locked after their contact.
	err := s.runTransaction(context.WithoutCancel(ctx), committed.organizationID, func(t *transaction) error {
		if err := t.republishConversations(*committed.renamedContactID); err != nil {
			return err
		}
		return t.republishDeals(*committed.renamedContactID)
	})
	if err != nil {
		s.Logger.Warn("republishing a contact's name failed", "contactId", committed.renamedContactID, "error", err)
	}
}

func (t *transaction) publishEvent(event api.RealtimeEvent) {
	t.events = append(t.events, event)
}

// startQuery starts a query that is scoped to the organization.
func (t *transaction) startQuery() *gorm.DB {
	return t.tx.Where("organization_id = ?", t.organizationID)
}

func (t *transaction) lockConversations(contactIDs ...uuid.UUID) ([]model.Conversation, error) {
	var conversations []model.Conversation
	err := inbox.SelectConversations(t.startQuery()).Clauses(database.UpdateLock).Where("contact_id IN ?", contactIDs).Order("id").Find(&conversations).Error
	return conversations, err
}

func (t *transaction) republishConversations(contactID uuid.UUID) error {
	conversations, err := t.lockConversations(contactID)
	if err != nil {
		return err
	}
	for _, conversation := range conversations {
		t.publishConversation(conversation)
	}
	return t.startQuery().Model(&model.Conversation{}).Where("contact_id = ?", contactID).Update("updated_at", database.BuildNextUpdateTime(t.now)).Error
}

// publishConversation publishes the next version of a locked conversation.
func (t *transaction) publishConversation(conversation model.Conversation) {
	conversation.UpdatedAt = database.GetNextUpdateTime(t.now, conversation.UpdatedAt)
	t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeConversationUpdated, Conversation: new(inbox.PresentConversation(conversation))})
}

func (t *transaction) republishDeals(contactID uuid.UUID) error {
	err := t.startQuery().Model(&model.Deal{}).Where("contact_id = ?", contactID).Update("updated_at", database.BuildNextUpdateTime(t.now)).Error
	if err != nil {
		return err
	}
	var deals []dealRow
	err = selectDeals(t.startQuery()).Where("contact_id = ?", contactID).Find(&deals).Error
	for _, deal := range deals {
		t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeDealUpdated, Deal: new(presentDeal(deal))})
	}
	return err
}
