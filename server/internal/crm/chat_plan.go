package crm

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/model"
)

const maxDealTitleLength = 80

// chatState is everything that decides what the AI may change for one conversation.
type chatState struct {
	organization model.Organization
	stages       pipeline
	contact      model.Contact
	deals        []model.Deal
	changes      []model.CRMChange
}

// loadChatStates returns the state of each conversation by its ID.
func loadChatStates(db *gorm.DB, organization model.Organization, stages pipeline, conversations []model.Conversation) (map[uuid.UUID]*chatState, error) {
	var (
		contacts []model.Contact
		deals    []model.Deal
		changes  []model.CRMChange
	)
	contactIDs := api.ToArray(conversations, func(conversation model.Conversation) uuid.UUID { return conversation.ContactID })
	conversationIDs := api.ToArray(conversations, func(conversation model.Conversation) uuid.UUID { return conversation.ID })
	scoped := db.Where("organization_id = ?", organization.ID).Session(&gorm.Session{})
	err := cmp.Or(
		scoped.Where("id IN ?", contactIDs).Find(&contacts).Error,
		scoped.Where("conversation_id IN ?", conversationIDs).Find(&deals).Error,
		scoped.Where("conversation_id IN ?", conversationIDs).Find(&changes).Error)
	if err != nil {
		return nil, err
	}

	contactsByID := api.ToMap(contacts, func(contact model.Contact) uuid.UUID { return contact.ID })
	states := map[uuid.UUID]*chatState{}
	for _, conversation := range conversations {
		states[conversation.ID] = &chatState{organization: organization, stages: stages, contact: contactsByID[conversation.ContactID]}
	}
	for _, deal := range deals {
		states[*deal.ConversationID].deals = append(states[*deal.ConversationID].deals, deal)
	}
	for _, change := range changes {
		states[change.ConversationID].changes = append(states[change.ConversationID].changes, change)
	}
	return states, nil
}

// planChanges returns the unsaved changes that message causes, in the order in which they apply.
func (s *chatState) planChanges(message extractedMessage) []model.CRMChange {
	if slices.ContainsFunc(s.changes, func(change model.CRMChange) bool { return change.SourceMessageID == message.Message.ID }) {
		return nil
	}
	changes := s.planFields(message.Fields)
	deal := s.findOpenDeal()
	switch {
	case deal == nil && message.HasBuyingIntent && s.canOpenDeal(message.Message):
		deal = &model.Deal{ID: model.NewID(), StageID: s.stages[0].ID}
		changes = append(changes, model.CRMChange{Type: api.CRMChangeTypeDealOpened, DealID: &deal.ID, Value: buildDealTitle(message), Amount: message.Amount})
	case deal == nil:
		return changes
	case message.Amount != nil && deal.ValueMinor == 0 && !deal.ValueSetByUser:
		changes = append(changes, model.CRMChange{Type: api.CRMChangeTypeDealValued, DealID: &deal.ID, Value: deal.Title, Amount: message.Amount})
	}
	return append(changes, s.planStage(deal, message.Signal)...)
}

func (s *chatState) planFields(texts map[api.ContactField]string) []model.CRMChange {
	var changes []model.CRMChange
	for _, field := range contactFields {
		if *getFieldPointer(&s.contact, field) != "" || slices.Contains(s.contact.LockedFields, field) {
			continue
		}
		if value, err := normalizeField(field, texts[field], s.organization.Country); err == nil && value != "" {
			changes = append(changes, model.CRMChange{Type: api.CRMChangeTypeContactFilled, Field: &field, Value: value})
		}
	}
	return changes
}

// planStage moves a deal forward only. Once a person has set the stage, it suggests the move instead.
func (s *chatState) planStage(deal *model.Deal, signal model.StageSignal) []model.CRMChange {
	currentIndex := slices.IndexFunc(s.stages, func(stage model.Stage) bool { return stage.ID == deal.StageID })
	targetIndex := slices.IndexFunc(s.stages, func(stage model.Stage) bool { return stage.Signal != nil && *stage.Signal == signal })
	if targetIndex <= currentIndex {
		return nil
	}
	target := s.stages[targetIndex]
	wasDeclined := slices.ContainsFunc(s.changes, func(change model.CRMChange) bool {
		return api.ToValue(change.DealID) == deal.ID && api.ToValue(change.ToStageID) == target.ID &&
			(change.Undone || change.Type == api.CRMChangeTypeStageSuggested)
	})
	if wasDeclined {
		return nil
	}
	changeType := api.CRMChangeTypeStageMoved
	if deal.StageSetByUser {
		changeType = api.CRMChangeTypeStageSuggested
	}
	return []model.CRMChange{{Type: changeType, DealID: &deal.ID, Value: target.Name, FromStageID: new(deal.StageID), ToStageID: &target.ID}}
}

func (s *chatState) findOpenDeal() *model.Deal {
	for _, deal := range s.deals {
		if deal.Outcome == api.DealOutcomeOpen {
			return &deal
		}
	}
	return nil
}

// canOpenDeal is false for a message that arrived before the last deal was closed. It is also false
// from the undoing of an opened deal until a person creates one.
func (s *chatState) canOpenDeal(message model.Message) bool {
	for _, change := range s.changes {
		hasLaterDeal := slices.ContainsFunc(s.deals, func(deal model.Deal) bool { return deal.CreatedAt.After(change.CreatedAt) })
		if change.Type == api.CRMChangeTypeDealOpened && change.Undone && !hasLaterDeal {
			return false
		}
	}
	return !slices.ContainsFunc(s.deals, func(deal model.Deal) bool { return api.ToValue(deal.ClosedAt).After(message.UpdatedAt) })
}

func buildDealTitle(message extractedMessage) string {
	title := cmp.Or(message.Product, api.ToValue(message.Message.Details.Ad).Headline, message.Conversation.Subject, message.Message.Text)
	return language.TruncateText(collapseSpaces(title), maxDealTitleLength)
}
