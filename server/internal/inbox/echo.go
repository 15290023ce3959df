package inbox

import (
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// maxEchoDelay is how long after a send with an unknown outcome an echo can still be its proof.
const maxEchoDelay = time.Hour

// matchOwnEcho reports whether echo is a message that Karwan sent. An echo can arrive before the
// send call returns its external ID, or after that call timed out; it is then matched by content.
func (c *Change) matchOwnEcho(echo channel.InboundMessage) (isOwn bool, err error) {
	stored, err := findByExternalID(c.Tx, c.Conversation.ChannelID, echo.ExternalID)
	if err != nil {
		return false, err
	}
	if stored != nil {
		return stored.Origin != api.MessageOriginEcho, nil
	}
	var candidates []model.Message
	err = c.Tx.
		Where("conversation_id = ? AND created_at > ? AND NOT removed", c.Conversation.ID, echo.SentAt.Add(-maxEchoDelay)).
		Where("(is_queued AND send_started_at IS NOT NULL) OR failure_code = ?", api.ErrorCodeDeliveryUnknown).
		Order("is_queued DESC, sequence").Find(&candidates).Error
	if err != nil {
		return false, err
	}
	for _, candidate := range candidates {
		// With no text to compare, only the time says that this is the same file.
		if echo.Text == "" && echo.SentAt.Sub(candidate.CreatedAt) > claimTimeout && candidate.SendStartedAt == nil {
			continue
		}
		parts := splitMessage(c.Conversation.ChannelType, &candidate)
		if candidate.SentPartCount < len(parts) && isSameContent(parts[candidate.SentPartCount], echo) {
			return true, c.recordNextPart(&candidate, echo.ExternalID)
		}
	}
	return false, nil
}

func isSameContent(part channel.Part, echo channel.InboundMessage) bool {
	return strings.TrimSpace(part.Text) == strings.TrimSpace(echo.Text) && len(part.Attachments) == len(echo.Attachments)
}

// applyEcho treats a message typed in the platform's own app like one from the composer.
func (c *Change) applyEcho(message *model.Message) error {
	c.Conversation.LastUserMessageAt = new(getLaterTime(api.ToValue(c.Conversation.LastUserMessageAt), message.CreatedAt))
	if c.isNewest(message) {
		c.Conversation.FollowUpSince = nil
	}
	// A long-delayed echo must not discard the draft for a newer question.
	if c.isNewest(message) || c.Now.Sub(message.CreatedAt) < maxEchoDelay {
		if err := c.stopAI(); err != nil {
			return err
		}
	}
	return c.recomputeWaits(message.CreatedAt)
}
