package inbox

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

const maxReminderDelay = 366 * 24 * time.Hour

// AssignConversation assigns the conversation to assigneeID, or to nobody when that is nil.
// An agent may only take a conversation, or give up their own.
func (s *Service) AssignConversation(ctx context.Context, actor model.Actor, conversationID uuid.UUID, assigneeID *uuid.UUID) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		conversation := change.Conversation
		affectedUserID := cmp.Or(assigneeID, conversation.AssigneeID, &actor.UserID)
		if !actor.IsManager() && *affectedUserID != actor.UserID {
			return apperror.New(api.ErrorCodeForbidden, "an agent may assign or unassign only themselves")
		}
		if assigneeID == nil || conversation.IsAssignedTo(*assigneeID) {
			conversation.AssigneeID = assigneeID
			return nil
		}
		if err := change.setAssignee(*assigneeID); err != nil {
			return err
		}
		for _, hook := range s.AssignmentHooks {
			if err := hook(change, actor); err != nil {
				return err
			}
		}
		return nil
	})
}

// setAssignee takes a share lock on the user, so that a concurrent deactivation waits and then sees the assignment.
func (c *Change) setAssignee(userID uuid.UUID) error {
	activeUsers := c.Tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Where("active")
	_, err := database.GetByID[model.User](activeUsers, "user", c.Conversation.OrganizationID, userID)
	c.Conversation.AssigneeID = &userID
	return err
}

func (c *Change) assignIfUnassigned(userID uuid.UUID) error {
	if c.Conversation.AssigneeID != nil {
		return nil
	}
	return c.setAssignee(userID)
}

// MarkConversationRead sets the unread count, which the whole team shares, to zero.
func (s *Service) MarkConversationRead(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		change.Conversation.UnreadCount = 0
		return nil
	})
}

// SetConversationDeleted hides or restores the conversation for the whole organization.
func (s *Service) SetConversationDeleted(ctx context.Context, actor model.Actor, conversationID uuid.UUID, isDeleted bool) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		change.Conversation.Deleted = isDeleted
		return nil
	})
}

// TakeOverConversation stops the AI, and assigns an unassigned conversation to actor.
func (s *Service) TakeOverConversation(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		if err := change.assignIfUnassigned(actor.UserID); err != nil {
			return err
		}
		change.Conversation.TakenOver = true
		change.scheduleDelivery() // The delivery job removes an automatic reply that is still queued.
		return change.stopAI()
	})
}

// ReturnConversationToAI lets the AI answer the customer's next message.
func (s *Service) ReturnConversationToAI(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		change.Conversation.Mode, change.Conversation.TakenOver = api.ConversationModeAI, false
		return nil
	})
}

// DismissConversation records that the customer's last messages need no reply.
func (s *Service) DismissConversation(ctx context.Context, actor model.Actor, conversationID uuid.UUID) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, (*Change).DismissWait)
}

// SetReminder schedules the conversation's one reminder for actor, or cancels it when remindAt is nil.
func (s *Service) SetReminder(ctx context.Context, actor model.Actor, conversationID uuid.UUID, remindAt *time.Time) (api.Conversation, error) {
	return s.ChangeConversation(ctx, actor.OrganizationID, conversationID, func(change *Change) error {
		change.Conversation.RemindAt, change.Conversation.RemindUserID = nil, nil
		if remindAt == nil {
			return nil
		}
		if delay := remindAt.Sub(change.Now); delay <= 0 || delay > maxReminderDelay {
			return apperror.NewForField("remindAt", api.ErrorCodeInvalidRequest,
				"remindAt must be within the next year, got %s", remindAt.Format(time.RFC3339))
		}
		change.Conversation.RemindAt, change.Conversation.RemindUserID = new(remindAt.UTC().Truncate(time.Millisecond)), &actor.UserID
		return nil
	})
}

// ReportPresence tells the team that actor views or types in the conversation. Nothing is stored.
func (s *Service) ReportPresence(ctx context.Context, actor model.Actor, conversationID uuid.UUID, state api.PresenceState) error {
	if _, err := getConversation(s.DB.WithContext(ctx), actor.OrganizationID, conversationID); err != nil {
		return err
	}
	s.Events.Publish(ctx, actor.OrganizationID, api.RealtimeEvent{
		Type:     api.RealtimeEventTypePresenceUpdated,
		Presence: &api.Presence{ConversationID: conversationID, UserID: actor.UserID, State: state},
	})
	return nil
}
