package followup

import (
	"context"
	"time"

	"gorm.io/gorm"

	"karwan/internal/inbox"
	"karwan/internal/model"
)

// maxEscalationLag is how long ago a message may have passed the limit and still be escalated, so
// that turning the setting on does not report every conversation that was ever left unanswered.
const maxEscalationLag = 3 * 24 * time.Hour

// escalateWaits tells the managers of each assigned customer who has waited too many working minutes.
func (s *Service) escalateWaits(ctx context.Context) error {
	return s.visitOrganizations(ctx, "escalation_minutes", func(organization model.Organization) error {
		hours, err := newSchedule(organization)
		if err != nil {
			return err
		}
		now, maxWait := s.Clock.Now(), time.Duration(*organization.EscalationMinutes)*time.Minute
		earliest, cutoff := hours.subtractWorkingTime(now.Add(-maxEscalationLag), maxWait), hours.subtractWorkingTime(now, maxWait)
		overdue := selectOverdue(s.DB, earliest, cutoff).Where("organization_id = ?", organization.ID)
		return s.changeConversations(ctx, overdue, func(change *inbox.Change) error { return s.escalateWait(change, earliest, cutoff) })
	})
}

func (s *Service) escalateWait(change *inbox.Change, earliest, cutoff time.Time) error {
	stillOverdue := selectOverdue(change.Tx, earliest, cutoff).Select("id").Where("id = ?", change.Conversation.ID)
	result := change.Tx.Exec(`
		INSERT INTO escalations (conversation_id, escalated_at) SELECT id, ? FROM (?) AS overdue
		ON CONFLICT (conversation_id) DO UPDATE SET escalated_at = excluded.escalated_at`, change.Now, stillOverdue)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.notifications.NotifyEscalation(change)
}

// selectOverdue selects the assigned conversations with an unanswered message that was sent from
// earliest to cutoff, and since their last escalation. It reads the messages, because waiting_since
// stays at an old unanswered "thanks" when the customer returns with a question.
func selectOverdue(db *gorm.DB, earliest, cutoff time.Time) *gorm.DB {
	// The bounds on needs_reply_since, which has an index, and on last_inbound_at only narrow the search.
	return db.Table("conversations").Where(`NOT deleted AND assignee_id IS NOT NULL AND waiting_since IS NOT NULL
		AND needs_reply_since <= @cutoff AND last_inbound_at >= @earliest AND @cutoff >= (
			SELECT min(created_at) FROM messages WHERE conversation_id = conversations.id AND awaits_response AND created_at >= GREATEST(
				@earliest, conversations.waiting_since, (SELECT escalated_at FROM escalations WHERE conversation_id = conversations.id)
			)
		)`, map[string]any{"earliest": earliest, "cutoff": cutoff})
}
