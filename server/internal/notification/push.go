package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/infra"
)

// Push is a batch of notifications for one user, in that user's language.
type Push struct {
	OrganizationID uuid.UUID
	UserID         uuid.UUID
	// DeviceTokens are the user's registered installations; empty while their notifications are off.
	DeviceTokens  []string
	Notifications []api.Notification
}

// PushSender delivers notifications to a user's phones. It reports no failure, because what is not
// acknowledged is listed on the next reconnect, and forwarded in the meantime.
type PushSender interface {
	SendPush(ctx context.Context, push Push)
}

// SocketSender is the PushSender that needs no vendor: it writes to the user's open WebSockets.
type SocketSender struct {
	Events infra.EventBus
}

// SendPush implements PushSender.
func (s SocketSender) SendPush(ctx context.Context, push Push) {
	events := api.ToArray(push.Notifications, func(presented api.Notification) api.RealtimeEvent {
		return api.RealtimeEvent{Type: api.RealtimeEventTypeNotificationNew, Notification: &presented}
	})
	s.Events.PublishToUser(ctx, push.OrganizationID, push.UserID, events...)
}

// member is an active user of an organization.
type member struct {
	ID           uuid.UUID
	Role         api.Role
	Locale       api.Locale
	PushEnabled  bool
	DeviceTokens []string `gorm:"serializer:json"`
}

func (m member) isManager() bool {
	return m.Role != api.RoleAgent
}

// team holds everybody whom a notification of the organization can be addressed to.
type team struct {
	organizationID uuid.UUID
	members        []member
}

func loadTeam(db *gorm.DB, organizationID uuid.UUID) (team, error) {
	loaded := team{organizationID: organizationID}
	err := db.Raw(`
		SELECT id, role, locale, push_enabled, (
			SELECT jsonb_agg(token) FROM devices JOIN sessions ON sessions.id = session_id WHERE user_id = users.id AND push_enabled
		) AS device_tokens
		FROM users WHERE organization_id = ? AND active`, organizationID).Scan(&loaded.members).Error
	return loaded, err
}

// selectRecipients returns the IDs of the members who match and have notifications on.
func (t team) selectRecipients(matches func(member) bool) []uuid.UUID {
	var recipientIDs []uuid.UUID
	for _, user := range t.members {
		if user.PushEnabled && matches(user) {
			recipientIDs = append(recipientIDs, user.ID)
		}
	}
	return recipientIDs
}

// pushNotifications sends each recipient their share of notifications as one Push.
func (s *Service) pushNotifications(ctx context.Context, recipients team, notifications []notification) {
	presentedByLocale := map[api.Locale][]api.Notification{}
	for _, user := range recipients.members {
		if presentedByLocale[user.Locale] == nil {
			presentedByLocale[user.Locale] = presentNotifications(notifications, user.Locale)
		}
		push := Push{OrganizationID: recipients.organizationID, UserID: user.ID, DeviceTokens: user.DeviceTokens}
		for index, presented := range presentedByLocale[user.Locale] {
			if slices.Contains(notifications[index].RecipientIDs, user.ID) {
				push.Notifications = append(push.Notifications, presented)
			}
		}
		if len(push.Notifications) > 0 {
			s.sender.SendPush(ctx, push)
		}
	}
}
