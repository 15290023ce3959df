package organization

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

const eventBatchSize = 100

// ListUsers returns every user of actor's organization, the active ones first.
func (s *Service) ListUsers(ctx context.Context, actor model.Actor) (api.UserList, error) {
	var users []model.User
	err := s.DB.WithContext(ctx).Where("organization_id = ?", actor.OrganizationID).
		Order("active DESC, lower(display_name), id").Find(&users).Error
	return api.UserList{Items: api.ToArray(users, model.User.ToAPI), NextCursor: database.NewEndCursor()}, err
}

// GetCurrentUser returns actor's user.
func (s *Service) GetCurrentUser(ctx context.Context, actor model.Actor) (api.User, error) {
	user, err := getUser(s.DB.WithContext(ctx), actor.OrganizationID, actor.UserID)
	return api.ToValue(user).ToAPI(), err
}

// UpdateCurrentUser changes actor's own name and preferences.
func (s *Service) UpdateCurrentUser(ctx context.Context, actor model.Actor, patch api.ProfilePatch) (api.User, error) {
	return s.ChangeUser(ctx, actor.OrganizationID, actor.UserID, func(_ *gorm.DB, user *model.User) (err error) {
		user.Locale = *cmp.Or(patch.Locale, &user.Locale)
		user.PushEnabled = *cmp.Or(patch.PushEnabled, &user.PushEnabled)
		user.DisplayName, err = apperror.RequireText("displayName", *cmp.Or(patch.DisplayName, &user.DisplayName))
		return err
	})
}

// UpdateUser changes a user's role, or deactivates or reactivates them. It returns a last_admin
// error when no active admin would remain.
func (s *Service) UpdateUser(ctx context.Context, actor model.Actor, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	var unassigned []model.Conversation
	updated, err := s.ChangeUser(ctx, actor.OrganizationID, userID, func(tx *gorm.DB, user *model.User) (err error) {
		user.Role, user.Active = *cmp.Or(patch.Role, &user.Role), *cmp.Or(patch.Active, &user.Active)
		if err := requireRemainingAdmin(tx, *user); err != nil || user.Active {
			return err
		}
		user.TelegramChannelID, user.TelegramChatID = nil, nil
		if err := revokeAccess(tx, user.ID); err != nil {
			return err
		}
		unassigned, err = s.unassignConversations(tx, *user)
		return err
	})
	if err != nil || updated.Active {
		return updated, err
	}
	s.Events.DisconnectUser(ctx, actor.OrganizationID, userID)
	for batch := range slices.Chunk(unassigned, eventBatchSize) {
		s.Events.Publish(ctx, actor.OrganizationID, api.ToArray(batch, buildConversationEvent)...)
	}
	return updated, nil
}

// ChangeUser runs apply under the user's row lock, then writes and publishes the user.
func (s *Service) ChangeUser(ctx context.Context, organizationID, userID uuid.UUID, apply func(tx *gorm.DB, user *model.User) error) (api.User, error) {
	var user *model.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = getUser(tx.Clauses(database.UpdateLock), organizationID, userID); err != nil {
			return err
		}
		if err := apply(tx, user); err != nil {
			return err
		}
		return tx.Select("*").Updates(user).Error
	})
	if err != nil {
		return api.User{}, err
	}
	s.publishUser(ctx, *user)
	return user.ToAPI(), nil
}

func (s *Service) publishUser(ctx context.Context, user model.User) {
	s.Events.Publish(ctx, user.OrganizationID, api.RealtimeEvent{Type: api.RealtimeEventTypeUserUpdated, User: new(user.ToAPI())})
}

func getUser(db *gorm.DB, organizationID, userID uuid.UUID) (*model.User, error) {
	return database.GetByID[model.User](db, "user", organizationID, userID)
}

func requireRemainingAdmin(tx *gorm.DB, changed model.User) error {
	if changed.Active && changed.Role == api.RoleAdmin {
		return nil
	}
	// Without the lock, two admins who demote each other would each see the other remain.
	if err := database.LockKeys(tx, "admins:"+changed.OrganizationID.String()); err != nil {
		return err
	}
	admin, err := database.FindOne[model.User](
		tx.Where("organization_id = ? AND id <> ? AND role = 'admin' AND active", changed.OrganizationID, changed.ID))
	if admin == nil && err == nil {
		return apperror.New(api.ErrorCodeLastAdmin, "user %s is the organization's last active admin", changed.ID)
	}
	return err
}

// revokeAccess deletes every credential of the user. Refresh tokens and devices cascade with their session.
func revokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []string{"sign_in_codes", "sessions", "telegram_links"} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", userID).Error; err != nil {
			return err
		}
	}
	return nil
}

// unassignConversations is one statement instead of an inbox.Change each, because a user can have
// thousands of conversations and all must commit with the deactivation.
func (s *Service) unassignConversations(tx *gorm.DB, user model.User) ([]model.Conversation, error) {
	var conversations []model.Conversation
	err := tx.Raw(`
		UPDATE conversations SET assignee_id = NULL, updated_at = ?
		WHERE organization_id = ? AND assignee_id = ?
		RETURNING `+inbox.ConversationColumns,
		database.BuildNextUpdateTime(s.Clock.Now()), user.OrganizationID, user.ID).Scan(&conversations).Error
	return conversations, err
}

func buildConversationEvent(conversation model.Conversation) api.RealtimeEvent {
	return api.RealtimeEvent{Type: api.RealtimeEventTypeConversationUpdated, Conversation: new(inbox.PresentConversation(conversation))}
}
