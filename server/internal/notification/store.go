package notification

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
)

const retentionPeriod = 48 * time.Hour

// notification is a row of notifications, whose columns the JSON tags name, with its content.
type notification struct {
	ID             uuid.UUID            `json:"id"`
	Kind           api.NotificationKind `json:"kind"`
	ConversationID *uuid.UUID           `json:"conversation_id"`
	MessageID      *uuid.UUID           `json:"message_id"`
	ChannelID      *uuid.UUID           `json:"channel_id"`
	RecipientIDs   []uuid.UUID          `json:"recipient_ids" gorm:"-"`
	CreatedAt      time.Time            `json:"created_at"`
	Content        content              `json:"-" gorm:"embedded"`
}

// content is what a notification's title and body are built from. It is joined, never stored.
type content struct {
	ContactName  string
	ChannelLabel string
	ChannelError api.ErrorCode
	Text         string
	ContentType  api.ContentType
}

var newestFirst = database.TimeOrder[notification]{
	TimeColumn: "notifications.created_at",
	IDColumn:   "notifications.id",
	GetKey:     func(row notification) database.TimeKey { return database.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// insertNotifications stores those of notifications that have a recipient and a new ID, and returns them.
func (s *Service) insertNotifications(db *gorm.DB, organizationID uuid.UUID, notifications []notification) ([]notification, error) {
	notifications = slices.DeleteFunc(notifications, func(row notification) bool { return len(row.RecipientIDs) == 0 })
	if len(notifications) == 0 {
		return nil, nil
	}
	now := s.Clock.Now()
	for index := range notifications {
		notifications[index].CreatedAt = now
	}
	rows, err := json.Marshal(notifications)
	if err != nil {
		return nil, err
	}
	var insertedIDs []uuid.UUID
	err = db.Raw(`
		INSERT INTO notifications (id, organization_id, kind, conversation_id, message_id, channel_id, recipient_ids, created_at)
		SELECT id, ?, kind, conversation_id, message_id, channel_id, recipient_ids, created_at
		FROM jsonb_populate_recordset(NULL::notifications, ?)
		ON CONFLICT DO NOTHING RETURNING id`, organizationID, string(rows)).Scan(&insertedIDs).Error
	return slices.DeleteFunc(notifications, func(row notification) bool { return !slices.Contains(insertedIDs, row.ID) }), err
}

// loadRecipientIDs returns the recipients of each stored notification among notificationIDs.
func loadRecipientIDs(db *gorm.DB, notificationIDs []uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	rows, err := database.FindByIDs[struct{ ID, RecipientID uuid.UUID }](
		db.Table("notifications").Select("id, unnest(recipient_ids) AS recipient_id"), notificationIDs)
	recipientIDsByID := map[uuid.UUID][]uuid.UUID{}
	for _, row := range rows {
		recipientIDsByID[row.ID] = append(recipientIDsByID[row.ID], row.RecipientID)
	}
	return recipientIDsByID, err
}

// selectUnacknowledged starts a query for the notifications that have not reached the user's phone.
func selectUnacknowledged(db *gorm.DB, organizationID, userID uuid.UUID) *gorm.DB {
	return db.Table("notifications").
		Select(`notifications.id, notifications.kind, notifications.conversation_id, notifications.created_at,
			contacts.display_name AS contact_name, channels.label AS channel_label, channels.last_error AS channel_error,
			left(messages.text, 1000) AS text, messages.content_type`).
		Joins("LEFT JOIN conversations ON conversations.id = notifications.conversation_id").
		Joins("LEFT JOIN contacts ON contacts.id = conversations.contact_id").
		Joins("LEFT JOIN messages ON messages.id = notifications.message_id").
		Joins("LEFT JOIN channels ON channels.id = notifications.channel_id").
		Where("notifications.organization_id = ? AND ? = ANY (recipient_ids) AND ? <> ALL (acknowledged_ids)", organizationID, userID, userID)
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, cutoff := s.DB.WithContext(ctx), s.Clock.Now().Add(-retentionPeriod)
	return errors.Join(
		// Naming the organizations lets the query use the notifications_recent index.
		db.Exec("DELETE FROM notifications WHERE organization_id = ANY (ARRAY(SELECT id FROM organizations)) AND created_at < ?", cutoff).Error,
		db.Exec("DELETE FROM telegram_links WHERE expires_at < ?", cutoff).Error,
	)
}
