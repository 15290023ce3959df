package inbox

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

const (
	platformTimeout = time.Minute
	// claimTimeout exceeds platformTimeout, so only the claim of a crashed instance expires.
	claimTimeout      = platformTimeout + 15*time.Second
	maxSendAttempts   = 10
	maxRecordAttempts = 15
	recordRetryDelay  = time.Second
	maxRetryDelay     = 5 * time.Minute
)

// claim is the right to send the next part of a message.
type claim struct {
	conversation model.Conversation
	message      model.Message
}

func (c *Change) scheduleDelivery() {
	c.AfterCommit(func(ctx context.Context) { c.service.Jobs.Enqueue(ctx, deliveryJob, c.Conversation.ID) })
}

// runDeliveryJob passes a conversation with queued messages to the workers of its channel.
func (s *Service) runDeliveryJob(ctx context.Context, conversationID uuid.UUID) error {
	queued, err := s.findQueuedMessage(ctx, conversationID)
	if queued == nil || err != nil {
		return err
	}
	s.deliveryWorkers.Run(queued.ChannelID, conversationID, func(waitingID uuid.UUID) {
		// enqueuePendingWork finds the messages that a failure or a shutdown leaves queued.
		if err := apperror.IgnoreNotFound(s.deliverMessages(ctx, queued.OrganizationID, waitingID)); err != nil && ctx.Err() == nil {
			s.Logger.Error("delivery failed", "conversationId", waitingID, "error", err)
		}
	})
	return nil
}

// deliverMessages sends a conversation's queued messages in order, one part at a time.
func (s *Service) deliverMessages(ctx context.Context, organizationID, conversationID uuid.UUID) error {
	for ctx.Err() == nil {
		claimed, err := s.claimBatcher.commitChange(ctx, organizationID, conversationID, nil)
		if claimed == nil || err != nil {
			return err
		}
		if err := s.deliverPart(ctx, claimed); err != nil {
			return err
		}
		if next, err := s.findQueuedMessage(ctx, conversationID); next == nil || err != nil {
			return err
		}
	}
	return ctx.Err()
}

func (s *Service) findQueuedMessage(ctx context.Context, conversationID uuid.UUID) (*model.Message, error) {
	return database.FindOne[model.Message](selectQueuedMessages(s.DB.WithContext(ctx), conversationID).Select("organization_id", "channel_id"))
}

// selectQueuedMessages takes a UUID or database.RequestedID.
func selectQueuedMessages(db *gorm.DB, conversationID any) *gorm.DB {
	return db.Table("messages").Where("conversation_id = ? AND is_queued", conversationID).Order("created_at, sequence")
}

// claimMessages sets the value of each request to its conversation's claim, or to nil. A claim is
// committed before the platform is called, so a crash mid-call cannot send a message twice.
func (t *transaction) claimMessages(requests []*batchedChange[*claim]) error {
	firstQueued, err := database.FindForEachID[*model.Message](selectQueuedMessages(t.Tx, database.RequestedID).Limit(1),
		api.ToArray(requests, func(requested *batchedChange[*claim]) uuid.UUID { return requested.conversationID }))
	if err != nil {
		return err
	}
	firstByConversationID := api.ToMap(firstQueued, func(message *model.Message) uuid.UUID { return message.ConversationID })
	var claimed []*model.Message
	for _, requested := range requests {
		message, err := requested.change.findSendableMessage(firstByConversationID[requested.conversationID])
		if err != nil {
			return err
		}
		requested.value = nil
		if message != nil {
			message.SendStartedAt = &requested.change.Now
			requested.value, claimed = &claim{conversation: *requested.change.Conversation, message: *message}, append(claimed, message)
		}
	}
	database.QueueWrite(t.Pipeline, database.BuildUpdate, claimed)
	return nil
}

// findSendableMessage starts at the conversation's first queued message, and settles each that can no
// longer be sent. It returns nil at one that is in flight or not yet due.
func (c *Change) findSendableMessage(message *model.Message) (_ *model.Message, err error) {
	for message != nil && err == nil {
		switch {
		case message.SendStartedAt != nil && c.Now.Sub(*message.SendStartedAt) < claimTimeout:
			return nil, nil
		case message.SendStartedAt != nil:
			err = c.failMessage(message, api.ErrorCodeDeliveryUnknown)
		case c.isOvertaken(message):
			err = c.removeMessage(message)
		case c.Now.Before(api.ToValue(message.NextAttemptAt)):
			return nil, nil
		default:
			return message, nil
		}
		if err == nil {
			message, err = database.FindOne[model.Message](selectQueuedMessages(c.Tx, c.Conversation.ID))
		}
	}
	return nil, err
}

func (s *Service) deliverPart(ctx context.Context, claimed *claim) error {
	// A shutdown must not abandon a call whose outcome would then be unknown.
	ctx = context.WithoutCancel(ctx)
	source, externalID, failure := s.sendPart(ctx, claimed)
	if failure == nil {
		part := newMessagePart(&claimed.message, sanitizeExternalID(externalID))
		return recordOutcome(func() error {
			_, err := s.sentPartBatcher.commitChange(ctx, claimed.conversation.OrganizationID, claimed.conversation.ID, part)
			return err
		})
	}
	s.Logger.Warn("send failed", "messageId", claimed.message.ID, "code", failure.Code, "error", failure)
	err := recordOutcome(func() error {
		return s.changeMessage(ctx, &claimed.message, func(change *Change, message *model.Message) error {
			if message.Status != api.MessageStatusQueued || message.SentPartCount != claimed.message.SentPartCount {
				return nil // An echo or a receipt has already settled this part.
			}
			return change.recordSendFailure(message, failure)
		})
	})
	return errors.Join(err, s.channels.ReportError(ctx, source, failure))
}

// recordOutcome outlasts a restart of PostgreSQL, so that a known outcome does not become an unknown one.
func recordOutcome(record func() error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := apperror.IgnoreNotFound(record())
		if err == nil || attemptCount == maxRecordAttempts {
			return err
		}
		time.Sleep(recordRetryDelay)
	}
}

func (c *Change) recordSendFailure(message *model.Message, failure *channel.Error) error {
	message.AttemptCount++
	if failure.Class != channel.ClassRetryable || message.AttemptCount >= maxSendAttempts {
		return c.failMessage(message, failure.Code)
	}
	delay := max(failure.RetryAfter, min(time.Second<<(message.AttemptCount-1), maxRetryDelay))
	c.AfterCommit(func(ctx context.Context) { c.service.Jobs.EnqueueIn(ctx, deliveryJob, message.ConversationID, delay) })
	return c.Tx.Model(message).Updates(map[string]any{
		"attempt_count": message.AttemptCount, "next_attempt_at": c.Now.Add(delay), "send_started_at": nil,
	}).Error
}

func (c *Change) failMessage(message *model.Message, code api.ErrorCode) error {
	resetDelivery(message, api.MessageStatusFailed)
	message.FailureCode = &code
	c.Conversation.FollowUpSince = cmp.Or(message.Details.EndedFollowUpSince, c.Conversation.FollowUpSince)
	if err := c.UpdateMessage(message); err != nil {
		return err
	}
	return c.recomputeWaits(message.CreatedAt)
}

func resetDelivery(message *model.Message, status api.MessageStatus) {
	message.Status, message.FailureCode = status, nil
	message.AttemptCount, message.NextAttemptAt, message.SendStartedAt = 0, nil, nil
}
