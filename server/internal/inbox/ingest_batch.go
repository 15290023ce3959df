package inbox

import (
	"context"
	"errors"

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
	change      *Change
	isCommitted bool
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
	err := s.runIngestTransaction(ctx, source.OrganizationID, func(t *transaction) error {
		conversation, err := s.lockThread(t.tx, source, inbound)
		if err != nil {
			return err
		}
		received.change = t.startChange(conversation)
		return t.storeInboundMessages([]*ingestion{received})
	})
	if errors.Is(err, errDuplicateMessage) {
		return nil
	}
	return err
}

// commitKnownChatMessages stores those of one channel's messages whose customer is known. It takes
// only the first message of each conversation.
func (s *Service) commitKnownChatMessages(ctx context.Context, batch []*ingestion) {
	source := batch[0].source
	var externalIDs []string
	for _, received := range batch {
		externalIDs = append(externalIDs, received.inbound.Customer.ExternalIDs...)
	}
	var accepted []*ingestion
	err := s.runIngestTransaction(ctx, source.OrganizationID, func(t *transaction) error {
		// A batch that waited for a locked conversation would delay its other messages, and could deadlock.
		chatsByExternalID, err := lockKnownChats(t.tx, source.ID, externalIDs, clause.LockingOptionsSkipLocked)
		if err != nil {
			return err
		}
		for _, received := range batch {
			if conversation := findKnownChat(chatsByExternalID, received.inbound.Customer); conversation != nil && t.findChange(conversation.ID) == nil {
				received.change = t.startChange(conversation)
				accepted = append(accepted, received)
			}
		}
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
	return s.ingestSlots.Run(ctx, organizationID, func() error { return s.runTransaction(ctx, organizationID, apply) })
}
