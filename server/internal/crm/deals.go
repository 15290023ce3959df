package crm

import (
	"cmp"
	"context"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

// CreateDeal stores a deal that a person entered.
func (s *Service) CreateDeal(ctx context.Context, actor model.Actor, input api.DealInput) (presented api.Deal, err error) {
	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		conversation, err := t.lockDealParents(actor, input)
		if err != nil {
			return err
		}
		organization, err := getOrganization(t.tx, t.organizationID)
		if err != nil {
			return err
		}
		stages, err := t.lockPipelineShared()
		if err != nil {
			return err
		}
		editor := t.newDealEditor(nil, &actor.UserID)
		editor.openDeal(model.Deal{
			ID: model.NewID(), ContactID: input.ContactID, Currency: organization.DefaultCurrency,
			StageID: *cmp.Or(input.StageID, &stages[0].ID), StageSetByUser: input.StageID != nil, SourceChannelType: input.SourceChannelType,
		}, conversation)
		patch := api.DealPatch{Title: &input.Title, ValueMinor: input.ValueMinor, Currency: input.Currency, StageID: input.StageID, Outcome: input.Outcome}
		presented, err = editor.savePatch(patch, stages, conversation)
		return err
	})
	return presented, err
}

// UpdateDeal changes, closes or reopens a deal.
func (s *Service) UpdateDeal(ctx context.Context, actor model.Actor, dealID uuid.UUID, patch api.DealPatch) (presented api.Deal, err error) {
	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		unlocked, err := getDeal(t.tx, t.organizationID, dealID)
		if err != nil {
			return err
		}
		conversation, err := t.lockDealConversation(actor, unlocked.ConversationID)
		if err != nil {
			return err
		}
		deal, stages, err := t.lockDeal(dealID)
		if err != nil {
			return err
		}
		presented, err = t.newDealEditor(deal, &actor.UserID).savePatch(patch, stages, conversation)
		return err
	})
	return presented, err
}

// lockDealParents locks a new deal's conversation, which is nil when it has none, and its contact.
func (t *transaction) lockDealParents(actor model.Actor, input api.DealInput) (*model.Conversation, error) {
	conversation, err := t.lockDealConversation(actor, api.ToPointer(input.ConversationID))
	if err != nil {
		return nil, err
	}
	if _, err := t.lockContact(input.ContactID); err != nil {
		return nil, err
	}
	if conversation != nil && conversation.ContactID != input.ContactID {
		return nil, apperror.NewForField("conversationId", api.ErrorCodeInvalidRequest,
			"conversation %s does not belong to contact %s", conversation.ID, input.ContactID)
	}
	return conversation, nil
}

// lockDealConversation locks a deal's conversation, when it has one, and checks that actor may change its deals.
func (t *transaction) lockDealConversation(actor model.Actor, conversationID *uuid.UUID) (*model.Conversation, error) {
	if conversationID == nil {
		return nil, nil
	}
	conversation, err := database.GetByID[model.Conversation](t.tx.Clauses(database.UpdateLock), "conversation", t.organizationID, *conversationID)
	if err != nil {
		return nil, err
	}
	return conversation, authorizeDealChange(actor, conversation)
}

func (t *transaction) lockDeal(dealID uuid.UUID) (*model.Deal, pipeline, error) {
	stages, err := t.lockPipelineShared()
	if err != nil {
		return nil, nil, err
	}
	deal, err := getDeal(t.tx.Clauses(database.UpdateLock), t.organizationID, dealID)
	return deal, stages, err
}

func authorizeDealChange(actor model.Actor, conversation *model.Conversation) error {
	if actor.IsManager() || conversation.AssigneeID == nil || conversation.IsAssignedTo(actor.UserID) {
		return nil
	}
	return apperror.New(api.ErrorCodeDealAssignedToOther, "conversation %s is assigned to user %s", conversation.ID, conversation.AssigneeID)
}

// savePatch applies and saves a person's change. conversation is nil when the deal has none.
func (e *dealEditor) savePatch(patch api.DealPatch, stages pipeline, conversation *model.Conversation) (api.Deal, error) {
	deal := e.deal
	if err := applyDealFields(deal, patch); err != nil {
		return api.Deal{}, err
	}
	stage, err := stages.getStage(*cmp.Or(patch.StageID, &deal.StageID))
	if err != nil {
		return api.Deal{}, err
	}
	if stage.ID != deal.StageID {
		e.moveDeal(stage.ID)
		deal.StageSetByUser = true
	}
	if patch.Outcome != nil && *patch.Outcome != deal.Outcome {
		e.setOutcome(*patch.Outcome, api.ToValue(conversation).AssigneeID)
	}
	if api.ToValue(patch.DismissSuggestion) {
		deal.SuggestedStageID = nil
	}
	deal.FromChatChangeID = nil
	return e.saveDeal()
}

func applyDealFields(deal *model.Deal, patch api.DealPatch) (err error) {
	if patch.Title != nil {
		if deal.Title, err = apperror.RequireText("title", collapseSpaces(*patch.Title)); err != nil {
			return err
		}
	}
	if patch.Currency != nil && *patch.Currency != deal.Currency {
		if _, ok := currency.GetDigits(*patch.Currency); !ok {
			return apperror.NewForField("currency", api.ErrorCodeInvalidRequest, "currency must be an ISO 4217 code such as IQD, got %q", *patch.Currency)
		}
		deal.Currency, deal.ValueSetByUser = *patch.Currency, true
	}
	if patch.ValueMinor != nil && *patch.ValueMinor != deal.ValueMinor {
		deal.ValueMinor, deal.ValueSetByUser = *patch.ValueMinor, true
	}
	return nil
}
