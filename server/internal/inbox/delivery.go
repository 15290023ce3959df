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
	busyChannelDelay  = time.Second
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

// deliverMessages sends a conversation's queued messages in order, one part at a time.
func (s *Service) deliverMessages(ctx context.Context, conversationID uuid.UUID) error {
	for {
		queued, err := database.FindOne[model.Message](selectQueuedMessages(s.DB.WithContext(ctx), conversationID).
			Select("organization_id", "conversation_id", "channel_id"))
		if queued == nil || err != nil {
			return err
		}
		if isClaimed, err := s.deliverNextPart(ctx, queued); !isClaimed || err != nil {
			return apperror.IgnoreNotFound(err)
		}
	}
}

func (s *Service) deliverNextPart(ctx context.Context, queued *model.Message) (isClaimed bool, err error) {
	slots := s.sendSlots.GetSemaphore(queued.ChannelID)
	if !slots.TryAcquire(1) {
		s.Jobs.EnqueueIn(ctx, deliveryJob, queued.ConversationID, busyChannelDelay)
		return false, nil
	}
	defer slots.Release(1)
	var claimed *claim
	err = s.changeInBatch(ctx, queued.OrganizationID, queued.ConversationID, func(change *Change) error {
		claimed, err = change.claimNextMessage()
		return err
	})
	if claimed == nil || err != nil {
		return false, err
	}
	return true, s.deliverPart(ctx, claimed)
}

func selectQueuedMessages(db *gorm.DB, conversationID uuid.UUID) *gorm.DB {
	return db.Where("conversation_id = ? AND is_queued", conversationID).Order("created_at, sequence")
}

// claimNextMessage returns nil when the first queued message is in flight or not yet due. The claim
// is committed before the platform is called, so a crash mid-call cannot send a message twice.
func (c *Change) claimNextMessage() (*claim, error) {
	for {
		message, err := database.FindOne[model.Message](selectQueuedMessages(c.Tx, c.Conversation.ID))
		if message == nil || err != nil {
			return nil, err
		}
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
			err = c.Tx.Model(message).Update("send_started_at", c.Now).Error
			return &claim{conversation: *c.Conversation, message: *message}, err
		}
		if err != nil {
			return nil, err
		}
	}
}

func (s *Service) deliverPart(ctx context.Context, claimed *claim) error {
	// A shutdown must not abandon a call whose outcome would then be unknown.
	ctx = context.WithoutCancel(ctx)
	partIndex := claimed.message.SentPartCount
	source, externalID, failure := s.sendPart(ctx, claimed)
	if failure == nil {
		return s.recordOutcome(ctx, claimed, func(change *Change, message *model.Message) error {
			return change.recordSentPart(message, partIndex, sanitizeExternalID(externalID))
		})
	}
	s.Logger.Warn("send failed", "messageId", claimed.message.ID, "code", failure.Code, "error", failure)
	err := s.recordOutcome(ctx, claimed, func(change *Change, message *model.Message) error {
		if message.Status != api.MessageStatusQueued || message.SentPartCount != partIndex {
			return nil // An echo or a receipt has already settled this part.
		}
		return change.recordSendFailure(message, failure)
	})
	return errors.Join(err, s.channels.ReportError(ctx, source, failure))
}

// recordOutcome outlasts a restart of PostgreSQL, so that a known outcome does not become an unknown one.
func (s *Service) recordOutcome(ctx context.Context, claimed *claim, record func(*Change, *model.Message) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := apperror.IgnoreNotFound(s.changeInBatch(ctx, claimed.conversation.OrganizationID, claimed.conversation.ID, applyToMessage(claimed.message.ID, record)))
		if err == nil || attemptCount == maxRecordAttempts {
			return err
		}
		time.Sleep(recordRetryDelay)
	}
}

// recordSentPart stores the external ID of a part, whether the send call, an echo or a receipt brought it first.
func (c *Change) recordSentPart(message *model.Message, partIndex int, externalID string) error {
	if err := lockExternalID(c.Tx, message.ChannelID, externalID); err != nil {
		return err
	}
	err := c.Tx.Exec(`
		INSERT INTO message_parts (channel_id, external_id, message_id, part_index, sent_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT DO NOTHING`, message.ChannelID, externalID, message.ID, partIndex, c.getSendTime(message)).Error
	if err != nil || message.SentPartCount != partIndex {
		return err
	}

	wasFailed := message.Status == api.MessageStatusFailed
	resetDelivery(message, api.MessageStatusSent)
	if message.SentPartCount++; message.SentPartCount < len(splitMessage(c.Conversation.ChannelType, message)) {
		message.Status = api.MessageStatusQueued
	}
	if partIndex == 0 {
		message.ExternalID = &externalID
	}
	if err := c.UpdateMessage(message); err != nil {
		return err
	}
	if err := c.applyEarlyReceipts(message, externalID); err != nil || !wasFailed {
		return err
	}
	c.scheduleDelivery()
	return c.recomputeWaits(message.CreatedAt)
}

// getSendTime returns a time that is not after the platform's own, so that a watermark receipt covers the part.
func (c *Change) getSendTime(message *model.Message) time.Time {
	if message.SendStartedAt == nil {
		return message.CreatedAt
	}
	return message.SendStartedAt.Truncate(time.Millisecond)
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
