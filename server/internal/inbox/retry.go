package inbox

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// RetryMessage queues a failed message again, at the end of the timeline. Parts that the platform
// took are not sent again, unless it reported the whole message as failed afterwards.
func (s *Service) RetryMessage(ctx context.Context, actor model.Actor, messageID uuid.UUID) (api.Message, error) {
	return s.ChangeMessage(ctx, actor.OrganizationID, messageID, func(change *Change, message *model.Message) error {
		if message.Status != api.MessageStatusFailed {
			return nil
		}
		if err := change.checkReplyWindow(message.Author, message.Details); err != nil {
			return err
		}
		return change.requeueMessage(message)
	})
}

func (c *Change) requeueMessage(message *model.Message) error {
	if message.SentPartCount >= len(splitMessage(c.Conversation.ChannelType, message)) {
		message.SentPartCount, message.ExternalID = 0, nil
		message.Details.ResendCount++
		if err := c.Tx.Exec("DELETE FROM message_parts WHERE message_id = ?", message.ID).Error; err != nil {
			return err
		}
	}
	if message.Origin == api.MessageOriginAutomatic {
		message.Origin = api.MessageOriginLive // A person has approved it, so a takeover no longer removes it.
	}
	if message.Details.EndedFollowUpSince != nil {
		c.Conversation.FollowUpSince = nil
	}
	failedAt := message.CreatedAt
	message.CreatedAt = c.getTimelineEnd()
	resetDelivery(message, api.MessageStatusQueued)
	if err := c.UpdateMessage(message); err != nil {
		return err
	}
	c.updateSummary(message)
	c.scheduleDelivery()
	return c.recomputeWaits(failedAt)
}
