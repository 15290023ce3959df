package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

// NotifyMessages is the inbox.Observer that tells the assignee of each customer message, or
// everybody when the conversation is unassigned.
func (s *Service) NotifyMessages(ctx context.Context, messages []inbox.CustomerMessage) error {
	return s.notifyTeam(ctx, messages[0].Message.OrganizationID, func(users team) []notification {
		return api.ToArray(messages, func(received inbox.CustomerMessage) notification {
			return buildMessageNotification(users, received.Conversation, received.Message)
		})
	})
}

// NotifyDrafts is the inbox.Observer that tells the managers and the assignee of each pending draft,
// except those who are told of its message.
func (s *Service) NotifyDrafts(ctx context.Context, messages []inbox.CustomerMessage) error {
	// Everybody is told of a message in an unassigned conversation.
	messages = slices.DeleteFunc(slices.Clone(messages), func(received inbox.CustomerMessage) bool {
		conversation := received.Conversation
		return conversation.AssigneeID == nil || conversation.PendingDraftID == nil || api.ToValue(conversation.LastInboundID) != received.Message.ID
	})
	if len(messages) == 0 {
		return nil
	}
	// The messages' own task may not have run yet. Running it here settles who is told of them.
	if err := s.NotifyMessages(ctx, messages); err != nil {
		return err
	}
	notifiedIDsByMessageID, err := loadRecipientIDs(s.DB.WithContext(ctx),
		api.ToArray(messages, func(received inbox.CustomerMessage) uuid.UUID { return received.Message.ID }))
	if err != nil {
		return err
	}
	return s.notifyTeam(ctx, messages[0].Message.OrganizationID, func(users team) []notification {
		return api.ToArray(messages, func(received inbox.CustomerMessage) notification {
			return buildDraftNotification(users, received, notifiedIDsByMessageID[received.Message.ID])
		})
	})
}

// NotifyAssignment is the inbox.AssignmentHook that tells a user of a conversation that a teammate
// gave them. It ignores their notifications switch: the app also shows it as a confirmation.
func (s *Service) NotifyAssignment(change *inbox.Change, actor model.Actor) error {
	if change.Conversation.IsAssignedTo(actor.UserID) {
		return nil
	}
	return s.notifyInChange(change, func(team) notification {
		return buildNotification(api.NotificationKindAssignment, *change.Conversation, []uuid.UUID{*change.Conversation.AssigneeID})
	})
}

// NotifyReminder tells userID that their reminder is due.
func (s *Service) NotifyReminder(change *inbox.Change, userID uuid.UUID) error {
	return s.notifyInChange(change, func(users team) notification {
		recipientIDs := users.selectRecipients(func(user member) bool { return user.ID == userID })
		return buildNotification(api.NotificationKindReminder, *change.Conversation, recipientIDs)
	})
}

// NotifyEscalation tells the managers that an assigned customer has waited too long.
func (s *Service) NotifyEscalation(change *inbox.Change) error {
	return s.notifyInChange(change, func(users team) notification {
		return buildNotification(api.NotificationKindEscalation, *change.Conversation, users.selectRecipients(member.isManager))
	})
}

// NotifyChannelError tells the admins that a channel has stopped working.
func (s *Service) NotifyChannelError(ctx context.Context, failed model.Channel) error {
	return s.notifyTeam(ctx, failed.OrganizationID, func(users team) []notification {
		return []notification{{
			ID:           model.NewID(),
			Kind:         api.NotificationKindChannelError,
			ChannelID:    &failed.ID,
			RecipientIDs: users.selectRecipients(func(user member) bool { return user.Role == api.RoleAdmin }),
			Content:      content{ChannelLabel: failed.Label, ChannelError: api.ToValue(failed.LastError)},
		}}
	})
}

// SendTestNotification sends actor a notification along the same path as any other.
func (s *Service) SendTestNotification(ctx context.Context, actor model.Actor) error {
	return s.notifyTeam(ctx, actor.OrganizationID, func(team) []notification {
		return []notification{{ID: model.NewID(), Kind: api.NotificationKindTest, RecipientIDs: []uuid.UUID{actor.UserID}}}
	})
}

func (s *Service) notifyTeam(ctx context.Context, organizationID uuid.UUID, build func(team) []notification) error {
	db := s.DB.WithContext(ctx)
	users, err := loadTeam(db, organizationID)
	if err != nil {
		return err
	}
	inserted, err := s.insertNotifications(db, organizationID, build(users))
	s.pushNotifications(ctx, users, inserted)
	return err
}

// notifyInChange stores a notification in change's transaction, and pushes it after the commit.
func (s *Service) notifyInChange(change *inbox.Change, build func(team) notification) error {
	users, err := loadTeam(change.Tx, change.Conversation.OrganizationID)
	if err != nil {
		return err
	}
	inserted, err := s.insertNotifications(change.Tx, users.organizationID, []notification{build(users)})
	change.AfterCommit(func(ctx context.Context) { s.pushNotifications(ctx, users, inserted) })
	return err
}

func buildNotification(kind api.NotificationKind, conversation model.Conversation, recipientIDs []uuid.UUID) notification {
	return notification{
		ID:             model.NewID(),
		Kind:           kind,
		ConversationID: new(conversation.ID),
		RecipientIDs:   recipientIDs,
		Content:        content{ContactName: conversation.ContactName},
	}
}

// buildMessageNotification gives the notification the message's ID, so that it is stored and pushed once.
func buildMessageNotification(users team, conversation model.Conversation, message model.Message) notification {
	recipientIDs := users.selectRecipients(func(user member) bool {
		return conversation.AssigneeID == nil || *conversation.AssigneeID == user.ID
	})
	built := buildNotification(api.NotificationKindMessage, conversation, recipientIDs).attachMessage(message)
	built.ID = message.ID
	return built
}

// buildDraftNotification gives the notification the draft's ID, so that it is stored and pushed once.
func buildDraftNotification(users team, received inbox.CustomerMessage, notifiedIDs []uuid.UUID) notification {
	recipientIDs := users.selectRecipients(func(user member) bool {
		return (user.isManager() || received.Conversation.IsAssignedTo(user.ID)) && !slices.Contains(notifiedIDs, user.ID)
	})
	built := buildNotification(api.NotificationKindDraft, received.Conversation, recipientIDs).attachMessage(received.Message)
	built.ID = *received.Conversation.PendingDraftID
	return built
}

func (n notification) attachMessage(message model.Message) notification {
	n.MessageID, n.Content.Text, n.Content.ContentType = new(message.ID), message.Text, message.ContentType
	return n
}
