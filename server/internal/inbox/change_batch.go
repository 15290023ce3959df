package inbox

import (
	"bytes"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/batch"
	"karwan/internal/database"
	"karwan/internal/model"
)

// batchedChange is a request for a Change that can share a transaction.
type batchedChange[Value any] struct {
	organizationID uuid.UUID
	conversationID uuid.UUID
	// value carries the request's input or its result.
	value Value
	// change is set once the conversation is locked.
	change      *Change
	isCommitted bool
}

// changeBatcher runs Changes of one kind together, so that they share their statements and their commit.
type changeBatcher[Value any] struct {
	service *Service
	// apply gets Changes of different conversations. It runs again for one that was rolled back with another.
	apply  func(*transaction, []*batchedChange[Value]) error
	runner batch.Runner[*batchedChange[Value]]
}

func newChangeBatcher[Value any](service *Service, apply func(*transaction, []*batchedChange[Value]) error) *changeBatcher[Value] {
	batcher := &changeBatcher[Value]{service: service, apply: apply}
	batcher.runner = batch.Runner[*batchedChange[Value]]{MaxWorkers: maxChangeBatches, MaxItems: maxBatchedItems, Run: batcher.commitThrottledBatch}
	return batcher
}

// ChangeConversations runs apply in a Change of each conversation that still exists, in one
// transaction where it can. apply runs again for a Change that was rolled back with another.
func (s *Service) ChangeConversations(ctx context.Context, organizationID uuid.UUID, conversationIDs []uuid.UUID, apply func(*Change) error) error {
	type request = batchedChange[struct{}]
	batcher := newChangeBatcher(s, func(_ *transaction, locked []*request) error {
		// Concurrent batches must call LockContactReplies in the same order.
		slices.SortFunc(locked, func(first, second *request) int {
			return bytes.Compare(first.change.Conversation.ContactID[:], second.change.Conversation.ContactID[:])
		})
		for _, requested := range locked {
			if err := apply(requested.change); err != nil {
				return err
			}
		}
		return nil
	})
	requests := api.ToArray(conversationIDs, func(id uuid.UUID) *request { return &request{organizationID: organizationID, conversationID: id} })
	batcher.commitBatch(ctx, requests)
	var errs []error
	for _, requested := range requests {
		errs = append(errs, apperror.IgnoreNotFound(batcher.ensureCommitted(ctx, requested)))
	}
	return errors.Join(errs...)
}

// commitChange commits a Change together with the organization's concurrent ones, and returns its value.
func (b *changeBatcher[Value]) commitChange(ctx context.Context, organizationID, conversationID uuid.UUID, value Value) (Value, error) {
	requested := &batchedChange[Value]{organizationID: organizationID, conversationID: conversationID, value: value}
	err := b.runner.Submit(ctx, organizationID, requested)
	if err == nil {
		err = b.ensureCommitted(ctx, requested)
	}
	return requested.value, err
}

func (b *changeBatcher[Value]) commitThrottledBatch(ctx context.Context, requests []*batchedChange[Value]) {
	// ensureCommitted covers the requests of a batch that does not start.
	_ = b.service.Throttle.Run(ctx, requests[0].organizationID, func() error {
		b.commitBatch(ctx, requests)
		return nil
	})
}

// commitBatch commits the first request of each conversation that no other transaction has locked.
func (b *changeBatcher[Value]) commitBatch(ctx context.Context, requests []*batchedChange[Value]) {
	organizationID := requests[0].organizationID
	conversationIDs := api.ToArray(requests, func(requested *batchedChange[Value]) uuid.UUID { return requested.conversationID })
	var accepted []*batchedChange[Value]
	err := b.service.runTransaction(ctx, organizationID, func(t *transaction) error {
		locked, err := t.lockConversations(database.UpdateLockOrSkip, conversationIDs...)
		if len(locked) == 0 || err != nil {
			return err
		}
		conversationsByID := api.ToMap(locked, func(conversation *model.Conversation) uuid.UUID { return conversation.ID })
		for _, requested := range requests {
			if conversation := conversationsByID[requested.conversationID]; conversation != nil && t.findChange(conversation.ID) == nil {
				requested.change = t.startChange(conversation)
				accepted = append(accepted, requested)
			}
		}
		return b.apply(t, accepted)
	})
	if err != nil {
		b.service.Logger.Warn("a batch of changes failed", "organizationId", organizationID, "error", err)
		return
	}
	for _, requested := range accepted {
		requested.isCommitted = true
	}
}

// ensureCommitted gives a request that its batch left out, or whose batch failed, a transaction of its own.
func (b *changeBatcher[Value]) ensureCommitted(ctx context.Context, requested *batchedChange[Value]) error {
	if requested.isCommitted {
		return nil
	}
	_, err := b.service.ChangeConversation(ctx, requested.organizationID, requested.conversationID, func(change *Change) error {
		requested.change = change
		return b.apply(change.transaction, []*batchedChange[Value]{requested})
	})
	return err
}
