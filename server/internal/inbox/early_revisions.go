package inbox

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"karwan/internal/channel"
)

// earlyEventTTL is how long a receipt or a revision waits for its message, which may predate the channel and never come.
const earlyEventTTL = time.Hour

// revision is a change to a stored message. Exactly one field is set.
type revision struct {
	Reaction *channel.Reaction `json:"reaction,omitempty"`
	Edit     *channel.Edit     `json:"edit,omitempty"`
	Deletion *channel.Deletion `json:"deletion,omitempty"`
}

// earlyRevision is a revision that arrived before its message, as happens when Meta reorders webhooks.
type earlyRevision struct {
	ID         uuid.UUID
	ChannelID  uuid.UUID
	ExternalID string
	Revision   revision `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// applyEarlyRevisions runs periodically, so that storing a message costs no look-up for this rare case.
func (s *Service) applyEarlyRevisions(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var rows []earlyRevision
	err := db.Where("EXISTS (SELECT FROM messages WHERE channel_id = early_revisions.channel_id AND external_id = early_revisions.external_id)").
		Order("id").Limit(recoveryBatchSize).Find(&rows).Error
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := s.ingestRevision(ctx, row.ChannelID, row.ExternalID, row.Revision); err != nil {
			return err
		}
		if err := db.Delete(&row).Error; err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteExpiredEarlyEvents(ctx context.Context) error {
	db, cutoff := s.DB.WithContext(ctx), s.Clock.Now().Add(-earlyEventTTL)
	return errors.Join(
		db.Exec("DELETE FROM early_receipts WHERE created_at < ?", cutoff).Error,
		db.Exec("DELETE FROM early_revisions WHERE created_at < ?", cutoff).Error,
	)
}
