package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

const (
	// QuestionPeriod is how long before the customer's last message an earlier one still belongs to the question.
	QuestionPeriod = 24 * time.Hour
	// replyLease is how long a Replier may take before another worker is given its conversation.
	replyLease = time.Minute
)

// Replier writes the AI's replies.
type Replier struct {
	// RouteReplies sends or drafts a reply in each of an organization's conversations, and clears its
	// ReplyDueAt unless that has changed since it was claimed.
	RouteReplies func(ctx context.Context, claimed []model.Conversation) error
	// BatchSize is the most conversations of one call, and MaxWorkers the most concurrent calls per organization.
	BatchSize  int
	MaxWorkers int64
}

// SetReplier registers the job that runs replier. Call it during wiring.
func (s *Service) SetReplier(replier Replier) {
	s.Jobs.Handle(replyJob, limitWorkers(replier.MaxWorkers, func(ctx context.Context, organizationID uuid.UUID) error {
		return s.runDueReplies(ctx, organizationID, replier)
	}))
}

// routeToAI supersedes the pending draft, and schedules a reply in ai mode with auto-send on.
func (c *Change) routeToAI(source model.Channel) error {
	if c.Conversation.Mode == api.ConversationModeAI && source.AutoSend {
		// Each message of a burst moves the reply back, so that one reply covers them all.
		dueAt := c.Now.Add(c.service.burstDelay)
		c.Conversation.ReplyDueAt = &dueAt
		c.transaction.replyDueAt = dueAt
	}
	_, err := c.CloseDraft(api.DraftStateSuperseded, nil)
	return err
}

// runDueReplies passes the organization's conversations to replier until none is due.
func (s *Service) runDueReplies(ctx context.Context, organizationID uuid.UUID, replier Replier) error {
	for {
		claimed, err := s.claimReplies(ctx, organizationID, replier.BatchSize)
		if len(claimed) == 0 || err != nil {
			return err
		}
		if len(claimed) == replier.BatchSize {
			s.Jobs.EnqueueOnce(ctx, replyJob, organizationID) // The next conversations must not wait for these.
		}
		if err := replier.RouteReplies(ctx, claimed); err != nil {
			return err
		}
	}
}

// claimReplies moves the oldest values of ReplyDueAt that have passed into the future. Clients never
// see the column, so no Change is needed.
func (s *Service) claimReplies(ctx context.Context, organizationID uuid.UUID, limit int) ([]model.Conversation, error) {
	// Waiting for one lock while holding others could deadlock, so a locked conversation is claimed by itself.
	claimed, err := s.claimDueConversations(ctx, organizationID, limit, database.UpdateLockOrSkip)
	if len(claimed) > 0 || err != nil {
		return claimed, err
	}
	return s.claimDueConversations(ctx, organizationID, 1, database.UpdateLock)
}

func (s *Service) claimDueConversations(ctx context.Context, organizationID uuid.UUID, limit int, lock clause.Locking) ([]model.Conversation, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	due := db.Table("conversations").Select("id").Clauses(lock).
		Where("organization_id = ? AND reply_due_at <= ?", organizationID, now).Order("reply_due_at").Limit(limit)
	var claimed []model.Conversation
	err := db.Raw("UPDATE conversations SET reply_due_at = ? WHERE id = ANY (ARRAY(?)) RETURNING *", now.Add(replyLease), due).Scan(&claimed).Error
	return claimed, err
}

// isOvertaken reports whether a person took over, or the customer wrote again, while an automatic reply was queued.
func (c *Change) isOvertaken(message *model.Message) bool {
	if message.Origin != api.MessageOriginAutomatic || message.SentPartCount > 0 {
		return false
	}
	return c.Conversation.Mode != api.ConversationModeAI ||
		api.ToValue(c.Conversation.LastInboundID) != api.ToValue(message.Details.Answer).InReplyToID
}

// removeOvertakenReplies runs before the next reply is written, so that it also covers their
// questions. A reply that is too old for that is removed when its delivery starts.
func (c *Change) removeOvertakenReplies() error {
	if c.Conversation.LastAuthor != api.MessageAuthorAI || c.Now.Sub(c.Conversation.LastMessageAt) > QuestionPeriod {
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
