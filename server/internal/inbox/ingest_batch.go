package inbox

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"karwan/internal/channel"
	"karwan/internal/model"
)

// ingestion is a received message on its way into the database.
type ingestion struct {
	source  model.Channel
	inbound channel.InboundMessage
	// change is set once the message's conversation is locked.
	change       *Change
	isRedelivery bool
	isCommitted  bool
}

// commitMessage stores a message in a transaction that it shares with the channel's concurrent
// messages. One that the batch leaves out, or whose batch fails, gets a transaction of its own.
func (s *Service) commitMessage(ctx context.Context, source model.Channel, inbound channel.InboundMessage) error {
	received := &ingestion{source: source, inbound: inbound}
	// Two batches could lock the rows of two ads in opposite orders.
	if inbound.Ad == nil && !channel.GetCapabilities(source.Type).HasThreads {
		if err := s.ingestBatches.Submit(ctx, source.ID, received); received.isCommitted || err != nil {
			return err
		}
	}
	err := s.runIngestTransaction(ctx, source.OrganizationID, received.storeInOwnTransaction)
	if errors.Is(err, errDuplicateMessage) {
		return nil
	}
	return err
}

func (i *ingestion) storeInOwnTransaction(t *transaction) error {
	batch := []*ingestion{i}
	locked, err := t.lockKnownChats(batch, "")
	if err != nil {
		return err
	}
	if len(locked) == 0 {
		conversation, err := t.lockThread(i.source, i.inbound)
		if err != nil {
			return err
		}
		i.change = t.startChange(conversation)
		if err := t.markRedeliveries(batch); err != nil {
			return err
		}
	}
	return t.storeInboundMessages(batch)
}

// canCreateConversation is false for an echo, which can be a part of a stored message, and for a customer whom an e-mail address could match.
func (i *ingestion) canCreateConversation() bool {
	return i.change == nil && !i.isRedelivery && !i.inbound.IsEcho && i.inbound.Customer.Email == ""
}

// commitIngestBatch stores those of one channel's messages whose customer is known or entirely new.
func (s *Service) commitIngestBatch(ctx context.Context, batch []*ingestion) {
	source := batch[0].source
	var accepted []*ingestion
	err := s.runIngestTransaction(ctx, source.OrganizationID, func(t *transaction) (err error) {
		// A batch that waited for a locked conversation would delay its other messages, and could deadlock.
		if accepted, err = t.lockKnownChats(batch, clause.LockingOptionsSkipLocked); err != nil {
			return err
		}
		created, err := t.createConversations(slices.DeleteFunc(slices.Clone(batch), func(received *ingestion) bool { return !received.canCreateConversation() }))
		if err != nil {
			return err
		}
		accepted = append(accepted, created...)
		return t.storeInboundMessages(accepted)
	})
	if err != nil {
		s.Logger.Warn("storing a batch of messages failed", "channelId", source.ID, "error", err)
		return
	}
	for _, received := range accepted {
		received.isCommitted = true
	}
}

func (s *Service) runIngestTransaction(ctx context.Context, organizationID uuid.UUID, apply func(*transaction) error) error {
	return s.runWithinIngestLimits(ctx, organizationID, func() error { return s.runTransaction(ctx, organizationID, apply) })
}
