package inbox

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

// batchedChange is a Change that waits to share a transaction.
type batchedChange struct {
	organizationID uuid.UUID
	conversationID uuid.UUID
	apply          func(*Change) error
	isCommitted    bool
}

// ChangeConversations runs apply in a Change of each conversation that still exists, in one
// transaction where it can. apply runs again for a Change that was rolled back with another's.
func (s *Service) ChangeConversations(ctx context.Context, organizationID uuid.UUID, conversationIDs []uuid.UUID, apply func(*Change) error) error {
	batch := api.ToArray(conversationIDs, func(conversationID uuid.UUID) *batchedChange {
		return &batchedChange{organizationID: organizationID, conversationID: conversationID, apply: apply}
	})
	s.commitChanges(ctx, batch)
	var errs []error
	for _, pending := range batch {
		errs = append(errs, apperror.IgnoreNotFound(s.ensureCommitted(ctx, pending)))
	}
	return errors.Join(errs...)
}

// changeInBatch is ChangeConversation in a transaction that the organization's concurrent calls share.
// apply runs again when that is rolled back.
func (s *Service) changeInBatch(ctx context.Context, organizationID, conversationID uuid.UUID, apply func(*Change) error) error {
	pending := &batchedChange{organizationID: organizationID, conversationID: conversationID, apply: apply}
	if err := s.changeBatches.Submit(ctx, organizationID, pending); err != nil {
		return err
	}
	return s.ensureCommitted(ctx, pending)
}

// ensureCommitted gives a Change that its batch left out, or whose batch failed, a transaction of its own.
func (s *Service) ensureCommitted(ctx context.Context, pending *batchedChange) error {
	if pending.isCommitted {
		return nil
	}
	_, err := s.ChangeConversation(ctx, pending.organizationID, pending.conversationID, pending.apply)
	return err
}

// commitChanges runs the first Change of each conversation that no other transaction has locked.
func (s *Service) commitChanges(ctx context.Context, batch []*batchedChange) {
	organizationID := batch[0].organizationID
	var accepted []*batchedChange
	err := s.runTransaction(ctx, organizationID, func(t *transaction) error {
		locked, err := database.FindByIDs[*model.Conversation](
			SelectConversations(t.tx).Clauses(database.UpdateLockOrSkip).Where("organization_id = ?", organizationID),
			api.ToArray(batch, func(pending *batchedChange) uuid.UUID { return pending.conversationID }))
		if err != nil {
			return err
		}
		conversationsByID := api.ToMap(locked, func(conversation *model.Conversation) uuid.UUID { return conversation.ID })
		for _, pending := range batch {
			conversation := conversationsByID[pending.conversationID]
			if conversation == nil || t.hasChange(conversation.ID) {
				continue
			}
			if err := pending.apply(t.startChange(conversation)); err != nil {
				return err
			}
			accepted = append(accepted, pending)
		}
		return nil
	})
	if err != nil {
		s.Logger.Warn("a batch of changes failed", "organizationId", organizationID, "error", err)
		return
	}
	for _, pending := range accepted {
		pending.isCommitted = true
	}
}
