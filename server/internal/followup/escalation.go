package followup

import (
	"context"
	"time"

	"karwan/internal/inbox"
	"karwan/internal/model"
)

// maxEscalationLag is how long ago a wait may have passed the limit and still be escalated, so
// that turning the setting on does not report every conversation that was ever left unanswered.
const maxEscalationLag = 3 * 24 * time.Hour

func (s *Service) escalateWaits(ctx context.Context) error {
	return s.visitOrganizations(ctx, "escalation_minutes", func(organization model.Organization) error {
		hours, err := newSchedule(organization)
		if err != nil {
			return err
		}
		now, maxWait := s.Clock.Now(), time.Duration(*organization.EscalationMinutes)*time.Minute
		earliest, cutoff := hours.subtractWorkingTime(now.Add(-maxEscalationLag), maxWait), hours.subtractWorkingTime(now, maxWait)
		// needs_reply_since is never after waiting_since. Naming it lets the query use its index.
		overdue := s.DB.Where(`organization_id = ? AND NOT deleted AND needs_reply_since <= ?
			AND assignee_id IS NOT NULL AND waiting_since BETWEEN ? AND ? AND NOT EXISTS (
				SELECT FROM escalations WHERE conversation_id = conversations.id AND waiting_since >= conversations.waiting_since
			)`, organization.ID, cutoff, earliest, cutoff)
		return s.changeConversations(ctx, overdue, func(change *inbox.Change) error { return s.escalateWait(change, cutoff) })
	})
}

// escalateWait tells the managers, once, of a wait that started at cutoff or earlier.
func (s *Service) escalateWait(change *inbox.Change, cutoff time.Time) error {
	conversation := change.Conversation
	if conversation.AssigneeID == nil || conversation.WaitingSince == nil || conversation.WaitingSince.After(cutoff) {
		return nil
	}
	result := change.Tx.Exec(`
		INSERT INTO escalations (conversation_id, waiting_since) VALUES (?, ?)
		ON CONFLICT (conversation_id) DO UPDATE SET waiting_since = excluded.waiting_since
		WHERE escalations.waiting_since < excluded.waiting_since`, conversation.ID, conversation.WaitingSince)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.notifications.NotifyEscalation(change)
}
