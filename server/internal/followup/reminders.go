package followup

import (
	"cmp"
	"context"

	"karwan/internal/inbox"
)

func (s *Service) raiseReminders(ctx context.Context) error {
	return s.changeConversations(ctx, s.DB.Where("remind_at <= ?", s.Clock.Now()).Order("remind_at"), s.raiseReminder)
}

// raiseReminder puts the conversation under Needs reply and tells the user who set the reminder.
// The reminder of a deleted conversation is dropped.
func (s *Service) raiseReminder(change *inbox.Change) error {
	conversation := change.Conversation
	remindAt, userID := conversation.RemindAt, conversation.RemindUserID
	if remindAt == nil || remindAt.After(change.Now) {
		return nil
	}
	conversation.RemindAt, conversation.RemindUserID = nil, nil
	if conversation.Deleted {
		return nil
	}
	conversation.FollowUpSince = cmp.Or(conversation.FollowUpSince, remindAt)
	return s.notifications.NotifyReminder(change, *userID)
}
