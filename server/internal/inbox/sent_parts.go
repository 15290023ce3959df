package inbox

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// messagePart is a row of message_parts: a part of a message that the platform took.
type messagePart struct {
	ChannelID  uuid.UUID
	ExternalID string
	MessageID  uuid.UUID
	PartIndex  int
	SentAt     time.Time
}

// sentPart is a messagePart with its message as it is under change's lock.
type sentPart struct {
	messagePart
	change    *Change
	message   *model.Message
	wasFailed bool
}

// newMessagePart returns the next part of message. Its time is not after the platform's own, so that
// a watermark receipt covers it.
func newMessagePart(message *model.Message, externalID string) messagePart {
	part := messagePart{
		ChannelID: message.ChannelID, ExternalID: externalID, MessageID: message.ID, PartIndex: message.SentPartCount, SentAt: message.CreatedAt,
	}
	if message.SendStartedAt != nil {
		part.SentAt = message.SendStartedAt.Truncate(time.Millisecond)
	}
	return part
}

// recordSendResults records the parts whose send calls have returned.
func (t *transaction) recordSendResults(requests []*batchedChange[messagePart]) error {
	messages, err := database.FindByIDs[*model.Message](t.Tx.Table("messages").Where("NOT removed"),
		api.ToArray(requests, func(requested *batchedChange[messagePart]) uuid.UUID { return requested.value.MessageID }))
	if len(messages) == 0 || err != nil {
		return err
	}
	requestsByMessageID := api.ToMap(requests, func(requested *batchedChange[messagePart]) uuid.UUID { return requested.value.MessageID })
	return t.recordSentParts(api.ToArray(messages, func(message *model.Message) *sentPart {
		requested := requestsByMessageID[message.ID]
		return &sentPart{messagePart: requested.value, change: requested.change, message: message}
	}))
}

// recordNextPart records the next part of message, for which an echo or a receipt has brought externalID.
func (c *Change) recordNextPart(message *model.Message, externalID string) error {
	return c.transaction.recordSentParts([]*sentPart{{messagePart: newMessagePart(message, externalID), change: c, message: message}})
}

// recordSentParts stores parts of different conversations, whether the send call, an echo or a receipt brought each first.
func (t *transaction) recordSentParts(parts []*sentPart) error {
	receipts, err := t.insertParts(api.ToArray(parts, func(part *sentPart) *messagePart { return &part.messagePart }))
	if err != nil {
		return err
	}
	uncounted := slices.DeleteFunc(slices.Clone(parts), func(part *sentPart) bool { return part.PartIndex != part.message.SentPartCount })
	for _, part := range uncounted {
		part.advanceMessage()
	}
	if err := t.updateMessages(api.ToArray(uncounted, func(part *sentPart) *model.Message { return part.message })...); err != nil {
		return err
	}
	for _, part := range parts {
		if err := part.applyEarlyReceipts(receipts); err != nil {
			return err
		}
		if part.wasFailed {
			part.change.scheduleDelivery()
			if err := part.change.recomputeWaits(part.message.CreatedAt); err != nil {
				return err
			}
		}
	}
	return nil
}

// insertParts also removes and returns the receipts that arrived before the parts.
func (t *transaction) insertParts(parts []*messagePart) ([]*earlyReceipt, error) {
	lockKeys := api.ToArray(parts, func(part *messagePart) string { return buildExternalIDLockKey(part.ChannelID, part.ExternalID) })
	t.QueueStatement(database.BuildKeyLocks(lockKeys...))
	return database.LoadRows[earlyReceipt](t.Pipeline, gorm.Expr(`
		WITH inserted AS (? ON CONFLICT DO NOTHING RETURNING channel_id, external_id)
		DELETE FROM early_receipts WHERE (channel_id, external_id) IN (SELECT * FROM inserted)
		RETURNING channel_id, external_id, status, failure_code`, database.BuildInsert(parts)))
}

func (p *sentPart) advanceMessage() {
	message := p.message
	p.wasFailed = message.Status == api.MessageStatusFailed
	resetDelivery(message, api.MessageStatusSent)
	if message.SentPartCount++; message.SentPartCount < len(splitMessage(p.change.Conversation.ChannelType, message)) {
		message.Status = api.MessageStatusQueued
	}
	if p.PartIndex == 0 {
		message.ExternalID = &p.ExternalID
	}
}

func (p *sentPart) applyEarlyReceipts(receipts []*earlyReceipt) error {
	for _, receipt := range receipts {
		if receipt.ChannelID != p.ChannelID || receipt.ExternalID != p.ExternalID {
			continue
		}
		if err := p.change.applyReceipt(p.message, *receipt); err != nil {
			return err
		}
	}
	return nil
}
