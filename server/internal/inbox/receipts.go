package inbox

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// maxWatermarkMessages bounds the work of one watermark receipt.
const maxWatermarkMessages = 100

var statusRanks = map[api.MessageStatus]int{
	api.MessageStatusSent:      1,
	api.MessageStatusDelivered: 2,
	api.MessageStatusRead:      3,
}

type earlyReceipt struct {
	ChannelID   uuid.UUID
	ExternalID  string
	Status      api.MessageStatus
	FailureCode api.ErrorCode
	CreatedAt   time.Time
}

func (s *Service) ingestReceipt(ctx context.Context, source model.Channel, receipt channel.Receipt) error {
	if receipt.ExternalID == "" {
		return s.ingestWatermark(ctx, source, receipt)
	}
	row := earlyReceipt{ChannelID: source.ID, ExternalID: sanitizeExternalID(receipt.ExternalID), Status: receipt.Status}
	if receipt.Failure != nil {
		row.FailureCode = receipt.Failure.Code
		if err := s.channels.ReportError(ctx, source, receipt.Failure); err != nil {
			return err
		}
	}
	message, err := s.findMessageOrStoreReceipt(ctx, row)
	if err != nil {
		return err
	}
	if message == nil {
		return s.recordPartByKey(ctx, source, receipt.Key, row.ExternalID)
	}
	return apperror.IgnoreNotFound(s.changeMessage(ctx, message, func(change *Change, message *model.Message) error {
		return change.applyReceipt(message, row)
	}))
}

// findMessageOrStoreReceipt returns the receipt's message, or stores the receipt until that external ID is known.
func (s *Service) findMessageOrStoreReceipt(ctx context.Context, receipt earlyReceipt) (message *model.Message, err error) {
	if message, err = findByExternalID(s.DB.WithContext(ctx), receipt.ChannelID, receipt.ExternalID); message != nil || err != nil {
		return message, err // Only an early receipt needs the lock.
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKeys(tx, buildExternalIDLockKey(receipt.ChannelID, receipt.ExternalID)); err != nil {
			return err
		}
		if message, err = findByExternalID(tx, receipt.ChannelID, receipt.ExternalID); message != nil || err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&receipt).Error
	})
	return message, err
}

// buildExternalIDLockKey names the lock that orders a receipt and the storing of its external ID, so
// that one of the two sees the other.
func buildExternalIDLockKey(channelID uuid.UUID, externalID string) string {
	return "receipt:" + channelID.String() + ":" + externalID
}

// recordPartByKey lets a receipt that returns our key prove that a send with an unknown outcome succeeded.
func (s *Service) recordPartByKey(ctx context.Context, source model.Channel, key, externalID string) error {
	messageID, ok := parsePartKey(key)
	if !ok {
		return nil
	}
	_, err := s.ChangeMessage(ctx, source.OrganizationID, messageID, func(change *Change, message *model.Message) error {
		if message.ChannelID != source.ID || message.Direction != api.MessageDirectionOut || buildPartKey(message) != key {
			return nil
		}
		return change.recordNextPart(message, externalID)
	})
	return apperror.IgnoreNotFound(err)
}

// applyReceipt only ever raises a status. A message whose later parts are still queued stays queued.
func (c *Change) applyReceipt(message *model.Message, receipt earlyReceipt) error {
	if message.Direction != api.MessageDirectionOut {
		return nil
	}
	// One part of a split message can fail after another was delivered.
	canFail := message.Status == api.MessageStatusQueued || message.Status == api.MessageStatusSent || message.SentPartCount > 1
	if receipt.Status == api.MessageStatusFailed && canFail && message.Origin != api.MessageOriginEcho {
		// A retry must send every part again, since the failed one is among those already sent.
		message.SentPartCount = len(splitMessage(c.Conversation.ChannelType, message))
		return c.failMessage(message, cmp.Or(receipt.FailureCode, api.ErrorCodeRecipientUnreachable))
	}
	if rank := statusRanks[message.Status]; rank == 0 || statusRanks[receipt.Status] <= rank {
		return nil
	}
	message.Status = receipt.Status
	return c.UpdateMessage(message)
}

func (s *Service) ingestWatermark(ctx context.Context, source model.Channel, receipt channel.Receipt) error {
	identity, err := database.FindOne[model.Identity](s.DB.WithContext(ctx).
		Where("channel_id = ? AND external_id = ?", source.ID, sanitizeExternalID(receipt.CustomerExternalID)))
	if identity == nil || identity.ConversationID == nil {
		return err
	}
	_, err = s.ChangeConversation(ctx, source.OrganizationID, *identity.ConversationID, func(change *Change) error {
		var messages []model.Message
		err := change.Tx.
			Where("conversation_id = ? AND direction = 'out' AND status IN ('sent', 'delivered') AND status <> ?",
				change.Conversation.ID, receipt.Status).
			Where("COALESCE((SELECT max(sent_at) FROM message_parts WHERE message_id = messages.id), created_at) <= ?", receipt.Watermark).
			Order("created_at DESC").Limit(maxWatermarkMessages).Find(&messages).Error
		if err != nil {
			return err
		}
		for _, message := range messages {
			if err := change.applyReceipt(&message, earlyReceipt{Status: receipt.Status}); err != nil {
				return err
			}
		}
		return nil
	})
	return apperror.IgnoreNotFound(err)
}
