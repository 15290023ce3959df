package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// replyLease is how long a Replier may take before another worker is given its conversation.
const replyLease = time.Minute

// routeToAI supersedes the pending draft, and schedules a reply in ai mode with auto-send on.
func (c *Change) routeToAI(source model.Channel) error {
	if c.Conversation.Mode == api.ConversationModeAI && source.AutoSend {
		// Each message of a burst moves the reply back, so that one reply covers them all.
		dueAt := c.Now.Add(c.service.burstDelay)
		c.Conversation.ReplyDueAt = &dueAt
		c.AfterCommit(func(ctx context.Context) {
			c.service.Jobs.EnqueueIn(ctx, replyJob, source.OrganizationID, dueAt.Sub(c.service.Clock.Now()))
		})
	}
	_, err := c.CloseDraft(api.DraftStateSuperseded, nil)
	return err
}

// runDueReplies passes the organization's conversations to the Replier until none is due.
func (s *Service) runDueReplies(ctx context.Context, organizationID uuid.UUID) error {
	for {
		claimed, err := s.claimReply(ctx, organizationID)
		if claimed == nil || err != nil {
			return err
		}
		s.Jobs.EnqueueOnce(ctx, replyJob, organizationID) // The next conversation must not wait for a slow model.
		if err := s.Replier(ctx, *claimed); err != nil {
			return err
		}
	}
}

// claimReply moves the oldest ReplyDueAt that has passed into the future, or returns nil. Clients
// never see the column, so no Change is needed.
func (s *Service) claimReply(ctx context.Context, organizationID uuid.UUID) (*model.Conversation, error) {
	now := s.Clock.Now()
	var claimed model.Conversation
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE conversations SET reply_due_at = ? WHERE id = (
			SELECT id FROM conversations WHERE organization_id = ? AND reply_due_at <= ?
			ORDER BY reply_due_at LIMIT 1 FOR NO KEY UPDATE
		) RETURNING *`, now.Add(replyLease), organizationID, now).Scan(&claimed)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &claimed, nil
}

// isOvertaken reports whether a person took over, or the customer wrote again, while an automatic reply was queued.
func (c *Change) isOvertaken(message *model.Message) bool {
	if message.Origin != api.MessageOriginAutomatic || message.SentPartCount > 0 {
		return false
	}
	return c.Conversation.Mode != api.ConversationModeAI ||
		api.ToValue(c.Conversation.LastInboundID) != api.ToValue(message.Details.Answer).InReplyToID
}

// removeOvertakenReplies runs before the next reply is written, so that it also covers their questions.
func (c *Change) removeOvertakenReplies() error {
	if c.Conversation.LastAuthor != api.MessageAuthorAI {
		return nil
	}
	var unclaimed []model.Message
	if err := selectQueuedMessages(c.Tx, c.Conversation.ID).Where("send_started_at IS NULL").Find(&unclaimed).Error; err != nil {
		return err
	}
	for _, message := range unclaimed {
		if !c.isOvertaken(&message) {
			continue
		}
		if err := c.removeMessage(&message); err != nil {
			return err
		}
	}
	return nil
}
