package crm

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// UndoContactField clears a field that was filled from chat.
func (s *Service) UndoContactField(ctx context.Context, actor model.Actor, contactID uuid.UUID, field api.ContactField) (api.Contact, error) {
	db := s.DB.WithContext(ctx)
	contact, err := getContact(db, actor.OrganizationID, contactID)
	if err != nil {
		return api.Contact{}, err
	}
	// A repeated request finds the field empty and its change undone, and succeeds again.
	value := *getFieldPointer(contact, field)
	change, err := database.FindOne[model.CRMChange](db.
		Where("organization_id = ? AND conversation_id IN (SELECT id FROM conversations WHERE contact_id = ?)", actor.OrganizationID, contactID).
		Where("field = ? AND CASE WHEN undone THEN '' ELSE value END = ?", field, value))
	if err != nil {
		return api.Contact{}, err
	}
	if change == nil {
		return api.Contact{}, apperror.New(api.ErrorCodeChangeNotUndoable, "field %s of contact %s was not filled from chat", field, contactID)
	}
	if err := s.UndoChange(ctx, actor, change.ID); err != nil {
		return api.Contact{}, err
	}
	return s.GetContact(ctx, actor, contactID)
}

// UndoChange reverts a change that the AI made, unless a later change replaced it. It is idempotent.
func (s *Service) UndoChange(ctx context.Context, actor model.Actor, changeID uuid.UUID) error {
	unlocked, err := database.GetByID[model.CRMChange](s.DB.WithContext(ctx), "CRM change", actor.OrganizationID, changeID)
	if err != nil {
		return err
	}
	return s.changeConversation(ctx, actor.OrganizationID, unlocked.ConversationID, func(t *transaction, timeline *inbox.Change) error {
		change, err := database.GetByID[model.CRMChange](t.tx, "CRM change", t.organizationID, changeID)
		if err != nil || change.Undone {
			return err
		}
		if change.Type == api.CRMChangeTypeContactFilled {
			err = t.revertField(timeline.Conversation.ContactID, change)
		} else {
			err = t.revertDealChange(actor, timeline.Conversation, change)
		}
		if err != nil {
			return err
		}
		return t.markUndone(timeline, change)
	})
}

func (t *transaction) revertField(contactID uuid.UUID, change *model.CRMChange) error {
	contact, err := t.lockContact(contactID)
	if err != nil {
		return err
	}
	if !slices.Contains(contact.AIFields, *change.Field) || *getFieldPointer(contact, *change.Field) != change.Value {
		return newNotUndoableError(change)
	}
	setFieldByUser(contact, *change.Field, "")
	_, err = t.saveContact(contact)
	return err
}

func (t *transaction) revertDealChange(actor model.Actor, conversation *model.Conversation, change *model.CRMChange) error {
	if err := authorizeDealChange(actor, conversation); err != nil {
		return err
	}
	deal, stages, err := t.lockDeal(*change.DealID)
	if err != nil {
		return err
	}
	if deal.Outcome != api.DealOutcomeOpen || !isInEffect(change, deal, stages) {
		return newNotUndoableError(change)
	}
	editor := t.newDealEditor(deal, &actor.UserID)
	switch change.Type {
	case api.CRMChangeTypeDealOpened:
		t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeDealRemoved, RemovedID: &deal.ID})
		return t.startQuery().Delete(deal).Error
	case api.CRMChangeTypeDealValued:
		organization, err := getOrganization(t.tx, t.organizationID)
		if err != nil {
			return err
		}
		deal.ValueMinor, deal.Currency, deal.ValueSetByUser = 0, organization.DefaultCurrency, true
	case api.CRMChangeTypeStageMoved:
		editor.moveDeal(*change.FromStageID)
	case api.CRMChangeTypeStageSuggested:
		deal.SuggestedStageID = nil
	}
	_, err = editor.saveDeal()
	return err
}

// isInEffect reports whether deal is still as change left it, and can return to what it was before.
func isInEffect(change *model.CRMChange, deal *model.Deal, stages pipeline) bool {
	switch change.Type {
	case api.CRMChangeTypeDealOpened:
		return deal.FromChatChangeID != nil
	case api.CRMChangeTypeDealValued:
		return !deal.ValueSetByUser
	case api.CRMChangeTypeStageMoved:
		_, err := stages.getStage(*change.FromStageID)
		return err == nil && !deal.StageSetByUser && deal.StageID == *change.ToStageID
	default:
		return api.ToValue(deal.SuggestedStageID) == *change.ToStageID
	}
}

// markUndone marks change and its timeline item. A deleted deal takes its later changes with it.
func (t *transaction) markUndone(timeline *inbox.Change, change *model.CRMChange) error {
	var deletedDealID *uuid.UUID
	if change.Type == api.CRMChangeTypeDealOpened {
		deletedDealID = change.DealID
	}
	var items []model.Message
	err := t.tx.Raw(`
		WITH marked AS (
			UPDATE crm_changes SET undone = true
			WHERE organization_id = ? AND conversation_id = ? AND NOT undone AND (id = ? OR deal_id = ?) RETURNING id
		)
		SELECT * FROM messages WHERE id IN (SELECT id FROM marked)`,
		t.organizationID, change.ConversationID, change.ID, deletedDealID).Scan(&items).Error
	if err != nil {
		return err
	}
	for _, item := range items {
		item.Details.CRMChange.Undone = true
		if err := timeline.UpdateMessage(&item); err != nil {
			return err
		}
	}
	return nil
}

func newNotUndoableError(change *model.CRMChange) error {
	return apperror.New(api.ErrorCodeChangeNotUndoable, "%s change %s was replaced by a later change", change.Type, change.ID)
}
