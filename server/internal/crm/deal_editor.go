package crm

import (
	"cmp"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

// dealEditor changes one new or locked deal in memory, and saves it together with its history.
type dealEditor struct {
	*transaction
	deal  *model.Deal
	isNew bool
	// userID is nil when the AI makes the change.
	userID  *uuid.UUID
	history []model.StageEvent
}

// newDealEditor starts a change of deal, which is nil when openDeal follows.
func (t *transaction) newDealEditor(deal *model.Deal, userID *uuid.UUID) *dealEditor {
	return &dealEditor{transaction: t, deal: deal, userID: userID}
}

// openDeal starts a new deal, which takes its source channel and ad from conversation unless that is nil.
func (e *dealEditor) openDeal(deal model.Deal, conversation *model.Conversation) {
	deal.OrganizationID, deal.Outcome = e.organizationID, api.DealOutcomeOpen
	deal.CreatedAt, deal.UpdatedAt, deal.StageChangedAt = e.now, e.now, e.now
	if conversation != nil {
		deal.ConversationID, deal.SourceChannelType, deal.AdID = &conversation.ID, &conversation.ChannelType, conversation.AdID
	}
	e.deal, e.isNew = &deal, true
	e.addHistory(api.StageEventKindCreated, nil)
}

func (e *dealEditor) moveDeal(stageID uuid.UUID) {
	fromStageID := e.deal.StageID
	e.deal.StageID, e.deal.StageChangedAt, e.deal.SuggestedStageID = stageID, e.now, nil
	e.addHistory(api.StageEventKindMoved, &fromStageID)
}

// setOutcome credits a win to the conversation's assignee, or else to the user.
func (e *dealEditor) setOutcome(outcome api.DealOutcome, assigneeID *uuid.UUID) {
	deal := e.deal
	deal.Outcome, deal.ClosedAt, deal.CreditedUserID, deal.SuggestedStageID = outcome, &e.now, nil, nil
	switch outcome {
	case api.DealOutcomeWon:
		deal.CreditedUserID = cmp.Or(assigneeID, e.userID)
		e.addHistory(api.StageEventKindWon, nil)
	case api.DealOutcomeLost:
		e.addHistory(api.StageEventKindLost, nil)
	case api.DealOutcomeOpen:
		deal.ClosedAt, deal.StageChangedAt = nil, e.now
		e.addHistory(api.StageEventKindReopened, nil)
	}
}

func (e *dealEditor) addHistory(kind api.StageEventKind, fromStageID *uuid.UUID) {
	author := api.ChangeAuthorUser
	if e.userID == nil {
		author = api.ChangeAuthorAI
	}
	e.history = append(e.history, model.StageEvent{
		ID: model.NewID(), OrganizationID: e.organizationID, DealID: e.deal.ID, Kind: kind,
		FromStageID: fromStageID, ToStageID: e.deal.StageID, Author: author, UserID: e.userID, At: e.now,
	})
}

// saveDeal writes and publishes the deal.
func (e *dealEditor) saveDeal() (api.Deal, error) {
	err := e.writeDeal()
	if database.IsUniqueViolation(err) {
		return api.Deal{}, apperror.New(api.ErrorCodeDealAlreadyOpen, "conversation %s already has an open deal", e.deal.ConversationID)
	}
	if err == nil && len(e.history) > 0 {
		err = e.tx.Create(&e.history).Error
	}
	if err != nil {
		return api.Deal{}, err
	}
	presented, err := getPresentedDeal(e.tx, e.organizationID, e.deal.ID)
	e.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeDealUpdated, Deal: &presented})
	return presented, err
}

func (e *dealEditor) writeDeal() error {
	if e.isNew {
		return e.tx.Create(e.deal).Error
	}
	e.deal.UpdatedAt = database.GetNextUpdateTime(e.now, e.deal.UpdatedAt)
	return e.startQuery().Select("*").Updates(e.deal).Error
}
