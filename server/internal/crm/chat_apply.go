package crm

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// applyMessage plans again under the locks, so that a person's concurrent edit is never overwritten.
func (t *transaction) applyMessage(timeline *inbox.Change, organization model.Organization, message extractedMessage) error {
	conversation := timeline.Conversation
	state, err := t.lockChatState(organization, conversation)
	if err != nil {
		return err
	}
	changes := state.planChanges(message)
	for index := range changes {
		if err := t.recordChange(timeline, message.Message.ID, &changes[index]); err != nil {
			return err
		}
	}
	if err := t.fillContact(&state.contact, changes); err != nil {
		return err
	}
	return t.applyDealChanges(state, conversation, changes)
}

// lockChatState takes no lock on deals: their writers hold the conversation's lock or the pipeline's exclusive one.
func (t *transaction) lockChatState(organization model.Organization, conversation *model.Conversation) (*chatState, error) {
	if _, err := t.lockContact(conversation.ContactID); err != nil {
		return nil, err
	}
	stages, err := t.lockPipelineShared()
	if err != nil {
		return nil, err
	}
	states, err := loadChatStates(t.tx, organization, stages, []model.Conversation{*conversation})
	return states[conversation.ID], err
}

// recordChange stores a planned change with its timeline item and its AI event.
func (t *transaction) recordChange(timeline *inbox.Change, sourceMessageID uuid.UUID, change *model.CRMChange) error {
	change.ID, change.OrganizationID, change.ConversationID = model.NewID(), t.organizationID, timeline.Conversation.ID
	change.SourceMessageID, change.CreatedAt = sourceMessageID, t.now
	if err := t.tx.Create(change).Error; err != nil {
		return err
	}
	if err := timeline.AddCRMEvent(change.ToAPI()); err != nil {
		return err
	}
	return t.tx.Create(&model.AIEvent{
		ID: model.NewID(), OrganizationID: t.organizationID, ConversationID: change.ConversationID,
		Kind: api.AIEventKindCRMUpdate, MessageID: &change.ID, At: t.now,
	}).Error
}

func (t *transaction) fillContact(contact *model.Contact, changes []model.CRMChange) error {
	changes = slices.DeleteFunc(slices.Clone(changes), func(change model.CRMChange) bool { return change.Field == nil })
	if len(changes) == 0 {
		return nil
	}
	for _, change := range changes {
		*getFieldPointer(contact, *change.Field) = change.Value
		contact.AIFields = appendMissing(contact.AIFields, *change.Field)
	}
	_, err := t.saveContact(contact)
	return err
}

func (t *transaction) applyDealChanges(state *chatState, conversation *model.Conversation, changes []model.CRMChange) error {
	if !slices.ContainsFunc(changes, func(change model.CRMChange) bool { return change.DealID != nil }) {
		return nil
	}
	editor := t.newDealEditor(state.findOpenDeal(), nil)
	for _, change := range changes {
		amount := cmp.Or(change.Amount, &api.Money{Currency: state.organization.DefaultCurrency})
		switch change.Type {
		case api.CRMChangeTypeDealOpened:
			editor.openDeal(model.Deal{
				ID: *change.DealID, ContactID: conversation.ContactID, Title: change.Value, StageID: state.stages[0].ID,
				ValueMinor: amount.ValueMinor, Currency: amount.Currency, FromChatChangeID: &change.ID,
			}, conversation)
		case api.CRMChangeTypeDealValued:
			editor.deal.ValueMinor, editor.deal.Currency = amount.ValueMinor, amount.Currency
		case api.CRMChangeTypeStageMoved:
			editor.moveDeal(*change.ToStageID)
		case api.CRMChangeTypeStageSuggested:
			editor.deal.SuggestedStageID = change.ToStageID
		}
	}
	_, err := editor.saveDeal()
	return err
}
