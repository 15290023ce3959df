// Package notification tells users what needs their attention.
//
// A notification is stored, then pushed. What no phone acknowledges is forwarded as a Telegram
// alert or an e-mail digest.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/model"
	"karwan/internal/organization"
)

// Service stores, pushes and forwards notifications.
type Service struct {
	infra.Resources

	sender   PushSender
	channels *channel.Registry
	users    *organization.Service
}

// NewService returns the service and registers its periodic jobs.
func NewService(resources infra.Resources, sender PushSender, channels *channel.Registry, users *organization.Service) *Service {
	service := &Service{Resources: resources, sender: sender, channels: channels, users: users}
	resources.Jobs.HandlePeriodic("notification:send_telegram_alerts", 3*time.Second, service.sendTelegramAlerts)
	resources.Jobs.HandlePeriodic("notification:send_digests", 30*time.Second, service.sendDigests)
	resources.Jobs.HandlePeriodic("notification:delete_expired", time.Hour, service.deleteExpiredRows)
	return service
}

// RegisterDevice makes token the one device of actor's session. A session that held the token loses
// it, so a phone that signed out offline gets nothing more for its previous user.
func (s *Service) RegisterDevice(ctx context.Context, actor model.Actor, token string) error {
	return s.DB.WithContext(ctx).Exec(`
		WITH replaced AS (DELETE FROM devices WHERE session_id = @sessionID AND token <> @token)
		INSERT INTO devices (token, session_id) VALUES (@token, @sessionID)
		ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
		map[string]any{"token": token, "sessionID": actor.SessionID}).Error
}

// ListNotifications pages actor's unacknowledged notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor model.Actor, params api.ListNotificationsParams) (api.NotificationList, error) {
	query := selectUnacknowledged(s.DB.WithContext(ctx), actor.OrganizationID, actor.UserID)
	notifications, nextCursor, err := newestFirst.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	items := api.ToArray(notifications, func(row notification) api.Notification { return row.toAPI(actor.Locale) })
	return api.NotificationList{Items: items, NextCursor: nextCursor}, err
}

// AcknowledgeNotifications records that notifications reached actor's phone. Unknown IDs are ignored.
func (s *Service) AcknowledgeNotifications(ctx context.Context, actor model.Actor, notificationIDs []uuid.UUID) error {
	// Teammates acknowledge the same rows concurrently, so the rows are locked in one order.
	return s.DB.WithContext(ctx).Exec(`
		UPDATE notifications SET acknowledged_ids = array_append(acknowledged_ids, @userID) WHERE id IN (
			SELECT id FROM notifications
			WHERE organization_id = @organizationID AND id IN @ids AND @userID = ANY (recipient_ids) AND @userID <> ALL (acknowledged_ids)
			ORDER BY id FOR NO KEY UPDATE
		)`, map[string]any{"organizationID": actor.OrganizationID, "userID": actor.UserID, "ids": notificationIDs}).Error
}
