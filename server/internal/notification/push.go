package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/infra"
	"karwan/internal/model"
)

// Push is a batch of notifications for users who share a language.
type Push struct {
	OrganizationID uuid.UUID
	UserIDs        []uuid.UUID
	// DeviceTokens are the registered installations of those users who have notifications on.
	DeviceTokens  []string
	Notifications []api.Notification
}

// PushSender delivers notifications to users' phones. It reports no failure, because what is not
// acknowledged is listed on the next reconnect, and forwarded in the meantime.
type PushSender interface {
	SendPush(ctx context.Context, push Push)
}

// SocketSender is the PushSender that needs no vendor: it writes to the users' open WebSockets.
type SocketSender struct {
	Events infra.EventBus
}

// SendPush implements PushSender.
func (s SocketSender) SendPush(ctx context.Context, push Push) {
	events := api.ToArray(push.Notifications, func(presented api.Notification) api.RealtimeEvent {
		return api.RealtimeEvent{Type: api.RealtimeEventTypeNotificationNew, Notification: &presented}
	})
	s.Events.PublishToUsers(ctx, push.OrganizationID, push.UserIDs, events...)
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
	return model.IsManagerRole(m.Role)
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

// pushNotifications sends one Push per set of recipients and language, so that a large team costs no more than a small one.
func (s *Service) pushNotifications(ctx context.Context, users team, notifications []notification) {
	for _, group := range groupByRecipients(notifications) {
		for locale, push := range users.addressPushes(group[0].RecipientIDs) {
			push.Notifications = api.ToArray(group, func(row notification) api.Notification { return row.toAPI(locale) })
			s.sender.SendPush(ctx, push)
		}
	}
}

func groupByRecipients(notifications []notification) [][]notification {
	var groups [][]notification
	for _, row := range notifications {
		index := slices.IndexFunc(groups, func(group []notification) bool { return slices.Equal(group[0].RecipientIDs, row.RecipientIDs) })
		if index < 0 {
			index, groups = len(groups), append(groups, nil)
		}
		groups[index] = append(groups[index], row)
	}
	return groups
}

// addressPushes returns an empty Push for each language of the recipients.
func (t team) addressPushes(recipientIDs []uuid.UUID) map[api.Locale]Push {
	pushes := map[api.Locale]Push{}
	for _, user := range t.members {
		if slices.Contains(recipientIDs, user.ID) {
			pushes[user.Locale] = Push{
				OrganizationID: t.organizationID,
				UserIDs:        append(pushes[user.Locale].UserIDs, user.ID),
				DeviceTokens:   append(pushes[user.Locale].DeviceTokens, user.DeviceTokens...),
			}
		}
	}
	return pushes
}
